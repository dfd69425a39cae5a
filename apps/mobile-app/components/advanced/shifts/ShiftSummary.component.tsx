import { type ShiftAssignment } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconBadge } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";
import { useShifts } from "@/services/directory/useDirectory";
import { useRoomSummary } from "@/services/shifts/useRoomSummary";
import { shiftIcon } from "./ShiftPatternChoice.component";

/** What is held, and until when. */
export function ShiftSummary({ shift }: { shift: ShiftAssignment }) {
  const { t } = useTranslation();
  const { date, time, when, hours } = useSiteTime();
  const summarise = useRoomSummary();
  const pattern = useShifts().data?.find(({ id }) => id === shift.shiftId);
  const { startsAt, endsAt } = shift;
  const day = date(startsAt) === date(serverNow()) ? "" : `${date(startsAt)}, `;
  const times =
    Date.parse(startsAt) > serverNow()
      ? day + hours(shift)
      : t("shifts.until", { time: when(endsAt) });
  return (
    <View className="flex-row items-center gap-3">
      <IconBadge icon={shiftIcon(pattern ?? { startTime: time(startsAt) })} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="heading" className="shrink">
            {shift.label}
          </Text>
          <Text variant="captionStrong">{times}</Text>
        </View>
        <Text variant="caption" colour="muted">
          {summarise(shift.roomIds)}
        </Text>
      </View>
    </View>
  );
}
