import { device } from "@/test/device";
import { launch, network, pass, refusal, signedInPhone } from "@/test/phone";
import { aNurseCall, anAlert } from "@/test/records";

const person = (id: string) => ({ id, displayName: id });
const ROOM = { id: "room", code: "3" };
const call = aNurseCall("a");
const bensTeam = aNurseCall("a", {
  priority: "emergency",
  state: "accepted",
  assigneeId: "Cat",
  help: "team",
  helpAskedBy: person("Ben"),
  helpers: [person("Cat")],
});
const summons = anAlert("team", { request: bensTeam });

describe("asking", () => {
  test("it overtakes an action that is stuck, and outlives that one's refusal", async () => {
    const phone = await signedInPhone();
    let refuse = () => {};
    network.answer(
      "POST /requests/a/accept",
      () =>
        new Promise(
          (resolve) => (refuse = () => resolve(refusal(409, "taken")))
        )
    );
    void phone.queueAccept("a");
    void phone.queueHelpOn(call, "team");
    await pass(0);
    expect(network.to("POST /requests/a/help")).toHaveLength(1);
    refuse();
    await pass(0);
    expect(phone.queued()).toEqual(["help"]);
  });

  test("offline, a second tap is the same call, the team can follow a hand, and both outlive a restart", async () => {
    const phone = await signedInPhone();
    await phone.disconnect();
    for (const kind of ["hand", "hand", "team"] as const) {
      await phone.queueHelpOn(call, kind);
    }
    await phone.queueHelpIn(ROOM, "hand");
    await phone.queueHelpIn(ROOM, "hand");

    network.answer("POST /requests/a/help", () => call);
    network.answer("POST /requests", () => aNurseCall("b"));
    const restarted = await launch();
    await restarted.connect();
    await pass(2_000);
    const sent = network.sent.filter(({ route }) =>
      route.startsWith("POST /requests")
    );
    expect(sent.map(({ body }) => body)).toMatchObject([
      { kind: "hand" },
      { kind: "team" },
      { help: "hand", roomId: "room" },
    ]);
    expect(restarted.toasts()).toContain(
      "Room 3 · Need a hand: Your request has now been sent."
    );
  });

  test("completing the call drops the help that was never sent", async () => {
    const phone = await signedInPhone();
    await phone.disconnect();
    await phone.queueHelpOn(call, "team");
    await phone.queueComplete("a", "care_given", 1);
    expect(phone.queued()).toEqual(["complete"]);
  });

  test.each([
    ["sendLater", ["/requests/a/help"]],
    ["discard", []],
  ] as const)("Log out counts it, and obeys %s", async (choice, paths) => {
    const phone = await signedInPhone();
    await phone.disconnect();
    await phone.queueHelpOn(call, "hand");
    expect(
      require("@/services/accounts/unsent-help").unsentHelp().isEmpty
    ).toBe(false);
    phone.logOut(choice);
    network.reachable = true;
    await pass(3_000);
    const [{ body }] = network.to("POST /auth/logout");
    expect(body.actions.map(({ path }) => path)).toEqual(paths);
  });
});

test("a call that another role answers first is listed without a sound", async () => {
  network.answer("GET /requests", () => ({ items: [] }));
  const phone = await signedInPhone();
  const list = phone.nurseCallListQuery("mine");
  await phone.queryClient.fetchQuery(list);
  await phone.receive({ type: "request.changed", listed: true, request: call });
  expect(phone.queryClient.getQueryData(list.queryKey)).toEqual([call]);
  expect([...device.looping, ...device.chimes]).toEqual([]);
});

describe("being called", () => {
  test("the team's tone is not duress's, and goes on until she answers for herself", async () => {
    const phone = await signedInPhone();
    await phone.receive(summons, {
      type: "request.changed",
      listed: true,
      request: { ...bensTeam, version: 2, helpers: ["Cat", "Doc"].map(person) },
    });
    expect([...device.looping]).toEqual(["emergency"]);
    void phone.queueJoin("a");
    expect([...device.looping]).toEqual([]);
  });

  test.each(["queueArrive", "queueComplete"] as const)(
    "an unsent %s does not silence a colleague who asks afterwards",
    async (queue) => {
      const phone = await signedInPhone();
      void phone[queue]("a", "care_given", 1);
      await phone.receive({
        ...summons,
        request: { ...bensTeam, awaitsHelp: true },
      });
      expect([...device.looping]).toEqual(["emergency"]);
    }
  );

  test.each(["join", "decline"])(
    "%s works from the lock screen",
    async (id) => {
      const phone = await signedInPhone({ shiftHours: 8 });
      await phone.goTo("background");
      await phone.receive(summons);
      const notification = device.notifications.get("team");
      expect(notification).toMatchObject({
        title: "Emergency team: Room 12A, Ward B",
        body: "Ben needs the emergency team",
        android: {
          channelId: "emergency",
          actions: [{ title: "I'm coming" }, { title: "Can't attend" }],
        },
      });
      network.answer(`POST /requests/a/${id}`, () => bensTeam);
      await device.press("team", id);
      await pass(0);
      expect(network.to(`POST /requests/a/${id}`)).toHaveLength(1);
      expect([device.notifications.size, device.looping.size]).toEqual([0, 0]);
    }
  );
});
