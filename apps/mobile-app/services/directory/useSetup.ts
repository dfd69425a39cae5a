import type { Device } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";

const WATCH_EVERY_MS = 3000;

export function useSetupProgress() {
  return useQuery({
    queryKey: ["directory", "setup"],
    queryFn: () => unwrap(api.setup.$get()),
    refetchInterval: ({ state }) =>
      state.data?.hasAcceptedNurseCall ? false : WATCH_EVERY_MS,
  });
}

export const deviceRoutes = {
  call_point: api["call-points"],
  display: api.displays,
};

export function useDevices(kind: Device["kind"]) {
  return useQuery({
    queryKey: ["devices", kind],
    queryFn: async () => (await unwrap(deviceRoutes[kind].$get())).items,
  });
}

export function needsKey({ active, hasKey }: Device): boolean {
  return active && !hasKey;
}
