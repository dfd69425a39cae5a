import type { DeviceRecord } from "../engine/records";

/** Stands where a revoked key's hash was. It is unique, as the column must be, and no key hashes to it. */
export function revokedKeyHash({ id }: DeviceRecord): string {
  return `revoked:${id}`;
}

export function hasKey(device: DeviceRecord): boolean {
  return device.keyHash !== revokedKeyHash(device);
}

/** One that has never sent a heartbeat may not know how to. */
export function isExpectedToBeat(device: DeviceRecord): boolean {
  return device.active && device.watched && device.lastHeardAt !== null;
}
