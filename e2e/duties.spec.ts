import { expect, test } from "./support/fixtures";
import { capture, inspect } from "./support/inspect";

const SMALL = { viewport: { width: 360, height: 640 } };

const button = (scope, name) =>
  scope.getByRole("button", { name, exact: typeof name === "string" });
const level = (page, name) => page.getByRole("group", { name, exact: true });

test("from a preset and one changed duty to who is told, and a room that loses its nurse", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ lee: "lead" });
  const admin = await phoneOf(ward, "admin", SMALL);
  const alsoAtDesk = async (page, name) => {
    await inspect(page, name);
    await page.setViewportSize({ width: 1366, height: 850 });
    await capture(page, `${name}-desk`);
    await page.setViewportSize(SMALL.viewport);
  };

  await button(admin, /Choose your roles/).click();
  const sheet = admin.getByRole("dialog");
  await expect(button(sheet, "Use these roles")).toBeDisabled();
  await ward.admin.post("/roles", { name: "nurse", iconKey: "nurse" });
  await sheet.getByRole("radio", { name: "Hospital" }).click();
  await expect(sheet.getByText("Was: No duties")).toBeVisible();
  await alsoAtDesk(admin, "role-preset");
  await button(sheet, "Use these roles").click();

  await expect(button(admin, /^Carer/)).toContainText(
    "First for Toilet, Drink, ComfortNobody has this role yet"
  );
  await alsoAtDesk(admin, "roles");
  await button(admin, /^Carer/).click();
  await alsoAtDesk(admin, "role-duties");
  await sheet.getByRole("checkbox", { name: "Medication" }).click();
  await sheet.getByRole("switch", { name: "Responds to duress" }).click();
  await button(sheet, "Save").click();
  await expect(button(admin, /^Carer/)).toContainText(
    "First for Toilet, Medication, Drink, Comfort · Responds to duress"
  );

  const roles = await ward.admin.list("/roles");
  const as = (name) => ({
    roleIds: roles.filter((role) => role.name === name).map(({ id }) => id),
  });
  const ana = await ward.addPerson("ana", "1-4", as("nurse"));
  await ward.addPerson("ben", "5-8, 12B", as("nurse"));
  await ward.addPerson("cat", "1-8, 12B", as("Carer"));
  const far = await ward.addPerson("far", "21-24", as("nurse"));
  const lee = await phoneOf(ward, "lee", { ...SMALL, path: "/app/coverage" });
  await button(lee, "Who is told").click();
  const atOnce = level(lee, "At once");
  await expect(atOnce).toContainText(
    "Sounds for CatShows with no sound for Ana"
  );
  await expect(level(lee, "After 10 min")).toContainText("Also sounds for Lee");
  await alsoAtDesk(lee, "who-is-told");
  await button(lee, /Change the room/).click();
  await lee.getByRole("radio", { name: "Room 6, Ward A" }).click();
  await button(lee, /Change the reason/).click();
  await lee.getByRole("radio", { name: "Pain" }).click();
  await expect(atOnce).toContainText("Sounds for BenShows");
  await button(lee, /Urgent. Change the priority/).click();
  await lee.getByRole("radio", { name: "Emergency" }).click();
  await expect(atOnce).toContainText("Sounds for Ben, Cat");
  expect(await ward.admin.list("/requests?scope=site")).toEqual([]);

  await button(lee, "Back").click();
  await expect(lee.getByText("No Carer holds rooms here now.")).toBeVisible();
  await ana.onShift("end");
  await expect(level(lee, "No nurse: 1–4")).toContainText("Cat");
  await alsoAtDesk(lee, "coverage-no-nurse");

  await far.disconnect();
  await button(lee, "Back").click();
  await ward.clock.advance({ seconds: 125 });
  const notice = lee.getByText("No nurse for Ward A: 1–4");
  await expect(notice).toContainText("Nobody can be reached for Ward B: 21–24");
  await inspect(lee, "coverage-one-notice");
  await far.connect();
  await expect(notice).not.toContainText("Ward B");
  await ana.startShift();
  await expect(notice).toBeHidden();
});
