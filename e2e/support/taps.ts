import {
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from "@playwright/test";

/**
 * The app's controls swallow a tap that comes too soon, and Playwright is quicker than a person.
 * As the pointer goes down, Playwright checks that nothing covers its target, and tries again if
 * something does. So a control that is not ready is covered for just that check. The cover is
 * gone before the app hears of the tap: `page.mouse` and `page.touchscreen` meet the app as it is.
 */
export function waitForSettledControls(context: BrowserContext) {
  return context.addInitScript(`{
    const cover = document.createElement("not-ready-for-a-tap");
    cover.style.cssText = "position: fixed; inset: 0; z-index: 2147483647";
    addEventListener("pointerdown", ({ target }) => {
      const readyAt = target.closest?.("[data-ready-at]")?.dataset.readyAt;
      if (performance.now() < Number(readyAt)) document.documentElement.append(cover);
    }, true);
    document.addEventListener("pointerdown", () => cover.remove(), true);
    addEventListener("pointerup", () => cover.remove(), true);
  }`);
}

/** Longer than any control takes to be ready. */
const A_GOOD_LOOK_MS = 400;

/** Stops the page's clock, so that the time between taps is the test's to decide on any machine. */
async function stopTime(page: Page) {
  const now = await page.evaluate(() => Date.now());
  // A running clock would pass `now` before it could be paused there.
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}

async function centreOf(control: Locator) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger, which waits for nothing. */
export async function touch(control: Locator) {
  const { x, y } = await centreOf(control);
  await control.page().touchscreen.tap(x, y);
}

/** With time stopped, lets exactly `ms` pass, during which `condition` must come true. */
export async function within(
  page: Page,
  ms: number,
  condition: () => Promise<boolean>
) {
  let left = ms;
  await expect
    .poll(
      async () => {
        const step = Math.min(left, 2);
        left -= step;
        await page.clock.runFor(step);
        return condition();
      },
      { intervals: [10, 10, 10, 10, 50, 100] }
    )
    .toBe(true);
  await page.clock.runFor(left);
}

/** Stops time once `control` has been still for long enough to aim at. */
export async function aimAt(control: Locator) {
  const page = control.page();
  await control.scrollIntoViewIfNeeded();
  await stopTime(page);
  await expect
    .poll(async () => {
      await page.clock.runFor(A_GOOD_LOOK_MS);
      return control.evaluate(
        ({ dataset }) => performance.now() < Number(dataset.readyAt)
      );
    })
    .toBe(false);
}

/** Lets whatever a tap started happen, and time run again. */
export async function letTimeRun(page: Page) {
  await page.clock.runFor(A_GOOD_LOOK_MS);
  await page.clock.resume();
}

interface SecondTap {
  gapMs: number;
  /** It lands squarely on this, so that no change of layout can make it miss. */
  on: Locator;
  /** What the first tap brings about. By default, that `on` shows. */
  once?: () => Promise<boolean>;
}

export async function tapTwice(
  first: Locator,
  { gapMs, on, once = () => on.isVisible() }: SecondTap
) {
  await aimAt(first);
  await touch(first);
  await within(first.page(), gapMs, once);
  await touch(on);
  await letTimeRun(first.page());
}
