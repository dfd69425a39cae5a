import BetterSqlite from "better-sqlite3";
import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { restore } from "../../src/db/backup";
import { countRows } from "../support/row-counts";
import { createTestDatabase } from "../support/test-database";
import { until } from "../support/until";
import { openWard, Ward } from "../support/ward";

/** As 0.1.0 stored it with every heartbeat's key. */
const HEARTBEAT_FINGERPRINT = "VSU74bs-Wed021WUy2BJ7YKjvi999ewc8T8GhrKuTFE";

const keyed = () => ({ "Idempotency-Key": randomUUID() });

test("no table grows while bedside pages beat, the wall polls and phones ping and report", async () => {
  const ward = await openWard(
    { ana: "1-8, 12B", far: "21-24", lee: "lead" },
    { movesHeartbeats: true }
  );
  const { ana } = ward.people;
  const bedside = ward.client((await ward.bedside("3").device()).key);
  const wall = ward.client(
    (await ward.admin.post("/displays", { label: "Station" })).key
  );
  const idle = async (halfMinutes: number) => {
    for (let turn = 0; turn < halfMinutes; turn++) {
      await bedside.post("/bedside/heartbeat", undefined, keyed());
      await bedside.post("/bedside/heartbeat", { sequence: turn }, keyed());
      await bedside.get("/bedside/status");
      await wall.get("/wall");
      await ward.client().get("/health");
      await ana.get("/contacts");
      await ana.disconnect();
      await ana.connect();
      ana.phone.send({ type: "readiness", faults: ["low_battery"] });
      await ward.clock.advance({ seconds: 30 });
    }
    return countRows(ward.database.location.file);
  };
  const before = await idle(1);
  expect(await idle(12)).toEqual(before);
});

test("a 0.1.0 store loses its heartbeats' keys and no other, and the key left on a deactivated device is dead", async () => {
  const read = (name: string) =>
    readFileSync(new URL(`releases/0.1.0/${name}`, import.meta.url));
  const facts = JSON.parse(read("facts.json").toString());
  const ward = new Ward({ start: new Date(facts.now).toISOString() });
  const { dataDir, location } = (ward.database = await createTestDatabase());
  const stored = join(dataDir, "stored.sqlite");
  writeFileSync(stored, gunzipSync(read("store.sqlite.gz")));

  const old = new BetterSqlite(stored);
  old.exec("update devices set active = 0");
  const insert = old.prepare(
    "insert into idempotencyKeys values (?, ?, ?, ?, ?)"
  );
  const others = countRows(stored).idempotencyKeys + 300;
  old.transaction(() => {
    for (let index = 0; index < 900; index++) {
      const fingerprint = index % 3 ? HEARTBEAT_FINGERPRINT : "of a press";
      // Several in each millisecond, so that batches end among equals.
      insert.run(
        "tablet",
        randomUUID(),
        fingerprint,
        "record",
        facts.now - Math.floor(index / 7)
      );
    }
  })();
  old.close();
  restore(stored, dataDir);
  await ward.start();

  try {
    await until(
      "the heartbeats are pruned",
      () => countRows(location.file).idempotencyKeys === others
    );
    const admin = ward.client(facts.tokens.admin);
    for (const { id } of await admin.list("/call-points"))
      expect(
        await admin.patch(`/call-points/${id}`, { active: true })
      ).toMatchObject({ hasKey: false, watched: true });
    expect(
      (await ward.client(facts.callPointKey).send("GET", "/bedside/status"))
        .status
    ).toBe(401);
    expect(ward.errors).toEqual([]);
  } finally {
    await ward.server.close();
    await ward.database.remove();
  }
});
