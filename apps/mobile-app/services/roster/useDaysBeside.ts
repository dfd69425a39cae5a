import { addSiteDays, type RosterQuery } from "@nurse-call/models";
import { useRoster } from "./useRoster";

/** The entries of the day before a span and the day after, whose shifts reach into it. */
export function useDaysBeside({ from, days, wardId }: RosterQuery) {
  const before = useRoster({ from: addSiteDays(from, -1), days: 1, wardId });
  const after = useRoster({ from: addSiteDays(from, days), days: 1, wardId });
  return [...(before.data ?? []), ...(after.data ?? [])];
}
