import { z } from "zod";
import {
  idListSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  personSchema,
  requiredTextSchema,
} from "./common.schema";
import { roomCodeSchema } from "./directory.schema";
import { coded } from "./phrases/phrase";

export const MESSAGE_MAX_LENGTH = 500;
export const MESSAGE_MAX_RECIPIENTS = 20;
export const MESSAGE_EDIT_WITHIN_MS = 120_000;

export const editMessageSchema = z.object({
  text: requiredTextSchema("message", MESSAGE_MAX_LENGTH),
});

/** What the composer holds. A blank room is no room. */
export const messageDraftSchema = editMessageSchema.extend({
  roomCode: z
    .string(coded("field.room_missing"))
    .trim()
    .transform((code) => (code === "" ? null : code))
    .pipe(roomCodeSchema.nullable())
    .nullish(),
});
export type MessageDraft = z.output<typeof messageDraftSchema>;

export const newMessageSchema = messageDraftSchema
  .extend({
    threadId: idSchema.nullish(),
    toUserIds: idListSchema(MESSAGE_MAX_RECIPIENTS).nullish(),
    /** In place of `roomCode`, where more than one ward has that code. */
    roomId: idSchema.nullish(),
  })
  .refine(({ threadId, toUserIds }) => !threadId !== !toUserIds, {
    path: ["toUserIds"],
    error: coded("field.thread_or_people"),
  });
export type NewMessage = z.output<typeof newMessageSchema>;

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  /** Counts from 1 in each thread. */
  position: z.number(),
  fromUserId: z.string(),
  fromName: z.string(),
  text: z.string(),
  roomCode: z.string().nullable(),
  roomId: z.string().nullable(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
});
export type Message = z.output<typeof messageSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  threadId: idSchema,
});

export const threadSchema = z.object({
  id: z.string(),
  participants: z.array(personSchema),
  lastMessage: messageSchema,
  unreadCount: z.number(),
});
export type Thread = z.output<typeof threadSchema>;

/** The last message that the reader was shown. */
export const readThreadSchema = z.object({ position: z.int().min(1) });
