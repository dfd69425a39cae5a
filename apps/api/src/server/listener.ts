import { getRequestListener, type HttpBindings } from "@hono/node-server";
import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import {
  createServer as createTlsServer,
  Server as TlsServer,
} from "node:https";
import { isIPv6, type AddressInfo } from "node:net";
import type { Duplex } from "node:stream";
import { setTimeout as wait } from "node:timers/promises";

const FINISH_WITHIN_MS = 5000;

const TIMEOUTS = {
  // Android keeps an idle connection for 5 minutes. If we closed first, a tap could be sent into it.
  keepAliveTimeout: 310_000,
  headersTimeout: 30_000,
  // Time for a voicemail or a spreadsheet over poor Wi-Fi.
  requestTimeout: 120_000,
  // Finds the phones that walked out of range.
  keepAlive: true,
  keepAliveInitialDelay: 60_000,
};

// Every phone reconnects at once after a restart.
const BACKLOG = 4096;

export interface Credentials {
  cert: string;
  key: string;
}

interface Handlers {
  fetch: (
    request: Request,
    bindings: HttpBindings
  ) => Response | Promise<Response>;
  upgrade: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
}

export function originOf(isTls: boolean, host: string, port: number): string {
  return `${isTls ? "https" : "http"}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** The listening port, with or without TLS. */
export class Listener {
  readonly #server;
  readonly #inFlight = new Set<Promise<unknown>>();

  constructor({ fetch, upgrade }: Handlers, credentials?: Credentials) {
    this.#server = credentials
      ? createTlsServer({ ...TIMEOUTS, ...credentials })
      : createServer(TIMEOUTS);
    const answer = getRequestListener((request, bindings) =>
      fetch(request, bindings as HttpBindings)
    );
    this.#server.on("upgrade", upgrade).on("request", (incoming, outgoing) => {
      // A caller who keeps a connection busy must not keep a closing server alive.
      if (!this.#server.listening) outgoing.setHeader("Connection", "close");
      const sent = new Promise((resolve) => outgoing.once("close", resolve));
      const work: Promise<unknown> = Promise.allSettled([
        answer(incoming, outgoing),
        sent,
      ]).then(() => this.#inFlight.delete(work));
      this.#inFlight.add(work);
    });
  }

  async listen(host: string, port: number): Promise<number> {
    this.#server.listen({ host, port, backlog: BACKLOG });
    await once(this.#server, "listening").catch((cause: unknown) => {
      throw new Error(`The server cannot listen on ${host}, port ${port}.`, {
        cause,
      });
    });
    return (this.#server.address() as AddressInfo).port;
  }

  /** New connections get the new certificate. Those that are open carry on. */
  renew(credentials: Credentials): void {
    if (this.#server instanceof TlsServer)
      this.#server.setSecureContext(credentials);
  }

  /** Takes no more connections, and lets the requests in hand finish. */
  async close(): Promise<void> {
    this.#server.close();
    await Promise.race([
      this.#drain(),
      wait(FINISH_WITHIN_MS, null, { ref: false }),
    ]);
    this.#server.closeAllConnections();
  }

  async #drain(): Promise<void> {
    while (this.#inFlight.size > 0) await Promise.all(this.#inFlight);
  }
}
