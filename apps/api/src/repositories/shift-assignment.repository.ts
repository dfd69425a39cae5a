import type { Period } from "@nurse-call/models";
import type { Db } from "../db/tables";
import type { ShiftAssignmentRecord } from "../rules/shifts/shift-assignment-record";
import { recordStore } from "./record-store";

export const shiftAssignmentStore = recordStore<ShiftAssignmentRecord>(
  "shiftAssignments",
  {
    active: "boolean",
    roomIds: "json",
    roleIds: "json",
  }
);

type Owner = { siteId: string; assignmentId?: string } | { userId: string };

/** Those of a site, or of one person, that touch a period, by start. Ended ones are included. */
export async function shiftsDuring(
  db: Db,
  owner: Owner,
  period: Period
): Promise<ShiftAssignmentRecord[]> {
  const rows = await db
    .selectFrom("shiftAssignments")
    .selectAll()
    .where((row) => row.and(owner))
    .where("endsAt", ">", period.startsAt)
    .where("startsAt", "<", period.endsAt)
    .execute();
  return rows
    .map(shiftAssignmentStore.fromRow)
    .sort((a, b) => a.startsAt - b.startsAt || a.createdAt - b.createdAt);
}

/** Those running or still to come. */
export async function shiftsAhead(
  db: Db,
  owner: Owner,
  now: number
): Promise<ShiftAssignmentRecord[]> {
  const shifts = await shiftsDuring(db, owner, {
    startsAt: now,
    endsAt: Number.MAX_SAFE_INTEGER,
  });
  return shifts.filter((shift) => shift.active);
}
