import type { RosterLayout } from "@nurse-call/models";
import { groupBy, union } from "../../sets";
import {
  areSuccessive,
  dayNumberOf,
  isWeekday,
  looksLikeDate,
  weekBeginningIn,
} from "./calendar";
import { namesIn, slotsOfNames, slotsOfShifts } from "./grid-cells";
import {
  columnsOf,
  guessAssignment,
  guessByCells,
  guessByTitle,
  holding,
  isTitle,
  PERSON_FIELDS,
  shareOf,
  type Column,
} from "./roster-columns";
import { isNumber, type SiteWords } from "./roster-words";
import {
  bannerOf,
  fieldPicker,
  HEADER_WITHIN_ROWS,
  titleAbove,
  type SheetContent,
  type SheetShape,
  type SheetSource,
} from "./sheet-shape";
import { hoursWithin } from "./typed-hours";

const ROWS_OF_TITLE = 3;

/** A row of days and the rows under it. A sheet may have one for each week. */
interface Block {
  at: number;
  /** The day over each column that has one. */
  days: Map<number, string>;
  body: string[][];
}

const placesOf = (cells: string[], test: (text: string) => unknown) =>
  cells.flatMap((text, at) => (text && test(text) ? at : []));

/** Where a row has its days, if it is a row of days. */
function dayPlaces(cells: string[], site: SiteWords): number[] {
  const different = (places: number[]) =>
    union(places.map((at) => cells[at])).length;
  if (cells.slice(0, 4).some((text) => !isNumber(text) && site.isPerson(text)))
    return [];
  const dates = placesOf(cells, looksLikeDate);
  const between =
    cells.slice(dates[0], dates.at(-1)).filter(Boolean).length + 1;
  const isLoneDay =
    dates[0] === 1 &&
    isTitle(cells[0] ?? "") &&
    !/date|day|from|start/i.test(cells[0] ?? "");
  if ((different(dates) > 1 || isLoneDay) && between < dates.length * 1.5)
    return dates;
  const numbered = placesOf(cells, dayNumberOf);
  const numbers = numbered.map((at) => dayNumberOf(cells[at] ?? "") ?? 0);
  // Counts of staff or residents may rise by one too, but they repeat unevenly.
  const isEven =
    numbers.length % different(numbered) === 0 || numbers.length > 31;
  return different(numbered) > 2 && isEven && areSuccessive(numbers)
    ? numbered
    : [];
}

function blocksOf(source: SheetSource): Block[] {
  const { rows, site } = source;
  const find = (placesIn: (cells: string[], at: number) => number[]) =>
    rows
      .slice(0, HEADER_WITHIN_ROWS)
      .some((cells, at) => placesIn(cells, at)[0] !== undefined)
      ? rows
          .map((cells, at) => ({ at, cells, places: placesIn(cells, at) }))
          .filter(({ places }) => places.length > 0)
      : [];
  const dated = find((cells) => dayPlaces(cells, site));
  const hasDates = ({ cells, places }: (typeof dated)[number]) =>
    places.some(
      (at) => !isNumber(cells[at] ?? "") || looksLikeDate(cells[at] ?? "")
    );
  const first = dated[0];
  // A later row of bare numbers is a count, unless it is headed like the first.
  const found = dated.some(hasDates)
    ? dated.filter(hasDates)
    : dated.filter(
        ({ cells, places }) =>
          places.length >= 7 || cells[0] === first?.cells[0]
      );
  const headers =
    found.length > 0
      ? found
      : find((cells, at) => {
          const places = placesOf(cells, isWeekday);
          return places.length > 2 &&
            weekBeginningIn(titleAbove(source, at + 1))
            ? places
            : [];
        });

  return headers.map(({ at, cells, places }, index) => {
    const days = new Map(places.map((place) => [place, cells[place] ?? ""]));
    // Saved as CSV, a day that was merged over Start and End keeps only its first cell.
    for (const [place, day] of [...days])
      if (!cells[place + 1] && isTitle(rows[at + 1]?.[place + 1] ?? ""))
        days.set(place + 1, day);
    return {
      at,
      days: new Map([...days].sort(([a], [b]) => a - b)),
      body: rows.slice(at + 1, headers[index + 1]?.at),
    };
  });
}

const cellsOf = ({ days }: Block, cells: string[]) =>
  [...days.keys()].map((at) => cells[at] ?? "").filter(Boolean);

function guessLabels(columns: Column[], layout: RosterLayout, site: SiteWords) {
  const hasPeople = layout === "people_down";
  guessByTitle(columns, [
    ...(hasPeople ? PERSON_FIELDS : (["shift", "start", "end"] as const)),
    "assignment",
  ]);
  if (hasPeople && !holding(columns, ...PERSON_FIELDS))
    guessByCells(columns, "person", site.isPerson, 0.01);
  guessAssignment(columns, site);
  if (!hasPeople)
    guessByCells(
      columns,
      "shift",
      (text) => site.isShift(text) || !!hoursWithin(text),
      0.3
    );
  const isLabelled = hasPeople
    ? holding(columns, ...PERSON_FIELDS)
    : holding(columns, "shift", "start", "assignment");
  const words = columns.find(
    ({ field, sample }) => field === "ignored" && !sample.every(isNumber)
  );
  if (!isLabelled && words) words.field = hasPeople ? "person" : "shift";
}

function readBlock(
  block: Block,
  dates: string[],
  { layout, columns }: Pick<SheetShape, "layout" | "columns">,
  site: SiteWords,
  content: SheetContent & { section?: string }
): void {
  const pick = fieldPicker(columns);
  const places = [...block.days.keys()];
  const byDate = groupBy(places.keys(), (index) => dates[index] ?? "");
  let shiftsOver: string[] = [];
  for (const [index, cells] of block.body.entries()) {
    const row = block.at + index + 2;
    const labels = pick(cells);
    const banner = bannerOf(cells.slice(0, (places[1] ?? 0) + 1));
    const label =
      labels.person ??
      labels.username ??
      labels.shift ??
      labels.assignment ??
      "";
    const filled =
      banner && banner === cells[0] && banner === label
        ? []
        : cellsOf(block, cells);
    const isKnown = layout === "people_down" && site.isPerson(label);
    if (isKnown) content.people.push(label);

    if (filled.length === 0) {
      // Once one heading names an assignment, no other heading's people are taken to be on it.
      const isHeading =
        labels.person &&
        !isKnown &&
        (site.isAssignment(label) || content.section);
      if (isHeading) content.section = label;
      continue;
    }
    const isUnlabelled = label === "" || isTitle(label) || banner === label;
    const isSubheader = (text: string) =>
      isTitle(text) || isWeekday(text) || /^[MTWFS]$/.test(text);
    if (layout === "shifts_down" && filled.every(site.isShift)) {
      shiftsOver = cells;
      continue;
    }
    if (isUnlabelled && filled.every(isSubheader)) continue;
    if (!isKnown && filled.every(isNumber)) {
      content.slots.push({ row, aside: label || filled.join(" ") });
      continue;
    }

    for (const [date, indexes] of byDate) {
      const own = indexes.map((one) => places[one] ?? 0);
      const at = { row, date, assignment: content.section, ...labels };
      content.slots.push(
        ...(layout === "people_down"
          ? slotsOfShifts(
              own.map((place) => cells[place] ?? ""),
              at,
              site
            )
          : own.flatMap((place) => {
              const shift = shiftsOver[place] ?? labels.shift;
              const post = {
                ...at,
                shift: undefined,
                ...(shift && site.shiftAndPlace(shift)),
              };
              const cell = cells[place];
              return cell ? slotsOfNames(cell, post, site) : [];
            }))
      );
    }
  }
}

/** A grid with its days along the top, if the sheet is one. */
export function daysAcrossShape(
  source: SheetSource,
  chosen?: RosterLayout
): SheetShape | undefined {
  const { rows, site } = source;
  const blocks = blocksOf(source);
  const [widest] = blocks.toSorted((a, b) => b.days.size - a.days.size);
  if (!widest) return undefined;
  const cells = union(
    ...blocks.flatMap((block) =>
      block.body.slice(0, 100).map((one) => cellsOf(block, one))
    )
  );
  // The rows of a list have dates side by side too, but nothing else under them.
  if (cells.length === 0 || shareOf(cells, looksLikeDate) > 0.5)
    return undefined;

  const dayPlaces = new Set(blocks.flatMap(({ days }) => [...days.keys()]));
  const header = (rows[widest.at] ?? []).map((text, at) => {
    const beside = [1, -1].map((step) => rows[widest.at + step]?.[at] ?? "");
    return [text, ...beside].find(isTitle) ?? text;
  });
  const columns = columnsOf(
    header,
    blocks.flatMap(({ body }) => body)
  ).filter(({ at }) => !dayPlaces.has(at));
  const labels = columns.flatMap(({ sample }) => sample);
  const hasNames =
    !labels.some(site.isPerson) &&
    (cells.some((cell) => namesIn(cell, site).some(site.isPerson)) ||
      labels.some(site.isShift));
  const layout = chosen ?? (hasNames ? "shifts_down" : "people_down");
  guessLabels(columns, layout, site);

  const read: SheetShape["read"] = (calendar) => {
    const content: SheetContent = { slots: [], days: [], people: [] };
    for (const [index, block] of blocks.entries()) {
      const above = rows
        .slice(Math.max(block.at - ROWS_OF_TITLE, 0), block.at + 1)
        .filter((one) => !one.some(site.isPerson));
      const title =
        index === 0
          ? titleAbove(source, block.at + 1)
          : union(...above).join(" ");
      if (block.body.every((one) => cellsOf(block, one).length === 0)) continue;
      const dates = calendar.complete([...block.days.values()], title, true);
      content.days.push(...dates);
      readBlock(block, dates, { layout, columns }, site, content);
    }
    return content;
  };
  const title = titleAbove(source, widest.at + 1);
  return { layout, headerRow: widest.at + 1, title, columns, read };
}
