import { RISK_FLAGS } from "@nurse-call/models";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

const alertOn = (page) => page.getByTestId("request-alert");
const roomsOn = (page) => page.getByTestId("room-calls");
const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
const stored = (ward, ...calls) =>
  Promise.all(calls.map(({ id }) => ward.admin.get(`/requests/${id}`)));
const statesOf = async (ward, ...calls) =>
  (await stored(ward, ...calls)).map(({ state }) => state);

test("a room's calls stand together, are accepted in one tap and completed in two", async ({
  openWard,
  phoneOf,
  deskOf,
}) => {
  const ward = await openWard({ ana: "1-4", lee: "lead" });
  await ward.configure({ escalateAfterSec: { emergency: 600 } });
  const ana = await phoneOf(ward, "ana", { path: "/app/requests" });
  const lee = await deskOf(ward, "lee", { path: "/app/board" });
  const drink = await ward.bedside("3").press("routine", "drink");
  const pain = await ward.bedside("2").press("urgent", "pain");
  const toilet = await ward.bedside("3").press("assistance", "toilet");
  const fall = await ward.bedside("3").press("emergency", "fall");

  await expect(alertOn(ana)).toHaveText([
    /Emergency.*3Fall.*ToiletAssistance.*DrinkRoutine/,
    /2 · Pain/,
  ]);
  for (const page of [ana, lee])
    await expect(roomsOn(page)).toHaveText([
      /^3Fall.*3Toilet.*3Drink/,
      /^2Pain/,
    ]);
  await expectAccessible(ana);
  await capture(ana, "room-alert");
  await capture(lee, "room-board");

  await button(alertOn(ana).first(), "Accept all").click();
  await expect
    .poll(() => statesOf(ward, fall, toilet, drink, pain))
    .toEqual(["accepted", "accepted", "accepted", "open"]);
  await button(ana, "Silence this alert").click();
  await capture(ana, "room-detail");

  await button(ana, "Mark complete").click();
  await expect(ana.getByRole("checkbox", { checked: true })).toHaveText([
    /Toilet/,
    /Drink/,
  ]);
  await expectAccessible(ana);
  await capture(ana, "room-outcome");
  await button(ana, "Care given").click();
  await expect(
    ana.getByText("Room 3 · Fall, Toilet, Drink completed")
  ).toBeVisible();
  await expect(roomsOn(ana)).toHaveText([/^2Pain/]);

  await test.step("from the list too, and finishing the drink leaves the pain", async () => {
    const second = await ward.bedside("2").press("routine", "drink");
    await button(ana, "Silence this alert").click();
    await capture(ana, "room-requests");
    await ana.getByTestId("request-row").filter({ hasText: "Drink" }).click();
    await expect(ana.getByTestId("need")).toHaveText([/Drink/, /Pain/]);
    await capture(ana, "room-accept");
    await button(ana, "Accept all").click();
    await button(ana, "Mark complete").click();
    await expect(ana.getByRole("checkbox", { name: /Pain/ })).not.toBeChecked();
    await button(ana, "Care given").click();
    await expect
      .poll(() => statesOf(ward, second, pain))
      .toEqual(["completed", "accepted"]);
  });
});

test("Accept leaves her own emergency sounding, and Duplicate closes only the call that it was chosen for", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", lee: "lead" });
  await ward.configure({ escalateAfterSec: { emergency: 600 } });
  const ana = await phoneOf(ward, "ana");
  const pain = await ward.bedside("3").press("urgent", "pain");
  const drink = await ward.bedside("3").press("routine", "drink");
  const fall = await ward.people.ana.raise("3", "emergency", {
    reasonIcon: "fall",
  });
  await expect(alertOn(ana)).toHaveText(/Fall.*Pain.*Drink/);

  await button(alertOn(ana), "Accept all").click();
  await button(ana, "Mark complete").click();
  await expect(ana.getByRole("checkbox", { name: /Drink/ })).toBeChecked();
  await button(ana, "Duplicate").click();
  await expect(ana.getByText("Room 3 · Pain completed")).toBeVisible();
  expect(await statesOf(ward, fall, pain, drink)).toEqual([
    "open",
    "completed",
    "accepted",
  ]);
  await ward.expectSounding(fall, ["lee"]);
});

test("what was tapped offline takes no call and no press that came after it", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  await ward.configure({ escalateAfterSec: { emergency: 600 } });
  const ana = await phoneOf(ward, "ana", { path: "/app/requests" });
  const drink = await ward.bedside("3").press("routine", "drink");
  const toilet = await ward.bedside("3").press("assistance", "toilet");
  await expect(ana.getByTestId("request-row")).toHaveCount(2);

  await ana.context().setOffline(true);
  await expect(ana.getByText(/^Offline/)).toBeVisible();
  await button(ana, "Accept all").click();
  await button(ana, "Mark complete").click();
  await button(ana, "Care given").click();
  await ward.bedside("3").press("emergency", "fall");
  await ward.bedside("3").press("routine", "drink");
  await ana.context().setOffline(false);

  await expect
    .poll(() => statesOf(ward, drink, toilet))
    .toEqual(["completed", "completed"]);
  expect(await ward.admin.list("/requests?scope=site")).toMatchObject([
    { reasonIcon: "fall", state: "open" },
    { reasonIcon: "drink", state: "open" },
  ]);
  await expect(alertOn(ana)).toHaveText(/Emergency.*3Fall.*DrinkRoutine/);
  await expect(ana.locator("html")).toHaveAttribute("data-tone", "emergency");
});

test("at 320×640 a long name and eight flags hide neither the second emergency nor how many wait", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-8" });
  await ward.configure({ escalateAfterSec: { emergency: 600 } });
  const ana = await phoneOf(ward, "ana", { size: "narrow" });
  await ward.people.ana.patch(`/rooms/${ward.rooms["1"].id}/occupant`, {
    patientLabel:
      "Mrs Wilhelmina Oluwadamilola Featherstonehaugh-Cholmondeley of Upper Slaughter",
    riskFlags: RISK_FLAGS,
  });
  for (const room of ["1", "2"])
    await ward.bedside(room).press("emergency", "fall");
  for (const room of ["3", "4", "5"]) await ward.bedside(room).press();

  const expectWhole = async (...parts) => {
    for (const part of parts)
      await expect(part).toBeInViewport({ ratio: 0.99 });
  };
  const more = ana.getByTestId("more-waiting");
  const card = alertOn(ana).first();
  const second = alertOn(ana).filter({ hasText: "2 · FallEmergency" });
  await expect(more).toHaveText("3 more are waitingUrgent");
  await capture(ana, "crowded-alert");
  await expectWhole(
    button(card, "Accept"),
    card.getByText("Sight"),
    second,
    more
  );

  await ward.bedside("1").press("routine", "drink");
  await expect(card).toContainText("Drink");
  await ana.context().setOffline(true);
  await expect(ana.getByText(/^Offline/)).toBeVisible();
  await capture(ana, "crowded-alert-offline");
  await expectWhole(
    button(card, "Accept all"),
    card.getByTestId("need"),
    second,
    more
  );
});

test("Forward offers a role on a break only for an emergency, and a declined forward waits again", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", cat: "5-8", lee: "lead" });
  await ward.configure({ escalateAfterSec: { emergency: 600 } });
  const role = await ward.admin.post("/roles", {
    name: "Hoist team",
    iconKey: "porter",
  });
  const ben = await ward.addPerson("ben", "float", { roleIds: [role.id] });
  await ben.onShift("break", { minutes: 20 });
  const drink = await ward.people.ana.raise("7", "routine", {
    reasonIcon: "drink",
  });
  const ana = await phoneOf(ward, "ana", { path: "/app/requests" });
  const row = ana.getByTestId("request-row");
  const toRole = ana.getByRole("button", { name: /Hoist team/ });
  const openRoles = async () => {
    await button(ana, "Forward").click();
    await ana.getByRole("tab", { name: "Roles" }).click();
  };

  await test.step("whoever raised it keeps it in Requests", async () => {
    await expect(row).toHaveText(/^7Drink/);
    await ward.people.cat.onCall(drink, "forward", { toUserId: ben.id });
    await expect(row).toContainText("Forwarded to Ben");
    await ben.onCall(drink, "decline");
    await expect(row).toContainText("Waiting again");
  });

  await row.click();
  await openRoles();
  await expect(toRole).toContainText("1 on a break");
  await expect(toRole).toBeDisabled();
  await button(ana, "Close").click();

  const fall = await ward.bedside("3").press("emergency", "fall");
  await button(alertOn(ana), "Accept").click();
  await openRoles();
  await toRole.click();
  await expect
    .poll(() => stored(ward, fall))
    .toMatchObject([{ state: "forwarded", toRoleId: role.id }]);
});
