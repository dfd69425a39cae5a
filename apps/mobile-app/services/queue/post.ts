import type { QueuedAction } from "@nurse-call/models";
import type { z } from "zod";
import { apiFetch, UnreachableError, unwrap } from "@/services/api/api";

/** Sends a saved POST. Only the expected record counts as done: a Wi-Fi portal also answers 200. */
export async function post<Answer>(
  { path, body, idempotencyKey }: QueuedAction,
  schema: z.ZodType<Answer>
): Promise<Answer> {
  const answer = schema.safeParse(
    await unwrap(
      apiFetch(path, {
        method: "POST",
        headers: {
          "Content-Type": "application/json",
          "Idempotency-Key": idempotencyKey,
        },
        body: JSON.stringify(body),
      })
    )
  );
  if (!answer.success) throw new UnreachableError(answer.error);
  return answer.data;
}
