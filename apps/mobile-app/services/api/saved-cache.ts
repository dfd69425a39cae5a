import {
  dehydrate,
  hydrate,
  matchQuery,
  type DehydratedState,
  type Query,
} from "@tanstack/react-query";
import Constants from "expo-constants";
import { z } from "zod";
import { onViewChange } from "@/lib/app-state";
import { stopAll, type Stop } from "@/lib/stop";
import { stored } from "@/lib/storage/stored";
import { onNewRun, useConnection } from "@/services/socket/useOnline";
import { queryClient } from "./query-client";
import { DIRECTORY_QUERIES } from "./query-keys";

const SAVE_AFTER_MS = 1_000;
const MAX_UNWATCHED_QUERIES = 40;

const saved = stored(
  "cache",
  z.object({
    appVersion: z.string(),
    runId: z.string().nullish(),
    queries: z.custom<DehydratedState["queries"]>(Array.isArray),
  })
);
const appVersion = Constants.expoConfig?.version ?? "";

/** What is on a screen now, and the newest of the rest. */
function queriesWorthSaving(): Set<Query> {
  const queries = queryClient
    .getQueryCache()
    .getAll()
    .filter(
      (query) => query.state.data !== undefined && query.meta?.persist !== false
    );
  const unwatched = queries
    .filter((query) => query.getObserversCount() === 0)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_UNWATCHED_QUERIES);
  return new Set([
    ...queries.filter((query) => query.getObserversCount() > 0),
    ...unwatched,
  ]);
}

function save(): void {
  const worthSaving = queriesWorthSaving();
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => worthSaving.has(query),
    shouldDehydrateMutation: () => false,
  });
  saved.write({
    appVersion,
    runId: useConnection.getState().runId,
    queries: queries.map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: "success",
        error: null,
        fetchFailureReason: null,
      },
    })),
  });
}

/** What is on a screen is fetched again. The directory stays too, since an offline raise needs its rooms. */
function forgetUnwatched(): void {
  const kept = (query: Query) =>
    DIRECTORY_QUERIES.some((queryKey) => matchQuery({ queryKey }, query));
  queryClient.removeQueries({
    fetchStatus: "idle",
    predicate: (query) => query.getObserversCount() === 0 && !kept(query),
  });
}

/**
 * Keeps the last known data on disk, for a cold start with no link. TanStack's persister restores only
 * after an `await`, and the services that start next read the cache at once.
 */
export function startSavedCache(): Stop {
  queryClient.clear();
  const earlier = saved.read();
  useConnection.setState({ runId: earlier?.runId ?? null });
  if (earlier?.appVersion === appVersion)
    hydrate(queryClient, { queries: earlier.queries });

  let timer: ReturnType<typeof setTimeout> | undefined;
  function saveNow(): void {
    clearTimeout(timer);
    timer = undefined;
    save();
  }

  return stopAll(
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "success") {
        timer ??= setTimeout(saveNow, SAVE_AFTER_MS);
      }
    }),
    onNewRun(forgetUnwatched),
    onViewChange((inView) => {
      if (!inView && timer !== undefined) saveNow();
    }),
    () => {
      clearTimeout(timer);
      queryClient.clear();
    }
  );
}

export function wipeSavedCache(): void {
  saved.write(null);
}
