import { isTransient, newIdempotencyKey, unwrap } from "@nurse-call/api-client";
import { PRIORITY_OF_REASON, type ReasonIcon } from "@nurse-call/models";
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { apiWith } from "../device/pairing";
import { liveViewKey, useLiveView } from "../device/useLiveView";
import { bedsideStatus, type PressProgress } from "./bedside-status";
import {
  forgetPress,
  keepPress,
  unsentPresses,
  type Press,
} from "./unsent-presses";

const HEARTBEAT_MS = 30_000;
const RESEND_MS = 2_000;
const SHOW_CLEARED_MS = 15_000;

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

  // Never retried: arriving late, it could end a newer call.
  const clearing = useMutation({
    mutationFn: () => unwrap(bedside.clear.$post({ json: {} })),
    onSettled: refresh,
  });

  const { reset: forgetClear, status: clearStatus } = clearing;
  useEffect(() => {
    if (clearStatus === "idle" || clearStatus === "pending") return;
    const showing = setTimeout(forgetClear, SHOW_CLEARED_MS);
    return () => clearTimeout(showing);
  }, [clearStatus, forgetClear]);

  function progress(): PressProgress {
    if (inFlight.some(({ failing }) => failing)) return "unsent";
    if (inFlight.length > 0) return "sending";
    return pressing.isError ? "refused" : "none";
  }

  function press(reasonIcon: ReasonIcon): void {
    forgetClear();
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

  const call = view?.call ?? null;
  return {
    connection,
    roomCode: view?.roomCode,
    call,
    status: bedsideStatus({
      connection,
      call,
      press: progress(),
      afterClear: clearing.data,
    }),
    press,
    clear: () => clearing.mutate(),
    canClear:
      call !== null &&
      connection === "live" &&
      inFlight.length === 0 &&
      !clearing.isPending &&
      !clearing.isSuccess,
    clearFailed: call !== null && clearing.isError,
  };
}
