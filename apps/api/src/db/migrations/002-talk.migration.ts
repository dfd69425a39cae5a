import { sql, type Kysely } from "kysely";
import { addSequence, refuse, type DialectName } from "../dialect";
import { defineIndex, defineTable } from "../schema-builder";

const reported = { id: "text", siteId: ">sites", wardId: ">wards?" } as const;

async function createCalls(
  db: Kysely<unknown>,
  dialect: DialectName
): Promise<void> {
  await defineTable(db, "voiceCalls", {
    ...reported,
    version: "integer",
    callerId: ">users",
    targetType: "text",
    targetId: "text",
    targetName: "text",
    state: "text",
    ringingId: ">users?",
    answeredBy: ">users?",
    startedAt: "bigint",
    answeredAt: "bigint?",
    endedAt: "bigint?",
    endReason: "text?",
    routing: "text",
  }).execute();
  await defineIndex(db, "voiceCalls", ["siteId", "startedAt"]).execute();
  await defineIndex(db, "voiceCalls", ["siteId", "endedAt"], "_live")
    .where(sql.ref("endedAt"), "is", null)
    .execute();

  const callLog = defineTable(db, "callLog", {
    userId: ">users",
    callId: ">voiceCalls",
    isUnseenMiss: "integer",
  });
  await addSequence(callLog, dialect).execute();
  await defineIndex(db, "callLog", ["callId", "userId"]).unique().execute();
  await defineIndex(db, "callLog", ["userId", "id"]).execute();
  await defineIndex(db, "callLog", ["userId", "isUnseenMiss"]).execute();
}

async function createVoicemail(
  db: Kysely<unknown>,
  dialect: DialectName
): Promise<void> {
  await defineTable(db, "voicemails", {
    ...reported,
    callRecordId: ">voiceCalls",
    fromUserId: ">users",
    toUserId: ">users",
    position: "bigint",
    format: "text",
    durationSec: "integer",
    played: "integer",
    playedAt: "bigint?",
    createdAt: "bigint",
  }).execute();
  await defineIndex(db, "voicemails", ["siteId", "createdAt"]).execute();
  await defineIndex(db, "voicemails", ["callRecordId"]).unique().execute();
  await defineIndex(db, "voicemails", ["toUserId", "position"])
    .unique()
    .execute();
  await defineIndex(db, "voicemails", ["toUserId", "played"]).execute();
  await defineTable(db, "voicemailAudio", { id: ">voicemails" })
    .addColumn("bytes", dialect === "postgres" ? "bytea" : "blob", (column) =>
      column.notNull()
    )
    .execute();
}

async function createMessages(db: Kysely<unknown>): Promise<void> {
  await defineTable(db, "threads", {
    id: "text",
    siteId: ">sites",
    participantIds: "text",
    participantsKey: "text",
    lastPosition: "integer",
    recency: "bigint",
  }).execute();
  await defineIndex(db, "threads", ["participantsKey"]).unique().execute();
  await defineIndex(db, "threads", ["siteId", "recency"]).execute();
  await defineTable(db, "readMarks", {
    userId: ">users",
    threadId: ">threads",
    readPosition: "integer",
  }).execute();
  await defineIndex(db, "readMarks", ["userId", "threadId"]).unique().execute();

  await defineTable(db, "messages", {
    ...reported,
    threadId: ">threads",
    position: "bigint",
    fromUserId: ">users",
    text: "text",
    roomId: ">rooms?",
    roomCode: "text?",
    createdAt: "bigint",
    editedAt: "bigint?",
  }).execute();
  await defineIndex(db, "messages", ["siteId", "createdAt"]).execute();
  await defineIndex(db, "messages", ["threadId", "position"])
    .unique()
    .execute();
}

export async function createTalk(
  db: Kysely<unknown>,
  dialect: DialectName
): Promise<void> {
  await createCalls(db, dialect);
  await createVoicemail(db, dialect);
  await createMessages(db);

  const records = [
    "voiceCalls",
    "callLog",
    "voicemails",
    "voicemailAudio",
    "threads",
    "readMarks",
    "messages",
  ];
  for (const table of records) await refuse(db, dialect, table, "delete");
  await refuse(db, dialect, "voicemailAudio", "update");
}
