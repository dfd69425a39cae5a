import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormSwitch } from "@/components/basic/FormFields.component";
import { Text } from "@/components/basic/Text.component";

/** Added to a record's own schema for its form. */
export const ACTIVE = { active: z.boolean() };

interface ActiveSwitchProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label?: string;
  hint?: string;
}

/** Nothing is deleted: a record is deactivated, and can be brought back. */
export function ActiveSwitch<Values extends { active: boolean }, Output>({
  control,
  label,
  hint,
}: ActiveSwitchProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <>
      <FormSwitch
        control={control}
        name={"active" as FieldPath<Values>}
        label={label ?? t("setup.active")}
      />
      {hint && (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      )}
    </>
  );
}
