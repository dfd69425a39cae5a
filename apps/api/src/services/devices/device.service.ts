import { compareNaturally, type Device } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { digest, newSecret } from "../../lib/secrets";
import { removeCodesFor } from "../../repositories/credential.repository";
import { deviceStore } from "../../repositories/device.repository";
import {
  hasKey,
  isExpectedToBeat,
  revokedKeyHash,
} from "../../rules/devices/device.rules";
import type { DeviceRecord } from "../../rules/engine/records";
import { conflict, found, notSignedIn } from "../../rules/refusal";
import {
  CODE_LIFE_MS,
  issueCode,
  requireCode,
  spendCode,
} from "../accounts/code.service";
import { endRounds, notify } from "../engine/alerting";
import { write, type Context, type KeyHolder } from "../engine/context";
import type { Engine } from "../engine/engine";
import { address } from "../engine/ports";
import type { Scope, Tx } from "../engine/transaction";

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

function present(device: DeviceRecord) {
  return { ...device, hasKey: hasKey(device) };
}

async function answerWithDevice(scope: Scope, id: string) {
  return present(await requireDevice(scope, id));
}

function record(tx: Tx, device: DeviceRecord, action: string): void {
  tx.audit(device.kind, device.id, action, {
    label: device.label,
    active: device.active,
    watched: device.watched,
  });
  tx.markStale("devices", tx.world.directory.supervisorIds);
  tx.markStale("ward", [address.walls(tx.siteId)]);
}

export async function listDevices({ engine, caller }: Context, kind: Kind) {
  const devices = await deviceStore.all(engine.db, caller.siteId);
  return devices
    .filter((device) => device.kind === kind)
    .sort((a, b) => compareNaturally(a.label, b.label))
    .map(present);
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
        watched: true,
        faulty: false,
        lastHeardAt: null,
      };
      await deviceStore.insert(tx.db, device);
      record(tx, device, "created");
      return device.id;
    },
    async (scope, id) => ({ ...(await answerWithDevice(scope, id)), key })
  );
}

/** Its key, any unused pairing link and its open sockets all end together. */
async function cutOff(tx: Tx, deviceId: string): Promise<void> {
  await removeCodesFor(tx.db, deviceId);
  tx.revoke(deviceId);
}

/** Saves it as sound, and counts its silence from now if it is watched. */
async function restartWatch(
  tx: Tx,
  before: DeviceRecord,
  after: DeviceRecord
): Promise<void> {
  await deviceStore.update(tx.db, before, { ...after, faulty: false });
  tx.setDeadline(
    "call_point.silence",
    after.id,
    isExpectedToBeat(after) ? tx.now + CALL_POINT_SILENCE_MS : null
  );
  if (before.faulty) await endRounds(tx, after.id);
}

export function changeDevice(
  context: Context,
  kind: Kind,
  id: string,
  change: Partial<Pick<Device, "label" | "active" | "watched">>
) {
  return write(
    context,
    async (tx) => {
      const before = await requireDevice(tx, id, kind);
      const after = { ...before, ...change };
      if (!after.active) {
        after.keyHash = revokedKeyHash(after);
        // Whatever takes its place is watched from its own first heartbeat.
        after.lastHeardAt = null;
        await cutOff(tx, id);
      }
      if (isExpectedToBeat(before) === isExpectedToBeat(after))
        await deviceStore.update(tx.db, before, after);
      else await restartWatch(tx, before, after);
      record(tx, after, "updated");
      return id;
    },
    answerWithDevice
  );
}

async function replaceKey(
  tx: Tx,
  device: DeviceRecord,
  action: string
): Promise<string> {
  const key = newSecret();
  await deviceStore.update(tx.db, device, { ...device, keyHash: digest(key) });
  await cutOff(tx, device.id);
  record(tx, device, action);
  return key;
}

export function issueNewKey(context: Context, kind: Kind, id: string) {
  let key: string | null = null;
  return write(
    context,
    async (tx) => {
      const device = await requireDevice(tx, id, kind);
      if (!device.active)
        throw conflict("inactive", "device.reactivate_for_key");
      key = await replaceKey(tx, device, "key_replaced");
      return id;
    },
    async (scope) => ({ ...(await answerWithDevice(scope, id)), key })
  );
}

export function offerPairing(context: Context, kind: Kind, id: string) {
  let code: string | null = null;
  return write(
    context,
    async (tx) => {
      const device = await requireDevice(tx, id, kind);
      if (!device.active)
        throw conflict("inactive", "device.reactivate_for_pairing");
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
    return { key: await replaceKey(tx, device, "paired"), kind: device.kind };
  });
}

/** Safe to repeat, so an idempotency key that comes with it is not stored. */
export function heartbeat({ engine, caller }: Context<KeyHolder>) {
  return engine.transactRoutine(caller.siteId, async (tx) => {
    const device = await requireDevice(tx, caller.deviceId);
    // It may have been deactivated while this waited for its turn.
    if (!hasKey(device)) throw notSignedIn();
    await restartWatch(tx, device, { ...device, lastHeardAt: tx.now });
    if (device.faulty) record(tx, device, "recovered");
    return { serverTime: tx.now };
  });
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
