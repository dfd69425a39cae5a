import { expect, test } from "./support/fixtures";

const rowsOn = (page) => page.getByTestId("request-row");
const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });

for (const screen of ["requests", "board"]) {
  test(`${screen}: a list that emptied behind another screen draws the calls that come next`, async ({
    openWard,
    phoneOf,
  }) => {
    const ward = await openWard({ lee: "lead", ben: "1-4" });
    const lee = await phoneOf(ward, "lee", { path: `/app/${screen}` });
    const call = await ward.bedside("7").press();
    await button(lee, "Silence this alert").click();
    await rowsOn(lee).click();
    await expect(lee.getByText("Timeline")).toBeVisible();
    // The fault needs rows that are measured while covered, and then an unlucky rounding.
    await expect(rowsOn(lee)).toHaveCount(0);

    await ward.people.ben.onCall(call, "accept");
    await ward.people.ben.onCall(call, "complete", {
      outcomeCode: "care_given",
    });
    await expect(lee.getByText(/Completed at/)).toBeVisible();
    await button(lee, "Back").click();
    await expect(lee.getByText(/No open requests|All quiet/)).toBeVisible();
    await ward.bedside("6").press();
    await ward.bedside("5").press();

    await expect(rowsOn(lee)).toHaveText([/^6Pain/, /^5Pain/]);
    await expect(rowsOn(lee).last()).toBeInViewport();
  });
}

test("a long list comes back at the row where it was left", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ lee: "lead", ben: "float" });
  for (let bay = 1; bay <= 30; bay++) {
    const call = await ward
      .bedside()
      .press("routine", "drink", { roomCode: `Bay${bay}` });
    await ward.people.ben.onCall(call, "accept");
  }
  const lee = await phoneOf(ward, "lee", { path: "/app/requests" });
  await rowsOn(lee).first().hover();
  await lee.mouse.wheel(0, 10_000);
  const row = rowsOn(lee).filter({ hasText: "Bay28" });
  await row.click();
  await expect(lee.getByText("Timeline")).toBeVisible();
  await button(lee, "Back").click();
  await expect(row).toBeInViewport();
});
