import { View } from "react-native";
import { Pressable } from "@/components/ui/Pressable.component";
import { Text } from "./Text.component";

export interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the target, for a gloved thumb. */
export function Switch({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-12 flex-row items-center gap-3 active:opacity-70 ${disabled ? "opacity-50" : ""}`}
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" colour="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={`h-8 w-14 justify-center rounded-full px-1 ${value ? "items-end bg-accentText" : "items-start bg-muted"}`}
      >
        <View className="h-6 w-6 rounded-full bg-page" />
      </View>
    </Pressable>
  );
}
