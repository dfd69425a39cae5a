import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

const notificationsOn = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const shown = await navigator.locks.request("notifications", () =>
      registration.getNotifications()
    );
    return shown.map(({ title, body }) => `${title} | ${body}`);
  });

test("a page out of view shows a notification with no patient in it, which accepts the call or goes when it is taken", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "1-4" });
  // Playwright keeps every page focused.
  const ana = await phoneOf(ward, "ana", {
    prepare: (page) =>
      page.addInitScript(() => (document.hasFocus = () => false)),
  });
  const { ben } = ward.people;

  const taken = await ben.raise("3", "urgent", {
    patientLabel: "Mrs Okafor",
    note: "Left hip",
  });
  await expect
    .poll(() => notificationsOn(ana))
    .toEqual(["Urgent: Room 3, Ward A | Pain"]);
  await ben.onCall(taken, "accept");
  await expect.poll(() => notificationsOn(ana)).toEqual([]);

  const call = await ward.bedside("4").press("emergency", "fall");
  await expect.poll(() => notificationsOn(ana)).toHaveLength(1);
  // A browser cannot be made to press a notification, so the worker is handed the event.
  await ana.context().serviceWorkers()[0]
    .evaluate(`registration.getNotifications().then(([notification]) => {
    const click = new NotificationEvent("notificationclick", { notification, action: notification.actions[0].action });
    dispatchEvent(Object.assign(click, { waitUntil: (work) => work.catch(() => undefined) }));
  })`);
  await expect(ana).toHaveURL(new RegExp(`/app/requests/${call.id}$`));
  await expect
    .poll(async () => (await ward.admin.get(`/requests/${call.id}`)).assigneeId)
    .toBe(ward.people.ana.id);
});

test("with notifications denied Home warns, a phone's browser is told to stay open, and the test goes through the server", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const readiness: string[][] = [];
  const ana = await phoneOf(ward, "ana", {
    permissions: [],
    isMobile: true,
    hasTouch: true,
    prepare: async (page) =>
      page.on("websocket", (socket) =>
        socket.on("framesent", ({ payload }) => {
          const frame = JSON.parse(String(payload));
          if (frame.type === "readiness")
            readiness.push(
              frame.faults.filter((fault) => fault !== "low_battery")
            );
        })
      ),
  });
  await expect(ana.getByText("Notifications are off")).toBeVisible();
  await expect(
    ana.getByText("alerts arrive only while this page is open")
  ).toBeVisible();
  await expect.poll(() => readiness.at(-1)).toEqual(["notifications"]);
  await expectAccessible(ana);
  await capture(ana, "not-ready");

  await ana.context().grantPermissions(["notifications"]);
  await ana
    .getByRole("button", { name: /^(Check again|Allow notifications)$/ })
    .first()
    .click();
  await expect(ana.getByText("Notifications are off")).toHaveCount(0);
  await expect.poll(() => readiness.at(-1)).toEqual([]);

  await ana.getByRole("button", { name: "Settings" }).click();
  await ana.getByRole("button", { name: "Test notification" }).click();
  await expect(
    ana.getByText(/It should arrive in 5 seconds|The test arrived/)
  ).toBeVisible();
  await ward.clock.advance({ seconds: 5 });
  await expect(
    ana.getByText("The test arrived. Did you hear it?")
  ).toBeVisible();
  await expect(ana.locator("html")).toHaveAttribute("data-chimes", "notice");
  await expect
    .poll(() => notificationsOn(ana))
    .toEqual([expect.stringContaining("Test alert received")]);
  await capture(ana, "notification-test");

  await ana.getByRole("button", { name: /Connect a phone/ }).click();
  await expect(
    ana.getByRole("img", { name: `${ward.url}/app/server` })
  ).toBeVisible();
  await capture(ana, "connect-a-phone");
  await ana.goto("/app/server");
  await expect(
    ana.getByRole("button", { name: "Open in the Nurse Call app" })
  ).toBeVisible();
  await capture(ana, "server-page");
});

test("a page that nobody has touched does not acknowledge, says so, and sounds at the first tap", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const ana = await phoneOf(ward, "ana", { untouched: true });
  // Playwright's own reads count as a tap, so the page is read through the protocol.
  const session = await ana.context().newCDPSession(ana);
  const read = async (expression: string) =>
    (await session.send("Runtime.evaluate", { expression })).result.value;
  const call = await ward.bedside("3").press("routine", "drink");
  const delivered = async () =>
    (await ward.admin.get(`/requests/${call.id}`)).deliveredCount;

  await expect
    .poll(() => read("document.body.innerText"))
    .toMatch(/Sound is off[^]*New request/);
  await ward.settle();
  expect([
    await delivered(),
    await read("document.documentElement.dataset.tone"),
  ]).toEqual([0, undefined]);

  await ana.getByRole("button", { name: /Sound is off/ }).click();
  await expect(ana.locator("html")).toHaveAttribute("data-tone", "routine");
  await expect.poll(delivered).toBe(1);
  await expect(ana.getByText("Sound is off")).toHaveCount(0);
});
