import { sql } from "kysely";
import type { Db } from "../db/tables";
import type {
  MessageRecord,
  ReadMarkRecord,
  ThreadRecord,
} from "../rules/messages/message-records";
import { recordStore } from "./record-store";

export const messageStore = recordStore<MessageRecord>("messages", {});
export const threadStore = recordStore<ThreadRecord>("threads", {
  participantIds: "json",
});

export interface ThreadSummary extends ThreadRecord {
  unreadCount: number;
  lastMessage: MessageRecord;
}

const UNREAD = sql<number>`"lastPosition" - "readPosition"`;

function threadsOf(db: Db, userId: string) {
  return db
    .selectFrom("readMarks")
    .innerJoin("threads", "threads.id", "readMarks.threadId")
    .where("userId", "=", userId);
}

export async function findThreadByKey(
  db: Db,
  participantsKey: string
): Promise<ThreadRecord | undefined> {
  const [row] = await db
    .selectFrom("threads")
    .selectAll()
    .where("participantsKey", "=", participantsKey)
    .execute();
  return row && threadStore.fromRow(row);
}

export async function insertThread(
  db: Db,
  thread: ThreadRecord
): Promise<void> {
  await threadStore.insert(db, thread);
  const marks = thread.participantIds.map((userId) => ({
    userId,
    threadId: thread.id,
    readPosition: 0,
  }));
  await db.insertInto("readMarks").values(marks).execute();
}

export async function highestRecency(db: Db, siteId: string): Promise<number> {
  const { highest } = await db
    .selectFrom("threads")
    .select(({ fn }) => fn.max<number | null>("recency").as("highest"))
    .where("siteId", "=", siteId)
    .executeTakeFirstOrThrow();
  return highest ?? 0;
}

/** A mark never moves back. */
export async function advanceReadMark(
  db: Db,
  { userId, threadId, readPosition }: ReadMarkRecord
): Promise<void> {
  await db
    .updateTable("readMarks")
    .set({ readPosition })
    .where("userId", "=", userId)
    .where("threadId", "=", threadId)
    .where("readPosition", "<", readPosition)
    .execute();
}

export async function countUnreadMessages(
  db: Db,
  userId: string
): Promise<number> {
  const { count } = await threadsOf(db, userId)
    .select(({ fn }) => fn.sum<number | null>(UNREAD).as("count"))
    .executeTakeFirstOrThrow();
  return count ?? 0;
}

/** One of a person's threads, or a page of them with the latest first. */
export async function threadSummaries(
  db: Db,
  userId: string,
  which: { id: string } | { before: number; limit: number }
): Promise<ThreadSummary[]> {
  const own = threadsOf(db, userId)
    .innerJoin("messages", (join) =>
      join
        .onRef("messages.threadId", "=", "threads.id")
        .onRef("messages.position", "=", "threads.lastPosition")
    )
    .selectAll("messages")
    .select(["participantIds", "participantsKey", "lastPosition", "recency"])
    .select(UNREAD.as("unreadCount"));
  const rows = await (
    "id" in which
      ? own.where("threads.id", "=", which.id)
      : own
          .where("recency", "<", which.before)
          .orderBy("recency", "desc")
          .limit(which.limit)
  ).execute();
  return rows.map((row) => ({
    ...threadStore.fromRow({ ...row, id: row.threadId }),
    unreadCount: row.unreadCount,
    lastMessage: row,
  }));
}

/** Newest first. */
export function messagePage(
  db: Db,
  threadId: string,
  before: number,
  limit: number
): Promise<MessageRecord[]> {
  return db
    .selectFrom("messages")
    .selectAll()
    .where("threadId", "=", threadId)
    .where("position", "<", before)
    .orderBy("position", "desc")
    .limit(limit)
    .execute();
}
