import { iceServersFrom } from "../../src/lib/ice-servers";
import { Phone } from "../support/phone";
import { addRole, dial } from "../support/voice";
import { openWard } from "../support/ward";

const OFFER = { type: "offer", sdp: "v=0" };

async function openPharmacy(options = {}) {
  const ward = await openWard({ ana: "1-4" }, options);
  for (const name of ["pia", "pat", "pam"]) {
    await ward.clock.advance({ seconds: 1 });
    await ward.addPerson(name, "float");
  }
  const role = await addRole(ward, "Pharmacist", ["pam", "pat", "pia"]);
  return { ward, role, ...ward.people };
}

/** Whose phones have started ringing since the last look. */
async function rung(ward) {
  await ward.settle();
  return Object.entries(ward.people).flatMap(([name, { phone }]) => {
    const rings = phone.framesOf("call.incoming");
    phone.frames = phone.frames.filter((frame) => !rings.includes(frame));
    return rings.map(() => name);
  });
}

const act = (person, call, action, body?) =>
  person.post(`/calls/${call.id}/${action}`, body);
const reread = (person, call) => person.get(`/calls/${call.id}`);

test("a role's holders ring for 20 s each by shift start, and then voicemail goes to the first", async () => {
  const { ward, role, ana, pia } = await openPharmacy();
  const call = await dial(ana, "role", role);
  expect(call).toMatchObject({
    state: "ringing",
    targetName: "Pharmacist",
    wasMissed: false,
    endedAt: null,
  });
  for (const name of ["pia", "pat", "pam"]) {
    expect(await rung(ward)).toEqual([name]);
    await ward.clock.advance({ milliseconds: 19_999 });
    expect(await rung(ward)).toEqual([]);
    await ward.clock.advance({ milliseconds: 1 });
    expect((await reread(ana, call)).wasMissed).toBe(true);
  }
  const missed = {
    state: "missed",
    endReason: "no_answer",
    ringing: null,
    voicemailTo: { id: pia.id },
  };
  expect(ana.phone.framesOf("call.changed").at(-1).call).toMatchObject(missed);
  expect(pia.phone.framesOf("call.changed")[0].call.ringing.displayName).toBe(
    "Pat"
  );
  expect(await pia.list("/calls")).toMatchObject([{ id: call.id, ...missed }]);
  expect((await pia.get("/unread")).missedCalls).toBe(1);
  expect((await ana.get("/unread")).missedCalls).toBe(0);
  expect((await pia.post("/calls/seen")).missedCalls).toBe(0);
});

test("reachable holders ring first, those on a break after the others, and never the caller", async () => {
  const { ward, role, ana, pia, pat, pam } = await openPharmacy();
  const order = async (person) =>
    (await person.get("/contacts")).roles[0].holderIds;
  expect(await order(pat)).toEqual([pia.id, pam.id]);
  await pia.disconnect();
  expect(await order(ana)).toEqual([pat.id, pam.id, pia.id]);
  await pat.onShift("break", { minutes: 10 });
  expect(await order(ana)).toEqual([pam.id, pat.id, pia.id]);
  expect((await ana.get("/contacts")).people).toEqual(
    expect.arrayContaining([
      {
        id: pia.id,
        displayName: "Pia",
        reachable: false,
        onBreak: false,
        assignments: ["Float"],
        roles: ["Pharmacist"],
      },
    ])
  );
  await dial(pam, "role", role);
  expect(await rung(ward)).toEqual(["pat"]);
});

test("a role with nobody on shift rings those who have it, and an unheld assignment says so on its record", async () => {
  const ward = await openWard({ ana: "1-4", pia: "off" });
  const { ana } = ward.people;
  await dial(ana, "role", await addRole(ward, "Pharmacist", ["pia"]));
  expect(await rung(ward)).toEqual(["pia"]);
  const call = await dial(ana, "assignment", await ward.assignment("5-8"));
  expect(call).toMatchObject({
    state: "missed",
    endReason: "no_holder",
    voicemailTo: null,
  });
  expect(
    (
      await ana.refused("POST", "/calls", {
        targetType: "person",
        targetId: ana.id,
      })
    ).status
  ).toBe(400);
  expect(
    (
      await ana.refused("POST", "/calls", {
        targetType: "role",
        targetId: ward.site.id,
      })
    ).status
  ).toBe(404);
});

test("a decline or a busy holder moves on at once, and a busy person's caller is told", async () => {
  const { ward, ana, pia, pat, pam } = await openPharmacy();
  await act(ward.admin, await dial(pat, "person", ward.admin), "answer");
  const call = await dial(ana, "assignment", pia.assignment);
  await act(pia, call, "decline");
  expect(await rung(ward)).toEqual(["pia", "pam"]);
  expect((await dial(pia, "person", pam)).endReason).toBe("busy");
  expect(await act(pam, call, "answer")).toMatchObject({
    state: "answered",
    answeredBy: pam.id,
  });
  expect((await pia.refused("POST", `/calls/${call.id}/answer`)).code).toBe(
    "not_ringing"
  );
  expect((await pia.get("/unread")).missedCalls).toBe(0);
  expect(
    (await ward.admin.list(`/audit?entityId=${call.id}`)).map(
      ({ action }) => action
    )
  ).toEqual(["placed", "rang", "declined", "busy", "rang", "answered"]);
});

test("Try next holder rings the next one for a full turn, and comes round to one who did not decline", async () => {
  const { ward, role, ana, pia, pat } = await openPharmacy();
  const call = await dial(ana, "role", role);
  await ward.clock.advance({ seconds: 5 });
  expect((await act(ana, call, "try-next")).ringing.until).toBe(
    ward.timeIn({ seconds: 20 })
  );
  expect((await pat.refused("POST", `/calls/${call.id}/try-next`)).status).toBe(
    403
  );
  await act(pat, call, "decline");
  expect((await act(ana, call, "try-next")).ringing.id).toBe(pia.id);
  await ward.clock.advance({ seconds: 20 });
  expect((await reread(ana, call)).ringing.displayName).toBe("Pam");
});

test("ringing survives a restart and reaches a phone that reconnects", async () => {
  const { ward, role, ana, pia } = await openPharmacy();
  const call = await dial(ana, "role", role);
  await rung(ward);
  await ward.restart({ downFor: { seconds: 2 } });
  expect(await rung(ward)).toEqual(["pia"]);
  await ward.clock.advance({ seconds: 18 });
  expect(await rung(ward)).toEqual(["pat"]);
  await pia.disconnect();
  await pia.connect();
  expect(await rung(ward)).toEqual([]);
  expect((await reread(ana, call)).state).toBe("ringing");
});

test("signals pass only between the calling device and the answering device", async () => {
  const { ward, ana, pia, pat } = await openPharmacy();
  const login = await ward
    .client()
    .post("/auth/login", { username: "pia", password: pia.password });
  const piasDesk = await new Phone().connect(ward.url, login.token);
  const call = await dial(ana, "person", pia);
  const signal = { type: "call.signal", callId: call.id, signal: OFFER };
  const heard = async () => {
    await piasDesk.roundTrip();
    await ward.settle();
    await piasDesk.roundTrip();
    return [ana.phone, pia.phone, piasDesk, pat.phone].map(
      (phone) => phone.framesOf("call.signal").length
    );
  };
  ana.phone.send(signal);
  expect(await heard()).toEqual([0, 0, 0, 0]);

  await act(pia, call, "answer");
  expect(
    (await ward.client(login.token).refused("POST", `/calls/${call.id}/answer`))
      .status
  ).toBe(409);
  for (const phone of [ana.phone, pia.phone, piasDesk, pat.phone])
    phone.send(signal);
  expect(await heard()).toEqual([1, 1, 0, 0]);
  expect(pia.phone.framesOf("call.signal")).toEqual([signal]);
  expect((await pat.refused("GET", `/calls/${call.id}`)).status).toBe(403);
  expect((await pat.refused("POST", `/calls/${call.id}/hang-up`)).status).toBe(
    403
  );

  expect(await act(pia, call, "hang-up")).toMatchObject({
    state: "answered",
    endReason: "hung_up",
  });
  ana.phone.send(signal);
  expect(await heard()).toEqual([1, 1, 0, 0]);
});

test("a call lasts while both devices say so, and is closed 45 s after one stops", async () => {
  const { ward, ana, pia } = await openPharmacy();
  const call = await dial(ana, "person", pia);
  await act(pia, call, "answer");
  for (const talking of [[ana, pia], [ana, pia], [ana]]) {
    for (const { phone } of talking)
      phone.send({ type: "call.alive", callId: call.id });
    expect((await reread(ana, call)).endedAt).toBeNull();
    await ward.clock.advance({ seconds: 30 });
  }
  expect(await reread(ana, call)).toMatchObject({
    endReason: "dropped",
    endedAt: ward.timeIn({ seconds: -15 }),
  });
  expect((await dial(ana, "person", pia)).state).toBe("ringing");
});

test("a caller whose phone has gone rings nobody further, but a script with no socket does", async () => {
  const { ward, role, ana } = await openPharmacy();
  const abandoned = await dial(ana, "role", role);
  await ward.clock.advance({ seconds: 1 });
  await ana.disconnect();
  await ward.clock.advance({ seconds: 19 });
  expect(await reread(ana, abandoned)).toMatchObject({
    state: "missed",
    endReason: "dropped",
  });
  expect(await rung(ward)).toEqual(["pia"]);

  await dial(ward.admin, "role", role);
  await ward.clock.advance({ seconds: 60 });
  expect(await rung(ward)).toEqual(["pia", "pat", "pam"]);
});

test("two people who call each other at once end in one ringing call", async () => {
  const { ana, pia } = await openPharmacy();
  const first = await dial(ana, "person", pia);
  expect((await dial(pia, "person", ana)).ringing.id).toBe(ana.id);
  expect((await reread(ana, first)).state).toBe("missed");
});

test("members are given the site's TURN server, and a half-made setting is refused", async () => {
  const url = { NURSE_CALL_TURN_URL: "turn:turn.ward.test:3478" };
  const iceServers = iceServersFrom({
    ...url,
    NURSE_CALL_TURN_USERNAME: "ward",
    NURSE_CALL_TURN_PASSWORD: "secret",
  });
  const ward = await openWard({}, { server: { iceServers } });
  expect(await ward.admin.list("/ice-servers")).toEqual([
    {
      urls: ["turn:turn.ward.test:3478"],
      username: "ward",
      credential: "secret",
    },
  ]);
  expect(iceServersFrom({})).toEqual([]);
  expect(() => iceServersFrom(url)).toThrow("NURSE_CALL_TURN_USERNAME");
  expect(() =>
    iceServersFrom({ NURSE_CALL_TURN_URL: "https://ward.test" })
  ).toThrow("must look like");
});
