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
import { accept, handBack, restartCompletionTimer } from "./holding.rules";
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
  nudgeHolder(draft);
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
  { kind, askerId }: HelpRequest
): void {
  const { record: call, world } = draft;
  const { routing } = call;
  const help = call.help === "team" ? "team" : kind;
  if (help === call.help && awaitsHelp(call)) return;

  const { helperIds = [], priorityBefore = call.priority } =
    routing.summons ?? {};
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
    helperIds: without(helperIds, [askerId]),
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
    isAnswered: summons.isAnswered || answers,
  };
  routing.declined = without(routing.declined, [userId]);
  if (isWaiting(call)) acceptStillCalling(draft, actor);
  if (answers) settle(draft);
  if (isNews) draft.audit.push({ action: "joined" });
}

/** Taking the call does not silence a call for help that it does not answer. */
function acceptStillCalling(draft: NurseCallDraft, actor: Actor): void {
  const { record: call } = draft;
  const { nextDueAt } = call;
  const { circles, helpSeekerId } = call.routing;
  accept(draft, actor);
  if (!awaitsHelp(call)) return;
  call.nextDueAt = nextDueAt;
  Object.assign(call.routing, { circles, helpSeekerId });
}

/** On a call for help that still sounds, Accept means "I'm coming". */
export function acceptOrJoin(draft: NurseCallDraft, actor: Actor): void {
  const { record: call } = draft;
  const { summons } = call.routing;
  const isCalling = summons && (!summons.isAnswered || !summons.isOver);
  const isJoining =
    isCalling &&
    ![summons.askerId, isWaiting(call) ? null : call.assigneeId].includes(
      actor.userId
    );
  if (isJoining) join(draft, actor);
  else acceptStillCalling(draft, actor);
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
  if (!isWaiting(call) && call.assigneeId === userId) handBack(draft, userId);
  routing.declined = union(declined, [userId]);
  if (helperIds.length === 0) summon(draft, rest);
}

/** The call goes on as it was before help was asked. */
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
  if (isWaiting(call) || awaitsHelp(call)) {
    const isHolder = !isWaiting(call) && call.assigneeId === actor.userId;
    const isAsker = call.routing.summons?.askerId === actor.userId;
    if (!isHolder && !isAsker) acceptOrJoin(draft, actor);
  }
  if (call.arrivedAt !== null) return;
  call.arrivedAt = Math.min(Math.max(at, call.createdAt), draft.world.now);
  draft.audit.push({ action: "arrived" });
}
