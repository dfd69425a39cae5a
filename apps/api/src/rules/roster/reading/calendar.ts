import { addSiteDays, type RosterChoices } from "@nurse-call/models";
import { remembered } from "../../remembered";
import { union } from "../../sets";
import { foldText } from "../../table/fold-text";
import { provenOrder, readDate } from "../typed-dates";

const WEEKDAYS =
  "sunday monday tuesday wednesday thursday friday saturday".split(" ");
const MONTH_NAME =
  /\b(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)\b/g;
const DAY_NUMBER =
  /^(?:(?:mo|tu|we|th|fr|sa|su)[a-z]*[.,]* ?|[mtwfs] )?([12]\d|3[01]|0?[1-9])(?:st|nd|rd|th|\.)?(?: (?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)?$/;
const WEEK_BEGINNING =
  /(?:w\/?[cb]|week (?:commencing|beginning|starting|of))[.: ]*((?:[a-z]+,? )?\w+[-/. ]\w+,?[-/. ]\d{2,4})/;
const LEAP_YEAR = 2028;

const anyReading = (text: string) =>
  Object.values(readDate(text)).find(Boolean);

function weekdayOf(text: string): number {
  const word = foldText(text).replace(/\.$/, "");
  return word.length < 2
    ? -1
    : WEEKDAYS.findIndex((day) => day.startsWith(word));
}

export const isWeekday = (text: string) => weekdayOf(text) >= 0;

export function dayNumberOf(text: string): number | undefined {
  const [, day] = DAY_NUMBER.exec(foldText(text)) ?? [];
  return day ? Number(day) : undefined;
}

/** "18 Mar" or "18/03" with a year. 7-3 and 7.30 are left for hours. */
function inYear(text: string, year: number): string | undefined {
  const joint = /[a-z]{3}.*\d$|\d.*[a-z]{3}\.?$/i.test(text) ? " " : "";
  const whole = /\d\/\d\d?$/.test(text)
    ? `${text}/${year}`
    : `${text}${joint}${year}`;
  const isPlain = /\d\/\d\d?$|\d\.\d\d?\.$/.test(text) || joint !== "";
  return isPlain && anyReading(whole) ? whole : undefined;
}

const lacksYear = (text: string) =>
  !anyReading(text) && inYear(text, LEAP_YEAR) !== undefined;

export const lacksMonthOrYear = (text: string) =>
  dayNumberOf(text) !== undefined || lacksYear(text);

/** Whether a cell is meant as a date, though it may lack its year or not exist. */
export const looksLikeDate = (text: string) =>
  text.length < 40 &&
  (/^\d{1,4}([-/.])\d\d?\1\d{2,4}$/.test(text) ||
    anyReading(text) !== undefined ||
    lacksYear(text));

/** Whether day numbers follow one another, as a calendar's do. */
export function areSuccessive(days: number[]): boolean {
  return days.every((day, index) => {
    const before = days[index - 1] ?? day;
    return day === before || day === before + 1 || (day === 1 && before >= 28);
  });
}

export const weekBeginningIn = (title: string) =>
  WEEK_BEGINNING.exec(foldText(title))?.[1];

function monthsLater(month: string, count: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 7);
}

function nearest<Item>(
  items: Item[],
  dateOf: (item: Item) => string | undefined,
  to: string
): Item | undefined {
  const distance = (item: Item) =>
    Math.abs(Date.parse(dateOf(item) ?? "9999") - Date.parse(to));
  return items.toSorted((a, b) => distance(a) - distance(b))[0];
}

const yearsAround = (date: string) =>
  [0, 1, -1].map((step) => Number(date.slice(0, 4)) + step);
const yearIn = (title: string) => /\b20\d\d\b/.exec(title)?.[0];

/** Gives dates the month and year that they lack, from titles, the dates before them, or the lead. */
export class Calendar {
  /** Of the first such date. Null if nothing says, and undefined while no date has needed it. */
  month: string | null | undefined;
  readonly #choices: RosterChoices;
  readonly #monthsByFirstDay = new Map<number, string>();
  #latest: string | undefined;

  constructor(choices: RosterChoices) {
    this.#choices = choices;
  }

  /** `texts` are a grid's days in order, or a list's in any order. One that cannot be completed stays. */
  complete(texts: string[], title: string, isInOrder: boolean): string[] {
    const kinds = union(texts).filter(Boolean);
    const beginning = weekBeginningIn(title);
    if (beginning && kinds.every(isWeekday))
      return texts.map((text) => this.#inWeek(text, beginning));
    // A stray number among whole dates is a mistake, not a day.
    if (kinds.some(anyReading)) return texts;
    if (kinds.some(lacksYear)) return this.#withYears(texts, title);
    if (kinds.some(dayNumberOf))
      return this.#withMonths(texts, title, isInOrder);
    return texts;
  }

  #inWeek(text: string, beginning: string): string {
    const readings = readDate(beginning);
    const order = this.#choices.dateOrder ?? provenOrder([readings]);
    const isPlain = readings.day_first === readings.month_first;
    const first = order ? readings[order] : isPlain && readings.day_first;
    if (!first || !text) return text && beginning;
    const days = (weekdayOf(text) - new Date(first).getUTCDay() + 7) % 7;
    return addSiteDays(first, days);
  }

  #monthIn(title: string): string | undefined {
    const folded = foldText(title);
    const [numbered] = /\b20\d\d-(0[1-9]|1[0-2])\b(?!-)/.exec(folded) ?? [];
    const [name, rival] = union(folded.match(MONTH_NAME) ?? []);
    if (!name || rival) return numbered;
    const year = yearIn(title);
    const latest = this.#latest;
    const years = year ? [year] : latest ? yearsAround(latest) : [];
    const firsts = years.map((one) => anyReading(`1 ${name} ${one}`));
    return nearest(firsts, (date) => date, latest ?? "2000")?.slice(0, 7);
  }

  /** The lead's month is that of the file's first date. */
  #startingMonth(found: string | undefined): string | undefined {
    if (this.month !== undefined) return this.month ? found : undefined;
    this.month = this.#choices.month ?? found ?? null;
    return this.month ?? undefined;
  }

  #withYears(texts: string[], title: string): string[] {
    const readings = union(texts).map((text) =>
      readDate(inYear(text, LEAP_YEAR) ?? "")
    );
    const order =
      this.#choices.dateOrder ?? provenOrder(readings) ?? "day_first";
    const dateOf = (text?: string) => readDate(text ?? "")[order];
    const months = union(
      readings.flatMap((one) => one[order]?.slice(5, 7) ?? [])
    );
    // Over a new year, a title's year could be either.
    const year =
      months.includes("12") && months.includes("01")
        ? undefined
        : yearIn(title);
    const month = this.#startingMonth(
      this.#monthIn(title) ??
        (year ? `${year}-${months[0] ?? "01"}` : this.#latest?.slice(0, 7))
    );
    if (!month) return texts;
    let latest = `${month}-15`;
    const completed = texts.map(
      remembered((text) => {
        const options = yearsAround(latest).map((one) => inYear(text, one));
        const whole = nearest(options, dateOf, latest);
        latest = dateOf(whole) ?? latest;
        return whole ?? text;
      })
    );
    this.#latest = latest;
    return completed;
  }

  #withMonths(texts: string[], title: string, isInOrder: boolean): string[] {
    const days = texts.map(remembered(dayNumberOf));
    const known = days.filter((day) => day !== undefined);
    const [first = 1] = known;
    const turnsMonth =
      isInOrder && known.some((day, at) => day < (known[at - 1] ?? 0));
    const dateIn = (month: string, day: number) =>
      `${month}-${String(day).padStart(2, "0")}`;
    const latest = this.#latest;
    const following =
      latest &&
      nearest(
        [0, 1, -1].map((step) => monthsLater(latest.slice(0, 7), step)),
        (month) => dateIn(month, first),
        latest
      );
    // Where the days run into another month, a title could name either.
    let month = this.#startingMonth(
      (turnsMonth ? undefined : this.#monthIn(title)) ??
        this.#monthsByFirstDay.get(first) ??
        following
    );
    if (!month) return texts;
    this.#monthsByFirstDay.set(first, month);

    const completed = [...texts];
    let before = first;
    for (const [at, day] of days.entries()) {
      if (day === undefined) continue;
      if (isInOrder && day < before) month = monthsLater(month, 1);
      before = day;
      this.#latest = completed[at] = dateIn(month, day);
    }
    return completed;
  }
}
