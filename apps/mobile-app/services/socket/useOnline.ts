import { create } from "zustand";
import type { Stop } from "@/lib/stop";

interface Connection {
  hasNetwork: boolean;
  /** False until the server has failed to answer, so that the banner does not flash at start-up. */
  serverSilent: boolean;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  serverSilent: false,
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
