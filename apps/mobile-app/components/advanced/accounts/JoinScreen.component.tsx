import { zodResolver } from "@hookform/resolvers/zod";
import { joinSchema } from "@nurse-call/models";
import { t } from "i18next";
import { useForm } from "react-hook-form";
import { join } from "@/services/accounts/account-writes";
import { LinkForm } from "./LinkForm.component";
import { NewPasswordFields, typedTwice } from "./NewPasswordFields.component";

export function JoinScreen() {
  const form = useForm({
    resolver: zodResolver(typedTwice(joinSchema.omit({ code: true }))),
    defaultValues: { password: "", again: "" },
  });
  return (
    <LinkForm name="join" form={form} leadsTo="/shift-start" writeFor={join}>
      <NewPasswordFields
        control={form.control}
        label={t("setup.password.label")}
      />
    </LinkForm>
  );
}
