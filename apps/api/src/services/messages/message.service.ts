import {
  MESSAGE_EDIT_WITHIN_MS,
  roomCodeKey,
  type messageQuerySchema,
  type NewMessage,
} from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import type { z } from "zod";
import {
  advanceReadMark,
  highestRecency,
  messagePage,
  messageStore,
  threadStore,
} from "../../repositories/message.repository";
import { conflict, forbidden, found } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import { ownWardOf } from "../../rules/voice/holders.rules";
import type { MessageRecord } from "../../rules/messages/message-records";
import { read, write, type Context } from "../engine/context";
import { pageDown } from "../engine/pagination";
import type { Scope } from "../engine/transaction";
import { roomTypedBy } from "../nurse-call/raising.service";
import {
  presentMessage,
  requireOwnThread,
  threadBetween,
} from "./thread.service";

/** A code that matches no room is kept, in upper case. */
function placeOf(
  userId: string,
  { roomId, roomCode }: NewMessage,
  world: World
): Pick<MessageRecord, "roomId" | "roomCode" | "wardId"> {
  const room = roomId
    ? found(world.directory.get("rooms", roomId), "room")
    : roomCode
      ? roomTypedBy(userId, roomCode, world)
      : undefined;
  if (room)
    return { roomId: room.id, roomCode: room.code, wardId: room.wardId };
  return {
    roomId: null,
    roomCode: roomCode ? roomCodeKey(roomCode) : null,
    wardId: ownWardOf(userId, world),
  };
}

async function requireMessage({ db, siteId }: Scope, id: string) {
  return found(await messageStore.find(db, siteId, id), "message");
}

async function answerWithMessage(scope: Scope, id: string) {
  return presentMessage(await requireMessage(scope, id), scope.world);
}

export function sendMessage(context: Context, draft: NewMessage) {
  const { userId } = context.caller;
  return write(
    context,
    async (tx) => {
      const { db, world } = tx;
      const thread = draft.threadId
        ? await requireOwnThread(tx, userId, draft.threadId)
        : await threadBetween(tx, userId, draft.toUserIds ?? []);
      const hasReader = thread.participantIds.some(
        (id) => id !== userId && world.directory.getActive("users", id)
      );
      if (!hasReader) throw conflict("no_reader", "message.no_reader");

      const position = thread.lastPosition + 1;
      const message: MessageRecord = {
        ...placeOf(userId, draft, world),
        id: randomUUID(),
        siteId: tx.siteId,
        threadId: thread.id,
        position,
        fromUserId: userId,
        text: draft.text,
        createdAt: tx.now,
        editedAt: null,
      };
      await messageStore.insert(db, message);
      await threadStore.update(db, thread, {
        ...thread,
        lastPosition: position,
        recency: (await highestRecency(db, tx.siteId)) + 1,
      });
      await advanceReadMark(db, {
        userId,
        threadId: thread.id,
        readPosition: position,
      });
      tx.audit("message", message.id, "sent", { roomCode: message.roomCode });
      tx.publish(thread.participantIds, {
        type: "message.new",
        message: presentMessage(message, world),
      });
      return message.id;
    },
    answerWithMessage
  );
}

export function editMessage(context: Context, id: string, text: string) {
  const { userId } = context.caller;
  return write(
    context,
    async (tx) => {
      const message = await requireMessage(tx, id);
      if (message.fromUserId !== userId) throw forbidden("message.not_yours");
      if (tx.now - message.createdAt > MESSAGE_EDIT_WITHIN_MS)
        throw conflict("too_late", "message.too_late_to_edit");
      if (text === message.text) return id;

      const { participantIds } = await requireOwnThread(
        tx,
        userId,
        message.threadId
      );
      await messageStore.update(tx.db, message, {
        ...message,
        text,
        editedAt: tx.now,
      });
      tx.audit("message", id, "edited", {
        originalText: message.text,
        participantIds,
      });
      tx.markStale("talk", participantIds);
      return id;
    },
    answerWithMessage
  );
}

/** Newest first. */
export async function listMessages(
  context: Context,
  query: z.output<typeof messageQuerySchema>
) {
  const scope = await read(context);
  await requireOwnThread(scope, context.caller.userId, query.threadId);
  return pageDown(query, {
    load: (before, limit) =>
      messagePage(scope.db, query.threadId, before, limit),
    numberOf: ({ position }) => position,
    present: (message) => presentMessage(message, scope.world),
  });
}
