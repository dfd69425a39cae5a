import {
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { Banner } from "./Banner.component";
import { Switch, type SwitchProps } from "./Switch.component";
import { TextField, type TextFieldProps } from "./TextField.component";

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textField
}: Bound<Values, Output> & Omit<TextFieldProps, "value" | "error">) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textField}
      ref={ref}
      value={String(value ?? "")}
      onChangeText={(text) => {
        onChange(text);
        textField.onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...toggle
}: Bound<Values, Output> & Omit<SwitchProps, "value" | "onChange">) {
  const { field } = useController({ control, name });
  return (
    <Switch
      {...toggle}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}

/** The failure that `showFormError` could not put beside a field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: Pick<Bound<Values, Output>, "control">) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" title={message} /> : null;
}

/** Holds a number, or whatever was typed until it is one, so that the schema can say so. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...textField
}: Bound<Values, Output> & Omit<TextFieldProps, "value" | "error">) {
  const { field } = useController({ control, name });
  return (
    <FormTextField
      {...textField}
      control={control}
      name={name}
      inputMode="numeric"
      onChangeText={(text) =>
        /^\d+$/.test(text.trim()) && field.onChange(Number(text))
      }
    />
  );
}
