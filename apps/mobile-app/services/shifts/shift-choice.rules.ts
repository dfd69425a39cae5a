import {
  MINUTE_MS,
  shiftAround,
  type Alert,
  type Assignment,
  type Shift,
  type ShiftAssignment,
} from "@nurse-call/models";

/** Someone who arrives this long before a shift has come for that one. */
const ARRIVING_MS = 60 * MINUTE_MS;
/** A rostered shift is offered from this long before it starts. */
const ROSTERED_SOON_MS = 180 * MINUTE_MS;
/** The server extends a shift for two hours after it has run out. */
const EXTENDABLE_FOR_MS = 115 * MINUTE_MS;
export const EXTEND_BY_MS = 30 * MINUTE_MS;

export function isRunning(shift: ShiftAssignment, now: number): boolean {
  return (
    shift.active &&
    Date.parse(shift.startsAt) <= now &&
    now < Date.parse(shift.endsAt)
  );
}

/** A person's own records, by what they can do with each now. */
export function sortOwnShifts(shifts: readonly ShiftAssignment[], now: number) {
  const running = shifts.filter((shift) => isRunning(shift, now));
  const next = shifts.find(
    (shift) => shift.active && Date.parse(shift.startsAt) > now
  );
  const [last] = shifts
    .filter((shift) => Date.parse(shift.endsAt) <= now)
    .filter((shift) => shift.active || shift.confirmed)
    .sort((a, b) => Date.parse(b.endsAt) - Date.parse(a.endsAt));
  const isSoon = next && Date.parse(next.startsAt) - now <= ROSTERED_SOON_MS;
  const soon = shifts.filter(
    (shift) => isSoon && shift.active && shift.startsAt === next.startsAt
  );
  const isExtendable =
    last?.active && now - Date.parse(last.endsAt) < EXTENDABLE_FOR_MS;
  return {
    running,
    next,
    last,
    /** What one tap on Shift start confirms. */
    expected: running.length > 0 ? running : soon,
    ranOut: running.length === 0 && isExtendable ? last : undefined,
  };
}

/** Each pattern's run that is under way, which may have begun yesterday, or else its next. */
export function shiftChoices(
  patterns: readonly Shift[],
  now: number,
  timeZone: string
) {
  const choices = patterns
    .filter((pattern) => pattern.active)
    .map((pattern) => ({ pattern, ...shiftAround(pattern, now, timeZone) }))
    .sort((a, b) => a.startsAt - b.startsAt);
  const likeliest =
    choices.filter(({ startsAt }) => startsAt <= now + ARRIVING_MS).at(-1) ??
    choices[0];
  return { choices, likeliestId: likeliest?.pattern.id };
}

/** For sorting: an assignment such as Float comes after those that have rooms. */
export function roomsFirst(a: Assignment, b: Assignment): number {
  return Math.sign(b.roomIds.length) - Math.sign(a.roomIds.length);
}

export function extendedEnd(shift: ShiftAssignment, now: number): number {
  return Math.max(Date.parse(shift.endsAt), now) + EXTEND_BY_MS;
}

/** The ids of a shift and of the person's others that end with it. */
export function endingWith(
  shift: ShiftAssignment,
  own: readonly ShiftAssignment[]
): string[] {
  return own
    .filter(
      ({ id, active, endsAt }) =>
        id === shift.id || (active && endsAt === shift.endsAt)
    )
    .map(({ id }) => id);
}

/** Whether a notice that a shift is ending, or has ended, has been overtaken by events. */
export function isEndNoticeStale(
  { reason, notice }: Pick<Alert, "reason" | "notice">,
  own: readonly ShiftAssignment[],
  now: number
): boolean {
  const endsAt = notice?.values.endsAt ?? "";
  if (reason === "shift_ended")
    return own.some((shift) => isRunning(shift, now) && shift.endsAt > endsAt);
  const shift = own.find(({ id }) => id === notice?.subjectId);
  return shift?.endsAt !== endsAt || !isRunning(shift, now);
}
