import type { ComponentType } from "react";
import { PhoneBanners } from "@/components/advanced/readiness/PhoneBanners.component";
import { RequestAlerts } from "@/components/advanced/requests/RequestAlerts.component";
import { Notices } from "@/components/advanced/shell/Notices.component";

/** Mounted once for a signed-in member, lowest first. They leave the bottom bar in reach. */
export const contentOverlays: ComponentType[] = [RequestAlerts];

/** Mounted once, over everything: the bottom bar too. */
export const fullScreenOverlays: ComponentType[] = [];

/** Under the offline banner, on every signed-in screen. They push the content down. */
export const topBanners: ComponentType[] = [PhoneBanners, Notices];

/** The middle of the bottom bar. */
export const bottomBarControls: ComponentType[] = [];
