import type { GestureResponderEvent } from "react-native";

export const FINGER_DOWN = "onPointerDown";

/** A browser clicks whatever is under the finger as it lifts. */
export const CAN_LAND_UNSEEN = true;

/** A keyboard or a screen reader presses with a key, or with a click that counts no taps. */
export function isByFinger(press?: GestureResponderEvent): boolean {
  const event = press?.nativeEvent;
  return event instanceof MouseEvent && event.detail > 0;
}
