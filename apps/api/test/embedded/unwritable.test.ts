import { sql } from "kysely";
import { StoreHealth } from "../../src/services/operations/health.service";
import { fillDisk } from "../support/full-disk";
import { Phone } from "../support/phone";
import { until } from "../support/until";
import { openWard } from "../support/ward";

const TOLD_WITHIN_MS = 10_000;

async function makeReadOnly(ward) {
  const { db } = ward.server.engine;
  await sql`pragma query_only = on`.execute(db);
  return async () => {
    await sql`pragma query_only = off`.execute(db);
    ward.errors.length = 0;
  };
}

function untilTold(phones: Phone[], takingCalls: boolean) {
  return until(`each is told that takingCalls is ${takingCalls}`, () =>
    phones.every(
      ({ frames }) =>
        frames.findLast((frame) => "takingCalls" in frame).takingCalls ===
        takingCalls
    )
  );
}

test.each([
  ["full", fillDisk],
  ["read-only", makeReadOnly],
])(
  "with nobody pressing anything, every socket hears within 10 s that the store is %s, and when it is mended",
  async (_fault, breakStore) => {
    const ward = await openWard({ ana: "1-4", ben: "5-8" });
    const { ana, ben } = ward.people;
    const { key } = await ward.bedside("3").device();
    const bedside = await new Phone().connect(ward.url, key);
    await ben.disconnect();
    await ward.settle();

    const mend = await breakStore(ward);
    const brokenAt = performance.now();
    await untilTold([ana.phone, bedside], false);
    expect(performance.now() - brokenAt).toBeLessThan(TOLD_WITHIN_MS);
    await ben.connect();
    expect(ben.phone.framesOf("ready").at(-1).takingCalls).toBe(false);

    await mend();
    await untilTold([ana.phone, ben.phone, bedside], true);
    await ward.expectAlerted(await ward.bedside("3").press(), ["ana"]);
  }
);

test("a read-only store can still be read once the roster in memory is too old", async () => {
  const ward = await openWard({ ana: "1-4" });
  await ward.clock.advance({ minutes: 1 });
  const mend = await makeReadOnly(ward);
  ward.clock.jumpTo(Date.parse(ward.timeIn({ hours: 7 })));
  expect(await ward.people.ana.list("/requests")).toEqual([]);
  await ward.settle();
  await mend();
});

test("a call point whose heartbeats could not be stored is not reported as silent", async () => {
  const ward = await openWard({ lee: "lead" });
  await ward.bedside("3").heartbeat();
  await ward.settle();
  const makeRoom = await fillDisk(ward);
  await untilTold([ward.people.lee.phone], false);
  ward.clock.jumpTo(Date.parse(ward.timeIn({ minutes: 10 })));
  await ward.settle();
  await makeRoom();
  await ward.clock.advance({ seconds: 5 });
  await ward.expectNotice("call_point_faulty", []);
  await ward.clock.advance({ minutes: 10 });
  await ward.expectNotice("call_point_faulty", ["lee"]);
});

test("probes do not grow the store", async () => {
  const ward = await openWard();
  const { engine } = ward.server;
  const pages = async () =>
    (await sql`pragma page_count`.execute(engine.db)).rows;
  const health = new StoreHealth(engine);
  const before = await pages();
  for (let probe = 0; probe < 300; probe++) await health.review();
  expect(health.isTakingCalls).toBe(true);
  expect(await pages()).toEqual(before);
});
