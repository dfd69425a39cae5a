import {
  compareNurseCalls,
  MINUTE_MS,
  needsSomeone,
  type WallCall,
} from "@nurse-call/models";
import { useQueries } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";
import {
  canSound,
  loadTone,
  loopTone,
  soundRestsOnTouch,
  TONE_FILES,
  watchCanSound,
  type Tone,
} from "./speaker";

export const HUSH_MINUTES = 2;

/** A reason to sound. Its `id` changes when it gets worse, which ends a hush. */
interface Cause {
  id: string;
  tone: Tone;
}

// Duress is never a cause: a tone could provoke whoever is threatening the raiser.
function causesOf(calls: WallCall[], linkLost: boolean): Cause[] {
  if (linkLost) return [{ id: "link", tone: "lost_link" }];
  return calls
    .filter(needsSomeone)
    .sort(compareNurseCalls)
    .map((call) => ({
      id: [
        call.id,
        call.priority,
        call.escalationLevel,
        call.overdue,
        call.help,
      ].join(),
      tone: call.priority,
    }));
}

export function useWallSound(calls: WallCall[], linkLost: boolean) {
  const allowed = useSyncExternalStore(watchCanSound, canSound);
  const [hushedIds, setHushedIds] = useState<ReadonlySet<string> | null>(null);

  // All are fetched at once: the tone for a lost link cannot be fetched when it is needed.
  const loaded = useQueries({
    queries: Object.values(TONE_FILES).map((file) => ({
      queryKey: ["tone", file],
      queryFn: () => loadTone(file),
      staleTime: Infinity,
      retry: true,
    })),
  });

  const causes = causesOf(calls, linkLost);
  const tone = causes.find(({ id }) => !hushedIds?.has(id))?.tone;
  const buffer = tone && loaded[Object.keys(TONE_FILES).indexOf(tone)]?.data;

  useEffect(() => {
    if (allowed && tone && buffer) return loopTone(tone, buffer);
  }, [allowed, tone, buffer]);

  useEffect(() => {
    if (!hushedIds) return;
    const hush = setTimeout(() => setHushedIds(null), HUSH_MINUTES * MINUTE_MS);
    return () => clearTimeout(hush);
  }, [hushedIds]);

  return {
    allowed,
    mayRestOnTouch: soundRestsOnTouch(),
    sounding: tone !== undefined,
    hushed: tone === undefined && causes.length > 0,
    hush: () => setHushedIds(new Set(causes.map(({ id }) => id))),
  };
}
