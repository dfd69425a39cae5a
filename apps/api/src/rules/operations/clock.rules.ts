import { phaseAt } from "../shifts/shift-assignment.rules";
import type { ShiftAssignmentRecord } from "../shifts/shift-assignment-record";

/** Less than this is the noise of reading two clocks, or of two well-kept machines. */
export const SMALLEST_STEP_MS = 1000;

/** How far the server's time has been stepped. Every node adds the same to its unstepped time. */
export interface ClockSteps {
  stepCount: number;
  steppedMs: number;
  lastStepMs: number;
  /** The time just after the last step. */
  lastStepAt: number;
}

/** What a running node leaves for the next start, in unstepped time. */
interface ClockMark {
  bootId: string;
  bootedAt: number;
  runningAt: number;
}

export interface ServerState extends ClockSteps, ClockMark {
  id: string;
  runId: string;
}

const NAMES_AN_INSTANT = /(^at|At|Since|Until)$/;

/** A copy in which every instant, known by its name and at any depth, is `byMs` later. */
export function withInstantsMoved<Value>(value: Value, byMs: number): Value {
  return JSON.parse(JSON.stringify(value), (name, field: unknown) =>
    typeof field === "number" && NAMES_AN_INSTANT.test(name)
      ? field + byMs
      : field
  ) as Value;
}

/**
 * A shift keeps its times by the clock, and a break its length. Someone who is at work stays on
 * shift even if the clock now says that it has not begun: the ward is counting on her.
 */
export function shiftAfterStep(
  shift: ShiftAssignmentRecord,
  byMs: number,
  now: number
): ShiftAssignmentRecord {
  const breakEndsAt = shift.breakEndsAt && shift.breakEndsAt + byMs;
  // The phases that a step forward passes are acted on by the shift's own deadline.
  if (byMs > 0) return { ...shift, breakEndsAt };

  const isAtWork =
    shift.phase !== "upcoming" &&
    shift.phase !== "over" &&
    (shift.sessionId !== null || breakEndsAt !== null);
  const startsAt = isAtWork ? Math.min(shift.startsAt, now) : shift.startsAt;
  const moved = { ...shift, startsAt, breakEndsAt };
  return { ...moved, phase: phaseAt(moved, now) };
}

/** A tap that waited on a phone through a step was timed by the clock as it stood before. */
export function tapAfterStep(
  tappedAt: number,
  { lastStepMs, lastStepAt }: ClockSteps,
  now: number
): number {
  const moved = tappedAt + lastStepMs;
  const isOnOldClock =
    lastStepMs > 0 ? tappedAt < lastStepAt : tappedAt > now + SMALLEST_STEP_MS;
  return isOnOldClock && moved <= now + SMALLEST_STEP_MS ? moved : tappedAt;
}
