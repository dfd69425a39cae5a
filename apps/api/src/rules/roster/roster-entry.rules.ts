import {
  addSiteDays,
  DAY_MS,
  overlapOf,
  shiftOn,
  siteClock,
  siteDate,
  siteInstant,
  type Period,
  type Shift,
} from "@nurse-call/models";
import type { Directory } from "../engine/directory";
import { union, without } from "../sets";
import type { ShiftAssignmentRecord } from "../shifts/shift-assignment-record";
import type { NewRosterEntry, RosterEntryRecord } from "./roster-entry-record";

export type { NewRosterEntry };

export interface Held extends Omit<NewRosterEntry, "shiftId"> {
  active: boolean;
}

type Hours = Period & { shiftId: string | null };

export type Fate = "added" | "unchanged" | "past" | "other_times" | "ended";

export function postKey({
  userId,
  assignmentId,
}: Held | NewRosterEntry): string {
  return `${userId} ${assignmentId}`;
}

export function hasSameHours(a: Period, b: Period): boolean {
  return a.startsAt === b.startsAt && a.endsAt === b.endsAt;
}

/** A double shift overlaps by its handover, which does not make its two halves one. */
export function sharesMost(a: Period, b: Period): boolean {
  const shorter = Math.min(a.endsAt - a.startsAt, b.endsAt - b.startsAt);
  return 2 * overlapOf(a, b) > shorter;
}

export function isSameShift(a: Hours, b: Hours): boolean {
  return a.shiftId !== null && b.shiftId !== null
    ? a.shiftId === b.shiftId && overlapOf(a, b) > 0
    : sharesMost(a, b);
}

/** What becomes of an entry, given the same person's entries on the same assignment. */
export function fateOf(
  entry: NewRosterEntry,
  held: readonly Held[],
  now: number
): Fate {
  const { endsAt } = entry;
  if (endsAt <= now) return "past";
  const startsAt = Math.max(entry.startsAt, now);
  const same = held.filter((other) => sharesMost(entry, other));
  const standing = same.filter(({ active }) => active);
  if (standing.some((one) => one.startsAt <= startsAt && one.endsAt >= endsAt))
    return "unchanged";
  if (standing.length > 0) return "other_times";
  return same.some((removed) => removed.startsAt <= now) ? "ended" : "added";
}

/** Whether anyone worked it, or is still to. */
export function isOnRoster(shift: ShiftAssignmentRecord): boolean {
  return shift.active || shift.sessionId !== null;
}

/** The run of a pattern that some hours belong to, and the day on which it begins. */
function nearestRun(
  pattern: Pick<Shift, "startTime" | "endTime">,
  period: Period,
  timeZone: string
): Period & { date: string } {
  const today = siteDate(period.startsAt, timeZone);
  const runOn = (date: string) => ({
    date,
    ...shiftOn(pattern, date, timeZone),
  });
  const first = runOn(today);
  if (hasSameHours(first, period)) return first;
  return [-1, 1]
    .map((days) => runOn(addSiteDays(today, days)))
    .reduce(
      (best, run) =>
        overlapOf(run, period) > overlapOf(best, period) ? run : best,
      first
    );
}

type Placing = Pick<RosterEntryRecord, "date" | "ownHours">;

/** Places hours on the roster. It remembers its answers: time zones are slow, and a roster repeats itself. */
export function placer(directory: Directory): (hours: Hours) => Placing {
  const { timeZone } = directory.site;
  const known = new Map<string, Placing>();
  const place = (hours: Hours): Placing => {
    const pattern = directory.get("shifts", hours.shiftId);
    if (!pattern)
      return { date: siteDate(hours.startsAt, timeZone), ownHours: true };
    const run = nearestRun(pattern, hours, timeZone);
    return { date: run.date, ownHours: !hasSameHours(run, hours) };
  };
  return (hours) => {
    const key = `${hours.shiftId} ${hours.startsAt} ${hours.endsAt}`;
    const placing = known.get(key) ?? place(hours);
    known.set(key, placing);
    return placing;
  };
}

export function withHours(
  entry: RosterEntryRecord,
  { shiftId, startsAt, endsAt }: Hours,
  directory: Directory
): RosterEntryRecord {
  const hours = { shiftId, startsAt, endsAt };
  return shiftId === entry.shiftId && hasSameHours(entry, hours)
    ? entry
    : { ...entry, ...hours, ...placer(directory)(hours) };
}

/** The plan takes what a lead changed in a shift, and none of what its holder did. */
export function afterAdjustment(
  entry: RosterEntryRecord,
  before: ShiftAssignmentRecord,
  after: ShiftAssignmentRecord,
  directory: Directory
): RosterEntryRecord {
  if (after.assignmentId !== entry.assignmentId) return entry;
  const value = <Field extends "label" | keyof Period>(field: Field) =>
    (after[field] === before[field] ? entry : after)[field];
  const list = (field: "roomIds" | "roleIds") =>
    without(
      union(entry[field], without(after[field], before[field])),
      without(before[field], after[field])
    );
  const changed = {
    ...entry,
    label: value("label"),
    roomIds: list("roomIds"),
    roleIds: list("roleIds"),
  };
  const hours = {
    ...entry,
    startsAt: value("startsAt"),
    endsAt: value("endsAt"),
  };
  // Cutting short an early start, or moving an overrun, says nothing of the shift itself.
  return hours.startsAt < hours.endsAt
    ? withHours(changed, hours, directory)
    : changed;
}

export function daysBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

/** The same reading of the site's clocks, some days on. */
export function daysLater(at: number, days: number, timeZone: string): number {
  const date = addSiteDays(siteDate(at, timeZone), days);
  return siteInstant(date, siteClock(at, timeZone), timeZone);
}
