import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";
import {
  bedsideLink,
  button,
  expectSilence,
  expectTone,
  openWall,
  tiles,
} from "./support/ward-pages";

const SMALL = { viewport: { width: 360, height: 640 } };
const cancel = (bedside) => button(bedside, "I no longer need help");
const openCalls = (ward) => ward.admin.list("/requests?scope=site");

async function callFor(ward, reason) {
  const find = async () =>
    (await openCalls(ward)).find((call) => call.reasonIcon === reason);
  await expect.poll(find).toBeDefined();
  return find();
}

test("the bedside page says of each need who is coming, what was cancelled and what was not sent", async ({
  openWard,
  openPage,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const { ana } = ward.people;
  const bedside = await openPage(ward, await bedsideLink(ward, "3"), SMALL);
  const title = bedside.getByRole("heading", { level: 2 });
  const lines = bedside.getByRole("listitem");

  await button(bedside, "Drink").click();
  await ana.onCall(await callFor(ward, "drink"), "accept");
  await expect(title).toHaveText("Ana is on the way");

  await button(bedside, "Fall").click();
  await expect(lines).toHaveText([
    "Fall: waiting for a nurse",
    "Drink: Ana is on the way",
  ]);
  await expect(title).toHaveText("Your calls were sent");
  await expect(button(bedside, /^Fall/)).toHaveAccessibleName(/waiting/);
  await expect(cancel(bedside)).toBeEnabled();
  await expectAccessible(bedside);
  await capture(bedside, "bedside-two-needs");

  await bedside.route("**/bedside/calls", (route) => route.abort());
  await button(bedside, /^Pain/).click();
  await expect(lines).toHaveText([
    "Fall: waiting for a nurse",
    "Pain: not sent",
    "Drink: Ana is on the way",
  ]);
  await capture(bedside, "bedside-one-unsent");
  await bedside.unroute("**/bedside/calls");

  await cancel(bedside).click();
  await expect(lines).toHaveText([
    "Fall, Pain: waiting for a nurse",
    "Drink: cancelled",
  ]);
  await expect(title).toHaveText("Someone will still check on you");
  await bedside.setViewportSize({ width: 1180, height: 820 });
  await capture(bedside, "bedside-partly-cancelled");
  expect(await openCalls(ward)).toMatchObject([
    { reasonIcon: "fall" },
    { reasonIcon: "pain" },
  ]);
});

test("a cancel that reaches the server late ends only what the page showed", async ({
  openWard,
  openPage,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const bedside = await openPage(ward, await bedsideLink(ward, "3"));
  await button(bedside, "Drink").click();
  await button(bedside, "Toilet").click();
  await expect.poll(() => openCalls(ward)).toHaveLength(2);

  const held = new Promise((hold) => bedside.route("**/bedside/clear", hold));
  await cancel(bedside).click();
  const late = await held;
  await button(bedside, /^Toilet/).click();
  await button(bedside, "Medication").click();
  await callFor(ward, "medication");
  await expect
    .poll(() => callFor(ward, "toilet"))
    .toHaveProperty("pressCount", 2);

  await late.fulfill({ response: await late.fetch() });
  expect(await openCalls(ward)).toMatchObject([
    { reasonIcon: "toilet" },
    { reasonIcon: "medication" },
  ]);
  await expect(button(bedside, /^Drink$/)).toBeVisible();
  await expect(bedside.getByRole("status")).toContainText("Your call was sent");
});

test("a second tap neither cancels the call just made, nor makes another", async ({
  openWard,
  openPage,
}) => {
  const ward = await openWard({ ana: "1-4" }, { unconnected: true });
  const bedside = await openPage(ward, await bedsideLink(ward, "3"), {
    size: "narrow",
    prepare: (page) => page.clock.install(),
  });
  await expect(bedside.getByText("Connected", { exact: true })).toBeVisible();
  const status = bedside.getByRole("status");
  // The page's clock moves only when told, so a slow machine cannot stretch the gap.
  await bedside.clock.pauseAt((await bedside.evaluate("Date.now()")) + 2_000);
  const shows = (text: string) =>
    expect
      .poll(
        async () => {
          await bedside.clock.runFor(5);
          return status.textContent();
        },
        { intervals: [100] }
      )
      .toContain(text);

  const { x, y } = await button(bedside, "Call a nurse").boundingBox();
  const tap = () => bedside.mouse.click(x + 100, y + 8);
  await tap();
  await shows("Your call was sent");
  await expect(cancel(bedside)).toBeDisabled();
  expect(await button(bedside, "Call a nurse").boundingBox()).toMatchObject({
    y: expect.closeTo(y, -1),
  });
  await tap();

  await bedside.clock.resume();
  await expect(cancel(bedside)).toBeEnabled();
  await capture(bedside, "bedside-after-double-tap");
  expect(await openCalls(ward)).toMatchObject([
    { priority: "assistance", state: "open", pressCount: 1 },
  ]);

  await cancel(bedside).dblclick({ delay: 80 });
  await expect(status).toContainText("Your call was cancelled");
  expect(await openCalls(ward)).toEqual([]);
});

test("on the wall a room's calls share a tile, which sounds and counts for each", async ({
  openWard,
  openPage,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  const { ana, ben } = ward.people;
  const wall = await openWall(ward, openPage, "Ward A");
  const room = ward.bedside("3");

  const drink = await room.press("routine", "drink");
  await expectTone(wall, "routine");
  await button(wall, "Quiet for 2 min").click();
  await expectSilence(wall);
  await ana.onCall(drink, "accept");
  await ward.bedside("5").press("urgent", "pain");
  await expectTone(wall, "urgent");
  await button(wall, "Quiet for 2 min").click();
  await expectSilence(wall);

  const fall = await room.press("emergency", "fall");
  await expectTone(wall, "emergency");
  await expect(tiles(wall)).toHaveText([
    /^Emergency.*3FallWaitingDrinkAna has it$/,
    /^Urgent.*5PainWaiting$/,
  ]);
  await expect(wall.getByRole("status")).toHaveText("2 waiting · 1 taken");
  await expectAccessible(wall);
  await capture(wall, "wall-two-needs");

  await ana.onCall(fall, "accept");
  await ana.onCall(drink, "forward", { toUserId: ben.id });
  await expect(tiles(wall).last()).toHaveText(
    /^Routine.*3DrinkPassed to BenFallAna has it$/
  );
  await ben.onCall(drink, "decline");
  await expect(tiles(wall).last()).toHaveText(/DrinkWaitingFallAna has it$/);
  await expectTone(wall, "routine");

  await room.press("urgent", "iv");
  await room.press("assistance", "toilet");
  for (let bay = 1; bay <= 11; bay++) {
    const place = { roomCode: `BAY-${bay}` };
    await ward.bedside().press("routine", "comfort", place);
    await ward.bedside().press("assistance", "medication", place);
  }
  await expect(tiles(wall).nth(1)).toHaveText(
    /^Urgent.*3IV dripWaitingToiletWaitingDrink, Fall1 waiting$/
  );
  await expect(tiles(wall).last()).toHaveText("4 more2 Assistance2 Routine");
  await expect(tiles(wall)).toHaveCount(12);
  await capture(wall, "wall-many-needs");
  await wall.setViewportSize({ width: 820, height: 1180 });
  await capture(wall, "wall-many-needs-portrait");
});
