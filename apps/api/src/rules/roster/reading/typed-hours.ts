import { LONG_SHIFT_HOURS, readTime, type Shift } from "@nurse-call/models";
import { readDate } from "../typed-dates";

export type Hours = Pick<Shift, "startTime" | "endTime">;

const DAY_MINUTES = 24 * 60;
const NEAR_MINUTES = 3 * 60;

const TIME = String.raw`\d{1,4}(?:[:.h]\d\d){0,2}(?: ?(?:[ap]\.?m\.?|[ap]\b|hrs|h\b))?`;
const RANGE = new RegExp(
  String.raw`(?<![\p{Letter}\d:./-])(${TIME})\s*(?:\p{Dash}|to)\s*(${TIME})(?![\d:/-])`,
  "iu"
);
const DATE_AND_TIME =
  /^(.{6,40}?)(?:,? +|T)(\d\d?[:.]\d\d(?::\d\d)?)(?:\.\d+)?( ?[ap]m)? ?(Z|[+-]\d\d:?\d\d)?$/i;

/** "Day 07:00-15:00" holds hours, and the rest is "Day". */
export function hoursWithin(text: string) {
  const [whole, start = "", end = ""] = RANGE.exec(text.slice(0, 200)) ?? [];
  if (!whole || !readTime(start) || !readTime(end)) return undefined;
  const rest = text.replace(whole, " ").replace(/\( *\)/, "");
  return { start, end, rest: rest.replace(/^[\s,:]+|[\s,:]+$/g, "") };
}

/** The parts of a cell such as `2027-01-06T08:00`. */
export function dateAndTime(text: string) {
  const [, date, time = "", half = "", zone] = DATE_AND_TIME.exec(text) ?? [];
  const isDate = date && Object.values(readDate(date)).some(Boolean);
  return isDate ? { date, time: time + half, zone } : undefined;
}

/** How a file writes a time as a number: 7.3 for 07:30, or 0.3125 of a day. */
export type NumberStyle = "dotted" | "fraction";

export function numberStyleOf(times: string[]): NumberStyle | undefined {
  if (times.some((text) => /^0[.,]\d{3,}$/.test(text))) return "fraction";
  const isDotted = times.some((text) => /^\d\d?[.,](30?|[14]5)$/.test(text));
  return isDotted ? "dotted" : undefined;
}

/** A spreadsheet drops the last zero of 7.30. Alone, 7.5 may be 07:50 or half past. */
export function readCellTime(text: string, style: NumberStyle | undefined) {
  const [, hours, decimals = ""] = /^(\d\d?)[.,](\d\d?)$/.exec(text) ?? [];
  if (hours === undefined) return readTime(text);
  if (hours === "0" && style === "fraction")
    return readTime(`0.${decimals.padEnd(3, "0")}`);
  return decimals === "5" && style !== "dotted"
    ? readTime(text)
    : readTime(`${hours}:${decimals.padEnd(2, "0")}`);
}

const minutesOf = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const minutesUntil = (from: string, to: string) =>
  (minutesOf(to) - minutesOf(from) + DAY_MINUTES) % DAY_MINUTES;

export function isUnusuallyLong({ startTime, endTime }: Hours): boolean {
  const minutes = minutesUntil(startTime, endTime);
  return minutes === 0 || minutes > LONG_SHIFT_HOURS * 60;
}

export function startsNear(one: Hours, other: Hours): boolean {
  const minutes = minutesUntil(one.startTime, other.startTime);
  return Math.min(minutes, DAY_MINUTES - minutes) <= NEAR_MINUTES;
}

const mayBeAfternoon = (text: string) =>
  /^([1-9]|1[0-2])([:.,]\d\d?){0,2}$/.test(text);

/** The other hours that "7:00" to "3:00" could be, if they are written on a 12-hour clock. */
export function twelveHourReadings(
  typed: { start: string; end: string },
  hours: Hours
): Hours[] {
  const isOn24HourClock = [typed.start, typed.end].some(
    (text) => text !== "" && !mayBeAfternoon(text) && !/[ap]/i.test(text)
  );
  if (isOn24HourClock) return [];
  const readings = (text: string, time: string) => {
    const hour = String((Number(time.slice(0, 2)) + 12) % 24).padStart(2, "0");
    return mayBeAfternoon(text) ? [time, hour + time.slice(2)] : [time];
  };
  return readings(typed.start, hours.startTime)
    .flatMap((startTime) =>
      readings(typed.end, hours.endTime).map((endTime) => ({
        startTime,
        endTime,
      }))
    )
    .slice(1)
    .filter((other) => !isUnusuallyLong(other));
}
