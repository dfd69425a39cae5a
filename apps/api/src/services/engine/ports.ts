import type { ReadinessFault, ServerFrame } from "@nurse-call/models";
import type { Db } from "../../db/tables";

/** Where a frame goes. A user's or a device's own id is an address too. */
export const address = {
  session: (sessionId: string) => `session:${sessionId}`,
  staff: (siteId: string) => `staff:${siteId}`,
  walls: (siteId: string) => `walls:${siteId}`,
  bedside: (roomId: string) => `bedside:${roomId}`,
};

/** All that one commit says to the sockets. It is plain data, so that it can cross between nodes. */
export interface Publication {
  frames: { to: readonly string[]; frame: ServerFrame }[];
  /** Addresses whose sockets are closed as unauthorised. */
  revoked: string[];
}

export interface Publisher {
  /** Runs last inside the transaction. What it returns runs once that has committed. */
  stage(db: Db, publication: Publication): Promise<() => void>;
}

export interface Presence {
  /** Null while the user has a live socket. */
  unreachableSince(userId: string): number | null;
  /** What keeps the user's best phone from sounding. */
  faultsOf(userId: string): readonly ReadinessFault[];
}
