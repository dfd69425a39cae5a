import {
  isWaiting,
  type ForwardNurseCall,
  type NurseCallDetail,
} from "@nurse-call/models";
import type { Actor, Decision } from "../engine/decision";
import type { Stay } from "./occupant.rules";
import { conflict } from "../refusal";
import type { World } from "../engine/roster";
import { draftOf } from "../engine/sounding";
import { union, within, without } from "../sets";
import {
  audienceOf,
  forwardTargets,
  reachesBeyondRoom,
} from "./audience.rules";
import { clearAtBedside, pressAgain } from "./bedside.rules";
import type { NurseCallDraft, NurseCallRecord } from "./nurse-call-record";
import {
  afterOnePeriod,
  carryOn,
  escalate,
  goOverdue,
  remindHolder,
} from "./escalation.rules";
import {
  accept,
  complete,
  forward,
  handBack,
  keep,
  takenBy,
} from "./holding.rules";
import {
  findSomebody,
  hasHelpers,
  hasReachedHelper,
  stopAwaiting,
  tell,
  watchUnreceived,
  widen,
} from "./alerting.rules";
import { followPatient } from "./patient.rules";

export type NurseCallAction =
  | { type: "accept" | "escalate" | "decline" | "keep" }
  | { type: "forward"; target: ForwardNurseCall }
  | { type: "complete"; outcomeCode: string };

/** The finished call that a new one comes of, if any. */
export interface Forerunner {
  /** It was cleared in the room, with nobody having accepted it. */
  carriesOn?: NurseCallRecord;
  /** It was completed by someone who had not seen its last press. */
  pressMissedOn?: NurseCallRecord;
}

export type NurseCallEvent =
  | (NurseCallAction & { actor: Actor })
  | { type: "press" | "clear" | "due" | "undelivered" | "rosterChanged" }
  | ({ type: "raise" } & Forerunner)
  | { type: "patientChanged"; formerLabel: string; stay: Stay }
  | { type: "received"; userIds: string[] }
  | { type: "phonesLost"; userIds: string[] }
  | { type: "phoneLeft"; userId: string };

function raise(draft: NurseCallDraft, forerunner: Forerunner): void {
  const { record: call } = draft;
  const { priority, reasonIcon, source, raisedBy } = call;
  draft.audit.push({
    action: "raised",
    details: { priority, reasonIcon, source },
  });
  call.nextDueAt = afterOnePeriod(draft);
  const { carriesOn, pressMissedOn } = forerunner;
  if (carriesOn) carryOn(draft, carriesOn);
  if (pressMissedOn)
    draft.audit.push({
      action: "press_unseen",
      details: { fromId: pressMissedOn.id },
    });
  if (priority === "emergency") call.routing.helpSeekerId = raisedBy;
  findSomebody(draft);
  tell(draft, "raised", { confirm: true });
  widenForHelpSeeker(draft);
}

function widenForHelpSeeker(draft: NurseCallDraft): void {
  const { helpSeekerId } = draft.record.routing;
  if (helpSeekerId !== null && !hasHelpers(draft))
    widen(draft, "help_needed", { aboutIds: [helpSeekerId] });
}

function decline(draft: NurseCallDraft, userId: string): void {
  const { record: call } = draft;
  const { routing } = call;
  if (call.state === "accepted" && call.assigneeId === userId) {
    throw conflict("held_by_you", "nurse_call.held_by_you");
  }
  if (routing.declined.includes(userId)) return;
  const wasSounding = routing.sounding.includes(userId);
  routing.declined = [...routing.declined, userId];
  const targets = forwardTargets(call, draft.world);
  // A forward that all its targets have turned down is nobody's, and must not read as theirs.
  const lostTarget =
    targets.length > 0 && without(targets, routing.declined).length === 0;
  if (lostTarget) Object.assign(call, { assigneeId: null, toRoleId: null });
  draft.audit.push({
    action: "declined",
    details: lostTarget ? { lostTarget } : {},
  });
  tell(draft, "waiting");
  if (wasSounding && !hasHelpers(draft))
    widen(draft, "declined", { aboutIds: routing.declined });
}

function receive(draft: NurseCallDraft, userIds: string[]): void {
  const { routing } = draft.record;
  routing.receivedBy = union(
    routing.receivedBy,
    within(userIds, routing.sounding)
  );
  if (within(userIds, routing.awaiting).length > 0) stopAwaiting(draft);
}

/** A dropped link may be back in a moment, so the call waits for delivery before it widens. */
function forgetPhones(
  { record: { routing } }: NurseCallDraft,
  userIds: string[]
): void {
  routing.receivedBy = without(
    routing.receivedBy,
    within(userIds, routing.sounding)
  );
}

function losePhone(draft: NurseCallDraft, userId: string): void {
  const { routing } = draft.record;
  if (!isWaiting(draft.record) || !routing.receivedBy.includes(userId)) return;
  routing.receivedBy = without(routing.receivedBy, [userId]);
  if (userId !== routing.helpSeekerId && !hasReachedHelper(draft))
    widen(draft, "undelivered", { aboutIds: [userId] });
}

/** Takes the call back from anyone who has gone, and finds it somebody else. */
function followRoster(draft: NurseCallDraft): void {
  const { record: call, world } = draft;
  const { routing, assigneeId } = call;

  if (routing.holder && assigneeId !== null) {
    const onShift = world.staffing.isOnShift(assigneeId);
    if (
      !world.signedIn.has(assigneeId) ||
      (routing.holder.wasOnShift && !onShift)
    )
      return handBack(draft, assigneeId);
    routing.holder = { ...routing.holder, wasOnShift: onShift };
    return;
  }

  const lostTarget =
    (assigneeId ?? call.toRoleId) !== null &&
    forwardTargets(call, world).length === 0;
  if (lostTarget) {
    Object.assign(call, { assigneeId: null, toRoleId: null });
    routing.passedOn = [];
  }
  const leftWithNobody =
    !routing.circles.includes("signedIn") &&
    audienceOf(call, world, "skipBreaks").length === 0;
  if (lostTarget || leftWithNobody) {
    draft.audit.push({ action: "rerouted", details: { lostTarget } });
    findSomebody(draft);
  }
}

function passTime(draft: NurseCallDraft): void {
  const { record: call } = draft;
  if (isWaiting(call)) escalate(draft, null);
  else if (call.overdue || call.routing.holder?.reminded) goOverdue(draft);
  else remindHolder(draft);
}

function apply(draft: NurseCallDraft, event: NurseCallEvent): void {
  switch (event.type) {
    case "raise":
      return raise(draft, event);
    case "accept":
      return accept(draft, event.actor);
    case "forward":
      return forward(draft, event.actor, event.target);
    case "complete":
      return complete(draft, event.actor, event.outcomeCode);
    case "keep":
      return keep(draft, event.actor);
    case "decline":
      return decline(draft, event.actor.userId);
    case "escalate":
      return escalate(draft, event.actor.userId);
    case "press":
      return pressAgain(draft);
    case "patientChanged":
      return followPatient(draft, event.formerLabel, event.stay);
    case "clear":
      return clearAtBedside(draft);
    case "due":
      return passTime(draft);
    case "undelivered":
      return widen(draft, "undelivered", {
        aboutIds: draft.record.routing.awaiting,
      });
    case "received":
      return receive(draft, event.userIds);
    case "phonesLost":
      return forgetPhones(draft, event.userIds);
    case "phoneLeft":
      return losePhone(draft, event.userId);
    case "rosterChanged":
      followRoster(draft);
      tell(draft, "waiting");
      if (isWaiting(draft.record)) widenForHelpSeeker(draft);
  }
}

export function decideNurseCall(
  call: NurseCallRecord,
  event: NurseCallEvent,
  world: World
): Decision<NurseCallRecord> {
  const draft = draftOf(call, world);
  if (call.state === "completed") {
    if (!("actor" in event)) return draft;
    const beatenToIt =
      event.type === "accept" &&
      call.assigneeId !== null &&
      call.assigneeId !== event.actor.userId;
    throw beatenToIt
      ? takenBy(draft)
      : conflict("completed", "nurse_call.completed");
  }
  apply(draft, event);
  tell(draft, "waiting");
  watchUnreceived(draft);
  draft.record.reachesBeyondRoom = reachesBeyondRoom(draft.record);
  return draft;
}

/** What the call's next deadline would do as the ward stands now. */
export function foresee(
  call: NurseCallRecord,
  world: World
): NurseCallDetail["next"] {
  if (call.nextDueAt === null) return null;
  const { record, rounds } = decideNurseCall(call, { type: "due" }, world);
  const waitingStep =
    record.escalationLevel > call.escalationLevel ? "escalation" : "repeat";
  const heldStep = record.overdue ? "overdue" : "reminder";
  return {
    step: isWaiting(call) ? waitingStep : heldStep,
    reaches: union(...rounds.map((round) => round.audience)).map((id) =>
      world.directory.person(id)
    ),
  };
}
