import type { Db } from "../db/tables";
import type { Lapses } from "../rules/shifts/lapses.rules";

export async function findLapses(db: Db, siteId: string): Promise<Lapses> {
  const row = await db
    .selectFrom("coverageLapses")
    .select("lapses")
    .where("siteId", "=", siteId)
    .executeTakeFirst();
  return row ? (JSON.parse(row.lapses) as Lapses) : {};
}

export async function saveLapses(
  db: Db,
  siteId: string,
  byRoom: Lapses
): Promise<void> {
  const lapses = JSON.stringify(byRoom);
  await db
    .insertInto("coverageLapses")
    .values({ siteId, lapses })
    .onConflict((clash) => clash.column("siteId").doUpdateSet({ lapses }))
    .execute();
}

export async function allSiteIds(db: Db): Promise<string[]> {
  const sites = await db.selectFrom("sites").select("id").execute();
  return sites.map(({ id }) => id);
}
