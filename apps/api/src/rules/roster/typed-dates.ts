import { addSiteDays, type DateOrder } from "@nurse-call/models";
import { foldText } from "../table/fold-text";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " "
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
// What a spreadsheet adds to a plain date.
const MIDNIGHT = /[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)? ?am)$/;
const SPREADSHEET_DAY_ZERO = "1899-12-30";

function calendarDate(year = "", month = "", day = ""): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const exists =
    /^2\d{3}-\d\d-\d\d$/.test(date) && addSiteDays(date, 0) === date;
  return exists ? date : undefined;
}

function monthNumber(name = ""): string {
  return String(MONTHS.findIndex((month) => month.startsWith(name)) + 1);
}

function unambiguousDate(text: string): string | undefined {
  const yearFirst =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return calendarDate(...yearFirst.slice(1));
  // A date cell that lost its format.
  if (/^[4-6]\d{4}$/.test(text))
    return addSiteDays(SPREADSHEET_DAY_ZERO, Number(text));

  const words = text.replace(/(?<=\d)(st|nd|rd|th)\b/, "").split(/[-/., ]+/);
  const [first, second, year] = words;
  const isMonth = (word = "") => /^[a-z]{3,9}$/.test(word);
  if (words.length !== 3) return undefined;
  if (isMonth(second)) return calendarDate(year, monthNumber(second), first);
  if (isMonth(first)) return calendarDate(year, monthNumber(first), second);
  return undefined;
}

/** The date that a cell gives under each order. Both are the same unless it is like 01/02/2027. */
export function readDate(cell: string): Partial<Record<DateOrder, string>> {
  const text = foldText(cell).replace(WEEKDAY, "").replace(MIDNIGHT, "");
  const [, first, second, year] =
    /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/.exec(text) ?? [];
  if (year)
    return {
      day_first: calendarDate(year, second, first),
      month_first: calendarDate(year, first, second),
    };
  const date = unambiguousDate(text);
  return { day_first: date, month_first: date };
}

/** The order that a file's own dates prove, as 25/01/2027 does. Dates that disagree prove none. */
export function provenOrder(
  readings: readonly ReturnType<typeof readDate>[]
): DateOrder | undefined {
  const dayFirst = readings.some((one) => one.day_first && !one.month_first);
  const monthFirst = readings.some((one) => one.month_first && !one.day_first);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? "day_first" : "month_first";
}
