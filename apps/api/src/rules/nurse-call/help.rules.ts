import {
  isWaiting,
  outranks,
  policyOf,
  PRIORITY_OF_HELP,
  type HelpKind,
} from "@nurse-call/models";
import type { Actor } from "../engine/decision";
import { conflict, forbidden } from "../refusal";
import { union, without } from "../sets";
import { addCircles, findSomebody, stopAwaiting, tell } from "./alerting.rules";
import { membersOf } from "./audience.rules";
import { afterOnePeriod, nudgeHolder, resumeLevel } from "./escalation.rules";
import {
  accept,
  handBack,
  leaveWith,
  restartCompletionTimer,
} from "./holding.rules";
import {
  awaitsHelp,
  type NurseCallDraft,
  type Summons,
} from "./nurse-call-record";

export interface HelpRequest {
  kind: HelpKind;
  askerId: string;
}

function summon(draft: NurseCallDraft, summons: Summons): void {
  const { record: call } = draft;
  const { routing } = call;
  const { first, untilEachAnswers } = policyOf(call);
  const isOver = untilEachAnswers.length === 0;
  routing.summons = { ...summons, isAnswered: false, isOver };
  routing.helpSeekerId = summons.askerId;
  routing.receivedBy = [];
  call.overdue = false;
  const dueAt = isWaiting(call) ? call.nextDueAt : null;
  call.nextDueAt = Math.min(dueAt ?? Infinity, afterOnePeriod(draft));
  stopAwaiting(draft);
  if (!summons.helperIds.includes(call.assigneeId ?? "")) nudgeHolder(draft);
  // Whoever it sounded for before must not pass for the help that is wanted.
  routing.earlierCircles = union(routing.earlierCircles, routing.circles);
  routing.circles = [];
  addCircles(draft, first);
  findSomebody(draft);
  tell(draft, "help_asked", {
    again: "everyone",
    aboutIds: [summons.askerId],
    confirm: true,
  });
}

export function askForHelp(
  draft: NurseCallDraft,
  { kind: help, askerId }: HelpRequest
): void {
  const { record: call, world } = draft;
  const { routing } = call;
  const isCovered = call.help === "team" && help === "hand";
  if (isCovered || (help === call.help && awaitsHelp(call))) return;

  const earlier = routing.summons;
  const priorityBefore = earlier?.priorityBefore ?? call.priority;
  // Someone who came to lend a hand must hear that it is now an emergency, and answer again.
  const helperIds = help === call.help ? (earlier?.helperIds ?? []) : [];
  if (outranks(PRIORITY_OF_HELP[help], call.priority))
    call.priority = PRIORITY_OF_HELP[help];
  Object.assign(call, { help, helpAskedAt: world.now });
  Object.assign(routing, { declined: [], passedOn: [] });
  draft.audit.push({
    action: "help_asked",
    details: { help, priority: call.priority },
  });
  summon(draft, {
    askerId,
    helperIds: without(union(helperIds, earlier ? [earlier.askerId] : []), [
      askerId,
    ]),
    offShiftIds: earlier?.offShiftIds ?? [],
    priorityBefore,
    isAnswered: false,
    isOver: false,
  });
}

function requireSummons({ record: call }: NurseCallDraft): Summons {
  const { summons } = call.routing;
  if (!summons) throw conflict("no_help_asked", "nurse_call.no_help_asked");
  return summons;
}

/** Those who were called are silent again, and the call is back to being held. */
function settle(draft: NurseCallDraft): void {
  const { routing } = draft.record;
  Object.assign(routing, { circles: [], helpSeekerId: null });
  draft.record.overdue = false;
  stopAwaiting(draft);
  restartCompletionTimer(draft);
}

/** "I'm coming". The first to say so takes a call that nobody has. */
export function join(draft: NurseCallDraft, actor: Actor): void {
  const { record: call } = draft;
  const { routing } = call;
  const { userId } = actor;
  const summons = requireSummons(draft);
  if (userId === summons.askerId)
    throw conflict("own_help", "nurse_call.own_help");

  const isNews = !summons.helperIds.includes(userId);
  // Someone who is already there is not the further help that was asked for.
  const answers = isNews && !summons.isAnswered;
  routing.summons = {
    ...summons,
    helperIds: union(summons.helperIds, [userId]),
    offShiftIds: draft.world.staffing.isOnShift(userId)
      ? summons.offShiftIds
      : union(summons.offShiftIds, [userId]),
    isAnswered: summons.isAnswered || answers,
  };
  routing.declined = without(routing.declined, [userId]);
  if (isWaiting(call)) stillCalling(draft, () => accept(draft, actor));
  else if (call.assigneeId === userId)
    routing.holder &&= { ...routing.holder, nudged: false };
  if (answers) settle(draft);
  if (isNews) draft.audit.push({ action: "joined" });
}

/** A change of hands does not silence a call for help that it does not answer. */
function stillCalling(draft: NurseCallDraft, changeHands: () => void): void {
  const { record: call } = draft;
  const { nextDueAt } = call;
  const { circles, helpSeekerId } = call.routing;
  changeHands();
  if (!awaitsHelp(call)) return;
  call.nextDueAt = nextDueAt;
  Object.assign(call.routing, { circles, helpSeekerId });
}

/** On a call for help that still sounds, Accept means "I'm coming", unless it was tapped before the asking. */
export function acceptOrJoin(
  draft: NurseCallDraft,
  actor: Actor,
  tappedAt = Infinity
): void {
  const { summons } = draft.record.routing;
  const isJoining =
    summons !== undefined &&
    (!summons.isAnswered || !summons.isOver) &&
    summons.askerId !== actor.userId &&
    tappedAt >= (draft.record.helpAskedAt ?? 0);
  if (isJoining) join(draft, actor);
  else stillCalling(draft, () => accept(draft, actor));
}

/** Its holder has gone. It stays with a helper if there is one, and otherwise goes out again. */
export function loseHolder(draft: NurseCallDraft, holderId: string): void {
  const helperIds = draft.record.routing.summons?.helperIds ?? [];
  const [helperId] = without(helperIds, [holderId]);
  if (helperId) stillCalling(draft, () => leaveWith(draft, helperId));
  else handBack(draft, holderId);
}

/** When the last helper turns back, help is called for again. */
export function withdraw(draft: NurseCallDraft, userId: string): void {
  const { record: call, world } = draft;
  const { routing } = call;
  const summons = requireSummons(draft);
  const helperIds = without(summons.helperIds, [userId]);
  const rest = (routing.summons = { ...summons, helperIds });
  const name = world.directory.nameOf(userId);
  draft.audit.push({ action: "turned_back", details: { name } });

  const { declined } = routing;
  if (!isWaiting(call) && call.assigneeId === userId) loseHolder(draft, userId);
  routing.declined = union(declined, [userId]);
  if (helperIds.length === 0) summon(draft, rest);
}

/** Someone who has logged out, or whose shift has ended, is not coming. */
export function dropDepartedHelpers(draft: NurseCallDraft): void {
  const { signedIn, staffing } = draft.world;
  const { helperIds = [], offShiftIds = [] } =
    draft.record.routing.summons ?? {};
  for (const id of helperIds) {
    const isAtWork = staffing.isOnShift(id) || offShiftIds.includes(id);
    if (!signedIn.has(id) || !isAtWork) withdraw(draft, id);
  }
}

/** The call goes on, at the priority that it had before. */
export function callOffHelp(draft: NurseCallDraft, actor: Actor): void {
  const { record: call } = draft;
  const { askerId, priorityBefore: priority } = requireSummons(draft);
  if (actor.userId !== askerId && !actor.isLead)
    throw forbidden("nurse_call.help_not_yours");
  Object.assign(call, { help: null, priority });
  delete call.routing.summons;
  draft.audit.push({ action: "help_called_off", details: { priority } });
  if (!isWaiting(call)) return settle(draft);
  Object.assign(call.routing, { circles: [], helpSeekerId: null });
  resumeLevel(draft);
}

/** With no team on shift, everyone who was called stands in for it. */
export function endSummonsIfAllAnswered({
  record: call,
  world,
}: NurseCallDraft): void {
  const { summons, declined } = call.routing;
  if (!summons?.isAnswered || summons.isOver) return;
  const { first, untilEachAnswers } = policyOf(call);
  const [team = []] = [untilEachAnswers, first]
    .map((circles) =>
      without(membersOf(circles, call, world), [summons.askerId])
    )
    .filter((members) => members.length > 0);
  const answered = [...summons.helperIds, ...declined, call.assigneeId];
  if (without(team, answered).length === 0)
    call.routing.summons = { ...summons, isOver: true };
}

/** "I'm here". Whoever is in the room has taken the call, or brought the help. */
export function arrive(draft: NurseCallDraft, actor: Actor, at: number): void {
  const { record: call } = draft;
  const isAsker = call.routing.summons?.askerId === actor.userId;
  const isNeeded = awaitsHelp(call) && at >= (call.helpAskedAt ?? 0);
  if ((isWaiting(call) || isNeeded) && !isAsker) acceptOrJoin(draft, actor, at);
  if (call.arrivedAt !== null) return;
  call.arrivedAt = Math.min(Math.max(at, call.createdAt), draft.world.now);
  draft.audit.push({ action: "arrived" });
}
