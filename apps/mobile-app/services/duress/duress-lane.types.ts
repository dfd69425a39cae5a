import {
  duressSchema,
  sightingSchema,
  type DuressEvent,
} from "@nurse-call/models";
import { z } from "zod";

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
  /** Set while it waits for her next sign-in, because the server ended the last one. */
  keptUntil: z.number().optional(),
});
export type Press = z.output<typeof pressSchema>;

export const savedLaneSchema = z.object({
  /** A press whose raise, place or cancel the server has not confirmed. */
  pending: pressSchema.nullable(),
  /** This person's own unfinished event. */
  event: duressSchema.nullable(),
});
export type SavedLane = z.output<typeof savedLaneSchema>;

/** What the screens see. */
export interface LaneView extends SavedLane {
  /** The last try failed or is overdue. */
  failing: boolean;
  /** The alert went out before the cancel arrived, so cancelling needs a reason. */
  tooLate: boolean;
}

export interface Lane extends LaneView {
  userId: string | null;
  /** Her events that have ended, so that a slow answer cannot bring one back. */
  finishedIds: readonly string[];
  /** The requests that have had no answer yet. */
  out: readonly LaneRequest[];
}

/** A step towards settling a press. It carries the press as it stood when the step began. */
export type PressRequest =
  | { step: "raise"; press: Press }
  | { step: "relocate" | "cancel"; press: Press; eventId: string };

/** Reads the unfinished events, when only the server knows how things stand. */
export type Lookup = { step: "look"; known: DuressEvent | null } & (
  | { because: "keyReused" | "raiseUnanswered" | "cancelRefused"; press: Press }
  | { because: "reconnected"; press: Press | null }
);

export type LaneRequest = PressRequest | Lookup;

export type LaneAnswer =
  | { status: "done"; events: DuressEvent[] }
  | { status: "refused"; code: string }
  /** It may or may not have arrived. */
  | { status: "failed" };

/** The time and a fresh idempotency key, which a pure function cannot make. */
export interface Tap {
  now: number;
  key: string;
}

export interface Pressed extends Tap, Pick<Press, "lastSeen"> {
  type: "pressed";
  holdSec: number;
  place: Place;
  isOnline: boolean;
}

export type LaneInput =
  | Pressed
  | ({ type: "moved"; place: Place } & Tap)
  | ({ type: "withdrawn" } & Tap)
  | { type: "started"; now: number }
  | { type: "heard"; event: DuressEvent }
  | { type: "answered"; request: LaneRequest; answer: LaneAnswer }
  | { type: "letStand" | "retryDue" | "connected" | "newRun" };

export type LaneEffect =
  | { type: "send"; request: LaneRequest }
  /** Starts the wait for `retryDue` afresh. */
  | { type: "retryLater" }
  | { type: "tell"; news: "endedMeanwhile" | "notSentAgain" };

export interface LaneDecision {
  lane: Lane;
  effects: LaneEffect[];
}
