import { createApiClient, unwrap } from "@nurse-call/api-client";
import { pairedSchema, type Device } from "@nurse-call/models";

export type DeviceKind = Device["kind"];

const LAST_PAIRED = "nurse-call.ward.last-paired";
const slotOf = (kind: DeviceKind) => `nurse-call.ward.key.${kind}`;

export const serverOrigin = () => location.origin;

export function keyOf(kind: DeviceKind): string | null {
  return localStorage.getItem(slotOf(kind));
}

export function lastPairedKind(): DeviceKind | undefined {
  return pairedSchema.shape.kind.safeParse(localStorage.getItem(LAST_PAIRED))
    .data;
}

export function apiWith(key: string | null) {
  return createApiClient({ getBaseUrl: serverOrigin, getToken: () => key }).api;
}

/** Trades a link's one-time code for this screen's own key. */
export async function pair(code: string): Promise<void> {
  const { key, kind } = await unwrap(
    apiWith(null).pair.$post({ json: { code } })
  );
  localStorage.setItem(slotOf(kind), key);
  localStorage.setItem(LAST_PAIRED, kind);
}
