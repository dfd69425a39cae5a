import { useSyncExternalStore } from "react";
import { every, type Stop } from "@/lib/stop";
import { serverNow } from "./clock";

const TICK_MS = 1_000;

const listeners = new Set<() => void>();
let stopTicking: Stop | undefined;
let now = 0;

function subscribe(listener: () => void): Stop {
  listeners.add(listener);
  stopTicking ??= every(TICK_MS, () => {
    now = serverNow();
    for (const notify of listeners) notify();
  });
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stopTicking?.();
    stopTicking = undefined;
  };
}

function snapshot(): number {
  // Nothing was ticking, or the offset has just been corrected.
  if (Math.abs(serverNow() - now) > TICK_MS) now = serverNow();
  return now;
}

/** The server's time, once a second. Every caller shares one timer. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, snapshot);
}
