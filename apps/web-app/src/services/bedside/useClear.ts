import { unwrap } from "@nurse-call/api-client";
import type { BedsideCallView } from "@nurse-call/models";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { apiWith } from "../device/pairing";
import { needsOf, type Need } from "./needs";

const SHOW_OUTCOME_MS = 15_000;

/** "I no longer need help", for the calls that the page shows. */
export function useClear(
  deviceKey: string,
  calls: BedsideCallView[],
  refresh: () => Promise<void>
) {
  const { mutate, reset, status, variables } = useMutation({
    // Naming each call and its presses, it cannot end a newer one however late it arrives.
    mutationFn: (shown: BedsideCallView[]) =>
      unwrap(
        apiWith(deviceKey).bedside.clear.$post({
          json: {
            shown: shown.map(({ id, pressCount }) => ({ id, pressCount })),
          },
        })
      ),
    onSettled: refresh,
  });

  useEffect(() => {
    if (status === "idle" || status === "pending") return;
    const showing = setTimeout(reset, SHOW_OUTCOME_MS);
    return () => clearTimeout(showing);
  }, [status, reset]);

  const cleared = status === "success" ? variables : [];
  const isAmong = (others: BedsideCallView[]) => (call: BedsideCallView) =>
    others.some(({ id }) => id === call.id);
  const ended = cleared.filter((call) => !isAmong(calls)(call));
  return {
    clear: () => mutate(calls),
    forget: reset,
    pending: status === "pending",
    failed: status === "error",
    /** Every call that is left was named, and only staff can end it. */
    noted: calls.length > 0 && calls.every(isAmong(cleared)),
    cancelled: needsOf(ended, false).map(({ reason }): Need => ({
      reason,
      progress: "cancelled",
    })),
  };
}
