import { HOUR_MS, isTooEarlyFor, overlapOf } from "@nurse-call/models";
import type { NewRosterEntry } from "../roster/roster-entry-record";
import { isSameShift } from "../roster/roster-entry.rules";
import type { ShiftAssignmentRecord } from "./shift-assignment-record";

const SHORT_ABSENCE_MS = 2 * HOUR_MS;

/** Which of a person's shifts, planned or worked, a start means. Never tomorrow's, nor the next one of a double. */
export function meantBy<Shift extends NewRosterEntry & { active: boolean }>(
  start: NewRosterEntry,
  shifts: readonly Shift[]
): Shift | undefined {
  const open = shifts.filter(
    (shift) =>
      shift.active &&
      shift.assignmentId === start.assignmentId &&
      overlapOf(shift, start) > 0 &&
      !isTooEarlyFor(shift, start.startsAt)
  );
  return (
    open.find(({ endsAt }) => endsAt === start.endsAt) ??
    open.find((shift) => isSameShift(shift, start))
  );
}

/** The shift that a start takes up again, after a log-out for one. */
export function interruptedBefore(
  start: NewRosterEntry,
  shifts: readonly ShiftAssignmentRecord[],
  runStartsAt = start.startsAt - SHORT_ABSENCE_MS
): ShiftAssignmentRecord | undefined {
  return shifts.findLast(
    (shift) =>
      !shift.active &&
      shift.assignmentId === start.assignmentId &&
      shift.shiftId === start.shiftId &&
      shift.endsAt >= runStartsAt &&
      shift.endsAt <= start.startsAt
  );
}
