import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

const MORNING = { start: "2027-01-06T09:00:00Z" };

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name });
const inSheet = (page: Page, name: string | RegExp) =>
  page.getByRole("dialog").getByRole("button", { name });

async function inspect(page: Page, name: string) {
  await expectAccessible(page);
  await capture(page, name);
}

test("a lead moves a room while a call waits: the right phone sounds and the other stops", async ({
  openWard,
  phoneOf,
  deskOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8", lee: "lead" }, MORNING);
  const [ana, ben, lee] = await Promise.all([
    phoneOf(ward, "ana"),
    phoneOf(ward, "ben"),
    deskOf(ward, "lee", { path: "/app/roster" }),
  ]);
  await ward.bedside("3").press("assistance", "toilet");
  await expect(ana.locator("html")).toHaveAttribute("data-tone", "assistance");
  await expect(ben.locator("html")).not.toHaveAttribute(
    "data-tone",
    "assistance"
  );

  await button(lee, /^Ana/).click();
  await inSheet(lee, "Move rooms to someone else").click();
  await lee.getByRole("checkbox", { name: "Room 3" }).click();
  await inspect(lee, "roster-move");
  await inSheet(lee, /^Ben/).click();

  await expect(ben.locator("html")).toHaveAttribute("data-tone", "assistance");
  await expect(ana.locator("html")).not.toHaveAttribute(
    "data-tone",
    "assistance"
  );
  await expect(ana.getByText("Lee moved 3 from you to Ben")).toBeVisible();
  await expect(ana.getByRole("group", { name: "Your shift" })).toContainText(
    "Ward A: 1, 2, 4"
  );
  await expect(button(lee, /^Ben/)).toContainText("Ward A: 3, 5–8");
  await inspect(lee, "roster-day");

  await lee.goto("/app/coverage");
  await expect(
    lee.getByRole("group", { name: "Covered: 1, 2, 4" })
  ).toContainText("Ana");
  await ana.close();
  await expect(
    lee.getByRole("group", { name: "Unreachable: 1, 2, 4" })
  ).toBeVisible();
  await inspect(lee, "coverage");

  await ward.clock.advance({ minutes: 2 });
  const notice = lee.getByText("Nobody can be reached for Ward B");
  await expect(notice).toBeVisible();
  await capture(lee, "coverage-notice");
  await ward.addPerson("far", "21-24");
  await expect(notice).toBeHidden();
});

test("a night from Shift start at 02:00, through a break and an extension, to handover", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard(
    { ana: "off", ben: "5-8" },
    { start: "2027-01-06T02:00:00Z" }
  );
  await ward.assignment("1-4");
  await ward.assignment("12B");
  const { ben } = ward.people;
  const ana = await phoneOf(ward, "ana", { path: "/app/shift-start" });
  const card = ana.getByRole("group", { name: "Your shift" });

  await expect(ana.getByRole("radio", { name: /^Night/ })).toBeChecked();
  await expect(ana.getByRole("radio", { name: /^Rooms 5-8/ })).toContainText(
    "Ben until 10:00"
  );
  await expect(ana.getByRole("radio", { name: /^Rooms 12B/ })).toContainText(
    "Nobody yet"
  );
  await ana.getByRole("radio", { name: /^Rooms 12B/ }).click();
  await inspect(ana, "shift-start");
  await button(ana, "Start shift").click();
  await expect(card).toContainText("Until 07:30");

  await button(ana, "Change rooms").click();
  await ana.getByRole("radio", { name: /^Rooms 1-4/ }).click();
  await inSheet(ana, "Take it instead of Rooms 12B").click();
  await expect(card).toContainText("Ward A: 1–4");
  await expect(card).not.toContainText("12B");

  await button(ana, "Break").click();
  await ana.getByRole("checkbox", { name: /^Ben/ }).click();
  await inspect(ana, "shift-break");
  await inSheet(ana, "Start 30 min break").click();
  await expect(card).toContainText("Ben gets your calls");
  await ward.expectNotice("covering", ["ben"]);
  await capture(ana, "shift-on-break");
  await button(ana, "I am back").click();
  await expect(card).not.toContainText("On a break");

  await ward.clock.advanceTo(Date.parse("2027-01-06T07:21:00Z"));
  await button(ana, "Extend by 30 min").click();
  await expect(card).toContainText("Until 08:00");
  await expect(ana.getByText("Your shift ends at")).toBeHidden();

  const call = await ward.bedside("3").press("routine", "drink");
  await ward.people.ana.onCall(call, "accept");
  await button(ana, "Hand over").click();
  await expect(ana.getByText("Nobody else has Ward A: 1–4")).toBeVisible();
  await expect(ana.getByRole("checkbox", { name: /^Room 3/ })).toBeChecked();
  await inspect(ana, "shift-handover");
  await inSheet(ana, /^Ben/).click();
  await expect(ana.getByText("You hold no calls")).toBeVisible();
  await ward.expectAlerted(call, ["ben"], "forwarded");
  await inSheet(ana, "End my shift").click();
  await expect(ana.getByText("no calls will arrive")).toBeVisible();
  expect(await ben.list("/shift-assignments")).toMatchObject([
    { userName: "Ben" },
  ]);
});

test("a lead types an assignment, imports and copies a roster, and a nurse confirms in one tap", async ({
  openWard,
  phoneOf,
  deskOf,
}) => {
  const ward = await openWard(
    { ana: "off", ben: "off", lee: "lead off" },
    { start: "2027-01-06T14:40:00Z" }
  );
  const lee = await deskOf(ward, "lee", { path: "/app/roster" });

  await button(lee, "Assignments").click();
  await button(lee, "New assignment").click();
  await lee.getByLabel("Name").fill("Window side");
  await lee.getByLabel("Rooms in Ward A").fill("1-9, 12b");
  await expect(lee.getByText("Ward A has no room 9.")).toBeVisible();
  await lee.getByLabel("Rooms in Ward A").fill("1-4, 12b");
  await lee.getByRole("checkbox", { name: "Room 5," }).click();
  await expect(lee.getByLabel("Rooms in Ward A")).toHaveValue("1–5, 12B");
  await inspect(lee, "assignment");
  await inSheet(lee, "Save").click();
  await expect(button(lee, /^Window side/)).toContainText("Ward A: 1–5, 12B");
  await button(lee, "Back").click();

  await button(lee, "Import").click();
  const choose = async (text: string) => {
    const chooser = lee.waitForEvent("filechooser");
    await button(lee, /^Choose (a|another) file/).click();
    await (
      await chooser
    ).setFiles({
      name: "january.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(text),
    });
  };
  const download = lee.waitForEvent("download");
  await button(lee, "Get the template").click();
  const template = await readFile(await (await download).path(), "utf8");
  await choose(`${template}06/01/2027,Ana,window side,Evening`);
  await expect(lee.getByText("1 question about this file")).toBeVisible();
  await inspect(lee, "import-problem");
  await lee.getByRole("radio", { name: "1 February" }).click();
  await expect(
    lee.getByText("Ana · Window side · 2027-01-06 15:00–21:30")
  ).toBeVisible();
  await capture(lee, "import-preview");
  await button(lee, "Add 3 shifts").click();
  await button(lee, "Done").click();

  await button(lee, "Add someone to Window side, Night").click();
  await lee.getByRole("checkbox", { name: /^Ben/ }).click();
  await inSheet(lee, "Add 1 person").click();
  await button(lee, /^Ben/).click();
  await inSheet(lee, "Change times").click();
  await lee.getByLabel("End", { exact: true }).fill("600");
  await inSheet(lee, "Save").click();
  await expect(button(lee, /^Ben/)).toContainText("21:00–06:00");

  await lee.getByRole("tab", { name: "Week" }).click();
  await button(lee, "Copy forward").click();
  await inSheet(lee, "Copy to 11 Jan").click();
  await expect(lee.getByText("4 shifts added.")).toBeVisible();
  await expect(button(lee, /^Ben/)).toContainText("21:00–06:00");
  await inspect(lee, "roster-week");

  const ana = await phoneOf(ward, "ana", { path: "/app/shift-start" });
  await expect(ana.getByText("You are rostered for")).toBeVisible();
  await capture(ana, "shift-rostered");
  await button(ana, "Start shift").click();
  await expect(ana.getByRole("group", { name: "Your shift" })).toContainText(
    "Until 21:30"
  );
  expect(await ward.admin.list("/shift-assignments")).toMatchObject([
    { userName: "Ana", label: "Window side", confirmed: true },
  ]);
  await ana.goto("/app/my-shifts");
  await expect(ana.getByText("Wed 13 Jan, 15:00–21:30")).toBeVisible();
  await inspect(ana, "my-shifts");
});
