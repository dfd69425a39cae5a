import { useEffect, useReducer } from "react";
import { serverNow } from "@/services/clock/clock";

/** Whole seconds until a server time. Unlike the shared tick, it changes on that time's own second. */
export function useSecondsLeft(until: number): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const seconds = Math.max(0, Math.ceil((until - serverNow()) / 1_000));
  useEffect(() => {
    if (seconds === 0) return;
    const timer = setTimeout(
      redraw,
      until - (seconds - 1) * 1_000 - serverNow()
    );
    return () => clearTimeout(timer);
  });
  return seconds;
}
