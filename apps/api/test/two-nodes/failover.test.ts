import { startFaultProxy } from "../../../../e2e/support/fault-proxy";
import { moveToProcess } from "../support/cli-process";
import { Client } from "../support/client";
import { Ledger } from "../support/ledger";
import {
  escalatedLevels,
  freezeHoldingLock,
  keepConnected,
  startNodePair,
  untilSounding,
} from "../support/node-pair";
import { startPostgres } from "../support/postgres-cluster";
import { until } from "../support/until";
import { openWard } from "../support/ward";
import { withProcesses } from "../support/with-processes";

withProcesses();

let phones: AbortController;
beforeEach(() => (phones = new AbortController()));
afterEach(() => phones.abort());

/** Ana's phone prefers the first node and Ben's the second. Routine calls escalate every second. */
async function openPair(clusterUrl?: string) {
  const ward = await openWard(
    { ana: "1-4", ben: "5-8", cal: "float", dee: "float" },
    { flowing: true, strict: false, unconnected: true, clusterUrl }
  );
  await ward.configure({ escalateAfterSec: { routine: 1 } });
  const nodes = await startNodePair(ward);
  await keepConnected(ward.people.ana, nodes, phones.signal);
  await keepConnected(ward.people.ben, nodes.toReversed(), phones.signal);
  const { cal, dee } = ward.people;
  return { ward, nodes, ledger: new Ledger([cal, dee]) };
}

const atLevel = (level) => (alert) => alert.request.escalationLevel >= level;
const isHealthy = async ({ client }) =>
  (await client.send("GET", "/health")).status === 200;

test.each([
  ["took the call", 0],
  ["did not take the call", 1],
])(
  "killing the node that %s mid-escalation loses nothing and fires no level twice",
  async (_, doomed) => {
    const { ward, nodes, ledger } = await openPair();
    const { ana, ben } = ward.people;
    const call = await ward.bedside("6").press("routine");
    let isKilled = false;
    const writing = ledger.write(() => isKilled);
    await untilSounding(ben, call, atLevel(1));

    await nodes[doomed].stop("SIGKILL");
    isKilled = true;
    await writing;
    ward.server.url = nodes[1 - doomed].url;
    const emergency = await ward.bedside(["2", "7"][doomed]).press("emergency");
    await untilSounding([ana, ben][doomed], emergency);
    await untilSounding(ana, call, atLevel(3));
    await untilSounding(ben, call, atLevel(3));

    await ledger.write(() => true);
    expect(escalatedLevels(await ana.get(`/requests/${call.id}`))).toEqual([
      1, 2, 3,
    ]);
    await ledger.verify(ward.database.location);
  }
);

test("a frozen node gives up the site's lock and its users' presence, and catches up when it thaws", async () => {
  const { ward, nodes } = await openPair();
  const { ana, ben } = ward.people;
  const [frozen, live] = nodes;
  const viaLive = new Client(() => live.url, ben.token);
  const isAnaReachable = async () =>
    (await viaLive.get("/contacts")).people.find(({ id }) => id === ana.id)
      .reachable;
  await until("Ana is seen", isAnaReachable);

  const raise = { roomCode: "2", priority: "emergency", reasonIcon: "fall" };
  const { outcome } = await freezeHoldingLock(ward, frozen, () =>
    ana.send("POST", "/requests", raise)
  );
  const call = await viaLive.post("/requests", raise);
  await until("Ana's lease lapses", async () => !(await isAnaReachable()));

  frozen.signal("SIGCONT");
  expect([201, 503]).toContain((await outcome).status);
  await untilSounding(ana, call);
  await until("Ana is seen again", isAnaReachable);
  await until("the thawed node is healthy", () => isHealthy(frozen));
});

test("when PostgreSQL crashes under both nodes, they say so, lose nothing and resume unaided", async () => {
  const postgres = await startPostgres();
  try {
    const { ward, nodes, ledger } = await openPair(postgres.url);
    const { ana, ben } = ward.people;
    const call = await ward.bedside("6").press("routine");
    const writing = ledger.write();
    await untilSounding(ben, call, atLevel(1));

    await postgres.stop("immediate");
    await writing;
    for (const node of nodes)
      await until("/health fails", async () => !(await isHealthy(node)));
    await until(
      "the phones know",
      () => !ana.phone.isConnected && !ben.phone.isConnected
    );
    expect(await ana.refused("POST", "/duress")).toMatchObject({
      status: 503,
      code: "database_unavailable",
    });

    await postgres.start();
    await untilSounding(ana, call, atLevel(3));
    await untilSounding(ben, call, atLevel(3));
    for (const node of nodes)
      await until("/health passes", () => isHealthy(node));
    await ledger.write(() => true);
    expect(escalatedLevels(await ana.get(`/requests/${call.id}`))).toEqual([
      1, 2, 3,
    ]);
    await ledger.verify(ward.database.location);
    phones.abort();
    await ward.close();
  } finally {
    await postgres.remove();
  }
});

test("when the database goes silent, a node drops its sockets and fails the write that was waiting, then resumes", async () => {
  const ward = await openWard(
    { ana: "1-4" },
    { flowing: true, strict: false, unconnected: true }
  );
  const { ana } = ward.people;
  const database = new URL(ward.database.databaseUrl);
  const proxy = await startFaultProxy({
    server: { port: Number(database.port || 5432) },
  });
  database.host = new URL(proxy.ward.url).host;
  const node = await moveToProcess(ward, { DATABASE_URL: database.href });
  await keepConnected(ana, [node], phones.signal);

  proxy.goSilent();
  const refusal = ana.refused("POST", "/duress");
  await ana.phone.closed();
  expect(await refusal).toMatchObject({ code: "database_unavailable" });

  proxy.mend();
  await until("the node is healthy", () => isHealthy(node));
  await untilSounding(ana, await ward.bedside("3").press());
  proxy.close();
});
