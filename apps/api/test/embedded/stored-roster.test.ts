import { toIso } from "@nurse-call/models";
import Sqlite from "better-sqlite3";
import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { restore } from "../../src/db/backup";
import { described } from "../support/roster";
import { createTestDatabase } from "../support/test-database";
import { Ward } from "../support/ward";

const read = (name: string) =>
  readFileSync(new URL(`releases/0.1.0/${name}`, import.meta.url));
const at = (date: string, time: string) => Date.parse(`${date}T${time}Z`);

/** Adds to the stored site what a worked week left behind in 0.1.0, in that release's own form. */
function addWorkedDays(file: string, now: number) {
  const db = new Sqlite(file);
  const one = (sql: string) =>
    db.prepare<[], Record<string, string>>(sql).get();
  const insert = (table: string, row: object) =>
    db
      .prepare(
        `insert into ${table} (${Object.keys(row)}) values (${Object.keys(row).map(() => "?")})`
      )
      .run(Object.values(row));
  const model = one(
    "select * from shiftAssignments where label = 'Rooms 1-4' and sessionId is not null"
  );
  const { siteId, userId, assignmentId } = model;
  const leadId = one("select id from users where username = 'lee'").id;
  const shiftId = one("select id from shifts where name = 'Day'").id;

  const store = (date: string, log: string[], row = {}) => {
    const id = randomUUID();
    let hours;
    for (const line of log) {
      const [action, by, from, to] = line.split(" ");
      hours = { startsAt: at(date, from), endsAt: at(date, to) };
      insert("auditEvents", {
        siteId,
        entityType: "shift_assignment",
        entityId: id,
        action,
        actorId: by === "lead" ? leadId : userId,
        at: now,
        details: JSON.stringify({
          startsAt: toIso(hours.startsAt),
          endsAt: toIso(hours.endsAt),
        }),
      });
    }
    const createdAt = at("2026-12-20", "12:00");
    insert("shiftAssignments", {
      ...model,
      id,
      shiftId,
      phase: "over",
      createdAt,
      ...hours,
      ...row,
    });
  };
  store("2026-12-28", [
    "created lead 07:00 11:00",
    "confirmed own 06:45 11:00",
    "extended own 06:45 12:00",
  ]);
  store(
    "2026-12-29",
    [
      "created lead 07:00 15:30",
      "confirmed own 06:45 15:30",
      "adjusted lead 06:45 14:00",
    ],
    { active: 0, endsAt: at("2026-12-29", "10:00") }
  );
  store("2026-12-30", ["created lead 09:16 15:30"], {
    createdAt: at("2026-12-30", "09:16"),
  });
  store("2026-12-31", ["created lead 07:00 15:30"], {
    active: 0,
    sessionId: null,
  });
  store("2027-01-01", ["created own 07:05 15:30"], {
    createdAt: at("2027-01-01", "07:05"),
  });

  const jobId = randomUUID();
  const hours = {
    startsAt: at("2027-01-08", "07:00"),
    endsAt: at("2027-01-08", "15:30"),
  };
  insert("rosterBatches", {
    jobId,
    position: 3,
    actorId: leadId,
    postings: JSON.stringify([{ userId, assignmentId, shiftId, ...hours }]),
    tellIds: JSON.stringify([userId]),
    createdAt: now,
  });
  insert("deadlines", {
    kind: "roster.batch",
    subjectId: jobId,
    siteId,
    dueAt: now + 5000,
  });
  db.close();
}

test("0.1.0's shifts get back the plan that leads made, and an import that it left is finished", async () => {
  const facts = JSON.parse(read("facts.json").toString());
  const ward = new Ward({ start: toIso(new Date(facts.now).getTime()) });
  const { dataDir } = (ward.database = await createTestDatabase());
  const stored = join(dataDir, "stored.sqlite");
  writeFileSync(stored, gunzipSync(read("store.sqlite.gz")));
  addWorkedDays(stored, ward.clock.now());
  restore(stored, dataDir);
  await ward.start();
  const lee = ward.client(facts.tokens.lee);
  const weekOf = async (from: string) =>
    (await lee.list(`/roster?from=${from}&days=7`))
      .map(
        (line) =>
          `${line.date} ${described(line)}: ${line.plan ? described(line.plan).slice(-11) : "unplanned"}`
      )
      .sort();

  try {
    await ward.clock.advance({ seconds: 6 });
    expect(await weekOf("2026-12-28")).toEqual([
      "2026-12-28 Rooms 1-4 06:45-12:00: 07:00-11:00",
      "2026-12-29 Rooms 1-4 06:45-10:00: 07:00-14:00",
      "2026-12-30 Rooms 1-4 09:16-15:30: 07:00-15:30",
      "2027-01-01 Rooms 1-4 07:05-15:30: unplanned",
    ]);
    expect(await weekOf("2027-01-04")).toEqual([
      "2027-01-06 Rooms 1-4 09:00-17:00: unplanned",
      "2027-01-06 Rooms 5-8 09:00-17:00: unplanned",
      "2027-01-06 Ward A lead 09:00-17:00: unplanned",
      "2027-01-07 Rooms 1-4 09:00-17:00: 09:00-17:00",
      "2027-01-07 Rooms 5-8 09:00-17:00: 09:00-17:00",
      "2027-01-07 Ward A lead 09:00-17:00: 09:00-17:00",
      "2027-01-08 Rooms 1-4 07:00-15:30: 07:00-15:30",
    ]);
    expect(ward.errors).toEqual([]);
  } finally {
    await ward.server.close();
    await ward.database.remove();
  }
});
