import type { Logger } from "pino";
import type { Database } from "../db/database";
import { nodeChannel } from "../db/node-channel";
import type { Clock, MachineClock } from "../lib/clock";
import { repeat } from "../lib/pacing";
import { Cluster } from "../realtime/cluster";
import { SilentDatabase } from "../realtime/node-link";
import { PresenceWatch } from "../realtime/presence-watch";
import { SocketServer } from "../realtime/socket-server";
import { Switchboard } from "../realtime/switchboard";
import type { DeadlineRecord } from "../rules/engine/records";
import { Scheduler } from "../scheduler/scheduler";
import { ServerClock } from "../services/operations/server-clock";
import {
  planFirstCoverageReviews,
  reviewCoverageFor,
} from "../services/shifts/coverage.service";
import { allowTimeToReconnect } from "../services/alerting/restart.service";
import { reviewDeliveryFor } from "../services/alerting/lost-phone.service";
import { Engine } from "../services/engine/engine";
import type { Presence } from "../services/engine/ports";
import { StoreHealth } from "../services/operations/health.service";
import { retarget } from "../services/alerting/retarget.service";
import { beginRun } from "../services/operations/run.service";
import type { HealthState } from "./operations";

const CHECK_CLOCK_EVERY_MS = 1000;
const MARK_CLOCK_EVERY_MS = 5000;
// With two probes that each time out, the screens still hear within 10 s.
const CHECK_STORE_EVERY_MS = 2000;

interface CoreParts {
  database: Database;
  clock: MachineClock;
  linkClock: Clock;
  log: Logger;
}

/** The network keeps its times by the steady clock, so that no step can leave them behind. */
function presenceBy(clock: ServerClock, network: Presence): Presence {
  return {
    faultsOf: (userId) => network.faultsOf(userId),
    unreachableSince(userId) {
      const since = network.unreachableSince(userId);
      return since === null ? null : clock.timeOf(since);
    },
  };
}

/** The engine with its timers and sockets: all of a node but its HTTP. */
export class Core {
  readonly engine: Engine;
  readonly sockets: SocketServer;
  /** False while this node could miss a commit. A socket would then look alive and hear nothing. */
  canTakeSockets = false;
  /** Settles once this node knows the time, or has failed to start. Requests wait for it. */
  started?: Promise<unknown>;
  onFired?: (deadline: DeadlineRecord) => void;
  readonly #cluster?: Cluster;
  readonly #scheduler: Scheduler;
  readonly #presence: PresenceWatch;
  readonly #store: StoreHealth;
  readonly #clock: ServerClock;
  #stopChecks: (() => Promise<void>)[] = [];
  #isClosing = false;

  constructor({ database, clock: machine, linkClock, log }: CoreParts) {
    const clock = (this.#clock = new ServerClock(machine, database.db));
    const switchboard = new Switchboard(machine.steady, linkClock);
    const { location } = database;
    if (location.dialect === "postgres")
      this.#cluster = new Cluster(
        nodeChannel(location.url),
        switchboard,
        machine.steady,
        clock
      );
    const network = this.#cluster ?? switchboard;
    this.engine = new Engine({
      database,
      clock,
      log,
      presence: presenceBy(clock, network),
      publisher: network,
      retarget,
    });
    const store = (this.#store = new StoreHealth(this.engine));
    this.sockets = new SocketServer(this.engine, switchboard, linkClock, store);
    this.#scheduler = new Scheduler(this.engine, {
      beforeFiring: async () => {
        if (!store.isTakingCalls) await store.review();
        await this.sockets.receipts.flush();
      },
      onFired: (deadline) => this.onFired?.(deadline),
    });
    this.#presence = new PresenceWatch(
      (siteId, userIds) => this.#reviewPresence(siteId, userIds),
      log
    );
    switchboard.watchPresence((userId, siteId) =>
      this.#presence.note(userId, siteId)
    );
    store.onChange = () => this.sockets.pingAll();
    clock.onStep = () => {
      log.warn("The clock has stepped, and the running timers with it");
      this.#scheduler.lookAfresh();
      this.sockets.greetAllAgain();
    };
  }

  start(): Promise<void> {
    const starting = this.#start();
    this.started = starting.catch(() => undefined);
    return starting;
  }

  async checkHealth(): Promise<HealthState> {
    if (!this.canTakeSockets) return "unavailable";
    const state = await this.#store.check();
    return state === "ok" && !this.#scheduler.isHealthy ? "timers" : state;
  }

  async idle(): Promise<void> {
    await this.#followClock();
    await this.sockets.idle();
    await this.#presence.flush();
    await this.#scheduler.runDue();
    await this.#cluster?.idle();
  }

  async close(): Promise<void> {
    this.#isClosing = true;
    await Promise.all(this.#stopChecks.map((stop) => stop()));
    await this.#markClock();
    await this.#scheduler.stop();
    await this.#presence.close();
    await this.#cluster?.idle();
    await this.sockets.close();
    await this.#cluster?.close();
  }

  async #start(): Promise<void> {
    await this.#clock.resume();
    await (this.#cluster?.start({
      onJoined: (isAlone) => this.#resume(isAlone),
      onLost: (error) => this.#suspend(error),
    }) ?? this.#resume(true));
    this.#stopChecks = [
      repeat(CHECK_CLOCK_EVERY_MS, () => this.#followClock()),
      repeat(MARK_CLOCK_EVERY_MS, () => this.#markClock()),
      repeat(CHECK_STORE_EVERY_MS, () => this.#store.review()),
    ];
  }

  /** A node that cannot hear the other cannot tell whether it is alone. */
  async #followClock(): Promise<void> {
    if (!this.canTakeSockets) return;
    await this.#clock
      .follow(this.#cluster?.isAlone ?? true)
      .catch((error: unknown) =>
        this.engine.log.warn({ err: error }, "The clock was not checked")
      );
  }

  /** A store that takes no write is reported by its own check. */
  async #markClock(): Promise<void> {
    if (this.canTakeSockets) await this.#clock.mark().catch(() => undefined);
  }

  async #reviewPresence(siteId: string, userIds: string[]): Promise<void> {
    // A node that is cut off cannot tell whether its phones have moved to the other.
    if (this.canTakeSockets) {
      await this.sockets.receipts.flush();
      await reviewDeliveryFor(this.engine, siteId, userIds);
    }
    await reviewCoverageFor(this.engine, siteId, userIds);
  }

  async #resume(isAlone: boolean): Promise<void> {
    await this.#clock.follow(isAlone);
    // Beside a node that is serving, a silent phone really is silent.
    if (isAlone) {
      await beginRun(this.engine);
      await allowTimeToReconnect(this.engine);
      await planFirstCoverageReviews(this.engine);
    }
    if (this.#isClosing) return;
    this.#scheduler.start();
    this.canTakeSockets = true;
    await this.#markClock();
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
