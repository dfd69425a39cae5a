import type {
  DuressEvent,
  LocationKind,
  LocationParts,
} from "@nurse-call/models";
import type { Deadlines } from "../engine/deadlines";
import type { Sounding } from "../engine/sounding";

export interface DuressLocation {
  roomId: string | null;
  wardId: string | null;
  locationText: string;
  /** Null on an event that 0.1.0 stored. */
  locationParts: LocationParts | null;
  locationKind: LocationKind;
}

interface DuressRouting extends Sounding {
  /** Every signed-in member is told, not only those on shift. */
  beyondShift: boolean;
  /** True from each round that asks for help until somebody answers it. */
  callingAll: boolean;
  /** Told to check on an event that already has a responder. */
  reminded: string[];
  declined: string[];
  /** Responders who were dropped for being unreachable, until they answer again. Absent in older rows. */
  lapsed?: string[];
  /** The sign-in that asked for a self-test. No other can pass it. */
  testSessionId?: string;
  responses: { userId: string; sessionId: string; at: number }[];
  lastAlertedAt: number | null;
  /** The end of the hold, the next re-alert or the next reminder. */
  stepDueAt: number | null;
  responderCheckDueAt: number | null;
}

export interface DuressRecord extends DuressLocation {
  id: string;
  siteId: string;
  version: number;
  raisedBy: string;
  state: DuressEvent["state"];
  responderIds: string[];
  isTest: boolean;
  holdUntil: number | null;
  pressedAt: number | null;
  createdAt: number;
  alertedAt: number | null;
  /** The first response. */
  respondedAt: number | null;
  realertCount: number;
  resolvedAt: number | null;
  resolvedBy: string | null;
  closingNote: string | null;
  routing: DuressRouting;
}

type DuressOrigin = DuressLocation &
  Pick<DuressRecord, "id" | "siteId" | "raisedBy" | "isTest" | "pressedAt">;

/** An event that nobody has been told of. The `raise` event starts it. */
export function unraisedDuress(
  origin: DuressOrigin,
  now: number
): DuressRecord {
  return {
    ...origin,
    version: 0,
    state: "active",
    responderIds: [],
    holdUntil: null,
    createdAt: now,
    alertedAt: null,
    respondedAt: null,
    realertCount: 0,
    resolvedAt: null,
    resolvedBy: null,
    closingNote: null,
    routing: {
      beyondShift: false,
      callingAll: false,
      reminded: [],
      declined: [],
      sounding: [],
      receivedBy: [],
      responses: [],
      lastAlertedAt: null,
      stepDueAt: null,
      deliveryDueAt: null,
      responderCheckDueAt: null,
    },
  };
}

export function duressDeadlines({ routing }: DuressRecord): Deadlines {
  return {
    "duress.step": routing.stepDueAt,
    "duress.delivery": routing.deliveryDueAt,
    "duress.responders": routing.responderCheckDueAt,
  };
}

/** A self-test, and a countdown that never ran out, are the raiser's own affair. */
export function isPrivate(event: DuressRecord): boolean {
  return event.isTest || event.alertedAt === null;
}
