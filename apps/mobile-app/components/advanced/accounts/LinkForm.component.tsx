import type { SignedIn } from "@nurse-call/models";
import { Redirect, router, useLocalSearchParams, type Href } from "expo-router";
import { t } from "i18next";
import { useState, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { SignedOutFrame } from "@/components/advanced/shell/SignedOutFrame.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { FormError } from "@/components/basic/FormFields.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { beginSession } from "@/services/accounts/session";
import { showToast } from "@/lib/toast";
import { useFormWrite, type Write } from "@/services/api/useWrite";

interface LinkFormProps<Values extends FieldValues, Output> {
  name: "firstRun" | "join";
  form: UseFormReturn<Values, unknown, Output>;
  writeFor: (code: string) => Write<NoInfer<Output>, SignedIn>;
  leadsTo: Href;
  children: ReactNode;
}

/** The form behind a one-time link, whose code is in the fragment. It ends signed in. */
export function LinkForm<Values extends FieldValues, Output>({
  name,
  form,
  writeFor,
  leadsTo,
  children,
}: LinkFormProps<Values, Output>) {
  const code = useLocalSearchParams<{ "#"?: string }>()["#"] ?? "";
  const [isIn, setIn] = useState(false);
  const { submit, busy } = useFormWrite(form, writeFor(code), (signedIn) => {
    beginSession(signedIn);
    showToast(
      t("setup.join.joined", { username: signedIn.user.username }),
      "success"
    );
    setIn(true);
  });
  if (isIn) return <Redirect href={leadsTo} />;

  return (
    <SignedOutFrame>
      <Screen title={t(`setup.${name}.title`)} back={false}>
        {code === "" ? (
          <Banner
            tone="warning"
            title={t("setup.link.missing")}
            body={t("setup.link.missingBody")}
          />
        ) : (
          <>
            <Text colour="muted">{t(`setup.${name}.body`)}</Text>
            {children}
            <FormError control={form.control} />
            <Button
              size="critical"
              label={t(`setup.${name}.submit`)}
              busy={busy}
              onPress={submit}
            />
          </>
        )}
        <Button
          variant="quiet"
          label={t("setup.link.signIn")}
          onPress={() => router.replace("/sign-in")}
        />
      </Screen>
    </SignedOutFrame>
  );
}
