import { z } from "zod";
import { alertRoundSchema, auditEventSchema } from "./audit.schema";
import {
  idSchema,
  instantSchema,
  optionalTextSchema,
  personSchema,
  tappedSchema,
} from "./common.schema";
import { locationPartsSchema } from "./duress-location";
import { coded } from "./phrases/phrase";
import { MINUTE_MS } from "./time";

export const DURESS_COUNTDOWN_SEC = 5;
export const DURESS_CANCEL_WINDOW_SEC = 30;
export const WHEREABOUTS_MINUTES = 15;
/** How long the room of a finished call is still the best guess. */
export const LAST_IN_ROOM_MS = 5 * MINUTE_MS;
export const WHEREABOUTS_MS = WHEREABOUTS_MINUTES * MINUTE_MS;

/** Where the location came from, so that responders know how far to trust it. */
const locationKindSchema = z.enum([
  "chosen",
  "checked_in",
  "attending_call",
  "last_in_room",
  "assigned_room",
  "assigned_area",
  "unknown",
]);
export type LocationKind = z.output<typeof locationKindSchema>;

export const duressSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  version: z.number(),
  raisedBy: z.string(),
  raisedByName: z.string(),
  roomId: z.string().nullable(),
  roomCode: z.string().nullable(),
  wardId: z.string().nullable(),
  wardName: z.string().nullable(),
  /** Whole on its own: "Ward B, room 12A". */
  locationText: z.string(),
  /** The same, to word in another language. Null on an event that 0.1.0 stored. */
  locationParts: locationPartsSchema.nullable().default(null),
  locationKind: locationKindSchema,
  state: z.enum(["active", "responding", "resolved", "cancelled"]),
  responderIds: z.array(z.string()),
  responders: z.array(personSchema),
  deliveredCount: z.number(),
  isTest: z.boolean(),
  /** Set while the server holds the countdown. */
  holdUntil: instantSchema.nullable(),
  /** When others were first alerted. The 30 s for cancelling count from here. */
  alertedAt: instantSchema.nullable(),
  /** When the button was pressed, if the press then waited on the phone. */
  pressedAt: instantSchema.nullable().default(null),
  createdAt: instantSchema,
  resolvedAt: instantSchema.nullable(),
  resolvedBy: z.string().nullable(),
  /** The note given on resolving, or the reason for cancelling. */
  closingNote: z.string().nullable(),
});
export type DuressEvent = z.output<typeof duressSchema>;

export function isUnfinishedDuress(event: Pick<DuressEvent, "state">): boolean {
  return event.state === "active" || event.state === "responding";
}

/** Since when the person has needed help. Every age on a screen counts from here. */
export function duressBeganAt({
  pressedAt,
  createdAt,
}: Pick<DuressEvent, "pressedAt" | "createdAt">): string {
  return pressedAt ?? createdAt;
}

export const duressDetailSchema = duressSchema.extend({
  timeline: z.array(auditEventSchema),
  alerts: z.array(alertRoundSchema),
});
export type DuressDetail = z.output<typeof duressDetailSchema>;

const placeSchema = z.object({
  roomId: idSchema.nullish(),
  locationText: optionalTextSchema("location", 120),
});
export type DuressPlace = z.output<typeof placeSchema>;

export const sightingSchema = z.object({
  kind: locationKindSchema.extract([
    "checked_in",
    "attending_call",
    "last_in_room",
  ]),
  roomId: idSchema,
});
export type Sighting = z.output<typeof sightingSchema>;

/** A room that the person was known to be in, and since when. */
export type TimedSighting = Sighting & { at: number };

/** A room that she has finished in counts only when nothing says where she is now. */
export function latestSighting(sightings: TimedSighting[]): Sighting | null {
  const isPast = ({ kind }: Sighting) => Number(kind === "last_in_room");
  const [latest] = [...sightings].sort(
    (a, b) => isPast(a) - isPast(b) || b.at - a.at
  );
  return latest ? { kind: latest.kind, roomId: latest.roomId } : null;
}

export const raiseDuressSchema = tappedSchema.extend(placeSchema.shape).extend({
  holdSec: z
    .number()
    .min(0)
    .max(
      DURESS_COUNTDOWN_SEC,
      coded("field.countdown_too_long", { count: DURESS_COUNTDOWN_SEC })
    )
    .nullish(),
  /** From a phone that knows more than the server: where she last was, or null for no room. */
  lastSeen: sightingSchema.nullish(),
});
export type RaiseDuress = z.output<typeof raiseDuressSchema>;

export const relocateDuressSchema = placeSchema.refine(
  (place) => place.roomId ?? place.locationText,
  coded("field.place")
);

export const resolveDuressSchema = z.object({
  note: optionalTextSchema("note", 500),
});

export const cancelDuressSchema = z.object({
  reason: optionalTextSchema("reason", 200),
});

/** "I'm in": null clears it. */
export const setWhereaboutsSchema = tappedSchema.extend({
  roomId: idSchema.nullable(),
});

export const whereaboutsSchema = z.object({
  roomId: z.string().nullable(),
  expiresAt: instantSchema.nullable(),
});
