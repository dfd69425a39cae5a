import { Mutex } from "async-mutex";
import { addTo } from "../rules/sets";
import { reviewCoverageFor } from "../services/coverage.service";
import type { Engine } from "../services/engine/engine";

const GATHER_MS = 1000;

/** Gathers phones coming and going, so that a thousand reconnecting cost one review a second. */
export class CoverageWatch {
  readonly #turn = new Mutex();
  #changed = new Map<string, string[]>();
  #timer?: NodeJS.Timeout;
  #isClosed = false;

  constructor(private readonly engine: Engine) {}

  note(userId: string, siteId: string): void {
    if (this.#isClosed) return;
    addTo(this.#changed, siteId, userId);
    this.#timer ??= setTimeout(() => void this.flush(), GATHER_MS);
  }

  flush(): Promise<void> {
    return this.#turn.runExclusive(async () => {
      const changed = this.#takeChanged();
      for (const [siteId, userIds] of changed) {
        try {
          await reviewCoverageFor(this.engine, siteId, userIds);
        } catch (error) {
          this.engine.log.error({ err: error }, "Coverage was not reviewed");
          for (const userId of userIds) this.note(userId, siteId);
        }
      }
    });
  }

  /** Call it before the sockets close: a server that stops is not a ward losing its phones. */
  async close(): Promise<void> {
    this.#isClosed = true;
    this.#takeChanged();
    await this.#turn.waitForUnlock();
  }

  #takeChanged(): Map<string, string[]> {
    const changed = this.#changed;
    clearTimeout(this.#timer);
    this.#timer = undefined;
    this.#changed = new Map();
    return changed;
  }
}
