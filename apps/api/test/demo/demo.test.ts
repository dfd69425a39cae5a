import { addSiteDays, siteDate } from "@nurse-call/models";
import pino from "pino";
import { withEngine } from "../../src/cli/with-engine";
import { seedDemo } from "../../src/demo/seed";
import { Simulation } from "../../src/demo/simulation";
import { startServer } from "../../src/server/server";
import { Client } from "../support/client";
import { Phone } from "../support/phone";
import { TestClock } from "../support/test-clock";
import { createTestDatabase } from "../support/test-database";

const ZONE = "Australia/Sydney";
const cleanUps = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

async function openDemo(start: string) {
  const clock = new TestClock(Date.parse(start));
  const { location, remove } = await createTestDatabase();
  cleanUps.push(remove);
  const demo = await withEngine(location, (store) =>
    seedDemo(store, { timeZone: ZONE, now: clock.now(), historyDays: 2 })
  );
  const errors = [];
  const log = pino({ level: "error" }, { write: (line) => errors.push(line) });
  const server = await startServer({
    location,
    host: "127.0.0.1",
    port: 0,
    log,
    clock,
    demoAccounts: demo.accounts,
  });
  const simulation = new Simulation(server, demo);
  cleanUps.push(
    () => expect(errors).toEqual([]),
    server.close,
    () => simulation.stop()
  );
  await simulation.start();

  const client = (token?) => new Client(() => server.url, token);
  const { demoAccounts } = await client().get("/auth/welcome");
  return {
    clock,
    async visit(name: string) {
      const account = demoAccounts.find(({ displayName }) =>
        displayName.startsWith(name)
      );
      const { token, user } = await client().post("/auth/login", account);
      return Object.assign(client(token), {
        id: user.id,
        phone: await new Phone().connect(server.url, token),
      });
    },
    /** Lets the demo run, a second at a time, until `find` has something. */
    async until(find) {
      for (let second = 0; second < 900; second++) {
        await clock.advance({ seconds: 1 });
        await client().get("/health");
        await server.idle();
        const found = await find();
        if (found) return found;
      }
      throw new Error(`It never happened: ${find}`);
    },
  };
}

test("started in a handover, the demo has a past and a roster, a call that its visitor ignores escalates, and colleagues ask for a hand and raise duress", async () => {
  const { clock, visit, until } = await openDemo("2027-01-06T15:10:00+11:00");
  const amara = await visit("Amara");
  const admin = await visit("Helen");
  const today = siteDate(clock.now(), ZONE);
  const report = await admin.get(
    `/reports?from=${addSiteDays(today, -2)}&to=${today}`
  );
  expect(report.completedCount).toBeGreaterThan(10);
  const shifts = await amara.list("/shift-assignments?scope=mine");
  expect(
    shifts.some(({ startsAt }) => Date.parse(startsAt) > clock.now())
  ).toBe(true);

  const { request } = await until(() =>
    amara.phone.framesOf("alert").find((alert) => alert.reason === "raised")
  );
  expect(["1", "2", "3", "4A", "4B"]).toContain(request.roomCode);
  const call = await until(async () => {
    const detail = await admin.get(`/requests/${request.id}`);
    return detail.state === "accepted" && detail;
  });
  expect(call.escalationLevel).toBeGreaterThanOrEqual(2);
  expect(call.assigneeId).not.toBe(amara.id);

  await until(() =>
    amara.phone
      .framesOf("alert")
      .find(({ request }) => request?.help === "hand")
  );
  const { duress } = await until(() =>
    amara.phone.framesOf("alert").find((alert) => alert.duress)
  );
  expect(duress.raisedBy).not.toBe(amara.id);
});

test("at night, simulated colleagues answer a visitor's duress, and her phone takes over again when she logs out", async () => {
  const { visit, until } = await openDemo("2027-01-06T03:00:00+11:00");
  const amara = await visit("Amara");
  const admin = await visit("Helen");
  const event = await amara.post("/duress", {});
  const answered = await until(async () => {
    const detail = await amara.get(`/duress/${event.id}`);
    return detail.state === "responding" && detail;
  });
  expect(answered.deliveredCount).toBe(10);
  const guard = (await admin.list("/users")).find(
    ({ displayName }) => displayName === "Viktor Hale"
  );
  await until(async () =>
    (await amara.get(`/duress/${event.id}`)).responderIds.includes(guard.id)
  );

  const [shift] = (await amara.list("/shift-assignments")).filter(
    ({ userId }) => userId === amara.id
  );
  await amara.post("/shift-assignments", {
    assignmentId: shift.assignmentId,
    shiftId: shift.shiftId,
  });
  await amara.post("/auth/logout");
  await until(async () =>
    (await admin.list("/shift-assignments")).some(
      ({ userId }) => userId === amara.id
    )
  );
  const call = await admin.post("/requests", {
    roomCode: "2",
    priority: "routine",
    reasonIcon: "medication",
  });
  const current = () => admin.get(`/requests/${call.id}`);
  await until(async () => (await current()).state === "completed");
  expect(await current()).toMatchObject({
    assigneeId: amara.id,
    escalationLevel: 0,
  });
});

test("the carer is first for a toilet call and says that she is there, the emergency team comes when called, and Coverage has rooms with no carer", async () => {
  const { visit, until } = await openDemo("2027-01-06T10:00:00+11:00");
  const amara = await visit("Amara");
  const admin = await visit("Helen");
  const once = ({ id }, isSo) =>
    until(async () => {
      const call = await admin.get(`/requests/${id}`);
      return isSo(call) && call;
    });
  await until(async () => (await admin.get("/coverage")).notReady.length === 0);
  expect((await admin.get("/coverage/uncovered")).shortfalls).toMatchObject([
    { roleName: "Carer", roomCodes: ["15", "16A", "16B", "17"] },
  ]);

  const toilet = await admin.post("/requests", {
    roomCode: "2",
    priority: "assistance",
    reasonIcon: "toilet",
  });
  const attended = await once(toilet, (call) => call.arrivedAt);
  expect(attended.assigneeName).toBe("Marta Silva");

  const crash = await amara.post("/requests", { help: "team", roomCode: "1" });
  await once(crash, ({ helpers }) =>
    helpers.some(({ displayName }) => displayName === "Ravi Menon")
  );
  await once(crash, ({ state }) => state === "completed");
});
