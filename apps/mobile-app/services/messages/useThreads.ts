import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";
import { usePages } from "@/services/api/usePages";

export function useThreads() {
  return usePages(queryKeys.threads, (query) =>
    unwrap(api.threads.$get({ query }))
  );
}

/** Newest first. */
export function useMessages(threadId: string) {
  return usePages(queryKeys.messages(threadId), (query) =>
    unwrap(api.messages.$get({ query: { ...query, threadId } }))
  );
}

export function useThread(id: string) {
  return useQuery({
    queryKey: queryKeys.thread(id),
    queryFn: () => unwrap(api.threads[":id"].$get({ param: { id } })),
  });
}
