import { policyOf } from "@nurse-call/models";
import { callsOccupying } from "../../repositories/nurse-call.repository";
import { membersOf } from "../../rules/nurse-call/audience.rules";
import type { NurseCallRecord } from "../../rules/nurse-call/nurse-call-record";
import { canBeReached } from "../../rules/shifts/reach.rules";
import type { Scope } from "../engine/transaction";

/** Of those who would hear this call because they are free, the ones who are not. */
export async function unavailableFor(
  { db, siteId, world, presence }: Scope,
  call: NurseCallRecord
): Promise<string[]> {
  const circles =
    call.help === "hand"
      ? (["holders", "ward"] as const)
      : policyOf(call).preferred;
  const userIds = membersOf(circles, call, world);
  if (userIds.length === 0) return [];
  const busy = new Set(
    (await callsOccupying(db, siteId, userIds)).flatMap(
      ({ state, assigneeId, routing: { summons } }) => [
        state === "accepted" ? assigneeId : null,
        ...(summons ? [summons.askerId, ...summons.helperIds] : []),
      ]
    )
  );
  return userIds.filter((id) => busy.has(id) || !canBeReached(presence, id));
}
