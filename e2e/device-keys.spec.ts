import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

test("Set-up stops watching a heartbeat, and a call point that was out of use needs a new key", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard();
  const bedside = ward.bedside("3");
  const { key: lostKey } = await bedside.device();
  const admin = await phoneOf(ward, "admin", {
    path: "/app/setup/call-points",
    viewport: { width: 360, height: 640 },
  });
  const button = (name: string) =>
    admin.getByRole("button", { name, exact: true });
  const row = admin.getByRole("button", { name: /^Button 3/ });
  const toggle = async (name: string) => {
    await row.click();
    await admin.getByRole("switch", { name }).click();
    await button("Save").click();
  };
  const statusOf = async (key: string) =>
    (await ward.client(key).send("GET", "/bedside/status")).status;
  const shownKey = () => admin.getByTestId("call-point-key").innerText();

  await bedside.heartbeat();
  await ward.clock.advance({ seconds: 90 });
  const notice = admin.getByText("Call point not responding: Button 3");
  await expect(notice).toBeVisible();
  await toggle("Watch its heartbeat");
  await expect(row).toContainText("Not watched");
  await expect(notice).toHaveCount(0);

  await toggle("In use");
  await expect(row).not.toContainText("Not watched");
  await toggle("In use");
  await expect(admin.getByText(/^Its old key was revoked/)).toBeVisible();
  expect(await statusOf(lostKey)).toBe(401);
  await expectAccessible(admin);
  await capture(admin, "device-no-key");

  await button("New key").click();
  const second = await shownKey();
  expect(await statusOf(second)).toBe(200);
  await button("Done").click();
  await expect(row).not.toContainText("No key");

  await row.click();
  await button("New key").click();
  await expect(
    admin.getByText("The old key stops working at once")
  ).toBeVisible();
  await button("Replace the key").scrollIntoViewIfNeeded();
  await capture(admin, "device-new-key");
  expect(await statusOf(second)).toBe(200);
  await button("Replace the key").click();
  expect(await statusOf(await shownKey())).toBe(200);
  expect(await statusOf(second)).toBe(401);
});
