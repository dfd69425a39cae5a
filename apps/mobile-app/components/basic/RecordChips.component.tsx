import { View } from "react-native";
import { Chip, ChipGroup } from "./Chip.component";
import { Text } from "./Text.component";
import { FieldError } from "./TextField.component";

interface RecordChipsProps {
  label: string;
  role: "checkbox" | "radio";
  items: readonly { id: string; name: string; active: boolean }[] | undefined;
  selectedIds: readonly (string | null | undefined)[];
  onPress: (id: string) => void;
  error?: string;
}

/** Wards or roles to choose from. A deactivated one shows only while it is chosen. */
export function RecordChips({
  label,
  role,
  items = [],
  selectedIds,
  onPress,
  error,
}: RecordChipsProps) {
  const shown = items.filter(
    ({ id, active }) => active || selectedIds.includes(id)
  );
  if (shown.length === 0) return null;
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong">{label}</Text>
      <ChipGroup
        role={role === "radio" ? "radiogroup" : "group"}
        aria-label={label}
      >
        {shown.map(({ id, name }) => (
          <Chip
            key={id}
            role={role}
            label={name}
            selected={selectedIds.includes(id)}
            onPress={() => onPress(id)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </View>
  );
}
