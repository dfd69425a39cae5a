import type { Device } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap, type Api } from "@/services/api/api";
import { queryKeys } from "@/services/api/query-keys";

export function deviceRoutes(client: Api, kind: Device["kind"]) {
  return kind === "call_point" ? client["call-points"] : client.displays;
}

export function useDevices(kind: Device["kind"]) {
  return useQuery({
    queryKey: queryKeys.devices(kind),
    queryFn: async () => (await unwrap(deviceRoutes(api, kind).$get())).items,
  });
}

export function needsKey({ active, hasKey }: Device): boolean {
  return active && !hasKey;
}
