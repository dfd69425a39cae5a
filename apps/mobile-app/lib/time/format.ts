import { TZDate } from "@date-fns/tz";
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";
import { format } from "date-fns/format";
import { secondsToHours } from "date-fns/secondsToHours";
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
  const seconds = millisecondsToSeconds(Math.max(0, ms));
  const minutes = secondsToMinutes(seconds);
  const hours = secondsToHours(seconds);
  if (hours > 0)
    return t("common.duration.hours", { hours, minutes: minutes % 60 });
  if (minutes > 0) return t("common.duration.minutes", { minutes });
  return t("common.duration.seconds", { seconds });
}

/** "1:05". */
export function formatStopwatch(ms: number): string {
  const seconds = millisecondsToSeconds(Math.max(0, ms));
  return `${secondsToMinutes(seconds)}:${String(seconds % 60).padStart(2, "0")}`;
}
