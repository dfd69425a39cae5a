import {
  readTime,
  type RosterChoices,
  type RosterColumn,
  type RosterField,
} from "@nurse-call/models";
import { union } from "../../sets";
import { columnLetter } from "../../table/sheet";
import { titleKey } from "../../table/table.rules";
import { looksLikeDate } from "./calendar";
import { isTimeOff, type SiteWords } from "./roster-words";
import { dateAndTime, hoursWithin } from "./typed-hours";

const SAMPLE_ROWS = 300;
const EXAMPLES = 3;

const keysOf = (titles: string) => titles.split(", ").map(titleKey);

/** Of two titles for one field, the earlier wins. */
const TITLES = new Map<RosterField, string[]>([
  ["date", keysOf("Date, Shift date, Start date, Day, Duty date, Work date")],
  [
    "person",
    keysOf(
      "Person, Name, Staff, Staff name, Employee, Employee name, Full name, Member, Team member, Staff member, Display name, Worker"
    ),
  ],
  ["firstName", keysOf("First name, Forename, Forenames, Given name")],
  ["lastName", keysOf("Last name, Surname, Family name")],
  ["username", keysOf("Username, Login, Email, Work email, Email address")],
  ["assignment", keysOf("Assignment, Allocation")],
  ["shift", keysOf("Shift, Shift name, Shift code, Shift type, Duty")],
  [
    "start",
    keysOf(
      "Start, Start time, Starts, From, Shift start, Shift start time, Time in, Begin"
    ),
  ],
  ["endDate", keysOf("End date, Shift end date, Finish date")],
  [
    "end",
    keysOf(
      "End, End time, Ends, Finish, Until, To, Finish time, Shift end, Shift end time, Time out"
    ),
  ],
  ["open", keysOf("Open, Open shift, Is open, Vacant, Unfilled")],
  [
    "leave",
    keysOf(
      "Time off reason, Time off, Leave type, Absence type, Absence reason"
    ),
  ],
]);
/** These may hold an assignment, or only the building's name. */
const PLACE_TITLES = keysOf("Area, Group, Zone, Rooms, Ward, Unit");
const ALL_TITLES = new Set([...TITLES.values(), PLACE_TITLES].flat());

export const isTitle = (text: string) => ALL_TITLES.has(titleKey(text));

export interface Column extends RosterColumn {
  at: number;
  /** Its different cells, from the top of the sheet. */
  sample: string[];
}

export type ColumnChoices = NonNullable<RosterChoices["columns"]>;

export function shareOf(texts: string[], test: (text: string) => boolean) {
  return texts.length > 0 ? texts.filter(test).length / texts.length : 0;
}

/** The columns that have a title or a cell, each ignored until it is given a field. */
export function columnsOf(header: string[], body: string[][]): Column[] {
  const rows = body.slice(0, SAMPLE_ROWS);
  const width = Math.max(header.length, ...rows.map(({ length }) => length));
  const keys = new Set<string>();
  return Array.from({ length: width }).flatMap((_, at): Column[] => {
    const title = header[at] ?? "";
    const sample = union(rows.map((cells) => cells[at] ?? "")).filter(Boolean);
    const onlyAddsWidth =
      title === header[at - 1] &&
      rows.every((cells) => !cells[at] || cells[at] === cells[at - 1]);
    if (onlyAddsWidth || (!title && sample.length === 0)) return [];
    const plain = titleKey(title);
    const key =
      plain && !keys.has(plain) ? plain : `${plain}#${columnLetter(at)}`;
    keys.add(key);
    return [
      {
        at,
        key,
        title: title.slice(0, 200) || columnLetter(at),
        sample,
        examples: sample.slice(0, EXAMPLES).map((text) => text.slice(0, 60)),
        field: "ignored",
      },
    ];
  });
}

export const holding = (columns: Column[], ...fields: RosterField[]) =>
  columns.find(({ field }) => fields.includes(field));

export const PERSON_FIELDS = [
  "person",
  "firstName",
  "lastName",
  "username",
] as const;

const unused = (columns: Column[]) =>
  columns.filter(({ field }) => field === "ignored");

export function guessByTitle(
  columns: Column[],
  fields: readonly RosterField[]
): void {
  for (const field of fields) {
    const [column] = (TITLES.get(field) ?? []).flatMap((title) =>
      unused(columns).filter(({ key }) => key === title)
    );
    if (column) column.field = field;
  }
}

/** Gives a field that no column has to the one whose cells suit it best, if half of them do. */
export function guessByCells(
  columns: Column[],
  field: RosterField,
  suits: (text: string) => boolean,
  leastShare = 0.5
): void {
  if (holding(columns, field)) return;
  const [best, next] = unused(columns)
    .map((column) => ({ column, share: shareOf(column.sample, suits) }))
    .sort((a, b) => b.share - a.share);
  // Of two columns of names, one may be whoever is being covered for.
  if (field === "person" && next && next.share >= leastShare) return;
  if (best && best.share >= leastShare) best.column.field = field;
}

export function guessAssignment(columns: Column[], site: SiteWords): void {
  guessByCells(columns, "assignment", site.isAssignment);
  const [place] = PLACE_TITLES.flatMap((title) =>
    unused(columns).filter(
      ({ key, sample }) => key === title && sample.length > 0
    )
  );
  if (place && !holding(columns, "assignment")) place.field = "assignment";
}

export function guessListColumns(columns: Column[], site: SiteWords): void {
  guessByTitle(columns, [...TITLES.keys()]);
  const hasDate = (text: string) => looksLikeDate(text) || !!dateAndTime(text);
  const titled = holding(columns, "date");
  // "Day" may hold Monday, with the date under a title that is not known.
  if (titled?.key === "day" && !titled.sample.some((text) => /\d/.test(text)))
    titled.field = "ignored";
  if (!holding(columns, "start")?.sample.some(dateAndTime))
    guessByCells(columns, "date", hasDate);
  if (!holding(columns, ...PERSON_FIELDS))
    guessByCells(columns, "person", site.isPerson, 0.3);
  guessAssignment(columns, site);
  if (holding(columns, "shift", "start")) return;

  const isShift = (text: string) => site.isShift(text) || !!hoursWithin(text);
  guessByCells(
    columns.filter(({ sample }) => sample.some(isShift)),
    "shift",
    (text) => isShift(text) || isTimeOff(text)
  );
  const times = unused(columns).filter(
    ({ sample }) =>
      shareOf(
        sample,
        (text) =>
          !!dateAndTime(text) || (/:|m$/i.test(text) && !!readTime(text))
      ) >= 0.5
  );
  const isDateTimed = holding(columns, "date")?.sample.some(dateAndTime);
  const fields = isDateTimed ? (["end"] as const) : (["start", "end"] as const);
  for (const [index, field] of fields.entries()) {
    const column = times[index];
    if (column && !holding(columns, field)) column.field = field;
  }
}

/** The lead's word replaces a guess, and takes the field from the column that was guessed to have it. */
export function correct(columns: Column[], chosen: ColumnChoices): void {
  const choices = new Map(Object.entries(chosen));
  const taken = new Set(columns.map(({ key }) => choices.get(key)));
  for (const column of columns) {
    const isTaken = column.field !== "cells" && taken.has(column.field);
    column.field =
      choices.get(column.key) ?? (isTaken ? "ignored" : column.field);
  }
}

/** A column that repeats a used one's title or field, so that either could be meant. */
export function rivalColumn(columns: Column[], chosen: ColumnChoices) {
  const isSingle = ({ field }: Column) => !["ignored", "cells"].includes(field);
  return columns.find(
    (used) =>
      isSingle(used) &&
      columns.some(
        (other) =>
          other !== used &&
          (other.field === used.field ||
            (other.field === "ignored" &&
              other.key.startsWith(`${used.key}#`) &&
              !(other.key in chosen || used.key in chosen)))
      )
  );
}
