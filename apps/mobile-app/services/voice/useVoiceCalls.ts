import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";

/** Nothing announces a phone coming or going, so an open Contacts screen asks. */
const CONTACTS_EVERY_MS = 10_000;

function usePages<Item>(
  key: string[],
  load: (query: {
    cursor?: string;
  }) => Promise<{ items: Item[]; nextCursor: string | null }>
) {
  return useInfiniteQuery({
    queryKey: ["talk", ...key],
    queryFn: ({ pageParam }) => load(pageParam ? { cursor: pageParam } : {}),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export type Pages<Item> = ReturnType<typeof usePages<Item>>;

export function useRecentVoiceCalls() {
  return usePages(["calls"], (query) => unwrap(api.calls.$get({ query })));
}

export function useVoicemail() {
  return usePages(["voicemail"], (query) =>
    unwrap(api.voicemail.$get({ query }))
  );
}

export function useThreads() {
  return usePages(["threads"], (query) => unwrap(api.threads.$get({ query })));
}

/** Newest first. */
export function useMessages(threadId: string) {
  return usePages(["messages", threadId], (query) =>
    unwrap(api.messages.$get({ query: { ...query, threadId } }))
  );
}

export function useThread(id: string) {
  return useQuery({
    queryKey: ["talk", "thread", id],
    queryFn: () => unwrap(api.threads[":id"].$get({ param: { id } })),
  });
}

export function useContacts(isShown: boolean) {
  return useQuery({
    queryKey: ["directory", "contacts"],
    queryFn: () => unwrap(api.contacts.$get()),
    refetchInterval: isShown && CONTACTS_EVERY_MS,
  });
}

function useUnread() {
  return useQuery({
    queryKey: ["talk", "unread"],
    queryFn: () => unwrap(api.unread.$get()),
  }).data;
}

export const useMissedVoiceCallCount = () => useUnread()?.missedCalls ?? 0;
export const useUnplayedCount = () => useUnread()?.voicemail ?? 0;
export const useUnreadMessageCount = () => useUnread()?.messages ?? 0;

export function useVoiceCall(id: string) {
  return useQuery({
    queryKey: ["talk", "call", id],
    queryFn: () => unwrap(api.calls[":id"].$get({ param: { id } })),
  });
}
