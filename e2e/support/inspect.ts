import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Fails on any fault that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  // Legacy mode checks within the page, and saves opening a second one for each check.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)
    );
  expect(faults).toEqual([]);
}

/** With SCREENS set to a folder, saves `<name>.light.png` and `<name>.dark.png` there. */
export async function capture(page: Page, name: string) {
  const folder = process.env.SCREENS;
  if (!folder) return;
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    // Lets springs and the change of theme come to rest.
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(folder, `${name}.${colorScheme}.png`) });
  }
}

export async function inspect(page: Page, name: string) {
  await expectAccessible(page);
  await capture(page, name);
}
