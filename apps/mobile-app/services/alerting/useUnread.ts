import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";

function useUnread() {
  return useQuery({
    queryKey: queryKeys.unread,
    queryFn: () => unwrap(api.unread.$get()),
  }).data;
}

export const useMissedVoiceCallCount = () => useUnread()?.missedCalls ?? 0;
export const useUnplayedCount = () => useUnread()?.voicemail ?? 0;
export const useUnreadMessageCount = () => useUnread()?.messages ?? 0;
