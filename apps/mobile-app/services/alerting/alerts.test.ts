import { device } from "@/test/device";
import { launch, pass, signedInPhone } from "@/test/phone";
import { aNurseCall, aDuress, anAlert, aNotice } from "@/test/records";

type Phone = Awaited<ReturnType<typeof signedInPhone>>;

const urgent = anAlert("urgent", { request: aNurseCall("a") });
const heard = () => [...device.looping];

test("only the most urgent tone plays, and the next takes over when it ends", async () => {
  const phone = await signedInPhone();
  await phone.receive(
    anAlert("routine", { request: aNurseCall("b", { priority: "routine" }) }),
    urgent
  );
  expect(heard()).toEqual(["urgent"]);
  await phone.receive(anAlert("duress", { duress: aDuress("ben") }));
  expect(heard()).toEqual(["duress"]);
  expect(
    phone.useAlerts.getState().alerts.map(({ alertId }) => alertId)
  ).toEqual(["duress", "urgent", "routine"]);
  await phone.receive({ type: "alert.ended", alertId: "duress" });
  expect(heard()).toEqual(["urgent"]);
  expect(phone.acks()).toEqual(["routine", "urgent", "duress"]);
});

test("a new call for help from a room closes the notice that help there had ended", async () => {
  const phone = await signedInPhone();
  const request = aNurseCall("a", { help: "team", awaitsHelp: true });
  const ended = (room) =>
    anAlert(room, {
      kind: "notice",
      reason: "help_ended",
      notice: { subjectId: room, values: { room, by: "Ana" } },
    });
  await phone.receive(ended(request.roomCode), ended("99"));
  await phone.receive(anAlert("team", { request }));
  expect(phone.useAlerts.getState().notices).toMatchObject([{ alertId: "99" }]);
});

test.each<[string, (phone: Phone) => unknown]>([
  [
    "the server ends it",
    (phone) => phone.receive({ type: "alert.ended", alertId: "urgent" }),
  ],
  ["a reconnect does not bring it back", (phone) => phone.connect()],
  [
    "its call is completed",
    (phone) =>
      phone.receive({
        type: "request.changed",
        listed: false,
        request: aNurseCall("a", { version: 2, state: "completed" }),
      }),
  ],
  ["it is closed", (phone) => phone.closeAlert("urgent")],
  [
    "it is accepted offline",
    (phone) => phone.disconnect().then(() => phone.queueAccept("a")),
  ],
  ["the user logs out", (phone) => phone.logOut()],
])("the tone stops when %s", async (_how, end) => {
  const phone = await signedInPhone();
  await phone.receive(urgent);
  expect(heard()).toEqual(["urgent"]);
  await end(phone);
  expect(heard()).toEqual([]);
});

test("losing the link does not stop it: the patient is still waiting", async () => {
  const phone = await signedInPhone();
  await phone.receive(urgent);
  await phone.disconnect();
  expect(heard()).toEqual(["urgent"]);
});

test("a closed alert stays closed after a restart, and its re-alert sounds", async () => {
  const before = await signedInPhone();
  await before.receive(anAlert("first", { duress: aDuress("ben") }));
  before.closeAlert("first");

  const phone = await launch();
  await phone.connect(anAlert("first", { duress: aDuress("ben") }));
  expect(heard()).toEqual([]);
  await phone.receive(anAlert("second", { duress: aDuress("ben") }));
  expect(heard()).toEqual(["duress"]);
});

test("a call whose Accept is still queued does not sound again on reconnect", async () => {
  const phone = await signedInPhone();
  await phone.disconnect();
  await phone.queueAccept("a");
  await phone.connect(urgent);
  expect(heard()).toEqual([]);
});

test("a notice chimes once however often it is resent, and outlives a reconnect", async () => {
  const phone = await signedInPhone();
  await phone.receive(
    aNotice("notice", "break_over"),
    aNotice("notice", "break_over")
  );
  await phone.connect();
  await pass(60_000);
  expect(device.chimes).toEqual(["notice"]);
  expect(phone.useAlerts.getState().notices).toHaveLength(1);
});

test("the notification test shows even while the app is in view", async () => {
  const phone = await signedInPhone();
  await phone.receive(urgent, aNotice("test", "notification_test"));
  expect([...device.notifications.keys()]).toEqual(["test"]);
});

test("times follow the server's clock, also after a cold start offline", async () => {
  const phone = await signedInPhone();
  await phone.receive({
    type: "ping",
    takingCalls: true,
    serverTime: new Date(Date.now() + 600_000).toISOString(),
  });
  await launch();
  expect(require("@/services/clock/clock").serverNow()).toBe(
    Date.now() + 600_000
  );
});

test("a reminder sounds although the reply to Accept has not arrived", async () => {
  const phone = await signedInPhone();
  void phone.queueAccept("a");
  await phone.receive(urgent);
  expect(heard()).toEqual([]);

  const assigneeId = phone.useSession.getState().user?.id;
  const request = aNurseCall("a", {
    version: 2,
    state: "accepted",
    assigneeId,
  });
  await phone.receive(anAlert("reminder", { request }));
  expect(phone.queued()).toEqual(["accept"]);
  expect(heard()).toEqual(["urgent"]);
});

test("a Complete that is still queued does not silence a press that came after it", async () => {
  const phone = await signedInPhone();
  await phone.disconnect();
  await phone.queueAccept("a");
  await phone.queueComplete("a", "care_given", 1);
  await phone.connect(urgent);
  expect(heard()).toEqual([]);

  const request = aNurseCall("a", { version: 2, pressCount: 2 });
  await phone.receive(anAlert("again", { request }));
  expect(heard()).toEqual(["urgent"]);
});
