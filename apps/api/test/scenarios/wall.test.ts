import { openWard } from "../support/ward";

const QUIET = { strict: false };

async function hangBoard(ward, wardName?) {
  const display = await ward.admin.post("/displays", {
    label: "Station",
    wardId: ward.wards[wardName]?.id,
  });
  const client = ward.client(display.key);
  return { display, client, read: () => client.get("/wall") };
}

const placesOf = (wall) =>
  wall.calls.map((call) => call.roomCode ?? call.locationText);

test("a wall board gets no patient's name, risk flag or note", async () => {
  const ward = await openWard({ ana: "1-4" }, QUIET);
  const { ana } = ward.people;
  const board = await hangBoard(ward);
  await ana.patch(`/rooms/${ward.rooms["3"].id}/occupant`, {
    patientLabel: "Mrs Okafor",
    riskFlags: ["confusion"],
  });
  await ana.raise("3", "urgent", { note: "Chest is tight" });

  const wall = await board.read();
  expect(wall.calls).toMatchObject([
    { roomCode: "3", priority: "urgent", state: "open" },
  ]);
  expect(JSON.stringify(wall)).not.toMatch(/Okafor|confusion|Chest/);
});

test("calls that need someone come first, by priority and then age, and finished ones go", async () => {
  const ward = await openWard({ ana: "1-8" }, QUIET);
  const { ana } = ward.people;
  const board = await hangBoard(ward);
  const taken = await ward.bedside("1").press("emergency");
  await ana.onCall(taken, "accept");
  for (const [room, priority] of [
    ["4", "routine"],
    ["2", "routine"],
    ["3", "urgent"],
  ]) {
    await ward.bedside(room).press(priority);
    await ward.clock.advance({ seconds: 1 });
  }
  expect(placesOf(await board.read())).toEqual(["3", "4", "2", "1"]);

  await ana.onCall(taken, "complete", { outcomeCode: "care_given" });
  expect(placesOf(await board.read())).toEqual(["3", "4", "2"]);
});

test("a ward's board shows its own calls and those from an unknown place", async () => {
  const ward = await openWard({ lee: "lead" }, QUIET);
  await ward.bedside("3").press("emergency");
  await ward.bedside("21").press("urgent");
  await ward.bedside().press("routine", "other", { roomCode: "Day room" });

  const wardB = await (await hangBoard(ward, "Ward B")).read();
  expect([wardB.title, placesOf(wardB)]).toEqual([
    "Ward B",
    ["21", "Day room"],
  ]);
  expect(placesOf(await (await hangBoard(ward)).read())).toEqual([
    "3",
    "21",
    "Day room",
  ]);
});

test("duress shows on every ward's board by place, without a name or what was typed", async () => {
  const ward = await openWard({ ana: "1-4", ben: "5-8", cat: "float" }, QUIET);
  const { ana, ben, cat } = ward.people;
  const board = await hangBoard(ward, "Ward B");
  await ana.post("/duress", {
    roomId: ward.rooms["3"].id,
    locationText: "with Mr Hale",
  });
  await ward.clock.advance({ seconds: 1 });
  await ben.post("/duress", { locationText: "Mr Hale's bathroom" });
  await ward.clock.advance({ seconds: 1 });
  await cat.post("/duress", {});

  const wall = await board.read();
  expect(wall.duress.map((event) => event.place)).toEqual([
    "Ward A, room 3",
    null,
    "Float",
  ]);
  expect(wall.duress.map((event) => event.placeParts)).toEqual([
    { wards: [{ wardName: "Ward A", roomCodes: ["3"] }], text: null },
    null,
    { wards: [], text: "Float" },
  ]);
  expect(JSON.stringify(wall)).not.toMatch(
    new RegExp(`Hale|Ana|Ben|Cat|${ana.id}`)
  );
});

test("a duress self-test never shows, and a countdown only once its 5 s have run", async () => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" }, QUIET);
  const board = await hangBoard(ward);
  await ward.people.ben.post("/duress/test");
  const event = await ward.people.ana.post("/duress", { holdSec: 5 });
  expect((await board.read()).duress).toEqual([]);

  await ward.clock.advance({ seconds: 5 });
  expect((await board.read()).duress).toMatchObject([
    { id: event.id, state: "active" },
  ]);
});

test("rooms with no holder, or whose holder's phone has gone, show as uncovered", async () => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" }, QUIET);
  const board = await hangBoard(ward, "Ward A");
  expect((await board.read()).uncovered).toEqual([
    { wardName: "Ward A", roomCodes: ["12B"] },
  ]);

  await ward.people.ben.disconnect();
  await ward.clock.advance({ seconds: 31 });
  expect((await board.read()).uncovered).toEqual([
    { wardName: "Ward A", roomCodes: ["5", "6", "7", "8", "12B"] },
  ]);
});

test("a board sees nothing of another site, and nothing once it is revoked", async () => {
  const ward = await openWard({ ana: "1-4" }, QUIET);
  await ward.bedside("3").press();
  const other = await ward.addSite("Elm Lodge", "elm-admin");
  const { key } = await other.post("/displays", { label: "Hall" });
  expect(await ward.client(key).get("/wall")).toMatchObject({
    title: "Elm Lodge",
    calls: [],
    uncovered: [],
  });

  const board = await hangBoard(ward);
  await ward.admin.patch(`/displays/${board.display.id}`, { active: false });
  expect(await board.client.refused("GET", "/wall")).toMatchObject({
    status: 401,
  });
});
