import { setTimeout as wait } from "node:timers/promises";
import pg from "pg";
import { moveToProcess, serveStoreOf } from "./cli-process";
import { subjectOf } from "./phone";
import { until } from "./until";

/** Two real processes in place of a ward's own server. The ward's people call the first. */
export async function startNodePair(ward) {
  const first = await moveToProcess(ward);
  return [first, await serveStoreOf(ward)];
}

/** Connects a phone to the first node that takes it, and again whenever it is dropped, as behind a balancer. */
export async function keepConnected(person, nodes, stopped: AbortSignal) {
  const { phone, token } = person;
  const connect = async () => {
    for (const { url } of nodes)
      if (!phone.isConnected && !stopped.aborted)
        await phone.connect(url, token).catch(() => {});
  };
  await connect();
  void (async () => {
    while (!stopped.aborted) {
      await phone.closed();
      await wait(100);
      await connect();
    }
  })();
}

export function untilSounding(
  { phone, username },
  subject,
  isReady = () => true
) {
  return until(`it sounds for ${username}`, () =>
    [...phone.sounding.values()].find(
      (alert) => subjectOf(alert) === subject.id && isReady(alert)
    )
  );
}

/** Stops a node's process in the middle of a write, while it holds the site's lock. */
export async function freezeHoldingLock(
  ward,
  node,
  write: () => Promise<unknown>
) {
  const holder = new pg.Client(ward.database.databaseUrl);
  await holder.connect();
  await holder.query("begin; select from sites for no key update");
  const outcome = write();
  await until("the node waits for the lock", async () => {
    const { rowCount } = await holder.query(
      "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))"
    );
    return rowCount;
  });
  node.signal("SIGSTOP");
  await holder.query("commit");
  await holder.end();
  return { outcome };
}

export function escalatedLevels({ timeline }) {
  return timeline
    .filter(({ action }) => action === "escalated")
    .map(({ details }) => details.level);
}
