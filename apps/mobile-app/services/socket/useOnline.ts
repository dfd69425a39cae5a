import { create } from "zustand";
import type { Stop } from "@/lib/stop";

interface Connection {
  hasNetwork: boolean;
  /** False until the server has failed to answer, so that the banner does not flash at start-up. */
  serverSilent: boolean;
  /** False from when the server says that it can store nothing, until it says that it can. */
  takingCalls: boolean;
  /** The server's run that what this phone knows came from. */
  runId: string | null;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  serverSilent: false,
  takingCalls: true,
  runId: null,
}));

function selectOnline({ hasNetwork, serverSilent }: Connection): boolean {
  return hasNetwork && !serverSilent;
}

export function useOnline(): boolean {
  return useConnection(selectOnline);
}

export function isOnline(): boolean {
  return selectOnline(useConnection.getState());
}

export function onOnlineChange(handler: (online: boolean) => void): Stop {
  return useConnection.subscribe((now, before) => {
    if (selectOnline(now) !== selectOnline(before)) handler(selectOnline(now));
  });
}

/** The server has been stopped, and perhaps restored: records may be gone, and versions lower. */
export function onNewRun(handler: () => void): Stop {
  return useConnection.subscribe(({ runId }, before) => {
    if (runId !== null && runId !== before.runId) handler();
  });
}
