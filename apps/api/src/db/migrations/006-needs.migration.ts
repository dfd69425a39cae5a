import { sql, type Kysely } from "kysely";
import { defineIndex } from "../schema-builder";

export async function addNeeds(db: Kysely<unknown>): Promise<void> {
  const calls = () => db.schema.alterTable("nurseCalls");
  await calls().addColumn("pressedAgainAt", "bigint").execute();
  await calls().addColumn("helpAskedAt", "bigint").execute();
  const latest = sql`select max(at) from "auditEvents" where "entityId" = "nurseCalls".id`;
  await sql`update "nurseCalls" set
    "pressedAgainAt" = (${latest} and action = 'pressed_again'),
    "helpAskedAt" = (${latest} and action in ('escalated', 'repeated') and "actorId" is not null)
    where "completedAt" is null`.execute(db);
  await defineIndex(
    db,
    "nurseCalls",
    ["callPointId", "completedAt"],
    "_unanswered"
  )
    .where(sql.ref("acceptedAt"), "is", null)
    .execute();

  await db.schema.alterTable("occupants").addColumn("former", "text").execute();
}
