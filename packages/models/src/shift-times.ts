import { TZDate, tzOffset } from "@date-fns/tz";
import { addDays, format } from "date-fns";
import type { Shift } from "./directory.schema";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time";

type Pattern = Pick<Shift, "startTime" | "endTime">;

export interface Period {
  startsAt: number;
  endsAt: number;
}

// Noon is safe from daylight-saving jumps in every zone.
function noonOn(date: string, timeZone: string): TZDate {
  const [year = 0, month = 1, day = 1] = date.split("-").map(Number);
  return new TZDate(year, month - 1, day, 12, timeZone);
}

/** The site's calendar date at an instant, as `2027-01-06`. */
export function siteDate(at: number, timeZone: string): string {
  return format(new TZDate(at, timeZone), "yyyy-MM-dd");
}

/** What the site's clocks read at an instant, as `07:30`. */
export function siteClock(at: number, timeZone: string): string {
  return format(new TZDate(at, timeZone), "HH:mm");
}

export function addSiteDays(date: string, days: number): string {
  return format(addDays(noonOn(date, "UTC"), days), "yyyy-MM-dd");
}

/**
 * The instant at which the site's clocks read `time` on `date`: the first, if they read it twice,
 * and as they would have, if they skip it. A TZDate's answer then depends on the machine's own zone.
 */
export function siteInstant(
  date: string,
  time: string,
  timeZone: string
): number {
  const reading = Date.parse(`${date}T${time}Z`);
  const byOffsetAt = (at: number) =>
    reading - tzOffset(timeZone, new Date(at)) * MINUTE_MS;
  const byOld = byOffsetAt(reading - DAY_MS);
  const byNew = byOffsetAt(reading + DAY_MS);
  return [byOld, byNew].find((at) => byOffsetAt(at) === at) ?? byOld;
}

/** The run of a pattern that begins on `date`. */
export function shiftOn(
  pattern: Pattern,
  date: string,
  timeZone: string
): Period {
  const endDate =
    pattern.endTime > pattern.startTime ? date : addSiteDays(date, 1);
  return {
    startsAt: siteInstant(date, pattern.startTime, timeZone),
    endsAt: siteInstant(endDate, pattern.endTime, timeZone),
  };
}

/** How long before its shift a start is still an early one. */
const EARLY_MS = 4 * HOUR_MS;

export function isTooEarlyFor({ startsAt }: Period, at: number): boolean {
  return startsAt - at > EARLY_MS;
}

/**
 * Someone's own hours, on the run of a shift that begins on `date`. A Night's 00:30 is the next
 * morning, and 23:30 on a shift from midnight is the evening before. With no shift they begin on `date`.
 */
export function hoursOnShift(
  hours: Pattern,
  shift: Pattern | null | undefined,
  date: string,
  timeZone: string
): Period {
  const onDate = shiftOn(hours, date, timeZone);
  if (!shift) return onDate;
  const run = shiftOn(shift, date, timeZone);
  const belongs = ({ startsAt }: Period) =>
    startsAt >= run.startsAt - EARLY_MS && startsAt < run.endsAt;
  if (belongs(onDate)) return onDate;
  const days = onDate.startsAt < run.startsAt ? 1 : -1;
  const beside = shiftOn(hours, addSiteDays(date, days), timeZone);
  return belongs(beside) ? beside : onDate;
}

/** The run under way at an instant, which may have begun yesterday, or else the next. */
export function shiftAround(
  pattern: Pattern,
  at: number,
  timeZone: string
): Period {
  const today = siteDate(at, timeZone);
  const run = (days: number) =>
    shiftOn(pattern, addSiteDays(today, days), timeZone);
  return [run(-1), run(0)].find((period) => period.endsAt > at) ?? run(1);
}
