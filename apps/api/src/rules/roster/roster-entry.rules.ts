import {
  addSiteDays,
  DAY_MS,
  shiftAround,
  siteClock,
  siteDate,
  siteInstant,
  type Period,
} from "@nurse-call/models";
import type { Directory } from "../engine/directory";
import type { ShiftAssignmentRecord } from "../shifts/shift-assignment-record";

/** A line of a roster that is not yet a ShiftAssignment. */
export interface NewRosterEntry extends Period {
  userId: string;
  assignmentId: string;
  shiftId: string | null;
}

export interface Held extends Omit<NewRosterEntry, "shiftId"> {
  active: boolean;
}

/** Part of an import or a copy that has been accepted and is waiting its turn. */
export interface RosterBatch {
  jobId: string;
  position: number;
  actorId: string;
  /** Its entries, under their column's name. */
  postings: NewRosterEntry[];
  /** On the last batch: everyone that the job affects. */
  tellIds: string[];
  createdAt: number;
}

export type Fate = "added" | "unchanged" | "past" | "other_times" | "ended";

export function postKey({
  userId,
  assignmentId,
}: Held | NewRosterEntry): string {
  return `${userId} ${assignmentId}`;
}

/** What becomes of an entry, given the same person's records on the same assignment. */
export function fateOf(
  entry: NewRosterEntry,
  held: readonly Held[],
  now: number
): Fate {
  const { endsAt } = entry;
  if (endsAt <= now) return "past";
  const startsAt = Math.max(entry.startsAt, now);
  // A double shift overlaps by its handover, which is not a clash.
  const sharesMost = (other: Held) =>
    2 * (Math.min(other.endsAt, endsAt) - Math.max(other.startsAt, startsAt)) >
    Math.min(endsAt - startsAt, other.endsAt - other.startsAt);

  const standing = held.filter((other) => other.active && sharesMost(other));
  if (standing.some((one) => one.startsAt <= startsAt && one.endsAt >= endsAt))
    return "unchanged";
  if (standing.length > 0) return "other_times";
  const hasLeft = held.some(
    (other) =>
      !other.active && other.endsAt <= now && other.endsAt >= entry.startsAt
  );
  return hasLeft ? "ended" : "added";
}

/** One that was taken off the roster before anyone worked it is no part of it. */
export function isOnRoster(shift: ShiftAssignmentRecord): boolean {
  return shift.active || shift.sessionId !== null;
}

/** Someone who came late, left early or stayed on still worked the ordinary shift. */
export function plannedPeriod(
  shift: ShiftAssignmentRecord,
  directory: Directory
): Period {
  const pattern = directory.get("shifts", shift.shiftId);
  const followsEvents =
    shift.sessionId !== null || shift.startsAt <= shift.createdAt;
  return pattern && followsEvents
    ? shiftAround(pattern, shift.startsAt, directory.site.timeZone)
    : shift;
}

export function daysBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

/** The same reading of the site's clocks, some days on. */
export function daysLater(at: number, days: number, timeZone: string): number {
  const date = addSiteDays(siteDate(at, timeZone), days);
  return siteInstant(date, siteClock(at, timeZone), timeZone);
}
