import type { Page } from "@playwright/test";
import { planOn, roster } from "../apps/api/test/support/roster";
import { expect, test } from "./support/fixtures";
import { capture, inspect } from "./support/inspect";

const TODAY = "2027-01-06";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name });
const inSheet = (page: Page, name: string | RegExp) =>
  page.getByRole("dialog").getByRole("button", { name });

test("a swap shows beside the plan, a copy repeats the plan, and new hours are offered to those rostered", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard(
    { ana: "off", ben: "off", lee: "lead" },
    { start: `${TODAY}T12:30:00Z` }
  );
  await roster(ward, "ana", "1-4", "Evening", TODAY);
  await roster(ward, "ben", "5-8", "Day", TODAY);
  const [ana, lee] = await Promise.all([
    phoneOf(ward, "ana", { path: "/app/shift-start" }),
    phoneOf(ward, "lee", { path: "/app/roster" }),
  ]);

  await button(ana, "Choose something else").click();
  await expect(ana.getByRole("radio", { name: /^Night/ })).toBeHidden();
  await ana.getByRole("radio", { name: /^Float/ }).click();
  await ana.getByRole("radio", { name: /^Day/ }).click();
  await expect(
    ana.getByText("You are still rostered for Rooms 1-4")
  ).toBeVisible();
  await ana.getByRole("radio", { name: /^Evening/ }).click();
  await expect(ana.getByText("This is instead of Rooms 1-4")).toBeVisible();
  await capture(ana, "plan-swap");
  await button(ana, "Start shift").click();

  await expect(
    lee.getByText("Ana is working Float instead of Rooms 1-4")
  ).toBeVisible();
  await expect(button(lee, /^Ben/)).toContainText("Expected 12:30–15:30");
  await capture(lee, "plan-roster");
  await button(lee, /^Ana.*Float from 12:30/).click();
  await expect(lee.getByText("15:00–21:30 · Rooms 1-4")).toBeVisible();
  await inspect(lee, "plan-entry");
  await inSheet(lee, "Close").click();

  await button(lee, "More").click();
  await inSheet(lee, "Copy forward").click();
  await expect(lee.getByText("2 shifts will be added.")).toBeVisible();
  await expect(lee.getByText("Lee · Ward A lead")).toBeVisible();
  await inspect(lee, "plan-copy");
  await inSheet(lee, "Copy to Thu 7 Jan").click();
  await expect(lee.getByText("2 shifts added.")).toBeVisible();

  await ward.admin.patch(`/users/${ward.people.lee.id}`, { isAdmin: true });
  await lee.goto("/app/setup/shifts");
  await button(lee, /^Day/).click();
  await lee.getByLabel("Starts").fill("06:00");
  await lee.getByLabel("Ends").fill("14:00");
  await inSheet(lee, "Save").click();
  await expect(lee.getByText("Move them to 06:00–14:00?")).toBeVisible();
  await capture(lee, "plan-old-hours");
  await inSheet(lee, "Move 1 shift").click();
  await expect(lee.getByText("1 shift moved.")).toBeVisible();
  expect(await planOn(ward, "2027-01-07")).toEqual([
    "Ana Rooms 1-4 15:00-21:30",
    "Ben Rooms 5-8 06:00-14:00",
  ]);
});
