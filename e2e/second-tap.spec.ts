import type { Page } from "@playwright/test";
import { dial } from "../apps/api/test/support/voice";
import { expect, test } from "./support/fixtures";
import { aimAt, letTimeRun, tapTwice, touch, within } from "./support/taps";

const byFinger = {
  hasTouch: true,
  prepare: (page: Page) => page.clock.install(),
};

const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
const alertsOn = (page) => page.getByTestId("request-alert");
const callOn = (page) => page.getByRole("dialog", { name: "Voice call" });

/** The last word of each path that the page posts to from now on. */
function postsOf(page: Page) {
  const posts: string[] = [];
  page.on("request", (request) => {
    if (request.method() === "POST")
      posts.push(request.url().split("/").at(-1));
  });
  return (word: string) => posts.filter((posted) => posted === word).length;
}

test("Send request tapped twice does not accept the raiser's own emergency", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", cat: "1-4" });
  const ana = await phoneOf(ward, "ana", { ...byFinger, path: "/app/raise" });
  const posted = postsOf(ana);
  await ana.getByLabel("Room", { exact: true }).fill("3");
  await ana.getByRole("radio", { name: "Fall", exact: true }).click();

  const accept = button(ana, "Accept").first();
  await tapTwice(button(ana, "Send request"), { gapMs: 300, on: accept });

  await expect(accept).toBeVisible();
  expect(posted("accept")).toBe(0);
  expect(await ward.people.cat.list("/requests")).toMatchObject([
    { priority: "emergency", state: "open" },
  ]);
});

test("Mark complete tapped twice chooses no outcome and leaves the sheet open, and a key never waits", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const call = await ward.bedside("3").press("routine", "drink");
  await ward.people.ana.onCall(call, "accept");
  const ana = await phoneOf(ward, "ana", {
    ...byFinger,
    path: `/app/requests/${call.id}`,
  });
  const complete = button(ana, "Mark complete");
  const sheet = ana.getByRole("dialog", { name: "Choose an outcome" });

  await tapTwice(complete, { gapMs: 150, on: button(sheet, "Duplicate") });
  await expect(sheet).toBeVisible();
  await button(sheet, "Close").click();

  const besideTheSheet = ana.locator("h1", { hasText: "3" });
  await tapTwice(complete, {
    gapMs: 300,
    once: () => sheet.isVisible(),
    on: besideTheSheet,
  });
  await expect(sheet).toBeVisible();
  await button(sheet, "Close").click();

  await aimAt(complete);
  await complete.press("Enter");
  await within(ana, 150, () => sheet.isVisible());
  await button(sheet, "Care given").press("Enter");
  await letTimeRun(ana);
  await expect
    .poll(() => ward.admin.get(`/requests/${call.id}`))
    .toMatchObject({ state: "completed", outcomeCode: "care_given" });
});

test("Responding tapped twice does not withdraw, and Duress takes a tap at once", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  await ward.configure({ duressRealertSec: 600 });
  const ben = await phoneOf(ward, "ben", byFinger);
  const posted = postsOf(ben);
  const event = await ward.people.ana.post("/duress");
  await button(ben, "Close without responding").click();
  await ben.getByRole("link", { name: /^Requests/ }).click();
  await ben.getByTestId("duress-row").click();

  const withdraw = button(ben, "Can't respond");
  await tapTwice(button(ben, "Responding"), { gapMs: 250, on: withdraw });

  await expect(withdraw).toBeVisible();
  expect(posted("decline")).toBe(0);
  expect(await ward.people.ben.get(`/duress/${event.id}`)).toMatchObject({
    responderIds: [ward.people.ben.id],
  });

  const rae = await ward.addPerson("rae", "float");
  await aimAt(withdraw);
  await rae.post("/duress");
  const redScreen = ben.getByRole("alertdialog", { name: "Duress alert" });
  await within(ben, 150, () => redScreen.isVisible());
  await touch(redScreen.getByRole("button").last());
  await letTimeRun(ben);
  await expect.poll(() => posted("duress")).toBeGreaterThan(0);
});

test("a button that counts down takes a tap just after its number changes", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  const ana = await phoneOf(ward, "ana", byFinger);
  await ward.people.ana.post("/duress");
  const cancel = ana.getByRole("button", { name: /^Cancel alert/ });
  await aimAt(cancel);
  const before = await cancel.textContent();
  while ((await cancel.textContent()) === before) await ana.clock.runFor(50);
  await touch(cancel);
  await letTimeRun(ana);
  await expect(
    ana.getByRole("dialog", { name: "Why are you cancelling?" })
  ).toBeVisible();
});

test("Accept on a card's second line tapped twice leaves the third, and a card that goes takes its tap with it", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", cat: "1-4" });
  const ana = await phoneOf(ward, "ana", byFinger);
  const first = await ward.bedside("1").press("emergency", "fall");
  const second = await ward.bedside("2").press("urgent", "pain");
  const third = await ward.bedside("3").press("routine", "drink");
  const stateOf = async ({ id }) =>
    (await ward.admin.get(`/requests/${id}`)).state;
  await expect(alertsOn(ana)).toHaveCount(3);

  await tapTwice(button(ana, /^Accept.* 2$/), {
    gapMs: 200,
    once: async () => (await alertsOn(ana).count()) === 2,
    on: button(ana, /^Accept.* 3$/),
  });

  await expect.poll(() => stateOf(second)).toBe("accepted");
  await expect(alertsOn(ana)).toHaveCount(2);
  expect(await stateOf(third)).toBe("open");

  await ward.people.cat.onCall(third, "accept");
  await ana.getByRole("link", { name: "Home" }).click();
  await expect(alertsOn(ana)).toHaveCount(1);
  await aimAt(button(alertsOn(ana), "Accept"));
  await ward.people.cat.onCall(first, "accept");
  await within(ana, 200, () => alertsOn(ana).isHidden());
  await touch(button(ana, "Raise request"));
  await letTimeRun(ana);
  await expect(ana).toHaveURL(/\/app\/?$/);
});

test("Hang up tapped twice does not dial the row beneath", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8", cat: "21-24" });
  await ward.configure({ ringSec: 300 });
  const ana = await phoneOf(ward, "ana", {
    ...byFinger,
    path: "/app/contacts",
  });
  const posted = postsOf(ana);
  await button(ana, /^Ben/).click();
  await expect(callOn(ana)).toContainText("Ringing");

  await tapTwice(button(ana, "Hang up"), {
    gapMs: 300,
    once: () => callOn(ana).isHidden(),
    on: button(ana, /^Cat/),
  });

  await expect(callOn(ana)).toBeHidden();
  expect(posted("calls")).toBe(1);
});

test("Save in Add person tapped twice leaves the one-time link on the screen", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({});
  const admin = await phoneOf(ward, "admin", {
    ...byFinger,
    path: "/app/setup/staff",
  });
  await button(admin, "Add person").click();
  await admin.getByLabel("Full name").fill("Ana Silva");
  await admin.getByLabel("Username").fill("ana");

  await tapTwice(button(admin, "Save"), {
    gapMs: 300,
    on: button(admin, "Done"),
  });

  await expect(admin.getByText(/\/app\/join#/)).toBeVisible();
});

test("+30 min tapped twice adds 30 minutes", async ({ openWard, phoneOf }) => {
  const ward = await openWard({ ana: "1-4" });
  const ana = await phoneOf(ward, "ana", byFinger);
  const posted = postsOf(ana);
  const endsAt = async () =>
    Date.parse(
      (await ward.people.ana.list("/shift-assignments?scope=mine"))[0].endsAt
    );
  const before = await endsAt();
  const extend = button(ana, /^\+30 min/);
  const done = ana.getByText(/^Your shift now ends/);

  await tapTwice(extend, {
    gapMs: 300,
    once: async () => (await done.isVisible()) && extend.isEnabled(),
    on: extend,
  });

  await expect(extend).toBeEnabled();
  expect(posted("extend")).toBe(1);
  expect((await endsAt()) - before).toBe(30 * 60_000);
});

test("a tap aimed at Send does not answer a voice call that has just arrived", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  await ward.configure({ ringSec: 300 });
  const ana = await phoneOf(ward, "ana", {
    ...byFinger,
    path: "/app/messages/new",
  });
  await ana.getByRole("checkbox", { name: /Ben/ }).click();
  await ana.getByRole("textbox", { name: "Message" }).fill("On my way");
  const answer = button(ana, "Answer");

  await aimAt(button(ana, "Send"));
  await dial(ward.people.ben, "person", ward.people.ana);
  await within(ana, 250, () => answer.isVisible());
  await touch(answer);
  await letTimeRun(ana);

  await expect(callOn(ana)).toContainText("Incoming call");
  await button(ana, "Decline").click();
  await expect
    .poll(() => ward.people.ben.list("/calls"))
    .toMatchObject([{ answeredAt: null, endedAt: expect.any(String) }]);
});

test("a row that has just been pushed down takes no tap until it has been seen there", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8", cat: "21-24" });
  const writeToAna = (from) =>
    from.post("/messages", { toUserIds: [ward.people.ana.id], text: "Tea?" });
  await writeToAna(ward.people.ben);
  const ana = await phoneOf(ward, "ana", {
    ...byFinger,
    path: "/app/messages",
  });
  const fromBen = button(ana, /^Ben/);

  await aimAt(fromBen);
  const { y } = await fromBen.boundingBox();
  await writeToAna(ward.people.cat);
  await within(ana, 300, async () => (await fromBen.boundingBox()).y > y);
  await touch(fromBen);
  await letTimeRun(ana);
  await expect(ana).toHaveURL(/\/messages$/);

  await touch(fromBen);
  await expect(ana.getByTestId("message")).toContainText("Tea?");
});

test("ticks and steppers take taps 150 ms apart", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ lee: "lead", ana: "1-4", ben: "5-8" });
  const lee = await phoneOf(ward, "lee", {
    ...byFinger,
    path: "/app/messages/new",
  });
  const tick = (name) => lee.getByRole("checkbox", { name });
  await tick(/Ana/).click();
  await tapTwice(tick(/Ben/), { gapMs: 150, on: tick(/Ana/) });
  await expect(tick(/Ben/)).toBeChecked();
  await expect(tick(/Ana/)).not.toBeChecked();
  await tapTwice(tick(/Ben/), { gapMs: 150, on: tick(/Ben/) });
  await expect(tick(/Ben/)).toBeChecked();

  await lee.getByRole("link", { name: "Home" }).click();
  await button(lee, "Roster").click();
  const next = button(lee, "Next day");
  await tapTwice(next, { gapMs: 150, on: next });
  await button(lee, "Previous day").click();
  await expect(button(lee, "Now")).toBeEnabled();
  await button(lee, "Previous day").click();
  await expect(button(lee, "Now")).toBeDisabled();
});
