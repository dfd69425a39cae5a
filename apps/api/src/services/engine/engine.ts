import type { ServerFrame } from "@nurse-call/models";
import { Mutex } from "async-mutex";
import type { Logger } from "pino";
import type { Database } from "../../db/database";
import type { Db } from "../../db/tables";
import type { Clock } from "../../lib/clock";
import { PoliteQueue } from "../../lib/pacing";
import { insertAudit } from "../../repositories/audit.repository";
import { saveDeadlines } from "../../repositories/deadline.repository";
import {
  lockSite,
  readRosterVersion,
  writeRosterVersion,
} from "../../repositories/directory.repository";
import type { Presence, Publisher } from "./ports";
import { RosterCache, type LoadedRoster } from "./roster-cache";
import { Tx, type Scope } from "./transaction";

/** A clock that follows its machine's steps. A command or a simulation needs only a plain one. */
interface EngineClock extends Clock {
  catchUp?(db: Db): Promise<void>;
  timeOfTap?(tappedAt: number): number;
}

interface EngineParts {
  database: Database;
  clock: EngineClock;
  log: Logger;
  presence: Presence;
  publisher: Publisher;
  /** Routes open work again, in any transaction that changed who is working. */
  retarget: (tx: Tx) => Promise<void>;
}

export class Engine {
  readonly database: Database;
  readonly db: Db;
  readonly clock: EngineClock;
  readonly log: Logger;
  /** Told of each deadline that is committed, so that a sleeping scheduler can wake sooner. */
  onDeadline?: (dueAt: number) => void;
  /** Told how long each alert took to be acknowledged by each device. */
  onReceipt?: (alertKind: string, afterMs: number) => void;
  readonly #parts: EngineParts;
  readonly #rosters = new RosterCache();
  // A node's writes to a site queue here, so that their frames go out in commit order.
  readonly #turns = new Map<string, Mutex>();
  readonly #routine = new PoliteQueue();

  constructor(parts: EngineParts) {
    this.#parts = parts;
    this.database = parts.database;
    this.db = parts.database.db;
    this.clock = parts.clock;
    this.log = parts.log;
  }

  /** Never call it inside `transact`: use the transaction as the scope. */
  async read(siteId: string): Promise<Scope> {
    const version = await readRosterVersion(this.db, siteId);
    const roster =
      this.#rosters.current(siteId, version, this.clock.now())?.roster ??
      (await this.transact(siteId, (tx) => Promise.resolve(tx.roster))
        // The lock is a write. A store that takes none can still be read, so that screens can say so.
        .catch(
          async () => (await this.#load(this.db, siteId, version)).roster
        ));
    const now = this.clock.now();
    return {
      db: this.db,
      siteId,
      now,
      roster,
      world: roster.at(now),
      presence: this.#parts.presence,
    };
  }

  /**
   * Every write: lock the site, read the clock, do the work, commit, publish.
   * `prepare` runs before the lock, for the one write that makes the site's row.
   */
  transact<Result>(
    siteId: string,
    work: (tx: Tx) => Promise<Result>,
    prepare?: (db: Db) => Promise<void>
  ): Promise<Result> {
    const turn = this.#turns.get(siteId) ?? new Mutex();
    this.#turns.set(siteId, turn);
    return turn.runExclusive(async () => {
      const { result, afterCommit } = await this.db
        .transaction()
        .execute(async (db) => {
          await prepare?.(db);
          return this.#run(db, siteId, work);
        });
      afterCommit();
      return result;
    });
  }

  /** `transact` for work that can wait, such as a sign-in. A call for help is never behind more than one. */
  transactRoutine<Result>(
    siteId: string,
    work: (tx: Tx) => Promise<Result>
  ): Promise<Result> {
    return this.#routine.run(() => this.transact(siteId, work));
  }

  /** A frame that changes no record, so it waits for no lock. */
  async send(to: readonly string[], frame: ServerFrame): Promise<void> {
    const publication = { frames: [{ to, frame }], revoked: [] };
    const publish = await this.#parts.publisher.stage(this.db, publication);
    publish();
  }

  /** A step of the clock changes every site's version, so this is where a node learns of one in time. */
  async #load(db: Db, siteId: string, version: number): Promise<LoadedRoster> {
    await this.clock.catchUp?.(db);
    return this.#rosters.load(db, siteId, version, this.clock.now());
  }

  async #run<Result>(
    db: Db,
    siteId: string,
    work: (tx: Tx) => Promise<Result>
  ) {
    const { presence, publisher, retarget } = this.#parts;
    let version = await lockSite(db, siteId);
    const loaded =
      this.#rosters.current(siteId, version, this.clock.now()) ??
      (await this.#load(db, siteId, version));
    const tx = new Tx(db, this.clock.now(), presence, loaded);

    const result = await work(tx);
    if (tx.rosterChanges) await retarget(tx);

    if (tx.roster !== loaded.roster)
      await writeRosterVersion(db, siteId, ++version);
    await insertAudit(db, tx.auditRecords);
    const deadlines = [...tx.deadlines.values()];
    await saveDeadlines(db, deadlines);
    const publish = await publisher.stage(db, tx.publication);

    const afterCommit = () => {
      this.#rosters.keep(siteId, { ...loaded, roster: tx.roster, version });
      publish();
      for (const { dueAt } of deadlines)
        if (dueAt !== null) this.onDeadline?.(dueAt);
    };
    return { result, afterCommit };
  }
}
