import type { Db } from "../db/tables";
import type { CodeRecord } from "../rules/engine/records";

export async function findPasswordHash(
  db: Db,
  userId: string
): Promise<string | undefined> {
  return (
    await db
      .selectFrom("passwords")
      .select("hash")
      .where("userId", "=", userId)
      .executeTakeFirst()
  )?.hash;
}

/** Null leaves the user with no password until they use a join code. */
export async function savePasswordHash(
  db: Db,
  userId: string,
  hash: string | null
): Promise<void> {
  await db.deleteFrom("passwords").where("userId", "=", userId).execute();
  if (hash !== null)
    await db.insertInto("passwords").values({ userId, hash }).execute();
}

/** A subject has one code for a purpose, so a new link cancels the last. */
export async function saveCode(db: Db, code: CodeRecord): Promise<void> {
  await db
    .insertInto("codes")
    .values(code)
    .onConflict((clash) =>
      clash.columns(["purpose", "subjectId"]).doUpdateSet(code)
    )
    .execute();
}

export function findCode(
  db: Db,
  purpose: CodeRecord["purpose"],
  codeHash: string
): Promise<CodeRecord | undefined> {
  return db
    .selectFrom("codes")
    .selectAll()
    .where("purpose", "=", purpose)
    .where("codeHash", "=", codeHash)
    .executeTakeFirst();
}

/** False if it had already gone. */
export async function removeCode(db: Db, codeHash: string): Promise<boolean> {
  return (
    (
      await db
        .deleteFrom("codes")
        .where("codeHash", "=", codeHash)
        .returning("codeHash")
        .execute()
    ).length > 0
  );
}

export async function removeCodesFor(db: Db, subjectId: string): Promise<void> {
  await db.deleteFrom("codes").where("subjectId", "=", subjectId).execute();
}
