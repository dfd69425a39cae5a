import { TZDate } from "@date-fns/tz";
import { durationOf, MINUTE_MS, type Period } from "@nurse-call/models";
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";
import { format } from "date-fns/format";
import { secondsToMinutes } from "date-fns/secondsToMinutes";
import { t } from "i18next";

/** An ISO time or epoch milliseconds. */
export type Instant = string | number;

export function epochOf(at: Instant): number {
  return new Date(at).getTime();
}

export function formatInZone(
  at: Instant,
  timeZone: string,
  pattern: string
): string {
  return format(new TZDate(epochOf(at), timeZone), pattern);
}

/** "45 s", "12 min", "1 h 5 min". */
export function formatDuration(ms: number): string {
  const { unit, ...parts } = durationOf(ms);
  return t(`common.duration.${unit}`, parts);
}

/** How long it is as the clocks read, which show no seconds. */
export function formatLength({ startsAt, endsAt }: Period): string {
  const toMinute = (at: number) => at - (at % MINUTE_MS);
  return formatDuration(toMinute(endsAt) - toMinute(startsAt));
}

/** "1:05". */
export function formatStopwatch(ms: number): string {
  const seconds = millisecondsToSeconds(Math.max(0, ms));
  return `${secondsToMinutes(seconds)}:${String(seconds % 60).padStart(2, "0")}`;
}
