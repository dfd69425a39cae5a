import type { Db } from "../db/tables";
import type { VoicemailRecord } from "../rules/voice/voice-records";
import { recordStore } from "./record-store";

export const voicemailStore = recordStore<VoicemailRecord>("voicemails", {
  played: "boolean",
});

export async function insertAudio(
  db: Db,
  id: string,
  bytes: Uint8Array
): Promise<void> {
  await db
    .insertInto("voicemailAudio")
    .values({ id, bytes: Buffer.from(bytes) })
    .execute();
}

export async function readAudio(db: Db, id: string): Promise<Buffer> {
  const { bytes } = await db
    .selectFrom("voicemailAudio")
    .select("bytes")
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return bytes;
}

/** Newest first. */
export async function inboxPage(
  db: Db,
  userId: string,
  before: number,
  limit: number
): Promise<VoicemailRecord[]> {
  const rows = await db
    .selectFrom("voicemails")
    .selectAll()
    .where("toUserId", "=", userId)
    .where("position", "<", before)
    .orderBy("position", "desc")
    .limit(limit)
    .execute();
  return rows.map(voicemailStore.fromRow);
}

export async function lastInboxPosition(
  db: Db,
  userId: string
): Promise<number> {
  const { last } = await db
    .selectFrom("voicemails")
    .select(({ fn }) => fn.max<number | null>("position").as("last"))
    .where("toUserId", "=", userId)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

export async function countUnplayed(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom("voicemails")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("toUserId", "=", userId)
    .where("played", "=", 0)
    .executeTakeFirstOrThrow();
  return count;
}
