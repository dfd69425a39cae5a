import { fillDisk } from "../apps/api/test/support/full-disk";
import { expect, test } from "./support/fixtures";
import { capture } from "./support/inspect";

test("on a full disk the phone says that a request was not sent, and sends it once there is room", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" }, { clusterUrl: "" });
  const ben = await phoneOf(ward, "ben", { path: "/app/raise" });
  const makeRoom = await fillDisk(ward);

  await ben.getByLabel("Room", { exact: true }).fill("3");
  await ben.getByRole("radio", { name: "Pain" }).click();
  await ben.getByRole("button", { name: "Send request" }).click();
  const queued = ben.getByText("Queued. Nobody has been told yet");
  await expect(queued.first()).toBeVisible();
  await expect(ben.getByText("Seek help directly").first()).toBeVisible();
  await expect(ben.getByText("No open requests")).toHaveCount(0);
  await capture(ben, "full-disk");

  expect(await makeRoom()).toContain("SQLITE_FULL");
  await expect.poll(() => ward.people.ana.phone.sounding.size).toBe(1);
  await expect(queued).toHaveCount(0);
  expect(await ward.people.ana.list("/requests")).toHaveLength(1);
});
