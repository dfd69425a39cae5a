import { device } from "@/test/device";
import { network, pass, refusal, signedInPhone } from "@/test/phone";
import { START } from "@/test/records";

const at = (seconds) => new Date(START + seconds * 1000).toISOString();
const BEN = { targetType: "person", targetId: "ben", name: "Ben" };

function ringing(callerId, calleeId) {
  return {
    id: "call",
    version: 1,
    callerId,
    callerName: callerId,
    state: "ringing",
    answeredBy: null,
    endReason: null,
    ringing: { id: calleeId, displayName: calleeId, until: at(20) },
  };
}

function answered(call) {
  return {
    ...call,
    version: 2,
    state: "answered",
    answeredBy: call.ringing.id,
    ringing: null,
  };
}

async function talkingPhone() {
  network.answer("GET /ice-servers", () => ({ items: [] }));
  const phone = await signedInPhone();
  require("react-native").PermissionsAndroid.check = async () => true;
  const { useVoiceCall } = require("./voice-call.store");
  return {
    ...phone,
    ...require("./voice-calls"),
    lines: require("@/lib/voice/call-transport").lines,
    view: () => useVoiceCall.getState().view,
    ownId: phone.useSession.getState().user.id,
  };
}

async function phoneWhoseCallWasAnswered() {
  const phone = await talkingPhone();
  const call = ringing(phone.ownId, "ben");
  network.answer("POST /calls", () => call);
  phone.dial(BEN);
  await pass(0);
  await phone.receive({ type: "call.changed", call: answered(call) });
  return phone;
}

const signal = (type) => ({
  type: "call.signal",
  callId: "call",
  signal: { type, sdp: "loopback" },
});
const hangUps = () =>
  network.to("POST /calls/call/hang-up").map(({ body }) => body.reason);

test("an answered call stops ringing, shakes hands and holds on at each ping", async () => {
  const phone = await talkingPhone();
  const call = ringing("ben", phone.ownId);
  network.answer("POST /calls/call/answer", () => answered(call));
  await phone.receive({ type: "call.incoming", call });
  expect([...device.looping]).toEqual(["ring"]);

  await phone.currentVoiceCall().answer();
  await phone.receive(signal("offer"), {
    type: "ping",
    takingCalls: true,
    serverTime: at(0),
  });
  await pass(24_000);
  expect([phone.view().phase, device.looping.size]).toEqual(["talking", 0]);
  expect(phone.link.sent).toEqual(
    expect.arrayContaining([
      signal("answer"),
      { type: "call.alive", callId: "call" },
    ])
  );
});

test("ringing stops when another device answers, and by itself when the link has gone", async () => {
  const phone = await talkingPhone();
  const call = ringing("ben", phone.ownId);
  await phone.receive(
    { type: "call.incoming", call },
    { type: "call.changed", call: answered(call) }
  );
  expect([phone.view(), device.looping.size]).toEqual([null, 0]);

  await phone.receive({
    type: "call.incoming",
    call: { ...call, id: "second" },
  });
  await phone.disconnect();
  await pass(23_000);
  expect([phone.view(), device.looping.size]).toEqual([null, 0]);
});

test("sound that does not connect says so within 10 s, and frees the microphone", async () => {
  const phone = await phoneWhoseCallWasAnswered();
  await pass(9_999);
  expect(phone.view().outcome).toMatch(/could not connect/);
  expect([hangUps(), phone.lines[0].isOpen]).toEqual([["no_audio"], false]);
});

test("a short gap in the sound is ridden out, and a long one drops the call", async () => {
  const phone = await phoneWhoseCallWasAnswered();
  await phone.receive(signal("answer"));
  phone.lines[0].onAudio("interrupted");
  await pass(5_000);
  phone.lines[0].onAudio("flowing");
  await pass(10_000);
  expect(phone.view().phase).toBe("talking");
  phone.lines[0].onAudio("interrupted");
  await pass(10_000);
  expect(hangUps()).toEqual(["dropped"]);
});

test("an answer that overtakes the call's own creation still connects", async () => {
  const phone = await talkingPhone();
  const call = ringing(phone.ownId, "ben");
  network.answer("POST /calls", () => {
    phone.link.emit({ type: "call.changed", call: answered(call) });
    return call;
  });
  phone.dial(BEN);
  await pass(0);
  expect(phone.link.sent).toContainEqual(signal("offer"));
});

test("hanging up while dialling ends the call that the server has made meanwhile", async () => {
  const phone = await talkingPhone();
  network.answer("POST /calls", () => {
    phone.currentVoiceCall().hangUp();
    return ringing(phone.ownId, "ben");
  });
  phone.dial(BEN);
  await pass(0);
  expect([hangUps(), phone.view(), phone.lines[0].isOpen]).toEqual([
    ["hung_up"],
    null,
    false,
  ]);
});

test("a refused call shows why, and a denied microphone rings nobody", async () => {
  const phone = await talkingPhone();
  network.answer("POST /calls", () => refusal(400, "invalid"));
  phone.dial(BEN);
  await pass(0);
  expect(phone.view().outcome).toBe("Refused: invalid.");

  device.microphone = { granted: false, canAskAgain: false };
  phone.dial(BEN);
  await pass(0);
  expect(network.to("POST /calls")).toHaveLength(1);
  expect(require("./microphone.store").useMicrophone.getState().access).toBe(
    "denied"
  );
});

test("log out ends the call and forgets what was typed", async () => {
  const phone = await phoneWhoseCallWasAnswered();
  const { keepDraft, useDrafts } = require("@/services/messages/drafts.store");
  keepDraft("new", { text: "Bed 3 needs", roomCode: "" });
  phone.logOut();
  await pass(0);
  expect([
    phone.view(),
    phone.lines[0].isOpen,
    useDrafts.getState().drafts,
  ]).toEqual([null, false, {}]);
});

test("a message in a pocket shows who sent it and never what it says", async () => {
  const phone = await talkingPhone();
  await phone.goTo("background");
  await phone.receive({
    type: "message.new",
    message: {
      threadId: "thread",
      fromUserId: "ben",
      fromName: "Ben",
      text: "Mrs Okafor fell",
    },
  });
  const shown = JSON.stringify([...device.notifications.values()]);
  expect(shown).toContain("Message from Ben");
  expect(shown).not.toContain("Okafor");
});
