import {
  groupByRoom,
  isWaiting,
  type NurseCall,
  type RoomCalls,
  type User,
} from "@nurse-call/models";
import type { QueuedStep } from "./actions.rules";

/** She raised it to fetch help, so accepting the room's other calls must not silence it. */
export function isOwnCallForHelp(call: NurseCall, userId: string): boolean {
  return call.priority === "emergency" && call.raisedBy === userId;
}

/** Whether accepting another call in its room should take it too: not if it was sent to someone else, or calls for help. */
export function isFreeFor(
  call: NurseCall,
  user: Pick<User, "id" | "roleIds">,
  queued: QueuedStep | undefined
): boolean {
  return (
    isWaiting(call) &&
    !call.help &&
    queued === undefined &&
    !isOwnCallForHelp(call, user.id) &&
    (call.assigneeId ?? user.id) === user.id &&
    (call.toRoleId === null || user.roleIds.includes(call.toRoleId))
  );
}

/** The cards of the calls that are sounding, in their order. Help is answered on its own, never with its room. */
export function groupIntoCards<Call extends NurseCall>(
  calls: readonly Call[]
): RoomCalls<Call>[] {
  return [
    ...calls.filter(({ help }) => help).map((call): RoomCalls<Call> => [call]),
    ...groupByRoom(calls.filter(({ help }) => !help)),
  ].sort(([left], [right]) => calls.indexOf(left) - calls.indexOf(right));
}

export function isHeldBy(
  call: NurseCall,
  user: Pick<User, "id">,
  queued: QueuedStep | undefined
): boolean {
  if (queued) return queued === "accept";
  return call.state === "accepted" && call.assigneeId === user.id;
}
