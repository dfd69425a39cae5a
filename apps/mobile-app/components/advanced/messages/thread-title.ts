import type { Thread } from "@nurse-call/models";

/** The other people in it. */
export function titleOf({ participants }: Thread, viewerId: string): string {
  return participants
    .filter(({ id }) => id !== viewerId)
    .map(({ displayName }) => displayName)
    .sort()
    .join(", ");
}
