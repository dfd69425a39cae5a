import type { ReactNode } from "react";
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "./Button.component";
import { FormError } from "./FormFields.component";
import { Sheet } from "./Sheet.component";

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  save: { submit: () => void; busy: boolean };
  onClose: () => void;
  disabled?: boolean;
  /** Takes the place of Save, while something must be answered first. */
  question?: ReactNode;
  children: ReactNode;
}

/** A form in a sheet, with Save. A failure stays beside its field and loses nothing. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  save: { submit, busy },
  onClose,
  disabled,
  question,
  children,
}: FormSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      unsaved={isDirty}
      footer={
        <>
          <FormError control={form.control} />
          {question || (
            <Button
              label={t("common.save")}
              busy={busy}
              disabled={disabled}
              onPress={submit}
            />
          )}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
