import type { Kysely } from "kysely";

export async function addDuressPressTime(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable("duressEvents")
    .addColumn("pressedAt", "bigint")
    .execute();
}
