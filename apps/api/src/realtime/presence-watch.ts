import { Mutex } from "async-mutex";
import type { Logger } from "pino";
import { addTo } from "../rules/sets";

const GATHER_MS = 1000;

/** Gathers phones coming and going, so that a thousand reconnecting cost one review a second. */
export class PresenceWatch {
  readonly #turn = new Mutex();
  #changed = new Map<string, string[]>();
  #timer?: NodeJS.Timeout;
  #isClosed = false;

  constructor(
    private readonly review: (
      siteId: string,
      userIds: string[]
    ) => Promise<void>,
    private readonly log: Logger
  ) {}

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
          await this.review(siteId, userIds);
        } catch (error) {
          this.log.error({ err: error }, "Presence was not reviewed");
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
