import { MINUTE_MS } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { renewKeptPage } from "../../lib/kept-page";

const CHECK_MS = 5 * MINUTE_MS;
const RELOADED_FOR = "nurse-call.ward.reloaded-for";

interface Moment {
  live: boolean;
  /** Nobody would lose anything by a reload now. */
  idle: boolean;
}

/** Nobody reloads a ward's screens, so they load a new release themselves. True while one waits. */
export function useNewRelease({ live, idle }: Moment): boolean {
  // It also runs each time that the link comes back, as it does after an upgrade.
  const { data: release } = useQuery({
    queryKey: ["release"],
    queryFn: renewKeptPage,
    refetchInterval: CHECK_MS,
    enabled: live,
    // A failed check can cost the browser's copy, and these fire just as a link may have gone.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  useEffect(() => {
    // Once for each release: two nodes differ while they are upgraded in turn.
    if (!release || !live || !idle) return;
    if (sessionStorage.getItem(RELOADED_FOR) === release) return;
    sessionStorage.setItem(RELOADED_FOR, release);
    location.reload();
  }, [release, live, idle]);

  return live && Boolean(release);
}
