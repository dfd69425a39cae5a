import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

const PASSWORD = "a good password";

const button = (scope, name) =>
  scope.getByRole("button", { name, exact: typeof name === "string" });
const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
const sheetOf = (page) => page.getByRole("dialog");

async function inspect(page, name) {
  await expectAccessible(page);
  await capture(page, name);
}

async function choosePassword(page, label = "Password") {
  await field(page, label).fill(PASSWORD);
  await field(page, "Password again").fill(PASSWORD);
}

async function serveEmptyFolder(webRoot, dataDir) {
  const server = spawn(
    process.execPath,
    [join(webRoot, "cli.js"), "serve", "--port", "0", "--data", dataDir],
    { env: {}, stdio: ["ignore", "pipe", "ignore"] }
  );
  for await (const line of createInterface(server.stdout)) {
    const [link] = /http\S+first-run#\S+/.exec(line) ?? [];
    if (link)
      return {
        link,
        url: new URL(link).origin,
        stop: () => (server.kill(), once(server, "exit")),
      };
  }
  throw new Error("The server printed no set-up link.");
}

test("from an empty data folder to a new nurse accepting a call, through the screens alone", async ({
  openPage,
  webRoot,
}, testInfo) => {
  const server = await serveEmptyFolder(webRoot, testInfo.outputPath("data"));
  try {
    const admin = await openPage(server, "/", { size: "desk" });
    await expect(admin.getByText("This server has no site yet")).toBeVisible();
    await capture(admin, "needs-setup");
    await admin.goto(server.link);
    await field(admin, "Site name").fill("Rowan House");
    await field(admin, "Your name").fill("Priya Nair");
    await field(admin, "Username").fill("priya");
    await choosePassword(admin);
    await inspect(admin, "first-run");
    await button(admin, "Create site").click();

    await expect(admin.getByText("0 of 6 done")).toBeVisible();
    await inspect(admin, "setup-checklist");
    await button(admin, /Add a ward/).click();
    await button(admin, "Add ward").click();
    await field(admin, "Ward name").fill("Rowan");
    await button(admin, "Save").click();
    await expect(button(admin, /Rowan 0 rooms/)).toBeVisible();
    await button(admin, "Back").click();

    await button(admin, /Add its rooms/).click();
    await button(admin, "Add rooms").click();
    await field(sheetOf(admin), "Rooms").fill("1-6, 12A");
    await field(admin, "Beds in each room").fill("2");
    await expect(admin.getByText(/^13 rooms: 1A, 1B/)).toBeVisible();
    await inspect(admin, "setup-add-rooms");
    await button(admin, "Save").click();
    await expect(button(admin, /Room 12A/)).toBeVisible();
    await inspect(admin, "setup-rooms");
    await button(admin, "Back").click();

    await button(admin, /Add your staff/).click();
    await button(admin, "Add person").click();
    await field(admin, "Full name").fill("Ana Silva");
    await field(admin, "Username").fill("PRIYA");
    await button(admin, "Save").click();
    await expect(admin.getByText("The username PRIYA is taken.")).toBeVisible();
    await field(admin, "Username").fill("ana");
    await button(admin, "Save").click();
    const joinLink = await admin.getByText(/\/app\/join#/).innerText();
    await inspect(admin, "setup-join-link");
    await button(admin, "Done").click();
    await button(admin, "Back").click();

    const ana = await openPage(server, joinLink);
    await choosePassword(ana);
    await inspect(ana, "join");
    await button(ana, "Join").click();
    await ana.getByRole("radio", { name: /Rowan, all rooms/ }).click();
    await button(ana, "Start shift").click();

    await expect(admin.getByText("4 of 6 done")).toBeVisible();
    await button(admin, /Raise a test call/).click();
    await field(admin, "Room").fill("2b");
    await admin.getByRole("radio", { name: "Drink" }).click();
    await button(admin, "Send request").click();
    await button(ana.getByTestId("request-alert"), "Accept").click();
    await expect(admin.getByText(/Ana Silva accepted/)).toBeVisible();
    await admin.getByRole("link", { name: /^Home/ }).click();
    await expect(admin.getByText("Get your site ready")).toHaveCount(0);
  } finally {
    await server.stop();
  }
});

test("an administrator edits the site, imports staff, prints their links and deactivates someone", async ({
  openWard,
  deskOf,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4" });
  const [admin, ana] = await Promise.all([
    deskOf(ward, "admin", { path: "/app/setup" }),
    phoneOf(ward, "ana", { path: "/app/setup" }),
  ]);
  await expect(
    ana.getByText("Only administrators can open this")
  ).toBeVisible();
  await inspect(admin, "setup");

  await button(admin, /^Site/).click();
  const urgent = field(
    admin.getByRole("group", { name: /nobody accepts escalates/ }),
    "Urgent"
  );
  await urgent.fill("soon");
  await field(admin, "New outcome").fill("Doctor called");
  await button(admin, "Save").click();
  await expect(
    admin.getByText("Give a whole number of seconds.")
  ).toBeVisible();
  await inspect(admin, "setup-site");
  await urgent.fill("90");
  await button(admin, "Save").click();
  await expect(admin.getByText("Saved")).toBeVisible();
  expect(await ward.admin.get(`/sites/${ward.site.id}`)).toMatchObject({
    escalateAfterSec: { urgent: 90 },
    outcomeCodes: expect.arrayContaining(["Doctor called"]),
  });
  await button(admin, "Back").click();

  await button(admin, /^Roles/).click();
  await button(admin, "Add role").click();
  await field(admin, "Role name").fill("Pharmacist");
  await admin.getByRole("radio", { name: "Pharmacy" }).click();
  await inspect(admin, "setup-role");
  await button(admin, "Save").click();
  await expect(button(admin, "Pharmacist")).toBeVisible();
  await button(admin, "Back").click();

  await button(admin, /^Staff/).click();
  await button(admin, "Import").click();
  const chooser = admin.waitForEvent("filechooser");
  await button(admin, /^Choose/).click();
  const buffer = Buffer.from(
    "Name;Roles\n<b>Bo</b> Chen;pharmacist\nCy Dunn;\n"
  );
  await (
    await chooser
  ).setFiles({ name: "staff.csv", mimeType: "text/csv", buffer });
  await button(admin, "Add 2 people").click();
  await button(admin, "Print").click();
  const slips = admin
    .frameLocator("iframe[title=join-links]")
    .locator("section");
  await expect(slips).toHaveText([
    /<b>Bo<\/b> Chen.*\/app\/join#/s,
    /Cy Dunn.*cy\.dunn/s,
  ]);
  await button(admin, "Done").click();

  await expect(button(admin, /Cy Dunn.*Has not joined yet/)).toBeVisible();
  await inspect(admin, "setup-staff");
  await button(admin, /^Ana/).click();
  await admin.getByRole("switch", { name: "Can sign in" }).click();
  await inspect(admin, "setup-person");
  await button(admin, "Save").click();
  await expect(ana).toHaveURL(/sign-in/);
});

test("on a phone, an administrator adds a shift, pairs a bedside screen and changes their password", async ({
  openWard,
  phoneOf,
  openPage,
}) => {
  const ward = await openWard();
  const admin = await phoneOf(ward, "admin", { path: "/app/setup" });
  await button(admin, /^Shifts/).click();
  await button(admin, "Add shift").click();
  await field(admin, "Shift name").fill("Twilight");
  await field(admin, "Starts").fill("17:00");
  await field(admin, "Ends").fill("23:30");
  await inspect(admin, "setup-shift");
  await button(admin, "Save").click();
  await expect(button(admin, "Twilight 17:00–23:30")).toBeVisible();
  await button(admin, "Back").click();

  await button(admin, /^Call points/).click();
  await button(admin, "Add call point").click();
  await admin.getByRole("radio", { name: /12B/ }).click();
  await inspect(admin, "setup-call-point");
  await button(admin, "Save").click();
  await expect(admin.getByTestId("call-point-key")).toHaveText(/^[\w-]{43}$/);
  await button(admin, "Pair a screen").click();
  const bedside = await openPage(
    ward,
    await admin.getByText(/\/ward\/#pair=/).innerText()
  );
  await expect(bedside.getByText(/12B/)).toBeVisible();
  await inspect(admin, "setup-pairing");

  await admin.goto("/app/settings");
  await button(admin, "Change password").click();
  await field(admin, "Current password").fill(ward.admin.password);
  await choosePassword(admin, "New password");
  await inspect(admin, "change-password");
  await button(admin, "Save").click();
  await expect(admin.getByText(/^Password changed/)).toBeVisible();
  await ward
    .client()
    .post("/auth/login", { username: "admin", password: PASSWORD });
});
