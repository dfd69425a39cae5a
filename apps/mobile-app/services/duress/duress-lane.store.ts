import { HOUR_MS, toIso, type QueuedAction } from "@nurse-call/models";
import { create } from "zustand";
import { stored } from "@/lib/storage/stored";
import { serverNow } from "@/services/clock/clock";
import { EMPTY_LANE, unsentPress } from "./duress-lane.rules";
import {
  savedLaneSchema,
  type LaneView,
  type Press,
  type SavedLane,
} from "./duress-lane.types";

/** Signing in for the next shift must not alarm the whole site. */
const KEEP_FOR_MS = HOUR_MS;

export function viewOf({
  pending,
  event,
  failing,
  tooLate,
}: LaneView): LaneView {
  return { pending, event, failing, tooLate };
}

export const useDuressLane = create(() => viewOf(EMPTY_LANE));

export function savedLaneOf(userId: string) {
  return stored(`duress.${userId}`, savedLaneSchema);
}

/** While this holds, a sound could give the person away. */
export function isRaisingDuress(): boolean {
  const { pending, event } = useDuressLane.getState();
  return event !== null || (pending !== null && !pending.withdrawn);
}

/** Countdown that was spent while offline is not waited again. */
export function toRaisePost({
  idempotencyKey,
  tappedAt,
  holdEndsAt,
  place,
  lastSeen,
}: Press): QueuedAction {
  const holdMs = Math.min(
    holdEndsAt - tappedAt,
    Math.max(0, holdEndsAt - serverNow())
  );
  return {
    idempotencyKey,
    path: "/duress",
    body: {
      ...place,
      lastSeen,
      holdSec: Math.round(holdMs / 1_000),
      tappedAt: toIso(tappedAt),
    },
  };
}

/** The unsent press as it goes once her sign-in has ended, when nobody can cancel its countdown. */
function pressLeftBehind(): Press | null {
  const press = unsentPress(useDuressLane.getState());
  return press && { ...press, holdEndsAt: press.tappedAt };
}

/** For the sign-out ticket. */
export function unsentDuress(): QueuedAction[] {
  const press = pressLeftBehind();
  return press ? [toRaisePost(press)] : [];
}

/**
 * For her next sign-in, since the server does not say whether it knew the ticket: after a restore
 * it may not. Both go under one key, so they make one event.
 */
export function laneToKeep(): SavedLane | null {
  const press = pressLeftBehind();
  const keptUntil = serverNow() + KEEP_FOR_MS;
  return press && { pending: { ...press, keptUntil }, event: null };
}
