import DateTimePicker from "@react-native-community/datetimepicker";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Platform, View } from "react-native";
import { Chip } from "./Chip.component";
import { Text } from "./Text.component";
import { FieldError } from "./TextField.component";

export interface DateFieldProps {
  label: string;
  /** `2027-01-06`. A browser gives "" while a date is half typed. */
  value: string;
  onChange: (date: string) => void;
  error?: string;
}

export function DateField({ label, value, onChange, error }: DateFieldProps) {
  const [dialogOpen, setDialogOpen] = useState(false);
  const date = parseISO(value);
  const shown = format(date, "d MMM yyyy");
  // iOS draws its own button. Android's picker is a dialog that opens when drawn.
  const isIos = Platform.OS === "ios";
  return (
    <View className="items-start gap-1.5">
      <Text variant="captionStrong">{label}</Text>
      {!isIos && (
        <Chip
          icon={CalendarBlankIcon}
          label={shown}
          aria-label={`${label}, ${shown}`}
          onPress={() => setDialogOpen(true)}
        />
      )}
      {(isIos || dialogOpen) && (
        <DateTimePicker
          accessibilityLabel={label}
          value={date}
          onDismiss={() => setDialogOpen(false)}
          onValueChange={(_event, chosen) => {
            setDialogOpen(false);
            onChange(format(chosen, "yyyy-MM-dd"));
          }}
        />
      )}
      <FieldError message={error} />
    </View>
  );
}
