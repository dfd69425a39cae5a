import { Phone } from "../support/phone";
import { openWard } from "../support/ward";

const WHOLE_SITE = { ana: "1-4", ben: "5-8, 12B", far: "21-24", lee: "lead" };

async function report(ward, phone: Phone, faults: string[]) {
  phone.send({ type: "readiness", faults });
  await phone.roundTrip();
  await ward.settle();
}

const uncoveredCodes = async (ward) =>
  (await ward.admin.list("/coverage/uncovered")).flatMap(
    ({ roomCodes }) => roomCodes
  );

test("a holder whose phone cannot sound is unreachable in Coverage, on the wall and in Contacts, and the lead hears after 2 minutes", async () => {
  const ward = await openWard(WHOLE_SITE);
  const { ana, lee } = ward.people;
  const { key } = await ward.admin.post("/displays", { label: "Station" });
  const rooms = ["1", "2", "3", "4"];
  await report(ward, ana.phone, ["sound"]);

  expect(await uncoveredCodes(ward)).toEqual(rooms);
  expect((await ward.client(key).get("/wall")).uncovered).toEqual([
    { wardName: "Ward A", roomCodes: rooms },
  ]);
  const { wards, notReady } = await lee.get("/coverage");
  expect(wards[0].groups[0]).toMatchObject({
    state: "unreachable",
    holders: [{ id: ana.id, reachable: false }],
  });
  expect(notReady).toMatchObject([{ reachable: false, faults: ["sound"] }]);
  expect((await lee.get("/contacts")).people).toContainEqual(
    expect.objectContaining({ id: ana.id, reachable: false })
  );
  await ward.clock.advance({ minutes: 2 });
  await ward.expectNotice("rooms_uncovered", ["lee"]);

  await report(ward, ana.phone, ["notifications", "low_battery"]);
  expect(await uncoveredCodes(ward)).toEqual([]);
});

test("a silent desk does not hide the same person's phone that can sound, whatever else is wrong with that", async () => {
  const ward = await openWard(WHOLE_SITE);
  const { ana } = ward.people;
  const desk = new Phone();
  await desk.connect(ward.url, ana.token);
  await report(ward, desk, ["sound"]);
  await report(ward, ana.phone, ["battery_optimisation", "low_battery"]);
  expect(await uncoveredCodes(ward)).toEqual([]);

  await ana.disconnect();
  await ward.settle();
  expect(await uncoveredCodes(ward)).toEqual(["1", "2", "3", "4"]);
  await desk.disconnect();
});

test("a call to an assignment rings the holder who can hear it first", async () => {
  const ward = await openWard({ ana: "1-4", ben: "off", lee: "lead" });
  const { ana, ben, lee } = ward.people;
  await ward.clock.advance({ minutes: 1 });
  ben.assignment = ana.assignment;
  await ben.startShift();
  await report(ward, ana.phone, ["sound"]);

  const call = await lee.post("/calls", {
    targetType: "assignment",
    targetId: ana.assignment.id,
  });
  expect(call.ringing.id).toBe(ben.id);
});
