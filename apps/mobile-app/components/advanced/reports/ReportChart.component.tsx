import type { Report } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type GestureResponderEvent } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { Card, Section } from "@/components/basic/Card.component";
import { Text } from "@/components/basic/Text.component";
import { usePalette } from "@/lib/theme/usePalette";
import { formatInZone } from "@/lib/time/format";
import { useMember } from "@/services/accounts/session.store";

const HEIGHT = 132;
const LABEL_WIDTH = 72;
const WIDEST_BAR = 56;
const PATTERNS = {
  hour: { axis: "HH:mm", exact: "HH:mm" },
  day: { axis: "d MMM", exact: "EEE d MMM" },
  month: { axis: "MMM yy", exact: "MMMM yyyy" },
};

/** An even, round number at or above the tallest bar, so that the middle line is whole too. */
function ceilingFor(count: number): number {
  const step = 2 * 10 ** Math.max(0, String(count).length - 2);
  return Math.max(1, Math.ceil(count / step)) * step;
}

/** Bars of the records in each hour, day or month. Touching one names it. */
export function ReportChart({ unit, points }: Report["series"]) {
  const { t } = useTranslation();
  const { timeZone } = useMember().site;
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number | null>(null);

  const counts = points.map(({ count }) => count);
  const most = Math.max(...counts);
  const ceiling = ceilingFor(most);
  const named = touched ?? counts.indexOf(most);
  const slot = width / points.length;
  const barWidth = Math.min(
    WIDEST_BAR,
    slot < 4 ? Math.max(slot, 2) : slot * 0.76
  );
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const when = (index: number, pattern: string) =>
    formatInZone(points[index]?.startsAt ?? 0, timeZone, pattern);
  const caption = t(
    `reports.chart.${touched === null ? "busiest" : "chosen"}`,
    {
      when: when(named, PATTERNS[unit].exact),
      total: counts[named]?.toLocaleString(),
    }
  );
  const touch = ({ nativeEvent }: GestureResponderEvent) => {
    const index = Math.floor(nativeEvent.locationX / slot);
    if (index in points) setTouched(index);
  };

  return (
    <Section
      title={t(`reports.chart.${unit}`)}
      action={
        <Text variant="captionStrong" colour="muted">
          {caption}
        </Text>
      }
    >
      <Card
        accessible
        role="img"
        aria-label={`${t(`reports.chart.${unit}`)}. ${caption}`}
        className="flex-row gap-2 pb-2"
      >
        <View
          className="-mt-2.5 items-end justify-between"
          style={{ height: HEIGHT + 20 }}
        >
          {[ceiling, ceiling / 2, 0].map((count) => (
            <Text
              key={count}
              variant="caption"
              colour="muted"
              maxFontSizeMultiplier={1.2}
            >
              {count.toLocaleString()}
            </Text>
          ))}
        </View>
        <View
          className="flex-1"
          onLayout={({ nativeEvent }) =>
            setWidth((last) => nativeEvent.layout.width || last)
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
        >
          <View className="pointer-events-none">
            <Svg width="100%" height={HEIGHT}>
              {[0.5, HEIGHT / 2, HEIGHT - 0.5].map((y) => (
                <Line key={y} x2={width} y1={y} y2={y} stroke={palette.line} />
              ))}
              {counts.map((count, index) => {
                const height = count && Math.max(2, (count / ceiling) * HEIGHT);
                return (
                  <Rect
                    key={index}
                    x={(index + 0.5) * slot - barWidth / 2}
                    y={HEIGHT - height}
                    width={barWidth}
                    height={height}
                    rx={Math.min(3, barWidth / 4)}
                    fill={index === touched ? palette.ink : palette.accentText}
                  />
                );
              })}
            </Svg>
            <View className="h-7">
              {counts.map(
                (_count, index) =>
                  index % labelEvery === Math.floor(labelEvery / 2) &&
                  (index + 0.5) * slot + LABEL_WIDTH / 4 < width && (
                    <Text
                      key={index}
                      variant="caption"
                      colour="muted"
                      maxFontSizeMultiplier={1.2}
                      className="absolute top-1 text-center"
                      style={{
                        width: LABEL_WIDTH,
                        left: (index + 0.5) * slot - LABEL_WIDTH / 2,
                      }}
                    >
                      {when(index, PATTERNS[unit].axis)}
                    </Text>
                  )
              )}
            </View>
          </View>
        </View>
      </Card>
    </Section>
  );
}
