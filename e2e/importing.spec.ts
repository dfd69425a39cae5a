import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name });
const option = (page: Page, name: string | RegExp) =>
  page.getByRole("dialog").getByRole("radio", { name });

async function choose(page: Page, ...lines: string[]) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, /^Choose (a|another) file/).click();
  await (
    await chooser
  ).setFiles({
    name: "week.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\n")),
  });
}

async function inspect(page: Page, name: string) {
  await expectAccessible(page);
  await capture(page, name);
}

const HEADER = "Name,Band,Mon 11 Jan 2027,Tue 12 Jan 2027,Wed 13 Jan 2027";

test("a lead imports a grid, answers its questions once, and applies what differs in the next one", async ({
  openWard,
  phoneOf,
  deskOf,
}) => {
  const ward = await openWard({ ana: "off", ben: "off", lee: "lead off" });
  const { id: assignmentId } = await ward.assignment("1-4");
  const week = async () =>
    (await ward.admin.list("/roster?from=2027-01-11&days=7"))
      .map(
        (one: Record<"startsAt" | "endsAt" | "userName", string>) =>
          `${one.startsAt.slice(8, 16)}–${one.endsAt.slice(11, 16)} ${one.userName}`
      )
      .sort();
  const path = "/app/roster-import";
  const phone = await phoneOf(ward, "lee", { size: "narrow", path });

  await choose(phone, HEADER, "Ana,5,Day,Night,OFF", "Benny,3,LD,AL,Day");
  await expect(phone.getByText("3 questions about this file")).toBeVisible();
  await inspect(phone, "import-questions");
  await button(phone, /^Which assignment/).click();
  await option(phone, /^Rooms 1-4/).click();
  await phone
    .getByRole("group", { name: "Who is “Benny”?" })
    .getByRole("button", { name: /^Ben/ })
    .click();
  await phone
    .getByRole("group", { name: "Which shift is “LD”?" })
    .getByRole("button")
    .last()
    .click();
  await inspect(phone, "import-code");
  await button(phone, "Other hours").click();
  await phone.getByLabel("Start", { exact: true }).fill("7");
  await phone.getByLabel("End", { exact: true }).fill("1930");
  await button(phone, "Save").click();
  await expect(button(phone, "Add 4 shifts")).toBeVisible();
  await phone
    .getByRole("heading", { name: "Columns" })
    .scrollIntoViewIfNeeded();
  await expect(phone.getByRole("group", { name: "Ignored" })).toHaveText(
    "Band"
  );
  await inspect(phone, "import-reading");
  await button(phone, "Add 4 shifts").click();
  await expect(phone.getByText("4 added")).toBeVisible();

  const desk = await deskOf(ward, "lee", { path });
  await choose(desk, HEADER, "Ana,5,LD,OFF,OFF", "Benny,3,LD,Night,");
  await button(desk, /^Which assignment/).click();
  await option(desk, /^Rooms 1-4/).click();
  await expect(
    desk.getByText("1 to add · 1 to change · 2 to take off")
  ).toBeVisible();
  await inspect(desk, "import-differences");

  // A colleague rosters someone while the preview is open.
  await ward.admin.post("/shift-assignments", {
    userId: ward.people.ana.id,
    assignmentId,
    startsAt: "2027-01-13T09:00:00Z",
    endsAt: "2027-01-13T12:00:00Z",
  });
  await button(desk, "Apply 4 changes").click();
  await expect(desk.getByText("The roster has changed")).toBeVisible();
  await desk.getByRole("checkbox", { name: /09:00–12:00/ }).click();
  await desk.setViewportSize({ width: 360, height: 640 });
  await inspect(desk, "import-outdated");
  await button(desk, "Apply 4 changes").click();
  await expect(
    desk.getByText("1 added · 1 changed · 2 taken off")
  ).toBeVisible();
  expect(await week()).toEqual([
    "11T07:00–19:30 Ana",
    "11T07:00–19:30 Ben",
    "12T21:00–07:30 Ben",
    "13T09:00–12:00 Ana",
  ]);
});

test("an administrator corrects a staff list's column, and says that a namesake is someone else", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard();
  await ward.addPerson("ana", "away", { displayName: "Ana Silva" });
  const admin = await phoneOf(ward, "admin", {
    size: "narrow",
    path: "/app/setup/staff-import",
  });
  await choose(admin, "Name,Network ID", '"Silva, Ana",as7', "Una Brook,ub2");
  await expect(button(admin, "Add 1 person")).toBeVisible();
  await inspect(admin, "staff-import");
  await button(admin, "Network ID").click();
  await option(admin, "Username").click();
  await expect(admin.getByText("Una Brook · ub2")).toBeVisible();
  await admin.getByRole("switch", { name: /^Ana Silva is someone/ }).click();
  await button(admin, "Add 2 people").click();
  await expect(admin.getByText("2 rows were added")).toBeVisible();
});
