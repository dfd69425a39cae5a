import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";

const ASK_AGAIN_MS = 3_000;

/** What the server tells someone who is not signed in. */
export function useWelcome() {
  return useQuery({
    queryKey: queryKeys.welcome,
    queryFn: () => unwrap(api.auth.welcome.$get()),
    networkMode: "always",
    retry: false,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.status === "error" || state.data?.needsSetup ? ASK_AGAIN_MS : false,
    meta: { persist: false },
  });
}
