import {
  editMessageSchema,
  listOf,
  messageQuerySchema,
  messageSchema,
  newMessageSchema,
  pageQuerySchema,
  readThreadSchema,
  threadSchema,
} from "@nurse-call/models";
import {
  editMessage,
  listMessages,
  sendMessage,
} from "../services/messages/message.service";
import {
  describeThread,
  listThreads,
  readThread,
} from "../services/messages/thread.service";
import { endpoint } from "./endpoint";

export const messageController = {
  list: endpoint(
    {
      summary: "Read a thread's messages, newest first",
      query: messageQuerySchema,
      answer: listOf(messageSchema),
    },
    ({ context, query }) => listMessages(context, query)
  ),
  send: endpoint(
    {
      summary: "Send a message",
      body: newMessageSchema,
      answer: messageSchema,
      status: 201,
    },
    ({ context, body }) => sendMessage(context, body)
  ),
  edit: endpoint(
    {
      summary: "Edit one's own message within 2 minutes",
      body: editMessageSchema,
      answer: messageSchema,
    },
    ({ context, id, body }) => editMessage(context, id, body.text)
  ),
  listThreads: endpoint(
    {
      summary: "List the caller's threads, latest first",
      query: pageQuerySchema,
      answer: listOf(threadSchema),
    },
    ({ context, query }) => listThreads(context, query)
  ),
  getThread: endpoint(
    { summary: "Read one thread's summary", answer: threadSchema },
    ({ context, id }) => describeThread(context, id)
  ),
  readThread: endpoint(
    {
      summary: "Mark a thread as read up to a message",
      body: readThreadSchema,
      answer: threadSchema,
    },
    ({ context, id, body }) => readThread(context, id, body.position)
  ),
};
