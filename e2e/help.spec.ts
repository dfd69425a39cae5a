import { addDuty } from "../apps/api/test/support/duties";
import { expect, test } from "./support/fixtures";
import { capture, inspect } from "./support/inspect";
import {
  expectSilence,
  expectTone,
  openWall,
  tiles,
} from "./support/ward-pages";

const SMALL = { viewport: { width: 360, height: 640 } };

const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
const alertOn = (page) => page.getByTestId("request-alert");
const statusOn = (page) => page.getByTestId("help-status");
const sheetOn = (page) => page.getByRole("dialog", { name: "Get help" });
const goHome = (page) => page.getByRole("link", { name: "Home" }).click();

test("the emergency team is summoned in two taps from a call in hand, and sounds until each has answered", async ({
  openWard,
  openPage,
  phoneOf,
}) => {
  const ward = await openWard({
    ana: "1-4",
    ben: "5-8",
    doc: "float",
    ray: "21",
  });
  await addDuty(ward, "Resus", { emergencyTeam: true }, ["doc", "ray"]);
  const [ana, ben, doc, ray] = await Promise.all(
    ["ana", "ben", "doc", "ray"].map((name) => phoneOf(ward, name, SMALL))
  );
  const wall = await openWall(ward, openPage);
  await ward.bedside("3").press("urgent", "pain");
  await button(alertOn(ana), "Accept").click();
  await expect(button(ana, "I'm here")).toBeInViewport({ ratio: 1 });
  await capture(ana, "help-accepted");
  await button(ana, "I'm here").click();
  await expect(ana.getByText(/^Arrived at/)).toBeVisible();
  await ana.getByText("Timeline").scrollIntoViewIfNeeded();

  await button(ana, "Get help").click();
  await expect(sheetOn(ana)).toContainText("Room 3");
  await inspect(ana, "help-sheet");
  await button(ana, "Emergency team").click();

  for (const called of [ben, doc, ray]) {
    await expect(alertOn(called)).toContainText(
      /3.*Ana needs the emergency team.*Pain/
    );
    await expectTone(called, "emergency");
  }
  await expect(statusOn(ana)).toContainText(
    /Nobody is coming yet.*On 3 phones/
  );
  await expect(statusOn(ana)).toBeInViewport({ ratio: 1 });
  await expectSilence(ana);
  await expect(button(ana, "I'm coming")).toHaveCount(0);
  await expect(tiles(wall)).toContainText(
    /Emergency team.*Nobody is coming yet/
  );
  await expectTone(wall, "emergency");
  await capture(ana, "help-waiting");
  await capture(wall, "help-wall");

  await button(ben, "I'm coming").click();
  await expectSilence(ben);
  await expectSilence(wall);
  await expect(alertOn(doc)).toContainText("Ben is coming");
  await expectTone(doc, "emergency");
  await inspect(doc, "help-card");

  await button(doc, "I'm coming").click();
  await expect(statusOn(ana)).toContainText("Ben, Doc are coming");
  await expectTone(ray, "emergency");
  await button(ray, "Can't attend").click();
  await expectSilence(ray);
  await capture(ben, "help-helper");
  await button(ben, "Can't come after all").click();

  await goHome(ana);
  await expect(statusOn(ana)).toContainText("Doc is coming");
  await button(ana, "Call off").click();
  await button(ana.getByRole("dialog"), "Call off").click();
  await expect(statusOn(ana)).toHaveCount(0);
  await expect(
    doc.getByText(/Help is no longer needed in room 3/)
  ).toBeVisible();
  for (const line of [
    "Ana asked for the emergency team",
    "Ben can't come after all",
    "Ana called off the help",
  ])
    await expect(doc.getByText(line)).toBeVisible();
});

test("a hand asked for offline says that nobody knows, goes once however often it is tapped, and can become the team", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  const [ana, ben] = await Promise.all(
    ["ana", "ben"].map((name) => phoneOf(ward, name, SMALL))
  );
  const unsent = ana
    .getByRole("alert")
    .filter({ hasText: "Room 2 · Need a hand" });
  await expect(button(ana, "Get help")).toBeInViewport({ ratio: 1 });
  await ana.getByText("I'm in").scrollIntoViewIfNeeded();
  await ana.context().setOffline(true);
  await expect(ana.getByText(/^Offline/)).toBeVisible();

  await button(ana, "Get help").click();
  await expect(sheetOn(ana)).toContainText("nobody will be told");
  await capture(ana, "help-sheet-offline");
  await button(ana, "Emergency team").click();
  await button(ana, "Don't send").click();
  for (let attempt = 0; attempt < 2; attempt++) {
    await button(ana, "Get help").click();
    await ana.getByRole("radio", { name: "Room 2, Ward A" }).click();
    await button(ana, "Need a hand").dblclick();
    await expect(unsent).toContainText("Nobody has been told yet");
  }
  await expect(unsent).toBeInViewport({ ratio: 1 });
  await inspect(ana, "help-unsent");

  await ana.context().setOffline(false);
  await expect(alertOn(ben)).toContainText(/2.*Ana needs a hand/);
  await expectTone(ben, "urgent");
  expect(await ward.admin.list("/requests?scope=site")).toMatchObject([
    { help: "hand", roomCode: "2", raisedAsHelp: true },
  ]);
  await expect(statusOn(ana)).toContainText("Nobody is coming yet");
  await capture(ben, "help-hand-card");
  await button(ben, "I'm coming").dblclick();
  await expect(statusOn(ana)).toContainText("Ben is coming");
  await inspect(ana, "help-home-coming");

  await button(ana, "Emergency team").click();
  await expect(alertOn(ben)).toContainText("Ana needs the emergency team");
  await expect(statusOn(ana)).toContainText(
    /Nobody is coming yet.*Emergency team/
  );
  await ana.getByRole("link", { name: /^Requests/ }).click();
  await expect(ana.getByTestId("request-row")).toContainText(
    /2.*Emergency team.*Asked by you/
  );
  await capture(ana, "help-list");
  await goHome(ana);
  await button(ana, "Call off").click();
  await button(ana, "False alarm").click();
  await expect(alertOn(ben)).toHaveCount(0);
  expect(await ward.admin.list("/requests?scope=site")).toEqual([]);
});
