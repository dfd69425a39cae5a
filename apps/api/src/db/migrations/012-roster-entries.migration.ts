import {
  addSiteDays,
  shiftOn,
  siteDate,
  type Period,
} from "@nurse-call/models";
import { sql, type Kysely } from "kysely";
import { refuse, type DialectName } from "../dialect";
import { defineIndex, defineTable } from "../schema-builder";

const PAGE = 500;

interface StoredShift extends Period {
  id: string;
  siteId: string;
  userId: string;
  assignmentId: string;
  shiftId: string | null;
  label: string;
  roomIds: string;
  roleIds: string;
  wardId: string | null;
  active: number;
  sessionId: string | null;
  createdAt: number;
}

interface Logged {
  id: number;
  entityType: string;
  entityId: string;
  action: string;
  actorId: string | null;
  details: string;
}

/** The tables as they stand at this migration. */
type Store = Kysely<{
  shiftAssignments: StoredShift;
  auditEvents: Logged;
  sites: { id: string; timeZone: string };
  users: { id: string; isLead: number; isAdmin: number };
  shifts: { id: string; startTime: string; endTime: string };
  rosterEntries: Record<string, unknown>;
}>;

type Shift = Awaited<ReturnType<typeof pageAfter>>[number];

function pageAfter(db: Store, id: string) {
  return db
    .selectFrom("shiftAssignments as worked")
    .innerJoin("sites", "sites.id", "worked.siteId")
    .innerJoin("users", "users.id", "worked.userId")
    .leftJoin("shifts", "shifts.id", "worked.shiftId")
    .selectAll("worked")
    .select(["timeZone", "isLead", "isAdmin", "startTime", "endTime"])
    .where("worked.id", ">", id)
    .orderBy("worked.id")
    .limit(PAGE)
    .execute();
}

/** The hours that it was created with, and then each that a lead changed. */
function plannedHours(shift: Shift, log: Logged[]): Period {
  const planned = { startsAt: shift.startsAt, endsAt: shift.endsAt };
  let last: Partial<Record<keyof Period, string>> = {};
  for (const { action, details } of log) {
    const logged = JSON.parse(details) as typeof last;
    if (!logged.endsAt) continue;
    for (const edge of ["startsAt", "endsAt"] as const)
      if (
        ["created", "adjusted"].includes(action) &&
        logged[edge] !== last[edge]
      )
        planned[edge] = Date.parse(logged[edge] ?? "");
    last = logged;
  }
  return planned;
}

const runsByDay = new Map<string, (Period & { date: string })[]>();

function runOf({ startTime, endTime, timeZone }: Shift, hours: Period) {
  if (startTime === null || endTime === null) return undefined;
  const today = siteDate(hours.startsAt, timeZone);
  const key = [today, startTime, endTime, timeZone].join();
  const runs =
    runsByDay.get(key) ??
    [0, -1, 1]
      .map((days) => addSiteDays(today, days))
      .map((date) => ({
        date,
        ...shiftOn({ startTime, endTime }, date, timeZone),
      }));
  runsByDay.set(key, runs);
  const shared = (run: Period) =>
    Math.min(run.endsAt, hours.endsAt) - Math.max(run.startsAt, hours.startsAt);
  return runs.toSorted((a, b) => shared(b) - shared(a))[0];
}

/** None for a shift that its holder started unrostered, or that was called off before it was worked. */
function entryOf(shift: Shift, log: Logged[]) {
  const hours = plannedHours(shift, log);
  const creatorId = log.find(({ action }) => action === "created")?.actorId;
  const wasAhead = hours.startsAt > shift.createdAt;
  const isPlanned =
    creatorId !== shift.userId ||
    (shift.isLead + shift.isAdmin > 0 && (wasAhead || !shift.sessionId));
  const wasCalledOff =
    !shift.active && (!shift.sessionId || shift.endsAt <= hours.startsAt);
  if (!isPlanned || wasCalledOff || hours.endsAt <= hours.startsAt) return [];

  const run = runOf(shift, hours);
  // Someone who was added to a shift under way was stored from that moment.
  const startsAt =
    run && !wasAhead ? Math.min(run.startsAt, hours.startsAt) : hours.startsAt;
  const { id, siteId, userId, assignmentId, shiftId, wardId } = shift;
  const { label, roomIds, roleIds, createdAt } = shift;
  return {
    ...{ id, siteId, userId, assignmentId, shiftId, wardId },
    ...{ label, roomIds, roleIds, createdAt, startsAt },
    endsAt: hours.endsAt,
    date: run?.date ?? siteDate(startsAt, shift.timeZone),
    ownHours: Number(run?.startsAt !== startsAt || run.endsAt !== hours.endsAt),
    active: 1,
  };
}

async function recoverPlans(db: Store): Promise<void> {
  let shifts = await pageAfter(db, "");
  while (shifts.length > 0) {
    const ids = shifts.map(({ id }) => id);
    const log = await db
      .selectFrom("auditEvents")
      .selectAll()
      .where("entityId", "in", ids)
      .where("entityType", "=", "shift_assignment")
      .orderBy("id")
      .execute();
    const entries = shifts.flatMap((shift) =>
      entryOf(
        shift,
        log.filter(({ entityId }) => entityId === shift.id)
      )
    );
    if (entries.length > 0)
      await db.insertInto("rosterEntries").values(entries).execute();
    shifts = await pageAfter(db, ids.at(-1) ?? "");
  }
  runsByDay.clear();
}

/** The plan gets a table of its own. What leads planned for the shifts so far is read back from the audit log. */
export async function createRosterEntries(
  db: Kysely<unknown>,
  dialect: DialectName
): Promise<void> {
  await defineTable(db, "rosterEntries", {
    id: "text",
    siteId: ">sites",
    userId: ">users",
    assignmentId: ">assignments",
    shiftId: ">shifts?",
    date: "text",
    ownHours: "integer",
    label: "text",
    roomIds: "text",
    roleIds: "text",
    wardId: ">wards?",
    startsAt: "bigint",
    endsAt: "bigint",
    active: "integer",
    createdAt: "bigint",
  })
    .addCheckConstraint("entry_runs_forward", sql`"startsAt" < "endsAt"`)
    .execute();
  await defineIndex(db, "rosterEntries", ["siteId", "date"]).execute();
  await defineIndex(db, "rosterEntries", [
    "userId",
    "endsAt",
    "startsAt",
  ]).execute();
  await refuse(db, dialect, "rosterEntries", "delete");
  await db.schema
    .alterTable("shiftAssignments")
    .addColumn("entryId", "text", (column) =>
      column.references("rosterEntries.id")
    )
    .execute();

  await recoverPlans(db as Store);
  await sql`update "shiftAssignments" set "entryId" = id where id in (select id from "rosterEntries")`.execute(
    db
  );
  // An entry's first record is found by the id that they share, which spares an import one index.
  await defineIndex(db, "shiftAssignments", ["entryId"], "_later")
    .where(sql<boolean>`"entryId" <> id`)
    .execute();
}
