import { toIso, WHEREABOUTS_MS } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { useNow } from "@/services/clock/useNow";
import {
  currentCheckIn,
  useUnsentCheckIn,
  whereaboutsQuery,
} from "./whereabouts";

export function useWhereabouts() {
  const { unsent } = useUnsentCheckIn();
  const known = useQuery(whereaboutsQuery).data;
  const current = currentCheckIn(unsent, known, useNow());
  return (
    current && {
      roomId: current.roomId,
      expiresAt: toIso(current.at + WHEREABOUTS_MS),
    }
  );
}
