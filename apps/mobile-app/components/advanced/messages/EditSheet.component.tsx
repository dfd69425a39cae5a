import { zodResolver } from "@hookform/resolvers/zod";
import { editMessageSchema, type Message } from "@nurse-call/models";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import {
  FormError,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { useFormWrite } from "@/services/api/useWrite";
import { editMessage } from "@/services/messages/message-writes";

interface EditSheetProps {
  message: Message;
  onClose: () => void;
}

export function EditSheet({ message: { id, text }, onClose }: EditSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(editMessageSchema),
    defaultValues: { text },
  });
  const { submit, busy } = useFormWrite(form, editMessage(id), onClose);
  return (
    <Sheet
      open
      unsaved={form.formState.isDirty}
      title={t("messages.editTitle")}
      onClose={onClose}
      footer={<Button label={t("common.save")} busy={busy} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t("messages.text")}
        hint={t("messages.editHint")}
        multiline
        autoFocus
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
