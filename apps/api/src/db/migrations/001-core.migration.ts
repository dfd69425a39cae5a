import { sql, type Kysely } from "kysely";
import { addSequence, refuse, type DialectName } from "../dialect";
import { defineIndex, defineTable } from "../schema-builder";

const ofSite = { id: "text", siteId: ">sites" } as const;
const listed = { ...ofSite, active: "integer" } as const;

async function createDirectory(db: Kysely<unknown>): Promise<void> {
  await defineTable(db, "sites", {
    id: "text",
    name: "text",
    timeZone: "text",
    settings: "text",
    active: "integer",
  })
    .addColumn("rosterVersion", "bigint", (column) =>
      column.notNull().defaultTo(0)
    )
    .execute();
  await defineTable(db, "wards", { ...listed, name: "text" }).execute();
  await defineTable(db, "rooms", {
    ...listed,
    wardId: ">wards",
    code: "text",
  }).execute();
  await sql`create unique index rooms_code on rooms ("wardId", lower(code))`.execute(
    db
  );
  await defineTable(db, "roles", {
    ...listed,
    name: "text",
    iconKey: "text",
  }).execute();
  await defineTable(db, "users", {
    ...listed,
    username: "text",
    usernameKey: "text",
    displayName: "text",
    roleIds: "text",
    isLead: "integer",
    isAdmin: "integer",
    pushToken: "text?",
  }).execute();
  await defineIndex(db, "users", ["usernameKey"]).unique().execute();
  await defineTable(db, "assignments", {
    ...listed,
    label: "text",
    roomIds: "text",
    roleIds: "text",
    wardId: ">wards?",
    wholeWard: "integer",
  }).execute();
  await defineTable(db, "shifts", {
    ...listed,
    name: "text",
    startTime: "text",
    endTime: "text",
  }).execute();
  await defineTable(db, "devices", {
    ...listed,
    kind: "text",
    label: "text",
    roomId: ">rooms?",
    wardId: ">wards?",
    keyHash: "text",
    faulty: "integer",
    lastHeardAt: "bigint?",
  }).execute();
  await defineIndex(db, "devices", ["keyHash"]).unique().execute();
  await defineTable(db, "occupants", {
    roomId: ">rooms",
    siteId: ">sites",
    stayId: "text",
    patientLabel: "text",
    riskFlags: "text",
  }).execute();
  await defineIndex(db, "occupants", ["roomId"]).unique().execute();
  await defineTable(db, "passwords", {
    userId: ">users",
    hash: "text",
  }).execute();
  await defineIndex(db, "passwords", ["userId"]).unique().execute();
}

async function createWork(db: Kysely<unknown>): Promise<void> {
  await defineTable(db, "shiftAssignments", {
    ...listed,
    userId: ">users",
    assignmentId: ">assignments",
    shiftId: ">shifts?",
    label: "text",
    roomIds: "text",
    roleIds: "text",
    wardId: ">wards?",
    startsAt: "bigint",
    endsAt: "bigint",
    sessionId: "text?",
    breakEndsAt: "bigint?",
    coverUserId: ">users?",
    phase: "text",
    createdAt: "bigint",
  })
    .addCheckConstraint("shift_runs_forward", sql`"startsAt" <= "endsAt"`)
    .execute();
  await defineIndex(db, "shiftAssignments", [
    "siteId",
    "endsAt",
    "startsAt",
  ]).execute();
  await defineIndex(db, "shiftAssignments", ["userId", "endsAt"]).execute();

  await defineTable(db, "nurseCalls", {
    ...ofSite,
    version: "integer",
    roomId: ">rooms?",
    wardId: ">wards?",
    locationText: "text?",
    stayId: "text?",
    patientLabel: "text",
    riskFlags: "text",
    priority: "text",
    reasonIcon: "text",
    reasonIcons: "text",
    note: "text?",
    source: "text",
    raisedBy: ">users?",
    callPointId: ">devices?",
    pressCount: "integer",
    state: "text",
    assigneeId: ">users?",
    toRoleId: ">roles?",
    escalationLevel: "integer",
    overdue: "integer",
    reachesBeyondRoom: "integer",
    nextDueAt: "bigint?",
    createdAt: "bigint",
    acceptedAt: "bigint?",
    heldSince: "bigint?",
    completedAt: "bigint?",
    outcomeCode: "text?",
    routing: "text",
  })
    .addCheckConstraint(
      "call_has_a_place",
      sql`"roomId" is not null or "locationText" is not null`
    )
    .addCheckConstraint(
      "accepted_call_has_a_holder",
      sql`state <> 'accepted' or "assigneeId" is not null`
    )
    .addCheckConstraint(
      "unfinished_call_has_a_deadline",
      sql`(state = 'completed') = ("nextDueAt" is null)`
    )
    .addCheckConstraint(
      "completed_call_has_an_outcome",
      sql`(state = 'completed') = ("completedAt" is not null and "outcomeCode" is not null)`
    )
    .execute();
  await defineIndex(db, "nurseCalls", ["siteId", "roomId"], "_unfinished")
    .where(sql.ref("completedAt"), "is", null)
    .execute();
  await defineIndex(db, "nurseCalls", ["assigneeId"], "_held")
    .where(sql.ref("heldSince"), "is not", null)
    .execute();
  await defineIndex(db, "nurseCalls", ["roomId", "createdAt"]).execute();

  await defineTable(db, "duressEvents", {
    ...ofSite,
    version: "integer",
    raisedBy: ">users",
    roomId: ">rooms?",
    wardId: ">wards?",
    locationText: "text",
    locationKind: "text",
    state: "text",
    responderIds: "text",
    isTest: "integer",
    holdUntil: "bigint?",
    createdAt: "bigint",
    alertedAt: "bigint?",
    respondedAt: "bigint?",
    realertCount: "integer",
    resolvedAt: "bigint?",
    resolvedBy: ">users?",
    closingNote: "text?",
    routing: "text",
  }).execute();
  // One unfinished event a person, beside at most one self-test.
  await defineIndex(
    db,
    "duressEvents",
    ["siteId", "raisedBy", "isTest"],
    "_unfinished"
  )
    .unique()
    .where(sql.ref("resolvedAt"), "is", null)
    .execute();
}

async function createHistory(
  db: Kysely<unknown>,
  dialect: DialectName
): Promise<void> {
  await defineTable(db, "alerts", {
    ...ofSite,
    kind: "text",
    subjectId: "text",
    reason: "text",
    names: "text",
    values: "text",
    createdAt: "bigint",
    sounding: "text?",
    audience: "text",
  }).execute();
  await defineIndex(db, "alerts", ["subjectId"]).execute();
  await defineIndex(db, "alerts", ["siteId"], "_sounding")
    .where(sql.ref("sounding"), "is not", null)
    .execute();
  await defineTable(db, "receipts", {
    alertId: ">alerts",
    sessionId: "text",
    userId: ">users",
    at: "bigint",
  }).execute();
  await defineIndex(db, "receipts", ["alertId", "sessionId"])
    .unique()
    .execute();

  const auditEvents = defineTable(db, "auditEvents", {
    siteId: ">sites",
    entityType: "text",
    entityId: "text",
    action: "text",
    actorId: ">users?",
    at: "bigint",
    details: "text",
  });
  await addSequence(auditEvents, dialect).execute();
  await defineIndex(db, "auditEvents", ["entityId", "id"]).execute();
  await defineIndex(db, "auditEvents", ["siteId", "id"]).execute();
}

/** Not records: these rows may be pruned. */
async function createWorkingState(db: Kysely<unknown>): Promise<void> {
  await defineTable(db, "deadlines", {
    kind: "text",
    subjectId: "text",
    siteId: ">sites",
    dueAt: "bigint",
  }).execute();
  await defineIndex(db, "deadlines", ["kind", "subjectId"]).unique().execute();
  await defineIndex(db, "deadlines", ["dueAt"]).execute();
  await defineTable(db, "sessions", {
    ...ofSite,
    userId: ">users",
    tokenHash: "text",
    ticketHash: "text?",
    createdAt: "bigint",
    lastSeenAt: "bigint",
    endedBy: "text?",
  }).execute();
  await defineIndex(db, "sessions", ["tokenHash"]).unique().execute();
  await defineIndex(db, "sessions", ["ticketHash"]).execute();
  await defineIndex(db, "sessions", ["siteId", "userId"], "_live")
    .where(sql.ref("endedBy"), "is", null)
    .execute();
  await defineTable(db, "codes", {
    codeHash: "text",
    purpose: "text",
    subjectId: "text",
    siteId: ">sites?",
    expiresAt: "bigint",
  }).execute();
  await defineIndex(db, "codes", ["purpose", "subjectId"]).unique().execute();
  await defineTable(db, "idempotencyKeys", {
    callerId: "text",
    key: "text",
    fingerprint: "text",
    recordId: "text",
    createdAt: "bigint",
  }).execute();
  await defineIndex(db, "idempotencyKeys", ["callerId", "key"])
    .unique()
    .execute();
  await defineTable(db, "whereabouts", {
    userId: ">users",
    roomId: ">rooms?",
    setAt: "bigint",
  }).execute();
  await defineIndex(db, "whereabouts", ["userId"]).unique().execute();
}

export async function createCore(
  db: Kysely<unknown>,
  dialect: DialectName
): Promise<void> {
  await createDirectory(db);
  await createWork(db);
  await createHistory(db, dialect);
  await createWorkingState(db);

  const records = [
    "sites",
    "wards",
    "rooms",
    "roles",
    "users",
    "assignments",
    "shifts",
    "devices",
    "occupants",
    "shiftAssignments",
    "nurseCalls",
    "duressEvents",
    "alerts",
    "receipts",
    "auditEvents",
  ];
  for (const table of records) await refuse(db, dialect, table, "delete");
  for (const table of ["receipts", "auditEvents"])
    await refuse(db, dialect, table, "update");
}
