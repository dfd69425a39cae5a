import {
  isWaiting,
  levelsClimbed,
  policyOf,
  type Priority,
} from "@nurse-call/models";
import { secondsFrom } from "../engine/decision";
import { union, within, without } from "../sets";
import { forwardTargets, membersOf } from "./audience.rules";
import {
  awaitsHelp,
  isUnanswered,
  type NurseCallDraft,
  type NurseCallRecord,
} from "./nurse-call-record";
import {
  addCircles,
  findSomebody,
  hasHelpers,
  newHelpers,
  tell,
  widen,
} from "./alerting.rules";

/** In case they have silenced it, stand-ins are alerted afresh once in this many periods. */
const STAND_IN_PERIODS = 5;

/** The priority whose timers it follows now. */
export function timedAs(call: NurseCallRecord): Priority {
  return isUnanswered(call)
    ? call.priority
    : (policyOf(call).heldAs ?? call.priority);
}

export function afterOnePeriod({
  record: call,
  world,
}: NurseCallDraft): number {
  return secondsFrom(world.now, world.settings.escalateAfterSec[timedAs(call)]);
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

/** Tells those whom a waiting call's level has reached, and nobody else. */
export function resumeLevel(draft: NurseCallDraft): void {
  const { escalationLevel } = draft.record;
  if (escalationLevel > 0) riseTo(draft, escalationLevel);
  findSomebody(draft);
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

  const { askerId = null, helperIds = [] } = routing.summons ?? {};
  const nearest = without(
    union(forwardTargets(call, world), membersOf(circles, call, world)),
    // Those who are there already would hear nothing.
    awaitsHelp(call) ? [askerId, ...helperIds] : [],
    awaitsHelp(call) && !isWaiting(call) ? [call.assigneeId] : []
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
  if (isUnanswered(call)) {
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

/** Somebody accepted it, so it stays on the ward while the ward has anybody to tell. */
export function goOverdue(draft: NurseCallDraft): void {
  const { record: call, world } = draft;
  const { routing } = call;
  const aboutIds = call.assigneeId ? [call.assigneeId] : [];
  const periods = routing.holder?.overduePeriods ?? Number(call.overdue);
  const { overdue } = policyOf(call);
  const circles = overdue[periods] ?? overdue.at(-1) ?? [];
  routing.holder &&= { ...routing.holder, overduePeriods: periods + 1 };
  routing.summons &&= { ...routing.summons, isOver: true };
  call.overdue = true;
  call.nextDueAt = afterOnePeriod(draft);
  Object.assign(routing, { declined: [], passedOn: [] });
  const leads = without(membersOf(overdue[0] ?? [], call, world), aboutIds);
  // Those who stand in for a lead's silent phone go on hearing it, without a new alert each period.
  const hasStandIns =
    periods % STAND_IN_PERIODS !== 0 &&
    leads.length > 0 &&
    within(leads, routing.receivedBy).length === 0 &&
    within(routing.receivedBy, without(routing.sounding, aboutIds)).length > 0;
  // Nor are those whom Escalate now reached stood down.
  if (!hasStandIns && routing.helpSeekerId === null) routing.circles = [];
  addCircles(draft, circles);
  draft.audit.push({ action: "overdue" });

  const again = hasStandIns
    ? leads
    : without(membersOf(circles, call, world), aboutIds);
  routing.receivedBy = without(routing.receivedBy, again);
  tell(draft, "overdue", { again, aboutIds, confirm: !hasStandIns });
  if (hasHelpers(draft)) return;
  widen(draft, "overdue", { aboutIds });
  if (!hasHelpers(draft)) {
    nudgeHolder(draft);
    tell(draft, "overdue", { again: "everyone", aboutIds });
  }
}
