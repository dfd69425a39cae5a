import type { RosterField, RosterLayout } from "@nurse-call/models";
import { union } from "../../sets";
import { foldText } from "../../table/fold-text";
import type { Calendar } from "./calendar";
import type { Column } from "./roster-columns";
import type { SiteWords } from "./roster-words";

export const HEADER_WITHIN_ROWS = 50;

type SlotField = Exclude<
  RosterField,
  "firstName" | "lastName" | "cells" | "ignored"
>;

/** What a list's row or a grid's cell says, still in the file's own words. */
export interface Slot extends Partial<Record<SlotField, string>> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** A word such as "Cancelled" in a column that is ignored. */
  remark?: string;
  /** The text of a row that is a heading or a total. */
  aside?: string;
}

export interface SheetContent {
  slots: Slot[];
  /** A grid's days and people, also those with nothing in their cells. */
  days: string[];
  people: string[];
}

/** A sheet whose layout has been guessed. Its columns can be corrected before it is read. */
export interface SheetShape {
  layout: RosterLayout;
  headerRow: number;
  /** The sheet's name and what stands above its header. */
  title: string;
  columns: Column[];
  read: (calendar: Calendar) => SheetContent;
}

export interface SheetSource {
  name: string;
  rows: string[][];
  site: SiteWords;
}

export function titleAbove({ name, rows }: SheetSource, at: number): string {
  return union([name], ...rows.slice(0, Math.max(at, 0))).join(" ");
}

/** A row's one text, if it has a merged cell across it and nothing else. */
export function bannerOf(cells: string[]): string | undefined {
  const texts = cells.filter(Boolean);
  const isBanner = texts.length > 2 && texts.every((one) => one === texts[0]);
  return isBanner ? texts[0] : undefined;
}

/** Makes the function that takes from a row what its columns hold. */
export function fieldPicker(columns: Column[]) {
  const used = columns.flatMap(({ at, field }) =>
    field === "ignored" || field === "cells" ? [] : { at, field }
  );
  return (cells: string[]): Omit<Slot, "row"> => {
    const picked: Partial<Record<RosterField, string>> = {};
    for (const { at, field } of used) if (cells[at]) picked[field] = cells[at];
    const { firstName, lastName, ...slot } = picked;
    if (!firstName && !lastName) return slot;
    const { person = "" } = slot;
    const isWhole =
      /[ ,._]/.test(person) &&
      foldText(person).includes(foldText(lastName ?? ""));
    const parts = firstName
      ? [firstName, lastName ?? person]
      : [person, lastName];
    const isNamed = isWhole || (firstName && lastName && person);
    return { ...slot, person: isNamed ? person : parts.join(" ").trim() };
  };
}
