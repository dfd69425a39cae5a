import {
  button,
  countdown,
  duressButton,
  expectSilence,
  expectTone,
  hold,
  ownScreen,
  quietWard,
  redScreen,
  stopClockOf,
} from "./support/duress";
import { startFaultProxy } from "./support/fault-proxy";
import { expect, test } from "./support/fixtures";
import { capture, inspect } from "./support/inspect";

const SMALL = { viewport: { width: 360, height: 640 } };
const NOT_SENT = "Not sent – retrying. Seek help directly";

const withMovableClock = (page) => page.clock.install();
const expectWhole = (locator) => expect(locator).toBeInViewport({ ratio: 1 });

/** A phone whose link can be cut, and whose clock moves with the server's. */
async function phoneInDeadSpots(phoneOf, ward, name) {
  const proxy = await startFaultProxy(ward);
  const page = await phoneOf(proxy.ward, name, {
    ...SMALL,
    prepare: withMovableClock,
  });
  const offline = page.getByText("Offline – showing last known data");
  page.on("close", () => proxy.close());
  return {
    page,
    async cut() {
      proxy.cut();
      await expect(offline).toBeAttached();
    },
    async mend() {
      proxy.mend();
      await expect(offline).not.toBeAttached({ timeout: 20_000 });
    },
    async pass(seconds) {
      await ward.clock.advance({ seconds });
      await page.clock.fastForward(seconds * 1_000);
    },
  };
}

async function sayImIn(page, code) {
  await page.getByRole("button", { name: /^I'm in/ }).click();
  await page.getByRole("radio", { name: `Room ${code}, Ward A` }).click();
}

test("offline, she completes room 2, accepts room 6 and holds Duress: responders go to room 6, and see the press's true age", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(openWard, { ana: "1-8", ben: "21-24" });
  const held = await ward.people.ana.onCall(
    await ward.bedside("2").press("routine", "drink"),
    "accept"
  );
  const {
    page: ana,
    cut,
    mend,
    pass,
  } = await phoneInDeadSpots(phoneOf, ward, "ana");
  const ben = await phoneOf(ward, "ben");
  await ward.bedside("6").press("routine", "drink");
  await button(ana, "Silence this alert").click();
  await ana.getByRole("link", { name: /^Requests/ }).click();
  const rowOf = (code) =>
    ana.getByRole("button", { name: new RegExp(`^${code} Drink`) });
  await expect(rowOf(6)).toBeVisible();
  await cut();
  await rowOf(2).click();
  await button(ana, "Mark complete").click();
  await button(ana, "Care given").click();
  await ana.getByRole("link", { name: /^Requests/ }).click();
  await rowOf(6).click();
  await button(ana, "Accept").click();
  await hold(ana);
  await expect(ownScreen(ana)).toContainText(/Not sent.*Where you areRoom 6/);

  // Duress overtakes the queue, so the server still has her in room 2.
  await ana.route("**/requests/*/*", (route) => route.abort());
  await pass(46);
  await mend();
  await expect(redScreen(ben)).toContainText(
    /Ward A, room 6.*Where they are attending a call/
  );
  expect((await ward.admin.get(`/requests/${held.id}`)).state).toBe("accepted");
  await ben.reload();
  await expect(ben.getByTestId("duress-elapsed")).toHaveText(
    /^(0:4[6-9]|0:5\d|1:\d\d)$/
  );
});

test('30 s offline on a small phone: Cancel and Not sent are whole, and "I\'m in" counts before and after the press', async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(openWard, { ana: "1-8", ben: "21-24" });
  const {
    page: ana,
    cut,
    mend,
    pass,
  } = await phoneInDeadSpots(phoneOf, ward, "ana");
  await sayImIn(ana, "2");
  await cut();
  await pass(31);
  await expect(ana.getByText("Not receiving alerts")).toBeVisible();
  await sayImIn(ana, "7");
  await expect(ana.getByText("I'm in room 7")).toBeVisible();

  await ana.clock.setFixedTime(await ana.evaluate(() => Date.now()));
  await duressButton(ana).click();
  await expectWhole(button(countdown(ana), "Cancel"));
  await expectWhole(countdown(ana).getByText(NOT_SENT));
  await capture(ana, "duress-small-countdown");
  await button(ana, "Send now").click();
  await expectWhole(ownScreen(ana).getByText(NOT_SENT));
  await expectWhole(ownScreen(ana).getByText("Room 7"));
  await expectWhole(button(ana, "Cancel alert"));
  await inspect(ana, "duress-small-unsent");

  await button(ana, "Hide").click();
  await expectWhole(ana.getByText(NOT_SENT));
  await capture(ana, "duress-small-hidden");
  await sayImIn(ana, "8");
  await mend();
  await expect
    .poll(() => ward.people.ben.list("/duress"))
    .toMatchObject([{ locationText: "Ward A, room 8" }]);
  await expect
    .poll(async () => (await ward.people.ana.get("/whereabouts")).roomId)
    .toBe(ward.rooms["8"].id);
});

test("a phone that goes offline is no longer counted, for duress or for a nurse call", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(
    openWard,
    { ana: "3", ben: "5-8" },
    { flowing: false }
  );
  const call = await ward.bedside("6").press("routine", "drink");
  const ana = await phoneOf(ward, "ana", { path: `/app/requests/${call.id}` });
  await hold(ana);
  await expect(ownScreen(ana)).toContainText("1 phone has it");
  await ward.people.ben.disconnect();
  await expect(ownScreen(ana)).toContainText(
    "No one has received this yet. Seek help directly"
  );
  await expect(ownScreen(ana)).not.toContainText("has it");
  await button(ana, "Hide").click();
  await ana.reload();
  await button(ana, "Hide").click();
  await expect(ana.getByText("Nobody has received this")).toBeVisible();
});

test("offline, her event is resolved and she holds Duress again: nothing says Sent or coming until the new one is out", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(openWard, { ana: "3", ben: "5-8" });
  const { ben } = ward.people;
  const { page: ana, cut, mend } = await phoneInDeadSpots(phoneOf, ward, "ana");
  const first = await ward.people.ana.post("/duress", {});
  await ben.onDuress(first, "respond");
  await expect(ownScreen(ana)).toContainText("Ben is coming");
  await cut();
  await expect(ownScreen(ana)).toContainText(
    "This phone cannot tell who is coming now"
  );
  await capture(ana, "duress-out-of-touch");
  await ben.onDuress(first, "resolve");

  await button(ana, "Hide").click();
  await hold(ana);
  await expectWhole(ownScreen(ana).getByText(NOT_SENT));
  await expect(ownScreen(ana)).not.toContainText(/Sent|coming/);
  await capture(ana, "duress-again-unsent");
  await mend();
  await expect(ownScreen(ana)).toContainText(/Sent.*1 phone has it/);
  const [second] = await ben.list("/duress");
  expect(second.id).not.toBe(first.id);

  await cut();
  await ben.onDuress(second, "respond");
  await ben.onDuress(second, "resolve");
  await mend();
  await expect(
    ana.getByText("Your duress alert ended while you were offline")
  ).toBeVisible();
});

test("a responder hears that the raiser has moved, that his response lapsed, and that it is over", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(openWard, { ana: "1-4", ben: "5-8" });
  const { ana } = ward.people;
  const {
    page: ben,
    cut,
    mend,
    pass,
  } = await phoneInDeadSpots(phoneOf, ward, "ben");
  const event = await ana.post("/duress", { roomId: ward.rooms["2"].id });
  await button(ben, "Responding").click();
  await expect(ben).toHaveURL(/\/duress\//);

  await ana.onDuress(event, "location", { roomId: ward.rooms["7"].id });
  await expect(redScreen(ben)).toContainText(/Ana has moved.*Ward A, room 7/);
  await expectTone(ben);
  await expectWhole(redScreen(ben).getByText("Ward A, room 7"));
  await inspect(ben, "duress-moved");
  await button(ben, "Still responding").click();
  await expectSilence(ben);

  await cut();
  await pass(61);
  await expectWhole(ben.getByText("The place may have changed"));
  await capture(ben, "duress-responder-offline");
  await mend();
  await expect(redScreen(ben)).toContainText("Tap Responding to tell Ana");
  await expectTone(ben);
  await capture(ben, "duress-lapsed");
  await button(redScreen(ben), "Responding").click();
  await expect(redScreen(ben)).toBeHidden();

  await ana.onDuress(event, "resolve");
  await expect(ben.getByText("Ana no longer needs help")).toBeVisible();
});

test("a self-test fails on a phone whose socket is blocked, and her desk can neither show nor pass it", async ({
  openWard,
  openPage,
  deskOf,
}) => {
  const ward = await quietWard(openWard, { ana: "3" });
  const { ana } = ward.people;
  const desk = await deskOf(ward, "ana");
  const phone = await openPage(ward, "/app/", {
    prepare: async (page) => {
      await withMovableClock(page);
      await page.routeWebSocket("**/ws", (socket) => socket.close());
    },
  });
  await phone.getByLabel("Username").fill("ana");
  await phone.getByLabel("Password", { exact: true }).fill(ana.password);
  await button(phone, "Sign in").click();
  await expect(duressButton(phone)).toBeVisible();
  await phone.goto("/app/settings");

  const answer = phone.waitForResponse("**/duress/test");
  await button(phone, "Test duress on this phone").click();
  const { id } = await (await answer).json();
  expect((await ana.refused("POST", `/duress/${id}/respond`)).status).toBe(403);
  await phone.clock.fastForward(10_000);
  await expect(
    phone.getByText("Test failed: it did not reach this phone")
  ).toBeVisible();
  await expect(redScreen(desk)).toBeHidden();
  await expectSilence(desk);
  await capture(phone, "duress-test-failed");
});

test("someone with no known room is asked for it, and the cancel sheet says that the alert is still on", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(
    openWard,
    { ana: "off", ben: "5-8" },
    { flowing: false }
  );
  const ana = await phoneOf(ward, "ana", { ...SMALL, prepare: stopClockOf });
  const event = await ward.people.ana.post("/duress", {});
  await expect(ownScreen(ana)).toContainText("They do not know where you are");
  await expect(ownScreen(ana)).not.toContainText("Location unknown");
  await expectWhole(button(ana, "Choose your room"));
  await capture(ana, "duress-nowhere");
  await button(ana, "Choose your room").click();
  await ana.getByRole("radio", { name: "Room 4, Ward A" }).click();
  await expect(ownScreen(ana)).toContainText("you are inWard A, room 4");

  await button(ana, "Cancel alert").click();
  await expect(button(ana, "By mistake")).toBeVisible();
  await ward.clock.advance({ seconds: 31 });
  await ana.clock.setFixedTime((await ana.evaluate(() => Date.now())) + 31_000);
  const stillOn = ana.getByRole("dialog", { name: "Your alert is still on" });
  await expect(stillOn).toContainText("It is too late to cancel");
  await inspect(ana, "duress-still-on");
  await ward.people.ben.onDuress(event, "respond");
  await expect(stillOn).toContainText(
    "Ben is coming, so it cannot be cancelled"
  );
  await button(stillOn, "I'm safe now").click();
  await button(ana, "Yes, resolve").click();
  await expect(ownScreen(ana)).toBeHidden();
});
