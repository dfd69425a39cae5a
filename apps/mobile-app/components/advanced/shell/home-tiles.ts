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
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { isLeadOrAdmin, type User } from "@nurse-call/models";
import type { Href } from "expo-router";
import type { ParseKeys } from "i18next";
import type { Icon } from "phosphor-react-native";
import {
  useOpenCount,
  useSiteOpenCount,
} from "@/services/nurse-call/useOpenCount";
import {
  useMissedVoiceCallCount,
  useUnplayedCount,
  useUnreadMessageCount,
} from "@/services/alerting/useUnread";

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
