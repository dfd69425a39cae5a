import { zodResolver } from "@hookform/resolvers/zod";
import { passwordChangeSchema } from "@nurse-call/models";
import { t } from "i18next";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { FormTextField } from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { changePassword } from "@/services/accounts/account-writes";
import { showToast } from "@/lib/toast";
import { useFormWrite } from "@/services/api/useWrite";
import { NewPasswordFields, typedTwice } from "./NewPasswordFields.component";

function PasswordSheet({ onClose }: { onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(typedTwice(passwordChangeSchema)),
    defaultValues: { currentPassword: "", password: "", again: "" },
  });
  const save = useFormWrite(form, changePassword, () => {
    showToast(t("setup.password.changed"), "success");
    onClose();
  });
  return (
    <FormSheet
      title={t("setup.password.title")}
      form={form}
      save={save}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t("setup.password.current")}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
      <NewPasswordFields
        control={form.control}
        label={t("setup.password.new")}
      />
    </FormSheet>
  );
}

export function ChangePassword() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={KeyIcon}
        title={t("setup.password.title")}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PasswordSheet onClose={() => setOpen(false)} />}
    </>
  );
}
