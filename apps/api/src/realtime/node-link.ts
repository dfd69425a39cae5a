import { setTimeout as wait } from "node:timers/promises";
import type { Listener, NodeChannel } from "../db/node-channel";
import type { Publication } from "../services/engine/ports";
import type { Sighting } from "./peers";

// Longer than any live node needs. A frozen one never answers.
const ROLL_CALL_MS = 1000;
const MOST_UNHEARD_BEATS = 8;

/** What a node says of itself. With no sightings it is a heartbeat. */
export interface Report {
  nodeId: string;
  isServing: boolean;
  unsteppedTime: number;
  sightings: Sighting[];
  isWhole: boolean;
  /** Asks every other node for a whole report. */
  isRollCall: boolean;
}

export type NodeMessage = { publication: Publication } | { report: Report };

export class SilentDatabase extends Error {}

interface LinkHandlers {
  onPublication: (publication: Publication) => void;
  onReport: (report: Report) => void;
  onLost: (error: unknown) => void;
}

/** One unbroken spell of listening. A node hears its own reports, which proves that it missed nothing. */
export class NodeLink {
  #listener?: Listener;
  #sending = Promise.resolve();
  /** One for each report sent and not yet heard, oldest first. */
  readonly #echoes: (() => void)[] = [];
  #unheardBeats = 0;
  #onWholeReport?: (report: Report) => void;

  constructor(
    private readonly nodeId: string,
    private readonly handlers: LinkHandlers
  ) {}

  get isOpen(): boolean {
    return this.#listener !== undefined;
  }

  async open(channel: NodeChannel): Promise<void> {
    this.#listener = await channel.listen(
      (message) => this.#receive(message as NodeMessage),
      (error) => this.#lose(error)
    );
  }

  /** Resolves once the report has come back, and with it all that was committed before. */
  send(report: Report): Promise<void> {
    const listener = this.#listener;
    if (!listener) return Promise.resolve();
    this.#sending = this.#sending
      .then(() => listener.send({ report }))
      .catch((error: unknown) => this.#lose(error));
    return new Promise((resolve) => this.#echoes.push(resolve));
  }

  /** Waits for the other nodes' whole reports, and says whether any of them is serving. */
  async callRoll(report: Report): Promise<boolean> {
    const expected = this.#listener?.others ?? 0;
    const answers = new Map<string, boolean>();
    const allAnswered = new Promise<void>((resolve) => {
      this.#onWholeReport = ({ nodeId, isServing }) => {
        if (answers.set(nodeId, isServing).size >= expected) resolve();
      };
    });
    await this.send(report);
    if (expected > 0)
      await Promise.race([
        allAnswered,
        wait(ROLL_CALL_MS, null, { ref: false }),
      ]);
    return [...answers.values()].includes(true);
  }

  beat(): void {
    if (++this.#unheardBeats > MOST_UNHEARD_BEATS)
      this.#lose(new SilentDatabase("The database has stopped answering"));
  }

  close(): void {
    this.#listener?.close();
    this.#listener = undefined;
    for (const resolve of this.#echoes.splice(0)) resolve();
  }

  #receive(message: NodeMessage): void {
    if ("publication" in message)
      return this.handlers.onPublication(message.publication);
    const { report } = message;
    if (report.nodeId === this.nodeId) {
      this.#unheardBeats = 0;
      return this.#echoes.shift()?.();
    }
    this.handlers.onReport(report);
    if (report.isWhole) this.#onWholeReport?.(report);
  }

  #lose(error: unknown): void {
    if (!this.isOpen) return;
    this.close();
    this.handlers.onLost(error);
  }
}
