import { openWard } from "../support/ward";

const STAFF = { ana: "1-4", ben: "5-8", cal: "21-24", lee: "lead" };

const listed = async (person) =>
  (await person.list("/shift-assignments")).find(
    ({ userId }) => userId === person.id
  );

/** Ana is on a 30-minute break, and Ben covers. */
async function openCoveredBreak() {
  const ward = await openWard(STAFF);
  const { ana, ben } = ward.people;
  await ana.onShift("break", { minutes: 30, coverUserId: ben.id });
  await ward.expectNotice("covering", ["ben"]);
  return ward;
}

test.each([
  ["ends his shift", ({ people }) => people.ben.onShift("end")],
  [
    "takes a break",
    ({ people }) => people.ben.onShift("break", { minutes: 5 }),
  ],
  [
    "is sent home by a lead",
    ({ people: { lee, ben } }) =>
      lee.post(`/shift-assignments/${ben.shift.id}/end`),
  ],
  [
    "runs out of shift",
    async (ward) => {
      const endsAt = ward.timeIn({ minutes: 15 });
      await ward.people.ben.onShift("shorten", { endsAt });
      await ward.clock.advance({ minutes: 15 });
    },
  ],
])("when a cover %s, both are told and calls go to the lead", async (_, go) => {
  const ward = await openCoveredBreak();
  await go(ward);
  const { ana } = await ward.expectNotice("cover_lost", ["ana"]);
  const { ben } = await ward.expectNotice("cover_ended", ["ben"]);
  expect([ana.notice.values.name, ben.notice.values.name]).toEqual([
    "Ben",
    "Ana",
  ]);
  expect(await listed(ward.people.ana)).toMatchObject({
    coverUserId: null,
    breakEndsAt: "2027-01-06T09:30:00.000Z",
  });
  await ward.expectAlerted(await ward.bedside("3").press(), ["lee"]);
});

test("a cover who logs out is lost too", async () => {
  const ward = await openCoveredBreak();
  await ward.people.ben.post("/auth/logout");
  await ward.expectNotice("cover_lost", ["ana"]);
});

test("a cover who changes rooms goes on covering", async () => {
  const ward = await openCoveredBreak();
  const { ben } = ward.people;
  await ben.startShift({
    assignmentId: (await ward.assignment("12B")).id,
    replacesId: ben.shift.id,
  });
  await ward.expectNotice("cover_lost", []);
  await ward.expectAlerted(await ward.bedside("3").press(), ["ben"]);
});

test.each([
  ["she is back", ({ people }) => people.ana.onShift("resume")],
  ["it runs out", (ward) => ward.clock.advance({ minutes: 30 })],
  ["she ends her shift", ({ people }) => people.ana.onShift("end")],
  [
    "she picks another cover",
    ({ people: { ana, cal } }) =>
      ana.onShift("break", { minutes: 15, coverUserId: cal.id }),
  ],
])("a cover's notice of a break is replaced when %s", async (_, end) => {
  const ward = await openCoveredBreak();
  await end(ward);
  const { ben } = await ward.expectNotice("cover_ended", ["ben"]);
  expect(ben.notice.subjectId).toBe(ward.people.ana.shift.id);
  await ward.expectNotice("cover_lost", []);
});

test("the list of who is on shift says who has not come", async () => {
  const ward = await openWard({ ana: "1-4", ben: "away", lee: "lead" });
  const { ana, ben, lee } = ward.people;
  await lee.post("/shift-assignments", {
    userId: ben.id,
    assignmentId: ana.assignment.id,
    endsAt: ward.timeIn({ hours: 8 }),
  });
  const onShift = await ana.list("/shift-assignments");
  const of = ({ id }) => onShift.find(({ userId }) => userId === id);
  expect(of(ana)).toMatchObject({ confirmed: true, reachable: true });
  expect(of(ben)).toMatchObject({ confirmed: false, reachable: false });
});

test("adding and removing rooms keeps one that another lead has just moved", async () => {
  const ward = await openWard(STAFF);
  const { ana, ben, lee } = ward.people;
  const ids = (...codes) => codes.map((code) => ward.rooms[code].id);
  await ward.admin.post(`/shift-assignments/${ben.shift.id}/move-rooms`, {
    roomIds: ids("5"),
    toId: ana.shift.id,
  });
  const { roomIds } = await lee.patch(`/shift-assignments/${ana.shift.id}`, {
    addRoomIds: ids("12B", "2"),
    removeRoomIds: ids("1", "8"),
  });
  expect(roomIds.sort()).toEqual(ids("2", "3", "4", "5", "12B").sort());
  await ward.expectAlerted(await ward.bedside("5").press(), ["ana"]);
});

test("an extended shift can be shortened, to a time that is still to come", async () => {
  const ward = await openWard(STAFF);
  const { ana, ben } = ward.people;
  const { id, endsAt } = ana.shift;
  await ana.onShift("extend", { endsAt: ward.timeIn({ hours: 9 }) });
  await ana.onShift("shorten", { endsAt });
  expect((await listed(ana)).endsAt).toBe(endsAt);

  await ward.clock.advance({ hours: 2 });
  const refusal = (person, span) =>
    person.refused("POST", `/shift-assignments/${id}/shorten`, {
      endsAt: ward.timeIn(span),
    });
  expect((await refusal(ana, { hours: 7 })).message).toBe(
    "Choose a time before the shift's present end."
  );
  expect((await refusal(ana, { hours: -1 })).message).toBe(
    "That end time has already passed."
  );
  expect((await refusal(ben, { hours: 1 })).status).toBe(403);
});
