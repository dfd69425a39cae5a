import { MINUTE_MS, type ShiftAssignment, type User } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { PersonPicker } from "@/components/advanced/directory/PersonPicker.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { useWrite } from "@/services/api/useWrite";
import { serverNow } from "@/services/clock/clock";
import { takeBreak } from "@/services/shifts/shift-writes";
import { useOnShift } from "@/services/shifts/useOnShift";
import { useHeldNurseCalls } from "@/services/nurse-call/useHeldNurseCalls";
import { useWardRoomIds } from "@/services/shifts/useRoomSummary";
import { CoveringWarning, useCoverWords } from "./Cover.component";

const LENGTHS = [15, 30, 45, 60];

interface BreakSheetProps {
  shift: ShiftAssignment;
  onClose: () => void;
}

export function BreakSheet({ shift, onClose }: BreakSheetProps) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(30);
  const [cover, setCover] = useState<User>();
  const { data: onShift = [] } = useOnShift();
  const heldCount = useHeldNurseCalls().calls.length;
  const nearRoomIds = useWardRoomIds(shift.roomIds);
  const start = useWrite(takeBreak(shift.id), { onDone: onClose });
  const whereCallsGo = useCoverWords(
    cover?.id ?? null,
    serverNow() + minutes * MINUTE_MS
  );
  const resting = onShift.filter((other) => other.breakEndsAt !== null);

  return (
    <Sheet
      open
      title={t("shifts.break.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("shifts.break.submit", { minutes })}
          busy={start.isPending}
          onPress={() => start.mutate({ minutes, coverUserId: cover?.id })}
        />
      }
    >
      <CoveringWarning />
      {heldCount > 0 && (
        <Banner
          tone="warning"
          title={t("shifts.break.stillHeld", { count: heldCount })}
        />
      )}
      <ChipGroup role="radiogroup" aria-label={t("shifts.break.length")}>
        {LENGTHS.map((length) => (
          <Chip
            key={length}
            label={t("common.duration.minutes", { minutes: length })}
            selected={length === minutes}
            className="grow"
            onPress={() => setMinutes(length)}
          />
        ))}
      </ChipGroup>
      <View className="gap-1">
        <Text variant="label">{t("shifts.break.who")}</Text>
        <Text variant="caption" colour="muted">
          {whereCallsGo}
        </Text>
      </View>
      <PersonPicker
        onShiftOnly
        excludeIds={[shift, ...resting].map(({ userId }) => userId)}
        nearRoomIds={nearRoomIds}
        selectedIds={cover ? [cover.id] : []}
        onPick={(person) =>
          setCover(person.id === cover?.id ? undefined : person)
        }
      />
    </Sheet>
  );
}
