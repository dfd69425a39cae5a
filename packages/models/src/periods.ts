import type { Period } from "./shift-times";

/** Negative for periods that lie apart. */
export function overlapOf(a: Period, b: Period): number {
  return Math.min(a.endsAt, b.endsAt) - Math.max(a.startsAt, b.startsAt);
}

/** Whether a start takes the place of a shift, rather than coming before it. */
export function standsInFor(start: Period, shift: Period): boolean {
  const left = shift.endsAt - Math.max(shift.startsAt, start.startsAt);
  return 2 * overlapOf(start, shift) > left;
}
