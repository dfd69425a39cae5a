import { roomCodeKey, type Invitation, type Room } from "@nurse-call/models";
import {
  hasAcceptedNurseCall,
  userIdsWithNoPassword,
} from "../../repositories/setup.repository";
import type { UserRecord } from "../../rules/engine/directory";
import { chunked } from "../../rules/sets";
import { requireRecord } from "./directory-records";
import { addRooms } from "./directory.service";
import { write, type Context } from "../engine/context";
import type { Tx } from "../engine/transaction";
import { issueJoinCode } from "../accounts/user.service";

// Few enough that a call for help never waits long for the site's lock.
const PEOPLE_A_TRANSACTION = 25;

export async function setupProgress({
  engine: { db },
  caller: { siteId },
}: Context) {
  return {
    hasAcceptedNurseCall: await hasAcceptedNurseCall(db, siteId),
    notJoinedIds: await userIdsWithNoPassword(db, siteId),
  };
}

/** Adds those that the ward lacks, and answers with every room that was named. */
export function createRooms(
  context: Context,
  { wardId, codes }: { wardId: string; codes: string[] }
): Promise<Room[]> {
  const keys = new Set(codes.map(roomCodeKey));
  return write(
    context,
    async (tx) => {
      const { directory } = tx.world;
      requireRecord(tx, "wards", wardId);
      await addRooms(
        tx,
        wardId,
        codes.filter(
          (code) =>
            !directory.roomsCoded(code).some((room) => room.wardId === wardId)
        )
      );
      return wardId;
    },
    ({ world }) =>
      world.directory
        .all("rooms")
        .filter(
          (room) => room.wardId === wardId && keys.has(roomCodeKey(room.code))
        )
  );
}

/** Gives each of many people a join code, a few to a transaction. A repeat of the request gives none. */
export async function inviteMany<Item>(
  context: Context,
  action: string,
  items: Item[],
  userOf: (tx: Tx, item: Item) => UserRecord | Promise<UserRecord>
): Promise<Invitation[]> {
  const { engine, caller } = context;
  const invitations: Invitation[] = [];
  let batches: Item[][] = [];
  await write(
    context,
    (tx) => {
      tx.audit("site", tx.siteId, action, { count: items.length });
      batches = chunked(items, PEOPLE_A_TRANSACTION);
      return Promise.resolve(tx.siteId);
    },
    () => null
  );
  for (const batch of batches) {
    await engine.transactRoutine(caller.siteId, async (tx) => {
      tx.actorId = caller.userId;
      for (const item of batch) {
        const { id, displayName, username } = await userOf(tx, item);
        invitations.push({
          displayName,
          username,
          joinCode: await issueJoinCode(tx, id),
        });
      }
    });
  }
  return invitations;
}

/** New links for everyone who has not joined yet. Their earlier links stop working. */
export async function inviteThoseNotJoined(
  context: Context
): Promise<Invitation[]> {
  const userIds = await userIdsWithNoPassword(
    context.engine.db,
    context.caller.siteId
  );
  return inviteMany(context, "join_links_renewed", userIds, (tx, id) =>
    requireRecord(tx, "users", id)
  );
}
