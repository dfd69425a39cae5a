import type { Round } from "../engine/decision";
import type { Directory } from "../engine/directory";
import { without } from "../sets";
import type { World } from "../engine/roster";
import type { NurseCallRecord } from "./nurse-call-record";

function whereAndWho(
  call: NurseCallRecord,
  actorId: string,
  directory: Directory
) {
  return {
    // Not a gateway's text, which may name a patient: a notice shows on the lock screen.
    room: directory.get("rooms", call.roomId)?.code ?? "?",
    by: directory.person(actorId).displayName,
  };
}

/** Tells those who may still be running that the help is no longer needed. */
export function helpEndedNotice(
  before: NurseCallRecord,
  after: NurseCallRecord,
  actorId: string,
  { directory }: World
): Round | null {
  const isCompleted = after.state === "completed";
  if (!before.routing.summons || (after.help && !isCompleted)) return null;
  return {
    reason: "help_ended",
    // Its holder has a notice of her own when it is completed.
    audience: without(before.routing.summons.helperIds, [
      actorId,
      isCompleted ? before.assigneeId : null,
    ]),
    values: whereAndWho(after, actorId, directory),
  };
}

/** Tells a nurse that somebody else has taken a call off her, so that she does not walk to it. */
export function formerHolderNotice(
  before: NurseCallRecord,
  after: NurseCallRecord,
  actorId: string,
  { directory }: World
): Round | null {
  const holderId = before.assigneeId;
  if (holderId === null || holderId === actorId) return null;
  const name =
    directory.nameOf(after.assigneeId) ??
    directory.get("roles", after.toRoleId)?.name;
  const about = {
    audience: [holderId],
    values: { ...whereAndWho(after, actorId, directory), name: name ?? "" },
  };

  if (after.state === "completed") return { ...about, reason: "call_closed" };
  if (after.assigneeId === holderId) return null;
  if (after.state === "forwarded")
    return name ? { ...about, reason: "call_reassigned" } : null;
  return before.state === "accepted"
    ? { ...about, reason: "call_taken_over" }
    : null;
}
