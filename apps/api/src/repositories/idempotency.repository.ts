import type { Db } from "../db/tables";
import type { IdempotencyRecord } from "../rules/engine/records";

export function findIdempotencyKey(
  db: Db,
  callerId: string,
  key: string
): Promise<IdempotencyRecord | undefined> {
  return db
    .selectFrom("idempotencyKeys")
    .selectAll()
    .where("callerId", "=", callerId)
    .where("key", "=", key)
    .executeTakeFirst();
}

export async function insertIdempotencyKey(
  db: Db,
  record: IdempotencyRecord
): Promise<void> {
  await db.insertInto("idempotencyKeys").values(record).execute();
}
