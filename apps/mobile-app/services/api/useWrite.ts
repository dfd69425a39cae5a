import { isTransient } from "@nurse-call/api-client";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { showFormError } from "@/lib/errors";
import { toastError } from "@/lib/toast-error";
import { apiKeyedBy, type Api } from "./api";
import { changedFields, type Changes } from "./changed-fields";
import { keptKeys, type IdempotencyKeys } from "./idempotency-keys";
import { refetch } from "./query-client";
import type { QueryKey } from "./query-keys";

interface Submission<Input> {
  /** Sends each request with this submission's idempotency key for it. */
  api: Api;
  /** All that an edit may send, so that a form left open cannot undo a colleague's work. */
  changed: Changes<Input>;
}

/** A change to the server, as a service describes it. */
export interface Write<Input = void, Answer = unknown> {
  send: (input: Input, submission: Submission<Input>) => Promise<Answer>;
  /** The socket says so too, but a list must show the change on a poor link as well. */
  refreshes?: readonly QueryKey[];
  /** Without it, keys are kept for as long as the caller is on screen. */
  keys?: IdempotencyKeys;
}

interface WriteOptions<Input, Answer> {
  /** The values that an editor opened on. */
  opened?: unknown;
  /** Runs even if the change has already taken its caller off the screen. */
  onDone?: (answer: Answer, input: Input) => void;
  /** In place of a toast. Null, if the caller shows `error` itself. */
  onError?: ((error: Error) => void) | null;
}

/** The one way to write beside the durable queue. It never waits for the link. */
export function useWrite<Input = void, Answer = unknown>(
  write: Write<Input, Answer>,
  {
    opened,
    onDone,
    onError = toastError,
  }: WriteOptions<NoInfer<Input>, NoInfer<Answer>> = {}
) {
  const [ownKeys] = useState(keptKeys);
  const { keys = ownKeys, refreshes = [] } = write;
  // The server may hold any of these, so a field that has been put back since must still be sent.
  const unanswered = useRef<Input[]>([]);

  return useMutation({
    mutationFn: (input: Input) =>
      write.send(input, {
        api: apiKeyedBy(keys.nextTry()),
        changed: changedFields(input, [opened, ...unanswered.current]),
      }),
    onSuccess(answer, input) {
      keys.forget();
      unanswered.current = [];
      onDone?.(answer, input);
    },
    onError(error, input) {
      if (opened && isTransient(error)) unanswered.current.push(input);
      onError?.(error);
    },
    onSettled: () => refetch(refreshes),
  });
}

/** `useWrite` for a form: it sends once the form is valid, and puts refusals beside their fields. */
export function useFormWrite<Values extends FieldValues, Output, Answer>(
  form: UseFormReturn<Values, unknown, Output>,
  write: Write<NoInfer<Output>, Answer>,
  onDone: (answer: Answer) => void
) {
  const { mutate, isPending } = useWrite(write, {
    opened: form.formState.defaultValues,
    onDone: (answer) => onDone(answer),
    onError: (error) => showFormError(form, error),
  });
  return {
    submit: () => void form.handleSubmit((values) => mutate(values))(),
    busy: isPending,
  };
}
