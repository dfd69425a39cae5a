import { zodResolver } from "@hookform/resolvers/zod";
import { messageDraftSchema, type Message } from "@nurse-call/models";
import { useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { showFormError } from "@/lib/errors";
import { ApiError } from "@/services/api/api";
import { useWrite } from "@/services/api/useWrite";
import { keepDraft, useDrafts } from "./drafts.store";
import { sendMessage, type Recipients } from "./message-writes";

const BLANK = { text: "", roomCode: "" };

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

  const typedAtSend = useRef("");
  const send = useWrite(sendMessage, {
    onDone(message) {
      // Whatever was typed while it was on its way stays.
      const typed = typedAtSend.current;
      const now = form.getValues("text");
      const text = now.startsWith(typed) ? now.slice(typed.length) : now;
      form.reset({ ...BLANK, text });
      keepDraft(draftKey, { ...BLANK, text });
      onSent(message);
    },
    onError(error) {
      if (error instanceof ApiError && error.body.roomIds)
        setRoomChoices(error.body.roomIds);
      else showFormError(form, error);
    },
  });

  const submit = (roomId?: string) => {
    setRoomChoices([]);
    typedAtSend.current = form.getValues("text");
    void form.handleSubmit((draft) =>
      send.mutate({ ...to, ...draft, roomId })
    )();
  };

  return {
    form,
    submit,
    busy: send.isPending,
    roomChoices,
    dropChoices: () => setRoomChoices([]),
  };
}
