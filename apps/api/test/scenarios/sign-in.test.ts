import { CLOSE_UNAUTHORISED } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { SignInThrottle } from "../../src/services/accounts/sign-in-throttle";
import { openWard } from "../support/ward";

const action = (path, body?) => ({ idempotencyKey: randomUUID(), path, body });
const RAISE = { roomCode: "5", priority: "routine", reasonIcon: "drink" };

test("a wrong credential gets 401, and a deactivated user 403 only after a right one", async () => {
  const ward = await openWard({ ana: "1-4" });
  const { ana } = ward.people;
  const logIn = (username, password) =>
    ward.client().send("POST", "/auth/login", { username, password });
  expect((await logIn(" ANA ", ana.password)).body).toMatchObject({
    user: { displayName: "Ana" },
    site: { name: "St Brigid's" },
  });
  expect((await logIn("nobody", "wrong")).body).toEqual(
    (await logIn("ana", "wrong")).body
  );

  await ward.admin.patch(`/users/${ana.id}`, { active: false });
  expect(await ana.phone.closed()).toBe(CLOSE_UNAUTHORISED);
  expect((await logIn("ana", "wrong")).status).toBe(401);
  expect(await logIn("ana", ana.password)).toMatchObject({
    status: 403,
    body: { error: { message: "Ask your administrator for access" } },
  });
  await ward.admin.patch(`/users/${ana.id}`, { active: true });
  expect((await ana.refused("GET", "/requests")).status).toBe(401);
  expect((await logIn("ana", ana.password)).status).toBe(200);
});

test("guessing is slowed, yet locks out neither its victim nor the ward behind the same address", async () => {
  const ward = await openWard({ ana: "away", ben: "away" });
  const guesses = await Promise.all(
    Array.from({ length: 6 }, () =>
      ward
        .client()
        .send("POST", "/auth/login", { username: "ana", password: "guess" })
    )
  );
  expect(guesses.map(({ status }) => status).sort()).toEqual([
    401, 401, 401, 401, 401, 429,
  ]);
  expect((await ward.people.ben.signIn()).user.displayName).toBe("Ben");
  expect((await ward.people.ana.signIn()).user.displayName).toBe("Ana");
});

test("the right password never gets 429, however many arrive at once", async () => {
  const ward = await openWard({ ana: "away" });
  const { username, password } = ward.people.ana;
  const answers = await Promise.all(
    Array.from({ length: 45 }, () =>
      ward.client().send("POST", "/auth/login", { username, password })
    )
  );
  expect(answers.filter(({ status }) => status !== 200)).toEqual([]);
});

test("a flood of guesses is refused untried, and the right password behind it works", async () => {
  const throttle = new SignInThrottle();
  const guess = jest.fn(async () => false);
  const flood = Promise.allSettled(
    Array.from({ length: 70 }, () => throttle.check("ana", "ward", guess))
  );
  const owner = Array.from({ length: 30 }, () =>
    throttle.check("ana", "ward", async () => true)
  );
  expect(await Promise.all(owner)).not.toContain(false);
  await flood;
  expect(guess).toHaveBeenCalledTimes(5);
});

test("tokens, tickets, codes, keys and passwords are stored only as hashes", async () => {
  const ward = await openWard({ ana: "1-4" });
  const { ana } = ward.people;
  const keyed = { "Idempotency-Key": randomUUID() };
  const { joinCode } = await ward.admin.post(
    "/users",
    { username: "new", displayName: "New" },
    keyed
  );
  const { key } = await ward.bedside("3").device();
  const { db } = ward.server.engine;
  const tables = await db.introspection.getTables();
  const everything = JSON.stringify(
    await Promise.all(
      tables.map(({ name }) => db.selectFrom(name).selectAll().execute())
    )
  );
  expect(
    [ana.token, ana.signOutTicket, ana.password, joinCode, key].filter(
      (secret) => everything.includes(secret)
    )
  ).toEqual([]);
  expect(everything).toContain("$argon2id$");
});

test("a sign-in never expires during a shift, and expires after 12 idle hours off one", async () => {
  const ward = await openWard({ ana: "1-4", off: "off" });
  const { ana, off } = ward.people;
  await ana.onShift("extend", { endsAt: ward.timeIn({ hours: 14 }) });
  await ward.clock.advance({ hours: 12 });
  expect([off.phone.closeCode, ana.phone.isConnected]).toEqual([
    CLOSE_UNAUTHORISED,
    true,
  ]);
  await ward.clock.advance({ hours: 13, minutes: 59 });
  expect(ana.phone.isConnected).toBe(true);
  await ward.clock.advance({ minutes: 1 });
  expect((await ana.refused("GET", "/requests")).status).toBe(401);
});

test("the sign-out ticket carries unsent actions in order, once, and a refusal stops nothing", async () => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" }, { strict: false });
  const { ana, ben } = ward.people;
  const [mine, taken] = [
    await ward.bedside("1").press(),
    await ward.bedside("2").press(),
  ];
  await ben.onCall(taken, "accept");
  const tappedAt = ward.timeIn({});
  const alreadySent = action("/requests", { ...RAISE, tappedAt });
  await ana.post(alreadySent.path, alreadySent.body, {
    "Idempotency-Key": alreadySent.idempotencyKey,
  });
  await ward.clock.advance({ seconds: 60 });

  const actions = [
    alreadySent,
    action(`/requests/${taken.id}/accept`),
    action(`/requests/${taken.id}/escalate`),
    action("/requests", { priority: "nonsense" }),
    action(`/requests/${mine.id}/accept`, { tappedAt }),
    action(`/requests/${mine.id}/complete`, { outcomeCode: "care_given" }),
  ];
  const logOut = (carried) =>
    ward.client().send("POST", "/auth/logout", {
      signOutTicket: ana.signOutTicket,
      actions: carried,
    });
  expect(await logOut(actions)).toMatchObject({ status: 204, body: "" });
  expect((await logOut([action("/requests", RAISE)])).status).toBe(204);

  expect((await ana.refused("GET", "/requests")).status).toBe(401);
  expect(
    (await ward.admin.list("/requests?scope=site")).map(
      ({ roomCode, escalationLevel }) => [roomCode, escalationLevel]
    )
  ).toEqual([
    ["2", 0],
    ["5", 0],
  ]);
  const { state, timeline } = await ben.get(`/requests/${mine.id}`);
  expect([
    state,
    timeline.find((event) => event.action === "accepted").details.tappedAt,
  ]).toEqual(["completed", tappedAt]);
});

test.each([
  ["a deactivation", { active: false }],
  ["a password reset", { password: "another password" }],
])("after %s the ticket carries only duress", async (_, change) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  const { ana, ben } = ward.people;
  await ward.admin.patch(`/users/${ana.id}`, change);
  await ward.client().post("/auth/logout", {
    signOutTicket: ana.signOutTicket,
    actions: [action("/requests", RAISE), action("/duress")],
  });
  await ward.expectAlerted((await ben.list("/duress"))[0], ["ben"]);
  expect(await ben.list("/requests")).toEqual([]);
});

test("a ticket carries at most 100 actions", async () => {
  const ward = await openWard({ ana: "1-4" });
  const actions = Array.from({ length: 101 }, () => action("/requests", RAISE));
  expect(
    (
      await ward.client().refused("POST", "/auth/logout", {
        signOutTicket: ward.people.ana.signOutTicket,
        actions,
      })
    ).status
  ).toBe(400);
});

test("a join code works once, and a new one resets the password and ends the old sign-ins", async () => {
  const ward = await openWard();
  const { id, joinCode } = await ward.admin.post("/users", {
    username: "ana",
    displayName: "Ana",
  });
  const { token } = await ward
    .client()
    .post("/auth/join", { code: joinCode, password: "first password" });
  expect(
    (
      await ward.client().refused("POST", "/auth/join", {
        code: joinCode,
        password: "other password",
      })
    ).code
  ).toBe("link_spent");

  await ward.admin.post(`/users/${id}/invite`);
  expect((await ward.client(token).refused("GET", "/auth/me")).status).toBe(
    401
  );
  expect(
    (
      await ward.client().refused("POST", "/auth/login", {
        username: "ana",
        password: "first password",
      })
    ).status
  ).toBe(401);
});

test("changing one's password needs the current one, and ends only the other sign-ins", async () => {
  const ward = await openWard({ ana: "off" });
  const { ana } = ward.people;
  const otherPhone = ward.client(ana.token);
  await ana.signIn();
  expect(
    (
      await ana.refused("POST", "/auth/password", {
        currentPassword: "wrong",
        password: "new password",
      })
    ).status
  ).toBe(400);
  await ana.post("/auth/password", {
    currentPassword: ana.password,
    password: "new password",
  });
  expect([
    (await ana.send("GET", "/auth/me")).status,
    (await otherPhone.send("GET", "/auth/me")).status,
  ]).toEqual([200, 401]);
});

test("a real install lists no accounts", async () => {
  const ward = await openWard({ ana: "off" });
  expect(await ward.client().get("/auth/welcome")).toEqual({
    needsSetup: false,
    demoAccounts: [],
  });
});

test("the notification test reaches the tester alone, 5 s later", async () => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  await ward.people.ana.post("/notification-test");
  await ward.expectNotice("notification_test", []);
  await ward.clock.advance({ seconds: 5 });
  await ward.expectNotice("notification_test", ["ana"]);
});
