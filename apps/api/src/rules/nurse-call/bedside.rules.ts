import {
  CLEARED_AT_BEDSIDE,
  isWaiting,
  outranks,
  type CallAlertReason,
  type Priority,
  type ReasonIcon,
} from "@nurse-call/models";
import { secondsFrom } from "../decision";
import type { CallDraft } from "./call-record";
import { afterOnePeriod, goOverdue, nudgeHolder } from "./escalation.rules";
import { finish } from "./holding.rules";
import { tell } from "./paging.rules";

function alertAgain(
  draft: CallDraft,
  reason: CallAlertReason,
  confirm = false
): void {
  const { record: call } = draft;
  nudgeHolder(draft);
  const again =
    isWaiting(call) || call.assigneeId === null
      ? "everyone"
      : [call.assigneeId];
  tell(draft, reason, { again, confirm });
}

function upgrade(
  draft: CallDraft,
  priority: Priority,
  reasonIcon: ReasonIcon
): void {
  const { record: call, world } = draft;
  const { routing } = call;
  Object.assign(call, { priority, reasonIcon });
  draft.audit.push({ action: "upgraded", details: { priority, reasonIcon } });

  const dueAt = afterOnePeriod(draft);
  call.nextDueAt = Math.min(call.nextDueAt ?? Infinity, dueAt);
  routing.pausedMs &&= Math.min(routing.pausedMs, dueAt - world.now);
  // Someone who could not fetch a drink may well come for a fall.
  routing.declined = [];
  alertAgain(draft, "upgraded", true);
  if (!isWaiting(call)) goOverdue(draft);
}

export function pressAgain(
  draft: CallDraft,
  priority: Priority,
  reasonIcon: ReasonIcon
): void {
  const { record: call, world } = draft;
  draft.audit.push({
    action: "pressed_again",
    details: { pressCount: ++call.pressCount },
  });

  const isNewReason = !call.reasonIcons.includes(reasonIcon);
  if (isNewReason) {
    call.reasonIcons = [...call.reasonIcons, reasonIcon];
    draft.audit.push({ action: "reason_added", details: { reasonIcon } });
  }
  if (outranks(priority, call.priority))
    return upgrade(draft, priority, reasonIcon);
  if (isNewReason) return alertAgain(draft, "new_reason");

  const { holder } = call.routing;
  const quietSec = world.settings.deliverWithinSec[call.priority];
  if (
    holder &&
    secondsFrom(holder.nudgedAt ?? -Infinity, quietSec) <= world.now
  ) {
    alertAgain(draft, "pressed_again");
  }
}

/** Only a person closes an urgent or emergency call. */
export function clearAtBedside(draft: CallDraft): void {
  if (outranks(draft.record.priority, "assistance"))
    draft.audit.push({ action: "clear_noted" });
  else finish(draft, CLEARED_AT_BEDSIDE, CLEARED_AT_BEDSIDE);
}
