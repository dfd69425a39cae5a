import { randomUUID } from "node:crypto";
import { chmodSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { runCli, serve } from "../support/cli-process";
import { fillDisk } from "../support/full-disk";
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
  const ward = await openWard({ ana: "1-4" });
  const { ana } = ward.people;
  const health = () => ward.client().send("GET", "/health");
  const body = { roomCode: "3", priority: "urgent", reasonIcon: "pain" };
  const key = { "Idempotency-Key": randomUUID() };
  expect((await health()).status).toBe(200);

  const makeRoom = await fillDisk(ward);
  expect(await ana.refused("POST", "/requests", body, key)).toEqual({
    status: 507,
    code: "storage_full",
    message: expect.stringMatching(/^Not sent/),
    phrase: { code: "server.storage_full", values: {} },
  });
  expect(await health()).toMatchObject({
    status: 503,
    body: { error: { code: "storage_full" } },
  });
  expect(await ana.list("/requests")).toEqual([]);

  expect(await makeRoom()).toContain("SQLITE_FULL");
  await ward.expectAlerted(await ana.post("/requests", body, key), ["ana"]);
  expect((await health()).status).toBe(200);
});
