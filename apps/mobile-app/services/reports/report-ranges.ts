import type { ReportRange } from "@nurse-call/models";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";

const PRESETS = {
  today: (day) => [day, day],
  yesterday: (day) => [addDays(day, -1), addDays(day, -1)],
  week: (day) => [addDays(day, -6), day],
  thisMonth: (day) => [startOfMonth(day), day],
  lastMonth: (day) => [
    startOfMonth(addMonths(day, -1)),
    endOfMonth(addMonths(day, -1)),
  ],
  year: (day) => [addDays(addMonths(day, -12), 1), day],
} satisfies Record<string, (day: Date) => [Date, Date]>;

export type Preset = keyof typeof PRESETS;
export const PRESET_NAMES = Object.keys(PRESETS) as Preset[];

/** A preset stays a name, so that "Today" moves on at midnight. */
export type Dates = Preset | ReportRange;

/** `today` is the site's date, which may not be the device's. */
export function rangeOf(dates: Dates, today: string): ReportRange {
  if (typeof dates !== "string") return dates;
  const [from, to] = PRESETS[dates](parseISO(today));
  return { from: format(from, "yyyy-MM-dd"), to: format(to, "yyyy-MM-dd") };
}
