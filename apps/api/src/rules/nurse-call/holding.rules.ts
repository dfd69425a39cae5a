import {
  NURSE_CALL_MOVES,
  isWaiting,
  phrase,
  type NurseCallState,
  type ForwardNurseCall,
} from "@nurse-call/models";
import { secondsFrom, type Actor } from "../engine/decision";
import { conflict, forbidden, invalid, Refusal } from "../refusal";
import { union, without } from "../sets";
import { forwardTargets, nearestInRole } from "./audience.rules";
import { awaitsHelp, type NurseCallDraft } from "./nurse-call-record";
import { afterOnePeriod, timedAs } from "./escalation.rules";
import { findSomebody, stopAwaiting, tell } from "./alerting.rules";

/** Makes legal moves only, and returns them for the audit log. */
function move(
  { record: call }: NurseCallDraft,
  ...moves: NurseCallState[]
): NurseCallState[] {
  for (const state of moves) {
    if (!NURSE_CALL_MOVES[call.state].includes(state))
      throw new Error(`A call cannot go from ${call.state} to ${state}`);
    call.state = state;
  }
  return moves;
}

/** Each change of hands starts with nobody being told. */
function changeHands(draft: NurseCallDraft, assigneeId: string | null): void {
  const { record: call } = draft;
  const { routing } = call;
  Object.assign(call, {
    assigneeId,
    toRoleId: null,
    overdue: false,
    heldSince: null,
  });
  Object.assign(routing, {
    earlierCircles: union(routing.earlierCircles, routing.circles),
    circles: [],
    helpSeekerId: null,
    holder: null,
  });
  stopAwaiting(draft);
}

function pauseEscalation({ record: call, world }: NurseCallDraft): void {
  call.routing.pausedMs = Math.max(
    0,
    (call.nextDueAt ?? world.now) - world.now
  );
}

export function restartCompletionTimer({
  record: call,
  world,
}: NurseCallDraft): void {
  const wasOnShift =
    call.assigneeId !== null && world.staffing.isOnShift(call.assigneeId);
  call.routing.holder = {
    wasOnShift,
    nudged: false,
    nudgedAt: null,
    reminded: false,
  };
  call.nextDueAt = secondsFrom(
    world.now,
    world.settings.completeWithinSec[timedAs(call)]
  );
}

export function takenBy({ record: call, world }: NurseCallDraft): Error {
  const holder = world.directory.person(call.assigneeId ?? "");
  return new Refusal(
    409,
    "taken",
    phrase("nurse_call.taken", { name: holder.displayName }),
    {
      takenBy: holder,
    }
  );
}

function requireHolderOrLead(
  { record: call, world }: NurseCallDraft,
  actor: Actor
): void {
  if (isWaiting(call))
    throw conflict("not_accepted", "nurse_call.not_accepted");
  if (call.assigneeId !== actor.userId && !actor.isLead) {
    throw forbidden("nurse_call.held_by_other", {
      name: world.directory.nameOf(call.assigneeId) ?? "",
    });
  }
}

function hold(draft: NurseCallDraft, userId: string): void {
  const { record: call, world } = draft;
  changeHands(draft, userId);
  call.acceptedAt ??= world.now;
  call.heldSince = world.now;
  call.routing.named = union(call.routing.named, [userId]);
  call.routing.passedOn = without(call.routing.passedOn, [userId]);
  restartCompletionTimer(draft);
}

export function accept(draft: NurseCallDraft, actor: Actor): void {
  const { record: call, world } = draft;
  if (isWaiting(call)) {
    pauseEscalation(draft);
    draft.audit.push({
      action: "accepted",
      details: { moves: move(draft, "accepted") },
    });
  } else if (call.assigneeId === actor.userId) {
    return;
  } else if (call.overdue) {
    const fromName = world.directory.nameOf(call.assigneeId);
    draft.audit.push({
      action: "taken_over",
      details: { moves: move(draft, "forwarded", "accepted"), fromName },
    });
  } else {
    throw takenBy(draft);
  }
  hold(draft, actor.userId);
}

/** Its holder has gone, and someone who is already helping has it now. */
export function leaveWith(draft: NurseCallDraft, toUserId: string): void {
  const toName = draft.world.directory.nameOf(toUserId);
  draft.audit.push({
    action: "left_with_helper",
    details: { moves: move(draft, "forwarded", "accepted"), toUserId, toName },
  });
  hold(draft, toUserId);
}

/** "Still with it". Help that the holder asked for is not called off. */
export function keep(draft: NurseCallDraft, actor: Actor): void {
  const { record: call } = draft;
  requireHolderOrLead(draft, actor);
  if (awaitsHelp(call)) return;
  if (call.overdue) {
    call.overdue = false;
    if (call.routing.helpSeekerId === null) call.routing.circles = [];
  }
  restartCompletionTimer(draft);
  draft.audit.push({ action: "kept" });
}

export function forward(
  draft: NurseCallDraft,
  actor: Actor,
  target: ForwardNurseCall
): void {
  const { record: call, world } = draft;
  const { routing } = call;
  const { toUserId = null, toRoleId = null } = target;
  const passingOn = isWaiting(call);
  if (!passingOn) requireHolderOrLead(draft, actor);

  const toName =
    world.directory.nameOf(toUserId) ??
    world.directory.get("roles", toRoleId)?.name ??
    "";
  const giverId = passingOn ? actor.userId : call.assigneeId;
  // The asker's phone is silent, so nobody would hear it.
  const askerId = awaitsHelp(call) ? routing.summons?.askerId : null;
  if (toUserId !== null && [giverId, askerId].includes(toUserId))
    throw invalid("toUserId", "nurse_call.forward_to_other");
  const giverIds = without(
    union([actor.userId, giverId ?? actor.userId], askerId ? [askerId] : []),
    [toUserId]
  );

  const moves = passingOn
    ? move(draft, "accepted", "forwarded")
    : move(draft, "forwarded");
  changeHands(draft, toUserId);
  call.toRoleId = toRoleId;
  if (toRoleId !== null)
    routing.roleCircle = nearestInRole(call, world, {
      except: giverIds,
    })?.circle;
  const targets = without(forwardTargets(call, world), giverIds);
  if (targets.length === 0) {
    throw toUserId === null
      ? conflict("no_holder", "nurse_call.no_free_holder", { role: toName })
      : conflict("not_on_shift", "shift.not_on_shift", { name: toName });
  }

  if (!passingOn) {
    const firstAtLevel = routing.forwardedAtLevel !== call.escalationLevel;
    routing.forwardedAtLevel = call.escalationLevel;
    // Otherwise a call could be passed round for ever without escalating.
    call.nextDueAt = firstAtLevel
      ? afterOnePeriod(draft)
      : world.now + Math.max(1, routing.pausedMs ?? 0);
  }
  Object.assign(routing, {
    named: union(routing.named, targets),
    passedOn: without(union(routing.passedOn, giverIds), targets),
    declined: without(routing.declined, targets),
    receivedBy: [],
  });
  draft.audit.push({
    action: passingOn ? "passed_on" : "forwarded",
    details: { moves, toUserId, toRoleId, toName },
  });
  tell(draft, "forwarded", {
    again: "everyone",
    aboutIds: [actor.userId],
    confirm: true,
  });
}

export function handBack(draft: NurseCallDraft, holderId: string): void {
  const { record: call, world } = draft;
  const fromName = world.directory.nameOf(holderId);
  draft.audit.push({
    action: "handed_back",
    details: { moves: move(draft, "forwarded"), fromName },
  });
  changeHands(draft, null);
  Object.assign(call.routing, { declined: [], passedOn: [], receivedBy: [] });
  call.nextDueAt = afterOnePeriod(draft);
  findSomebody(draft);
  tell(draft, "handed_back", {
    again: "everyone",
    aboutIds: [holderId],
    confirm: true,
  });
}

export function finish(
  draft: NurseCallDraft,
  action: string,
  outcomeCode: string
): void {
  const { record: call, world } = draft;
  if (isWaiting(call)) pauseEscalation(draft);
  const holderId = isWaiting(call) ? null : call.assigneeId;
  const moves = isWaiting(call)
    ? move(draft, "accepted", "completed")
    : move(draft, "completed");
  changeHands(draft, holderId);
  Object.assign(call, { outcomeCode, completedAt: world.now, nextDueAt: null });
  draft.audit.push({ action, details: { moves, outcomeCode } });
}

export function complete(
  draft: NurseCallDraft,
  actor: Actor,
  outcomeCode: string,
  tappedAt = Infinity
): void {
  if (!draft.world.settings.outcomeCodes.includes(outcomeCode)) {
    throw invalid("outcomeCode", "nurse_call.unknown_outcome");
  }
  const { helpAskedAt, routing } = draft.record;
  const { askerId, helperIds = [] } = routing.summons ?? {};
  if (askerId && askerId !== actor.userId && tappedAt < (helpAskedAt ?? 0))
    throw conflict("help_asked", "nurse_call.help_asked_since", {
      name: draft.world.directory.person(askerId).displayName,
    });
  if (![askerId, ...helperIds].includes(actor.userId))
    requireHolderOrLead(draft, actor);
  finish(draft, "completed", outcomeCode);
}
