import {
  CLOSE_UNAUTHORISED,
  SILENCE_LIMIT_MS,
  serverFrameSchema,
  type ClientFrame,
} from "@nurse-call/models";
import ReconnectingWebSocket from "partysocket/ws";
import { createLinkEvents, type LiveLink } from "./live-link";
import "./message-event";

const KNOCK_EVERY_MS = 800;
const KNOCK_TIMEOUT_MS = 4_000;
const CONNECT_TIMEOUT_MS = 8_000;

function between(low: number, high: number): number {
  return low + Math.random() * (high - low);
}

function parseFrame(data: unknown) {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    // A newer server may send frames that this build does not know.
    return null;
  }
}

/** Settles with the first answer or failure. A knock that a dead spot swallowed does not hold up the next. */
function knock(url: string): Promise<unknown> {
  let again: ReturnType<typeof setInterval> | undefined;
  return new Promise((resolve, reject) => {
    const once = () =>
      void fetch(url, {
        method: "HEAD",
        mode: "no-cors",
        cache: "no-store",
        signal: AbortSignal.timeout(KNOCK_TIMEOUT_MS),
      }).then(resolve, reject);
    again = setInterval(once, KNOCK_EVERY_MS);
    once();
  }).finally(() => clearInterval(again));
}

export function createLiveLink(options: {
  getBaseUrl: () => string;
}): LiveLink {
  const events = createLinkEvents();
  let socket: ReconnectingWebSocket | null = null;
  let attempts = 0;
  let silence: ReturnType<typeof setTimeout> | undefined;

  /**
   * Chromium holds each new socket back for up to 5 s after a run of failed ones.
   * So retries knock over HTTP, and open a socket only once the server answers.
   */
  async function socketUrl(): Promise<string> {
    const baseUrl = options.getBaseUrl();
    if (attempts++ > 0) await knock(`${baseUrl}/health`);
    return `${baseUrl.replace(/^http/, "ws")}/ws`;
  }

  function transmit(frame: ClientFrame): boolean {
    return socket?.send(JSON.stringify(frame)) ?? false;
  }

  function reconnect(): void {
    socket?.reconnect();
  }

  function expectFrame(): void {
    clearTimeout(silence);
    silence = setTimeout(reconnect, SILENCE_LIMIT_MS);
  }

  function close(): void {
    const closing = socket;
    socket = null;
    clearTimeout(silence);
    closing?.close();
    events.setStatus(null);
  }

  function open(token: string): void {
    close();
    attempts = 0;
    const opened = new ReconnectingWebSocket(socketUrl, null, {
      // Read at each retry. The jitter spreads a ward's phones out after a restart,
      // and the low ceiling lets a waiting alert sound within 2 s of the link returning.
      get minReconnectionDelay() {
        return between(100, 400);
      },
      get maxReconnectionDelay() {
        return between(600, 1_200);
      },
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: CONNECT_TIMEOUT_MS,
      maxEnqueuedMessages: 0,
    });
    socket = opened;

    const lost = () => {
      if (socket !== opened) return;
      clearTimeout(silence);
      events.setStatus("down");
    };
    opened.onerror = lost;
    opened.onclose = ({ code }) => {
      if (socket !== opened || code !== CLOSE_UNAUTHORISED) return lost();
      close();
      events.setStatus("refused");
    };
    opened.onopen = () => {
      transmit({ type: "hello", token });
      expectFrame();
    };
    opened.onmessage = ({ data }) => {
      expectFrame();
      const frame = parseFrame(data);
      if (frame?.type === "ping") transmit({ type: "pong" });
      if (frame) events.emit(frame);
    };
  }

  return {
    ...events.listening,
    open,
    close,
    reconnect,
    send: (frame) => events.isUp() && transmit(frame),
  };
}
