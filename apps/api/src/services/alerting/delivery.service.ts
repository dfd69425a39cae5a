import { alertSchema, type Alert } from "@nurse-call/models";
import { LRUCache } from "lru-cache";
import {
  alertStore,
  insertReceipts,
  setSounding,
  soundingFor,
  type AlertHead,
} from "../../repositories/alert.repository";
import {
  postponeDeadlines,
  saveDeadlines,
} from "../../repositories/deadline.repository";
import {
  duressVersion,
  unfinishedDuress,
} from "../../repositories/duress.repository";
import { unfinishedNurseCalls } from "../../repositories/nurse-call.repository";
import { allSiteIds } from "../../repositories/coverage.repository";
import { canBeReached } from "../../rules/shifts/reach.rules";
import type { ReceiptRecord } from "../../rules/engine/records";
import { groupBy, without } from "../../rules/sets";
import {
  applyToDuress,
  changeDuress,
  presentDuress,
  requireDuress,
} from "../duress/duress.lifecycle";
import { CALL_POINT_SILENCE_MS } from "../devices/device.service";
import { alertFrame, notify, type AlertPayload } from "../engine/alerting";
import { write, type Context, type Member } from "../engine/context";
import type { Engine } from "../engine/engine";
import type { Scope, Tx } from "../engine/transaction";
import {
  applyToNurseCall,
  changeNurseCall,
  presentNurseCall,
  requireNurseCall,
} from "../nurse-call/nurse-call.lifecycle";

const RECONNECT_GRACE_MS = 15_000;
// Time enough to lock the phone first.
const NOTIFICATION_TEST_DELAY_MS = 5000;

// A thousand phones that reconnect at once all ask for the same event, whose row names each of them.
const duressPayloads = new LRUCache<string, AlertPayload>({
  max: 16,
  ttl: 1000,
});

async function payloadOf(
  scope: Scope,
  { kind, subjectId }: AlertHead
): Promise<AlertPayload> {
  if (kind === "request")
    return {
      request: presentNurseCall(
        await requireNurseCall(scope, subjectId),
        scope.world
      ),
    };
  if (kind !== "duress") return {};
  const key = `${subjectId} ${await duressVersion(scope.db, subjectId)}`;
  const payload = duressPayloads.get(key) ?? {
    duress: presentDuress(await requireDuress(scope, subjectId), scope.world),
  };
  duressPayloads.set(key, payload, { noUpdateTTL: true });
  return payload;
}

/** What should be sounding for a person now, each with its record as it stands. */
export async function alertsSoundingFor(
  engine: Engine,
  { siteId, userId }: Member
): Promise<Alert[]> {
  const heads = await soundingFor(engine.db, siteId, userId);
  if (heads.length === 0) return [];
  const scope = await engine.read(siteId);
  const alerts: Alert[] = [];
  for (const head of heads)
    alerts.push(
      alertSchema.parse(alertFrame(head, await payloadOf(scope, head)))
    );
  return alerts;
}

/** Stores a batch of acknowledgements. One from someone who was not alerted is ignored. */
export function recordReceipts(
  engine: Engine,
  siteId: string,
  receipts: ReceiptRecord[]
): Promise<void> {
  return engine.transact(siteId, async (tx) => {
    for (const [alertId, claimed] of groupBy(
      receipts,
      (receipt) => receipt.alertId
    )) {
      const alert = await alertStore.find(tx.db, siteId, alertId);
      if (!alert) continue;
      const audience = new Set(alert.audience);
      const genuine = claimed.filter(({ userId }) => audience.has(userId));
      for (const at of await insertReceipts(tx.db, genuine))
        engine.onReceipt?.(alert.kind, at - alert.createdAt);

      const sounding = new Set(alert.sounding);
      const userIds = genuine
        .map(({ userId }) => userId)
        .filter((id) => alert.kind === "duress" || sounding.has(id));
      if (userIds.length === 0) continue;
      if (alert.kind === "request")
        await changeNurseCall(tx, alert.subjectId, {
          type: "received",
          userIds,
        });
      else if (alert.kind === "duress")
        await changeDuress(tx, alert.subjectId, { type: "received", userIds });
      else await setSounding(tx.db, alertId, without([...sounding], userIds));
    }
  });
}

/** A phone said that it is about to stop listening, so the calls that only it had move on. */
export function releaseNurseCallsOf(
  engine: Engine,
  { siteId, userId }: Member
): Promise<void> {
  return engine.transact(siteId, async (tx) => {
    if (tx.presence.unreachableSince(userId) === null) return;
    for (const call of await unfinishedNurseCalls(tx.db, siteId)) {
      if (call.routing.receivedBy.includes(userId))
        await applyToNurseCall(tx, call, { type: "phoneLeft", userId });
    }
  });
}

/** The unfinished work that counts on a phone which cannot be reached, each with those phones. */
async function workOnLostPhones(
  { db, siteId, presence }: Scope,
  isSuspect: (userId: string) => boolean
) {
  const withLost = <Work extends { routing: { receivedBy: string[] } }>(
    records: Work[]
  ) =>
    records.flatMap((record) => {
      const userIds = record.routing.receivedBy.filter(
        (id) => isSuspect(id) && !canBeReached(presence, id)
      );
      return userIds.length > 0 ? [{ record, userIds }] : [];
    });
  return {
    events: withLost(await unfinishedDuress(db, siteId)),
    calls: withLost(await unfinishedNurseCalls(db, siteId)),
  };
}

/** A phone has an alert only while it is linked and can sound. It acknowledges again when it is back. */
export async function forgetLostPhones(
  tx: Tx,
  isSuspect: (userId: string) => boolean = () => true
): Promise<void> {
  const { events, calls } = await workOnLostPhones(tx, isSuspect);
  for (const { record, userIds } of events)
    await applyToDuress(tx, record, { type: "phonesLost", userIds });
  for (const { record, userIds } of calls)
    await applyToNurseCall(tx, record, { type: "phonesLost", userIds });
}

/** These people's phones came or went. Most often none of them had anything, and nothing is written. */
export async function reviewDeliveryFor(
  engine: Engine,
  siteId: string,
  userIds: readonly string[]
): Promise<void> {
  const scope = await engine.read(siteId);
  const gone = new Set(
    userIds.filter((id) => !canBeReached(scope.presence, id))
  );
  if (gone.size === 0) return;
  const isGone = (id: string) => gone.has(id);
  const { events, calls } = await workOnLostPhones(scope, isGone);
  if (events.length + calls.length > 0)
    await engine.transact(siteId, (tx) => forgetLostPhones(tx, isGone));
}

/** After a start, silence from a phone means only that it has not reconnected yet. */
export async function allowTimeToReconnect(engine: Engine): Promise<void> {
  const dueAt = engine.clock.now() + RECONNECT_GRACE_MS;
  await postponeDeadlines(
    engine.db,
    ["call_point.silence"],
    engine.clock.now() + CALL_POINT_SILENCE_MS
  );
  await postponeDeadlines(
    engine.db,
    ["call.delivery", "duress.delivery", "voice.ring", "voice.silence"],
    dueAt
  );
  // A phone that never comes back leaves no closing socket to tell of it.
  await saveDeadlines(
    engine.db,
    (await allSiteIds(engine.db)).map((siteId) => ({
      kind: "delivery.review",
      subjectId: siteId,
      siteId,
      dueAt,
    }))
  );
}

export function requestNotificationTest(context: Context) {
  const { userId } = context.caller;
  return write(
    context,
    (tx) => {
      tx.setDeadline(
        "notification.test",
        userId,
        tx.now + NOTIFICATION_TEST_DELAY_MS
      );
      tx.audit("user", userId, "notification_tested");
      return Promise.resolve(userId);
    },
    ({ now }) => ({ dueAt: now + NOTIFICATION_TEST_DELAY_MS })
  );
}

export function sendNotificationTest(tx: Tx, userId: string): Promise<void> {
  return notify(tx, userId, {
    reason: "notification_test",
    audience: [userId],
  });
}
