import { device } from "@/test/device";
import {
  hang,
  launch,
  network,
  pass,
  refusal,
  signedInPhone,
} from "@/test/phone";
import { aNurseCall, aDuress, anAlert } from "@/test/records";

const RAISE = "POST /duress";
const CANCEL = "POST /duress/duress-of-ana/cancel";
const mine = aDuress("ana");
const serverHasIt = () =>
  network.answer("GET /duress", () => ({ items: [aDuress("ben"), mine] }));

test("it is tried every 3 s under one key, past a stuck queue, also after a restart", async () => {
  const before = await signedInPhone();
  void before.queueAccept("a");
  before.sendDuress({ roomId: "room" });
  await pass(6_000);
  expect(network.to(RAISE)).toHaveLength(3);
  expect(before.lane().failing).toBe(true);

  network.answer(RAISE, () => mine);
  const phone = await launch();
  expect(phone.lane()).toMatchObject({
    pending: null,
    event: mine,
    failing: false,
  });
  await pass(30_000);
  expect(network.to(RAISE)).toHaveLength(4);
  expect(new Set(network.to(RAISE).map(({ key }) => key)).size).toBe(1);
});

test("an unsent press and an event that 0.1.0 stored still open, and the press goes as it was", async () => {
  await signedInPhone();
  const pending = {
    idempotencyKey: "5b0c7a52-6f0e-4b53-9d53-0d1c7c1f4a10",
    tappedAt: Date.parse("2027-01-06T08:00:00.000Z"),
    holdEndsAt: Date.parse("2027-01-06T08:00:00.000Z"),
    place: { roomId: "room" },
    withdrawn: false,
    eventId: null,
  };
  const event = { ...mine, pressedAt: undefined };
  device.files.set(
    "document/duress.ana.json",
    JSON.stringify({ pending, event })
  );
  const upgraded = await launch();
  expect(upgraded.lane()).toMatchObject({ pending, event: mine });
  const [{ key, body }] = network.to(RAISE);
  expect([key, body]).toEqual([
    pending.idempotencyKey,
    { roomId: "room", holdSec: 0, tappedAt: "2027-01-06T08:00:00.000Z" },
  ]);
});

test.each([
  [0, 5],
  [2_000, 3],
  [20_000, 0],
])(
  "after %i ms offline, %i s of the countdown are left to hold",
  async (offlineMs, holdSec) => {
    const phone = await signedInPhone();
    await phone.disconnect();
    phone.sendDuress({ holdSec: 5 });
    expect(phone.lane().failing).toBe(true);
    await pass(offlineMs);
    network.answer(RAISE, () => mine);
    await phone.connect();
    expect(network.to(RAISE).map(({ body }) => body.holdSec)).toEqual([
      holdSec,
    ]);
  }
);

test("a room chosen while unsent goes with the raise", async () => {
  const phone = await signedInPhone();
  await phone.disconnect();
  phone.sendDuress({ holdSec: 5 });
  phone.amendDuress({ roomId: "room" });
  await pass(0);
  network.answer(RAISE, () => mine);
  await phone.connect();
  expect(network.posts()).toEqual([RAISE]);
  expect(network.to(RAISE)[0].body.roomId).toBe("room");
});

test("when the first try arrived and its answer was lost, the new room follows as a correction", async () => {
  const phone = await signedInPhone();
  phone.sendDuress({ holdSec: 5 });
  await pass(0);
  serverHasIt();
  network.answer(RAISE, () => refusal(409, "key_reused"));
  network.answer("POST /duress/duress-of-ana/location", () => ({
    ...mine,
    version: 2,
    roomId: "room",
  }));
  phone.amendDuress({ roomId: "room" });
  await pass(0);
  expect(phone.lane()).toMatchObject({
    pending: null,
    event: { roomId: "room" },
  });
});

test("a room that the server refuses is dropped, and the call for help goes without it", async () => {
  const phone = await signedInPhone();
  network.answer(RAISE, ({ body }) =>
    body.roomId ? refusal(404, "not_found") : mine
  );
  phone.sendDuress({ roomId: "gone" });
  await pass(0);
  expect(phone.lane()).toMatchObject({ pending: null, event: mine });
});

describe("a cancel", () => {
  test("of a press that never arrived sends nothing", async () => {
    const phone = await signedInPhone();
    await phone.disconnect();
    phone.sendDuress({ holdSec: 5 });
    phone.withdrawDuress();
    await pass(10_000);
    await phone.connect();
    expect(network.posts()).toEqual([]);
    expect(phone.lane()).toMatchObject({
      pending: null,
      event: null,
      tooLate: false,
    });
  });

  test("that races a slow answer waits for it", async () => {
    const phone = await signedInPhone();
    network.answer(
      RAISE,
      () => new Promise((resolve) => setTimeout(resolve, 1_000, mine))
    );
    network.answer(CANCEL, () => ({ ...mine, version: 2, state: "cancelled" }));
    phone.sendDuress({ holdSec: 5 });
    phone.withdrawDuress();
    await pass(1_000);
    expect(network.posts()).toEqual([RAISE, CANCEL]);
    expect(phone.lane()).toMatchObject({ pending: null, event: null });
  });

  test("whose raise arrived with no answer goes as soon as the socket shows the event", async () => {
    const phone = await signedInPhone();
    network.answer(RAISE, hang);
    network.answer(CANCEL, () => ({ ...mine, version: 2, state: "cancelled" }));
    phone.sendDuress({ holdSec: 5 });
    await phone.receive({ type: "duress.changed", duress: mine });
    phone.withdrawDuress();
    await pass(0);
    expect(phone.lane()).toMatchObject({ pending: null, event: null });
  });

  test("that comes after the alert went out says so, and the event stands", async () => {
    const phone = await signedInPhone();
    phone.sendDuress({ holdSec: 5 });
    await pass(0);
    await phone.disconnect();
    phone.withdrawDuress();
    await pass(20_000);
    serverHasIt();
    network.answer(CANCEL, () => refusal(400, "invalid"));
    await phone.connect();
    expect(phone.lane()).toMatchObject({
      pending: null,
      event: mine,
      tooLate: true,
    });
  });
});

test("nothing sounds or is acknowledged on the raiser's phone until the event ends", async () => {
  const phone = await signedInPhone();
  await phone.receive(anAlert("before", { request: aNurseCall("a") }));
  network.answer(RAISE, () => mine);
  phone.sendDuress();
  expect([...device.looping]).toEqual([]);
  await phone.receive(
    anAlert("during", { request: aNurseCall("b", { priority: "emergency" }) })
  );
  expect([...device.looping]).toEqual([]);
  expect(phone.acks()).toEqual(["before"]);

  await phone.receive({
    type: "duress.changed",
    duress: { ...mine, version: 2, state: "resolved" },
  });
  expect([...device.looping]).toEqual(["emergency"]);
  expect(phone.acks()).toEqual(["before", "during"]);
});

test("an event that ended while the phone was away no longer silences it", async () => {
  const phone = await signedInPhone();
  network.answer(RAISE, () => mine);
  phone.sendDuress();
  await pass(0);
  await phone.disconnect();
  await phone.connect(anAlert("waiting", { request: aNurseCall("a") }));
  expect([...device.looping]).toEqual(["urgent"]);
});

test("a refused token does not stop it: the sign-out ticket carries it", async () => {
  const phone = await signedInPhone();
  network.answer(RAISE, () => refusal(401, "unauthorised"));
  phone.sendDuress({ holdSec: 5 });
  await pass(0);
  expect(network.to("POST /auth/logout")[0].body).toMatchObject({
    signOutTicket: "ticket-of-ana",
    actions: [
      {
        path: "/duress",
        idempotencyKey: network.to(RAISE)[0].key,
        body: { holdSec: 0 },
      },
    ],
  });
});
