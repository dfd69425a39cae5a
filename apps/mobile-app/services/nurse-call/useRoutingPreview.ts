import type { RoutingQuery } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";

/** No topic goes stale when somebody takes or finishes a call, which changes who is free. */
const LOOK_AGAIN_MS = 5000;

export function useRoutingPreview(query: RoutingQuery) {
  return useQuery({
    queryKey: queryKeys.routingPreview(query),
    queryFn: () => unwrap(api["routing-preview"].$get({ query })),
    refetchInterval: LOOK_AGAIN_MS,
    meta: { persist: false },
    gcTime: 0,
  });
}
