import { unfinishedDuress } from "../../repositories/duress.repository";
import {
  unfinishedNurseCalls,
  unfinishedNurseCallsTouching,
} from "../../repositories/nurse-call.repository";
import type { NurseCallRecord } from "../../rules/nurse-call/nurse-call-record";
import { union } from "../../rules/sets";
import { applyToDuress } from "../duress/duress.lifecycle";
import type { Tx } from "../engine/transaction";
import { applyToNurseCall } from "../nurse-call/nurse-call.lifecycle";
import { reviewCoverageSoon } from "../shifts/coverage.service";

// Past this, naming each person and room costs more than looking at every call.
const MOST_NAMED = 500;

/** At a shift change hundreds of people start work, and each concerns only a few rooms. */
function callsAffected({
  db,
  siteId,
  roster,
  rosterChanges: changes,
}: Tx): Promise<NurseCallRecord[]> {
  if (!changes || changes.isSiteWide) return unfinishedNurseCalls(db, siteId);
  const { userIds, formerRoomIds } = changes;
  const shifts = [...roster.parts.shifts.values()];
  const covered = shifts.filter(({ coverUserId }) =>
    userIds.has(coverUserId ?? "")
  );
  const holderIds = new Set([
    ...userIds,
    ...covered.map(({ userId }) => userId),
  ]);
  const held = shifts.filter(({ userId }) => holderIds.has(userId));
  const roomIds = union(
    formerRoomIds,
    held.flatMap((shift) => shift.roomIds)
  );
  return roomIds.length + userIds.size > MOST_NAMED
    ? unfinishedNurseCalls(db, siteId)
    : unfinishedNurseCallsTouching(db, siteId, roomIds, [...userIds]);
}

/** Routes a site's open work again. The server does this, whoever set it off. */
export async function retarget(tx: Tx): Promise<void> {
  tx.actorId = null;
  reviewCoverageSoon(tx);
  for (const event of await unfinishedDuress(tx.db, tx.siteId))
    await applyToDuress(tx, event, { type: "rosterChanged" });
  for (const call of await callsAffected(tx))
    await applyToNurseCall(tx, call, { type: "rosterChanged" });
}
