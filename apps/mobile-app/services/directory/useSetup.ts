import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";

const WATCH_EVERY_MS = 3000;

export function useSetupProgress() {
  return useQuery({
    queryKey: queryKeys.setupProgress,
    queryFn: () => unwrap(api.setup.$get()),
    refetchInterval: ({ state }) =>
      state.data?.hasAcceptedNurseCall ? false : WATCH_EVERY_MS,
  });
}

export function useRolePresets() {
  return useQuery({
    queryKey: queryKeys.rolePresets,
    queryFn: async () => (await unwrap(api["role-presets"].$get())).items,
    meta: { persist: false },
  });
}
