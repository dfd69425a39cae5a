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
import { showFormError } from "@/lib/errors";
import { api } from "@/services/api/api";
import { refetch } from "@/services/api/query-client";
import { MESSAGE_QUERIES } from "@/services/api/query-keys";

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
  const save = form.handleSubmit(async (json) => {
    try {
      await api.messages[":id"].$patch({ param: { id }, json });
      refetch(MESSAGE_QUERIES);
      onClose();
    } catch (error) {
      showFormError(form, error);
    }
  });
  return (
    <Sheet
      open
      unsaved={form.formState.isDirty}
      title={t("messages.editTitle")}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          busy={form.formState.isSubmitting}
          onPress={() => void save()}
        />
      }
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
