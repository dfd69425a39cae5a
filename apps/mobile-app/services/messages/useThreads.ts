import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { usePages } from "@/services/api/usePages";

export function useThreads() {
  return usePages(["talk", "threads"], (query) =>
    unwrap(api.threads.$get({ query }))
  );
}

/** Newest first. */
export function useMessages(threadId: string) {
  return usePages(["talk", "messages", threadId], (query) =>
    unwrap(api.messages.$get({ query: { ...query, threadId } }))
  );
}

export function useThread(id: string) {
  return useQuery({
    queryKey: ["talk", "thread", id],
    queryFn: () => unwrap(api.threads[":id"].$get({ param: { id } })),
  });
}
