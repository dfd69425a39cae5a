import type { Tx } from "../engine/transaction";
import { applyToShiftAssignment } from "./shift-assignment.lifecycle";

/** A cover who has left or gone on a break is a cover no longer, and both sides are told. */
export async function releaseLostCovers(tx: Tx): Promise<void> {
  const { staffing } = tx.world;
  const uncovered = staffing.running.filter(
    ({ userId, coverUserId }) =>
      coverUserId !== null &&
      staffing.isOnBreak(userId) &&
      staffing.onShiftAmong([coverUserId], "skipBreaks").length === 0
  );
  for (const shift of uncovered)
    await applyToShiftAssignment(tx, shift, { type: "cover_lost" });
}

/** These people's phones came or went, which shows on the card of whoever they cover. */
export function refreshCovered(tx: Tx, coverIds: readonly string[]): void {
  const coveredIds = tx.world.staffing.running
    .filter(({ coverUserId }) => coverUserId && coverIds.includes(coverUserId))
    .map(({ userId }) => userId);
  if (coveredIds.length > 0) tx.markStale("shifts", coveredIds);
}
