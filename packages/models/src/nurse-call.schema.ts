import { z } from "zod";
import { alertRoundSchema, auditEventSchema } from "./audit.schema";
import {
  idSchema,
  instantSchema,
  optionalTextSchema,
  personSchema,
  tappedSchema,
} from "./common.schema";
import { roomCodeSchema } from "./directory.schema";
import { reasonIconSchema, type ReasonIcon } from "./reason.schema";
import { PRIORITIES, prioritySchema, type Priority } from "./site.schema";
import { coded } from "./phrases/phrase";

/** The priority that each icon of the bedside page raises. */
export const PRIORITY_OF_REASON: Record<ReasonIcon, Priority> = {
  fall: "emergency",
  breathing: "emergency",
  pain: "urgent",
  iv: "urgent",
  toilet: "assistance",
  medication: "assistance",
  drink: "routine",
  comfort: "routine",
  // An unknown need should not wait as long as a drink.
  other: "assistance",
};

/** A colleague's pair of hands, or the emergency team. */
export const helpKindSchema = z.enum(["hand", "team"]);
export type HelpKind = z.output<typeof helpKindSchema>;

/** A call on which help is asked has at least this priority. */
export const PRIORITY_OF_HELP: Record<HelpKind, Priority> = {
  hand: "urgent",
  team: "emergency",
};

export const RISK_FLAGS = [
  "falls",
  "confusion",
  "infection",
  "allergy",
  "aggression",
  "swallowing",
  "hearing",
  "sight",
] as const;
export const riskFlagSchema = z.enum(RISK_FLAGS);
export type RiskFlag = z.output<typeof riskFlagSchema>;

export const nurseCallStateSchema = z.enum([
  "open",
  "accepted",
  "forwarded",
  "completed",
]);
export type NurseCallState = z.output<typeof nurseCallStateSchema>;

/** The only moves. Pass on, take over and a bedside clear each make two. */
export const NURSE_CALL_MOVES: Record<
  NurseCallState,
  readonly NurseCallState[]
> = {
  open: ["accepted"],
  accepted: ["forwarded", "completed"],
  forwarded: ["accepted"],
  completed: [],
};

/** Nobody has taken it yet. */
export function isWaiting(call: { state: NurseCallState }): boolean {
  return call.state === "open" || call.state === "forwarded";
}

/** Nobody has taken it, or answered the help that was asked for on it. */
export function awaitsAnswer(
  call: Pick<NurseCall, "state" | "awaitsHelp">
): boolean {
  return isWaiting(call) || call.awaitsHelp;
}

export function outranks(priority: Priority, other: Priority): boolean {
  return PRIORITIES.indexOf(priority) < PRIORITIES.indexOf(other);
}

export const nurseCallSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  /** Rises with every change, so that a late frame never replaces a newer one. */
  version: z.number(),
  roomId: z.string().nullable(),
  roomCode: z.string().nullable(),
  wardId: z.string().nullable(),
  wardName: z.string().nullable(),
  /** What a gateway sent, when it matched no room. */
  locationText: z.string().nullable(),
  /** The same for all of one patient's calls from a room. */
  stayId: z.string().nullable(),
  patientLabel: z.string(),
  riskFlags: z.array(riskFlagSchema),
  /** The name, flags and note are blank because this reader may not see them. */
  patientHidden: z.boolean().optional(),
  priority: prioritySchema,
  reasonIcon: reasonIconSchema,
  /** Its one reason. Only a call stored by 0.1.0 can have several. */
  reasonIcons: z.array(reasonIconSchema),
  note: z.string().nullable(),
  source: z.enum(["manual", "bedside"]),
  raisedBy: z.string().nullable(),
  state: nurseCallStateSchema,
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  toRoleId: z.string().nullable(),
  toRoleName: z.string().nullable(),
  escalationLevel: z.number(),
  overdue: z.boolean(),
  pressCount: z.number(),
  help: helpKindSchema.nullable(),
  helpAskedBy: personSchema.nullable(),
  /** There is no patient's call beneath the help, so it ends by being completed. */
  raisedAsHelp: z.boolean(),
  /** Nobody has said "I'm coming" since help was last asked for. */
  awaitsHelp: z.boolean(),
  helpers: z.array(personSchema),
  /** How many people's phones have it. */
  deliveredCount: z.number(),
  /** When it next escalates or, once accepted, reminds or goes overdue. */
  nextDueAt: instantSchema.nullable(),
  createdAt: instantSchema,
  acceptedAt: instantSchema.nullable(),
  arrivedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  outcomeCode: z.string().nullable(),
});
export type NurseCall = z.output<typeof nurseCallSchema>;

/** The order of every list: by priority, then oldest first. */
export function compareNurseCalls<Time extends string | number>(
  left: { priority: Priority; createdAt: Time },
  right: { priority: Priority; createdAt: Time }
): number {
  return (
    PRIORITIES.indexOf(left.priority) - PRIORITIES.indexOf(right.priority) ||
    Number(left.createdAt > right.createdAt) -
      Number(left.createdAt < right.createdAt)
  );
}

export const nurseCallDetailSchema = nurseCallSchema.extend({
  timeline: z.array(auditEventSchema),
  alerts: z.array(alertRoundSchema),
  /** The same occupant's other calls in the 24 hours before this one, newest first. */
  priorCalls: z.array(nurseCallSchema),
  /** What happens at `nextDueAt`, and whom it would reach as the ward stands now. */
  next: z
    .object({
      step: z.enum(["escalation", "repeat", "reminder", "overdue"]),
      reaches: z.array(personSchema),
    })
    .nullable(),
});
export type NurseCallDetail = z.output<typeof nurseCallDetailSchema>;

export const nurseCallListQuerySchema = z.object({
  scope: z.enum(["mine", "site"]).default("mine"),
});

export const patientLabelSchema = optionalTextSchema("patient_name", 80);

const raisedSchema = tappedSchema.extend({
  roomId: idSchema.nullish(),
  roomCode: roomCodeSchema.nullish(),
  priority: prioritySchema,
  reasonIcon: reasonIconSchema,
  note: optionalTextSchema("note", 500),
  patientLabel: patientLabelSchema,
});

export const raiseNurseCallSchema = raisedSchema
  .extend({ help: z.null().optional() })
  .refine((call) => call.roomId ?? call.roomCode, {
    path: ["roomCode"],
    error: coded("field.room_choice"),
  });
export type RaiseNurseCall = z.output<typeof raiseNurseCallSchema>;

/** Nothing else is needed: with no room, it says where its asker probably is. */
const callForHelpSchema = raisedSchema
  .partial({ priority: true, reasonIcon: true })
  .extend({ help: helpKindSchema });

export const newNurseCallSchema = z.discriminatedUnion("help", [
  raiseNurseCallSchema,
  callForHelpSchema,
]);
export type NewNurseCall = z.output<typeof newNurseCallSchema>;

/** Null calls the help off, and leaves the call. */
export const askForHelpSchema = tappedSchema.extend({
  kind: helpKindSchema.nullable(),
});

export const routingQuerySchema = z.object({
  roomId: idSchema,
  reasonIcon: reasonIconSchema,
  priority: prioritySchema,
});
export type RoutingQuery = z.output<typeof routingQuerySchema>;

/** Who would be told of a call raised now, if nobody accepted it. */
export const routingPreviewSchema = z.object({
  levels: z.array(
    z.object({
      level: z.number(),
      afterSec: z.number(),
      /** Everyone for whom it sounds at this level. */
      told: z.array(personSchema),
      /** Those who see it in their list, without a sound. */
      silent: z.array(personSchema),
    })
  ),
});
export type RoutingPreview = z.output<typeof routingPreviewSchema>;

export const forwardNurseCallSchema = z
  .object({ toUserId: idSchema.nullish(), toRoleId: idSchema.nullish() })
  .refine(
    (target) => Boolean(target.toUserId) !== Boolean(target.toRoleId),
    coded("field.forward_target")
  );
export type ForwardNurseCall = z.output<typeof forwardNurseCallSchema>;

export const completeNurseCallSchema = tappedSchema.extend({
  outcomeCode: z
    .string(coded("field.outcome_choice"))
    .trim()
    .min(1, coded("field.outcome_choice")),
  /** As the screen showed it. A press beyond these becomes a new call. */
  pressCount: z.int().min(1).optional(),
});
export type CompleteNurseCall = z.output<typeof completeNurseCallSchema>;
