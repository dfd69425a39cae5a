import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { capture } from "./support/inspect";

const PASSED = "The test arrived. Did you hear it?";
const NOT_PASSED = "The test did not pass";
const NOTICE = "Test alert received";
const WHOLE = "Every room has someone who can be reached";

test("the notification test does not pass with notifications denied, and a pass goes with the link or the permission", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const ana = await phoneOf(ward, "ana", {
    path: "/app/settings",
    viewport: { width: 360, height: 640 },
    permissions: [],
  });
  const context = ana.context();
  const runTest = async (result: string) => {
    const sent = ana.waitForResponse("**/notification-test");
    await ana.getByRole("button", { name: "Test notification" }).click();
    await sent;
    await ward.clock.advance({ seconds: 5 });
    await expect(ana.getByText(result)).toBeVisible();
    await expect(ana.getByText(NOTICE, { exact: true })).toBeVisible();
  };
  const expectNoResult = async () => {
    for (const text of [PASSED, NOT_PASSED, NOTICE])
      await expect(ana.getByText(text)).toHaveCount(0);
  };
  const comeBackTo = (page: Page) =>
    page.evaluate(() => dispatchEvent(new Event("focus")));

  await runTest(NOT_PASSED);
  await expect(ana.getByText(PASSED)).toHaveCount(0);
  await ana.getByText(NOT_PASSED).scrollIntoViewIfNeeded();
  await capture(ana, "notification-test-not-passed");

  await context.grantPermissions(["notifications"]);
  await runTest(PASSED);
  await context.setOffline(true);
  await expectNoResult();
  await context.setOffline(false);
  await expect(ana.getByText(/^Offline/)).toHaveCount(0);
  await expectNoResult();

  await runTest(PASSED);
  await context.clearPermissions();
  await comeBackTo(ana);
  await expect(
    ana.getByRole("alert").getByText("Notifications are off")
  ).toBeVisible();
  await expectNoResult();
});

test("while the only holder's phone cannot sound, Coverage and the wall say that nobody can be reached", async ({
  openWard,
  openPage,
  phoneOf,
}) => {
  const ward = await openWard({
    ana: "1-4",
    ben: "5-8, 12B",
    far: "21-24",
    lee: "lead",
  });
  const display = await ward.admin.post("/displays", { label: "Station" });
  const { code } = await ward.admin.post(`/displays/${display.id}/pairing`);
  const wall = await openPage(ward, `/ward/#pair=${code}`, { size: "tablet" });
  const lee = await phoneOf(ward, "lee", { path: "/app/coverage" });
  await expect(lee.getByText(WHOLE)).toBeVisible();

  const ana = await phoneOf(ward, "ana", { untouched: true });
  await expect(lee.getByText("Cannot sound")).toBeVisible();
  await expect(
    lee.getByRole("alert").getByText(/Nobody can be reached for 4\srooms/)
  ).toBeVisible();
  await expect(
    lee.getByRole("group", { name: "Unreachable: 1–4" })
  ).toBeVisible();
  await expect(lee.getByText(WHOLE)).toHaveCount(0);
  await expect(lee.getByText("Not connected")).toHaveCount(0);
  await expect(wall.getByText("4 rooms are not covered")).toBeVisible();
  await capture(lee, "coverage-cannot-sound");

  await ana.keyboard.press("a");
  await expect(lee.getByText(WHOLE)).toBeVisible();
  await expect(wall.getByText("4 rooms are not covered")).toHaveCount(0);

  // Her phone is silent on purpose while her own duress alert is on.
  await ward.people.ana.post("/duress", {});
  await expect
    .poll(() => ward.admin.list("/coverage/uncovered"))
    .toMatchObject([{ roomCodes: ["1", "2", "3", "4"] }]);
});
