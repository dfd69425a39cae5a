import { device } from "@/test/device";
import { network, pass, signedInPhone } from "@/test/phone";
import { aNurseCall, anAlert } from "@/test/records";

const urgent = anAlert("urgent", { request: aNurseCall("a") });

test("the screen stays awake for the shift and no longer", async () => {
  await signedInPhone({ shiftHours: 0.01 });
  expect(device.keptAwake).toBe(true);
  await pass(40_000);
  expect(device.keptAwake).toBe(false);
});

test("leaving the app tells the server and warns the nurse, and coming back reconnects", async () => {
  const phone = await signedInPhone({ shiftHours: 8 });
  await phone.receive(urgent);
  const reopened = jest.spyOn(phone.link, "open");
  await phone.goTo("background");
  expect(phone.link.sent.at(-1)).toEqual({ type: "leaving" });
  expect([...device.notifications.values()].map(({ title }) => title)).toEqual([
    "Not receiving alerts",
  ]);
  expect([...device.looping]).toEqual([]);
  expect(reopened).not.toHaveBeenCalled();

  await phone.goTo("active");
  expect(reopened).toHaveBeenCalledWith("token-of-ana");
  expect(device.notifications.size).toBe(0);
});

test("during a voice call the app keeps running, so alerts arrive until it ends", async () => {
  const phone = await signedInPhone({ shiftHours: 8 });
  const { setInVoiceCall } = require("@/services/alerting/duty.store");
  setInVoiceCall(true);
  await phone.goTo("background");
  await phone.receive(urgent);
  expect(device.notifications.get("urgent")).toMatchObject({
    sound: "urgent.wav",
    categoryIdentifier: "accept",
  });
  await device.press("urgent", "accept");
  await pass(0);
  expect(network.posts()).toEqual(["POST /requests/a/accept"]);

  expect(phone.link.sent).not.toContainEqual({ type: "leaving" });
  setInVoiceCall(false);
  expect(phone.link.sent.at(-1)).toEqual({ type: "leaving" });
});
