import { MINUTE_MS, type RosterQuery } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";

export function useRoster({ from, days, wardId }: RosterQuery) {
  const query = { from, days: String(days), ...(wardId && { wardId }) };
  return useQuery({
    queryKey: queryKeys.roster(query),
    queryFn: async () => (await unwrap(api.roster.$get({ query }))).items,
    // Weeks of a large site would crowd out what a nurse needs in a dead spot.
    meta: { persist: false },
    gcTime: 10 * MINUTE_MS,
  });
}

export function useOwnRoster() {
  return useQuery({
    queryKey: queryKeys.ownRoster,
    queryFn: async () => (await unwrap(api.roster.mine.$get())).items,
  });
}

export function useCoverage(wardId: string | undefined) {
  const query = wardId ? { wardId } : {};
  return useQuery({
    queryKey: queryKeys.coverage(query),
    queryFn: () => unwrap(api.coverage.$get({ query })),
  });
}

export function useShortfalls() {
  return useQuery({
    queryKey: queryKeys.shortfalls,
    queryFn: async () =>
      (await unwrap(api.coverage.uncovered.$get())).shortfalls,
  });
}
