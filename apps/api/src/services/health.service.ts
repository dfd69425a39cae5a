import { randomBytes } from "node:crypto";
import { setTimeout as wait } from "node:timers/promises";
import { writeProbe } from "../repositories/working-state.repository";
import type { Engine } from "./engine/engine";

const TRUST_FOR_MS = 1000;
const ANSWER_WITHIN_MS = 3000;
// A disk that has been full must have room for real work, not only for one page.
const ROOMY_PROBE_BYTES = 256 * 1024;

type StoreState = "ok" | "full" | "unavailable";

/** Finds out by a real write. Callers share one, since every reconnecting phone asks. */
export class StoreHealth {
  #probe?: Promise<StoreState>;
  #trustedUntil = 0;

  constructor(private readonly engine: Engine) {}

  async check(): Promise<StoreState> {
    const isTrusted = performance.now() < this.#trustedUntil;
    if (isTrusted && !this.engine.database.hasRunOutOfSpace) return "ok";
    this.#probe ??= this.#write().finally(() => (this.#probe = undefined));
    return Promise.race([
      this.#probe,
      wait(ANSWER_WITHIN_MS, "unavailable" as const, { ref: false }),
    ]);
  }

  async #write(): Promise<StoreState> {
    const { database, db } = this.engine;
    try {
      if (database.hasRunOutOfSpace) {
        await writeProbe(db, randomBytes(ROOMY_PROBE_BYTES).toString("base64"));
        database.hasRunOutOfSpace = false;
      }
      await writeProbe(db, randomBytes(8).toString("base64"));
      this.#trustedUntil = performance.now() + TRUST_FOR_MS;
      return "ok";
    } catch {
      return database.hasRunOutOfSpace ? "full" : "unavailable";
    }
  }
}
