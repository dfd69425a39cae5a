import { AppState } from "react-native";
import { every } from "@/lib/stop";
import type { ControlView, Place } from "./layout.types";

const LOOK_EVERY_MS = 120;

/** React Native tells a view nothing when its parent moves, so the only way to know is to look. */
export function onLayoutChange(listener: () => void): () => void {
  return every(LOOK_EVERY_MS, () => {
    if (AppState.currentState === "active") listener();
  });
}

/** `measureLayout` answers at once, and leaves out scrolling and transforms. */
export function placeFinder() {
  return (view: ControlView): Place | undefined => {
    const root = view.ownerDocument?.documentElement;
    let place: Place | undefined;
    if (root)
      view.measureLayout(root, (left, top, width, height) => {
        place = [left, top, left + width, top + height];
      });
    return place;
  };
}

export function publishReadyAt(_view: ControlView, _readyAt: number): void {}
