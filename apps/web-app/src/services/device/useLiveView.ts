import {
  ApiError,
  coalesced,
  createApiClient,
  createLiveLink,
} from "@nurse-call/api-client";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useNow } from "../../lib/useNow";
import { serverOrigin } from "./pairing";

const POLL_MS = 10_000;
const RETRY_MS = 2_000;
const OUT_OF_DATE_MS = 15_000;
const ASK_HEALTH_MS = 4_000;
const STORE_FAULTS = ["storage_full", "database_unavailable"];

/** `outOfOrder`: the server answers, but cannot take calls. */
export type Connection =
  "connecting" | "live" | "outOfOrder" | "lost" | "revoked";

function nullIfRevoked(error: unknown): null {
  if (error instanceof ApiError && error.status === 401) return null;
  throw error;
}

const { apiFetch } = createApiClient({
  getBaseUrl: serverOrigin,
  getToken: () => null,
});

function askIfTakingCalls(): Promise<boolean> {
  return apiFetch("/health").then(
    () => true,
    (error: unknown) =>
      !(error instanceof ApiError && STORE_FAULTS.includes(error.code))
  );
}

export const liveViewKey = (deviceKey: string) => ["view", deviceKey];

/**
 * What a device's key may see, kept fresh. The socket only says when to fetch again, so "live"
 * has one meaning: the last fetch worked, not long ago, and the server is taking calls.
 */
export function useLiveView<View>(
  deviceKey: string,
  fetchView: () => Promise<View>
) {
  const { data, dataUpdatedAt, error, errorUpdateCount, refetch } = useQuery({
    queryKey: liveViewKey(deviceKey),
    queryFn: () => fetchView().catch(nullIfRevoked),
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : POLL_MS),
  });
  const ageMs = Math.max(0, useNow() - dataUpdatedAt);
  const revoked = data === null;
  // Null while there is no socket to say, as behind a proxy that passes none.
  const [toldTakingCalls, setToldTakingCalls] = useState<boolean | null>(true);
  const { data: askedTakingCalls = true } = useQuery({
    queryKey: ["health"],
    queryFn: askIfTakingCalls,
    refetchInterval: ASK_HEALTH_MS,
    enabled: toldTakingCalls === null && !revoked,
  });

  useEffect(() => {
    if (revoked) return;
    const link = createLiveLink({ getBaseUrl: serverOrigin });
    const refresh = coalesced(refetch);
    link.onStatus((status) => {
      if (status === "up") return;
      setToldTakingCalls(null);
      refresh();
    });
    // It comes again on an open link when the server's clock has stepped.
    link.onFrame("ready", ({ takingCalls }) => {
      setToldTakingCalls(takingCalls);
      refresh();
    });
    link.onFrame("ping", ({ takingCalls }) => setToldTakingCalls(takingCalls));
    link.onFrame("stale", refresh);
    link.open(deviceKey);
    return () => link.close();
  }, [deviceKey, refetch, revoked]);

  function connection(): Connection {
    if (revoked) return "revoked";
    if (data === undefined) return errorUpdateCount > 0 ? "lost" : "connecting";
    if (error || ageMs > OUT_OF_DATE_MS) return "lost";
    return (toldTakingCalls ?? askedTakingCalls) ? "live" : "outOfOrder";
  }

  return { view: data ?? undefined, ageMs, connection: connection() };
}
