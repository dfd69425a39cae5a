import type { ErrorBody } from "@nurse-call/models";

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429;

type Extras = Omit<ErrorBody, "code" | "message">;

/** A request that is turned down. Its message is shown to the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
    readonly extras: Extras = {}
  ) {
    super(message);
  }
}

export function invalid(
  field: string,
  message: string,
  code = "invalid"
): Refusal {
  return new Refusal(400, code, message, { fields: { [field]: message } });
}

export function notSignedIn(): Refusal {
  return new Refusal(401, "not_signed_in", "Sign in again to continue.");
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, "forbidden", message);
}

export function notFound(what: string): Refusal {
  return new Refusal(404, "not_found", `That ${what} was not found.`);
}

export function conflict(
  code: string,
  message: string,
  extras?: Extras
): Refusal {
  return new Refusal(409, code, message, extras);
}

export function found<Value>(
  value: Value | null | undefined,
  what: string
): Value {
  if (value === null || value === undefined) throw notFound(what);
  return value;
}
