import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { useMember } from "@/services/accounts/session.store";

/** Every shift assignment running now. A person may have several. */
export function useOnShift() {
  return useQuery({
    queryKey: ["shifts", "on-shift"],
    queryFn: async () =>
      (await unwrap(api["shift-assignments"].$get({ query: {} }))).items,
  });
}

export function useOwnShifts() {
  const { user } = useMember();
  return useOnShift().data?.filter((shift) => shift.userId === user.id);
}

export function useOwnRoomIds(): Set<string> {
  return new Set(useOwnShifts()?.flatMap((shift) => shift.roomIds));
}
