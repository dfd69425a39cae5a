import type {
  Device,
  deviceChangeSchema,
  newCallPointSchema,
  newDisplaySchema,
} from "@nurse-call/models";
import type { z } from "zod";
import { unwrap } from "@/services/api/api";
import { FRESH_KEYS } from "@/services/api/idempotency-keys";
import { queryKeys } from "@/services/api/query-keys";
import type { Write } from "@/services/api/useWrite";
import { deviceRoutes } from "./useDevices";

/** The key is null if the answer that carried it was lost. */
export type KeyedDevice = Device & { key: string | null };

const refreshes = [queryKeys.devices.all, queryKeys.setupProgress];

export const addCallPoint: Write<
  z.output<typeof newCallPointSchema> & { isGateway: boolean },
  KeyedDevice
> = {
  send: ({ label, roomId, isGateway }, { api }) =>
    unwrap(
      api["call-points"].$post({
        json: { label, roomId: isGateway ? null : roomId },
      })
    ),
  refreshes,
};

export const addDisplay: Write<
  z.output<typeof newDisplaySchema>,
  KeyedDevice
> = {
  send: (json, { api }) => unwrap(api.displays.$post({ json })),
  refreshes,
};

export function changeDevice({
  id,
  kind,
}: Device): Write<z.output<typeof deviceChangeSchema>, Device> {
  return {
    send: (_device, { api, changed: json }) =>
      unwrap(deviceRoutes(api, kind)[":id"].$patch({ param: { id }, json })),
    refreshes,
  };
}

export const offerPairing: Write<Device, { code: string | null }> = {
  send: ({ id, kind }, { api }) =>
    unwrap(deviceRoutes(api, kind)[":id"].pairing.$post({ param: { id } })),
  keys: FRESH_KEYS,
};

export const replaceKey: Write<Device, KeyedDevice> = {
  send: ({ id, kind }, { api }) =>
    unwrap(deviceRoutes(api, kind)[":id"].key.$post({ param: { id } })),
  refreshes,
  keys: FRESH_KEYS,
};
