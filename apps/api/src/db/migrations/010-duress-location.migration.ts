import type { Kysely } from "kysely";

/** Earlier events keep only their text, and read as they did. */
export async function addDuressLocationParts(
  db: Kysely<unknown>
): Promise<void> {
  await db.schema
    .alterTable("duressEvents")
    .addColumn("locationParts", "text")
    .execute();
}
