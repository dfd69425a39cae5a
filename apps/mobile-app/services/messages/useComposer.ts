import { zodResolver } from "@hookform/resolvers/zod";
import { newIdempotencyKey } from "@nurse-call/api-client";
import {
  messageDraftSchema,
  type Message,
  type MessageDraft,
} from "@nurse-call/models";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { showFormError } from "@/lib/errors";
import { api, ApiError, unwrap } from "@/services/api/api";
import { refetch } from "@/services/api/query-client";
import { MESSAGE_QUERIES } from "@/services/api/query-keys";
import { keepDraft, useDrafts } from "./drafts.store";

export type Recipients = { threadId: string } | { toUserIds: string[] };

const BLANK = { text: "", roomCode: "" };

let lastAttempt: { body: string; key: string } | undefined;

/** Sending the same thing again after a lost answer must not post it twice. */
async function send(
  json: Recipients & MessageDraft & { roomId?: string }
): Promise<Message> {
  const body = JSON.stringify(json);
  if (lastAttempt?.body !== body)
    lastAttempt = { body, key: newIdempotencyKey() };
  const headers = { "Idempotency-Key": lastAttempt.key };
  const message = await unwrap(api.messages.$post({ json }, { headers }));
  lastAttempt = undefined;
  refetch(MESSAGE_QUERIES);
  return message;
}

export function useComposer(
  to: Recipients,
  onSent: (message: Message) => void
) {
  const draftKey = "threadId" in to ? to.threadId : "new";
  const form = useForm({
    resolver: zodResolver(messageDraftSchema),
    defaultValues: useDrafts.getState().drafts[draftKey] ?? BLANK,
  });
  /** The rooms of different wards that the typed code could mean. */
  const [roomChoices, setRoomChoices] = useState<string[]>([]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values: { text, roomCode } }) =>
          keepDraft(draftKey, { text, roomCode: roomCode ?? "" }),
      }),
    [form, draftKey]
  );

  const submit = (roomId?: string) => {
    setRoomChoices([]);
    const typed = form.getValues("text");
    void form.handleSubmit(async (draft) => {
      try {
        const message = await send({ ...to, ...draft, roomId });
        // Whatever was typed while it was on its way stays.
        const now = form.getValues("text");
        const text = now.startsWith(typed) ? now.slice(typed.length) : now;
        form.reset({ ...BLANK, text });
        keepDraft(draftKey, { ...BLANK, text });
        onSent(message);
      } catch (error) {
        if (error instanceof ApiError && error.body.roomIds)
          setRoomChoices(error.body.roomIds);
        else showFormError(form, error);
      }
    })();
  };

  return { form, submit, roomChoices, dropChoices: () => setRoomChoices([]) };
}
