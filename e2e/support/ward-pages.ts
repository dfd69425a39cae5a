import { expect } from "@playwright/test";

async function pairingLink(ward, collection, device) {
  const { code } = await ward.admin.post(`/${collection}/${device.id}/pairing`);
  return `/ward/#pair=${code}`;
}

export async function bedsideLink(ward, roomCode) {
  return pairingLink(
    ward,
    "call-points",
    await ward.bedside(roomCode).device()
  );
}

export async function openWall(ward, openPage, wardName?) {
  const display = await ward.admin.post("/displays", {
    label: "Station",
    wardId: ward.wards[wardName]?.id,
  });
  const wall = await openPage(
    ward,
    await pairingLink(ward, "displays", display),
    { size: "wall" }
  );
  await wall.getByText("Live", { exact: true }).click();
  return wall;
}

export const button = (page, name) => page.getByRole("button", { name });
export const tiles = (wall) => wall.getByRole("listitem");
export const expectTone = (page, tone) =>
  expect(page.locator("html")).toHaveAttribute("data-tone", tone);
export const expectSilence = (page) =>
  expect(page.locator("html")).not.toHaveAttribute("data-tone");
