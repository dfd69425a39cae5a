import {
  addSiteDays,
  DAY_MS,
  HOUR_MS,
  hoursOnShift,
  LONG_SHIFT_HOURS,
  MAX_SHIFT_DAYS,
  phrase,
  readTime,
  siteClock,
  siteDate,
  siteInstant,
  type DateOrder,
  type Period,
  type Phrase,
} from "@nurse-call/models";
import type { Directory } from "../../engine/directory";
import { remembered } from "../../remembered";
import { readDate } from "../typed-dates";
import { lacksMonthOrYear, looksLikeDate } from "./calendar";
import { asked, fault, isFault, quoting, type Fault } from "./fault";
import type { Matches } from "./matches";
import { isNo, isTimeOff } from "./roster-words";
import type { Slot } from "./sheet-shape";
import { hoursReader } from "./slot-hours";
import {
  dateAndTime,
  hoursWithin,
  isUnusuallyLong,
  type Hours,
  type NumberStyle,
} from "./typed-hours";

export interface FileHabits {
  order: DateOrder | undefined;
  numberStyle: NumberStyle | undefined;
  lacksMonth: boolean;
}

/** When a slot is. It has a `shift` unless it has a fault or is time off. */
export interface SlotTimes {
  faults: Fault[];
  date?: string;
  endDate?: string;
  /** The word that says so. */
  timeOff?: string;
  shift?: Period & { shiftId: string | null };
  warning?: Phrase;
}

function dateIn(
  text: string,
  { order, lacksMonth }: FileHabits
): string | Fault {
  if (text === "") return fault("roster_row.date.missing");
  const readings = readDate(text);
  const { day_first: dayFirst, month_first: monthFirst } = readings;
  if (!order && dayFirst && monthFirst && dayFirst !== monthFirst)
    return asked(
      fault("roster_row.date.ambiguous", {
        ...quoting(text),
        dayFirst,
        monthFirst,
      })
    );
  const either = dayFirst ?? monthFirst;
  if (lacksMonth && !either && lacksMonthOrYear(text))
    return asked(fault("roster_row.date.no_month", quoting(text)));
  return (
    (order ? readings[order] : either) ??
    fault(
      `roster_row.date.${either ? "other_order" : "unreadable"}`,
      quoting(text)
    )
  );
}

/** Makes the functions that read a slot's dates, its shift and its hours. */
export function timesReader(
  directory: Directory,
  matches: Matches,
  habits: FileHabits
) {
  const { timeZone } = directory.site;
  const patterns = directory.all("shifts").filter(({ active }) => active);
  const dateOf = remembered((text) => dateIn(text, habits));
  const rangeIn = remembered(hoursWithin);
  const meansOff = remembered(isTimeOff);
  const meansNo = remembered(isNo);
  const isBareDate = remembered(
    (text) => !readTime(text) && looksLikeDate(text)
  );
  const hoursOf = hoursReader(directory, matches, habits.numberStyle);
  const periods = new Map<string, Period>();

  /** A date and time with a zone becomes the site's. */
  const partsOf = remembered((text): { date?: string; time: string } => {
    const parts = dateAndTime(text);
    const date = parts?.zone && dateOf(parts.date);
    if (!parts?.zone || typeof date !== "string")
      return parts ?? { time: text };
    const at = Date.parse(`${date}T${readTime(parts.time)}${parts.zone}`);
    return Number.isNaN(at)
      ? { time: text }
      : { date: siteDate(at, timeZone), time: siteClock(at, timeZone) };
  });

  /** Dates, times and a shift's name, whichever cells they share. */
  function takeApart({
    date = "",
    endDate = "",
    shift = "",
    start = "",
    end = "",
  }: Slot) {
    const inShift =
      shift && matches.named("shift", shift).length === 0
        ? rangeIn(shift)
        : undefined;
    const inStart =
      end === "" && rangeIn(start)?.rest === "" ? rangeIn(start) : undefined;
    const range = inStart ?? (start || end ? undefined : inShift);
    const [day, lastDay] = [date, endDate].map((text) =>
      isBareDate(text) ? undefined : partsOf(text)
    );
    let from = partsOf(range?.start ?? start);
    let to = partsOf(range?.end ?? end);
    // A workbook's midnight is a date with no time.
    if (to.date && isBareDate(start)) from = { date: start, time: "00:00" };
    if ((from.date ?? day?.date) && isBareDate(end))
      to = { date: end, time: "00:00" };
    return {
      code: inShift?.rest ?? shift,
      isRange: range !== undefined,
      date: (day?.date ?? date) || (from.date ?? ""),
      startDate: from.date,
      endDate: to.date ?? lastDay?.date ?? endDate,
      start: from.time || (day?.date ? day.time : ""),
      end: to.time || (lastDay?.date ? lastDay.time : ""),
    };
  }
  type Typed = ReturnType<typeof takeApart>;

  function periodOn(date: string, hours: Hours, usual: Hours | undefined) {
    const key = [
      date,
      hours.startTime,
      hours.endTime,
      usual?.startTime,
      usual?.endTime,
    ].join();
    const period =
      periods.get(key) ?? hoursOnShift(hours, usual, date, timeZone);
    periods.set(key, period);
    return period;
  }

  /** An end date decides how long a shift is, unless it only repeats the day of a night. */
  function untilEndDate(
    period: Period,
    hours: Hours,
    typed: Typed,
    { date, endDate }: SlotTimes
  ): Period | Fault {
    if (!endDate) return period;
    const endsAt = endOn(`${endDate} ${hours.endTime}`);
    const isNight = endDate === date && !isUnusuallyLong(hours);
    if (endsAt === period.endsAt || isNight) return period;
    const text = quoting(typed.endDate);
    if (endsAt <= period.startsAt)
      return fault("roster_row.end_date.early", text);
    if (typed.end === "") return fault("roster_row.end_date.no_time", text);
    if (endsAt - period.startsAt > MAX_SHIFT_DAYS * DAY_MS)
      return fault("roster_row.end_date.late", {
        ...text,
        days: MAX_SHIFT_DAYS,
      });
    return { startsAt: period.startsAt, endsAt };
  }
  const endOn = remembered((key) =>
    siteInstant(key.slice(0, 10), key.slice(11), timeZone)
  );

  function read(slot: Slot): SlotTimes {
    const typed = takeApart(slot);
    const times: SlotTimes = { faults: [] };
    const dated = (text: string) => {
      const date = dateOf(text);
      if (!isFault(date)) return date;
      if (!times.faults.includes(date)) times.faults.push(date);
      return undefined;
    };
    const date = (times.date = dated(typed.date));
    const startDate = typed.startDate && dated(typed.startDate);
    if (typed.endDate) times.endDate = dated(typed.endDate);
    if (slot.leave && !meansNo(slot.leave))
      return { ...times, timeOff: slot.leave };
    // A dash under Start only says that the shift's own time holds.
    const isBlank = (text: string) => typed.code !== "" && text === "-";
    if (isBlank(typed.start)) typed.start = "";
    if (isBlank(typed.end)) typed.end = "";
    if (meansOff(typed.start)) return { ...times, timeOff: typed.start };

    const endsLater = times.endDate !== undefined && times.endDate !== date;
    const found = hoursOf({ ...typed, endsLater });
    if ("timeOff" in found) return { ...times, ...found };
    if ("faults" in found) times.faults.push(...found.faults);
    if ("faults" in found || !date || times.faults.length > 0) return times;
    const { hours, usual, shiftId } = found;
    times.warning = found.warning;
    const refused = (one: Fault) => ({ ...times, faults: [one] });
    if (startDate && startDate !== date && startDate !== addSiteDays(date, 1))
      return refused(
        fault("roster_row.start.other_day", { date, other: startDate })
      );
    // With a date at each end, the file has said which day the start is on.
    const isPinned =
      startDate ||
      (times.endDate === date &&
        slot.endDate &&
        hours.endTime > hours.startTime);
    const planned = periodOn(
      startDate || date,
      hours,
      isPinned ? undefined : usual
    );
    if (planned.endsAt <= planned.startsAt)
      return refused(
        fault("roster_row.clocks_skip", { time: hours.startTime, date })
      );
    const period = untilEndDate(planned, hours, typed, times);
    if (isFault(period)) return refused(period);

    const length = (period.endsAt - period.startsAt) / HOUR_MS;
    if (length > LONG_SHIFT_HOURS)
      times.warning = phrase("roster_row.hours.long", {
        hours: Math.round(length * 10) / 10,
      });
    const pattern =
      period === planned
        ? patterns.find(
            (one) =>
              one.startTime === hours.startTime && one.endTime === hours.endTime
          )
        : undefined;
    times.shift = { ...period, shiftId: shiftId ?? pattern?.id ?? null };
    return times;
  }

  const known = new Map<string, SlotTimes>();
  /** Many people work each shift. One that needs a match is read afresh, so that the match is counted. */
  function readOnce(slot: Slot): SlotTimes {
    const { date, shift, start, endDate, end, leave } = slot;
    const key = [date, shift, start, endDate, end, leave].join("\t");
    const { useCount } = matches;
    const times = known.get(key) ?? read(slot);
    if (matches.useCount === useCount) known.set(key, times);
    return times;
  }

  return {
    read: readOnce,
    dateOf,
    dayOf: (slot: Slot) => dateOf(takeApart(slot).date),
  };
}
