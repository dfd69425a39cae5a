import { zodResolver } from "@hookform/resolvers/zod";
import { joinSchema } from "@nurse-call/models";
import { t } from "i18next";
import { useForm } from "react-hook-form";
import { api, unwrap } from "@/services/api/api";
import { LinkForm } from "./LinkForm.component";
import { NewPasswordFields, typedTwice } from "./NewPasswordFields.component";

export function JoinScreen() {
  const form = useForm({
    resolver: zodResolver(typedTwice(joinSchema.omit({ code: true }))),
    defaultValues: { password: "", again: "" },
  });
  return (
    <LinkForm
      name="join"
      form={form}
      leadsTo="/shift-start"
      send={({ password }, code) =>
        unwrap(api.auth.join.$post({ json: { password, code } }))
      }
    >
      <NewPasswordFields
        control={form.control}
        label={t("setup.password.label")}
      />
    </LinkForm>
  );
}
