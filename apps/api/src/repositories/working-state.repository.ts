import type { Db } from "../db/tables";

export async function writeProbe(db: Db, filler: string): Promise<void> {
  await db
    .insertInto("probes")
    .values({ id: "health", filler })
    .onConflict((clash) => clash.column("id").doUpdateSet({ filler }))
    .execute();
}

/** Each of these removes at most `limit` rows, and says how many it did. */
export async function removeIdempotencyKeys(
  db: Db,
  before: number,
  limit: number
): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom("idempotencyKeys")
    .where((eb) =>
      eb(
        eb.refTuple("callerId", "key"),
        "in",
        eb
          .selectFrom("idempotencyKeys")
          .select(["callerId", "key"])
          .where("createdAt", "<", before)
          .limit(limit)
          .$asTuple("callerId", "key")
      )
    )
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

export async function removeEndedSessions(
  db: Db,
  before: number,
  limit: number
): Promise<number> {
  const ended = db
    .selectFrom("sessions")
    .select("id")
    .where("lastSeenAt", "<", before)
    .where("endedBy", "is not", null)
    .limit(limit);
  const { numDeletedRows } = await db
    .deleteFrom("sessions")
    .where("id", "in", ended)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

export async function removeExpiredCodes(db: Db, now: number): Promise<void> {
  await db.deleteFrom("codes").where("expiresAt", "<", now).execute();
}

/**
 * Removes the keys with this fingerprint from about `limit` keys that were stored after `after`.
 * It gives the time to go on from, or null at the end.
 */
export async function sweepIdempotencyKeys(
  db: Db,
  fingerprint: string,
  after: number,
  limit: number
): Promise<number | null> {
  const next = await db
    .selectFrom("idempotencyKeys")
    .select("createdAt")
    .where("createdAt", ">", after)
    .orderBy("createdAt")
    .limit(limit)
    .execute();
  const until = next.at(-1)?.createdAt;
  if (until === undefined) return null;
  await db
    .deleteFrom("idempotencyKeys")
    .where("createdAt", ">", after)
    .where("createdAt", "<=", until)
    .where("fingerprint", "=", fingerprint)
    .execute();
  return next.length < limit ? null : until;
}
