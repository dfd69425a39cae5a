import {
  PING_EVERY_MS,
  SILENCE_LIMIT_MS,
  type ReadinessFault,
  type ServerFrame,
} from "@nurse-call/models";
import type { Duplex } from "node:stream";
import { Sender, WebSocket } from "ws";
import type { Caller } from "../services/engine/context";

const FIRST_RESEND_MS = 2000;
const LONGEST_RESEND_MS = 15_000;
// A phone this far behind has stopped reading. It gets what it needs when it reconnects.
const MOST_BYTES_WAITING = 8 * 1024 * 1024;
const WHOLE_TEXT_FRAME = { fin: true, opcode: 1 };

/** A frame, encoded and given its WebSocket header once, however many sockets it goes to. */
interface Outgoing {
  frame: ServerFrame;
  bytes: Buffer;
}

export function encodeFrame(frame: ServerFrame): Outgoing {
  const payload = Buffer.from(JSON.stringify(frame));
  return {
    frame,
    bytes: Buffer.concat(Sender.frame(payload, WHOLE_TEXT_FRAME)),
  };
}

/** What `ready` and each `ping` say of the server. */
export type Pulse = Omit<Extract<ServerFrame, { type: "ping" }>, "type">;

/** One socket, from its opening to its close. */
export class Connection {
  /** Null until its hello has been checked. */
  caller: Caller | null = null;
  hasSaidHello = false;
  faults: readonly ReadinessFault[] = [];
  heardAt: number;
  #pingAt: number;
  /** Frames that arrived while the greeting was being read, to follow it. */
  #held: Outgoing[] | null = [];
  #unacknowledged?: Map<
    string,
    { bytes: Buffer; resendAt: number; gapMs: number }
  >;

  constructor(
    readonly socket: WebSocket,
    /** The connection under it. Nothing is compressed or sent in parts, so whole frames can go straight there. */
    private readonly stream: Duplex,
    readonly openedAt: number
  ) {
    this.heardAt = openedAt;
    this.#pingAt = openedAt + PING_EVERY_MS;
  }

  /** Keeps frames back for another greeting. False if one is already being read. */
  hold(): boolean {
    if (this.#held) return false;
    this.#held = [];
    return true;
  }

  greet(greeting: ServerFrame[], now: number): void {
    const held = this.#held ?? [];
    this.#held = null;
    for (const outgoing of [...greeting.map(encodeFrame), ...held])
      this.send(outgoing, now);
  }

  send(outgoing: Outgoing, now: number): void {
    if (this.#held) return void this.#held.push(outgoing);
    const { frame, bytes } = outgoing;
    this.#write(bytes);
    if (frame.type === "alert") {
      (this.#unacknowledged ??= new Map()).set(frame.alertId, {
        bytes,
        resendAt: now + FIRST_RESEND_MS,
        gapMs: FIRST_RESEND_MS,
      });
    } else if (frame.type === "alert.ended") {
      this.stopResending(frame.alertId);
    }
  }

  stopResending(alertId: string): void {
    this.#unacknowledged?.delete(alertId);
    if (this.#unacknowledged?.size === 0) this.#unacknowledged = undefined;
  }

  /** Pings, resends and gives a silent link up. */
  keepAlive(now: number, pulse: Pulse): void {
    if (now - this.heardAt >= SILENCE_LIMIT_MS) return this.socket.terminate();
    if (this.#held) return;
    if (now >= this.#pingAt) {
      this.#pingAt = Math.max(this.#pingAt + PING_EVERY_MS, now + 1);
      this.send(encodeFrame({ type: "ping", ...pulse }), now);
    }
    for (const alert of this.#unacknowledged?.values() ?? []) {
      if (now < alert.resendAt) continue;
      alert.gapMs = Math.min(alert.gapMs * 2, LONGEST_RESEND_MS);
      alert.resendAt = now + alert.gapMs;
      this.#write(alert.bytes);
    }
  }

  // A socket that fails must never keep a frame from the next one.
  #write(bytes: Buffer): void {
    try {
      if (this.socket.bufferedAmount > MOST_BYTES_WAITING)
        this.socket.terminate();
      else if (this.socket.readyState === WebSocket.OPEN)
        this.stream.write(bytes);
    } catch {
      this.socket.terminate();
    }
  }
}
