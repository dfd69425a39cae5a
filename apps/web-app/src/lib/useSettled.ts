import { useEffect, useState } from "react";

/** Longer than the gap between two taps of an unsteady finger. */
export const DOUBLE_TAP_MS = 1_000;

/** False until `value` has stayed the same for `ms`. */
export function useSettled(value: string, ms: number): boolean {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const settling = setTimeout(() => setSettled(value), ms);
    return () => {
      clearTimeout(settling);
      setSettled(undefined);
    };
  }, [value, ms]);
  return settled === value;
}
