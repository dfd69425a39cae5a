import type { ClientFrame, ServerFrame } from "@nurse-call/models";
import { createLinkEvents, type LinkStatus, type LiveLink } from "./live-link";

export interface EmitterLink extends LiveLink {
  /** Delivers a frame as the server would. `ready` brings the link up. */
  emit(frame: ServerFrame): void;
  setStatus(status: LinkStatus): void;
  /** What was sent while the link was up. */
  sent: ClientFrame[];
}

/** A link with no network behind it, for component tests. */
export function createEmitterLink(): EmitterLink {
  const { listening, emit, setStatus, isUp } = createLinkEvents();
  const sent: ClientFrame[] = [];
  return {
    ...listening,
    emit,
    setStatus,
    sent,
    open: () => setStatus(null),
    close: () => setStatus(null),
    reconnect: () => setStatus("down"),
    send(frame) {
      if (isUp()) sent.push(frame);
      return isUp();
    },
  };
}
