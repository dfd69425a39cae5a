import { coalesced, type LiveLink } from "@nurse-call/api-client";
import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { stopAll, type Stop } from "@/lib/stop";
import { api } from "@/services/api/api";
import {
  queryClient,
  refetched,
  refetchEverything,
} from "@/services/api/query-client";
import { REFRESHED_BY, type StaleTopic } from "@/services/api/query-keys";
import { setClockOffset } from "@/services/clock/clock";
import { useSession } from "@/services/accounts/session.store";
import { link } from "./link";
import { onOnlineChange, useConnection } from "./useOnline";

const REOPEN_AFTER_MS = 1_000;
const REST_BETWEEN_REFETCHES_MS = 1_000;

export const onFrame: LiveLink["onFrame"] = (type, handler) =>
  link.onFrame(type, handler);

export const sendFrame: LiveLink["send"] = (frame) => link.send(frame);

/** A shift change sends hundreds of `stale` frames, so `refresh` runs at most once a second. */
export function onStale(
  isWanted: (topic: StaleTopic) => boolean,
  refresh: () => Promise<unknown>
): Stop {
  const run = coalesced(refresh, REST_BETWEEN_REFETCHES_MS);
  return onFrame("stale", ({ topic }) => {
    if (isWanted(topic)) run();
  });
}

/** Each query keeps its own pace, so that a slow roster holds up no list of nurse calls. */
function refetchStaleQueries(): Stop[] {
  return [...new Set(Object.values(REFRESHED_BY).flat())].map((key) =>
    onStale(
      (topic) => REFRESHED_BY[topic].includes(key),
      () => refetched([key])
    )
  );
}

export function openLink(): void {
  const { token } = useSession.getState();
  if (token) link.open(token);
}

export function closeLink(): void {
  link.close();
}

/** Runs for the life of the app, signed in or not. */
export function watchNetwork(): void {
  // A LAN without internet is online, and no outside address is ever probed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    if (hasNetwork === useConnection.getState().hasNetwork) return;
    useConnection.setState({ hasNetwork });
    // A socket does not notice that its network has gone.
    link.reconnect();
  });

  onlineManager.setEventListener(() => undefined);
  onOnlineChange((online) => {
    onlineManager.setOnline(online);
    // React Query would wake paused fetches only after every queued action had been sent.
    if (online) queryClient.getQueryCache().onOnline();
  });
}

export function startSocket(): Stop {
  let reopening: ReturnType<typeof setTimeout> | undefined;
  const syncClock = () => setClockOffset(link.clockOffset());

  const stop = stopAll(
    link.onStatus((status) => {
      useConnection.setState({ serverSilent: status !== "up" });
      if (status === "up") syncClock();
      if (status === "refused") {
        // A hello that came too slowly is refused like a bad token. Only a 401 signs anyone out.
        api.auth.me.$get().catch(() => undefined);
        reopening = setTimeout(openLink, REOPEN_AFTER_MS);
      }
    }),
    onFrame("ping", ({ takingCalls }) => {
      syncClock();
      useConnection.setState({ takingCalls });
    }),
    // It comes again on an open link when the server's clock has stepped.
    onFrame("ready", ({ takingCalls, runId }) => {
      syncClock();
      useConnection.setState({ takingCalls, runId });
      refetchEverything();
    }),
    ...refetchStaleQueries(),
    () => {
      clearTimeout(reopening);
      link.close();
      useConnection.setState({ serverSilent: false, takingCalls: true });
    }
  );
  openLink();
  return stop;
}
