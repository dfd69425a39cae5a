import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { capture, inspect } from "./support/inspect";

const MORNING = { start: "2027-01-06T09:00:00Z" };
const SMALL = { viewport: { width: 360, height: 640 } };

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name });
const sheet = (page: Page) => page.getByRole("dialog");
const inSheet = (page: Page, name: string | RegExp) =>
  sheet(page).getByRole("button", { name });
const card = (page: Page) => page.getByRole("group", { name: "Your shift" });

test("a lead's typed hours land on the right day, and the gap that they leave is shown", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard(
    { ana: "off", ben: "off", lee: "lead off" },
    MORNING
  );
  const { ana, ben } = ward.people;
  ana.assignment = await ward.assignment("1-8, 12B, 21-24");
  const patterns = await ward.admin.list("/shifts");
  const idOf = (name: string) => patterns.find((one) => one.name === name).id;
  await ana.startShift({ shiftId: idOf("Day"), endsAt: null });
  await ward.admin.post("/shift-assignments", {
    assignmentId: ana.assignment.id,
    userId: ben.id,
    shiftId: idOf("Night"),
    startsAt: "2027-01-06T21:00:00Z",
  });
  const lee = await phoneOf(ward, "lee", { path: "/app/roster", ...SMALL });
  const retime = async (name: RegExp, field: string, typed: string) => {
    await button(lee, name).click();
    await inSheet(lee, "Change times").click();
    await lee.getByLabel(field, { exact: true }).fill(typed);
  };
  await expect(lee.getByText("All rooms filled")).toHaveCount(2);

  await retime(/^Ana/, "End", "11");
  await inSheet(lee, "Save").click();
  await expect(lee.getByText("13 rooms have nobody 11:00–15:30")).toBeVisible();
  await inspect(lee, "roster-gap");

  await retime(/^Ana/, "End", "3:30");
  await expect(sheet(lee)).toContainText("–03:30 (Thu 7)");
  await inSheet(lee, "Save").click();
  await expect(sheet(lee)).toContainText("That shift is 18 h 30 min long");
  await inspect(lee, "times-long");
  await inSheet(lee, "No, end at 15:30").click();
  await expect(lee.getByText("All rooms filled")).toHaveCount(2);

  await retime(/^Ana/, "End", "3:30");
  await inSheet(lee, "Save").click();
  await inSheet(lee, /^Yes, save/).click();
  await expect(button(lee, /^Ana/)).toContainText("–03:30 (Thu 7)");
  await button(lee, /^Ana/).click();
  await expect(sheet(lee)).toContainText("Until 7 Jan, 03:30");
  await inSheet(lee, "Close").click();

  await retime(/^Ben/, "Start", "00:00");
  await expect(sheet(lee)).toContainText("Thu 7 Jan, 00:00–07:30");
  await inSheet(lee, "Save").click();
  await expect(button(lee, /^Ben/)).toContainText("00:00–07:30 (Thu 7)");
  expect(await ben.list("/roster/mine")).toMatchObject([
    {
      startsAt: "2027-01-07T00:00:00.000Z",
      endsAt: "2027-01-07T07:30:00.000Z",
    },
  ]);
});

test("a lead changes only the rooms ticked, and tells two wards' rooms apart", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard(
    { ana: "1-4", ben: "5-8", lee: "lead off" },
    MORNING
  );
  const { ana, ben } = ward.people;
  const wardId = ward.wards["Ward B"].id;
  await ward.admin.post("/rooms", { wardId, code: "1" });
  const lee = await phoneOf(ward, "lee", { path: "/app/roster", ...SMALL });

  await button(lee, /^Ana/).click();
  await inSheet(lee, "Add or remove rooms").click();
  await lee.getByRole("checkbox", { name: "Room 4, Ward A" }).click();
  await ward.admin.post(`/shift-assignments/${ben.shift.id}/move-rooms`, {
    roomIds: [ward.rooms["5"].id],
    toId: ana.shift.id,
  });
  await sheet(lee).getByRole("radio", { name: "Ward B" }).click();
  await lee.getByRole("checkbox", { name: "Room 1, Ward B" }).click();
  await inSheet(lee, "Save").click();
  await expect(button(lee, /^Ana/)).toContainText("Ward A: 1–3, 5 · Ward B: 1");

  await button(lee, /^Ana/).click();
  await inSheet(lee, "Move rooms to someone else").click();
  await ward.skipAlerts();
  await sheet(lee)
    .getByRole("group", { name: "Ward B" })
    .getByRole("checkbox")
    .click();
  await inspect(lee, "move-two-wards");
  await inSheet(lee, /^Ben/).click();
  await expect(button(lee, /^Ben/)).toContainText("Ward A: 6–8 · Ward B: 1");
  const told = await ward.expectNotice("rooms_given", ["ben"]);
  expect(told.ben.notice.values.rooms).toBe("Ward B: 1");
});

test("a no-show is marked, and both sides hear when a cover ends", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8", cal: "away" }, MORNING);
  await ward.assignment("21-24");
  await ward.admin.post("/shift-assignments", {
    assignmentId: ward.people.ana.assignment.id,
    userId: ward.people.cal.id,
    endsAt: ward.timeIn({ hours: 8 }),
  });
  const [ana, ben] = await Promise.all([
    phoneOf(ward, "ana", SMALL),
    phoneOf(ward, "ben", SMALL),
  ]);
  const covering = ben.getByText("You are covering Rooms 1-4 for Ana");
  const breakWithBen = async () => {
    await ana.getByRole("checkbox", { name: /^Ben/ }).click();
    await inSheet(ana, "Start 30 min break").click();
    await expect(card(ana)).toContainText("Ben gets your calls");
    await expect(covering).toHaveCount(2);
  };

  await button(ana, "Hand over and end shift").click();
  await expect(sheet(ana)).toContainText(
    "Ward A: 1–4 would be left with Cal (Not confirmed, Unreachable)"
  );
  await inspect(ana, "end-with-no-show");
  await inSheet(ana, "Close").click();

  await button(ana, "Break").click();
  const cal = ana.getByRole("checkbox", { name: /^Cal/ });
  await expect(cal).toContainText("Not confirmed");
  await cal.click();
  await expect(sheet(ana)).toContainText("Cal may not be here");
  await inspect(ana, "break-no-show");
  await breakWithBen();

  await button(ana, "Change rooms").click();
  await ana.getByRole("radio", { name: /^Rooms 21-24/ }).click();
  await expect(sheet(ana)).toContainText("would be left with Cal");
  await expect(sheet(ana)).toContainText("Your break ends");
  await inspect(ana, "change-on-break");
  await inSheet(ana, "Close").click();

  await button(ana, "I am back").click();
  await expect(ben.getByText("no longer covering for Ana")).toBeVisible();
  await expect(covering).toHaveCount(0);

  await button(ana, "Break").click();
  await breakWithBen();
  await button(ben, "Change rooms").click();
  await expect(ben.getByRole("radio", { name: /^Rooms 1-4/ })).toContainText(
    /Cal until \S+ \(Not confirmed, Unreachable\)/
  );
  await inSheet(ben, "Close").click();
  await button(ben, "Break").click();
  await expect(sheet(ben)).toContainText("You are covering for Ana until");
  await inSheet(ben, "Close").click();
  await button(ben, "Hand over and end shift").click();
  await expect(sheet(ben)).toContainText("You are covering for Ana until");
  await inspect(ben, "end-while-covering");
  await inSheet(ben, "End my shift").click();
  const lost = ana.getByText("Ben can no longer cover for you");
  await expect(lost).toBeVisible();
  await expect(card(ana)).toContainText("With no cover");
  await expect(covering).toHaveCount(0);
  await capture(ana, "cover-lost");
  await button(ana, "I am back").click();
  await expect(lost).toBeHidden();
});

test("Extend tried again after a lost answer adds 30 minutes once, and can be taken back", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "off" }, MORNING);
  ward.people.ana.assignment = await ward.assignment("1-4");
  await ward.people.ana.startShift({ endsAt: "2027-01-06T15:30:00Z" });
  const ana = await phoneOf(ward, "ana", SMALL);
  const extend = button(ana, /^\+30 min/);

  await ana.route("**/extend", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await extend.click();
  await expect(ana.getByText("No connection to the server")).toBeVisible();
  await expect(card(ana)).toContainText("Until 16:00");
  await ana.unroute("**/extend");
  await extend.click();
  await expect(ana.getByText("Your shift now ends at 16:00")).toBeVisible();
  await extend.click();
  await expect(card(ana)).toContainText("Until 16:30");
  await capture(ana, "shift-card");

  await button(ana, "Set the end time of Rooms 1-4").click();
  await inSheet(ana, "30 min sooner").click();
  await inSheet(ana, "30 min sooner").click();
  await inspect(ana, "end-time");
  await inSheet(ana, "Save").click();
  await expect(card(ana)).toContainText("Until 15:30");
});
