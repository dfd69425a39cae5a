import { View } from "react-native";
import type { DateFieldProps } from "./DateField.component";
import { Text } from "./Text.component";
import { FieldError } from "./TextField.component";

export function DateField({ label, value, onChange, error }: DateFieldProps) {
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong">{label}</Text>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ colorScheme: "light dark" }}
        className={`min-h-12 w-full rounded-control border bg-page px-3 font-body text-base text-ink ${error ? "border-dangerText" : "border-muted"}`}
      />
      <FieldError message={error} />
    </View>
  );
}
