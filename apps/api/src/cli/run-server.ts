import { once } from "node:events";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import { createLogger } from "../lib/log";
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from "../server/server";

/** The build puts both web apps beside the bundle. */
const WEB_ROOT = dirname(fileURLToPath(import.meta.url));
const STOP_WITHIN_MS = 15_000;

type Stop = () => void | Promise<void>;

/** Serves until the process is told to stop. What `onReady` returns runs before the server closes. */
export async function serveUntilStopped(
  options: Omit<ServerOptions, "log" | "webRoot">,
  onReady: (server: RunningServer) => Promise<Stop | undefined>
): Promise<void> {
  const log = createLogger(process.env.NURSE_CALL_LOG_LEVEL);
  const stopping = new AbortController();
  const stopped = once(stopping.signal, "abort");
  // Under npm, Ctrl-C arrives twice, so a repeat must not cut the shutdown short.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => stopping.abort());
  process.on("uncaughtException", (error) => {
    log.fatal({ err: error }, "The server crashed");
    process.exit(1);
  });

  const server = await startServer({
    ...options,
    log,
    webRoot: WEB_ROOT,
    warmsReports: true,
  });
  try {
    log.info({ url: server.url, store: options.location.dialect }, "Serving");
    const stop = await onReady(server);
    await stopped;
    setTimeout(() => {
      log.error("The server did not stop in time");
      process.exit(1);
    }, STOP_WITHIN_MS).unref();
    await stop?.();
  } finally {
    await server.close();
    log.info("Stopped");
  }
}
