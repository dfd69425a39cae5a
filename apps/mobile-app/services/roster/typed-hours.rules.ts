import {
  HOUR_MS,
  hoursOnShift,
  LONG_SHIFT_HOURS,
  shiftOn,
  siteClock,
  siteDate,
  type Period,
  type Shift,
} from "@nurse-call/models";

type Hours = Pick<Shift, "startTime" | "endTime">;

interface Placing {
  /** The period that is being changed. */
  was: Period;
  /** The shift that it is on, and the date on which that begins. */
  on?: { pattern: Hours; date: string };
  timeZone: string;
}

/** What typed hours mean. A time that reads as it did stays where it was, unless the other has passed it. */
export function placeHours(
  typed: Hours,
  { was, on, timeZone }: Placing
): Period {
  const own = {
    startTime: siteClock(was.startsAt, timeZone),
    endTime: siteClock(was.endsAt, timeZone),
  };
  const startDate = siteDate(was.startsAt, timeZone);
  const keepsEnd = typed.endTime === own.endTime;
  if (typed.startTime === own.startTime)
    return keepsEnd
      ? was
      : { ...shiftOn(typed, startDate, timeZone), startsAt: was.startsAt };

  const { pattern, date } = on ?? { pattern: own, date: startDate };
  const placed = hoursOnShift(typed, pattern, date, timeZone);
  return keepsEnd && was.endsAt > placed.startsAt
    ? { ...placed, endsAt: was.endsAt }
    : placed;
}

export function isLong({ startsAt, endsAt }: Period): boolean {
  return endsAt - startsAt > LONG_SHIFT_HOURS * HOUR_MS;
}

/** 15:30, for a long shift whose end was typed as 3:30. */
export function afternoonEnd(typed: Hours, placing: Placing) {
  const hour = Number(typed.endTime.slice(0, 2));
  if (hour < 1 || hour > 11) return undefined;
  const endTime = `${hour + 12}${typed.endTime.slice(2)}`;
  return isLong(placeHours({ ...typed, endTime }, placing))
    ? undefined
    : endTime;
}
