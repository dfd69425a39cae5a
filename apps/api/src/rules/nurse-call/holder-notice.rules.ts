import type { Round } from "../engine/decision";
import type { World } from "../engine/roster";
import type { NurseCallRecord } from "./nurse-call-record";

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
  // Not a gateway's text, which may name a patient: a notice shows on the lock screen.
  const room = directory.get("rooms", after.roomId)?.code ?? "?";
  const by = directory.person(actorId).displayName;
  const about = {
    audience: [holderId],
    values: { room, by, name: name ?? "" },
  };

  if (after.state === "completed") return { ...about, reason: "call_closed" };
  if (after.assigneeId === holderId) return null;
  if (after.state === "forwarded")
    return name ? { ...about, reason: "call_reassigned" } : null;
  return before.state === "accepted"
    ? { ...about, reason: "call_taken_over" }
    : null;
}
