import type { duressSchema } from "@nurse-call/models";
import type { z } from "zod";
import { duressStore } from "../../repositories/duress.repository";
import type { Round } from "../../rules/engine/decision";
import {
  duressDeadlines,
  isPrivate,
  type DuressRecord,
} from "../../rules/duress/duress-record";
import {
  decideDuress,
  type DuressChange,
} from "../../rules/duress/duress.rules";
import { found } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import { union, without } from "../../rules/sets";
import { applier } from "../engine/lifecycle";
import { address } from "../engine/ports";
import type { Scope, Tx } from "../engine/transaction";

export function presentDuress(
  event: DuressRecord,
  { directory }: World
): z.input<typeof duressSchema> {
  return {
    ...event,
    raisedByName: directory.person(event.raisedBy).displayName,
    roomCode: directory.get("rooms", event.roomId)?.code ?? null,
    wardName: directory.get("wards", event.wardId)?.name ?? null,
    responders: event.responderIds.map((id) => directory.person(id)),
    deliveredCount: event.routing.receivedBy.length,
  };
}

function watchersOf(
  before: DuressRecord,
  after: DuressRecord,
  world: World
): string[] {
  if (isPrivate(after)) return [after.raisedBy];
  const isSameNews =
    before.alertedAt === after.alertedAt &&
    before.state === after.state &&
    before.responderIds === after.responderIds &&
    before.locationText === after.locationText;
  // A thousand acknowledgements must not each go back out to a thousand phones.
  return union(
    [after.raisedBy],
    isSameNews
      ? union(after.responderIds, world.directory.supervisorIds)
      : world.signedIn
  );
}

function announce(
  tx: Tx,
  before: DuressRecord,
  after: DuressRecord,
  rounds: Round[]
): void {
  const { world } = tx;
  const watchers = without(
    watchersOf(before, after, world),
    ...rounds.map((round) => round.audience)
  );
  tx.publish(watchers, {
    type: "duress.changed",
    duress: presentDuress(after, world),
  });
  if (!isPrivate(after)) tx.markStale("ward", [address.walls(tx.siteId)]);
}

export const applyToDuress = applier<DuressRecord, DuressChange>({
  entityType: "duress",
  alertKind: "duress",
  store: duressStore,
  decide: decideDuress,
  deadlinesOf: duressDeadlines,
  payloadOf: (event, world) => ({ duress: presentDuress(event, world) }),
  announce,
});

export async function requireDuress(
  { db, siteId }: Scope,
  id: string
): Promise<DuressRecord> {
  return found(await duressStore.find(db, siteId, id), "duress_alert");
}

export async function changeDuress(
  tx: Tx,
  id: string,
  change: DuressChange
): Promise<void> {
  await applyToDuress(tx, await requireDuress(tx, id), change);
}
