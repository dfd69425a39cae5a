import { zodResolver } from "@hookform/resolvers/zod";
import { Redirect, useLocalSearchParams } from "expo-router";
import { t } from "i18next";
import { useForm, useWatch } from "react-hook-form";
import { Platform } from "react-native";
import { z } from "zod";
import { useAskBeforeLogOut } from "./UnsentHelpSheet.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import {
  FormError,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { goBack, Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { serverUrl } from "@/services/api/server-address";
import { originOf, switchServer } from "@/services/accounts/server-link";
import { useSession } from "@/services/accounts/session.store";
import type { UnsentChoice } from "@/services/accounts/unsent-help";

const formSchema = z.object({
  address: z
    .string()
    .transform(originOf)
    .pipe(z.string({ error: () => t("phone.server.invalid") })),
});

function ServerForm({ linked }: { linked: string }) {
  const signedIn = useSession((session) => session.status === "signedIn");
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: originOf(linked) ?? "" },
  });
  const origin = originOf(useWatch({ control: form.control, name: "address" }));
  const isNew = origin !== null && origin !== serverUrl();

  const submit = (help?: UnsentChoice) =>
    void form.handleSubmit(async ({ address }) => {
      try {
        await switchServer(address, help);
        // Logging out leads to Sign-in by itself.
        if (!signedIn || !isNew) goBack();
      } catch {
        form.setError("root", { message: t("phone.server.notAnswering") });
      }
    })();
  const { ask, question } = useAskBeforeLogOut(submit);

  return (
    <Screen title={t("phone.server.title")}>
      {serverUrl() !== "" && (
        <Text colour="muted">
          {t("phone.server.current", { address: serverUrl() })}
        </Text>
      )}
      <FormTextField
        control={form.control}
        name="address"
        label={t("phone.server.address")}
        hint={t("phone.server.addressHint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isNew && (
        <Banner tone="warning" title={origin} body={t("phone.server.trust")} />
      )}
      {origin?.startsWith("http:") && (
        <Banner
          tone="danger"
          title={t("phone.server.insecure")}
          body={t("phone.server.insecureBody")}
        />
      )}
      <FormError control={form.control} />
      <Button
        label={t(
          signedIn && isNew ? "phone.server.useAndLogOut" : "phone.server.use"
        )}
        busy={form.formState.isSubmitting}
        onPress={() => (isNew ? ask() : submit())}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={goBack} />
      {question}
    </Screen>
  );
}

/** A link only fills the address in. Nothing changes, and nothing is sent, until the person agrees. */
export function ChangeServerScreen() {
  const { url } = useLocalSearchParams();
  const linked = typeof url === "string" ? url : "";
  if (Platform.OS === "web") return <Redirect href="/server" />;
  return <ServerForm key={linked} linked={linked} />;
}
