import { formatRoomRange } from "@nurse-call/models";
import { openWard } from "../support/ward";

const WHOLE_SITE = { ana: "1-4", ben: "5-8, 12B", far: "21-24", lee: "lead" };

async function statesOf(ward) {
  await ward.settle();
  const { wards } = await ward.admin.get("/coverage");
  return wards.flatMap(({ groups }) =>
    groups.map(({ state, roomCodes, holders }) =>
      [
        state,
        formatRoomRange(roomCodes),
        ...holders.map((one) => one.displayName),
      ].join(" | ")
    )
  );
}

const expectTold = async (ward, names) =>
  Object.values(await ward.expectNotice("rooms_uncovered", names)).map(
    ({
      notice: {
        values: { wardIds: _wardIds, ...lines },
      },
    }) => lines
  );

test("every room is covered, on a break, unreachable or uncovered, worst first", async () => {
  const ward = await openWard({
    ana: "1-2",
    ben: "3-4",
    cal: "5-6",
    dee: "7-8",
    far: "21-24",
  });
  const { ana, ben, cal, dee } = ward.people;
  await ben.onShift("break", { minutes: 15 });
  await cal.disconnect();
  await dee.onShift("break", { minutes: 15, coverUserId: ana.id });
  expect(await statesOf(ward)).toEqual([
    "uncovered | 12B",
    "unreachable | 5, 6 | Cal",
    "on_break | 3, 4 | Ben",
    "covered | 1, 2 | Ana",
    "covered | 7, 8 | Dee | Ana",
    "covered | 21–24 | Far",
  ]);

  expect(await ward.admin.list("/coverage/uncovered")).toMatchObject([
    { name: "Ward A", roomCodes: ["3", "4", "5", "6", "12B"] },
  ]);
  expect(
    await ward.admin.get(`/coverage?wardId=${ward.wards["Ward B"].id}`)
  ).toMatchObject({ wards: [{ name: "Ward B" }], notReady: [] });

  await ana.onShift("break", { minutes: 5 });
  expect(await statesOf(ward)).toContain("on_break | 7, 8 | Dee");
  await ward.admin.patch(`/rooms/${ward.rooms["12B"].id}`, { active: false });
  await cal.connect();
  await ward.clock.advance({ minutes: 15 });
  expect(
    (await statesOf(ward)).filter((line) => !line.startsWith("covered"))
  ).toEqual([]);
});

test("the leads' screens are refreshed when a phone on shift drops out or cannot sound", async () => {
  const ward = await openWard({ ...WHOLE_SITE, off: "off" });
  const { ana, ben, lee, off } = ward.people;
  const refreshes = async () => {
    await ward.settle();
    return lee.phone.framesOf("stale").filter(({ topic }) => topic === "ward")
      .length;
  };
  const before = await refreshes();
  await off.disconnect();
  expect(await refreshes()).toBe(before);

  ana.phone.send({ type: "readiness", faults: ["low_battery"] });
  await ben.disconnect();
  expect(await refreshes()).toBeGreaterThan(before);
  expect((await lee.get("/coverage")).notReady).toMatchObject([
    { displayName: "Ana", reachable: true, faults: ["low_battery"] },
    { displayName: "Ben", reachable: false, labels: ["Rooms 5-8, 12B"] },
  ]);
});

test("the lead gets one notice for a ward after 2 minutes with no reachable holder", async () => {
  const ward = await openWard(WHOLE_SITE);
  const { ana, ben } = ward.people;
  await ana.disconnect();
  await ben.onShift("end");
  await ward.clock.advance({ seconds: 119 });
  await expectTold(ward, []);
  await ward.clock.advance({ seconds: 1 });
  expect(await expectTold(ward, ["lee"])).toEqual([
    { ward: "Ward A", rooms: "1–8, 12B" },
  ]);
  await ward.clock.advance({ minutes: 30 });
  await expectTold(ward, []);
  const audit = await ward.admin.list(
    `/audit?entityId=${ward.wards["Ward A"].id}`
  );
  expect(
    audit.filter(({ action }) => action === "rooms_uncovered")
  ).toHaveLength(1);
});

test("a dead spot of under 2 minutes disturbs nobody, and the next is counted afresh", async () => {
  const ward = await openWard(WHOLE_SITE);
  const { ana } = ward.people;
  for (let spot = 0; spot < 2; spot++) {
    await ana.disconnect();
    await ward.clock.advance({ seconds: 110 });
    await ana.connect();
    await ward.settle();
  }
  await ward.clock.advance({ minutes: 5 });
  await expectTold(ward, []);
});

test("a room that has long been empty does not hide a phone that dies later", async () => {
  const ward = await openWard({ ...WHOLE_SITE, ben: "5-8" });
  await ward.clock.advance({ minutes: 10 });
  expect(await expectTold(ward, ["lee"])).toEqual([
    { ward: "Ward A", rooms: "12B" },
  ]);
  await ward.people.ana.disconnect();
  await ward.clock.advance({ minutes: 2 });
  expect(await expectTold(ward, ["lee"])).toEqual([
    { ward: "Ward A", rooms: "1–4, 12B" },
  ]);
});

test("a ward's own lead is told, and with no lead on shift the first who comes", async () => {
  const ward = await openWard({ ana: "1-8", lee: "lead off", mia: "lead off" });
  const { lee, mia } = ward.people;
  await ward.clock.advance({ minutes: 10 });
  await expectTold(ward, []);
  mia.assignment = await ward.assignment("21-24");
  await mia.startShift();
  expect(await expectTold(ward, ["mia"])).toEqual([
    { ward: "Ward A", rooms: "12B" },
  ]);

  lee.assignment = await ward.assignment("");
  await lee.startShift();
  await ward.people.ana.disconnect();
  await ward.clock.advance({ minutes: 2 });
  await expectTold(ward, ["lee"]);
});

test("a restart neither loses the count nor repeats the notice, and notices a phone that stays away", async () => {
  const ward = await openWard(WHOLE_SITE);
  const { ana, ben, far, lee } = ward.people;
  await ana.disconnect();
  await ward.clock.advance({ seconds: 90 });
  await ward.restart({ downFor: { seconds: 10 } });
  await ward.clock.advance({ seconds: 20 });
  expect(await expectTold(ward, ["lee"])).toEqual([
    { ward: "Ward A", rooms: "1–4" },
  ]);

  await ward.restart({ downFor: { minutes: 10 }, reconnect: false });
  for (const person of [lee, ben]) await person.connect();
  await ward.clock.advance({ minutes: 3 });
  expect(await expectTold(ward, ["lee"])).toEqual([
    { ward: "Ward A", rooms: "1–4", ward2: "Ward B", rooms2: "21–24" },
  ]);
  expect(far.phone.isConnected).toBe(false);
});

test("the gaps ahead are the times with nobody rostered, and back-to-back shifts leave none", async () => {
  const ward = await openWard({ ana: "1-4", ben: "5-8, 12B", eve: "off" });
  const roster = (person, from, to) =>
    ward.admin.post("/shift-assignments", {
      userId: ward.people.eve.id,
      assignmentId: person.assignment.id,
      startsAt: ward.timeIn({ hours: from }),
      endsAt: ward.timeIn({ hours: to }),
    });
  await roster(ward.people.ana, 8, 30);
  await roster(ward.people.ben, 9, 20);
  const [wardA, wardB] = (await ward.admin.get("/coverage")).wards;
  const roomCodes = ["5", "6", "7", "8", "12B"];
  expect(wardA.gaps).toEqual([
    {
      startsAt: ward.timeIn({ hours: 8 }),
      endsAt: ward.timeIn({ hours: 9 }),
      roomCodes,
    },
    { startsAt: ward.timeIn({ hours: 20 }), endsAt: null, roomCodes },
  ]);
  expect(wardB.gaps).toMatchObject([
    { startsAt: ward.timeIn({}), endsAt: null },
  ]);
});
