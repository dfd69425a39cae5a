import { addDuty } from "../support/duties";
import { openWard } from "../support/ward";

async function nurseAndCarer(more = {}) {
  const ward = await openWard({ ana: "1-4", cat: "1-8", lee: "lead", ...more });
  await addDuty(ward, "Nurse", { firstFor: ["pain", "iv"] }, ["ana"]);
  await addDuty(ward, "Carer", { firstFor: ["toilet", "fall"] }, ["cat"]);
  return ward;
}

const toilet = (ward) => ward.bedside("3").press("assistance", "toilet");

test("a call sounds for the role that is first for it; the other holder sees it, and hears it at level 1", async () => {
  const ward = await nurseAndCarer();
  const call = await toilet(ward);
  await ward.expectAlerted(call, ["cat"], "raised");
  expect(await ward.people.ana.listedCallIds()).toEqual([call.id]);
  expect(ward.people.ana.phone.framesOf("request.changed")[0].listed).toBe(
    true
  );
  await ward.clock.advance({ seconds: 300 });
  await ward.expectAlerted(call, ["ana", "cat"], "escalated");
  await ward.expectAlerted(await ward.bedside("2").press("urgent", "pain"), [
    "ana",
  ]);
});

test.each([
  [
    "it is an emergency",
    (ward) => ward.bedside("3").press("emergency", "fall"),
  ],
  [
    "no role is first for it",
    (ward) => ward.bedside("3").press("routine", "drink"),
  ],
])("it sounds for all holders at once if %s", async (_, press) => {
  const ward = await nurseAndCarer();
  await ward.expectAlerted(await press(ward), ["ana", "cat"], "raised");
});

test.each([
  ["off shift", ({ cat }) => cat.onShift("end"), ["ana"]],
  ["on a break", ({ cat }) => cat.onShift("break", { minutes: 30 }), ["ana"]],
  ["unreachable", ({ cat }) => cat.disconnect(), ["ana"]],
  [
    "unable to sound",
    ({ cat }) => cat.phone.send({ type: "readiness", faults: ["sound"] }),
    ["ana", "cat"],
  ],
  [
    "already with a call",
    async ({ cat }) => cat.onCall(await cat.raise("7"), "accept"),
    ["ana", "cat"],
  ],
])(
  "it sounds for all holders at once if the first responder is %s",
  async (_, become, told) => {
    const ward = await nurseAndCarer();
    await become(ward.people);
    await ward.skipAlerts();
    await ward.expectAlerted(await toilet(ward), told, "raised");
  }
);

test("a call that the first responder raises herself sounds for the other holders", async () => {
  const ward = await nurseAndCarer();
  const call = await ward.people.cat.raise("3", "assistance", {
    reasonIcon: "toilet",
  });
  await ward.expectAlerted(call, ["ana", "cat"], "raised");
});

test("the other holders come before the lead when the first responder is silent, declines or leaves", async () => {
  const ward = await nurseAndCarer();
  const { cat } = ward.people;
  const press = (room) => ward.bedside(room).press("assistance", "toilet");
  const [declined, left] = [await press("1"), await press("2")];
  await ward.skipAlerts();
  await cat.onCall(declined, "decline");
  await ward.expectAlerted(declined, ["ana"], "declined");

  cat.phone.acknowledges = false;
  const unheard = await press("3");
  await ward.expectAlerted(unheard, ["cat"]);
  await ward.clock.advance({ seconds: 30 });
  await ward.expectAlerted(unheard, ["ana"], "undelivered");

  await cat.onShift("end");
  await ward.expectAlerted(left, ["ana"], "waiting");
});

test("a forward to a role goes to the room's holder of it, else the ward's, else the site's, and widens as any call does", async () => {
  const ward = await openWard({
    ana: "1-4",
    amy: "3",
    ben: "5-8",
    far: "21-24",
    lee: "lead",
  });
  const { ana, amy, ben, far } = ward.people;
  const role = await addDuty(ward, "Nurse", {}, ["ana", "amy", "ben", "far"]);
  const forwarded = async (room) => {
    const call = await ana.onCall(await ward.bedside(room).press(), "accept");
    await ward.skipAlerts();
    return ana.onCall(call, "forward", { toRoleId: role.id });
  };
  await ward.expectAlerted(await forwarded("3"), ["amy"], "forwarded");
  await ward.expectAlerted(await forwarded("1"), ["amy", "ben"], "forwarded");
  for (const nurse of [amy, ben]) await nurse.onShift("end");
  far.phone.acknowledges = false;
  const call = await forwarded("2");
  await ward.expectAlerted(call, ["far"], "forwarded");
  await ward.clock.advance({ seconds: 10 });
  await ward.expectAlerted(call, ["lee"], "undelivered");
  await ward.skipAlerts();
});

test("the preview names those whom a real call then reaches at each level, and raises nothing", async () => {
  const ward = await nurseAndCarer({ far: "21-24" });
  const query = `roomId=${ward.rooms["3"].id}&reasonIcon=toilet&priority=assistance`;
  const { levels } = await ward.people.lee.get(`/routing-preview?${query}`);
  const names = (people) =>
    people.map(({ displayName }) => displayName.toLowerCase()).sort();
  expect(
    levels.map(({ afterSec, told, silent }) => [
      afterSec,
      names(told),
      names(silent),
    ])
  ).toEqual([
    [0, ["cat"], ["ana"]],
    [300, ["ana", "cat"], []],
    [600, ["ana", "cat", "lee"], []],
    [900, ["ana", "cat", "far", "lee"], []],
  ]);
  expect(await ward.admin.list("/requests?scope=site")).toEqual([]);

  const call = await toilet(ward);
  for (const { level, told } of levels) {
    if (level > 0) await ward.clock.advance({ seconds: 300 });
    await ward.expectAlerted(call, names(told));
  }
});
