import { device } from "@/test/device";
import {
  everythingStored,
  hang,
  launch,
  network,
  pass,
  refusal,
  signedInPhone,
} from "@/test/phone";
import { aNurseCall, signedInAs } from "@/test/records";

const ACCEPT = "POST /requests/a/accept";
const COMPLETE = "POST /requests/a/complete";
const raise = {
  roomCode: "4",
  priority: "urgent",
  reasonIcon: "pain",
} as const;

function serverAgrees() {
  network.answer(ACCEPT, () =>
    aNurseCall("a", { version: 2, state: "accepted" })
  );
  network.answer(COMPLETE, () =>
    aNurseCall("a", { version: 3, state: "completed" })
  );
  network.answer("POST /requests", () => aNurseCall("b"));
}

describe("where React Query's defaults would lose an action", () => {
  test("1: a restart keeps the action in flight as well as the one behind it, under the same keys", async () => {
    const phone = await signedInPhone();
    void phone.queueAccept("a");
    void phone.queueComplete("a", "care_given", 1);
    await pass(0);
    expect(network.posts()).toEqual([ACCEPT]);

    serverAgrees();
    await launch();
    expect(network.posts()).toEqual([ACCEPT, ACCEPT, COMPLETE]);
    const [first, again] = network.to(ACCEPT);
    expect(again).toEqual(first);
  });

  test("2: a restored queue of several does not deadlock, and a new action goes behind it", async () => {
    const before = await signedInPhone();
    await before.disconnect();
    await before.queueAccept("a");
    await before.queueComplete("a", "care_given", 1);

    const phone = await launch();
    void phone.queueRaise(raise);
    serverAgrees();
    await phone.connect();
    await pass(2_000);
    expect(network.posts()).toEqual([ACCEPT, COMPLETE, "POST /requests"]);
    expect(phone.queued()).toEqual([]);
  });

  test.each([
    ["a 500", () => refusal(500, "internal")],
    ["a 429", () => refusal(429, "too_often")],
    ["a time-out", hang],
    [
      "a proxy's 404",
      () => ({
        ok: false,
        status: 404,
        json: () => Promise.reject(new SyntaxError()),
      }),
    ],
    ["a Wi-Fi portal's 200", () => ({ welcome: "Guest Wi-Fi" })],
  ])("3: with Wi-Fi up, %s drops nothing", async (_name, answer) => {
    const phone = await signedInPhone();
    network.answer(ACCEPT, answer);
    const result = phone.queueAccept("a");
    await pass(60_000);
    expect(await result).toEqual({ status: "queued" });
    expect(phone.queued()).toEqual(["accept"]);

    serverAgrees();
    await pass(12_000);
    expect(phone.queued()).toEqual([]);
    expect(new Set(network.to(ACCEPT).map(({ key }) => key)).size).toBe(1);
  });

  test("4: an action is on disk before any time has passed", async () => {
    const phone = await signedInPhone();
    await phone.disconnect();
    void phone.queueAccept("a");
    expect((await launch()).queued()).toEqual(["accept"]);
  });

  test("5: a cache write that was waiting at Log out never lands", async () => {
    const phone = await signedInPhone();
    phone.queryClient.setQueryData(["requests", "mine"], [aNurseCall("a")]);
    await pass(1_000);
    expect(everythingStored()).toContain("Okafor");

    phone.queryClient.setQueryData(
      ["requests", "mine"],
      [aNurseCall("a"), aNurseCall("b")]
    );
    phone.logOut();
    await pass(10_000);
    expect(everythingStored()).toBe("[]");
  });

  test("6: an upgrade a week later discards the cache and still sends the queue", async () => {
    const before = await signedInPhone();
    before.queryClient.setQueryData(["requests", "mine"], [aNurseCall("a")]);
    await before.disconnect();
    await before.queueAccept("a");
    await pass(1_000);
    device.files.set(
      "document/cache.json",
      device.files.get("document/cache.json").replace("1.0.0", "0.9.0")
    );
    jest.setSystemTime(Date.now() + 7 * 86_400_000);

    const phone = await launch();
    expect(
      phone.queryClient.getQueryData(["requests", "mine"])
    ).toBeUndefined();
    serverAgrees();
    await phone.connect();
    await pass(2_000);
    expect(network.posts()).toEqual([ACCEPT]);
  });

  test("7: retries go on in a pocket", async () => {
    const phone = await signedInPhone();
    network.answer(ACCEPT, () => refusal(503, "unavailable"));
    await phone.goTo("background");
    void phone.queueAccept("a");
    await pass(5_000);
    expect(require("@tanstack/react-query").focusManager.isFocused()).toBe(
      true
    );

    serverAgrees();
    await pass(2_000);
    expect(phone.queued()).toEqual([]);
  });

  test("8: an action that keeps failing does not hold up the refetch on reconnect", async () => {
    const phone = await signedInPhone();
    phone.queryClient.mount();
    await phone.disconnect();
    network.answer(ACCEPT, () => refusal(500, "internal"));
    await phone.queueAccept("a");
    await phone.queueComplete("a", "care_given", 1);
    const list = new (require("@tanstack/react-query").QueryObserver)(
      phone.queryClient,
      phone.nurseCallListQuery("mine")
    );
    list.subscribe(() => undefined);
    await pass(5_000);
    expect(list.getCurrentResult().fetchStatus).toBe("paused");

    network.answer("GET /requests", () => ({ items: [aNurseCall("b")] }));
    await phone.connect();
    expect(list.getCurrentResult().data).toEqual([aNurseCall("b")]);
    expect(phone.queued()).toEqual(["accept", "complete"]);
  });
});

test("online, the caller gets the server's answer, and a double tap sends once", async () => {
  const phone = await signedInPhone();
  serverAgrees();
  const [first] = await Promise.all([
    phone.queueAccept("a"),
    phone.queueAccept("a"),
  ]);
  expect(first).toMatchObject({ status: "sent", call: { state: "accepted" } });
  expect(network.posts()).toEqual([ACCEPT]);
});

test("a 409 says who took it and drops the later actions for that call only", async () => {
  const phone = await signedInPhone();
  await phone.disconnect();
  await phone.queueAccept("a");
  await phone.queueRaise(raise);
  await phone.queueComplete("a", "care_given", 1);
  serverAgrees();
  network.answer(ACCEPT, () =>
    refusal(409, "taken", { takenBy: { id: "ben", displayName: "Ben" } })
  );
  await phone.connect();
  await pass(2_000);

  expect(network.posts()).toEqual([ACCEPT, "POST /requests"]);
  expect(phone.toasts()).toEqual([
    "Taken by Ben\nYour Mark complete was not recorded.",
    "Room 4 · Pain: Your request has now been sent.",
  ]);
  expect((await launch()).queued()).toEqual([]);
});

test("a refused Raise goes back to its form, or to a toast once the form has gone", async () => {
  const phone = await signedInPhone();
  network.answer("POST /requests", () => refusal(404, "no_such_room"));
  expect(await phone.queueRaise(raise)).toMatchObject({
    status: "refused",
    error: { status: 404 },
  });
  expect(phone.toasts()).toEqual([]);

  await phone.disconnect();
  await phone.queueRaise(raise);
  await phone.connect();
  await pass(2_000);
  expect(phone.toasts()).toEqual([
    "Room 4 · Pain: Your request was not raised, and nobody has been told. Refused: no_such_room.",
  ]);
});

test("a 401 keeps the queue for the same user, and the next user never sees or sends it", async () => {
  const phone = await signedInPhone();
  network.answer(ACCEPT, () => refusal(401, "unauthorised"));
  void phone.queueAccept("a");
  await pass(0);
  expect(phone.useSession.getState()).toMatchObject({
    status: "signedOut",
    expired: true,
  });

  serverAgrees();
  phone.beginSession(signedInAs("ben"));
  await pass(5_000);
  expect(phone.queued()).toEqual([]);
  phone.logOut();
  phone.beginSession(signedInAs("ana"));
  await pass(0);
  expect(network.to(ACCEPT).map(({ token }) => token)).toEqual([
    "Bearer token-of-ana",
    "Bearer token-of-ana",
  ]);
  expect(phone.queued()).toEqual([]);
});

test("the 100th waiting action is refused, since the sign-out could not carry it", async () => {
  const phone = await signedInPhone();
  await phone.disconnect();
  for (let count = 0; count < 99; count++)
    await phone.queueAccept(`call-${count}`);
  expect(await phone.queueAccept("a")).toMatchObject({ status: "refused" });
  expect(phone.queued()).toHaveLength(99);
});

test("on a full disk an action is still sent online, and is never called queued offline", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  const phone = await signedInPhone();
  device.diskFull = true;
  serverAgrees();
  expect(await phone.queueAccept("a")).toMatchObject({ status: "sent" });
  await phone.disconnect();
  expect(await phone.queueComplete("a", "care_given", 1)).toMatchObject({
    status: "refused",
  });
});

test("on a full disk an action whose one try fails is refused, and is not shown as queued", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  const phone = await signedInPhone();
  device.diskFull = true;
  network.answer(ACCEPT, () => refusal(503, "database_unavailable"));
  expect(await phone.queueAccept("a")).toMatchObject({ status: "refused" });
  expect(phone.queued()).toEqual([]);
});

test("what a closed tab left on the disk is sent when the link returns", async () => {
  const phone = await signedInPhone();
  await phone.disconnect();
  const { savedQueueOf } = require("./queue.store");
  const body = { tappedAt: new Date().toISOString() };
  savedQueueOf(signedInAs("ana").user.id).write([
    { kind: "accept", idempotencyKey: "left", callId: "a", body },
  ]);
  serverAgrees();
  await phone.connect();
  expect(network.to(ACCEPT).map(({ key }) => key)).toEqual(["left"]);
  expect(phone.queued()).toEqual([]);
});

test("a Complete carries the presses that were seen, and one stored by 0.1.0 is sent as it was", async () => {
  const before = await signedInPhone();
  const body = {
    outcomeCode: "care_given",
    tappedAt: new Date().toISOString(),
  };
  require("./queue.store")
    .savedQueueOf(signedInAs("ana").user.id)
    .write([{ kind: "complete", idempotencyKey: "old", callId: "a", body }]);
  await before.disconnect();

  serverAgrees();
  const phone = await launch();
  await phone.connect();
  await pass(2_000);
  await phone.queueComplete("a", "care_given", 2);
  expect(network.to(COMPLETE).map((sent) => sent.body)).toEqual([
    body,
    expect.objectContaining({ pressCount: 2 }),
  ]);
});

test("more refusals than fit on the screen are each shown in turn", async () => {
  const phone = await signedInPhone();
  const rooms = ["1", "2", "3", "4", "5"];
  phone.queryClient.setQueryData(
    ["requests", "mine"],
    rooms.map((roomCode) => aNurseCall(roomCode, { roomCode }))
  );
  await phone.disconnect();
  for (const id of rooms) {
    await phone.queueAccept(id);
    network.answer(`POST /requests/${id}/accept`, () =>
      refusal(409, "taken", { takenBy: { id: "ben", displayName: "Ben" } })
    );
  }
  await phone.connect();
  await pass(2_000);
  const taken = rooms.map((code) => `Room ${code} · Pain: Taken by Ben`);
  expect(phone.toasts()).toEqual(taken.slice(0, 3));
  await pass(10_000);
  expect(phone.toasts()).toEqual(taken.slice(3));
});
