import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect } from "react";
import { every } from "@/lib/stop";

/** A device with no motor refuses, which must not disturb a call for help. */
function knock(): void {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
}

export function useKnocking(everyMs: number, knocking = true): void {
  useEffect(() => {
    if (!knocking) return;
    knock();
    return every(everyMs, knock);
  }, [everyMs, knocking]);
}
