import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

const button = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true });
const barLink = (page: Page, name: string) =>
  page.getByRole("navigation").getByRole("link", { name });

/** `page.goBack` would wait for a move that the app may refuse. */
async function pressBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send(
    "Page.getNavigationHistory"
  );
  await browser.send("Page.navigateToHistoryEntry", {
    entryId: entries[currentIndex - 1].id,
  });
}

test("a request's note is not lost to back or a link without a question, and back closes a sheet", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const ana = await phoneOf(ward, "ana");
  const note = ana.getByLabel("Note");
  const question = ana.getByRole("dialog", { name: "Leave without sending?" });
  const startRequest = async () => {
    await barLink(ana, "Requests").click();
    await ana.getByRole("button", { name: /^Raise/ }).click();
    await note.fill("Feels faint");
  };
  const stay = async () => {
    await question.getByRole("button", { name: "Cancel" }).click();
    await expect(note).toHaveValue("Feels faint");
    await expect(ana).toHaveURL(/\/raise$/);
  };
  await startRequest();

  await button(ana, "All rooms").click();
  await expect(ana.getByRole("dialog")).toBeVisible();
  await pressBack(ana);
  await expect(ana.getByRole("dialog")).toHaveCount(0);

  await note.click();
  await pressBack(ana);
  await stay();
  await button(ana, "Back").click();
  await stay();

  await ward.bedside("2").press();
  await button(ana, "Accept").click();
  await expect(ana).toHaveURL(/\/requests\/.+/);
  await barLink(ana, "Home").click();
  await stay();

  await pressBack(ana);
  await button(ana, "Leave").click();
  await expect(ana).toHaveURL(/\/requests$/);
  await ana.goBack();
  await expect(ana).toHaveURL(/\/app\/?$/);

  await startRequest();
  await ana.getByLabel("Room", { exact: true }).fill("3");
  await ana.getByRole("radio", { name: "Drink" }).click();
  await button(ana, "Send request").click();
  await expect(ana).toHaveURL(/\/requests\/.+/);
});

test("set-up asks before it drops typed text, and a sheet waits under a duress alert", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const admin = await phoneOf(ward, "admin");
  await admin.getByRole("main").getByText("Set-up").click();
  await admin.getByText("Site", { exact: true }).click();
  await admin.getByLabel("Site name").fill("Elsewhere");
  await pressBack(admin);
  await button(admin, "Leave").click();
  await admin.getByText("Wards", { exact: true }).click();
  await admin.getByText("Ward B", { exact: true }).click();
  const name = admin.getByRole("dialog").getByLabel("Name");
  await name.fill("Birch");

  await ward.people.ana.post("/duress", {});
  await expect(admin.getByRole("alertdialog")).toBeVisible();
  await admin.goBack();
  await expect(admin.getByRole("alertdialog")).toHaveCount(0);
  await expect(button(admin, "Save")).toBeVisible();

  for (const leave of [
    () => button(admin, "Close").click(),
    () => admin.keyboard.press("Escape"),
    () => pressBack(admin),
    () => barLink(admin, "Home").click(),
  ]) {
    await leave();
    await button(admin, "Keep editing").click();
    await expect(name).toHaveValue("Birch");
  }

  await barLink(admin, "Home").click();
  await expectAccessible(admin);
  await capture(admin, "unsaved-sheet");
  await button(admin, "Discard").click();
  await expect(admin).toHaveURL(/\/app\/?$/);
  await expect(admin.getByRole("dialog")).toHaveCount(0);
});
