import { CLEARED_AT_BEDSIDE } from "@nurse-call/models";
import type { Db } from "../db/tables";
import type { NurseCallRecord } from "../rules/nurse-call/nurse-call-record";
import { recordStore } from "./record-store";

export const nurseCallStore = recordStore<NurseCallRecord>("nurseCalls", {
  overdue: "boolean",
  reachesBeyondRoom: "boolean",
  riskFlags: "json",
  reasonIcons: "json",
  routing: "json",
});

const MOST_PRIOR_CALLS = 100;

const unfinished = (db: Db, siteId: string) =>
  db
    .selectFrom("nurseCalls")
    .selectAll()
    .where("siteId", "=", siteId)
    .where("completedAt", "is", null);

export async function unfinishedNurseCalls(
  db: Db,
  siteId: string
): Promise<NurseCallRecord[]> {
  return (await unfinished(db, siteId).execute()).map(nurseCallStore.fromRow);
}

/** Reading whole calls would hold up the site's timers when thousands are open. */
export async function unfinishedRoutings(db: Db, siteId: string) {
  const rows = await unfinished(db, siteId)
    .clearSelect()
    .select(["id", "routing"])
    .execute();
  return rows.map(({ id, routing }) => ({
    id,
    routing: JSON.parse(routing) as NurseCallRecord["routing"],
  }));
}

/** Those that a change to these rooms' holders, or to these people, could route differently. */
export async function unfinishedNurseCallsTouching(
  db: Db,
  siteId: string,
  roomIds: string[],
  userIds: string[]
): Promise<NurseCallRecord[]> {
  const rows = await unfinished(db, siteId)
    .where((row) =>
      row.or([
        row("reachesBeyondRoom", "=", 1),
        row("assigneeId", "in", userIds),
        ...(roomIds.length > 0 ? [row("roomId", "in", roomIds)] : []),
      ])
    )
    .execute();
  return rows.map(nurseCallStore.fromRow);
}

/** With a null room, the calls from places that matched no room. */
export async function unfinishedNurseCallsIn(
  db: Db,
  siteId: string,
  roomId: string | null
): Promise<NurseCallRecord[]> {
  const rows = await unfinished(db, siteId)
    .where("roomId", roomId === null ? "is" : "=", roomId)
    .execute();
  return rows.map(nurseCallStore.fromRow);
}

export async function callsClearedUnanswered(
  db: Db,
  callPointId: string,
  since: number
): Promise<NurseCallRecord[]> {
  const rows = await db
    .selectFrom("nurseCalls as cleared")
    .selectAll()
    .where("callPointId", "=", callPointId)
    .where("acceptedAt", "is", null)
    .where("completedAt", ">=", since)
    .where("outcomeCode", "=", CLEARED_AT_BEDSIDE)
    // Once somebody has answered a later call from that bell, the patient has been heard.
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom("nurseCalls as later")
            .select("later.id")
            .whereRef("later.roomId", "=", "cleared.roomId")
            .whereRef("later.createdAt", ">=", "cleared.completedAt")
            .whereRef("later.callPointId", "=", "cleared.callPointId")
            .where("later.acceptedAt", "is not", null)
        )
      )
    )
    .execute();
  return rows.map(nurseCallStore.fromRow);
}

/** The calls that these people hold, and every unfinished call for help. */
export async function callsOccupying(
  db: Db,
  siteId: string,
  userIds: string[]
): Promise<NurseCallRecord[]> {
  const rows = await db
    .selectFrom("nurseCalls")
    .selectAll()
    .where("assigneeId", "in", userIds)
    .where("heldSince", "is not", null)
    .unionAll(unfinished(db, siteId).where("help", "is not", null))
    .execute();
  return rows.map(nurseCallStore.fromRow);
}

export function roomLastFinishedIn(db: Db, userId: string, since: number) {
  return db
    .selectFrom("nurseCalls")
    .select("roomId")
    .where("assigneeId", "=", userId)
    .where("completedAt", ">=", since)
    .where("roomId", "is not", null)
    .$narrowType<{ roomId: string }>()
    .orderBy("completedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}

export function roomsAttendedBy(db: Db, userId: string) {
  return db
    .selectFrom("nurseCalls")
    .select(["roomId", "heldSince"])
    .where("assigneeId", "=", userId)
    .where("heldSince", "is not", null)
    .$narrowType<{ heldSince: number }>()
    .execute();
}

export async function callsInRoomBetween(
  db: Db,
  roomId: string,
  from: number,
  to: number
): Promise<NurseCallRecord[]> {
  const rows = await db
    .selectFrom("nurseCalls")
    .selectAll()
    .where("roomId", "=", roomId)
    .where("createdAt", ">=", from)
    .where("createdAt", "<=", to)
    .orderBy("createdAt", "desc")
    .limit(MOST_PRIOR_CALLS)
    .execute();
  return rows.map(nurseCallStore.fromRow);
}
