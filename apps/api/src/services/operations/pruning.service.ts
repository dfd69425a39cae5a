import { milliseconds } from "date-fns/milliseconds";
import { setTimeout as wait } from "node:timers/promises";
import {
  removeEndedSessions,
  removeExpiredCodes,
  removeIdempotencyKeys,
  sweepIdempotencyKeys,
} from "../../repositories/working-state.repository";
import type { Engine } from "../engine/engine";
import { fingerprintOf } from "../engine/fingerprint";

// A phone can lie in a drawer for months with a sign-out ticket and unsent actions.
const KEEP_SIGN_INS_MS = milliseconds({ days: 180 });
// Longer than the tickets, so that no ticket can repeat an action whose key has gone.
const KEEP_KEYS_MS = milliseconds({ days: 365 });
const BATCH_SIZE = 200;
const BREATHER_MS = 20;

/** Removes working state that nothing can use any more, a little at a time. It touches no record. */
export async function prune(
  { db, clock }: Engine,
  signal?: AbortSignal
): Promise<void> {
  const now = clock.now();
  await removeExpiredCodes(db, now);
  for (const removeSome of [
    () => removeEndedSessions(db, now - KEEP_SIGN_INS_MS, BATCH_SIZE),
    () => removeIdempotencyKeys(db, now - KEEP_KEYS_MS, BATCH_SIZE),
  ]) {
    while (!signal?.aborted && (await removeSome()) === BATCH_SIZE)
      await wait(BREATHER_MS);
  }
}

/** Release 0.1.0 stored a key for each heartbeat. There can be millions: too many for a migration, while nobody can call. */
export async function pruneHeartbeatKeys(
  { db }: Engine,
  signal?: AbortSignal
): Promise<void> {
  const heartbeat = fingerprintOf("POST", "/bedside/heartbeat");
  let after: number | null = 0;
  while (after !== null && !signal?.aborted) {
    after = await sweepIdempotencyKeys(db, heartbeat, after, BATCH_SIZE);
    if (after !== null) await wait(BREATHER_MS);
  }
}
