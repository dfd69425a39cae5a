import { canBeReached } from "../../rules/shifts/reach.rules";
import type { Engine } from "../engine/engine";
import type { Scope, Tx } from "../engine/transaction";
import { alarms } from "./alarms";

/** The unfinished work that counts on a phone which cannot be reached, each with those phones. */
async function workOnLostPhones(
  scope: Scope,
  isSuspect: (userId: string) => boolean
) {
  const work = [];
  for (const alarm of Object.values(alarms))
    for (const { id, routing } of await alarm.unfinished(scope)) {
      const userIds = routing.receivedBy.filter(
        (userId) => isSuspect(userId) && !canBeReached(scope.presence, userId)
      );
      if (userIds.length > 0) work.push({ alarm, id, userIds });
    }
  return work;
}

/** A phone has an alert only while it is linked and can sound. It acknowledges again when it is back. */
export async function forgetLostPhones(
  tx: Tx,
  isSuspect: (userId: string) => boolean = () => true
): Promise<void> {
  for (const { alarm, id, userIds } of await workOnLostPhones(tx, isSuspect))
    await alarm.change(tx, id, { type: "phonesLost", userIds });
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
  if ((await workOnLostPhones(scope, isGone)).length > 0)
    await engine.transact(siteId, (tx) => forgetLostPhones(tx, isGone));
}
