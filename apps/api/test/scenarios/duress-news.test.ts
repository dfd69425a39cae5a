import { openWard } from "../support/ward";

const STAFF = { ana: "1-8", ben: "21", cat: "22" };

async function benResponds() {
  const ward = await openWard(STAFF);
  const event = await ward.people.ana.post("/duress", {
    roomId: ward.rooms["2"].id,
  });
  await ward.expectAlerted(event, ["ben", "cat"]);
  await ward.people.ben.onDuress(event, "respond");
  return { ward, event, ...ward.people };
}

test("a press that waited 46 s keeps its age and the room that the phone knew, and its timers run from its arrival", async () => {
  const ward = await openWard(STAFF, { strict: false });
  const { ana } = ward.people;
  await ana.onCall(await ward.bedside("2").press(), "accept");
  const tappedAt = ward.timeIn({});
  await ward.clock.advance({ seconds: 46 });
  const event = await ana.post("/duress", {
    tappedAt,
    lastSeen: { kind: "attending_call", roomId: ward.rooms["6"].id },
  });
  expect(event).toMatchObject({
    pressedAt: tappedAt,
    createdAt: ward.timeIn({}),
    locationText: "Ward A, room 6",
    locationKind: "attending_call",
  });
  await ward.clock.advance({ seconds: 29 });
  await ana.onDuress(event, "cancel", { reason: "practice" });

  expect(
    await ana.post("/duress", {
      lastSeen: null,
      tappedAt: ward.timeIn({ hours: 1 }),
    })
  ).toMatchObject({ locationKind: "assigned_area", pressedAt: null });
});

test('a late "I\'m in" runs from its tap, and never replaces a newer one', async () => {
  const ward = await openWard(STAFF);
  const checkIn = (code, tappedAt?) =>
    ward.people.ana.post("/whereabouts", {
      roomId: ward.rooms[code].id,
      tappedAt,
    });
  const tappedAt = ward.timeIn({});
  await ward.clock.advance({ minutes: 10 });
  expect((await checkIn("6", tappedAt)).expiresAt).toBe(
    ward.timeIn({ minutes: 5 })
  );
  await checkIn("7");
  expect((await checkIn("6", tappedAt)).roomId).toBe(ward.rooms["7"].id);
});

test("a move sounds for the responders alone until each answers, and naming the same room again does not", async () => {
  const { ward, event, ana, ben } = await benResponds();
  const moveTo = (code) =>
    ana.onDuress(event, "location", { roomId: ward.rooms[code].id });
  await moveTo("7");
  const alerts = await ward.expectAlerted(event, ["ben"], "moved");
  expect(alerts.ben.duress.locationText).toBe("Ward A, room 7");
  await ben.onDuress(event, "respond");
  await moveTo("7");
  await ward.expectSounding(event, []);
});

test("pressing again from another room tells the responder of the move", async () => {
  const { ward, event, ana } = await benResponds();
  await ward.clock.advance({ seconds: 5 });
  await ana.post("/duress", { roomId: ward.rooms["7"].id });
  expect(await ward.expectAlerted(event, ["ben", "cat"])).toMatchObject({
    ben: { reason: "moved" },
    cat: { reason: "pressed_again" },
  });
});

test("a responder who lapsed hears so on reconnecting, however many rounds later, and can respond again", async () => {
  const { ward, event, ben } = await benResponds();
  await ben.disconnect();
  await ward.clock.advance({ seconds: 125 });
  await ward.skipAlerts();
  await ben.connect();
  await ward.expectAlerted(event, ["ben"], "lapsed");
  expect((await ben.onDuress(event, "respond")).responderIds).toEqual([ben.id]);
  await ward.expectSounding(event, []);
});

test("one of two responders who lapses is the only one told, and Can't respond silences it", async () => {
  const { ward, event, ben, cat } = await benResponds();
  await cat.onDuress(event, "respond");
  await ben.disconnect();
  await ward.clock.advance({ seconds: 60 });
  await ben.connect();
  await ward.expectAlerted(event, ["ben"], "lapsed");
  await ben.onDuress(event, "decline");
  await ward.expectSounding(event, []);
});

test("a responder is told when somebody else resolves it", async () => {
  const { ward, event, cat } = await benResponds();
  await cat.onDuress(event, "respond");
  await cat.onDuress(event, "resolve");
  const { ben } = await ward.expectNotice("duress_resolved", ["ben"]);
  expect(ben.notice.values).toEqual({ name: "Ana", by: "Cat" });
});

test("only the sign-in that sent a self-test can pass it, and a new test replaces the last", async () => {
  const ward = await openWard(STAFF, { strict: false });
  const { ana } = ward.people;
  const { token } = await ward
    .client()
    .post("/auth/login", { username: "ana", password: ana.password });
  const desk = ward.client(token);
  const fromPhone = await ana.post("/duress/test");
  expect(
    (await desk.refused("POST", `/duress/${fromPhone.id}/respond`)).status
  ).toBe(403);
  const fromDesk = await desk.post("/duress/test");
  expect((await desk.post(`/duress/${fromDesk.id}/respond`)).state).toBe(
    "resolved"
  );
  expect((await ana.get(`/duress/${fromPhone.id}`)).state).toBe("cancelled");
});
