import type { Stop } from "@/lib/stop";

/** A phone's back button and back swipe reach the navigator, which can be refused by itself. */
export const onBrowserBack: (onBack: () => void) => Stop = () => () =>
  undefined;

export const askBeforeUnload: () => Stop = () => () => undefined;
