import type { ReadinessFault } from "@nurse-call/models";

export interface Reach {
  unreachableSince(userId: string): number | null;
  faultsOf(userId: string): readonly ReadinessFault[];
}

/** What "reachable" means on every screen: a phone of theirs is connected, and can sound. */
export function canBeReached(reach: Reach, userId: string): boolean {
  return (
    reach.unreachableSince(userId) === null &&
    !reach.faultsOf(userId).includes("sound")
  );
}
