import {
  everythingStored,
  launch,
  network,
  pass,
  refusal,
  signedInPhone,
} from "@/test/phone";
import { aDuress, signedInAs } from "@/test/records";

const RAISE = "POST /duress";
const mine = aDuress("ana");

/** As after a restore: the server knows neither her token nor her ticket, and still answers 204 to the ticket. */
async function pressWithRefusedToken() {
  const phone = await signedInPhone();
  network.answer(RAISE, () => refusal(401, "unauthorised"));
  phone.sendDuress({ holdSec: 5, roomId: "room" });
  await pass(0);
  network.answer(RAISE, () => mine);
  return phone;
}

test("Sign-in says so, and her next sign-in sends exactly what the ticket carried, also after a restart", async () => {
  const before = await pressWithRefusedToken();
  expect(before.useSession.getState()).toMatchObject({
    status: "signedOut",
    hasUnsentDuress: true,
  });

  const phone = await launch();
  phone.beginSession(signedInAs("ana"));
  await pass(0);
  const [first, again] = network.to(RAISE);
  expect(again.key).toBe(first.key);
  expect(network.to("POST /auth/logout")[0].body.actions).toEqual([
    { path: "/duress", idempotencyKey: again.key, body: again.body },
  ]);
  expect(phone.lane()).toMatchObject({ pending: null, event: mine });
});

test("it never goes in the next person's name", async () => {
  const phone = await pressWithRefusedToken();
  phone.beginSession(signedInAs("ben"));
  await pass(10_000);
  expect(network.to(RAISE)).toHaveLength(1);
  expect(phone.lane().pending).toBeNull();
  expect(phone.useSession.getState().hasUnsentDuress).toBe(false);
});

test("an hour later it alarms nobody, and she is told", async () => {
  const phone = await pressWithRefusedToken();
  await pass(3_600_000);
  phone.beginSession(signedInAs("ana"));
  await pass(0);
  expect(network.to(RAISE)).toHaveLength(1);
  expect(phone.toasts()).toEqual([
    "Your earlier duress alert may not have been sent. Press Duress if you still need help.",
  ]);
  expect(everythingStored()).not.toContain("duress.ana");
});

test("a press that she had cancelled is not kept", async () => {
  const phone = await signedInPhone();
  network.answer(RAISE, () => refusal(401, "unauthorised"));
  phone.sendDuress({ holdSec: 5 });
  phone.withdrawDuress();
  await pass(0);
  expect(phone.useSession.getState()).toMatchObject({
    status: "signedOut",
    hasUnsentDuress: false,
  });
  expect(everythingStored()).not.toContain("duress.ana");
});
