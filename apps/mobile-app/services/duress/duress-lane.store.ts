import {
  duressSchema,
  sightingSchema,
  toIso,
  type QueuedAction,
} from "@nurse-call/models";
import { z } from "zod";
import { create } from "zustand";
import { stored } from "@/lib/storage/stored";
import { serverNow } from "@/services/clock/clock";

const placeSchema = z.object({
  roomId: z.string().nullish(),
  locationText: z.string().nullish(),
});
export type Place = z.output<typeof placeSchema>;

const pressSchema = z.object({
  idempotencyKey: z.string(),
  tappedAt: z.number(),
  /** When the countdown ends, on the server's clock. */
  holdEndsAt: z.number(),
  place: placeSchema,
  /** Where she was at the press, when the server could not know. */
  lastSeen: sightingSchema.nullish(),
  /** Her event at the press, which says nothing of whether this press arrived. */
  earlierEventId: z.string().nullish(),
  withdrawn: z.boolean(),
  /** Set once the server is known to have it. Only a new place or a cancel can then be left to send. */
  eventId: z.string().nullable(),
});
export type Press = z.output<typeof pressSchema>;

const savedLaneSchema = z.object({
  /** A press whose raise, place or cancel the server has not confirmed. */
  pending: pressSchema.nullable(),
  /** This person's own unfinished event. */
  event: duressSchema.nullable(),
});

interface DuressLane extends z.output<typeof savedLaneSchema> {
  /** The last try failed or is overdue. */
  failing: boolean;
  /** The alert went out before the cancel arrived, so cancelling needs a reason. */
  tooLate: boolean;
}

export const EMPTY_LANE: DuressLane = {
  pending: null,
  event: null,
  failing: false,
  tooLate: false,
};

export const useDuressLane = create<DuressLane>(() => EMPTY_LANE);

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

/** For the sign-out ticket. */
export function unsentDuress(): QueuedAction[] {
  const { pending } = useDuressLane.getState();
  if (!pending || pending.withdrawn || pending.eventId) return [];
  return [toRaisePost({ ...pending, holdEndsAt: pending.tappedAt })];
}
