import {
  DAY_MS,
  MAX_SHIFT_DAYS,
  siteDate,
  type Period,
} from "@nurse-call/models";
import type { Row } from "../db/row";
import type { Db } from "../db/tables";
import type {
  RosterBatch,
  RosterEntryRecord,
} from "../rules/roster/roster-entry-record";
import type { Held } from "../rules/roster/roster-entry.rules";
import type { ShiftAssignmentRecord } from "../rules/shifts/shift-assignment-record";
import { inBatches, recordStore, rowDecoder, toRow } from "./record-store";
import { shiftAssignmentStore } from "./shift-assignment.repository";

export const rosterEntryStore = recordStore<RosterEntryRecord>(
  "rosterEntries",
  {
    active: "boolean",
    ownHours: "boolean",
    roomIds: "json",
    roleIds: "json",
  }
);

// Bounds the search by end time, so that a year rostered ahead is not read through.
const LONGEST_SHIFT_MS = MAX_SHIFT_DAYS * DAY_MS;

const batchFromRow = rowDecoder<RosterBatch>({
  postings: "json",
  tellIds: "json",
});

function touching(
  db: Db,
  table: "shiftAssignments" | "rosterEntries",
  { startsAt, endsAt }: Period
) {
  return db
    .selectFrom(table)
    .where("endsAt", ">", startsAt)
    .where("endsAt", "<", endsAt + LONGEST_SHIFT_MS)
    .where("startsAt", "<", endsAt);
}

/** The entries that stand on one of the site's days. */
export async function entriesOn(
  db: Db,
  siteId: string,
  date: string,
  assignmentIds?: string[]
): Promise<RosterEntryRecord[]> {
  if (assignmentIds?.length === 0) return [];
  const rows = await db
    .selectFrom("rosterEntries")
    .selectAll()
    .where("siteId", "=", siteId)
    .where("date", "=", date)
    .where("active", "=", 1)
    .$if(assignmentIds !== undefined, (query) =>
      query.where("assignmentId", "in", assignmentIds ?? [])
    )
    .execute();
  return rows.map(rosterEntryStore.fromRow);
}

/** The days, from this one on, on which anybody is rostered. */
export async function rosteredDates(
  db: Db,
  siteId: string,
  from: string
): Promise<string[]> {
  const rows = await db
    .selectFrom("rosterEntries")
    .select("date")
    .distinct()
    .where("siteId", "=", siteId)
    .where("date", ">=", from)
    .orderBy("date")
    .execute();
  return rows.map(({ date }) => date);
}

/** One person's entries that stand and touch a period. */
export async function entriesOf(
  db: Db,
  userId: string,
  period: Period
): Promise<RosterEntryRecord[]> {
  const rows = await touching(db, "rosterEntries", period)
    .selectAll()
    .where("userId", "=", userId)
    .where("active", "=", 1)
    .$castTo<Row<RosterEntryRecord>>()
    .execute();
  return rows.map(rosterEntryStore.fromRow);
}

/** An assignment's entries that stand and are not over. */
export async function entriesAhead(
  db: Db,
  owner: { siteId: string; assignmentId: string },
  now: number
): Promise<RosterEntryRecord[]> {
  const rows = await db
    .selectFrom("rosterEntries")
    .selectAll()
    .where((row) => row.and({ ...owner, active: 1 }))
    .where("date", ">=", siteDate(now - LONGEST_SHIFT_MS - 2 * DAY_MS, "UTC"))
    .where("endsAt", ">", now)
    .execute();
  return rows.map(rosterEntryStore.fromRow);
}

/** Every ShiftAssignment of these entries, by start. */
export async function workedFor(
  db: Db,
  entryIds: string[]
): Promise<ShiftAssignmentRecord[]> {
  const all = db.selectFrom("shiftAssignments").selectAll();
  const rows = [];
  for (const ids of inBatches(entryIds))
    rows.push(
      ...(await all.where("id", "in", ids).execute()),
      ...(await all
        .where("entryId", "in", ids)
        .whereRef("entryId", "<>", "id")
        .execute())
    );
  return rows
    .map(shiftAssignmentStore.fromRow)
    .sort((a, b) => a.startsAt - b.startsAt || a.createdAt - b.createdAt);
}

export async function shiftsStartingIn(
  db: Db,
  siteId: string,
  period: Period,
  assignmentIds?: string[]
): Promise<ShiftAssignmentRecord[]> {
  if (assignmentIds?.length === 0) return [];
  const rows = await touching(db, "shiftAssignments", period)
    .selectAll()
    .where("siteId", "=", siteId)
    .where("startsAt", ">=", period.startsAt)
    .$if(assignmentIds !== undefined, (query) =>
      query.where("assignmentId", "in", assignmentIds ?? [])
    )
    .$castTo<Row<ShiftAssignmentRecord>>()
    .execute();
  return rows.map(shiftAssignmentStore.fromRow);
}

/** Each different set of rooms that is held in a period. There are far fewer of these than shifts. */
export async function placesDuring(db: Db, siteId: string, period: Period) {
  const rows = await touching(db, "shiftAssignments", period)
    .select(["assignmentId", "wardId", "roomIds"])
    .distinct()
    .where("siteId", "=", siteId)
    .execute();
  return rows.map((row) => ({
    ...row,
    roomIds: JSON.parse(row.roomIds) as string[],
  }));
}

/** What these people are already rostered for in a period, without the rooms. */
export async function heldDuring(
  db: Db,
  userIds: string[],
  period: Period
): Promise<Held[]> {
  const rows = await touching(db, "rosterEntries", period)
    .select(["userId", "assignmentId", "startsAt", "endsAt", "active"])
    .where("userId", "in", userIds)
    .execute();
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

export async function insertBatch(db: Db, batch: RosterBatch): Promise<void> {
  await db.insertInto("rosterBatches").values(toRow(batch)).execute();
}

/** Removes and gives a job's next batch. Call it with the site locked. */
export async function takeBatch(
  db: Db,
  jobId: string
): Promise<RosterBatch | undefined> {
  const row = await db
    .selectFrom("rosterBatches")
    .selectAll()
    .where("jobId", "=", jobId)
    .orderBy("position")
    .limit(1)
    .executeTakeFirst();
  if (!row) return undefined;
  await db
    .deleteFrom("rosterBatches")
    .where("jobId", "=", jobId)
    .where("position", "=", row.position)
    .execute();
  return batchFromRow(row);
}

/** Batches whose job never began, which is one without a deadline. */
export async function pruneBatches(db: Db, before: number): Promise<void> {
  await db
    .deleteFrom("rosterBatches")
    .where("createdAt", "<", before)
    .where("jobId", "not in", (query) =>
      query
        .selectFrom("deadlines")
        .select("subjectId")
        .where("kind", "=", "roster.batch")
    )
    .execute();
}
