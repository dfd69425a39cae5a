// Kills the server under load, again and again, and checks every acknowledged write.
// npm run soak [rounds]    on SQLite, or on the PostgreSQL cluster at TEST_DATABASE_URL
import assert from "node:assert/strict";
import { randomInt } from "node:crypto";
import { setTimeout as wait } from "node:timers/promises";
import { sql } from "kysely";
import { openDatabase } from "../apps/api/src/db/database";
import {
  endProcesses,
  moveToProcess,
  removeBundle,
} from "../apps/api/test/support/cli-process";
import { Ledger } from "../apps/api/test/support/ledger";
import { openWard } from "../apps/api/test/support/ward";

const rounds = Number(process.argv[2] ?? 100);
assert(Number.isInteger(rounds) && rounds > 0, "Give a number of rounds.");

const ward = await openWard(
  {
    ana: "1-4",
    ben: "5-8",
    cal: "float",
    dee: "1-4",
    eve: "21-24",
    lee: "lead",
  },
  { flowing: true, strict: false }
);
const people = Object.values(ward.people);
const { location } = ward.database;
const ledger = new Ledger(people);
// So that deadlines fall due around every kill.
await ward.configure({ escalateAfterSec: { urgent: 1 } });

async function countEscalations(): Promise<number> {
  const { db } = openDatabase(location, () => {});
  if (location.dialect === "sqlite") {
    const { rows } = await sql`pragma integrity_check`.execute(db);
    assert.deepEqual(rows, [{ integrity_check: "ok" }]);
  }
  const entries = await db
    .selectFrom("auditEvents")
    .select("id")
    .where("action", "=", "escalated")
    .execute();
  await db.destroy();
  return entries.length;
}

try {
  let server = await moveToProcess(ward);
  for (let round = 1; round <= rounds; round++) {
    for (const { phone } of people)
      Object.assign(phone, { frames: [], unread: [] });
    await Promise.all(people.map((person) => person.connect()));
    await Promise.all([
      ledger.write(),
      wait(randomInt(50, 1200)).then(() => server.stop("SIGKILL")),
    ]);
    assert.deepEqual(
      server.logs.filter(({ level }) => level !== "info"),
      []
    );

    // The server opens the store first, so that the recovery is its own.
    server = await moveToProcess(ward);
    await ledger.verify(location);
    console.log(
      `Round ${round}: ${ledger.acknowledged.length} acknowledged writes, all kept`
    );
  }
  await ledger.write(() => true);
  await ledger.verify(location);
  console.log(
    `${rounds} kills on ${location.dialect}: ${ledger.acknowledged.length} acknowledged writes and ${await countEscalations()} escalations, none lost or repeated.`
  );
  await ward.close();
} catch (error) {
  console.error(
    `The store is kept at ${ward.database.databaseUrl ?? ward.database.dataDir}`
  );
  throw error;
} finally {
  await endProcesses();
  removeBundle();
}
