import { isWaiting, levelsClimbed, policyOf } from "@nurse-call/models";
import { secondsFrom } from "../engine/decision";
import { union, without } from "../sets";
import { forwardTargets, membersOf } from "./audience.rules";
import type { NurseCallDraft, NurseCallRecord } from "./nurse-call-record";
import {
  addCircles,
  findSomebody,
  newHelpers,
  tell,
  widen,
} from "./alerting.rules";

export function afterOnePeriod({
  record: call,
  world,
}: NurseCallDraft): number {
  return secondsFrom(world.now, world.settings.escalateAfterSec[call.priority]);
}

function riseTo(draft: NurseCallDraft, level: number): "everyone" {
  const { record: call, world } = draft;
  call.escalationLevel = level;
  const climbed = levelsClimbed(call);
  addCircles(draft, [
    ...call.routing.earlierCircles,
    "named",
    ...climbed.flatMap(({ adds }) => adds),
  ]);
  const { adds = [], withNone } = climbed.at(-1) ?? {};
  if (withNone && membersOf(adds, call, world, "skipBreaks").length === 0)
    addCircles(draft, withNone);
  Object.assign(call.routing, {
    earlierCircles: [],
    declined: [],
    passedOn: [],
  });
  return "everyone";
}

/** Clearing a bell unanswered does not send its caller to the back of the queue. */
export function carryOn(draft: NurseCallDraft, cleared: NurseCallRecord): void {
  const { record: call, world } = draft;
  const level = Math.min(
    cleared.escalationLevel,
    world.settings.maxEscalationLevel
  );
  if (level > 0) riseTo(draft, level);
  call.nextDueAt = Math.min(
    afterOnePeriod(draft),
    world.now + Math.max(1, cleared.routing.pausedMs ?? Infinity)
  );
  draft.audit.push({
    action: "carried_on",
    details: { level, fromId: cleared.id },
  });
}

/** At the top only those nearest are alerted again, so that a whole site is not worn down. */
function repeatAtTop(draft: NurseCallDraft): string[] | "everyone" {
  const { record: call, world } = draft;
  const { routing } = call;
  const circles = levelsClimbed(call).at(-1)?.repeats ?? [];
  addCircles(draft, circles);

  const nearest = union(
    forwardTargets(call, world),
    membersOf(circles, call, world)
  );
  const unmuted =
    nearest.length > 0 ? nearest : union(routing.declined, routing.passedOn);
  routing.declined = without(routing.declined, unmuted);
  routing.passedOn = without(routing.passedOn, unmuted);
  return nearest.length > 0 ? nearest : "everyone";
}

export function nudgeHolder({
  record: { routing },
  world,
}: NurseCallDraft): void {
  routing.holder &&= { ...routing.holder, nudged: true, nudgedAt: world.now };
}

/** `byUserId` is null when the timer ran out, and otherwise whoever tapped Escalate now. */
export function escalate(draft: NurseCallDraft, byUserId: string | null): void {
  const { record: call, world } = draft;
  const manual = byUserId !== null;
  const atTop = call.escalationLevel >= world.settings.maxEscalationLevel;
  const again = atTop
    ? repeatAtTop(draft)
    : riseTo(draft, call.escalationLevel + 1);
  const reason = atTop ? "repeated" : "escalated";
  draft.audit.push({
    action: reason,
    details: { level: call.escalationLevel, manual },
  });

  if (manual) {
    call.routing.helpSeekerId = byUserId;
    call.helpAskedAt = world.now;
  }
  if (isWaiting(call)) {
    call.nextDueAt = afterOnePeriod(draft);
    findSomebody(draft);
  } else if (byUserId !== call.assigneeId) {
    nudgeHolder(draft);
  }

  const reachesNobodyNew = newHelpers(draft).length === 0;
  const aboutIds = manual ? [byUserId] : [];
  tell(draft, reason, {
    again,
    aboutIds,
    confirm: manual && !reachesNobodyNew,
  });
  if (manual && reachesNobodyNew) widen(draft, "help_needed", { aboutIds });
}

export function remindHolder(draft: NurseCallDraft): void {
  const { record: call } = draft;
  nudgeHolder(draft);
  call.routing.holder &&= { ...call.routing.holder, reminded: true };
  call.nextDueAt = afterOnePeriod(draft);
  draft.audit.push({ action: "reminded" });
  tell(draft, "reminder", { again: call.assigneeId ? [call.assigneeId] : [] });
}

/** One more circle each period. */
export function goOverdue(draft: NurseCallDraft): void {
  const { record: call } = draft;
  const wasOverdue = call.overdue;
  const aboutIds = call.assigneeId ? [call.assigneeId] : [];
  call.overdue = true;
  call.nextDueAt = afterOnePeriod(draft);
  call.routing.declined = [];
  call.routing.passedOn = [];
  draft.audit.push({ action: "overdue" });

  const nearest = policyOf(call).overdue.slice(0, 1);
  if (!wasOverdue) addCircles(draft, nearest);
  const others = without(call.routing.sounding, aboutIds);
  const helpers = without(membersOf(nearest, call, draft.world), aboutIds);
  if (!wasOverdue && helpers.length > 0) {
    return tell(draft, "overdue", { again: others, aboutIds, confirm: true });
  }
  // Whoever declined earlier is back in the audience, and must not pass for someone new.
  tell(draft, "overdue", { again: others, aboutIds });
  widen(draft, "overdue", { aboutIds });
  if (without(call.routing.sounding, aboutIds).length === 0) {
    nudgeHolder(draft);
    tell(draft, "overdue", { again: "everyone", aboutIds });
  }
}
