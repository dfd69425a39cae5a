import {
  isWaiting,
  policyOf,
  type Circle,
  type NurseCallAlertReason,
} from "@nurse-call/models";
import { secondsFrom } from "../engine/decision";
import { soundFor } from "../engine/sounding";
import { union, within, without } from "../sets";
import { audienceOf, helpersAmong, membersOf } from "./audience.rules";
import { isUnanswered, type NurseCallDraft } from "./nurse-call-record";

interface Telling {
  /** Who hears it afresh although it is already sounding for them. */
  again?: readonly string[] | "everyone";
  aboutIds?: string[];
  /** Widen unless one of those told acknowledges in time. */
  confirm?: boolean;
}

export function addCircles(
  { record: { routing } }: NurseCallDraft,
  circles: Circle[]
): void {
  routing.circles = union(routing.circles, circles);
  // At the last resort, whoever forwarded it may be the only one in the building.
  if (circles.includes("signedIn")) routing.passedOn = [];
}

function awaitDelivery(
  { record: call, world }: NurseCallDraft,
  userIds: string[]
): void {
  const { routing } = call;
  const dueAt = secondsFrom(
    world.now,
    world.settings.deliverWithinSec[call.priority]
  );
  routing.awaiting = union(routing.awaiting, helpersAmong(userIds, call));
  // With every circle in play there is nobody left to widen to.
  const canWiden =
    routing.awaiting.length > 0 && !routing.circles.includes("signedIn");
  routing.deliveryDueAt = canWiden
    ? Math.min(routing.deliveryDueAt ?? Infinity, dueAt)
    : null;
}

export function stopAwaiting({ record: { routing } }: NurseCallDraft): void {
  routing.awaiting = [];
  routing.deliveryDueAt = null;
}

/** Brings the sounding up to date with the audience: newcomers are alerted and the rest stop. */
export function tell(
  draft: NurseCallDraft,
  reason: NurseCallAlertReason,
  telling: Telling = {}
): void {
  const { record: call, world } = draft;
  const { routing } = call;
  const { again = [], aboutIds, confirm = false } = telling;
  const audience = audienceOf(call, world);
  const told = soundFor(draft, audience, {
    again: again === "everyone" ? audience : again,
    isUnanswered: isUnanswered(call),
  });

  routing.awaiting = within(routing.awaiting, audience);
  if (routing.awaiting.length === 0) stopAwaiting(draft);
  if (told.length === 0) return;

  routing.everAlerted = union(routing.everAlerted, told);
  draft.rounds.push({ reason, audience: told, aboutIds });
  if (confirm || routing.deliveryDueAt !== null) awaitDelivery(draft, told);
}

export function hasReachedHelper({ record: call }: NurseCallDraft): boolean {
  const { receivedBy, sounding } = call.routing;
  return helpersAmong(within(receivedBy, sounding), call).length > 0;
}

/** It may still sound for the rest of a team, but it needs nobody further away. */
export function isHelpComing({ record: call }: NurseCallDraft): boolean {
  const { summons, helpSeekerId } = call.routing;
  return (
    summons !== undefined &&
    !isUnanswered(call) &&
    !call.overdue &&
    helpSeekerId === null
  );
}

/** A call for help that no helper's phone has is always on its way to the next circle. */
export function watchUnreceived(draft: NurseCallDraft): void {
  const { routing } = draft.record;
  if (isHelpComing(draft)) return;
  if (routing.deliveryDueAt === null && !hasReachedHelper(draft))
    awaitDelivery(draft, routing.sounding);
}

/** Those whose job it is hear it alone, unless none of them could come now. */
export function tryPreferred(draft: NurseCallDraft): void {
  const { record: call, world } = draft;
  const { preferred } = policyOf(call);
  const free = without(membersOf(preferred, call, world), [call.raisedBy]);
  if (without(free, call.routing.unavailable ?? []).length > 0)
    addCircles(draft, preferred);
}

/** Falls back, circle by circle, until somebody not on a break would hear. */
export function findSomebody(draft: NurseCallDraft): void {
  const { first, withNobody } = policyOf(draft.record);
  const { record: call, world } = draft;
  const holderId = isWaiting(call) ? null : call.assigneeId;
  const hasSomebody = () =>
    without(audienceOf(call, world, "skipBreaks"), [holderId]).length > 0;
  for (const circles of [first, ...withNobody.map((circle) => [circle])]) {
    if (hasSomebody()) return;
    addCircles(draft, circles);
  }
}

/** Those who would hear the call now and are not hearing it yet. */
export function newHelpers({ record: call, world }: NurseCallDraft): string[] {
  return helpersAmong(
    without(audienceOf(call, world), call.routing.sounding),
    call
  );
}

type WideningReason = "undelivered" | "declined" | "help_needed" | "overdue";

/** Adds the next circle that holds someone new. With none, whoever turns up next is told. */
export function widen(
  draft: NurseCallDraft,
  why: WideningReason,
  telling: Telling
): void {
  const { first, widening, overdueWidening } = policyOf(draft.record);
  const further = draft.record.overdue ? overdueWidening : widening;
  // A forward has set the first circles aside.
  const circles = isUnanswered(draft.record) ? [...first, ...further] : further;
  draft.record.routing.deliveryDueAt = null;
  const wasExhausted = draft.record.routing.circles.includes("signedIn");
  const circle = circles.find((next) => {
    addCircles(draft, [next]);
    return newHelpers(draft).length > 0;
  });
  if (circle) draft.audit.push({ action: "widened", details: { circle, why } });
  else if (!wasExhausted)
    draft.audit.push({ action: "nobody_left", details: { why } });
  tell(draft, why, { ...telling, confirm: true });
}

export function hasHelpers({ record: call }: NurseCallDraft): boolean {
  return helpersAmong(call.routing.sounding, call).length > 0;
}
