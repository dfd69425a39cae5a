import type {
  messageSchema,
  PageQuery,
  threadSchema,
} from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import type { z } from "zod";
import { digest } from "../../lib/secrets";
import {
  advanceReadMark,
  findThreadByKey,
  insertThread,
  threadStore,
  threadSummaries,
  type ThreadSummary,
} from "../../repositories/message.repository";
import { forbidden, found, invalid } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import { union } from "../../rules/sets";
import type {
  MessageRecord,
  ThreadRecord,
} from "../../rules/messages/message-records";
import { read, write, type Context } from "../engine/context";
import { pageDown } from "../engine/pagination";
import type { Scope, Tx } from "../engine/transaction";

export function presentMessage(
  message: MessageRecord,
  { directory }: World
): z.input<typeof messageSchema> {
  const fromName = directory.person(message.fromUserId).displayName;
  return { ...message, fromName };
}

function presentThread(
  thread: ThreadSummary,
  world: World
): z.input<typeof threadSchema> {
  return {
    ...thread,
    participants: thread.participantIds.map((id) => world.directory.person(id)),
    lastMessage: presentMessage(thread.lastMessage, world),
  };
}

export async function requireOwnThread(
  { db, siteId }: Scope,
  userId: string,
  id: string
): Promise<ThreadRecord> {
  const thread = found(await threadStore.find(db, siteId, id), "conversation");
  if (!thread.participantIds.includes(userId))
    throw forbidden("message.not_in_thread");
  return thread;
}

/** The thread that these people already share, or else a new one. */
export async function threadBetween(
  tx: Tx,
  senderId: string,
  toUserIds: string[]
): Promise<ThreadRecord> {
  const participantIds = union([senderId], toUserIds).sort();
  if (participantIds.length < 2)
    throw invalid("toUserIds", "message.no_recipient");
  for (const id of toUserIds) {
    const user = found(tx.world.directory.get("users", id), "person");
    if (!user.active)
      throw invalid("toUserIds", "directory.no_longer_active", {
        name: user.displayName,
      });
  }
  const participantsKey = digest(participantIds.join());
  const shared = await findThreadByKey(tx.db, participantsKey);
  if (shared) return shared;

  const thread = {
    id: randomUUID(),
    siteId: tx.siteId,
    participantIds,
    participantsKey,
    lastPosition: 0,
    recency: 0,
  };
  await insertThread(tx.db, thread);
  return thread;
}

export async function listThreads(context: Context, query: PageQuery) {
  const { db, world } = await read(context);
  return pageDown(query, {
    load: (before, limit) =>
      threadSummaries(db, context.caller.userId, { before, limit }),
    numberOf: ({ recency }) => recency,
    present: (thread) => presentThread(thread, world),
  });
}

async function summarise(scope: Scope, userId: string, id: string) {
  await requireOwnThread(scope, userId, id);
  const [summary] = await threadSummaries(scope.db, userId, { id });
  return presentThread(found(summary, "conversation"), scope.world);
}

export async function describeThread(context: Context, id: string) {
  return summarise(await read(context), context.caller.userId, id);
}

export function readThread(context: Context, id: string, position: number) {
  const { userId } = context.caller;
  return write(
    context,
    async (tx) => {
      const { lastPosition } = await requireOwnThread(tx, userId, id);
      await advanceReadMark(tx.db, {
        userId,
        threadId: id,
        readPosition: Math.min(position, lastPosition),
      });
      tx.markStale("talk", [userId]);
      return id;
    },
    (scope) => summarise(scope, userId, id)
  );
}
