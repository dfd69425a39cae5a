import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import type { User } from "@nurse-call/models";
import type { Href } from "expo-router";
import type { ParseKeys } from "i18next";
import type { Icon } from "phosphor-react-native";
import type { ComponentType } from "react";
import {
  ReadinessWarnings,
  StayOpenNote,
} from "@/components/advanced/readiness/ReadinessCard.component";

export interface HomeTile {
  label: ParseKeys;
  icon: Icon;
  href: Href;
  useBadge?: () => number;
  visibleTo?: (user: User) => boolean;
}

/** In the order shown. */
export const homeTiles: HomeTile[] = [
  { label: "shell.settings.title", icon: GearSixIcon, href: "/settings" },
];

/** Above the tiles, in the order shown. A card with nothing to say draws nothing. */
export const homeCards: ComponentType[] = [ReadinessWarnings];

/** Under the tiles. */
export const homeFooterCards: ComponentType[] = [StayOpenNote];
