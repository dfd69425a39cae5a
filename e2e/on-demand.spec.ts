import type { Page, Route } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const LEAD_SCREENS = /\/lead-screens-\w+\.js$/;

const button = (scope, name: string) =>
  scope.getByRole("button", { name, exact: true });
const keptFiles = (page: Page) =>
  page.evaluate(async () =>
    (await (await caches.open("app-shell")).keys()).map(({ url }) => url)
  );

test("a carer never downloads the lead's screens, and a lead's open after a reload with no link", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", lee: "lead" });
  const asked: string[] = [];
  const ana = await phoneOf(ward, "ana", {
    prepare: (page) =>
      page.on("request", (request) => asked.push(request.url())),
  });
  const lee = await phoneOf(ward, "lee");
  for (const page of [ana, lee])
    await expect.poll(() => keptFiles(page)).toContain(`${ward.url}/app/`);
  await expect
    .poll(() => keptFiles(lee))
    .toContainEqual(expect.stringMatching(LEAD_SCREENS));

  await ana.context().setOffline(true);
  await ana.goto("/app/raise");
  await expect(button(ana, "Send request")).toBeVisible();
  expect(asked.filter((url) => LEAD_SCREENS.test(url))).toEqual([]);

  await lee.context().setOffline(true);
  await lee.goto("/app/roster");
  await expect(button(lee, "Next day")).toBeVisible();
});

test("a screen that fails to load says so, leaves Duress in reach, and loads on Try again", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ lee: "lead" });
  const lee = await phoneOf(ward, "lee", {
    path: "/app/roster",
    serviceWorkers: "block",
    prepare: (page) => page.route(LEAD_SCREENS, (route) => route.abort()),
  });
  await expect(lee.getByText("This could not be loaded")).toBeVisible();
  await button(lee.getByRole("navigation"), "Duress").click({ trial: true });
  await inspect(lee, "screen-not-loaded");

  const held: Route[] = [];
  await lee.route(LEAD_SCREENS, (route) => held.push(route));
  await button(lee, "Try again").click();
  await expect(lee.getByRole("progressbar")).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(button(lee, "Next day")).toBeVisible();
});
