import type { ComponentType } from "react";
import {
  VoiceCallBanner,
  VoiceCallOverlay,
} from "@/components/advanced/voice/VoiceCallOverlay.component";
import { DuressAlerts } from "@/components/advanced/duress/DuressAlerts.component";
import { DuressBanners } from "@/components/advanced/duress/DuressBanners.component";
import { DuressButton } from "@/components/advanced/duress/DuressButton.component";
import { OwnDuress } from "@/components/advanced/duress/OwnDuress.component";
import { PhoneBanners } from "@/components/advanced/alerting/PhoneBanners.component";
import { RequestAlerts } from "@/components/advanced/nurse-call/RequestAlerts.component";
import { Notices } from "@/components/advanced/shell/Notices.component";

/** Mounted once for a signed-in member, lowest first. They leave the bottom bar in reach. */
export const contentOverlays: ComponentType[] = [
  VoiceCallOverlay,
  RequestAlerts,
  OwnDuress,
];

/** Mounted once, over everything: the bottom bar too. */
export const fullScreenOverlays: ComponentType[] = [DuressAlerts];

/** Under the offline banner, on every signed-in screen. They push the content down. */
export const topBanners: ComponentType[] = [
  DuressBanners,
  PhoneBanners,
  VoiceCallBanner,
  Notices,
];

/** The middle of the bottom bar. */
export const bottomBarControls: ComponentType[] = [DuressButton];
