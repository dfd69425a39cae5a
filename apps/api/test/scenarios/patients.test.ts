import { openWard } from "../support/ward";

const DOYLE = { patientLabel: "Mrs Doyle", riskFlags: ["falls"] };
const NOBODY = { patientLabel: "", riskFlags: [] };

async function roomThree(occupant = DOYLE) {
  const ward = await openWard(
    { ana: "1-4", ben: "5-8", lee: "lead off", off: "off" },
    { strict: false }
  );
  const { ana } = ward.people;
  const room = `/rooms/${ward.rooms["3"].id}`;
  if (occupant) await ana.patch(`${room}/occupant`, occupant);
  return {
    ward,
    room,
    ...ward.people,
    edit: (change) => ana.patch(`${room}/occupant`, change),
    press: (reason = "pain") => ward.bedside("3").press("urgent", reason),
    read: (call) => ward.admin.get(`/requests/${call.id}`),
  };
}

test("the next patient's press is a call of her own, and the last one's call keeps its name", async () => {
  const { ward, room, ana, edit, press, read } = await roomThree();
  const last = await press("breathing");
  expect(await ana.get(`${room}/occupant`)).toMatchObject({
    unfinishedCallCount: 1,
  });
  await ana.post(`${room}/discharge`);
  const walsh = { patientLabel: "Ms Walsh", riskFlags: ["allergy"] };
  await edit(walsh);
  const bell = ward.client((await ward.bedside("3").device()).key);
  expect((await bell.get("/bedside/status")).calls).toEqual([]);

  const own = await press("breathing");
  expect(await read(own)).toMatchObject({ ...walsh, priorCalls: [] });
  expect(await read(last)).toMatchObject({ ...DOYLE, state: "open" });
});

test("a flag added during a call is on the card of whoever it is forwarded to, and a completed call stays as it was", async () => {
  const { ward, ana, ben, edit, press, read } = await roomThree();
  const done = await ana.onCall(await press("drink"), "accept");
  await ana.onCall(done, "complete", { outcomeCode: "care_given" });
  const call = await ana.onCall(await press(), "accept");
  await edit({ riskFlags: ["falls", "aggression"] });
  await ana.onCall(call, "forward", { toUserId: ben.id });
  await ward.settle();
  const alert = ben.phone.framesOf("alert").at(-1);
  expect(alert.request.riskFlags).toEqual(["falls", "aggression"]);
  expect(await read(done)).toMatchObject(DOYLE);
});

test("a patient who is named during her first call is named in lists, and her next press joins it", async () => {
  const { ana, edit, press } = await roomThree(null);
  const call = await press();
  await edit(DOYLE);
  expect(await ana.list("/requests")).toMatchObject([DOYLE]);
  expect((await press()).id).toBe(call.id);
});

test("a mended spelling keeps the flags and the history, and someone new has neither", async () => {
  const { ward, ana, edit, press, read } = await roomThree();
  const done = await ana.onCall(await press("drink"), "accept");
  await ana.onCall(done, "complete", { outcomeCode: "care_given" });
  const call = await press();
  await edit({ patientLabel: "Mrs Doyl", samePerson: true });
  expect(await read(call)).toMatchObject({
    patientLabel: "Mrs Doyl",
    riskFlags: ["falls"],
    priorCalls: [{ id: done.id }],
  });

  await ward.clock.advance({ seconds: 1 });
  await edit({ patientLabel: "Mr Byrne", samePerson: false });
  expect(await read(await press())).toMatchObject({
    patientLabel: "Mr Byrne",
    riskFlags: [],
    priorCalls: [],
  });
  expect((await read(call)).patientLabel).toBe("Mrs Doyl");
});

test("a name that a raiser gave is not replaced by the room's, and sees no other name's calls", async () => {
  const { ana, edit, press, read } = await roomThree();
  await press();
  const call = await ana.raise("3", "urgent", { patientLabel: "A visitor" });
  await edit({ patientLabel: "Mrs Doyl", samePerson: true });
  expect(await read(call)).toMatchObject({
    patientLabel: "A visitor",
    priorCalls: [],
  });
});

test("a raise that was tapped before a discharge is the last patient's", async () => {
  const { ward, ana, edit } = await roomThree();
  const tappedAt = ward.timeIn({});
  await ward.clock.advance({ minutes: 1 });
  await edit({ patientLabel: "Ms Walsh", samePerson: false });
  expect(await ana.raise("3", "routine", { tappedAt })).toMatchObject(DOYLE);
});

test("a form that showed the last patient changes nothing", async () => {
  const { room, ana, ben, edit } = await roomThree();
  const { stayId } = await ben.get(`${room}/occupant`);
  await edit({ patientLabel: "Ms Walsh", samePerson: false });
  for (const [method, path] of [
    ["PATCH", "occupant"],
    ["POST", "discharge"],
  ])
    expect(
      await ben.refused(method, `${room}/${path}`, { stayId, riskFlags: [] })
    ).toMatchObject({ status: 409, code: "occupant_changed" });
  expect(await ana.list("/occupants")).toMatchObject([
    { patientLabel: "Ms Walsh" },
  ]);
});

describe("undoing a discharge", () => {
  test("brings back the name, flags and history, and gives her the calls made since, even after two discharges", async () => {
    const { room, ana, press, read } = await roomThree();
    const before = await press("drink");
    await ana.post(`${room}/discharge`);
    expect(await ana.post(`${room}/discharge`)).toMatchObject({
      ...NOBODY,
      discharged: { patientLabel: "Mrs Doyle" },
    });
    const since = await press();
    expect(await read(since)).toMatchObject(NOBODY);

    expect(await ana.post(`${room}/undo-discharge`)).toMatchObject({
      ...DOYLE,
      discharged: null,
      unfinishedCallCount: 2,
    });
    expect(await read(since)).toMatchObject({
      ...DOYLE,
      priorCalls: [{ id: before.id }],
    });
  });

  test.each(["someone else is in the room", "24 hours have passed"])(
    "is refused once %s",
    async (when) => {
      const { ward, room, lee, edit } = await roomThree();
      await lee.post(`${room}/discharge`);
      if (when.startsWith("someone")) await edit({ patientLabel: "Ms Walsh" });
      else await ward.clock.advance({ hours: 24 }).then(() => lee.signIn());
      expect(await lee.refused("POST", `${room}/undo-discharge`)).toMatchObject(
        { status: 409, code: "no_discharge" }
      );
    }
  );
});

describe("a member who is off shift", () => {
  test("cannot list, read, edit or discharge patients, although a lead can", async () => {
    const { room, off, lee } = await roomThree();
    for (const [method, path] of [
      ["GET", "/occupants"],
      ["GET", `${room}/occupant`],
      ["PATCH", `${room}/occupant`],
      ["POST", `${room}/discharge`],
      ["POST", `${room}/undo-discharge`],
    ])
      expect(await off.refused(method, path)).toMatchObject({
        status: 403,
        code: "off_shift",
      });
    expect(await lee.list("/occupants")).toMatchObject([DOYLE]);
  });

  test("can raise a call, and learns nothing of the patient from it or from any other", async () => {
    const { ward, off, ana, read } = await roomThree();
    const other = await ana.raise("3", "routine", { note: "Doyle's son rang" });
    const own = await off.raise("3", "urgent", { note: "By the door" });
    expect(own).toMatchObject({ patientHidden: true, note: "By the door" });
    expect(await read(own)).toMatchObject(DOYLE);
    await ward.settle();
    const seen = [
      own,
      await off.list("/requests"),
      await off.get(`/requests/${own.id}`),
      await off.get(`/requests/${other.id}`),
      await off.onCall(other, "decline"),
      await off.onCall(own, "accept"),
      off.phone.frames,
    ];
    expect(JSON.stringify(seen)).not.toMatch(/Doyle|falls/);
  });

  test("sees the patient of a call that she is told of", async () => {
    const { ward, off, ana, ben, press } = await roomThree();
    for (const nurse of [ana, ben]) await nurse.onShift("end");
    const call = await press();
    await ward.expectSounding(call, ["ana", "ben", "lee", "off"]);
    expect(await off.get(`/requests/${call.id}`)).toMatchObject(DOYLE);
  });
});
