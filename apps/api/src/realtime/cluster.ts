import type { ReadinessFault } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import type { NodeChannel } from "../db/node-channel";
import type { Db } from "../db/tables";
import type { Clock } from "../lib/clock";
import type { ServerClock } from "../services/operations/server-clock";
import type {
  Presence,
  Publication,
  Publisher,
} from "../services/engine/ports";
import { NodeLink, type NodeMessage, type Report } from "./node-link";
import { Peers, type Sighting } from "./peers";
import { faultsOfBestPhone, type Switchboard } from "./switchboard";

const BEAT_EVERY_MS = 1000;
const GATHER_MS = 10;
const REJOIN_AFTER_MS = 250;

interface ClusterHooks {
  /** This node hears every commit from now on. If it is alone, no phone is connected yet. */
  onJoined: (isAlone: boolean) => Promise<void>;
  /** It may miss commits until it has joined again. */
  onLost: (error: unknown) => void;
}

/**
 * The publisher and the presence of nodes that share a PostgreSQL database. A node's own frames
 * take the same way as the other's, so that every socket gets them in the order of their commits.
 */
export class Cluster implements Publisher, Presence {
  readonly #nodeId = randomUUID();
  readonly #peers: Peers;
  /** The site of each user with a socket here, and of each whose change is not yet reported. */
  readonly #connected = new Map<string, string>();
  readonly #unreported = new Map<string, string>();
  #link?: NodeLink;
  #isServing = false;
  #isClosed = false;
  #aloneSince = 0;
  #joining: Promise<unknown> = Promise.resolve();
  #heartbeat?: NodeJS.Timeout;
  #gathering?: NodeJS.Timeout;
  #rejoin?: NodeJS.Timeout;

  constructor(
    private readonly channel: NodeChannel,
    private readonly switchboard: Switchboard,
    private readonly steady: Clock,
    private readonly clock: ServerClock
  ) {
    this.#peers = new Peers(steady, (userId, siteId) =>
      switchboard.notePresence(userId, siteId, "elsewhere")
    );
    switchboard.watchPresence((userId, siteId, where) => {
      if (where === "elsewhere") return;
      if (this.#isHere(userId)) this.#connected.set(userId, siteId);
      else this.#connected.delete(userId);
      this.#unreported.set(userId, siteId);
      this.#gathering ??= setTimeout(() => void this.idle(), GATHER_MS);
    });
  }

  get isAlone(): boolean {
    return this.#peers.isEmpty;
  }

  /** The first join must succeed. After that it joins again by itself. */
  async start(hooks: ClusterHooks): Promise<void> {
    await this.#join(hooks);
    this.#heartbeat = setInterval(() => {
      this.#peers.beat();
      this.#link?.beat();
      void this.idle();
    }, BEAT_EVERY_MS);
  }

  /** Reports what has changed here, and resolves once all that is committed has been delivered. */
  async idle(): Promise<void> {
    await this.#link?.send(this.#report({}));
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    this.#isServing = false;
    clearTimeout(this.#rejoin);
    await this.#joining;
    await this.idle();
    clearInterval(this.#heartbeat);
    this.#link?.close();
  }

  async stage(db: Db, publication: Publication): Promise<() => void> {
    if (publication.frames.length + publication.revoked.length > 0)
      await this.channel.send(db, { publication } satisfies NodeMessage);
    return () => undefined;
  }

  unreachableSince(userId: string): number | null {
    const here = this.switchboard.unreachableSince(userId);
    if (here === null || this.#peers.faultsOf(userId).length > 0) return null;
    return Math.max(here, this.#peers.leftAt(userId), this.#aloneSince);
  }

  faultsOf(userId: string): readonly ReadinessFault[] {
    const here = this.#isHere(userId)
      ? [this.switchboard.faultsOf(userId)]
      : [];
    return faultsOfBestPhone([...here, ...this.#peers.faultsOf(userId)]);
  }

  #isHere(userId: string): boolean {
    return this.switchboard.unreachableSince(userId) === null;
  }

  #report({ isWhole = false, isRollCall = false }): Report {
    const users = isWhole
      ? new Map([...this.#connected, ...this.#unreported])
      : this.#unreported;
    const sightings = [...users].map(([userId, siteId]): Sighting => [
      userId,
      siteId,
      this.#isHere(userId) ? this.switchboard.faultsOf(userId) : null,
    ]);
    this.#unreported.clear();
    clearTimeout(this.#gathering);
    this.#gathering = undefined;
    return {
      nodeId: this.#nodeId,
      isServing: this.#isServing,
      unsteppedTime: this.clock.unstepped(),
      sightings,
      isWhole,
      isRollCall,
    };
  }

  #hear(report: Report): void {
    const { nodeId, sightings, isWhole, isRollCall } = report;
    if (report.isServing)
      this.clock.agreeWith(report.unsteppedTime, !this.#isServing);
    // Its lease lapsed here, so its changes alone say too little.
    const isStranger = !isWhole && !this.#peers.knows(nodeId);
    this.#peers.hear(nodeId, sightings, isWhole);
    if (isRollCall || isStranger)
      void this.#link?.send(
        this.#report({ isWhole: true, isRollCall: isStranger })
      );
  }

  async #join(hooks: ClusterHooks): Promise<void> {
    let hasJoined = false;
    const onLost = (error: unknown) => {
      if (!hasJoined) return;
      this.#isServing = false;
      hooks.onLost(error);
      this.#joinSoon(hooks);
    };
    const link = new NodeLink(this.#nodeId, {
      onPublication: (publication) => this.switchboard.deliver(publication),
      onReport: (report) => this.#hear(report),
      onLost,
    });
    try {
      await link.open(this.channel);
      this.#link = link;
      const hasCompany = await link.callRoll(
        this.#report({ isWhole: true, isRollCall: true })
      );
      if (!hasCompany) this.#aloneSince = this.steady.now();
      await hooks.onJoined(!hasCompany);
    } catch (error) {
      link.close();
      throw error;
    }
    hasJoined = true;
    if (link.isOpen) this.#isServing = true;
    else onLost(new Error("LISTEN was lost as soon as it began"));
  }

  #joinSoon(hooks: ClusterHooks): void {
    if (this.#isClosed) return;
    this.#rejoin = setTimeout(() => {
      this.#joining = this.#join(hooks).catch(() => this.#joinSoon(hooks));
    }, REJOIN_AFTER_MS);
  }
}
