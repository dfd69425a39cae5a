import { sql, type Kysely } from "kysely";
import { defineIndex } from "../schema-builder";

export async function addDuties(db: Kysely<unknown>): Promise<void> {
  const roles = () => db.schema.alterTable("roles");
  await roles()
    .addColumn("firstFor", "text", (column) => column.notNull().defaultTo("[]"))
    .execute();
  for (const team of ["emergencyTeam", "duressTeam"])
    await roles()
      .addColumn(team, "integer", (column) => column.notNull().defaultTo(0))
      .execute();

  const calls = () => db.schema.alterTable("nurseCalls");
  await calls().addColumn("help", "text").execute();
  await calls().addColumn("arrivedAt", "bigint").execute();
  await defineIndex(db, "nurseCalls", ["siteId"], "_helped")
    .where(sql.ref("help"), "is not", null)
    .where(sql.ref("completedAt"), "is", null)
    .execute();
  await defineIndex(db, "nurseCalls", ["assigneeId", "completedAt"]).execute();

  // It still holds every column that a report's figures need.
  await db.schema.dropIndex("nurseCalls_reported").execute();
  await db.schema
    .createIndex("nurseCalls_reported")
    .on("nurseCalls")
    .columns([
      "siteId",
      "createdAt",
      "priority",
      "escalationLevel",
      "acceptedAt",
      "arrivedAt",
      "completedAt",
      "wardId",
    ])
    .execute();
}
