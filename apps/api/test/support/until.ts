import assert from "node:assert/strict";
import { setTimeout as wait } from "node:timers/promises";

const GIVE_UP_AFTER_MS = 30_000;

/** For real processes, whose clock no test can move. Resolves with the first truthy answer. */
export async function until(what: string, ask: () => unknown) {
  const giveUpAt = Date.now() + GIVE_UP_AFTER_MS;
  for (;;) {
    const answer = await ask();
    if (answer) return answer;
    assert.ok(Date.now() < giveUpAt, `Gave up waiting until ${what}`);
    await wait(10);
  }
}
