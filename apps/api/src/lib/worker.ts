import { createRequire } from "node:module";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { Worker, type WorkerOptions } from "node:worker_threads";

/** Starts a `*.worker.ts`. The build puts it beside the bundle, and from source tsx compiles it. */
export function startWorker(source: URL, options: WorkerOptions): Worker {
  const file = fileURLToPath(source);
  if (!import.meta.url.endsWith(".ts"))
    return new Worker(new URL(`${basename(file, ".ts")}.js`, source), options);

  const modules = [createRequire(source).resolve("tsx/cjs"), file];
  const script = modules.map((path) => `require(${JSON.stringify(path)});`);
  return new Worker(script.join(""), { ...options, eval: true, execArgv: [] });
}
