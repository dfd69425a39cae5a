import {
  epochOf,
  formatDuration,
  formatStopwatch,
  type Instant,
} from "@/lib/time/format";
import { useNow } from "@/services/clock/useNow";
import { Text, type TextProps } from "@/components/basic/Text.component";

// Both tick on their own, so that the row around them is not drawn again.

/** "4 min", or "4:05" as a `stopwatch`. */
export function Elapsed({
  since,
  stopwatch = false,
  ...text
}: TextProps & { since: Instant; stopwatch?: boolean }) {
  const elapsed = useNow() - epochOf(since);
  return (
    <Text {...text}>
      {stopwatch ? formatStopwatch(elapsed) : formatDuration(elapsed)}
    </Text>
  );
}

/** "1:05", stopping at "0:00". */
export function Countdown({ until, ...text }: TextProps & { until: Instant }) {
  return <Text {...text}>{formatStopwatch(epochOf(until) - useNow())}</Text>;
}
