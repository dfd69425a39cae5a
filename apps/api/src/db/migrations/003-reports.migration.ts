import { sql, type Kysely } from "kysely";
import { defineIndex } from "../schema-builder";

export async function createReportIndexes(db: Kysely<unknown>): Promise<void> {
  // It holds every column that the figures need, so that they never read the wide rows.
  await db.schema
    .createIndex("nurseCalls_reported")
    .on("nurseCalls")
    .columns([
      "siteId",
      "createdAt",
      "priority",
      "escalationLevel",
      "acceptedAt",
      "completedAt",
      "wardId",
    ])
    .execute();
  await defineIndex(db, "duressEvents", ["siteId", "createdAt"]).execute();
  await defineIndex(db, "auditEvents", ["entityId"], "_corrections")
    .where(sql.ref("action"), "=", "corrected")
    .execute();
}
