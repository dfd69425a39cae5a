import { sql } from "kysely";
import { openDatabase } from "../../src/db/database";
import { runCli, serveStoreOf } from "../support/cli-process";
import { createTestDatabase } from "../support/test-database";
import { openWard } from "../support/ward";
import { withProcesses } from "../support/with-processes";

withProcesses();

const PASSWORD = "a new long password";

function runOn({ dataDir, databaseUrl }, args: string[], password?: string) {
  return runCli([...args, "--data", dataDir], {
    DATABASE_URL: databaseUrl,
    NURSE_CALL_ADMIN_PASSWORD: password,
  });
}

const init = (admin: string, zone = "Europe/Dublin") => [
  "init",
  "--site",
  "Rowan House",
  "--time-zone",
  zone,
  "--admin",
  admin,
];

test("an empty server prints a set-up link that works once, and init adds a site while it serves", async () => {
  const database = await createTestDatabase();
  const server = await serveStoreOf({ database });
  const [, code] = /\/app\/first-run#(\S+)/.exec(server.stdout);
  const site = {
    code,
    siteName: "Oak House",
    timeZone: "UTC",
    username: "oak",
    displayName: "Oak",
    password: PASSWORD,
  };
  await server.client.post("/auth/first-run", site);
  expect(
    (await server.client.refused("POST", "/auth/first-run", site)).status
  ).toBe(401);
  expect(server.stderr).not.toContain(code);

  expect((await runOn(database, init("rowan"), PASSWORD)).code).toBe(0);
  expect(
    await server.client.post("/auth/login", {
      username: "rowan",
      password: PASSWORD,
    })
  ).toMatchObject({
    user: { isAdmin: true },
    site: { name: "Rowan House", timeZone: "Europe/Dublin" },
  });

  const refusals = await Promise.all([
    runOn(database, init("ROWAN"), PASSWORD),
    runOn(database, init("ash", "Mars/Olympus"), PASSWORD),
    runOn(database, init("ash"), "short"),
    runOn(database, init("ash")),
  ]);
  expect(refusals).toMatchObject(
    [
      /username ROWAN is taken/,
      /--time-zone/,
      /at least 8/,
      /Set NURSE_CALL_ADMIN_PASSWORD/,
    ].map((message) => ({ code: 1, stderr: expect.stringMatching(message) }))
  );
  await server.stop();
  await database.remove();
});

test("recover gives an administrator a new password while the server runs, and ends their sign-ins and sockets", async () => {
  const ward = await openWard({ ana: "off" }, { flowing: true });
  const { admin } = ward;
  await admin.connect();
  const [recovered, refused] = await Promise.all(
    ["Admin", "ana"].map((name) =>
      runOn(ward.database, ["recover", "--admin", name], PASSWORD)
    )
  );
  expect(recovered.code).toBe(0);
  expect(refused).toMatchObject({
    code: 1,
    stderr: "ana is not an administrator. The administrators are: admin.\n",
  });

  expect(await admin.phone.closed()).toBe(4401);
  expect((await admin.refused("GET", "/auth/me")).status).toBe(401);
  await expect(admin.signIn()).rejects.toThrow("401");
  await Object.assign(admin, { password: PASSWORD }).signIn();
  expect(await admin.list(`/audit?entityId=${admin.id}`)).toContainEqual(
    expect.objectContaining({ action: "password_reset", actorId: null })
  );
});

test("a database that is newer than the server is refused and left as it is", async () => {
  const ward = await openWard();
  await ward.server.close();
  const { db } = openDatabase(ward.database.location, () => {});
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(
    db
  );
  await db.destroy();

  const message = /database is newer than this server: it has 999-later/;
  await expect(ward.start()).rejects.toThrow(message);
  expect(await runOn(ward.database, init("ash"), PASSWORD)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(message),
  });
  ward.server.idle = async () => {};
});
