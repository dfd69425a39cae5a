import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { chmodSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { runCli, serve } from "../support/cli-process";
import { openWard } from "../support/ward";
import { withProcesses } from "../support/with-processes";

const newFolder = withProcesses();

test("the data folder is its owner's alone, and a second server on it is refused", async () => {
  const folder = newFolder();
  chmodSync(folder, 0o755);
  const first = await serve(["--data", folder]);
  const paths = [
    folder,
    ...readdirSync(folder).map((name) => join(folder, name)),
  ];
  expect(paths.length).toBeGreaterThan(2);
  expect(paths.filter((path) => statSync(path).mode & 0o077)).toEqual([]);

  expect(
    await runCli(["serve", "--port", "0", "--data", folder])
  ).toMatchObject({
    code: 1,
    stderr: `Another server is already using ${folder}. Stop it first.\n`,
  });
  expect(
    await runCli(["serve", "--port", String(first.port), "--data", newFolder()])
  ).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("cannot listen"),
  });
  expect(await first.client.get("/health")).toEqual({ status: "ok" });
});

test("a full disk refuses a write as not sent and fails /health, until there is room again", async () => {
  const ward = await openWard({ ana: "1-4" }, { strict: false });
  const { ana } = ward.people;
  const { db } = ward.server.engine;
  const health = () => ward.client().send("GET", "/health");
  const body = {
    roomCode: "3",
    priority: "urgent",
    reasonIcon: "pain",
    note: "n".repeat(200),
  };
  const raise = (key) =>
    ana.send("POST", "/requests", body, { "Idempotency-Key": key });
  expect((await health()).status).toBe(200);

  // SQLite then fails exactly as it does on a full disk.
  await sql`pragma max_page_count = 1`.execute(db);
  let key;
  let saved = -1;
  let answer;
  do {
    saved += 1;
    answer = await raise((key = randomUUID()));
  } while (answer.status === 201 && saved < 200);

  expect(answer).toMatchObject({
    status: 507,
    body: {
      error: {
        code: "storage_full",
        message: expect.stringMatching(/^Not sent/),
      },
    },
  });
  expect(await health()).toMatchObject({
    status: 503,
    body: { error: { code: "storage_full" } },
  });
  expect(await ana.list("/requests")).toHaveLength(saved);

  await sql`pragma max_page_count = 1000000`.execute(db);
  expect((await raise(key)).status).toBe(201);
  await ward.clock.advance({ seconds: 1 });
  expect((await health()).status).toBe(200);
  expect(await ana.list("/requests")).toHaveLength(saved + 1);
  expect(ward.errors.splice(0).join()).toContain("SQLITE_FULL");
});
