import type { GestureResponderEvent } from "react-native";

export const FINGER_DOWN: "onTouchStart" | "onPointerDown" = "onTouchStart";

/** A touch stays with the view that it began on, so no view gets half of one. */
export const CAN_LAND_UNSEEN: boolean = false;

/** A screen reader, a switch or a keyboard presses with a click, which has no touches. */
export function isByFinger(press?: GestureResponderEvent): boolean {
  return press?.nativeEvent.changedTouches !== undefined;
}
