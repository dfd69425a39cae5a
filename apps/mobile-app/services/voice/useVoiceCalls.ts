import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";
import { usePages } from "@/services/api/usePages";

/** Nothing announces a phone coming or going, so an open Contacts screen asks. */
const CONTACTS_EVERY_MS = 10_000;

export function useRecentVoiceCalls() {
  return usePages(queryKeys.voiceCalls, (query) =>
    unwrap(api.calls.$get({ query }))
  );
}

export function useVoicemail() {
  return usePages(queryKeys.voicemail, (query) =>
    unwrap(api.voicemail.$get({ query }))
  );
}

export function useContacts(isShown: boolean) {
  return useQuery({
    queryKey: queryKeys.contacts,
    queryFn: () => unwrap(api.contacts.$get()),
    refetchInterval: isShown && CONTACTS_EVERY_MS,
  });
}

export function useVoiceCallRecord(id: string) {
  return useQuery({
    queryKey: queryKeys.voiceCall(id),
    queryFn: () => unwrap(api.calls[":id"].$get({ param: { id } })),
  });
}
