import { randomUUID } from "node:crypto";
import { milliseconds, type Duration } from "date-fns";

export type Span = Duration & { milliseconds?: number };

/** A clock that a test moves. A flowing one also keeps real time, for browsers. */
export class TestClock {
  /** Runs after each timer, so that its effects land before the next one fires. */
  settle = () => Promise.resolve();
  bootId = randomUUID();
  readonly steady = {
    now: () => this.now() - this.#bootedAt,
    at: (time: number, callback: () => void) =>
      this.at(time + this.#bootedAt, callback),
  };
  #bootedAt: number;
  #offset: number;
  #timers = new Set<{
    time: number;
    callback: () => void;
    real?: NodeJS.Timeout;
  }>();

  constructor(
    start: number,
    private readonly flowing = false
  ) {
    this.#offset = flowing ? start - Date.now() : start;
    this.#bootedAt = start;
  }

  now() {
    return this.#offset + (this.flowing ? Date.now() : 0);
  }

  at(time: number, callback: () => void) {
    const timer = { time, callback };
    this.#timers.add(timer);
    this.#arm(timer);
    return () => this.#drop(timer);
  }

  advance(span: Span) {
    return this.advanceTo(
      this.now() + milliseconds(span) + (span.milliseconds ?? 0)
    );
  }

  /** Stops at each timer on the way, as real time would. */
  async advanceTo(target: number) {
    for (;;) {
      await this.settle();
      const [next] = [...this.#timers].sort((a, b) => a.time - b.time);
      if (!next || next.time > target) break;
      this.jumpTo(next.time);
      this.#fire(next);
    }
    this.jumpTo(target);
    await this.settle();
  }

  /** Moves without stopping, as for a server that is down. */
  jumpTo(time: number) {
    this.#offset += Math.max(0, time - this.now());
    for (const timer of this.#timers) this.#arm(timer);
  }

  /** Sets the machine's clock, as NTP or a person would. No time passes. */
  step(span: Span) {
    const byMs = milliseconds(span) + (span.milliseconds ?? 0);
    this.#offset += byMs;
    this.#bootedAt += byMs;
    for (const timer of this.#timers) timer.time += byMs;
  }

  /** The steady clock starts again, so nothing says how long the machine was off. */
  reboot() {
    this.bootId = randomUUID();
    this.#bootedAt = this.now();
  }

  #arm(timer) {
    clearTimeout(timer.real);
    const waitMs = timer.time - this.now();
    if (this.flowing || waitMs <= 0)
      timer.real = setTimeout(
        () => this.#fire(timer),
        Math.min(Math.max(0, waitMs), 2 ** 31 - 1)
      );
  }

  #drop(timer) {
    clearTimeout(timer.real);
    this.#timers.delete(timer);
  }

  #fire(timer) {
    this.#drop(timer);
    timer.callback();
  }
}
