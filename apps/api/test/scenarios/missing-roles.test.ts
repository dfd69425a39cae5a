import { formatRoomRange, fromNoticeValues } from "@nurse-call/models";
import { addDuty } from "../support/duties";
import { openWard } from "../support/ward";

const NURSING = { firstFor: ["pain", "medication"] };

/** Ward B has a nurse and no carer. */
async function nursesAndCarer(more = {}) {
  const ward = await openWard({
    ana: "1-4",
    ben: "5-8, 12B",
    cat: "1-8, 12B",
    far: "21-24",
    lee: "lead",
    ...more,
  });
  await addDuty(ward, "Nurse", NURSING, ["ana", "ben", "far"]);
  await addDuty(ward, "Carer", { firstFor: ["toilet"] }, ["cat"]);
  return ward;
}

async function missingIn(ward) {
  await ward.settle();
  const { wards } = await ward.admin.get("/coverage");
  return wards
    .flatMap(({ groups }) => groups)
    .filter(({ missingRoles }) => missingRoles.length > 0)
    .map((one) => `${formatRoomRange(one.roomCodes)}: ${one.missingRoles}`);
}

/** Lets time pass, and gives each lead's one notice as lines. */
async function toldAfter(ward, span, names) {
  await ward.clock.advance(span);
  const alerts = await ward.expectNotice("rooms_uncovered", names);
  return names.map((name) => {
    const { lines, more } = fromNoticeValues(alerts[name].notice.values);
    return lines
      .map(({ ward, rooms, role = "anyone" }) => `${ward} ${rooms}: ${role}`)
      .concat(more ? [`${more} more`] : []);
  });
}

test("a room with a carer but no nurse shows at once, and the lead is told once after 2 minutes", async () => {
  const ward = await nursesAndCarer();
  expect(await missingIn(ward)).toEqual([]);
  await ward.people.ana.onShift("end");
  expect(await missingIn(ward)).toEqual(["1–4: Nurse"]);
  expect(await ward.admin.get("/coverage/uncovered")).toMatchObject({
    items: [],
    shortfalls: [{ wardName: "Ward A", roleName: "Nurse" }],
  });
  await toldAfter(ward, { seconds: 119 }, []);
  expect(await toldAfter(ward, { seconds: 2 }, ["lee"])).toEqual([
    ["Ward A 1–4: Nurse"],
  ]);
  await ward.restart();
  await toldAfter(ward, { hours: 2 }, []);
});

test("a nurse whose phone is dead is missing, and one on a break is not", async () => {
  const ward = await nursesAndCarer();
  const { ana, ben } = ward.people;
  await ana.disconnect();
  await ben.onShift("break", { minutes: 30 });
  await ben.disconnect();
  expect(await missingIn(ward)).toEqual(["1–4: Nurse"]);
});

test("a role that holds no rooms on a ward is named once on Coverage, and disturbs nobody", async () => {
  const ward = await nursesAndCarer();
  const absent = async () =>
    (await ward.admin.get("/coverage")).wards.map((one) => one.absentRoles);
  expect(await absent()).toEqual([[], ["Carer"]]);
  await ward.people.cat.onShift("end");
  expect(await absent()).toEqual([["Carer"], ["Carer"]]);
  expect(await missingIn(ward)).toEqual([]);
  await toldAfter(ward, { minutes: 30 }, []);
});

test("a role stands in for another that is first for the same reasons, but not for more", async () => {
  const ward = await nursesAndCarer({ sam: "1-4" });
  const senior = await addDuty(ward, "Senior carer", NURSING, ["sam"]);
  await ward.people.ana.onShift("end");
  expect(await missingIn(ward)).toEqual([]);
  await ward.admin.patch(`/roles/${senior.id}`, { firstFor: ["medication"] });
  expect(await missingIn(ward)).toEqual(["1–4: Nurse"]);
  await toldAfter(ward, { seconds: 121 }, ["lee"]);
});

test("all that changed together is one notice, for every ward and kind of gap", async () => {
  const ward = await nursesAndCarer();
  const { ana, far } = ward.people;
  await ana.onShift("end");
  await ward.clock.advance({ seconds: 45 });
  await far.disconnect();
  expect(await toldAfter(ward, { seconds: 76 }, ["lee"])).toEqual([
    ["Ward B 21–24: anyone", "Ward A 1–4: Nurse"],
  ]);
  await toldAfter(ward, { minutes: 30 }, []);
});

test("each lead hears only of their own ward, and another ward's dead spot is not hurried", async () => {
  const ward = await nursesAndCarer({ mia: "lead 21" });
  const { ana, far } = ward.people;
  await toldAfter(ward, { minutes: 3 }, []);
  await ana.onShift("end");
  await ward.clock.advance({ seconds: 60 });
  await far.disconnect();
  expect(await toldAfter(ward, { seconds: 61 }, ["lee"])).toEqual([
    ["Ward A 1–4: Nurse"],
  ]);
  expect(await toldAfter(ward, { seconds: 60 }, ["mia"])).toEqual([
    ["Ward B 22–24: anyone", "Ward B 21: Nurse"],
  ]);
});

test("a room that gets worse is news and replaces the last notice, and one that gets partly better is not", async () => {
  const ward = await nursesAndCarer();
  const { ana, cat, lee } = ward.people;
  await ana.onShift("end");
  await toldAfter(ward, { minutes: 3 }, ["lee"]);
  await cat.disconnect();
  expect(await toldAfter(ward, { minutes: 3 }, ["lee"])).toEqual([
    ["Ward A 1–4: anyone", "Ward A 5–8, 12B: Carer"],
  ]);
  const [first, second] = lee.phone.framesOf("alert");
  expect(second.notice.subjectId).toBe(first.notice.subjectId);
  await cat.connect();
  await toldAfter(ward, { minutes: 30 }, []);
  expect(await missingIn(ward)).toEqual(["1–4: Nurse"]);
});
