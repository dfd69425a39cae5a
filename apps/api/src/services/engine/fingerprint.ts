import { digest } from "../../lib/secrets";
import { invalid } from "../../rules/refusal";
import type { Idempotency } from "./context";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

function leaveOutSecrets(
  this: Record<string, unknown>,
  field: string,
  value: unknown
): unknown {
  if (/password$/i.test(field)) return undefined;
  // Read from the parent, since a Buffer has already been turned into a list.
  const original = this[field];
  return original instanceof Uint8Array ? digest(original) : value;
}

/** Identifies a request by its parsed body, so that spacing and field order do not matter. */
export function fingerprintOf(
  method: string,
  path: string,
  body?: unknown
): string {
  return digest(JSON.stringify([method, path, body], leaveOutSecrets));
}

export function idempotencyOf(
  key: string,
  method: string,
  path: string,
  body: unknown
): Idempotency {
  if (!UUID.test(key)) throw invalid("Idempotency-Key", "request.key_not_uuid");
  return {
    key: key.toLowerCase(),
    fingerprint: fingerprintOf(method, path, body),
  };
}
