import type { View } from "react-native";

export type ControlView = View;

/** Left, top, right and bottom. Scrolling changes none of them: that is the finger's own doing. */
export type Place = readonly [number, number, number, number];
