import type { Db } from "../db/tables";
import type {
  VoiceCallLogRecord,
  VoiceCallRecord,
} from "../rules/voice/voice-records";
import { recordStore, toRow } from "./record-store";

export const voiceCallStore = recordStore<VoiceCallRecord>("voiceCalls", {
  routing: "json",
});

export async function liveVoiceCalls(
  db: Db,
  siteId: string
): Promise<VoiceCallRecord[]> {
  const rows = await db
    .selectFrom("voiceCalls")
    .selectAll()
    .where("siteId", "=", siteId)
    .where("endedAt", "is", null)
    .execute();
  return rows.map(voiceCallStore.fromRow);
}

export async function insertVoiceCallLog(
  db: Db,
  lines: VoiceCallLogRecord[]
): Promise<void> {
  if (lines.length > 0)
    await db.insertInto("callLog").values(lines.map(toRow)).execute();
}

export async function markVoiceCallMissed(
  db: Db,
  { id, callerId }: VoiceCallRecord
): Promise<void> {
  await db
    .updateTable("callLog")
    .set({ isUnseenMiss: 1 })
    .where("callId", "=", id)
    .where("userId", "!=", callerId)
    .execute();
}

export async function markMissesSeen(db: Db, userId: string): Promise<void> {
  await db
    .updateTable("callLog")
    .set({ isUnseenMiss: 0 })
    .where("userId", "=", userId)
    .where("isUnseenMiss", "=", 1)
    .execute();
}

export async function countUnseenMisses(
  db: Db,
  userId: string
): Promise<number> {
  const { count } = await db
    .selectFrom("callLog")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("userId", "=", userId)
    .where("isUnseenMiss", "=", 1)
    .executeTakeFirstOrThrow();
  return count;
}

/** Newest first. */
export async function voiceCallLogPage(
  db: Db,
  userId: string,
  before: number,
  limit: number
): Promise<(VoiceCallRecord & { position: number })[]> {
  const rows = await db
    .selectFrom("callLog")
    .innerJoin("voiceCalls", "voiceCalls.id", "callLog.callId")
    .selectAll("voiceCalls")
    .select("callLog.id as position")
    .where("userId", "=", userId)
    .where("callLog.id", "<", before)
    .orderBy("callLog.id", "desc")
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    ...voiceCallStore.fromRow(row),
    position: row.position,
  }));
}
