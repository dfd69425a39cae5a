import type { ReadinessFault } from "@nurse-call/models";
import type { Clock } from "../lib/clock";

/** A node that misses this many heartbeats has lost its lease, and its users are unreachable. */
const LEASE_BEATS = 4;

/** Null faults mean that the user has no socket on that node. */
export type Sighting = [
  userId: string,
  siteId: string,
  faults: readonly ReadinessFault[] | null,
];

interface Peer {
  missedBeats: number;
  users: Map<string, { siteId: string; faults: readonly ReadinessFault[] }>;
}

/** Who is connected to the other nodes, as each last said. */
export class Peers {
  readonly #nodes = new Map<string, Peer>();
  readonly #leftAt = new Map<string, number>();

  constructor(
    private readonly clock: Clock,
    private readonly onChange: (userId: string, siteId: string) => void
  ) {}

  get isEmpty(): boolean {
    return this.#nodes.size === 0;
  }

  knows(nodeId: string): boolean {
    return this.#nodes.has(nodeId);
  }

  /** Renews a node's lease. A whole report also says that nobody else is there. */
  hear(nodeId: string, sightings: Sighting[], isWhole: boolean): void {
    const peer: Peer = this.#nodes.get(nodeId) ?? {
      missedBeats: 0,
      users: new Map(),
    };
    peer.missedBeats = 0;
    this.#nodes.set(nodeId, peer);
    if (isWhole) this.#keepOnly(peer, new Set(sightings.map(([id]) => id)));
    for (const sighting of sightings) this.#note(peer, sighting);
  }

  /** Leases count beats, not time, so that a node that was itself stalled ends none. */
  beat(): void {
    for (const [nodeId, peer] of this.#nodes) {
      if (++peer.missedBeats <= LEASE_BEATS) continue;
      this.#nodes.delete(nodeId);
      this.#keepOnly(peer, new Set());
    }
  }

  /** One entry for each node that the user is connected to. */
  faultsOf(userId: string): (readonly ReadinessFault[])[] {
    return [...this.#nodes.values()].flatMap(({ users }) => {
      const user = users.get(userId);
      return user ? [user.faults] : [];
    });
  }

  leftAt(userId: string): number {
    return this.#leftAt.get(userId) ?? 0;
  }

  #keepOnly(peer: Peer, userIds: Set<string>): void {
    for (const [userId, { siteId }] of peer.users)
      if (!userIds.has(userId)) this.#note(peer, [userId, siteId, null]);
  }

  #note({ users }: Peer, [userId, siteId, faults]: Sighting): void {
    if (faults) users.set(userId, { siteId, faults });
    else {
      users.delete(userId);
      this.#leftAt.set(userId, this.clock.now());
    }
    this.onChange(userId, siteId);
  }
}
