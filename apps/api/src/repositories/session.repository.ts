import type { Db } from "../db/tables";
import type { SessionRecord } from "../rules/engine/records";
import { recordStore } from "./record-store";

export const sessionStore = recordStore<SessionRecord>("sessions", {});

export function findLiveSession(db: Db, tokenHash: string) {
  return db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select([
      "sessions.id",
      "sessions.siteId",
      "userId",
      "lastSeenAt",
      "isLead",
      "isAdmin",
    ])
    .where("tokenHash", "=", tokenHash)
    .where("endedBy", "is", null)
    .executeTakeFirst();
}

export function findSessionBy(
  db: Db,
  field: "tokenHash" | "ticketHash",
  hash: string
): Promise<SessionRecord | undefined> {
  return db
    .selectFrom("sessions")
    .selectAll()
    .where(field, "=", hash)
    .executeTakeFirst();
}

const liveSessions = (db: Db, siteId: string) =>
  db
    .selectFrom("sessions")
    .where("siteId", "=", siteId)
    .where("endedBy", "is", null);

export function liveSessionsOf(
  db: Db,
  siteId: string,
  userId: string
): Promise<SessionRecord[]> {
  return liveSessions(db, siteId)
    .selectAll()
    .where("userId", "=", userId)
    .execute();
}

export async function signedInUserIds(
  db: Db,
  siteId: string
): Promise<string[]> {
  return (
    await liveSessions(db, siteId).select("userId").distinct().execute()
  ).map((row) => row.userId);
}

export async function touchSession(
  db: Db,
  id: string,
  lastSeenAt: number
): Promise<void> {
  await db
    .updateTable("sessions")
    .set({ lastSeenAt })
    .where("id", "=", id)
    .execute();
}

/** The tickets of sign-ins that had expired lose their reach along with the live ones. */
export async function markExpiredSessions(
  db: Db,
  userId: string,
  endedBy: SessionRecord["endedBy"]
): Promise<void> {
  await db
    .updateTable("sessions")
    .set({ endedBy })
    .where("userId", "=", userId)
    .where("endedBy", "=", "expired")
    .execute();
}
