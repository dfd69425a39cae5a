import type { Message, MessageDraft } from "@nurse-call/models";
import { api as unkeyed, unwrap } from "@/services/api/api";
import { keptKeys } from "@/services/api/idempotency-keys";
import { MESSAGE_QUERIES } from "@/services/api/query-keys";
import type { Write } from "@/services/api/useWrite";

export type Recipients = { threadId: string } | { toUserIds: string[] };

export const sendMessage: Write<
  Recipients & MessageDraft & { roomId?: string },
  Message
> = {
  send: (json, { api }) => unwrap(api.messages.$post({ json })),
  refreshes: MESSAGE_QUERIES,
  // A draft outlives its screen, and so must its key.
  keys: keptKeys(),
};

export function editMessage(id: string): Write<{ text: string }> {
  return {
    send: (json, { api }) =>
      unwrap(api.messages[":id"].$patch({ param: { id }, json })),
    refreshes: MESSAGE_QUERIES,
  };
}

/** Nobody waits on it. If it is lost, the thread stays unread. */
export function markRead(id: string, position: number): void {
  unkeyed.threads[":id"].read
    .$post({ param: { id }, json: { position } })
    .catch(() => undefined);
}
