import type { ClientFrame, ServerFrame } from "@nurse-call/models";

/** `refused`: the server will not take this token, and the link has stopped trying. */
export type LinkStatus = "up" | "down" | "refused";

export type FrameOf<Type extends ServerFrame["type"]> = Extract<
  ServerFrame,
  { type: Type }
>;

type Unsubscribe = () => void;

export interface LiveLink {
  /** Connects, and keeps reconnecting until `close`. */
  open(token: string): void;
  close(): void;
  /** Gives up the present connection or attempt and starts another. */
  reconnect(): void;
  /** False while the link is down. Frames are never kept for later. */
  send(frame: ClientFrame): boolean;
  onFrame<Type extends ServerFrame["type"]>(
    type: Type,
    handler: (frame: FrameOf<Type>) => void
  ): Unsubscribe;
  onStatus(handler: (status: LinkStatus) => void): Unsubscribe;
  /** The server's clock minus this device's, in milliseconds. */
  clockOffset(): number;
}

function subscribe<Handler>(
  handlers: Set<Handler>,
  handler: Handler
): Unsubscribe {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** The listening half of a link, shared by the socket and its stand-in. */
export function createLinkEvents() {
  const frameHandlers = new Set<(frame: ServerFrame) => void>();
  const statusHandlers = new Set<(status: LinkStatus) => void>();
  let status: LinkStatus | null = null;
  let offset = 0;

  function setStatus(next: LinkStatus | null): void {
    if (next === status) return;
    status = next;
    if (next) for (const handler of [...statusHandlers]) handler(next);
  }

  function emit(frame: ServerFrame): void {
    if (frame.type === "ready" || frame.type === "ping") {
      offset = Date.parse(frame.serverTime) - Date.now();
    }
    if (frame.type === "ready") setStatus("up");
    for (const handler of [...frameHandlers]) handler(frame);
  }

  const listening: Pick<LiveLink, "onFrame" | "onStatus" | "clockOffset"> = {
    onFrame: (type, handler) =>
      subscribe(frameHandlers, (frame) => {
        if (frame.type === type) handler(frame as FrameOf<typeof type>);
      }),
    onStatus: (handler) => subscribe(statusHandlers, handler),
    clockOffset: () => offset,
  };

  return { listening, emit, setStatus, isUp: () => status === "up" };
}
