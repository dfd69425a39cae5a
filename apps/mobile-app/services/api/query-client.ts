import { isNotFound, isTransient } from "@nurse-call/api-client";
import {
  focusManager,
  QueryCache,
  QueryClient,
  type QueryKey,
} from "@tanstack/react-query";

// React Query stops retrying while the app is out of view, and a phone on shift lives in a pocket.
focusManager.setEventListener(() => undefined);
focusManager.setFocused(true);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // Last known data outlasts any other error. After a restore, a record can really be gone.
    onError(error, query) {
      if (isNotFound(error)) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      networkMode: "offlineFirst",
      retry: (failures, error) => failures < 2 && isTransient(error),
      // The socket's `ready` refetches instead.
      refetchOnReconnect: false,
      refetchOnWindowFocus: false,
      // Kept for the next dead spot. Log out clears everything.
      gcTime: Infinity,
    },
    // Only the action queue may wait for the link. Any other write fails where the user can see it.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

function refetchMatching(queryKey?: QueryKey): Promise<void> {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    // Invalidating does not restart a first fetch, whose answer may predate the change.
    if (
      query.state.data === undefined &&
      query.state.fetchStatus === "fetching"
    ) {
      query.promise
        ?.then(() =>
          queryClient.invalidateQueries({
            queryKey: query.queryKey,
            exact: true,
          })
        )
        .catch(() => undefined);
    }
  }
  return queryClient.invalidateQueries({ queryKey });
}

/** Resolves once whatever is on screen under `keys` has been fetched again. */
export async function refetched(keys: readonly QueryKey[]): Promise<void> {
  await Promise.all(keys.map(refetchMatching));
}

/** Fetches them again, because the server has changed. */
export function refetch(keys: readonly QueryKey[]): void {
  void refetched(keys);
}

export function refetchEverything(): void {
  void refetchMatching();
}
