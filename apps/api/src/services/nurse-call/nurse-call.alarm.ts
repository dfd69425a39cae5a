import {
  unfinishedNurseCalls,
  unfinishedNurseCallsTouching,
  unfinishedRoutings,
} from "../../repositories/nurse-call.repository";
import type { NurseCallRecord } from "../../rules/nurse-call/nurse-call-record";
import { union } from "../../rules/sets";
import type { Alarm } from "../engine/alarm";
import type { Member } from "../engine/context";
import type { Engine } from "../engine/engine";
import type { Tx } from "../engine/transaction";
import {
  applyToNurseCall,
  changeNurseCall,
  presentNurseCall,
  requireNurseCall,
} from "./nurse-call.lifecycle";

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

export const nurseCallAlarm: Alarm = {
  payloadOf: async (scope, id) => ({
    request: presentNurseCall(await requireNurseCall(scope, id), scope.world),
  }),
  unfinished: ({ db, siteId }) => unfinishedRoutings(db, siteId),
  change: changeNurseCall,
  async reroute(tx) {
    for (const call of await callsAffected(tx))
      await applyToNurseCall(tx, call, { type: "rosterChanged" });
  },
  countsLateReceipts: false,
};

/** A phone said that it is about to stop listening, so the calls that only it had move on. */
export function releaseNurseCallsOf(
  engine: Engine,
  { siteId, userId }: Member
): Promise<void> {
  return engine.transact(siteId, async (tx) => {
    if (tx.presence.unreachableSince(userId) === null) return;
    for (const call of await unfinishedNurseCalls(tx.db, siteId)) {
      if (call.routing.receivedBy.includes(userId))
        await applyToNurseCall(tx, call, { type: "phoneLeft", userId });
    }
  });
}
