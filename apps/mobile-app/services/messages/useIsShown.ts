import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { isInView, onViewChange } from "@/lib/app-state";
import { useVoiceCall } from "@/services/voice/voice-call.store";

/** Whether somebody can be looking at this screen: it is on top, under no call, in an app that is in view. */
export function useIsShown(): boolean {
  const isFocused = useIsFocused();
  const isUnderCall = useVoiceCall(({ view }) => view !== null && !view.hidden);
  const inView = useSyncExternalStore(onViewChange, isInView);
  return isFocused && inView && !isUnderCall;
}
