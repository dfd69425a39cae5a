import { randomBytes } from "node:crypto";
import { setTimeout as wait } from "node:timers/promises";
import { postponeDeadlines } from "../../repositories/deadline.repository";
import { roomLeftIn } from "../../repositories/store-room.repository";
import { writeProbe } from "../../repositories/working-state.repository";
import { CALL_POINT_SILENCE_MS } from "../devices/device.service";
import type { Engine } from "../engine/engine";

const TRUST_FOR_MS = 1000;
const ANSWER_WITHIN_MS = 3000;
// One page can still be rewritten on a disk that has no room for a call.
const LEAST_ROOM_BYTES = 1024 * 1024;
// A disk that has been full must have room for real work, not only for one page.
const ROOMY_PROBE_BYTES = 256 * 1024;

type StoreState = "ok" | "full" | "unavailable";

/** Finds out by a real write, always to the same row. Callers share one, since every reconnecting phone asks. */
export class StoreHealth {
  /** What the screens are told. */
  isTakingCalls = true;
  onChange?: () => void;
  #probe?: Promise<StoreState>;
  #trustedUntil = 0;

  constructor(private readonly engine: Engine) {}

  check(): Promise<StoreState> {
    const isTrusted = performance.now() < this.#trustedUntil;
    return isTrusted && !this.engine.database.hasRunOutOfSpace
      ? Promise.resolve("ok")
      : this.#ask();
  }

  /** Brings `isTakingCalls` up to date. One slow or dropped query is no reason to wake a ward. */
  async review(): Promise<void> {
    const first = await this.#ask();
    const isDoubtful = first === "unavailable" && this.isTakingCalls;
    const state = isDoubtful ? await this.#ask() : first;
    if (this.isTakingCalls === (state === "ok")) return;
    this.isTakingCalls = state === "ok";
    this.engine.log[this.isTakingCalls ? "info" : "warn"](
      { state },
      this.isTakingCalls ? "Calls can be taken again" : "Calls cannot be taken"
    );
    this.onChange?.();
  }

  #ask(): Promise<StoreState> {
    this.#probe ??= this.#write().finally(() => (this.#probe = undefined));
    return Promise.race([
      this.#probe,
      wait(ANSWER_WITHIN_MS, "unavailable" as const, { ref: false }),
    ]);
  }

  async #write(): Promise<StoreState> {
    const { database, db, clock } = this.engine;
    const failed = (state: StoreState) => {
      this.#trustedUntil = 0;
      return state;
    };
    try {
      if ((await roomLeftIn(database)) < LEAST_ROOM_BYTES)
        return failed("full");
      if (database.hasRunOutOfSpace) {
        await writeProbe(db, randomBytes(ROOMY_PROBE_BYTES).toString("base64"));
        database.hasRunOutOfSpace = false;
      }
      await writeProbe(db, randomBytes(8).toString("base64"));
      // Their heartbeats could not be stored, which is no fault of theirs.
      if (!this.isTakingCalls)
        await postponeDeadlines(
          db,
          ["call_point.silence"],
          clock.now() + CALL_POINT_SILENCE_MS
        );
      this.#trustedUntil = performance.now() + TRUST_FOR_MS;
      return "ok";
    } catch {
      return failed(database.hasRunOutOfSpace ? "full" : "unavailable");
    }
  }
}
