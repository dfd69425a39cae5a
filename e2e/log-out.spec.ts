import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

const SMALL = { viewport: { width: 360, height: 640 } };

const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
const question = (page: Page) =>
  page.getByRole("dialog", { name: "Nobody has been told" });

async function raiseFallOffline(page: Page) {
  await button(page, "Raise request").click();
  await page.getByLabel("Room", { exact: true }).fill("6");
  await page.getByRole("radio", { name: "Fall" }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await button(page, "Send request").click();
  await expect(
    page.getByText(/Nobody has been told yet/).first()
  ).toBeVisible();
}

async function holdDuress(page: Page) {
  const own = page.getByRole("dialog", { name: "Your duress alert" });
  await button(page.getByRole("navigation"), "Duress").hover();
  await page.mouse.down();
  await expect(own).toBeVisible();
  await page.mouse.up();
  await button(own, "Hide").click();
}

async function tapLogOut(page: Page) {
  await page.getByRole("link", { name: "Home" }).click();
  await button(page, "Settings").click();
  await button(page, "Log out").click();
}

async function reconnectUntilSignedOut(page: Page, person) {
  await expect(button(page, "Sign in")).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await person.send("GET", "/auth/me")).status)
    .toBe(401);
}

for (const [choice, sent] of [
  ["Log out, do not send", 0],
  ["Log out, send later", 1],
] as const)
  test(`an unsent Fall and duress hold up Log out, and "${choice}" is obeyed`, async ({
    openWard,
    phoneOf,
  }) => {
    const ward = await openWard({ ana: "1-4", ben: "5-8" });
    const ana = await phoneOf(ward, "ana", SMALL);
    await raiseFallOffline(ana);
    await holdDuress(ana);
    await tapLogOut(ana);
    await expect(question(ana)).toContainText("Not sent: your duress alert");
    await expect(question(ana)).toContainText("Not sent: Room 6 · Fall");
    await expect(button(ana, choice)).toBeInViewport({ ratio: 1 });
    await expectAccessible(ana);
    await capture(ana, "log-out-unsent");

    await button(ana, choice).click();
    await reconnectUntilSignedOut(ana, ward.people.ana);
    expect(await ward.admin.list("/requests?scope=site")).toHaveLength(sent);
    expect(await ward.admin.list("/duress")).toHaveLength(sent);
  });

test("staying signed in sends the Fall, and with nothing unsent Log out is immediate and names the rooms that it leaves", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  const ana = await phoneOf(ward, "ana", SMALL);
  await raiseFallOffline(ana);
  await tapLogOut(ana);
  await button(ana, "Stay signed in").click();
  await expect(ana.getByText("You leave Ward A: 1–4")).toBeVisible();
  await capture(ana, "log-out");

  await button(ana, "Log out").click();
  await expect(question(ana)).toBeVisible();
  await ana.context().setOffline(false);
  await expect(
    ana.getByText("Nothing is waiting to be sent now")
  ).toBeVisible();
  expect(await ward.admin.list("/requests?scope=site")).toHaveLength(1);
  await button(ana, "Stay signed in").click();

  await ana.context().setOffline(true);
  await button(ana, "Log out").click();
  await reconnectUntilSignedOut(ana, ward.people.ana);

  // A second sign-in does not own the shift.
  await ward.people.ben.signIn();
  const desk = await phoneOf(ward, "ben", { path: "/app/settings" });
  await expect(desk.getByText(/so you keep its rooms/)).toBeVisible();
});

test("a sign-in that ends over an unsent Fall says so, and Try again signs in whoever the form now names", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "away" });
  const { ana, ben } = ward.people;
  const page = await phoneOf(ward, "ana", SMALL);
  await raiseFallOffline(page);
  await ward.admin.patch(`/users/${ana.id}`, { password: ana.password });
  await page.context().setOffline(false);
  await expect(
    page.getByText("A request was not sent. Nobody has been told")
  ).toBeVisible();
  await capture(page, "signed-out-unsent");

  const fillIn = async ({ username, password }) => {
    await page.getByLabel("Username").fill(username);
    await page.getByLabel("Password").fill(password);
  };
  await page.context().setOffline(true);
  await fillIn(ana);
  await button(page, "Sign in").click();
  await expect(button(page, "Try again")).toBeVisible();
  await fillIn(ben);
  await page.context().setOffline(false);
  const answer = page.waitForResponse("**/auth/login");
  await button(page, "Try again").click();
  expect((await (await answer).json()).user.id).toBe(ben.id);
  await expect(page).toHaveURL(/\/app\/shift-start$/);
});
