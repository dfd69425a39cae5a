import { isWaiting, type NurseCall, type User } from "@nurse-call/models";
import type { QueuedStep } from "./actions.rules";

/** Whether accepting another call in its room should take it too: not if it was sent to someone else. */
export function isFreeFor(
  call: NurseCall,
  user: Pick<User, "id" | "roleIds">,
  queued: QueuedStep | undefined
): boolean {
  return (
    isWaiting(call) &&
    queued === undefined &&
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
