import { Mutex } from "async-mutex";
import { setImmediate as yieldToSockets } from "node:timers/promises";
import type { Cancel } from "../lib/clock";
import type { DeadlineRecord } from "../rules/engine/records";
import { groupBy } from "../rules/sets";
import {
  deadlineKey,
  fireDeadlines,
  nextDeadlines,
} from "../services/deadlines/deadline.service";
import type { Engine } from "../services/engine/engine";

// Few enough that one transaction never keeps a call for help waiting.
const BATCH_SIZE = 20;
const RETRY_AFTER_MS = 1000;
// Finds the deadlines that another node set.
const LOOK_EVERY_MS = 1000;

interface SchedulerHooks {
  /** Delivery is judged only once the acknowledgements in hand have been stored. */
  beforeFiring: () => Promise<void>;
  onFired?: (deadline: DeadlineRecord) => void;
}

/** Sleeps until the earliest stored deadline, then fires all that are due. */
export class Scheduler {
  readonly #engine: Engine;
  readonly #hooks: SchedulerHooks;
  readonly #turn = new Mutex();
  /** When each deadline whose handler threw is tried again. */
  #retries = new Map<string, number>();
  #alarm?: { at: number; cancel: Cancel };
  #lookout?: NodeJS.Timeout;
  #canRead = true;

  constructor(engine: Engine, hooks: SchedulerHooks) {
    this.#engine = engine;
    this.#hooks = hooks;
  }

  get isHealthy(): boolean {
    return (
      this.#lookout !== undefined && this.#canRead && this.#retries.size === 0
    );
  }

  start(): void {
    this.#engine.onDeadline = (dueAt) => this.#wakeBy(dueAt);
    this.#lookout = setInterval(() => {
      if (!this.#turn.isLocked()) void this.runDue();
    }, LOOK_EVERY_MS);
    void this.runDue();
  }

  async stop(): Promise<void> {
    clearInterval(this.#lookout);
    this.#lookout = undefined;
    this.#alarm?.cancel();
    this.#alarm = undefined;
    await this.#turn.waitForUnlock();
  }

  /** Forgets the times that it holds, after the clock has stepped. */
  lookAfresh(): void {
    this.#alarm?.cancel();
    this.#alarm = undefined;
    this.#retries.clear();
    void this.runDue();
  }

  /** Resolves once nothing is due. It never rejects. */
  runDue(): Promise<void> {
    return this.#turn.runExclusive(async () => {
      try {
        while (this.#lookout && (await this.#fireBatch()))
          await yieldToSockets();
        this.#canRead = true;
      } catch (error) {
        this.#canRead = false;
        this.#engine.log.error(
          { err: error },
          "The deadlines could not be read"
        );
      }
    });
  }

  #wakeBy(time: number): void {
    if (!this.#lookout || (this.#alarm && this.#alarm.at <= time)) return;
    this.#alarm?.cancel();
    const cancel = this.#engine.clock.at(time, () => {
      this.#alarm = undefined;
      void this.runDue();
    });
    this.#alarm = { at: time, cancel };
  }

  async #fireBatch(): Promise<boolean> {
    const deadlines = await nextDeadlines(
      this.#engine,
      BATCH_SIZE + this.#retries.size
    );
    const now = this.#engine.clock.now();
    const stillDue = new Set(
      deadlines.filter(({ dueAt }) => dueAt <= now).map(deadlineKey)
    );
    this.#retries = new Map(
      [...this.#retries].filter(([key]) => stillDue.has(key))
    );

    const timeOf = (deadline: DeadlineRecord) =>
      this.#retries.get(deadlineKey(deadline)) ?? deadline.dueAt;
    const due = deadlines.filter((deadline) => timeOf(deadline) <= now);
    if (due.length === 0) {
      if (deadlines.length > 0)
        this.#wakeBy(Math.min(...deadlines.map(timeOf)));
      return false;
    }
    await this.#hooks.beforeFiring();
    for (const [siteId, ofSite] of groupBy(due, (deadline) => deadline.siteId))
      await this.#fire(siteId, ofSite);
    return true;
  }

  async #fire(siteId: string, deadlines: DeadlineRecord[]): Promise<void> {
    try {
      for (const fired of await fireDeadlines(this.#engine, siteId, deadlines))
        this.#hooks.onFired?.(fired);
      for (const deadline of deadlines)
        this.#retries.delete(deadlineKey(deadline));
    } catch (error) {
      const [only] = deadlines;
      if (only && deadlines.length === 1) {
        this.#retries.set(
          deadlineKey(only),
          this.#engine.clock.now() + RETRY_AFTER_MS
        );
        this.#engine.log.error(
          { err: error, kind: only.kind, subjectId: only.subjectId },
          "A deadline failed and will be retried"
        );
      } else {
        // One by one, so that the faulty one holds up no other.
        for (const deadline of deadlines) await this.#fire(siteId, [deadline]);
      }
    }
  }
}
