import {
  phrase,
  type Phrase,
  type RosterChoices,
  type RosterColumn,
  type RosterLayout,
} from "@nurse-call/models";
import { invalid } from "../../refusal";
import { union } from "../../sets";
import { foldText } from "../../table/fold-text";
import { rowsAsSeen, type Sheet } from "../../table/sheet";
import { Calendar, dayNumberOf, looksLikeDate } from "./calendar";
import { daysAcrossShape } from "./days-across";
import { daysDownShape, findDateColumn } from "./days-down";
import { listShape } from "./list-sheet";
import {
  correct,
  holding,
  isTitle,
  PERSON_FIELDS,
  rivalColumn,
  type ColumnChoices,
} from "./roster-columns";
import { isTimeOff, type SiteWords } from "./roster-words";
import {
  HEADER_WITHIN_ROWS,
  type SheetShape,
  type SheetSource,
  type Slot,
} from "./sheet-shape";
import { dateAndTime, numberStyleOf, type NumberStyle } from "./typed-hours";

interface SheetSummary {
  name: string;
  title: string;
  headerRow: number;
  isRead: boolean;
  /** It has dates and people, whether or not it is read. */
  isRoster: boolean;
  /** Why its rows cannot be read until its columns are corrected. */
  fault?: Phrase;
  days: string[];
  people: string[];
}

/** What a file's sheets say, before any word in them is looked up. */
export interface FileSummary {
  layout: RosterLayout;
  sheets: SheetSummary[];
  columns: RosterColumn[];
  /** The same for files with the same titles, whose corrections are remembered under it. */
  headerKey: string;
  month: string | null | undefined;
  /** Each different text that stands for a date. */
  dates: string[];
  numberStyle: NumberStyle | undefined;
}

export interface SheetSlot extends Slot {
  sheetAt: number;
}

/** How many of a row's cells mean something, which tells a CSV file's delimiter. */
export function countMeaningful(cells: string[], site: SiteWords): number {
  return cells
    .map((text) => text.trim())
    .filter(
      (text) =>
        isTitle(text) ||
        looksLikeDate(text) ||
        dayNumberOf(text) ||
        site.isShift(text) ||
        site.isAssignment(text)
    ).length;
}

function lacking({ layout, columns }: SheetShape) {
  const hasTimedStart = holding(columns, "start")?.sample.some(dateAndTime);
  const needsDate = layout === "list" || layout.endsWith("across");
  if (needsDate && !holding(columns, "date") && !hasTimedStart) return "date";
  const needsPerson = layout === "list" || layout === "people_down";
  return needsPerson && !holding(columns, ...PERSON_FIELDS)
    ? "person"
    : undefined;
}

function bestListShape(source: SheetSource): SheetShape {
  const top = source.rows.slice(0, HEADER_WITHIN_ROWS);
  const most = (counts: number[]) => counts.indexOf(Math.max(...counts));
  const titles = top.map((cells) => union(cells.filter(isTitle)).length);
  return listShape(
    source,
    Math.max(...titles) > 1
      ? most(titles)
      : (findDateColumn(source.rows)?.headerAt ??
          most(top.map((cells) => union(cells).filter(Boolean).length)))
  );
}

function shapeOf(source: SheetSource, chosen?: RosterLayout): SheetShape {
  const list = bestListShape(source);
  if (chosen === "list") return list;
  if (chosen) {
    const grid = chosen.endsWith("down") ? daysAcrossShape : daysDownShape;
    return grid(source, chosen) ?? list;
  }
  const header = source.rows[list.headerRow - 1] ?? [];
  const person = holding(list.columns, ...PERSON_FIELDS);
  const isTitledList =
    !lacking(list) &&
    isTitle(person?.title ?? "") &&
    header.filter(looksLikeDate).length < 2;
  if (isTitledList && holding(list.columns, "shift", "start")) return list;
  return (
    daysAcrossShape(source) ??
    (isTitledList ? list : daysDownShape(source)) ??
    list
  );
}

/** The sheets that rank highest are read, unless the lead says otherwise. */
function rankOf(sheet: Sheet, shape: SheetShape): number {
  const { layout, columns } = shape;
  if (lacking(shape)) return 0;
  const hasPlace = holding(columns, "assignment") !== undefined;
  const isLeave =
    isTimeOff(sheet.name) || (holding(columns, "leave") && !hasPlace);
  if (layout === "list" && !holding(columns, "shift", "start")) return 1;
  if (isLeave) return 1;
  if (sheet.isHidden) return 2;
  return layout === "list" && hasPlace ? 4 : 3;
}

function faultOf(shape: SheetShape, chosen: ColumnChoices): Phrase | undefined {
  const missing = lacking(shape);
  if (missing) return phrase(`roster_row.column.no_${missing}`);
  const rival = rivalColumn(shape.columns, chosen);
  return rival && phrase("roster_row.column.repeated", { title: rival.title });
}

/** Finds each sheet's layout and takes out of it the shifts that it holds. */
export function readRosterSheets(
  sheets: Sheet[],
  site: SiteWords,
  choices: RosterChoices,
  rememberedColumns: ReadonlyMap<string, ColumnChoices>
): { summary: FileSummary; rows: SheetSlot[] } {
  const shaped = sheets
    .filter(({ rows }) => rows.some((cells) => cells.some(Boolean)))
    .map((sheet) => {
      const source = { name: sheet.name, rows: rowsAsSeen(sheet), site };
      const shape = shapeOf(source, choices.layout);
      const titled = shape.columns.filter(({ key }) => !key.startsWith("#"));
      // Without titles, nothing shows that another file is laid out like this one.
      const headerKey =
        titled.length < 2
          ? ""
          : foldText([shape.layout, ...titled.map(({ key }) => key)].join(" "));
      const chosen = {
        ...rememberedColumns.get(headerKey),
        ...choices.columns,
      };
      correct(shape.columns, chosen);
      return {
        name: sheet.name,
        shape,
        headerKey,
        chosen,
        rank: rankOf(sheet, shape),
      };
    });
  const [best] = shaped.toSorted((a, b) => b.rank - a.rank);
  if (!best) throw invalid("file", "file.empty");

  const calendar = new Calendar(choices);
  const read = shaped.map((sheet, sheetAt) => {
    const { name, shape, rank } = sheet;
    const isRead =
      choices.sheets?.[name]?.isRead ??
      (rank === best.rank && (rank > 0 || sheet === best));
    const fault = isRead ? faultOf(shape, sheet.chosen) : undefined;
    const {
      slots = [],
      days = [],
      people = [],
    } = isRead && !fault ? shape.read(calendar) : {};
    // Read as open shifts, a column of names that was lost would empty the roster.
    const namesNobody =
      slots.length > 1 && slots.every((slot) => !slot.person && !slot.username);
    const { title, headerRow } = shape;
    const summary: SheetSummary = {
      name,
      title: title.slice(0, 500),
      headerRow: Math.max(headerRow, 1),
      isRead,
      isRoster: rank > 0,
      fault: namesNobody ? phrase("roster_row.column.no_person") : fault,
      days: union(days),
      people: union(people),
    };
    return {
      ...sheet,
      summary,
      slots: slots.map((slot) => Object.assign(slot, { sheetAt })),
    };
  });

  const used = read.filter(({ summary }) => summary.isRead);
  const { shape, headerKey } = used[0] ?? best;
  const rows = used.flatMap(({ slots }) => slots);
  const columns = new Map<string, RosterColumn>();
  for (const { key, title, examples, field } of used.flatMap(
    (one) => one.shape.columns
  ))
    if (!columns.has(key)) columns.set(key, { key, title, examples, field });
  const textsOf = (...fields: ("date" | "endDate" | "start" | "end")[]) =>
    union(...fields.map((field) => rows.map((slot) => slot[field] ?? "")));
  const times = textsOf("start", "end");
  return {
    rows,
    summary: {
      layout: shape.layout,
      sheets: read.map(({ summary }) => summary),
      columns: [...columns.values()],
      headerKey,
      month: calendar.month,
      dates: union(
        [...textsOf("date", "endDate"), ...times].map(
          (text) => dateAndTime(text)?.date ?? text
        ),
        ...used.map(({ summary }) => summary.days)
      ).filter(looksLikeDate),
      numberStyle: numberStyleOf(times),
    },
  };
}
