import { toIso } from "@nurse-call/models";
import { isDeepStrictEqual } from "node:util";
import { rosterEntryStore } from "../../repositories/roster.repository";
import type { RosterEntryRecord } from "../../rules/roster/roster-entry-record";
import { record, type Keeping } from "../engine/recording";
import type { Scope, Tx } from "../engine/transaction";

const rosterEntries: Keeping<RosterEntryRecord> = {
  entityType: "roster_entry",
  store: rosterEntryStore,
  deadlinesOf: () => ({}),
};

/** Undefined for one that has been taken off the roster too. */
export async function findEntry(
  { db, siteId }: Scope,
  id: string | null
): Promise<RosterEntryRecord | undefined> {
  const entry = id ? await rosterEntryStore.find(db, siteId, id) : undefined;
  return entry?.active ? entry : undefined;
}

export async function saveEntry(
  tx: Tx,
  before: RosterEntryRecord | null,
  after: RosterEntryRecord
): Promise<void> {
  if (isDeepStrictEqual(before, after)) return;
  const { userId, label, roomIds, roleIds } = after;
  const details = {
    ...{ userId, label, roomIds, roleIds },
    startsAt: toIso(after.startsAt),
    endsAt: toIso(after.endsAt),
  };
  const action = !before ? "planned" : after.active ? "replanned" : "unplanned";
  await record(tx, rosterEntries, {
    before,
    after,
    audit: [{ action, details }],
  });
  tx.markStale("shifts", [userId, ...tx.world.directory.supervisorIds]);
}
