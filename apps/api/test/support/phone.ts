import { once } from "node:events";
import { WebSocket } from "ws";

/** A socket that behaves as a phone's does, and remembers what it was sent. */
export class Phone {
  /** Every frame, in order. */
  frames = [];
  /** The alerts that should be sounding, by id. */
  sounding = new Map();
  /** Alerts that no expectation has accounted for yet. */
  unread = [];
  /** False plays a muted phone, which never acknowledges. */
  acknowledges = true;
  answersPings = true;
  closeCode: number | undefined;
  socket: WebSocket | undefined;
  #seen = new Set();
  #closed = Promise.resolve();

  get isConnected() {
    return this.socket?.readyState === WebSocket.OPEN;
  }

  /** Resolves once the server has greeted or refused it. */
  async connect(url: string, token?: string) {
    const socket = (this.socket = new WebSocket(
      `${url.replace("http", "ws")}/ws`
    ));
    this.closeCode = undefined;
    this.#closed = new Promise((resolve) => {
      socket.on("close", (code) => {
        this.closeCode = code;
        this.sounding.clear();
        resolve();
      });
    });
    socket.on("message", (data) => this.#receive(JSON.parse(data.toString())));
    await once(socket, "open");
    socket.on("error", () => socket.terminate());
    if (token === undefined) return this;
    this.send({ type: "hello", token });
    await Promise.race([once(socket, "message"), this.#closed]);
    await this.roundTrip();
    return this;
  }

  send(frame) {
    this.socket.send(typeof frame === "string" ? frame : JSON.stringify(frame));
  }

  async disconnect() {
    if (this.socket?.isPaused) this.socket.terminate();
    else this.socket?.close();
    await this.#closed;
  }

  closed() {
    return this.#closed.then(() => this.closeCode);
  }

  /** Resolves once each end has read all that the other had sent. */
  async roundTrip() {
    if (this.socket?.isPaused) return;
    if (!this.isConnected) return this.#closed;
    const pong = new Promise((resolve) => this.socket.once("pong", resolve));
    this.socket.ping();
    await Promise.race([pong, this.#closed]);
  }

  framesOf(type: string) {
    return this.frames.filter((frame) => frame.type === type);
  }

  #receive(frame) {
    this.frames.push(frame);
    if (frame.type === "ping" && this.answersPings) this.send({ type: "pong" });
    if (frame.type === "alert.ended") this.sounding.delete(frame.alertId);
    if (frame.type !== "alert") return;
    this.sounding.set(frame.alertId, frame);
    if (!this.#seen.has(frame.alertId)) this.unread.push(frame);
    this.#seen.add(frame.alertId);
    if (this.acknowledges && this.isConnected)
      this.send({ type: "ack", alertId: frame.alertId });
  }
}

export function subjectOf(alert) {
  return (alert.request ?? alert.duress)?.id ?? alert.notice.subjectId;
}
