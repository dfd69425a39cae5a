import { device } from "@/test/device";
import { pass, signedInPhone } from "@/test/phone";

const heard = () => [...device.looping];
const readiness = (phone: Awaited<ReturnType<typeof signedInPhone>>) =>
  phone.link.sent.flatMap((frame) =>
    frame.type === "readiness" ? [frame.faults] : []
  );

describe("a lost link", () => {
  test("sounds after 30 s on shift, is snoozed for 5 minutes, and stops when the link is back", async () => {
    const phone = await signedInPhone({ shiftHours: 8 });
    await phone.disconnect();
    await pass(29_999);
    expect(heard()).toEqual([]);
    await pass(1);
    expect(heard()).toEqual(["lost_link"]);

    require("./lost-link").snoozeLostLink();
    await pass(299_999);
    expect(heard()).toEqual([]);
    await pass(1);
    expect(heard()).toEqual(["lost_link"]);
    await phone.connect();
    expect(heard()).toEqual([]);
  });

  test("is silent off shift", async () => {
    const phone = await signedInPhone();
    await phone.disconnect();
    await pass(60_000);
    expect(heard()).toEqual([]);
  });

  test("goes quiet when the shift runs out, with no word from the server", async () => {
    const phone = await signedInPhone({ shiftHours: 0.05 });
    await phone.disconnect();
    await pass(170_000);
    expect(heard()).toEqual(["lost_link"]);
    await pass(15_000);
    expect(heard()).toEqual([]);
  });
});

test("readiness is sent on each connection, and when a return to the app finds a change", async () => {
  device.permission = { granted: false, canAskAgain: false };
  device.battery = { batteryLevel: 0.1, batteryState: 1 };
  const phone = await signedInPhone();
  await phone.connect();
  await pass(120_000);
  expect(readiness(phone)).toEqual([
    ["notifications", "low_battery"],
    ["notifications", "low_battery"],
  ]);

  device.permission = { granted: true, canAskAgain: true };
  device.battery = { batteryLevel: 0.1, batteryState: 2 };
  await phone.goTo("active");
  expect(readiness(phone).at(-1)).toEqual([]);
});

test("a phone that has not been asked for notifications is asked at sign-in", async () => {
  device.permission = { granted: false, canAskAgain: true };
  await signedInPhone();
  expect(device.opened).toEqual(["permission prompt"]);
});

test("a LAN without internet is online, no network is not, and nothing outside is probed", async () => {
  await signedInPhone();
  const netInfo = require("@react-native-community/netinfo");
  const { isOnline } = require("@/services/socket/useOnline");
  const [report] = netInfo.addEventListener.mock.calls[0];
  report({ isConnected: true, isInternetReachable: false });
  expect(isOnline()).toBe(true);
  report({ isConnected: false, isInternetReachable: false });
  expect(isOnline()).toBe(false);
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false
  );
});
