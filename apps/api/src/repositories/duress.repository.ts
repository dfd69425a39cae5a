import type { Db } from "../db/tables";
import type { DuressRecord } from "../rules/duress/duress-record";
import type { WhereaboutsRecord } from "../rules/engine/records";
import { recordStore } from "./record-store";

export const duressStore = recordStore<DuressRecord>("duressEvents", {
  isTest: "boolean",
  locationParts: "json",
  responderIds: "json",
  routing: "json",
});

/** Oldest first. */
export async function unfinishedDuress(
  db: Db,
  siteId: string,
  raisedBy?: string
): Promise<DuressRecord[]> {
  const ofSite = db
    .selectFrom("duressEvents")
    .selectAll()
    .where("siteId", "=", siteId)
    .where("resolvedAt", "is", null);
  const rows = await (
    raisedBy === undefined ? ofSite : ofSite.where("raisedBy", "=", raisedBy)
  ).execute();
  return rows
    .map(duressStore.fromRow)
    .sort((a, b) => a.createdAt - b.createdAt);
}

export async function duressVersion(db: Db, id: string): Promise<number> {
  const { version } = await db
    .selectFrom("duressEvents")
    .select("version")
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return version;
}

export function findWhereabouts(
  db: Db,
  userId: string
): Promise<WhereaboutsRecord | undefined> {
  return db
    .selectFrom("whereabouts")
    .selectAll()
    .where("userId", "=", userId)
    .executeTakeFirst();
}

export async function saveWhereabouts(
  db: Db,
  whereabouts: WhereaboutsRecord
): Promise<void> {
  await db
    .insertInto("whereabouts")
    .values(whereabouts)
    .onConflict((clash) => clash.column("userId").doUpdateSet(whereabouts))
    .execute();
}
