import { phrase } from "@nurse-call/models";
import { Mutex } from "async-mutex";
import { setTimeout as wait } from "node:timers/promises";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { Refusal } from "../../rules/refusal";

const FREE_FAILURES = 5;
const REMEMBER_SEC = 15 * 60;
const PAUSE_MS = 1000;
const LONGEST_QUEUE = 30;

function tooOften(): Refusal {
  return new Refusal(
    429,
    "too_many_attempts",
    phrase("account.too_many_attempts")
  );
}

/**
 * Slows the guessing of a password without ever locking its owner out. After five failures for
 * a username, each address gets one try a second at it, and the right password still works.
 * Nothing is counted by address alone, since a whole ward shares one.
 */
export class SignInThrottle {
  readonly #failures = new RateLimiterMemory({
    points: FREE_FAILURES,
    duration: REMEMBER_SEC,
  });
  readonly #queues = new Map<string, { turn: Mutex; length: number }>();

  check(
    username: string,
    address: string,
    isRight: () => Promise<boolean>
  ): Promise<boolean> {
    const key = `${address} ${username}`;
    const queue = this.#queues.get(key) ?? { turn: new Mutex(), length: 0 };
    this.#queues.set(key, queue);
    queue.length += 1;
    return queue.turn.runExclusive(() =>
      this.#attempt(username, queue.length, isRight).finally(() => {
        if (--queue.length === 0) this.#queues.delete(key);
      })
    );
  }

  async #attempt(
    username: string,
    queueLength: number,
    isRight: () => Promise<boolean>
  ): Promise<boolean> {
    const isSlowed =
      ((await this.#failures.get(username))?.consumedPoints ?? 0) >=
      FREE_FAILURES;
    if (isSlowed && queueLength > LONGEST_QUEUE) throw tooOften();
    if (isSlowed) await wait(PAUSE_MS);
    if (await isRight()) {
      await this.#failures.delete(username);
      return true;
    }
    await this.#failures.penalty(username);
    if (isSlowed) throw tooOften();
    return false;
  }
}
