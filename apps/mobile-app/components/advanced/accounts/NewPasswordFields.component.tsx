import { t } from "i18next";
import type { Control, FieldPath } from "react-hook-form";
import { z } from "zod";
import { FormTextField } from "@/components/basic/FormFields.component";

interface TypedTwice {
  password: string;
  again: string;
}

/** A slip of the thumb in a hidden field would lock its owner out. */
export function typedTwice<Shape extends { password: z.ZodString }>(
  schema: z.ZodObject<Shape>
) {
  return schema
    .extend({ again: z.string() })
    .refine(
      (values) =>
        (values as TypedTwice).password === (values as TypedTwice).again,
      { path: ["again"], error: () => t("setup.password.mismatch") }
    );
}

export function NewPasswordFields<Values extends TypedTwice, Output>({
  control,
  label,
}: {
  control: Control<Values, unknown, Output>;
  label: string;
}) {
  const hidden = {
    control,
    secureTextEntry: true,
    autoCapitalize: "none",
    autoComplete: "new-password",
  } as const;
  return (
    <>
      <FormTextField
        {...hidden}
        name={"password" as FieldPath<Values>}
        label={label}
        hint={t("setup.password.hint")}
      />
      <FormTextField
        {...hidden}
        name={"again" as FieldPath<Values>}
        label={t("setup.password.again")}
      />
    </>
  );
}
