import { queryOptions, useMutation, useQuery } from "@tanstack/react-query";
import { toastError } from "@/lib/errors";
import { api, unwrap } from "@/services/api/api";
import { queryClient } from "@/services/api/query-client";
import { useNow } from "@/services/clock/useNow";

const whereaboutsQuery = queryOptions({
  queryKey: ["whereabouts"],
  queryFn: () => unwrap(api.whereabouts.$get()),
});

/** The "I'm in" room, while it still counts. */
export function useWhereabouts() {
  const { roomId, expiresAt } = useQuery(whereaboutsQuery).data ?? {};
  const now = useNow();
  return roomId && expiresAt && now < Date.parse(expiresAt)
    ? { roomId, expiresAt }
    : null;
}

export function useSetWhereabouts() {
  return useMutation({
    mutationFn: (roomId: string | null) =>
      unwrap(api.whereabouts.$post({ json: { roomId } })),
    onSuccess: (whereabouts) => {
      queryClient.setQueryData(whereaboutsQuery.queryKey, whereabouts);
    },
    onError: toastError,
  });
}
