import { AppState } from "react-native";
import type { Stop } from "./stop";

/** iOS's `inactive`, as under the control centre, still counts as in view. */
export function isInView(): boolean {
  return AppState.currentState !== "background";
}

export function onViewChange(handler: (inView: boolean) => void): Stop {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "inactive") handler(state === "active");
  });
  return () => subscription.remove();
}
