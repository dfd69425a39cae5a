import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSubmit, type Submission } from "@/services/api/useSubmit";
import { showToast } from "@/lib/toast";
import { Button } from "./Button.component";
import { FormError } from "./FormFields.component";
import { Sheet } from "./Sheet.component";

interface FormSheetProps<
  Values extends FieldValues,
  Output,
  Saved,
> extends Omit<Submission<Values, Output, Saved>, "onSaved"> {
  title: string;
  onClose: () => void;
  /** In place of saying "Saved" and closing. */
  onSaved?: (saved: Saved) => void;
  disabled?: boolean;
  children: ReactNode;
}

/** A form in a sheet, with Save. A failure stays beside its field and loses nothing. */
export function FormSheet<Values extends FieldValues, Output, Saved>({
  title,
  form,
  save,
  onClose,
  onSaved,
  disabled,
  children,
}: FormSheetProps<Values, Output, Saved>) {
  const { t } = useTranslation();
  const sayAndClose = () => {
    showToast(t("common.saved"), "success");
    onClose();
  };
  const { submit, busy, isDirty } = useSubmit({
    form,
    save,
    onSaved: onSaved ?? sayAndClose,
  });
  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      unsaved={isDirty}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t("common.save")}
            busy={busy}
            disabled={disabled}
            onPress={submit}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
