import { compareNaturally, type Device } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { digest, newSecret } from "../lib/secrets";
import { removeCodesFor } from "../repositories/credential.repository";
import { deviceStore } from "../repositories/device.repository";
import type { DeviceRecord } from "../rules/records";
import { conflict, found } from "../rules/refusal";
import {
  CODE_LIFE_MS,
  issueCode,
  requireCode,
  spendCode,
} from "./code.service";
import { endRounds, notify } from "./engine/alerting";
import { write, type Context, type KeyHolder } from "./engine/context";
import type { Engine } from "./engine/engine";
import { address } from "./engine/ports";
import type { Scope, Tx } from "./engine/transaction";

export const CALL_POINT_SILENCE_MS = 90_000;

type Kind = Device["kind"];

async function requireDevice(
  { db, siteId }: Scope,
  id: string,
  kind?: Kind
): Promise<DeviceRecord> {
  const device = await deviceStore.find(db, siteId, id);
  return found(
    kind === undefined || device?.kind === kind ? device : undefined,
    "device"
  );
}

function record(tx: Tx, device: DeviceRecord, action: string): void {
  tx.audit(device.kind, device.id, action, {
    label: device.label,
    active: device.active,
  });
  tx.markStale("devices", tx.world.directory.supervisorIds);
  tx.markStale("ward", [address.walls(tx.siteId)]);
}

export async function listDevices(
  { engine, caller }: Context,
  kind: Kind
): Promise<DeviceRecord[]> {
  const devices = await deviceStore.all(engine.db, caller.siteId);
  return devices
    .filter((device) => device.kind === kind)
    .sort((a, b) => compareNaturally(a.label, b.label));
}

export function createDevice(
  context: Context,
  kind: Kind,
  input: { label: string; roomId?: string | null; wardId?: string | null }
) {
  const { label, roomId = null, wardId = null } = input;
  let key: string | null = null;
  return write(
    context,
    async (tx) => {
      if (roomId !== null)
        found(tx.world.directory.get("rooms", roomId), "room");
      if (wardId !== null)
        found(tx.world.directory.get("wards", wardId), "ward");
      key = newSecret();
      const device: DeviceRecord = {
        id: randomUUID(),
        siteId: tx.siteId,
        kind,
        label,
        roomId,
        wardId,
        keyHash: digest(key),
        active: true,
        faulty: false,
        lastHeardAt: null,
      };
      await deviceStore.insert(tx.db, device);
      record(tx, device, "created");
      return device.id;
    },
    async (scope, id) => ({ ...(await requireDevice(scope, id)), key })
  );
}

export function changeDevice(
  context: Context,
  kind: Kind,
  id: string,
  change: Partial<Pick<Device, "label" | "active">>
) {
  return write(
    context,
    async (tx) => {
      const before = await requireDevice(tx, id, kind);
      const after = { ...before, ...change };
      if (!after.active) {
        after.faulty = false;
        tx.setDeadline("call_point.silence", id, null);
        tx.revoke(id);
        await removeCodesFor(tx.db, id);
      }
      await deviceStore.update(tx.db, before, after);
      record(tx, after, "updated");
      return id;
    },
    requireDevice
  );
}

export function offerPairing(context: Context, kind: Kind, id: string) {
  let code: string | null = null;
  return write(
    context,
    async (tx) => {
      const device = await requireDevice(tx, id, kind);
      if (!device.active)
        throw conflict("inactive", "Reactivate it before pairing.");
      code = await issueCode(tx.db, tx.now, {
        purpose: "pairing",
        subjectId: id,
        siteId: tx.siteId,
      });
      record(tx, device, "pairing_offered");
      return id;
    },
    ({ now }) => ({ code, expiresAt: now + CODE_LIFE_MS.pairing })
  );
}

/** Swaps a link's code for a new key. Whatever held the old key stops working. */
export async function pair(
  engine: Engine,
  code: string
): Promise<{ key: string; kind: Kind }> {
  const pairing = await requireCode(
    engine.db,
    engine.clock.now(),
    "pairing",
    code
  );
  return engine.transact(found(pairing.siteId, "site"), async (tx) => {
    await spendCode(tx.db, pairing);
    const device = await requireDevice(tx, pairing.subjectId);
    const key = newSecret();
    await deviceStore.update(tx.db, device, {
      ...device,
      keyHash: digest(key),
    });
    tx.revoke(device.id);
    record(tx, device, "paired");
    return { key, kind: device.kind };
  });
}

export function heartbeat(context: Context<KeyHolder>) {
  const { deviceId } = context.caller;
  return write(
    context,
    async (tx) => {
      const device = await requireDevice(tx, deviceId);
      await deviceStore.update(tx.db, device, {
        ...device,
        lastHeardAt: tx.now,
        faulty: false,
      });
      tx.setDeadline(
        "call_point.silence",
        deviceId,
        tx.now + CALL_POINT_SILENCE_MS
      );
      if (device.faulty) {
        record(tx, device, "recovered");
        await endRounds(tx, deviceId);
      }
      return deviceId;
    },
    ({ now }) => ({ serverTime: now })
  );
}

export async function markFaulty(tx: Tx, deviceId: string): Promise<void> {
  const { directory, staffing } = tx.world;
  const device = await requireDevice(tx, deviceId);
  await deviceStore.update(tx.db, device, { ...device, faulty: true });
  record(tx, device, "went_silent");
  const leads = staffing.leads(
    directory.get("rooms", device.roomId)?.wardId ?? null,
    "throughBreaks"
  );
  const audience = leads.length > 0 ? leads : directory.supervisorIds;
  await notify(tx, deviceId, {
    reason: "call_point_faulty",
    audience,
    values: { label: device.label },
  });
}
