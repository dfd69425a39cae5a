import { expect } from "./fixtures";

export const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
export const duressButton = (page) =>
  button(page.getByRole("navigation"), "Duress");
export const redScreen = (page) =>
  page.getByRole("alertdialog", { name: "Duress alert" });
export const countdown = (page) =>
  page.getByRole("dialog", { name: "Duress countdown" });
export const ownScreen = (page) =>
  page.getByRole("dialog", { name: "Your duress alert" });

export const expectTone = (page) =>
  expect(page.locator("html")).toHaveAttribute("data-tone", "duress");
export const expectSilence = (page) =>
  expect(page.locator("html")).not.toHaveAttribute("data-tone", /./);

/** A thumb that shakes, and slides right off the button, until the raiser's screen is up. */
export async function hold(page, target = duressButton(page)) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  for (const [right, up] of [
    [30, 10],
    [-40, 0],
    [20, 90],
  ])
    await page.mouse.move(x + width / 2 + right, y + height / 2 - up);
  await expect(ownScreen(page)).toBeVisible();
  await page.mouse.up();
}

/** Stops the phone's clock, so that no machine is too slow to act within its 5 s. */
export const stopClockOf = (page) => page.clock.setFixedTime(Date.now());

/** No re-alert comes unless the test moves the clock. */
export async function quietWard(openWard, staff, options?) {
  const ward = await openWard(staff, options);
  await ward.configure({ duressRealertSec: 600 });
  return ward;
}
