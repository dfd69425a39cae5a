import { Mutex } from "async-mutex";
import { once } from "node:events";
import type { Worker } from "node:worker_threads";
import type { DatabaseLocation } from "../db/database";
import { startWorker } from "../lib/worker";
import { conflict } from "../rules/refusal";
import type {
  JobInput,
  JobOutput,
  ReportJob,
  ReportLane,
} from "../services/reports/report-jobs";

export type Order = { job: ReportJob; input: unknown } | "close";
export type Answer = { output: unknown } | { failure: Error };

/** A thread with one database connection of its own, started by its first job at the latest. */
class ReportThread implements ReportLane {
  readonly #turn = new Mutex();
  #worker?: Worker;
  #closed = false;

  constructor(private readonly location: DatabaseLocation) {}

  run<Job extends ReportJob>(
    job: Job,
    input: JobInput<Job>,
    signal: AbortSignal
  ): Promise<JobOutput<Job>> {
    return this.#turn.runExclusive(async () => {
      if (signal.aborted || this.#closed)
        throw conflict("abandoned", "request.report_stopped");
      const worker = this.warmUp();
      worker.postMessage({ job, input } satisfies Order);
      const [answer] = (await once(worker, "message")) as [Answer];
      if ("failure" in answer) throw answer.failure;
      return answer.output as JobOutput<Job>;
    });
  }

  warmUp(): Worker {
    return (this.#worker ??= this.#start());
  }

  close(): Promise<void> {
    this.#closed = true;
    return this.#turn.runExclusive(async () => {
      if (!this.#worker) return;
      this.#worker.postMessage("close" satisfies Order);
      await once(this.#worker, "exit");
    });
  }

  #start(): Worker {
    const source = new URL("./report.worker.ts", import.meta.url);
    return startWorker(source, {
      workerData: this.location,
      // Left alone, a long export fills the heap with tens of megabytes of garbage.
      resourceLimits: {
        maxYoungGenerationSizeMb: 3,
        maxOldGenerationSizeMb: 128,
      },
      // The job in hand gets the error, and the next one starts a new thread.
    }).on("error", () => (this.#worker = undefined));
  }
}

export function openReportLanes(location: DatabaseLocation) {
  const quick = new ReportThread(location);
  const slow = new ReportThread(location);
  return {
    quick,
    slow,
    close: () => Promise.all([quick.close(), slow.close()]),
  };
}
