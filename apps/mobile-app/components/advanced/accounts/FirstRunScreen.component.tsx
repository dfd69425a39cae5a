import { zodResolver } from "@hookform/resolvers/zod";
import { newSiteSchema } from "@nurse-call/models";
import { t } from "i18next";
import { useForm } from "react-hook-form";
import { FormTextField } from "@/components/basic/FormFields.component";
import { createSite } from "@/services/accounts/account-writes";
import { LinkForm } from "./LinkForm.component";
import { NewPasswordFields, typedTwice } from "./NewPasswordFields.component";

export function FirstRunScreen() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const form = useForm({
    resolver: zodResolver(typedTwice(newSiteSchema)),
    defaultValues: {
      siteName: "",
      timeZone,
      displayName: "",
      username: "",
      password: "",
      again: "",
    },
  });
  const { control } = form;
  return (
    <LinkForm name="firstRun" form={form} leadsTo="/" writeFor={createSite}>
      <FormTextField
        control={control}
        name="siteName"
        label={t("setup.site.name")}
      />
      <FormTextField
        control={control}
        name="timeZone"
        label={t("setup.site.timeZone")}
        hint={t("setup.site.timeZoneHint")}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t("setup.firstRun.yourName")}
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="username"
        label={t("setup.users.username")}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
      />
      <NewPasswordFields control={control} label={t("setup.password.label")} />
    </LinkForm>
  );
}
