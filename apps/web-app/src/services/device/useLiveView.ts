import { ApiError, coalesced, createLiveLink } from "@nurse-call/api-client";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useNow } from "../../lib/useNow";
import { serverOrigin } from "./pairing";

const POLL_MS = 10_000;
const RETRY_MS = 2_000;
const OUT_OF_DATE_MS = 15_000;

export type Connection = "connecting" | "live" | "lost" | "revoked";

function nullIfRevoked(error: unknown): null {
  if (error instanceof ApiError && error.status === 401) return null;
  throw error;
}

export const liveViewKey = (deviceKey: string) => ["view", deviceKey];

/**
 * What a device's key may see, kept fresh. The socket only says when to fetch again, so
 * "live" has one meaning: the last fetch worked, and not long ago.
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

  useEffect(() => {
    if (revoked) return;
    const link = createLiveLink({ getBaseUrl: serverOrigin });
    const refresh = coalesced(refetch);
    link.onStatus(refresh);
    link.onFrame("stale", refresh);
    link.open(deviceKey);
    return () => link.close();
  }, [deviceKey, refetch, revoked]);

  function connection(): Connection {
    if (revoked) return "revoked";
    if (data === undefined) return errorUpdateCount > 0 ? "lost" : "connecting";
    return error || ageMs > OUT_OF_DATE_MS ? "lost" : "live";
  }

  return { view: data ?? undefined, ageMs, connection: connection() };
}
