import {
  isWaiting,
  type HelpKind,
  type NurseCallState,
  type Circle,
  type Priority,
  type ReasonIcon,
  type RiskFlag,
} from "@nurse-call/models";
import type { Deadlines } from "../engine/deadlines";
import type { Sounding } from "../engine/sounding";
import type { Draft } from "../engine/decision";

/** A call for help, from its asking until the call ends or it is called off. */
export interface Summons {
  askerId: string;
  helperIds: string[];
  /** Helpers who came although off shift, so that having no shift is no sign of leaving. */
  offShiftIds: string[];
  /** Somebody has said "I'm coming" since it was last asked. */
  isAnswered: boolean;
  /** Each of those who must answer for themselves has done so. */
  isOver: boolean;
  priorityBefore: Priority;
}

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
  /** How far from the room a forward to a role had to look. */
  roleCircle?: Circle;
  /** Who was unreachable or already with a call, when it was raised or help was asked. */
  unavailable?: string[];
  summons?: Summons;
  raisedAsHelp?: boolean;
  holder: {
    wasOnShift: boolean;
    /** Their phone is sounding about it. */
    nudged: boolean;
    nudgedAt: number | null;
    /** The reminder has gone, so the next step is overdue. */
    reminded: boolean;
    overduePeriods?: number;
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
  help: HelpKind | null;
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
  arrivedAt: number | null;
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
    help: null,
    arrivedAt: null,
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

export function awaitsHelp({ state, routing }: NurseCallRecord): boolean {
  return state !== "completed" && routing.summons?.isAnswered === false;
}

/** It escalates: nobody has taken it, or brought the help that was asked for. */
export function isUnanswered(call: NurseCallRecord): boolean {
  return isWaiting(call) || awaitsHelp(call);
}

export function nurseCallDeadlines(call: NurseCallRecord): Deadlines {
  return {
    "call.step": call.nextDueAt,
    "call.delivery": call.routing.deliveryDueAt,
  };
}
