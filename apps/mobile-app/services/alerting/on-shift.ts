import { QueryObserver, queryOptions } from "@tanstack/react-query";
import { every, stopAll, type Stop } from "@/lib/stop";
import { api, unwrap } from "@/services/api/api";
import { queryClient } from "@/services/api/query-client";
import { queryKeys } from "@/services/api/query-keys";
import { serverNow } from "@/services/clock/clock";
import { OFF_DUTY, useDuty } from "./duty.store";

const CHECK_EVERY_MS = 5_000;

/** Ended in the last 12 hours, running, or starting in the next 24. */
export const myShiftsQuery = queryOptions({
  queryKey: queryKeys.myShifts,
  queryFn: async () =>
    (await unwrap(api["shift-assignments"].$get({ query: { scope: "mine" } })))
      .items,
});

/** By the clock as well as by the server's word, so that a shift also ends in a dead spot. */
export function startShiftWatch(): Stop {
  const myShifts = new QueryObserver(queryClient, myShiftsQuery);

  function check(): void {
    const now = serverNow();
    const onShift = (myShifts.getCurrentResult().data ?? []).some(
      ({ active, startsAt, endsAt }) =>
        active && Date.parse(startsAt) <= now && now < Date.parse(endsAt)
    );
    if (onShift !== useDuty.getState().onShift) useDuty.setState({ onShift });
  }

  const stop = stopAll(
    myShifts.subscribe(check),
    every(CHECK_EVERY_MS, check),
    () => useDuty.setState(OFF_DUTY)
  );
  check();
  return stop;
}
