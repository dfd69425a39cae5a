import type { ReadinessFault } from "@nurse-call/models";

type Faults = readonly ReadinessFault[];

export interface Reach {
  unreachableSince(userId: string): number | null;
  faultsOf(userId: string): Faults;
}

const isSilent = (faults: Faults) => faults.includes("sound");

/** The faults of the phone that is most likely to be heard: one that can sound, and then the one with the fewest. */
export function faultsOfBestPhone(ofEachPhone: Faults[]): Faults {
  const [best = []] = ofEachPhone.toSorted(
    (a, b) => Number(isSilent(a)) - Number(isSilent(b)) || a.length - b.length
  );
  return best;
}

/** What "reachable" means on every screen: a phone of theirs is connected, and can sound. */
export function canBeReached(reach: Reach, userId: string): boolean {
  return (
    reach.unreachableSince(userId) === null && !isSilent(reach.faultsOf(userId))
  );
}
