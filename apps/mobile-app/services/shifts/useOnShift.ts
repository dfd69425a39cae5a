import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { useMember } from "@/services/accounts/session.store";
import { refetch } from "@/services/api/query-client";
import { queryKeys } from "@/services/api/query-keys";
import { useNow } from "@/services/clock/useNow";
import { coveredBy } from "./presence.rules";

/** Every shift assignment running now. A person may have several. */
export function useOnShift() {
  return useQuery({
    queryKey: queryKeys.onShift,
    queryFn: async () =>
      (await unwrap(api["shift-assignments"].$get({ query: {} }))).items,
  });
}

/** The shifts of those on a break whom the caller covers. */
export function useCovered() {
  const { user } = useMember();
  return coveredBy(user.id, useOnShift().data ?? [], useNow());
}

export function refetchOnShift(): void {
  refetch([queryKeys.onShift]);
}

export function useOwnShifts() {
  const { user } = useMember();
  return useOnShift().data?.filter((shift) => shift.userId === user.id);
}

export function useOwnRoomIds(): Set<string> {
  return new Set(useOwnShifts()?.flatMap((shift) => shift.roomIds));
}
