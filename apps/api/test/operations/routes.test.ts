import { sql } from "kysely";
import { createLogger } from "../../src/lib/log";
import { apiRoutes } from "../../src/routes";
import { prune } from "../../src/services/operations/pruning.service";
import { openWard } from "../support/ward";

const TOKEN = "a-token-for-prometheus";

function openLoggedWard(staff, server = {}) {
  const lines: string[] = [];
  const log = createLogger("debug", { write: (line) => lines.push(line) });
  return openWard(staff, { strict: false, server: { log, ...server } }).then(
    (ward) => ({ ward, lines })
  );
}

test("/health fails while a timer is failing, and recovers with it", async () => {
  const { ward } = await openLoggedWard({});
  const { db } = ward.server.engine;
  const health = () => ward.client().send("GET", "/health");
  expect(await health()).toMatchObject({ status: 200, body: { status: "ok" } });
  expect((await ward.client().send("HEAD", "/health")).status).toBe(200);

  const broken = { kind: "unknown", subjectId: "x", siteId: ward.site.id };
  await db
    .insertInto("deadlines")
    .values({ ...broken, dueAt: 0 })
    .execute();
  await ward.settle();
  expect(await health()).toMatchObject({
    status: 503,
    body: { error: { code: "timers_failing" } },
  });
  await db.deleteFrom("deadlines").where("kind", "=", "unknown").execute();
  await ward.settle();
  expect((await health()).status).toBe(200);
});

test("only the metrics token reads the metrics, which count latency, lateness, undelivered alerts and sockets", async () => {
  const ward = await openWard(
    { ana: "1-4", lee: "lead" },
    { strict: false, server: { metricsToken: TOKEN } }
  );
  for (const bearer of [undefined, "wrong", ward.admin.token])
    expect((await ward.client(bearer).send("GET", "/metrics")).status).toBe(
      401
    );

  await ward.bedside("3").press("urgent");
  await ward.settle();
  ward.people.ana.phone.acknowledges = false;
  await ward.bedside("4").press("urgent");
  await ward.clock.advance({ seconds: 11 });

  const lines = (await ward.client(TOKEN).get("/metrics")).split("\n");
  expect(lines).toEqual(
    expect.arrayContaining([
      'nurse_call_alert_latency_seconds_count{kind="request"} 2',
      'nurse_call_undelivered_alerts_total{kind="request"} 1',
      expect.stringMatching(/^nurse_call_timer_lateness_seconds_count [1-9]/),
      "nurse_call_sockets 2",
      "nurse_call_healthy 1",
    ])
  );
});

test("a server with no metrics token shows nobody its metrics", async () => {
  const ward = await openWard();
  for (const bearer of [undefined, "undefined", ward.admin.token])
    expect((await ward.client(bearer).send("GET", "/metrics")).status).toBe(
      401
    );
});

test("/openapi.json describes every route from its schemas and its guard", async () => {
  const ward = await openWard();
  const { paths } = await ward.client().get("/openapi.json");
  const missing = apiRoutes.routes.filter(
    ({ method, path }) =>
      !paths[path.replace(":id", "{id}")]?.[method.toLowerCase()]?.summary
  );
  expect(missing).toEqual([]);

  const raise = paths["/requests"].post;
  expect(raise.security).toEqual([{ bearer: [] }]);
  expect(
    raise.requestBody.content["application/json"].schema.oneOf
  ).toMatchObject([
    {
      required: ["priority", "reasonIcon"],
      properties: {
        priority: { enum: ["emergency", "urgent", "assistance", "routine"] },
      },
    },
    { required: ["help"] },
  ]);
  expect(
    raise.responses[201].content["application/json"].schema.properties.createdAt
  ).toMatchObject({ type: "string" });
  expect(paths["/auth/login"].post.security).toEqual([]);
  expect(paths["/wards"].post.description).toBe("For administrators.");
  expect(paths["/reports"].get.parameters).toContainEqual(
    expect.objectContaining({ name: "from", in: "query", required: true })
  );
  expect(
    paths["/voicemail"].post.requestBody.content["multipart/form-data"].schema
      .properties.audio
  ).toMatchObject({ type: "string", format: "binary" });
});

test("every answer has the security headers, is kept out of caches and lets no other origin in", async () => {
  const ward = await openWard();
  const foreign = {
    Origin: "https://elsewhere.example",
    "Access-Control-Request-Method": "POST",
  };
  for (const [method, path] of [
    ["GET", "/requests"],
    ["GET", "/audit?limit=0"],
    ["GET", "/nothing"],
    ["GET", "/reports.csv?from=2027-01-06&to=2027-01-06"],
    ["OPTIONS", "/auth/login"],
  ]) {
    const { headers } = await ward.admin.send(method, path, undefined, foreign);
    expect(headers).toMatchObject({
      "content-security-policy": expect.stringContaining("default-src 'self'"),
      "x-content-type-options": "nosniff",
      "x-frame-options": "DENY",
      "referrer-policy": "no-referrer",
      "cache-control": expect.stringContaining("no-store"),
      "keep-alive": "timeout=310",
    });
    expect(Object.keys(headers).join()).not.toMatch(/access-control|strict-t/);
  }
});

test.each([
  [[], "127.0.0.1"],
  [["10.9.9.9"], "127.0.0.1"],
  [["127.0.0.1"], "10.0.0.7"],
])("with proxies %j a sign-in comes from %s", async (proxies, address) => {
  const { ward, lines } = await openLoggedWard({}, { proxies });
  // The first address is the caller's own claim. The proxy adds the last.
  await ward
    .client()
    .send(
      "POST",
      "/auth/login",
      { username: "admin", password: "not the password" },
      { "X-Forwarded-For": "10.6.6.6, 10.0.0.7" }
    );
  expect(JSON.parse(lines.at(-1))).toMatchObject({ status: 401, address });
});

test("a logged error keeps its place and its code, and none of the data that it quotes", async () => {
  const { ward, lines } = await openLoggedWard({ ana: "1-4" });
  const { db, log } = ward.server.engine;
  await ward.people.ana.raise("3", "urgent", { patientLabel: "Mrs Okafor" });
  const failures = [
    () => sql`update "nurseCalls" set state = 'completed'`.execute(db),
    // PostgreSQL fails on the cast and SQLite on the overflow.
    () =>
      sql`select abs(cast("patientLabel" as bigint) - 9223372036854775807 - 1) from "nurseCalls"`.execute(
        db
      ),
    async () => JSON.parse("Mrs Okafor"),
  ];
  lines.length = 0;
  for (const fail of failures)
    await fail().catch((cause) =>
      log.error({ err: new Error("It failed", { cause }) }, "Failed")
    );
  expect(lines).toHaveLength(failures.length);
  expect(lines.join()).not.toContain("Okafor");
  expect(JSON.parse(lines[0]).err.cause).toMatchObject({
    code: expect.stringMatching(/23514|SQLITE_CONSTRAINT_CHECK/),
    message: expect.stringContaining("call_has_a"),
    stack: expect.arrayContaining([expect.stringMatching(/^at /)]),
  });
});

test("a sign-out ticket from a drawer works after 170 days and repeats nothing, and a year on its state is pruned", async () => {
  const ward = await openWard({ ana: "off" }, { strict: false });
  const { ana } = ward.people;
  const { engine } = ward.server;
  const count = async (table) =>
    (await engine.db.selectFrom(table).selectAll().execute()).length;
  const after = async (days) => {
    ward.clock.jumpTo(Date.parse(ward.timeIn({ days })));
    await ward.settle();
    await prune(engine);
  };
  const [sent, unsent] = [1, 2].map(() => ({
    idempotencyKey: crypto.randomUUID(),
    path: "/requests",
    body: { roomCode: "3", priority: "routine", reasonIcon: "drink" },
  }));
  await ana.post(sent.path, sent.body, {
    "Idempotency-Key": sent.idempotencyKey,
  });
  await ward.admin.post("/users", { username: "new", displayName: "New" });

  await after(170);
  await ward.client().post("/auth/logout", {
    signOutTicket: ana.signOutTicket,
    actions: [sent, unsent],
  });
  expect(await count("nurseCalls")).toBe(2);

  await after(200);
  await ward.admin.signIn();
  await prune(engine);
  expect(await count("idempotencyKeys")).toBe(1);
  expect(await count("sessions")).toBe(1);
  expect(await count("codes")).toBe(0);
  expect(await count("nurseCalls")).toBe(2);
});
