import { expect, test } from "./support/fixtures";
import { capture } from "./support/inspect";

const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });

async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
}

test("of four offline Accepts two were taken: each names its room, and the dropped Complete", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "1-4" });
  const ana = await phoneOf(ward, "ana", { path: "/app/requests" });
  const calls = [];
  for (const room of ["1", "2", "3", "4"])
    calls.push(await ward.bedside(room).press("routine", "drink"));
  await expect(ana.getByTestId("request-row")).toHaveCount(4);

  await goOffline(ana);
  const card = ana.getByTestId("request-alert").first();
  for (const room of ["1", "2", "3", "4"]) {
    await expect(card).toContainText(`${room}Drink`);
    await button(card, "Accept").click();
  }
  await button(ana, "Mark complete").click();
  await button(ana, "Care given").click();
  await ward.people.ben.onCall(calls[1], "accept");
  await ward.people.ben.onCall(calls[3], "accept");
  await ana.context().setOffline(false);

  await expect(ana.getByText(/Taken by/)).toHaveText([
    "Room 2 · Drink: Taken by Ben",
    "Room 4 · Drink: Taken by Ben\nYour Mark complete was not recorded.",
  ]);
  await capture(ana, "taken");
  expect(await ward.admin.list("/requests?scope=site")).toMatchObject(
    ["Ana", "Ben", "Ana", "Ben"].map((assigneeName) => ({ assigneeName }))
  );
});

test("Raise request keeps its priorities in view, and a queued one shows on Home until it says that it was sent", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-8" });
  const ana = await phoneOf(ward, "ana");
  const expectPriorities = async () => {
    for (const name of ["Emergency", "Urgent", "Assistance", "Routine"])
      await expect(ana.getByRole("radio", { name })).toBeInViewport({
        ratio: 0.99,
      });
  };
  await button(ana, "Raise request").click();
  await expectPriorities();
  await ana.getByRole("radio", { name: "Room 6, Ward A" }).click();
  await ana.getByRole("radio", { name: "Pain" }).click();
  await expect(ana.getByText("Breathing")).toBeInViewport({ ratio: 0.9 });
  await capture(ana, "raise-priorities");
  await goOffline(ana);
  await expectPriorities();
  await ana.getByRole("radio", { name: "Emergency" }).click();

  await ana.setViewportSize({ width: 360, height: 640 });
  await ana.getByRole("radio", { name: "Toilet" }).click();
  await expect(ana.getByTestId("chosen-priority")).toContainText("Emergency");
  await expect(ana.getByTestId("chosen-priority")).toBeInViewport();
  await capture(ana, "raise-small");
  await button(ana, "Send request").click();

  await ana.getByRole("link", { name: "Home" }).click();
  await expect(button(ana, "Raise request")).toBeVisible();
  const warning = ana.getByRole("alert").filter({ hasText: "Queued" });
  await expect(warning).toHaveText(
    /Nobody has been told yet. Seek help directly.*Room 6 · Toilet · Emergency/
  );
  await expect(warning).toBeInViewport();
  await capture(ana, "home-queued");

  await ana.context().setOffline(false);
  await expect(
    ana.getByText("Room 6 · Toilet: Your request has now been sent.")
  ).toBeVisible();
  await expect(warning).toHaveCount(0);
});
