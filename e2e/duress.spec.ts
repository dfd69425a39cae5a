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
import { expect, test } from "./support/fixtures";
import { capture, inspect } from "./support/inspect";

const rowsOn = (page) => page.getByTestId("duress-row");

async function timelineOf(person, event) {
  return (await person.get(`/duress/${event.id}`)).timeline;
}

for (const [holding, rooms, place, kind] of [
  ["one room", "3", "Ward A, room 3", "Their assigned room"],
  [
    "four rooms",
    "1-4",
    "Ward A, rooms 1, 2, 3, 4",
    "The exact room is not known",
  ],
])
  test(`check 6, duress alert content: a 2 s hold by someone with ${holding} shows the other two their name and room`, async ({
    openWard,
    phoneOf,
  }) => {
    const ward = await quietWard(openWard, {
      ana: rooms,
      ben: "5-8",
      cat: "21-24",
    });
    const [ana, ben, cat] = await Promise.all(
      ["ana", "ben", "cat"].map((name) => phoneOf(ward, name))
    );

    await hold(ana);
    for (const page of [ben, cat]) {
      await expect(redScreen(page)).toContainText(
        new RegExp(`Ana needs help.*${place}.*${kind}`)
      );
      expect(await redScreen(page).boundingBox()).toEqual({
        x: 0,
        y: 0,
        ...page.viewportSize(),
      });
      await expectTone(page);
    }
    await expect(ownScreen(ana)).toContainText(/Sent.*2 phones have it/);
    await expectSilence(ana);
    const [event] = await ward.people.ana.list("/duress");
    expect(await timelineOf(ward.people.ana, event)).toMatchObject([
      { action: "raised", details: { holdSec: 0 } },
      { action: "alerted" },
    ]);
  });

test("check 7, back button on a duress alert: it closes, and the event stays active in the list", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(openWard, { ana: "3", ben: "5-8" });
  const ben = await phoneOf(ward, "ben");
  await button(ben, "Raise request").click();
  await ben.getByLabel("Room", { exact: true }).fill("12b");
  const event = await ward.people.ana.post("/duress", {});
  await expectTone(ben);
  await inspect(ben, "duress-alert");

  await ben.goBack();
  await expect(redScreen(ben)).toBeHidden();
  await expectSilence(ben);
  await expect(ben).toHaveURL(/\/raise$/);
  await expect(ben.getByLabel("Room", { exact: true })).toHaveValue("12b");

  await ward.clock.advance({ seconds: 600 });
  await expect(redScreen(ben)).toContainText("Again: nobody had responded");
  await button(ben, "Close without responding").click();
  await expect
    .poll(() => ben.evaluate(() => "spare" in history.state))
    .toBe(false);
  await ben.getByLabel("Room", { exact: true }).fill("");
  await ben.goBack();
  await expect(ben).toHaveURL(/\/app\/?$/);

  await ben.getByRole("link", { name: "Requests, 1 waiting" }).click();
  await expect(rowsOn(ben)).toContainText(
    /Duress: Ana.*Ward A, room 3.*Active/
  );
  await inspect(ben, "duress-in-requests");
  expect(await ward.people.ben.get(`/duress/${event.id}`)).toMatchObject({
    state: "active",
    responderIds: [],
  });
});

test("the raiser learns who is coming and corrects the room, and the responder resolves it with a note", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(
    openWard,
    { ana: "1-4", ben: "5-8", cat: "21-24" },
    { flowing: false }
  );
  const [ana, ben] = await Promise.all([
    phoneOf(ward, "ana", { prepare: stopClockOf }),
    phoneOf(ward, "ben"),
  ]);
  await ana.getByRole("button", { name: /^I'm in/ }).click();
  await ana.getByRole("radio", { name: "Room 2, Ward A" }).click();
  await expect(ana.getByText("I'm in room 2")).toBeVisible();
  await capture(ana, "duress-home");

  await duressButton(ana).press("Enter");
  await button(ana, "Send now").click();
  await expect(redScreen(ben)).toContainText(
    /Ward A, room 2.*Where they last checked in/
  );
  await button(ben, "Responding").click();
  await expect(ownScreen(ana)).toContainText("Ben is coming");
  await expect(ben).toHaveURL(/\/duress\//);
  await expectSilence(ben);
  await inspect(ana, "duress-sent");

  await button(ana, "Change room").click();
  await ana.getByRole("radio", { name: "Room 12B, Ward A" }).click();
  await button(ben, "Still responding").click();
  await expect(
    ben.getByText("Location changed to Ward A, room 12B")
  ).toBeVisible();
  await expect(
    ben.getByText(/^Cat: phone got it at \d\d:\d\d:\d\d$/)
  ).toBeVisible();
  await inspect(ben, "duress-detail");

  await button(ben, "Resolve").click();
  await ben.getByLabel("Note (optional)").fill("Resident settled");
  await button(ben, "Yes, resolve").click();
  await expect(
    ben.getByText("Ben resolved it: Resident settled")
  ).toBeVisible();
  await expect(ownScreen(ana)).toBeHidden();
  await capture(ben, "duress-resolved");
  await ben.goBack();
  await expect(ben).toHaveURL(/\/app\/?$/);
});

test("the tone stops in every way that an alert can end", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(openWard, {
    ana: "3",
    ben: "5-8",
    cat: "21-24",
  });
  const { ana, ben } = ward.people;
  const cat = await phoneOf(ward, "cat");
  const endings = {
    respond: () => button(cat, "Responding").click(),
    decline: () => button(cat, "Can't respond").click(),
    back: () => cat.goBack(),
    resolve: (event) => ana.onDuress(event, "resolve"),
    cancel: (event) => ana.onDuress(event, "cancel", { reason: "practice" }),
    "a response from the raiser's ward": (event) =>
      ben.onDuress(event, "respond"),
    "log out": () => ward.people.cat.post("/auth/logout"),
  };
  for (const [name, end] of Object.entries(endings))
    await test.step(name, async () => {
      const event = await ana.post("/duress", {});
      await expectTone(cat);
      await end(event);
      await expect(redScreen(cat)).toBeHidden();
      await expectSilence(cat);
      if ((await ana.list("/duress")).length > 0)
        await ana.onDuress(event, "resolve");
    });
});

test("two events are both shown with their true age, on a small phone whose clock is 10 minutes out", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(openWard, {
    ana: "3",
    ben: "5-8",
    cat: "21-24",
  });
  await ward.people.ana.post("/duress", {});
  await ward.clock.advance({ minutes: 3 });
  await ward.people.ben.post("/duress", {});
  const cat = await phoneOf(ward, "cat", {
    size: "narrow",
    prepare: (page) => page.clock.setFixedTime(ward.clock.now() + 600_000),
  });
  await expect(redScreen(cat)).toContainText(
    /2 duress alerts.*Ana needs help.*Ben needs help/
  );
  await expect(cat.getByTestId("duress-elapsed")).toHaveText([
    /^3:\d\d$/,
    /^0:\d\d$/,
  ]);
  await inspect(cat, "duress-two");

  await button(cat, "Can't respond: Ana").click();
  await expect(redScreen(cat)).not.toContainText("Ana");
  await expectTone(cat);
  await capture(cat, "duress-alert-narrow");
  await button(cat, "I need help too").click();
  await expect
    .poll(async () => (await ward.people.cat.list("/duress")).length)
    .toBe(3);
  await expectSilence(cat);
});

test("Cancel in the countdown alerts nobody, and the next countdown goes out although the page is closed", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(
    openWard,
    { ana: "1-4", ben: "5-8" },
    { flowing: false }
  );
  const ana = await phoneOf(ward, "ana", { prepare: stopClockOf });
  const ownEvents = () => ward.people.ana.list("/duress");
  await ana.getByRole("button", { name: /^I'm in/ }).click();

  await duressButton(ana).click();
  await expect.poll(ownEvents).toHaveLength(1);
  await inspect(ana, "duress-countdown");
  await button(countdown(ana), "Cancel").click();
  await expect.poll(ownEvents).toHaveLength(0);
  await ward.clock.advance({ seconds: 5 });
  expect(ward.people.ben.phone.framesOf("alert")).toEqual([]);

  await duressButton(ana).click();
  await countdown(ana).getByRole("radio", { name: "Room 4, Ward A" }).click();
  await expect
    .poll(ownEvents)
    .toMatchObject([{ roomCode: "4", alertedAt: null }]);
  await ana.close();
  await ward.clock.advance({ seconds: 5 });
  expect(ward.people.ben.phone.framesOf("alert")).toMatchObject([
    { duress: { locationText: "Ward A, room 4" } },
  ]);
});

test("with no link it retries through a reload and makes exactly one event, which a reason cancels", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(
    openWard,
    { ana: "3", lee: "lead" },
    { flowing: false, unconnected: true }
  );
  const ana = await phoneOf(ward, "ana", { prepare: stopClockOf });
  // The worst case: each try arrives, and its answer is lost.
  let tries = 0;
  await ana.route("**/duress", async (route) => {
    if (route.request().method() === "POST") tries++;
    await route.fetch();
    await route.abort();
  });
  await ana.context().setOffline(true);
  await hold(ana);
  await expect(ownScreen(ana)).toContainText(
    "Not sent – retrying. Seek help directly"
  );
  await inspect(ana, "duress-not-sent");

  await ana.context().setOffline(false);
  const triesBefore = tries;
  await ana.reload();
  await expect.poll(() => tries).toBeGreaterThan(triesBefore);
  await ana.unrouteAll({ behavior: "ignoreErrors" });
  await expect(ownScreen(ana)).toContainText(
    /Sent.*No one has received this yet. Seek help directly/
  );
  const events = await ward.people.lee.list("/duress");
  expect(events).toHaveLength(1);
  await capture(ana, "duress-unreceived");

  await button(ana, "Cancel alert").click();
  await inspect(ana, "duress-cancel");
  await button(ana, "By mistake").click();
  await expect(ownScreen(ana)).toBeHidden();
  expect(
    (await timelineOf(ward.people.lee, events[0])).map(({ action }) => action)
  ).toEqual(["raised", "alerted", "cancelled"]);
});

test("a touch is not lost when a colleague's alert covers the button, and the raiser can put the screen away", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(openWard, { ana: "3", ben: "5-8" });
  const ana = await phoneOf(ward, "ana");
  await duressButton(ana).hover();
  await ana.mouse.down();
  const other = await ward.people.ben.post("/duress", {});
  await expect(redScreen(ana).or(ownScreen(ana))).toBeVisible();
  await ana.mouse.up();
  await expect(ownScreen(ana)).toContainText("Sent");
  await ward.people.ben.onDuress(other, "resolve");

  await ana.getByRole("link", { name: /^Requests/ }).click();
  await expect(ana.getByText("Your duress alert is on")).toBeVisible();
  await expect(rowsOn(ana)).toContainText("Duress: Ana");
  await duressButton(ana).click();
  await button(ana, "I'm safe now").click();
  await capture(ana, "duress-resolve");
  await button(ana, "Yes, resolve").click();
  await expect(rowsOn(ana)).toHaveCount(0);
  await expect(ana).toHaveURL(/\/requests$/);
});

test("the self-test sounds on the tester's phone only", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await quietWard(openWard, { ana: "3", ben: "5-8" });
  const ana = await phoneOf(ward, "ana", { path: "/app/settings" });
  await button(ana, "Test duress on this phone").click();
  await expect(redScreen(ana)).toContainText(
    "This is a test. Nobody else is alerted."
  );
  await expectTone(ana);
  await capture(ana, "duress-test");
  await button(ana, "I can see and hear it").click();
  await expect(ana.getByText(/^Test passed/)).toBeVisible();
  await expectSilence(ana);
  expect(ward.people.ben.phone.framesOf("alert")).toEqual([]);
});
