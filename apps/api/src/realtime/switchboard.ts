import { CLOSE_UNAUTHORISED, type ReadinessFault } from "@nurse-call/models";
import type { Clock } from "../lib/clock";
import { addTo } from "../rules/sets";
import type { Caller } from "../services/engine/context";
import {
  address,
  type Presence,
  type Publication,
  type Publisher,
} from "../services/engine/ports";
import { encodeFrame, type Connection } from "./connection";

function addressesOf(caller: Caller): string[] {
  if (caller.kind === "member")
    return [
      caller.userId,
      address.session(caller.sessionId),
      address.staff(caller.siteId),
    ];
  if (caller.kind === "display")
    return [caller.deviceId, address.walls(caller.siteId)];
  return caller.roomId === null
    ? [caller.deviceId]
    : [caller.deviceId, address.bedside(caller.roomId)];
}

/** The phone most likely to be heard is one that can sound, and then the one with the fewest faults. */
export function faultsOfBestPhone(
  ofEachPhone: (readonly ReadinessFault[])[]
): readonly ReadinessFault[] {
  const [best = []] = ofEachPhone.toSorted(
    (a, b) =>
      Number(a.includes("sound")) - Number(b.includes("sound")) ||
      a.length - b.length
  );
  return best;
}

type PresenceWatcher = (
  userId: string,
  siteId: string,
  where: "here" | "elsewhere"
) => void;

/** This node's sockets by address. On a single node it is also the publisher and the presence. */
export class Switchboard implements Publisher, Presence {
  readonly #watchers: PresenceWatcher[] = [];
  readonly #byAddress = new Map<string, Connection[]>();
  readonly #leftAt = new Map<string, number>();
  readonly #startedAt: number;

  constructor(
    private readonly clock: Clock,
    private readonly linkClock: Clock
  ) {
    this.#startedAt = clock.now();
  }

  /** Told when a user's reachability or readiness may have changed, on this node or another. */
  watchPresence(watcher: PresenceWatcher): void {
    this.#watchers.push(watcher);
  }

  notePresence(...change: Parameters<PresenceWatcher>): void {
    for (const watcher of this.#watchers) watcher(...change);
  }

  add(connection: Connection, caller: Caller): void {
    connection.caller = caller;
    for (const key of addressesOf(caller))
      addTo(this.#byAddress, key, connection);
    if (caller.kind === "member")
      this.notePresence(caller.userId, caller.siteId, "here");
  }

  remove(connection: Connection): void {
    const { caller } = connection;
    if (!caller) return;
    connection.caller = null;
    for (const key of addressesOf(caller)) {
      const others =
        this.#byAddress.get(key)?.filter((other) => other !== connection) ?? [];
      if (others.length > 0) this.#byAddress.set(key, others);
      else this.#byAddress.delete(key);
    }
    if (caller.kind !== "member") return;
    this.#leftAt.set(caller.userId, this.clock.now());
    this.notePresence(caller.userId, caller.siteId, "here");
  }

  /** Closes a socket, and stops counting on it without waiting for the other end. */
  dismiss(connection: Connection, code: number, reason: string): void {
    this.remove(connection);
    connection.socket.close(code, reason);
  }

  deliver({ frames, revoked }: Publication): void {
    for (const key of revoked) {
      for (const connection of this.#byAddress.get(key) ?? [])
        this.dismiss(connection, CLOSE_UNAUTHORISED, "Signed out");
    }
    const now = this.linkClock.now();
    for (const { to, frame } of frames) {
      const outgoing = encodeFrame(frame);
      for (const key of to)
        for (const connection of this.#byAddress.get(key) ?? [])
          connection.send(outgoing, now);
    }
  }

  stage(_db: unknown, publication: Publication): Promise<() => void> {
    return Promise.resolve(() => this.deliver(publication));
  }

  unreachableSince(userId: string): number | null {
    return this.#byAddress.has(userId)
      ? null
      : (this.#leftAt.get(userId) ?? this.#startedAt);
  }

  faultsOf(userId: string): readonly ReadinessFault[] {
    return faultsOfBestPhone(
      (this.#byAddress.get(userId) ?? []).map(({ faults }) => faults)
    );
  }
}
