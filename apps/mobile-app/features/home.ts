import { AddressBookIcon } from "phosphor-react-native/src/icons/AddressBook";
import { ChatCircleTextIcon } from "phosphor-react-native/src/icons/ChatCircleText";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { VoicemailIcon } from "phosphor-react-native/src/icons/Voicemail";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { KanbanIcon } from "phosphor-react-native/src/icons/Kanban";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import { SlidersIcon } from "phosphor-react-native/src/icons/Sliders";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import type { User } from "@nurse-call/models";
import type { Href } from "expo-router";
import type { ParseKeys } from "i18next";
import type { Icon } from "phosphor-react-native";
import type { ComponentType } from "react";
import { Whereabouts } from "@/components/advanced/duress/Whereabouts.component";
import {
  ReadinessWarnings,
  StayOpenNote,
} from "@/components/advanced/alerting/ReadinessCard.component";
import { QueuedRaisesOnHome } from "@/components/advanced/nurse-call/QueuedRaises.component";
import { SetupChecklist } from "@/components/advanced/directory/SetupChecklist.component";
import { isLeadOrAdmin } from "@/lib/access";
import {
  useOpenCount,
  useSiteOpenCount,
} from "@/services/nurse-call/useOpenCount";
import { ShiftCard } from "@/components/advanced/shifts/ShiftCard.component";
import {
  useMissedVoiceCallCount,
  useUnplayedCount,
  useUnreadMessageCount,
} from "@/services/alerting/useUnread";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { UncoveredRooms } from "@/components/advanced/shifts/coverage/UncoveredRooms.component";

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
  {
    label: "voice.calls.title",
    icon: PhoneIcon,
    href: "/calls",
    useBadge: useMissedVoiceCallCount,
  },
  {
    label: "messages.title",
    icon: ChatCircleTextIcon,
    href: "/messages",
    useBadge: useUnreadMessageCount,
  },
  {
    label: "voice.voicemail.title",
    icon: VoicemailIcon,
    href: "/voicemail",
    useBadge: useUnplayedCount,
  },
  { label: "voice.contacts.title", icon: AddressBookIcon, href: "/contacts" },
  { label: "requests.rooms.title", icon: BedIcon, href: "/rooms" },
  {
    label: "requests.board.title",
    icon: KanbanIcon,
    href: "/board",
    useBadge: useSiteOpenCount,
    visibleTo: isLeadOrAdmin,
  },
  {
    label: "roster.coverage.title",
    icon: ShieldCheckIcon,
    href: "/coverage",
    visibleTo: isLeadOrAdmin,
  },
  {
    label: "roster.title",
    icon: CalendarBlankIcon,
    href: "/roster",
    visibleTo: isLeadOrAdmin,
  },
  {
    label: "reports.title",
    icon: ChartBarIcon,
    href: "/reports",
    visibleTo: isLeadOrAdmin,
  },
  {
    label: "setup.title",
    icon: SlidersIcon,
    href: "/setup",
    visibleTo: (user) => user.isAdmin,
  },
  { label: "shell.settings.title", icon: GearSixIcon, href: "/settings" },
];

/** Above the tiles, in the order shown. A card with nothing to say draws nothing. */
export const homeCards: ComponentType[] = [
  QueuedRaisesOnHome,
  ReadinessWarnings,
  SetupChecklist,
  ShiftCard,
  UncoveredRooms,
];

/** Under the tiles. */
export const homeFooterCards: ComponentType[] = [Whereabouts, StayOpenNote];
