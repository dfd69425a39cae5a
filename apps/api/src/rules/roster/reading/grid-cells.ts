import { readTime } from "@nurse-call/models";
import { isNobody, isTimeOff, type SiteWords } from "./roster-words";
import type { Slot } from "./sheet-shape";
import { hoursWithin } from "./typed-hours";

/** "Ivy Marsh / Wen Lau" is two people, and "Marsh, Ivy" is one. */
export function namesIn(cell: string, site: SiteWords): string[] {
  if (site.isPerson(cell) || isNobody(cell) || isTimeOff(cell)) return [cell];
  return cell
    .split(/[\n;/&+]| and /)
    .flatMap((part) => {
      const names = part.split(",").map((name) => name.trim());
      const areSeveral =
        !site.isPerson(part) &&
        (names.length > 2 ||
          names.every((name) => name.includes(" ") || site.isPerson(name)));
      return areSeveral ? names : [part.trim()];
    })
    .filter(Boolean);
}

/** The shifts in a cell of names. A name may have its own hours beside it. */
export function slotsOfNames(cell: string, at: Slot, site: SiteWords): Slot[] {
  const slots: Slot[] = [];
  for (const name of namesIn(cell, site)) {
    const hours = site.isPerson(name) ? undefined : hoursWithin(name);
    const start = hours && `${hours.start}-${hours.end}`;
    const before = slots.at(-1);
    if (hours?.rest === "" && before) Object.assign(before, { start, end: "" });
    else if (hours) slots.push({ ...at, person: hours.rest, start, end: "" });
    else slots.push({ ...at, person: name });
  }
  return slots;
}

/** One person's shifts on one day. Two cells may be its start and its end. */
export function slotsOfShifts(
  cells: string[],
  at: Slot,
  site: SiteWords
): Slot[] {
  const [start = "", end = ""] = cells;
  if (cells.length === 2 && [start, end].every(isClockTime))
    return [{ ...at, start, end }];
  return [...new Set(cells)].filter(Boolean).flatMap((cell) => {
    const parts = cell.split(/[\n;,/&+]/).map((part) => part.trim());
    const isSplitShift = parts.every((part) => hoursWithin(part));
    return (isSplitShift ? parts : [cell]).map((text) => ({
      ...at,
      ...site.shiftAndPlace(text),
    }));
  });
}

const isClockTime = (text: string) =>
  readTime(text) !== undefined || /^\d\d?[.,]\d$/.test(text);
