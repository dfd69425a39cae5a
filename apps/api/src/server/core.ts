import type { Logger } from "pino";
import type { Database } from "../db/database";
import { nodeChannel } from "../db/node-channel";
import type { Clock } from "../lib/clock";
import { Cluster } from "../realtime/cluster";
import { CoverageWatch } from "../realtime/coverage-watch";
import { SilentDatabase } from "../realtime/node-link";
import { SocketServer } from "../realtime/socket-server";
import { Switchboard } from "../realtime/switchboard";
import type { DeadlineRecord } from "../rules/records";
import { Scheduler } from "../scheduler/scheduler";
import { planFirstCoverageReviews } from "../services/coverage.service";
import { allowTimeToReconnect } from "../services/delivery.service";
import { Engine } from "../services/engine/engine";
import { StoreHealth } from "../services/health.service";
import { retarget } from "../services/retarget.service";
import type { HealthState } from "./operations";

interface CoreParts {
  database: Database;
  clock: Clock;
  linkClock: Clock;
  log: Logger;
}

/** The engine with its timers and sockets: all of a node but its HTTP. */
export class Core {
  readonly engine: Engine;
  readonly sockets: SocketServer;
  /** False while this node could miss a commit. A socket would then look alive and hear nothing. */
  canTakeSockets = false;
  onFired?: (deadline: DeadlineRecord) => void;
  readonly #cluster?: Cluster;
  readonly #scheduler: Scheduler;
  readonly #coverage: CoverageWatch;
  readonly #store: StoreHealth;
  #isClosing = false;

  constructor({ database, clock, linkClock, log }: CoreParts) {
    const switchboard = new Switchboard(clock, linkClock);
    const { location } = database;
    if (location.dialect === "postgres")
      this.#cluster = new Cluster(
        nodeChannel(location.url),
        switchboard,
        clock
      );
    const network = this.#cluster ?? switchboard;
    this.engine = new Engine({
      database,
      clock,
      log,
      presence: network,
      publisher: network,
      retarget,
    });
    this.sockets = new SocketServer(this.engine, switchboard, linkClock);
    this.#scheduler = new Scheduler(this.engine, {
      beforeFiring: () => this.sockets.receipts.flush(),
      onFired: (deadline) => this.onFired?.(deadline),
    });
    this.#coverage = new CoverageWatch(this.engine);
    switchboard.watchPresence((userId, siteId) =>
      this.#coverage.note(userId, siteId)
    );
    this.#store = new StoreHealth(this.engine);
  }

  start(): Promise<void> {
    if (!this.#cluster) return this.#resume(true);
    return this.#cluster.start({
      onJoined: (isAlone) => this.#resume(isAlone),
      onLost: (error) => this.#suspend(error),
    });
  }

  async checkHealth(): Promise<HealthState> {
    if (!this.canTakeSockets) return "unavailable";
    const state = await this.#store.check();
    return state === "ok" && !this.#scheduler.isHealthy ? "timers" : state;
  }

  async idle(): Promise<void> {
    await this.sockets.idle();
    await this.#coverage.flush();
    await this.#scheduler.runDue();
    await this.#cluster?.idle();
  }

  async close(): Promise<void> {
    this.#isClosing = true;
    await this.#scheduler.stop();
    await this.#coverage.close();
    await this.#cluster?.idle();
    await this.sockets.close();
    await this.#cluster?.close();
  }

  async #resume(isAlone: boolean): Promise<void> {
    // Beside a node that is serving, a silent phone really is silent.
    if (isAlone) {
      await allowTimeToReconnect(this.engine);
      await planFirstCoverageReviews(this.engine);
    }
    if (this.#isClosing) return;
    this.#scheduler.start();
    this.canTakeSockets = true;
    this.engine.log.info({ isAlone }, "Taking sockets and firing deadlines");
  }

  /** Each phone reconnects, here or to the other node, and is told afresh what should be sounding. */
  #suspend(error: unknown): void {
    const { log, database } = this.engine;
    log.error({ err: error }, "LISTEN was lost, so the sockets are dropped");
    this.canTakeSockets = false;
    this.sockets.dropAll();
    void this.#scheduler.stop();
    if (error instanceof SilentDatabase) database.sever?.();
  }
}
