import { addRole } from "../apps/api/test/support/voice";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

/** The other specs check each remaining route on their way. */
const HEADINGS = {
  "": "Admin",
  settings: "Settings",
  rooms: "Rooms",
  assignments: "Assignments",
  "change-server": "Connect a phone",
  server: "Connect a phone",
  "setup/wards": "Wards",
  "setup/roles": "Roles",
  "setup/shifts": "Shifts",
  "setup/staff-import": "Import staff",
  "setup/call-points": "Call points",
  "setup/wall-boards": "Wall boards",
  // An unknown address leads Home, where alerts show and Duress is in reach.
  nowhere: "Admin",
};

test("the screens that no other story stops on are accessible, and fit a narrow phone", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  await ward.bedside("3").device();
  await ward.admin.post("/displays", { label: "Station" });
  const admin = await phoneOf(ward, "admin", { size: "narrow" });
  for (const [route, heading] of Object.entries(HEADINGS)) {
    await test.step(`/${route}`, async () => {
      await admin.goto(`/app/${route}`);
      await expect(
        admin.getByRole("heading", { name: heading }).first()
      ).toBeInViewport({ ratio: 1 });
      await expect(admin.getByRole("progressbar")).toHaveCount(0);
      await expectAccessible(admin);
    });
  }
});

test("the lead sees a silent call point and whose phone is not ready", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-8, 12B, 21-24", lee: "lead" });
  await phoneOf(ward, "ana", { permissions: [] });
  const lee = await phoneOf(ward, "lee", { path: "/app/coverage" });
  await expect(lee.getByText("Phones that are not ready")).toBeVisible();
  await expect(lee.getByText("Notifications off")).toBeVisible();
  await capture(lee, "coverage-not-ready");

  await lee.goto("/app/board");
  await ward.bedside("3").heartbeat();
  await ward.clock.advance({ seconds: 91 });
  const warning = lee.getByText("Calls from there may not arrive");
  await expect(warning).toBeVisible();
  await capture(lee, "board-faulty");
  await ward.bedside("3").heartbeat();
  await expect(warning).toHaveCount(0);
});

test("a call is forwarded to a role, and sounds for its holder", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", pia: "float" });
  await addRole(ward, "Pharmacist", ["pia"]);
  await addRole(ward, "Porter", []);
  const call = await ward.bedside("3").press("assistance", "medication");
  await ward.people.ana.onCall(call, "accept");
  const ana = await phoneOf(ward, "ana", { path: `/app/requests/${call.id}` });

  await ana.getByRole("button", { name: "Forward" }).click();
  await ana.getByRole("tab", { name: "Roles" }).click();
  await expect(ana.getByRole("button", { name: /Porter/ })).toBeDisabled();
  await capture(ana, "forward-role");
  await ana.getByRole("button", { name: /Pharmacist/ }).click();
  await expect(ana.getByRole("dialog")).toHaveCount(0);
  await ward.expectSounding(call, ["pia"]);
});

test("a shift that the lead ends says that alerts have stopped, and offers no extension", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", lee: "lead" });
  const ana = await phoneOf(ward, "ana");
  const [shift] = await ward.people.ana.list("/shift-assignments?scope=mine");
  await ward.people.lee.post(`/shift-assignments/${shift.id}/end`);
  await expect(
    ana.getByText("alerts for Rooms 1-4 have stopped")
  ).toBeVisible();
  await expect(ana.getByText("Extend by 30 min")).toHaveCount(0);
});

test("at 200% text on a narrow phone, labels stay whole and Accept stays in view", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const ana = await phoneOf(ward, "ana", {
    size: "narrow",
    path: "/app/raise",
    async prepare(page) {
      const browser = await page.context().newCDPSession(page);
      await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
    },
  });
  const reason = ana.getByText("Medication");
  await expect(reason).toHaveCSS("font-size", "28px");
  for (const text of [
    reason,
    ana.getByText("Duress", { exact: true }),
    ana.getByRole("heading", { name: "Raise request" }),
  ]) {
    const fit = await text.evaluate((element) => ({
      cut: element.scrollWidth > element.clientWidth,
      lines: Math.round(
        element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)
      ),
    }));
    expect(fit).toEqual({ cut: false, lines: 1 });
  }

  await ward.people.ana.patch(`/rooms/${ward.rooms["3"].id}/occupant`, {
    patientLabel: "Mrs Grace Adeyemi",
    riskFlags: ["falls", "confusion"],
  });
  await ward.bedside("3").press("emergency", "fall");
  await ward.bedside("4").press();
  await expect(
    ana.getByTestId("request-alert").getByRole("button", { name: "Accept" })
  ).toBeInViewport({ ratio: 1 });
  await capture(ana, "alert-large-text");
});
