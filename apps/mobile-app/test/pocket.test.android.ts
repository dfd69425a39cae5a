import { device } from "@/test/device";
import { launch, network, pass, refusal, signedInPhone } from "@/test/phone";
import { aNurseCall, aDuress, anAlert } from "@/test/records";

const SPECIAL_USE = 1 << 30;
const MICROPHONE = 128;
const ALARM_STREAM = 4;

const urgent = anAlert("urgent", { request: aNurseCall("a") });
const shown = () => [...device.notifications.keys()];
const deadManIn = () => device.triggers.get("dead-man")?.at - Date.now();

async function pocketedPhone() {
  const phone = await signedInPhone({ shiftHours: 8 });
  await phone.goTo("background");
  return phone;
}

test("the service runs for the shift, with the microphone only during a voice call", async () => {
  const phone = await signedInPhone({ shiftHours: 8 });
  expect(device.service.foregroundServiceTypes).toEqual([SPECIAL_USE]);

  jest
    .spyOn(require("react-native").PermissionsAndroid, "check")
    .mockResolvedValue(true);
  require("@/services/alerting/duty.store").setInVoiceCall(true);
  await pass(0);
  expect(device.service.foregroundServiceTypes).toEqual([
    SPECIAL_USE,
    MICROPHONE,
  ]);

  phone.logOut();
  await pass(0);
  expect(device.service).toBeNull();
  expect(device.triggers.size).toBe(0);
});

test("off shift there is no service and no dead-man", async () => {
  await signedInPhone();
  expect([device.service, device.triggers.size]).toEqual([null, 0]);
});

test("a process that was killed on shift restarts the service from its cache, with no link", async () => {
  const phone = await signedInPhone({ shiftHours: 8 });
  await pass(1_000);
  await phone.disconnect();
  device.service = null;
  await launch();
  expect(device.service).not.toBeNull();
});

test("each heartbeat moves the dead-man 90 s ahead, and duress disarms it", async () => {
  const phone = await pocketedPhone();
  await pass(25_000);
  expect(deadManIn()).toBe(65_000);
  await phone.receive({
    type: "ping",
    takingCalls: true,
    serverTime: new Date().toISOString(),
  });
  expect(deadManIn()).toBe(90_000);
  expect(device.triggers.get("dead-man").title).toBe("Not receiving alerts");

  phone.sendDuress();
  await pass(0);
  expect(device.triggers.size).toBe(0);
});

test("a call loops on its priority's alarm channel, names no patient, and goes when it is taken", async () => {
  const phone = await pocketedPhone();
  await phone.receive(urgent);
  const notification = device.notifications.get("urgent");
  expect(notification).toMatchObject({
    title: "Urgent: Room 12A, Ward B",
    android: {
      channelId: "urgent",
      loopSound: true,
      actions: [{ title: "Accept" }],
    },
  });
  expect(JSON.stringify(notification)).not.toMatch(/Okafor|hip/);
  expect(device.channels.get("urgent")).toMatchObject({
    sound: "urgent.wav",
    audioAttributes: { usage: ALARM_STREAM },
  });
  expect([...device.looping]).toEqual([]);

  await phone.receive({ type: "alert.ended", alertId: "urgent" });
  expect(shown()).toEqual([]);
});

test("duress also plays in the app, and a routine call after it does not take the sound", async () => {
  const phone = await pocketedPhone();
  await phone.receive(
    anAlert("duress", { duress: aDuress("<b>Ben") }),
    anAlert("routine", { request: aNurseCall("b", { priority: "routine" }) })
  );
  expect([...device.looping]).toEqual(["duress"]);
  expect(shown()).toEqual(["routine", "duress"]);
  expect(device.notifications.get("duress").title).toBe(
    "Duress: &lt;b>Ben needs help"
  );
});

test("an alert moves between the app and a notification as the screen goes off and on", async () => {
  const phone = await signedInPhone({ shiftHours: 8 });
  await phone.receive(urgent);
  expect([shown(), [...device.looping]]).toEqual([[], ["urgent"]]);
  await phone.goTo("background");
  expect([shown(), [...device.looping]]).toEqual([["urgent"], []]);
  await phone.goTo("active");
  expect([shown(), [...device.looping]]).toEqual([[], ["urgent"]]);
});

test("with notifications denied the app plays the tone itself", async () => {
  device.permission = { granted: false, canAskAgain: false };
  const phone = await pocketedPhone();
  await phone.receive(urgent);
  expect([...device.looping]).toEqual(["urgent"]);
});

test("a tap opens the call, and Accept and Responding work from the lock screen", async () => {
  const phone = await pocketedPhone();
  network.answer("POST /requests/a/accept", () =>
    aNurseCall("a", { version: 2, state: "accepted" })
  );
  network.answer("POST /duress/duress-of-ben/respond", () =>
    aDuress("ben", { version: 2, state: "responding" })
  );
  await phone.receive(urgent, anAlert("duress", { duress: aDuress("ben") }));
  await device.press("urgent");
  expect(
    require("@/services/alerting/notifications").useTappedPath.getState().path
  ).toBe("/requests/a");

  await device.press("urgent", "accept");
  await device.press("duress", "respond");
  await pass(0);
  expect(network.posts()).toEqual([
    "POST /requests/a/accept",
    "POST /duress/duress-of-ben/respond",
  ]);
  expect([shown(), [...device.looping]]).toEqual([[], []]);
});

test("a Responding that cannot be sent says so, and the alert stays", async () => {
  const phone = await pocketedPhone();
  await phone.receive(anAlert("duress", { duress: aDuress("ben") }));
  await phone.disconnect();
  await device.press("duress", "respond");
  await pass(0);
  expect(device.notifications.get("action-failed").title).toBe(
    "Your response was not sent"
  );
  expect([...device.looping]).toEqual(["duress"]);
});

test("a muted channel and battery optimisation are faults, each one tap from its setting", async () => {
  device.batteryOptimised = true;
  device.channels.set("emergency", {
    id: "emergency",
    importance: 6,
    sound: null,
  });
  await signedInPhone();
  const { fixFault, useReadiness } = require("@/services/alerting/readiness");
  expect(useReadiness.getState().faults).toEqual([
    "sound",
    "battery_optimisation",
  ]);
  await fixFault("sound");
  await fixFault("battery_optimisation");
  expect(device.opened).toEqual([
    "settings of emergency",
    "battery exemption prompt",
  ]);
});

test("a queued Raise that is refused while the phone is in a pocket leaves a notification", async () => {
  const phone = await signedInPhone();
  await phone.disconnect();
  await phone.queueRaise({
    roomCode: "4",
    priority: "urgent",
    reasonIcon: "fall",
  });
  await phone.goTo("background");
  network.answer("POST /requests", () => refusal(404, "no_such_room"));
  await phone.connect();
  await pass(20_000);
  expect([...device.notifications.values()].map(({ body }) => body)).toEqual([
    expect.stringContaining("nobody has been told"),
  ]);
});
