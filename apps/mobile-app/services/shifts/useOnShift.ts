import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { useMember } from "@/services/accounts/session.store";
import { refetch } from "@/services/api/query-client";
import { queryKeys } from "@/services/api/query-keys";

/** Every shift assignment running now. A person may have several. */
export function useOnShift() {
  return useQuery({
    queryKey: queryKeys.onShift,
    queryFn: async () =>
      (await unwrap(api["shift-assignments"].$get({ query: {} }))).items,
  });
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
