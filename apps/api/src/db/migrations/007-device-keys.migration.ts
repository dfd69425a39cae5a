import { sql, type Kysely } from "kysely";

/** A heartbeat can go unwatched, and a device that is out of use loses the key that it was left with. */
export async function retireDeviceKeys(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable("devices")
    .addColumn("watched", "integer", (column) => column.notNull().defaultTo(1))
    .execute();
  await sql`update devices set ${sql.ref("keyHash")} = 'revoked:' || id where active = 0`.execute(
    db
  );
}
