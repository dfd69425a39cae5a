import { network, pass, signedInPhone } from "@/test/phone";

const FALL = { roomCode: "4", priority: "emergency", reasonIcon: "fall" };

async function phoneWithUnsentHelp() {
  const phone = await signedInPhone();
  await phone.disconnect();
  await phone.queueAccept("a");
  await phone.queueRaise(FALL);
  phone.sendDuress();
  await pass(1_000);
  return phone;
}

test("discarding at Log out drops the calls for help, and still carries the Accept", async () => {
  const phone = await phoneWithUnsentHelp();
  phone.logOut("discard");
  network.reachable = true;
  await pass(3_000);
  expect(network.posts()).toEqual(["POST /auth/logout"]);
  expect(network.to("POST /auth/logout")[0].body.actions).toMatchObject([
    { path: "/requests/a/accept" },
  ]);
});

test("a change of server that fails discards nothing", async () => {
  await phoneWithUnsentHelp();
  const { switchServer } = require("./server-link");
  await expect(switchServer("https://other.test", "discard")).rejects.toThrow();
  expect(require("./unsent-help").unsentHelp()).toMatchObject({
    hasDuress: true,
    raises: [{ body: FALL }],
  });
});
