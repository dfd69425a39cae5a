import { Mutex } from "async-mutex";
import type { ReceiptRecord } from "../rules/engine/records";
import { groupBy } from "../rules/sets";
import { recordReceipts } from "../services/alerting/receipt.service";
import type { Member } from "../services/engine/context";
import type { Engine } from "../services/engine/engine";

const GATHER_MS = 40;
// However large the alert, storing its receipts takes at most about a tenth of the time.
const GATHER_PER_MS_SPENT = 10;
const LONGEST_GATHER_MS = 250;
const RETRY_MS = 1000;

/** Gathers acknowledgements, since a commit for each of a thousand phones would block the next alert. */
export class ReceiptBatcher {
  readonly #turn = new Mutex();
  #pending = new Map<string, { siteId: string; receipt: ReceiptRecord }>();
  #timer?: NodeJS.Timeout;
  #restUntil = 0;

  constructor(private readonly engine: Engine) {}

  add({ siteId, userId, sessionId }: Member, alertId: string): void {
    this.#hold(
      siteId,
      { alertId, sessionId, userId, at: this.engine.clock.now() },
      Math.max(GATHER_MS, this.#restUntil - performance.now())
    );
  }

  /** Resolves once all that was in hand has been stored or set aside for a retry. */
  flush(): Promise<void> {
    return this.#turn.runExclusive(async () => {
      clearTimeout(this.#timer);
      this.#timer = undefined;
      const bySite = groupBy(this.#pending.values(), ({ siteId }) => siteId);
      this.#pending = new Map();
      for (const [siteId, entries] of bySite) {
        const receipts = entries.map(({ receipt }) => receipt);
        try {
          const beganAt = performance.now();
          await recordReceipts(this.engine, siteId, receipts);
          const spentMs = performance.now() - beganAt;
          this.#restUntil =
            beganAt +
            Math.min(spentMs * GATHER_PER_MS_SPENT, LONGEST_GATHER_MS);
        } catch (error) {
          this.engine.log.error(
            { err: error },
            "Acknowledgements could not be stored"
          );
          for (const receipt of receipts) this.#hold(siteId, receipt, RETRY_MS);
        }
      }
    });
  }

  async close(): Promise<void> {
    await this.flush();
    clearTimeout(this.#timer);
  }

  #hold(siteId: string, receipt: ReceiptRecord, forMs: number): void {
    const key = receipt.alertId + receipt.sessionId;
    if (!this.#pending.has(key)) this.#pending.set(key, { siteId, receipt });
    this.#timer ??= setTimeout(() => void this.flush(), forMs);
  }
}
