import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { KanbanIcon } from "phosphor-react-native/src/icons/Kanban";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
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
import { isLeadOrAdmin } from "@/lib/access";
import {
  useOpenCount,
  useSiteOpenCount,
} from "@/services/requests/useOpenCount";
import { ShiftCard } from "@/components/advanced/shifts/ShiftCard.component";

export interface HomeTile {
  label: ParseKeys;
  icon: Icon;
  href: Href;
  useBadge?: () => number;
  visibleTo?: (user: User) => boolean;
}

/** In the order shown. */
export const homeTiles: HomeTile[] = [
  {
    label: "requests.title",
    icon: BellRingingIcon,
    href: "/requests",
    useBadge: useOpenCount,
  },
  { label: "requests.raise.title", icon: PlusCircleIcon, href: "/raise" },
  { label: "requests.rooms.title", icon: BedIcon, href: "/rooms" },
  {
    label: "requests.board.title",
    icon: KanbanIcon,
    href: "/board",
    useBadge: useSiteOpenCount,
    visibleTo: isLeadOrAdmin,
  },
  { label: "shell.settings.title", icon: GearSixIcon, href: "/settings" },
];

/** Above the tiles, in the order shown. A card with nothing to say draws nothing. */
export const homeCards: ComponentType[] = [ReadinessWarnings, ShiftCard];

/** Under the tiles. */
export const homeFooterCards: ComponentType[] = [StayOpenNote];
