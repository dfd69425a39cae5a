import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While mounted, the device's back button dismisses instead of leaving the screen. */
export function useDismiss(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        dismiss();
        return true;
      }
    );
    return () => subscription.remove();
  }, []);
}
