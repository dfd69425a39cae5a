import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/basic/Text.component";
import { serverNow } from "@/services/clock/clock";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { leftToFill, type Slot } from "@/services/roster/roster-layout.rules";

const MOST_GAPS = 3;

interface SlotStandingProps {
  slot: Slot;
  roomIds: readonly string[];
}

/** Whether a shift that is not over yet has someone for every room, at every hour. */
export function SlotStanding({ slot, roomIds }: SlotStandingProps) {
  const { t } = useTranslation();
  const { hours } = useSiteTime();
  const now = serverNow();
  if (slot.endsAt <= now)
    return (
      <Text variant="caption" colour="muted">
        {t("roster.over")}
      </Text>
    );

  const { unheld, gaps } = leftToFill(slot, roomIds, now);
  const more = gaps.length - MOST_GAPS;
  const lacks = [
    ...(unheld > 0 ? [t("roster.unheld", { count: unheld })] : []),
    ...gaps
      .slice(0, MOST_GAPS)
      .map(({ count, ...gap }) =>
        t("roster.gap", { count, hours: hours(gap, slot.date) })
      ),
    ...(more > 0 ? [t("roster.moreGaps", { count: more })] : []),
  ];
  if (lacks.length === 0)
    return (
      <Text variant="captionStrong" colour="accentText">
        {t("roster.allHeld")}
      </Text>
    );
  return (
    <View className="shrink">
      {lacks.map((lack) => (
        <Text key={lack} variant="captionStrong" colour="warningText">
          {lack}
        </Text>
      ))}
    </View>
  );
}
