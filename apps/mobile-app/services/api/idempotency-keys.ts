import { newIdempotencyKey } from "@nurse-call/api-client";

export interface IdempotencyKeys {
  /** Gives the key for each request of one try. */
  nextTry(): (request: string) => string;
  /** The submission has succeeded, so the same again is a new one. */
  forget(): void;
}

/** A request that is tried again keeps its key, so that a lost answer makes no duplicate. */
export function keptKeys(): IdempotencyKeys {
  let kept = new Map<string, string>();
  return {
    nextTry() {
      const used = new Map<string, string>();
      return (request) => {
        const known = kept.get(request);
        const key = known ?? newIdempotencyKey();
        used.set(request, key);
        // Once the values have changed, going back to earlier ones must act, and not replay.
        if (!known) kept = used;
        return key;
      };
    },
    forget() {
      kept = new Map();
    },
  };
}

/** For a write that must act at every tap. A replay does nothing, and answers null for a secret. */
export const FRESH_KEYS: IdempotencyKeys = {
  nextTry: () => newIdempotencyKey,
  forget: () => undefined,
};
