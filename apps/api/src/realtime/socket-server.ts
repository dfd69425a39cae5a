import {
  CLOSE_UNAUTHORISED,
  clientFrameSchema,
  HELLO_WITHIN_MS,
  MAX_FRAME_BYTES,
  phrase,
  toIso,
  type ClientFrame,
  type ServerFrame,
} from "@nurse-call/models";
import type { IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";
import { WebSocketServer, type WebSocket } from "ws";
import type { Cancel, Clock } from "../lib/clock";
import { Refusal } from "../rules/refusal";
import { alertsSoundingFor } from "../services/alerting/sounding.service";
import type { Caller } from "../services/engine/context";
import type { Engine } from "../services/engine/engine";
import type { StoreHealth } from "../services/operations/health.service";
import { currentRunId } from "../services/operations/run.service";
import { identify } from "../services/accounts/session.service";
import { voiceCallsRingingFor } from "../services/voice/voice-call.service";
import { Connection, encodeFrame, type Pulse } from "./connection";
import { handleMemberFrame } from "./frame-handlers";
import { ReceiptBatcher } from "./receipt-batcher";
import type { Switchboard } from "./switchboard";

const SWEEP_EVERY_MS = 500;
const CLOSE_TRY_AGAIN = 1013;

function parseFrame(text: string): ClientFrame | undefined {
  try {
    return clientFrameSchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

function ignore(): void {}

/** Takes sockets at `/ws`, checks their hello and keeps them alive. */
export class SocketServer {
  readonly receipts: ReceiptBatcher;
  readonly #server = new WebSocketServer({
    noServer: true,
    path: "/ws",
    maxPayload: MAX_FRAME_BYTES,
    clientTracking: false,
  });
  readonly #connections = new Set<Connection>();
  readonly #working = new Set<Promise<void>>();
  #cancelSweep: Cancel = ignore;

  /** `linkClock` times pings, silence and resends. It never steps. */
  constructor(
    private readonly engine: Engine,
    private readonly switchboard: Switchboard,
    private readonly linkClock: Clock,
    private readonly store: StoreHealth
  ) {
    this.receipts = new ReceiptBatcher(engine);
    this.#sweep();
  }

  get count(): number {
    return this.#connections.size;
  }

  upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    this.#server.handleUpgrade(request, socket, head, (opened) =>
      this.#open(opened, socket)
    );
  }

  /** Resolves once every frame received so far has been acted on. */
  async idle(): Promise<void> {
    await Promise.all(this.#working);
    await this.receipts.flush();
  }

  /** Each phone reconnects by itself and is told afresh what should be sounding. */
  dropAll(): void {
    for (const connection of this.#connections) {
      this.switchboard.remove(connection);
      connection.socket.terminate();
    }
  }

  /** Does not wait for the next ping to say that calls can, or cannot, be taken. */
  pingAll(): void {
    const ping = encodeFrame({ type: "ping", ...this.#pulse() });
    for (const connection of this.#connections)
      if (connection.caller) connection.send(ping, this.linkClock.now());
  }

  /** Once every time that a screen holds is out of date. Each is treated as if it had just connected. */
  greetAllAgain(): void {
    const earlier = Promise.all(this.#working);
    for (const connection of this.#connections)
      this.#track(
        connection,
        earlier.then(() => this.#greetAgain(connection))
      );
  }

  async close(): Promise<void> {
    this.#cancelSweep();
    this.#server.close();
    this.dropAll();
    await Promise.all(this.#working);
    await this.receipts.close();
  }

  #open(socket: WebSocket, stream: Duplex): void {
    const connection = new Connection(socket, stream, this.linkClock.now());
    this.#connections.add(connection);
    // The library closes the socket after any error.
    socket.on("error", ignore);
    socket.on("close", () => {
      this.#connections.delete(connection);
      this.switchboard.remove(connection);
    });
    socket.on("message", (data: Buffer) => {
      connection.heardAt = this.linkClock.now();
      this.#track(
        connection,
        this.#receive(connection, parseFrame(data.toString()))
      );
    });
  }

  #track(connection: Connection, begun: Promise<void>): void {
    const work: Promise<void> = begun
      .catch((error: unknown) => this.#fail(connection, error))
      .finally(() => this.#working.delete(work));
    this.#working.add(work);
  }

  async #receive(
    connection: Connection,
    frame: ClientFrame | undefined
  ): Promise<void> {
    if (!connection.hasSaidHello) return this.#greet(connection, frame);
    const { caller } = connection;
    if (!caller || frame?.type === "pong") return;
    if (!frame || frame.type === "hello")
      throw new Refusal(400, "invalid", phrase("request.bad_frame"));
    if (caller.kind !== "member")
      throw new Refusal(403, "forbidden", phrase("access.listen_only"));
    const { engine, switchboard, receipts } = this;
    return handleMemberFrame(frame, {
      engine,
      caller,
      connection,
      switchboard,
      receipts,
    });
  }

  async #greet(
    connection: Connection,
    frame: ClientFrame | undefined
  ): Promise<void> {
    const { engine, switchboard } = this;
    connection.hasSaidHello = true;
    const refuse = () =>
      switchboard.dismiss(connection, CLOSE_UNAUTHORISED, "Not signed in");
    if (frame?.type !== "hello") return refuse();
    const caller = await identify(engine, frame.token);
    if (!caller) return refuse();
    if (!this.#connections.has(connection)) return;

    // Listening starts before reading, so that nothing falls between the two.
    switchboard.add(connection, caller);
    const greeting = await this.#greetingFor(caller);
    // A revocation just before listening started would have been missed.
    if (!(await identify(engine, frame.token))) return refuse();
    connection.greet(greeting, this.linkClock.now());
  }

  async #greetAgain(connection: Connection): Promise<void> {
    const { caller } = connection;
    if (caller && connection.hold())
      connection.greet(await this.#greetingFor(caller), this.linkClock.now());
  }

  async #greetingFor(caller: Caller): Promise<ServerFrame[]> {
    const { engine } = this;
    const runId = await currentRunId(engine);
    const alerts =
      caller.kind === "member"
        ? [
            ...(await alertsSoundingFor(engine, caller)),
            ...(await voiceCallsRingingFor(engine, caller)),
          ]
        : [];
    return [{ type: "ready", runId, ...this.#pulse() }, ...alerts];
  }

  #pulse(): Pulse {
    return {
      serverTime: toIso(this.engine.clock.now()),
      takingCalls: this.store.isTakingCalls,
    };
  }

  #fail(connection: Connection, error: unknown): void {
    if (error instanceof Refusal)
      return connection.send(
        encodeFrame({
          type: "error",
          message: error.message,
          phrase: error.phrase,
        }),
        this.linkClock.now()
      );
    this.engine.log.error({ err: error }, "A socket's frame failed");
    this.switchboard.dismiss(connection, CLOSE_TRY_AGAIN, "Try again");
  }

  #sweep(): void {
    const now = this.linkClock.now();
    const pulse = this.#pulse();
    for (const connection of this.#connections) {
      if (
        !connection.hasSaidHello &&
        now - connection.openedAt >= HELLO_WITHIN_MS
      ) {
        connection.hasSaidHello = true;
        this.switchboard.dismiss(connection, CLOSE_UNAUTHORISED, "No hello");
      }
      connection.keepAlive(now, pulse);
    }
    this.#cancelSweep = this.linkClock.at(now + SWEEP_EVERY_MS, () =>
      this.#sweep()
    );
  }
}
