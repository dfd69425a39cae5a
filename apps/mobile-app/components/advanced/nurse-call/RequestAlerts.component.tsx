import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { PriorityBadge } from "@/components/basic/Badge.component";
import { Text } from "@/components/basic/Text.component";
import { useTextScale } from "@/lib/theme/display";
import { useAlerts } from "@/services/alerting/alerts.store";
import type { SoundingCall } from "@/services/alerting/useAlertAnswer";
import { groupIntoCards } from "@/services/nurse-call/room-calls.rules";
import { AlertCard, AlertLine } from "./AlertCard.component";

/** The height, at normal text size, from which there is room for a first and a second line under the card. */
const LINE_FITS_FROM = [420, 660];
const BOTTOM_BAR_HEIGHT = 88;

/** A room's buttons are new ones once its calls change, so a tap that was aimed at the old ones takes nothing unseen. */
function keyOf(room: SoundingCall[]): string {
  return room.map(({ id, help }) => [id, help].join()).join();
}

function MoreWaiting({ calls }: { calls: SoundingCall[] }) {
  const { t } = useTranslation();
  const [foremost] = calls;
  if (!foremost) return null;
  return (
    <View
      testID="more-waiting"
      className="flex-row flex-wrap items-center justify-between gap-x-2 border-t border-line px-4 py-2"
    >
      <Text variant="label" maxFontSizeMultiplier={1.5}>
        {t("requests.alert.more", { count: calls.length })}
      </Text>
      <PriorityBadge priority={foremost.priority} />
    </View>
  );
}

/** The requests that are sounding, over any screen: the most pressing room in full, the next ones a line each. */
export function RequestAlerts() {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const textScale = useTextScale();
  const [height, setHeight] = useState(window.height - BOTTOM_BAR_HEIGHT);
  const sounding = useAlerts((state) => state.alerts).flatMap((alert) =>
    alert.request ? [{ ...alert.request, alert }] : []
  );
  const [first, ...rest] = groupIntoCards(sounding);
  if (!first) return null;
  const lines = LINE_FITS_FROM.filter(
    (needed) => height >= needed * textScale
  ).length;

  return (
    <View
      pointerEvents="box-none"
      collapsable={false}
      className="absolute inset-0 items-center p-2"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View
        role="alert"
        aria-live="assertive"
        aria-label={t("requests.alert.label")}
        className="max-h-full w-full max-w-lg rounded-sheet bg-page shadow-2xl shadow-black/60"
      >
        <View className="shrink overflow-hidden rounded-sheet border border-muted">
          <AlertCard key={keyOf(first)} room={first} />
          {rest.slice(0, lines).map((room) => (
            <AlertLine key={keyOf(room)} room={room} />
          ))}
          <MoreWaiting calls={rest.slice(lines).flat()} />
        </View>
      </View>
    </View>
  );
}
