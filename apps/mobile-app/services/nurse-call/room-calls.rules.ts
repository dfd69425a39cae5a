import { isWaiting, type NurseCall, type User } from "@nurse-call/models";
import type { QueuedStep } from "./actions.rules";

/** She raised it to fetch help, so accepting the room's other calls must not silence it. */
export function isOwnCallForHelp(call: NurseCall, userId: string): boolean {
  return call.priority === "emergency" && call.raisedBy === userId;
}

/** Whether accepting another call in its room should take it too: not if it was sent to someone else. */
export function isFreeFor(
  call: NurseCall,
  user: Pick<User, "id" | "roleIds">,
  queued: QueuedStep | undefined
): boolean {
  return (
    isWaiting(call) &&
    queued === undefined &&
    !isOwnCallForHelp(call, user.id) &&
    (call.assigneeId ?? user.id) === user.id &&
    (call.toRoleId === null || user.roleIds.includes(call.toRoleId))
  );
}

export function isHeldBy(
  call: NurseCall,
  user: Pick<User, "id">,
  queued: QueuedStep | undefined
): boolean {
  if (queued) return queued === "accept";
  return call.state === "accepted" && call.assigneeId === user.id;
}
