import { isTransient, newIdempotencyKey, unwrap } from "@nurse-call/api-client";
import { PRIORITY_OF_REASON, type ReasonIcon } from "@nurse-call/models";
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useMemo, useRef } from "react";
import { DOUBLE_TAP_MS } from "../../lib/useSettled";
import { apiWith } from "../device/pairing";
import { liveViewKey, useLiveView } from "../device/useLiveView";
import { useNewRelease } from "../device/useNewRelease";
import { bedsideStatus, type PressProgress } from "./bedside-status";
import { needsOf, worstOfEach, type Need } from "./needs";
import {
  forgetPress,
  keepPress,
  unsentPresses,
  type Press,
} from "./unsent-presses";
import { useClear } from "./useClear";

const HEARTBEAT_MS = 30_000;
const RESEND_MS = 2_000;

export function useBedside(deviceKey: string) {
  const queryClient = useQueryClient();
  const { bedside } = useMemo(() => apiWith(deviceKey), [deviceKey]);
  const { view, connection } = useLiveView(deviceKey, () =>
    unwrap(bedside.status.$get())
  );
  const refresh = () =>
    queryClient.invalidateQueries({ queryKey: liveViewKey(deviceKey) });
  const pressKey = ["press", deviceKey];

  useQuery({
    queryKey: ["heartbeat", deviceKey],
    queryFn: () => unwrap(bedside.heartbeat.$post()),
    refetchInterval: HEARTBEAT_MS,
    enabled: connection === "live",
  });

  const pressing = useMutation({
    mutationKey: pressKey,
    mutationFn: ({ reasonIcon, idempotencyKey }: Press) =>
      unwrap(
        bedside.calls.$post(
          { json: { reasonIcon, priority: PRIORITY_OF_REASON[reasonIcon] } },
          { headers: { "Idempotency-Key": idempotencyKey } }
        )
      ),
    retry: (_attempts, error) => isTransient(error),
    retryDelay: RESEND_MS,
    onSettled(_call, _error, press) {
      forgetPress(press);
      return refresh();
    },
  });

  const { mutate: send } = pressing;
  useEffect(() => {
    for (const press of unsentPresses(deviceKey)) send(press);
  }, [deviceKey, send]);

  const inFlight = useMutationState({
    filters: { mutationKey: pressKey, status: "pending" },
    select: ({ state }) => ({
      reasonIcon: (state.variables as Press).reasonIcon,
      failing: state.failureCount > 0,
    }),
  });

  const calls = view?.calls ?? [];
  const live = connection === "live";
  const clearing = useClear(deviceKey, calls, refresh);

  function progress(): PressProgress {
    if (inFlight.some(({ failing }) => failing)) return "unsent";
    if (inFlight.length > 0) return "sending";
    return pressing.isError ? "refused" : "none";
  }

  const lastPress = useRef<{ reasonIcon: ReasonIcon; at: number }>(null);

  function press(reasonIcon: ReasonIcon): void {
    const last = lastPress.current;
    const at = performance.now();
    if (last?.reasonIcon === reasonIcon && at - last.at < DOUBLE_TAP_MS) return;
    lastPress.current = { reasonIcon, at };
    clearing.forget();
    if (inFlight.some((unanswered) => unanswered.reasonIcon === reasonIcon))
      return;
    const pressed = {
      deviceKey,
      reasonIcon,
      idempotencyKey: newIdempotencyKey(),
      pressedAt: Date.now(),
    };
    send(pressed);
    keepPress(pressed);
  }

  const needs = worstOfEach([
    ...inFlight.map(({ reasonIcon, failing }): Need => ({
      reason: reasonIcon,
      progress: failing || connection === "lost" ? "unsent" : "sending",
    })),
    ...(pressing.isError
      ? [{ reason: pressing.variables.reasonIcon, progress: "unsent" } as const]
      : []),
    ...needsOf(calls, live),
    ...clearing.cancelled,
  ]);
  useNewRelease({ live, idle: needs.length === 0 });

  return {
    connection,
    roomCode: view?.roomCode,
    calls,
    needs,
    status: bedsideStatus({
      connection,
      needs,
      press: progress(),
      clearNoted: clearing.noted,
    }),
    press,
    clear: clearing.clear,
    canClear:
      calls.length > 0 &&
      live &&
      inFlight.length === 0 &&
      !clearing.pending &&
      !clearing.noted,
    clearFailed: clearing.failed,
  };
}
