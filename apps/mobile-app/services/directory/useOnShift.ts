import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { useMember } from "@/services/session/session.store";

/** Every shift assignment running now. A person may have several. */
export function useOnShift() {
  return useQuery({
    queryKey: ["shifts", "on-shift"],
    queryFn: async () =>
      (await unwrap(api["shift-assignments"].$get({ query: {} }))).items,
  });
}

export function useOwnRoomIds(): Set<string> {
  const { user } = useMember();
  const { data = [] } = useOnShift();
  return new Set(
    data
      .filter((shift) => shift.userId === user.id)
      .flatMap((shift) => shift.roomIds)
  );
}
