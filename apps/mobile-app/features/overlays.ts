import type { ComponentType } from "react";

/** Mounted once for a signed-in member, lowest first. They leave the bottom bar in reach. */
export const contentOverlays: ComponentType[] = [];

/** Mounted once, over everything: the bottom bar too. */
export const fullScreenOverlays: ComponentType[] = [];

/** Under the offline banner, on every signed-in screen. They push the content down. */
export const topBanners: ComponentType[] = [];

/** The middle of the bottom bar. */
export const bottomBarControls: ComponentType[] = [];
