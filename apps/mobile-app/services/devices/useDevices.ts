import type { Device } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";

export const deviceRoutes = {
  call_point: api["call-points"],
  display: api.displays,
};

export function useDevices(kind: Device["kind"]) {
  return useQuery({
    queryKey: queryKeys.devices(kind),
    queryFn: async () => (await unwrap(deviceRoutes[kind].$get())).items,
  });
}

export function needsKey({ active, hasKey }: Device): boolean {
  return active && !hasKey;
}
