import { PASSWORD } from "../support/person";
import { Phone } from "../support/phone";
import { openWard } from "../support/ward";

const KINDS = [
  ["/call-points", "/bedside/status"],
  ["/displays", "/wall"],
];

async function withDevice(route: string, page: string) {
  const ward = await openWard();
  const { id, key } = await ward.admin.post(route, { label: "Tablet" });
  const statusOf = async (secret: string) =>
    (await ward.client(secret).send("GET", page)).status;
  const pair = (code: string) => ward.client().send("POST", "/pair", { code });
  return { ward, path: `${route}/${id}`, key, statusOf, pair };
}

describe.each(KINDS)("%s", (route, page) => {
  test("turning In use on again revives neither the lost key nor its unused link", async () => {
    const { ward, path, key, statusOf, pair } = await withDevice(route, page);
    const unused = await ward.admin.post(`${path}/pairing`);
    await ward.admin.patch(path, { active: false });
    expect(await ward.admin.refused("POST", `${path}/key`)).toMatchObject({
      status: 409,
      code: "inactive",
    });

    expect(await ward.admin.patch(path, { active: true })).toMatchObject({
      active: true,
      hasKey: false,
    });
    expect(await statusOf(key)).toBe(401);
    expect((await pair(unused.code)).status).toBe(401);

    const paired = await pair((await ward.admin.post(`${path}/pairing`)).code);
    expect(await statusOf(paired.body.key)).toBe(200);
    expect(await statusOf(key)).toBe(401);
    expect(await ward.admin.list(route)).toMatchObject([{ hasKey: true }]);
  });

  test("New key ends the old key, its socket and its unused link, and is shown once", async () => {
    const { ward, path, key, statusOf, pair } = await withDevice(route, page);
    const screen = new Phone();
    await screen.connect(ward.url, key);
    const unused = await ward.admin.post(`${path}/pairing`);
    const once = { "Idempotency-Key": crypto.randomUUID() };

    const renewed = await ward.admin.post(`${path}/key`, undefined, once);
    await screen.closed();
    expect(await statusOf(key)).toBe(401);
    expect((await pair(unused.code)).status).toBe(401);

    const repeat = await ward.admin.post(`${path}/key`, undefined, once);
    expect(repeat.key).toBeNull();
    await ward.admin.patch(path, { label: "Renamed", active: true });
    expect(await statusOf(renewed.key)).toBe(200);
    const audit = await ward.admin.list(`/audit?entityId=${renewed.id}`);
    expect(
      audit.filter(({ action }) => action === "key_replaced")
    ).toMatchObject([{ actorId: ward.admin.id }]);
  });
});

test("reactivating a person revives neither their sign-in, its ticket nor their join link", async () => {
  const ward = await openWard({ ana: "off" });
  const { ana } = ward.people;
  const invited = await ward.admin.post("/users", {
    username: "new",
    displayName: "New",
  });
  for (const { id } of [ana, invited])
    for (const active of [false, true])
      await ward.admin.patch(`/users/${id}`, { active });

  expect((await ana.refused("GET", "/auth/me")).status).toBe(401);
  expect(
    await ward.client().refused("POST", "/auth/join", {
      code: invited.joinCode,
      password: PASSWORD,
    })
  ).toMatchObject({ code: "link_spent" });
  await ward.client().post("/auth/logout", {
    signOutTicket: ana.signOutTicket,
    actions: [
      {
        idempotencyKey: crypto.randomUUID(),
        path: "/requests",
        body: { roomCode: "3", priority: "routine", reasonIcon: "drink" },
      },
    ],
  });
  expect(await ward.admin.list("/requests?scope=site")).toEqual([]);
});

describe("watching a heartbeat", () => {
  async function silentCallPoint() {
    const ward = await openWard({ lee: "lead" });
    // A notice is resent until it is acknowledged, or until it is no longer true.
    ward.people.lee.phone.acknowledges = false;
    const bedside = ward.bedside("3");
    await bedside.heartbeat();
    await ward.clock.advance({ seconds: 90 });
    await ward.expectNotice("call_point_faulty", ["lee"]);
    const path = `/call-points/${(await bedside.device()).id}`;
    const faultNotices = async () => {
      await ward.settle();
      return [...ward.people.lee.phone.sounding.values()].filter(
        ({ reason }) => reason === "call_point_faulty"
      );
    };
    expect(await faultNotices()).toHaveLength(1);
    return { ward, bedside, path, faultNotices };
  }

  test("stopped, it clears the fault and stays off through later heartbeats, and the key still calls", async () => {
    const { ward, bedside, path, faultNotices } = await silentCallPoint();
    expect(await ward.admin.patch(path, { watched: false })).toMatchObject({
      watched: false,
      faulty: false,
    });
    expect(await faultNotices()).toEqual([]);
    await bedside.heartbeat();
    await ward.clock.advance({ minutes: 10 });
    await ward.expectNotice("call_point_faulty", []);

    await ward.admin.patch(path, { watched: true });
    await ward.clock.advance({ seconds: 89 });
    await ward.expectNotice("call_point_faulty", []);
    await ward.clock.advance({ seconds: 1 });
    await ward.expectNotice("call_point_faulty", ["lee"]);

    await ward.admin.patch(path, { watched: false });
    await ward.expectAlerted(await bedside.press(), ["lee"]);
  });

  test("a rename or a new key leaves the fault, and taking it out of use ends it", async () => {
    const { ward, path, faultNotices } = await silentCallPoint();
    await ward.admin.patch(path, { label: "Bed 3", watched: true });
    expect((await ward.admin.post(`${path}/key`)).faulty).toBe(true);

    expect((await ward.admin.patch(path, { active: false })).faulty).toBe(
      false
    );
    expect(await faultNotices()).toEqual([]);
    await ward.admin.patch(path, { active: true });
    await ward.clock.advance({ minutes: 10 });
    await ward.expectNotice("call_point_faulty", []);
  });
});
