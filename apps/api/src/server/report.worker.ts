import { parentPort, workerData } from "node:worker_threads";
import { openDatabase, type DatabaseLocation } from "../db/database";
import { reportJobs } from "../services/reports/report-jobs";
import type { Answer, Order } from "./report-thread";

// A connection that fails while idle is replaced, and one that fails in use fails its job.
const database = openDatabase(workerData as DatabaseLocation, () => undefined, {
  readonly: true,
});

async function obey(order: Order): Promise<void> {
  if (order === "close") {
    await database.db.destroy();
    return parentPort?.close();
  }
  const answer: Answer = await reportJobs[order.job](
    database,
    order.input as never
  ).then(
    (output) => ({ output }),
    // Only a plain Error crosses between threads whole.
    (error: unknown) => ({ failure: new Error(String(error)) })
  );
  parentPort?.postMessage(answer);
}

parentPort?.on("message", (order: Order) => void obey(order));
