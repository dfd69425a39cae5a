import { type ForwardNurseCall, type HelpKind } from "@nurse-call/models";
import type { Actor, Decision } from "../engine/decision";
import type { Stay } from "./occupant.rules";
import { conflict } from "../refusal";
import type { World } from "../engine/roster";
import { draftOf } from "../engine/sounding";
import { without } from "../sets";
import {
  audienceOf,
  forwardTargets,
  reachesBeyondRoom,
} from "./audience.rules";
import { clearAtBedside, pressAgain } from "./bedside.rules";
import {
  isUnanswered,
  type NurseCallDraft,
  type NurseCallRecord,
} from "./nurse-call-record";
import {
  afterOnePeriod,
  carryOn,
  escalate,
  goOverdue,
  remindHolder,
} from "./escalation.rules";
import { complete, forward, keep, takenBy } from "./holding.rules";
import {
  findSomebody,
  hasHelpers,
  isHelpComing,
  tryPreferred,
  tell,
  watchUnreceived,
  widen,
} from "./alerting.rules";
import {
  acceptOrJoin,
  arrive,
  askForHelp,
  callOffHelp,
  dropDepartedHelpers,
  endSummonsIfAllAnswered,
  loseHolder,
  join,
  withdraw,
  type HelpRequest,
} from "./help.rules";
import { forgetPhones, losePhone, receive } from "./delivery.rules";
import { followPatient } from "./patient.rules";

export type NurseCallAction =
  | {
      type: "escalate" | "decline" | "keep" | "join" | "callOffHelp";
    }
  | { type: "askForHelp"; kind: HelpKind; unavailable: string[] }
  | { type: "accept" | "arrive"; tappedAt?: number }
  | { type: "forward"; target: ForwardNurseCall }
  | { type: "complete"; outcomeCode: string; tappedAt?: number };

/** What a new call comes with, beyond its record. */
export interface Raising {
  help?: HelpRequest;
  /** Those near it who are unreachable or already with a call. */
  unavailable?: string[];
  /** The call that was cleared in the room, with nobody having accepted it. */
  carriesOn?: NurseCallRecord;
  /** The call that was completed by someone who had not seen its last press. */
  pressMissedOn?: NurseCallRecord;
}

export type NurseCallEvent =
  | (NurseCallAction & { actor: Actor })
  | { type: "press" | "clear" | "due" | "undelivered" | "rosterChanged" }
  | ({ type: "raise" } & Raising)
  | { type: "patientChanged"; formerLabel: string; stay: Stay }
  | { type: "received"; userIds: string[] }
  | { type: "phonesLost"; userIds: string[] }
  | { type: "phoneLeft"; userId: string };

function raise(draft: NurseCallDraft, raising: Raising): void {
  const { record: call } = draft;
  const { priority, reasonIcon, source, raisedBy } = call;
  draft.audit.push({
    action: "raised",
    details: { priority, reasonIcon, source },
  });
  call.nextDueAt = afterOnePeriod(draft);
  const { carriesOn, pressMissedOn, help, unavailable } = raising;
  if (unavailable) call.routing.unavailable = unavailable;
  if (help) {
    call.routing.raisedAsHelp = true;
    return askForHelp(draft, help);
  }
  if (carriesOn) carryOn(draft, carriesOn);
  if (pressMissedOn)
    draft.audit.push({
      action: "press_unseen",
      details: { fromId: pressMissedOn.id },
    });
  if (priority === "emergency") call.routing.helpSeekerId = raisedBy;
  tryPreferred(draft);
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
  if (routing.summons?.helperIds.includes(userId))
    return withdraw(draft, userId);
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
  if (wasSounding && !hasHelpers(draft) && !isHelpComing(draft))
    widen(draft, "declined", { aboutIds: routing.declined });
}

/** Takes the call back from anyone who has gone, and finds it somebody else. */
function followRoster(draft: NurseCallDraft): void {
  const { record: call, world } = draft;
  dropDepartedHelpers(draft);
  const { routing, assigneeId } = call;

  if (routing.holder && assigneeId !== null) {
    const onShift = world.staffing.isOnShift(assigneeId);
    if (
      !world.signedIn.has(assigneeId) ||
      (routing.holder.wasOnShift && !onShift)
    )
      return loseHolder(draft, assigneeId);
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
  if (isUnanswered(call)) escalate(draft, null);
  else if (call.overdue || call.routing.holder?.reminded) goOverdue(draft);
  else remindHolder(draft);
}

function apply(draft: NurseCallDraft, event: NurseCallEvent): void {
  switch (event.type) {
    case "raise":
      return raise(draft, event);
    case "accept":
      return acceptOrJoin(draft, event.actor, event.tappedAt);
    case "askForHelp":
      draft.record.routing.unavailable = event.unavailable;
      return askForHelp(draft, { ...event, askerId: event.actor.userId });
    case "callOffHelp":
      return callOffHelp(draft, event.actor);
    case "join":
      return join(draft, event.actor);
    case "arrive":
      return arrive(draft, event.actor, event.tappedAt ?? draft.world.now);
    case "forward":
      return forward(draft, event.actor, event.target);
    case "complete":
      return complete(draft, event.actor, event.outcomeCode, event.tappedAt);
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
      if (isUnanswered(draft.record)) widenForHelpSeeker(draft);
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
  endSummonsIfAllAnswered(draft);
  tell(draft, "waiting");
  watchUnreceived(draft);
  draft.record.reachesBeyondRoom = reachesBeyondRoom(draft.record);
  return draft;
}
