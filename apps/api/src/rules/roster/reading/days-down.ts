import { readTime, type RosterLayout } from "@nurse-call/models";
import { groupBy, union } from "../../sets";
import {
  areSuccessive,
  dayNumberOf,
  isWeekday,
  looksLikeDate,
} from "./calendar";
import { namesIn, slotsOfNames, slotsOfShifts } from "./grid-cells";
import {
  columnsOf,
  guessByTitle,
  holding,
  type Column,
} from "./roster-columns";
import { isNumber, isTimeOff, type SiteWords } from "./roster-words";
import {
  bannerOf,
  fieldPicker,
  HEADER_WITHIN_ROWS,
  titleAbove,
  type SheetShape,
  type SheetSource,
  type Slot,
} from "./sheet-shape";
import { dateAndTime, hoursWithin } from "./typed-hours";

const LONGEST_CODE = 3;
const ASIDE_TITLE = /^(notes?|comments?|remarks?|totals?|week|weekday|hours)$/;

/** The column that has the dates, and the row above the first of them, which is -1 at the top. */
export function findDateColumn(rows: string[][]) {
  const top = rows.slice(0, 2 * HEADER_WITHIN_ROWS);
  const width = Math.max(0, ...top.map(({ length }) => length));
  const [best] = Array.from({ length: width }, (_, at) => {
    const texts = top.map((cells) => cells[at] ?? "");
    const numbers = texts.flatMap((text) => dayNumberOf(text) ?? []);
    const isNumbered = union(numbers).length > 2 && areSuccessive(numbers);
    const isDay = texts.map(
      (text) => looksLikeDate(text) || !!dateAndTime(text)
    );
    const dates = isDay.filter(Boolean).length;
    // Dates come before a column that only numbers the rows.
    return dates > 1 || !isNumbered
      ? { at, texts, isDay, weight: dates }
      : {
          at,
          texts,
          isDay: texts.map((text) => !!dayNumberOf(text)),
          weight: 0.5,
        };
  }).sort((a, b) => b.weight - a.weight);
  if (!best || best.weight === 0) return undefined;

  // A date in a title has words under it.
  const first = best.isDay.findIndex((isDay, at) => {
    const next = best.texts.findIndex((text, below) => below > at && text);
    return isDay && (best.isDay[next] ?? true);
  });
  const headerAt = top
    .slice(0, first < 0 ? best.isDay.indexOf(true) : first)
    .findLastIndex((cells) => union(cells).filter(Boolean).length > 1);
  return { at: best.at, headerAt };
}

function layoutOf(
  columns: Column[],
  site: SiteWords
): RosterLayout | undefined {
  if (columns.some(({ title }) => site.isPerson(title))) return "people_across";
  const named = columns.filter(({ sample }) =>
    sample.some((cell) => namesIn(cell, site).some(site.isPerson))
  );
  const isPost = ({ title }: Column) =>
    site.isShift(title) ||
    !!hoursWithin(title) ||
    !!site.shiftAndPlace(title).assignment;
  const holdsTimes = columns.some(({ sample }) => sample.every(readTime));
  const hasNames =
    named.some(isPost) ||
    columns.filter(isPost).length > 1 ||
    (named.length > 1 && !holdsTimes);
  if (hasNames) return "shifts_across";
  const isCode = (text: string) =>
    text.length <= LONGEST_CODE ||
    site.isShift(text) ||
    isTimeOff(text) ||
    !!hoursWithin(text);
  const hasCodes =
    columns.length > 1 && columns.every(({ sample }) => sample.every(isCode));
  return hasCodes ? "people_across" : undefined;
}

/** A grid with its days down the side, if the sheet is one. */
export function daysDownShape(
  source: SheetSource,
  chosen?: RosterLayout
): SheetShape | undefined {
  const { rows, site } = source;
  const found = findDateColumn(rows);
  const header = rows[found?.headerAt ?? -1];
  if (!found || !header) return undefined;
  const { headerAt } = found;
  const body = rows.slice(headerAt + 1);
  const columns = columnsOf(header, body);
  for (const column of columns)
    if (column.at === found.at) column.field = "date";
  guessByTitle(columns, ["assignment", "shift", "start", "end"]);
  const candidates = columns.filter(
    ({ field, key, title, sample }) =>
      field === "ignored" &&
      (site.isPerson(title) ||
        sample.some(site.isPerson) ||
        (!ASIDE_TITLE.test(key) &&
          !sample.every((text) => isNumber(text) || isWeekday(text))))
  );
  const layout = chosen ?? layoutOf(candidates, site);
  if (!layout) return undefined;
  for (const column of candidates) column.field = "cells";
  const title = titleAbove(source, headerAt);

  const read: SheetShape["read"] = (calendar) => {
    const pick = fieldPicker(columns);
    const dateAt = holding(columns, "date")?.at ?? found.at;
    const places = columns
      .filter(({ field }) => field === "cells")
      .map(({ at }) => at);
    // Assignments may stand over their shifts, or shifts over their assignments.
    const over = rows[headerAt - 1] ?? [];
    const overs = places.map((at) => over[at] ?? "");
    const kindOf = (texts: string[]) =>
      texts.some(site.isShift)
        ? "shift"
        : texts.some(site.isAssignment)
          ? "assignment"
          : undefined;
    const overKind = kindOf(overs);
    const headingKind = kindOf(places.map((at) => header[at] ?? ""));
    const postOf = (heading: string, at: number) => ({
      ...(overKind && { [overKind]: over[at] }),
      ...(headingKind === "assignment"
        ? { assignment: heading }
        : site.shiftAndPlace(heading)),
    });

    const texts = body.map((cells) => cells[dateAt] ?? "");
    const dates = calendar.complete(texts, title, true);
    const days: string[] = [];
    let headings = header;
    const slots = body.flatMap((cells, index): Slot[] => {
      const row = headerAt + index + 2;
      const date = dates[index] ?? "";
      const filled = places.map((at) => cells[at] ?? "").filter(Boolean);
      const isDay = looksLikeDate(date);
      const isHeader =
        !isDay &&
        filled.length > 0 &&
        date === header[dateAt] &&
        (date !== "" || filled.every((text) => header.includes(text)));
      if (isHeader) headings = cells;
      if (isDay) days.push(date);
      if (isHeader || filled.length === 0) return [];
      if (!isDay && (bannerOf(cells) || filled.every(isNumber)))
        return [{ row, aside: date || filled.join(" ") }];

      const at = { row, ...pick(cells), date };
      if (layout === "shifts_across")
        return places.flatMap((place) => {
          const post = { ...at, ...postOf(headings[place] ?? "", place) };
          return cells[place] ? slotsOfNames(cells[place], post, site) : [];
        });
      return [...groupBy(places, (place) => headings[place] ?? "")].flatMap(
        ([person, own]) =>
          slotsOfShifts(
            own.map((place) => cells[place] ?? ""),
            {
              ...at,
              ...(overKind === "assignment" && {
                assignment: over[own[0] ?? 0],
              }),
              person,
            },
            site
          )
      );
    });
    const people =
      layout === "people_across" ? places.map((at) => header[at] ?? "") : [];
    return { slots, days, people };
  };
  return { layout, headerRow: headerAt + 1, title, columns, read };
}
