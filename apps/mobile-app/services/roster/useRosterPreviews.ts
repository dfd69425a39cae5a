import type { CopyRoster } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";

// A preview from an earlier visit may no longer be true.
const ONLY_WHILE_SHOWN = { meta: { persist: false }, gcTime: 0 } as const;

export function useCopyPreview(
  { from, to, days, wardId }: CopyRoster,
  enabled: boolean
) {
  const query = { from, to, days: String(days), ...(wardId && { wardId }) };
  return useQuery({
    queryKey: queryKeys.copyPreview(query),
    queryFn: () => unwrap(api.roster.copy.$get({ query })),
    enabled,
    ...ONLY_WHILE_SHOWN,
  });
}

export function useOldHours(shiftId: string | undefined) {
  const param = { id: shiftId ?? "" };
  return useQuery({
    queryKey: queryKeys.oldHours(param.id),
    queryFn: () => unwrap(api.shifts[":id"]["old-hours"].$get({ param })),
    enabled: shiftId !== undefined,
    ...ONLY_WHILE_SHOWN,
  });
}
