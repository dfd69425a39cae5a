import type {
  NurseCallState,
  Circle,
  Priority,
  ReasonIcon,
  RiskFlag,
} from "@nurse-call/models";
import type { Deadlines } from "../engine/deadlines";
import type { Sounding } from "../engine/sounding";
import type { Draft } from "../engine/decision";

/** Who is being told about a call, and why. */
export interface NurseCallRouting extends Sounding {
  /** The circles in play. Their members are worked out afresh at each decision. */
  circles: Circle[];
  /** Set aside by Accept or Forward. The next escalation brings them back. */
  earlierCircles: Circle[];
  named: string[];
  everAlerted: string[];
  declined: string[];
  /** Those who forwarded it. It is off their list until it next escalates. */
  passedOn: string[];
  /** Someone who asked for help. Their own phone is no proof that help is coming. */
  helpSeekerId: string | null;
  /** An acknowledgement from any of these, by `deliveryDueAt`, stops the widening. */
  awaiting: string[];
  /** What was left of the escalation timer when it was accepted or cleared. */
  pausedMs: number | null;
  forwardedAtLevel: number | null;
  holder: {
    wasOnShift: boolean;
    /** Their phone is sounding about it. */
    nudged: boolean;
    nudgedAt: number | null;
    /** The reminder has gone, so the next step is overdue. */
    reminded: boolean;
  } | null;
}

export interface NurseCallRecord {
  id: string;
  siteId: string;
  version: number;
  roomId: string | null;
  wardId: string | null;
  locationText: string | null;
  /** Which occupant's stay it belongs to. Read it with `stayIdOf`. */
  stayId: string | null;
  patientLabel: string;
  riskFlags: RiskFlag[];
  priority: Priority;
  reasonIcon: ReasonIcon;
  reasonIcons: ReasonIcon[];
  note: string | null;
  source: "manual" | "bedside";
  raisedBy: string | null;
  callPointId: string | null;
  pressCount: number;
  pressedAgainAt: number | null;
  /** When staff last asked for help with it. A clear in the room then no longer ends it. */
  helpAskedAt: number | null;
  state: NurseCallState;
  assigneeId: string | null;
  toRoleId: string | null;
  escalationLevel: number;
  overdue: boolean;
  /** Who is told depends on more than its room's holders and its own holder. Stored to be searched by. */
  reachesBeyondRoom: boolean;
  nextDueAt: number | null;
  createdAt: number;
  acceptedAt: number | null;
  /** When its present holder took it. */
  heldSince: number | null;
  completedAt: number | null;
  outcomeCode: string | null;
  routing: NurseCallRouting;
}

export type NurseCallDraft = Draft<NurseCallRecord>;

export type NurseCallOrigin = Pick<
  NurseCallRecord,
  | "id"
  | "siteId"
  | "roomId"
  | "wardId"
  | "locationText"
  | "stayId"
  | "patientLabel"
  | "riskFlags"
  | "priority"
  | "reasonIcon"
  | "note"
  | "raisedBy"
  | "callPointId"
>;

/** A call that nobody has been told of. The `raise` event routes it. */
export function unroutedNurseCall(
  origin: NurseCallOrigin,
  now: number
): NurseCallRecord {
  return {
    ...origin,
    version: 0,
    reasonIcons: [origin.reasonIcon],
    source: origin.callPointId === null ? "manual" : "bedside",
    pressCount: 1,
    pressedAgainAt: null,
    helpAskedAt: null,
    state: "open",
    assigneeId: null,
    toRoleId: null,
    escalationLevel: 0,
    overdue: false,
    reachesBeyondRoom: false,
    nextDueAt: null,
    createdAt: now,
    acceptedAt: null,
    heldSince: null,
    completedAt: null,
    outcomeCode: null,
    routing: {
      circles: [],
      earlierCircles: [],
      named: [],
      sounding: [],
      everAlerted: [],
      declined: [],
      passedOn: [],
      helpSeekerId: null,
      receivedBy: [],
      awaiting: [],
      deliveryDueAt: null,
      pausedMs: null,
      forwardedAtLevel: null,
      holder: null,
    },
  };
}

export function nurseCallDeadlines(call: NurseCallRecord): Deadlines {
  return {
    "call.step": call.nextDueAt,
    "call.delivery": call.routing.deliveryDueAt,
  };
}
