import { startFaultProxy } from "./support/fault-proxy";
import { expect, test } from "./support/fixtures";
import { capture } from "./support/inspect";

const viewport = { width: 360, height: 640 };
const button = (scope, name) =>
  scope.getByRole("button", { name, exact: typeof name === "string" });
const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

test("a form left open does not undo what another administrator did", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ben: "5-8" });
  const { ben } = ward.people;
  const role = await ward.admin.post("/roles", {
    name: "Porter",
    iconKey: "other",
  });
  await ward.admin.patch(`/users/${ben.id}`, { roleIds: [role.id] });
  const admin = await phoneOf(ward, "admin", { path: "/app/setup", viewport });

  await button(admin, /^Staff/).click();
  await button(admin, /^Ben/).click();
  await expect(
    admin.getByRole("switch", { name: "Can sign in" })
  ).toBeChecked();
  await ward.admin.patch(`/users/${ben.id}`, { active: false });
  await admin.getByRole("checkbox", { name: "Porter" }).click();
  await button(admin, "Save").click();
  await expect(admin.getByRole("dialog")).toHaveCount(0);
  expect(await ward.admin.list("/users")).toContainEqual(
    expect.objectContaining({ id: ben.id, active: false, roleIds: [] })
  );
  const login = { username: "ben", password: ben.password };
  expect((await ward.client().send("POST", "/auth/login", login)).status).toBe(
    403
  );
  await button(admin, "Back").click();

  const site = `/sites/${ward.site.id}`;
  await button(admin, /^Site/).click();
  const timers = admin.getByRole("group", { name: /nobody accepts escalates/ });
  await field(timers, "Urgent").fill("90");
  const theirs = {
    ringSec: 45,
    escalateAfterSec: { routine: 200 },
    completeWithinSec: { urgent: 400 },
  };
  await ward.admin.patch(site, theirs);
  await button(admin, "Save").click();
  await expect(field(timers, "Routine")).toHaveValue("200");
  expect(await ward.admin.get(site)).toMatchObject({
    ...theirs,
    escalateAfterSec: { routine: 200, urgent: 90 },
  });

  // The next save starts from what the last one answered.
  await ward.admin.patch(site, { escalateAfterSec: { urgent: 75 } });
  await field(timers, "Routine").fill("250");
  await button(admin, "Save").click();
  await expect(field(timers, "Urgent")).toHaveValue("75");
  expect(await ward.admin.get(site)).toMatchObject({
    escalateAfterSec: { routine: 250, urgent: 75 },
  });
});

test("saving again after a lost answer adds one record, and still gives its secret", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard();
  const proxy = await startFaultProxy(ward);
  const admin = await phoneOf(proxy.ward, "admin", {
    path: "/app/setup",
    viewport,
  });
  const sheet = admin.getByRole("dialog");
  const named = async (path, name) =>
    (await ward.admin.list(path)).filter((record) =>
      [record.name, record.username, record.label].includes(name)
    );
  const loseAnswerTo = async (request: RegExp, tap = "Save") => {
    proxy.loseRepliesTo(request);
    await button(admin, tap).click();
    await expect(admin.getByText(/^No connection to the server/)).toBeVisible();
    proxy.mend();
  };
  const save = async () => {
    await button(admin, "Save").click();
    await expect(sheet).toHaveCount(0);
  };

  await button(admin, /^Wards/).click();
  await button(admin, "Add ward").click();
  await field(admin, "Ward name").fill("Rowan");
  await loseAnswerTo(/^POST \/wards /);
  expect(await named("/wards", "Rowan")).toHaveLength(1);
  await capture(admin, "lost-answer");
  await save();
  expect(await named("/wards", "Rowan")).toHaveLength(1);

  await button(admin, /^Rowan/).click();
  await field(admin, "Ward name").fill("Elm");
  await loseAnswerTo(/^PATCH \/wards/);
  expect(await named("/wards", "Elm")).toHaveLength(1);
  await field(admin, "Ward name").fill("Rowan");
  await save();
  expect(await named("/wards", "Rowan")).toHaveLength(1);
  await button(admin, "Back").click();

  await button(admin, /^Staff/).click();
  await button(admin, "Add person").click();
  await field(admin, "Full name").fill("Cy Dunn");
  await field(admin, "Username").fill("cy");
  await loseAnswerTo(/^POST \/users /);
  await button(admin, "Save").click();
  const link = await admin.getByText(/\/app\/join#/).innerText();
  const joined = await ward.client().post("/auth/join", {
    code: new URL(link).hash.slice(1),
    password: "a good password",
  });
  expect(await named("/users", "cy")).toMatchObject([{ id: joined.user.id }]);
  await button(admin, "Done").click();
  await button(admin, "Back").click();

  await button(admin, /^Call points/).click();
  await button(admin, "Add call point").click();
  await sheet.getByRole("textbox").first().fill("Wired");
  await admin.getByRole("switch", { name: /^Gateway/ }).click();
  await loseAnswerTo(/^POST \/call-points /);
  await button(admin, "Save").click();
  await button(admin, "New key").click();
  await capture(admin, "lost-key");
  await loseAnswerTo(/^POST \/call-points\/\S+\/key /, "Replace the key");
  await button(admin, "Replace the key").click();
  const key = await admin.getByTestId("call-point-key").innerText();
  await ward.client(key).post("/bedside/heartbeat");
  expect(await named("/call-points", "Wired")).toHaveLength(1);
  proxy.close();
});
