import { rmSync } from "node:fs";
import { backUp, restore } from "../apps/api/src/db/backup";
import { fillDisk } from "../apps/api/test/support/full-disk";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";
import {
  bedsideLink,
  button,
  expectSilence,
  expectTone,
  openWall,
  tiles,
} from "./support/ward-pages";

const EMBEDDED = { clusterUrl: "" };
const NOT_TAKING = "Calls cannot be taken";

const rows = (phone) => phone.getByTestId("request-row");

test("on a full disk every screen says within 10 s that calls cannot be taken, and recovers alone", async ({
  openWard,
  openPage,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "off" }, EMBEDDED);
  const ana = await phoneOf(ward, "ana", {
    viewport: { width: 360, height: 640 },
  });
  const wall = await openWall(ward, openPage);
  const bedside = await openPage(ward, await bedsideLink(ward, "3"));
  const socketless = await openPage(ward, await bedsideLink(ward, "4"), {
    prepare: (page) => page.routeWebSocket("**/ws", (socket) => socket.close()),
  });
  for (const page of [bedside, socketless])
    await expect(page.getByText("What do you need?")).toBeVisible();

  const makeRoom = await fillDisk(ward);
  await Promise.all(
    [ana, wall, bedside, socketless].map((page) =>
      expect(page.getByText(NOT_TAKING)).toBeVisible({ timeout: 10_000 })
    )
  );
  await expectTone(ana, "lost_link");
  await expectTone(wall, "lost_link");
  await expect(wall.getByText("Live", { exact: true })).toHaveCount(0);
  await expectAccessible(ana);
  for (const [name, page] of Object.entries({ ana, wall, bedside }))
    await capture(page, `out-of-order-${name}`);

  await button(ana, "Snooze").click();
  await expectSilence(ana);
  await expect(ana.getByText(NOT_TAKING)).toBeVisible();
  const offShift = await phoneOf(ward, "ben");
  await expect(offShift.getByText(NOT_TAKING)).toBeVisible();
  await expectSilence(offShift);
  await bedside.reload();
  await expect(bedside.getByText(NOT_TAKING)).toBeVisible();
  await button(bedside, "Pain").click();
  await expect(bedside.getByText("Your call has not been sent")).toBeVisible();

  await makeRoom();
  for (const page of [ana, wall, socketless, offShift])
    await expect(page.getByText(NOT_TAKING)).toHaveCount(0);
  await expect(bedside.getByText("Your call was sent")).toBeVisible();
  await expectTone(ana, "urgent");
  await expectTone(wall, "urgent");
});

test("after the server's clock steps either way, a phone and the wall show a call's true age", async ({
  openWard,
  openPage,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const call = await ward.bedside("3").press("routine", "drink");
  await ward.clock.advance({ minutes: 3 });
  const ana = await phoneOf(ward, "ana", { path: "/app/requests" });
  const wall = await openWall(ward, openPage);

  for (const hours of [-1, 2]) {
    const greeted = [ana, wall].map((page) =>
      page.waitForResponse(/\/(requests\?|wall$)/)
    );
    ward.clock.step({ hours });
    await ward.settle();
    await Promise.all(greeted);
    await expect(rows(ana)).toContainText(/(?<!h |\d\d)3 min/);
    await expect(ana.getByTestId("request-alert")).toContainText("3 min");
    await expect(tiles(wall)).toContainText("3 min");
    await expect(tiles(wall)).not.toContainText(" h ");
    await expectTone(ana, "routine");
  }
  await ana.goto(`/app/requests/${call.id}`);
  await expect(ana.getByText("clock was changed by -3600 s")).toBeAttached();
});

test("after a restore, open screens start again from the server's state, and an unsent action is sent", async ({
  openWard,
  openPage,
  phoneOf,
}, testInfo) => {
  const ward = await openWard({ ana: "1-4", lee: "lead" }, EMBEDDED);
  const ana = await phoneOf(ward, "ana", { path: "/app/requests" });
  const wall = await openWall(ward, openPage);
  const bedside = await openPage(ward, await bedsideLink(ward, "3"));
  await expect(bedside.getByText("What do you need?")).toBeVisible();
  const kept = await ward.bedside("2").press("urgent");
  await expectTone(ana, "urgent");
  const { dataDir } = ward.database;
  const backup = testInfo.outputPath("backup.sqlite");
  backUp(dataDir, backup);

  // All of this is lost: the first call ends at a high version, and another begins.
  const card = ana.getByTestId("request-alert");
  await button(card, "Accept").click();
  await expectSilence(ana);
  for (let press = 0; press < 5; press++)
    await ward.bedside("2").press("urgent");
  await ward.people.ana.onCall(kept, "complete", { outcomeCode: "care_given" });
  await button(bedside, "Drink").click();
  await card.getByRole("button", { name: "Silence this alert" }).click();
  await ana.getByRole("link", { name: /^Requests/ }).click();
  await expect(rows(ana)).toContainText([/Drink/]);
  await expect(tiles(wall)).toContainText([/Drink/]);
  const [gone] = await ward.people.ana.list("/requests");
  const lee = await phoneOf(ward, "lee", { path: `/app/requests/${gone.id}` });
  await expect(lee.getByText("Drink").first()).toBeVisible();

  await ward.restart({
    async meanwhile() {
      await ana.getByRole("link", { name: "Home" }).click();
      await button(ana, "Raise request").click();
      await ana.getByLabel("Room", { exact: true }).fill("4");
      await ana.getByRole("radio", { name: "Toilet" }).click();
      await button(ana, "Send request").click();
      await expect(ana.getByText(/Nobody has been told/).first()).toBeVisible();
      rmSync(dataDir, { recursive: true });
      restore(backup, dataDir);
    },
  });

  await expect(tiles(wall)).toContainText([/Pain/, /Toilet/]);
  await expect(tiles(wall)).toHaveCount(2);
  await expect(bedside.getByText("What do you need?")).toBeVisible();
  await expect(lee.getByText("Drink")).toHaveCount(0);
  await capture(lee, "restored-call-gone");
  await expectTone(ana, "urgent");
  await ana.getByRole("link", { name: /^Requests/ }).click();
  await expect(rows(ana)).toContainText([/Pain/, /Toilet/]);
  await expect(rows(ana)).toHaveCount(2);

  await ward.people.lee.onCall(kept, "accept");
  await expect(rows(ana).filter({ hasText: "Pain" })).toContainText("Lee");
});
