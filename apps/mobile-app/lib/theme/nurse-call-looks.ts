import { nurseCallIconsFrom, type Colour } from "@nurse-call/config";
import type {
  HelpKind,
  NurseCall,
  Priority,
  ReasonIcon,
  RiskFlag,
} from "@nurse-call/models";
import type { Icon } from "phosphor-react-native";
import { ArrowBendUpRightIcon } from "phosphor-react-native/src/icons/ArrowBendUpRight";
import { BandaidsIcon } from "phosphor-react-native/src/icons/Bandaids";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { BiohazardIcon } from "phosphor-react-native/src/icons/Biohazard";
import { BrainIcon } from "phosphor-react-native/src/icons/Brain";
import { ChatCircleDotsIcon } from "phosphor-react-native/src/icons/ChatCircleDots";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { DropIcon } from "phosphor-react-native/src/icons/Drop";
import { EarSlashIcon } from "phosphor-react-native/src/icons/EarSlash";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { FlowerIcon } from "phosphor-react-native/src/icons/Flower";
import { ForkKnifeIcon } from "phosphor-react-native/src/icons/ForkKnife";
import { HandFistIcon } from "phosphor-react-native/src/icons/HandFist";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm";
import { HandshakeIcon } from "phosphor-react-native/src/icons/Handshake";
import { HeartbeatIcon } from "phosphor-react-native/src/icons/Heartbeat";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { PersonSimpleWalkIcon } from "phosphor-react-native/src/icons/PersonSimpleWalk";
import { PillIcon } from "phosphor-react-native/src/icons/Pill";
import { PintGlassIcon } from "phosphor-react-native/src/icons/PintGlass";
import { SirenIcon } from "phosphor-react-native/src/icons/Siren";
import { ThumbsUpIcon } from "phosphor-react-native/src/icons/ThumbsUp";
import { ToiletIcon } from "phosphor-react-native/src/icons/Toilet";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WindIcon } from "phosphor-react-native/src/icons/Wind";

const icons = nurseCallIconsFrom({
  BandaidsIcon,
  BedIcon,
  BellIcon,
  ChatCircleDotsIcon,
  DropIcon,
  HandPalmIcon,
  HandshakeIcon,
  HeartbeatIcon,
  LightningIcon,
  PillIcon,
  PintGlassIcon,
  SirenIcon,
  ToiletIcon,
  WarningIcon,
  WindIcon,
});

export const priorityLooks: Record<
  Priority,
  { icon: Icon; fill: Colour; text: Colour }
> = {
  emergency: {
    icon: icons.priority.emergency,
    fill: "emergency",
    text: "onEmergency",
  },
  urgent: { icon: icons.priority.urgent, fill: "urgent", text: "onUrgent" },
  assistance: {
    icon: icons.priority.assistance,
    fill: "assistance",
    text: "onAssistance",
  },
  routine: { icon: icons.priority.routine, fill: "routine", text: "onRoutine" },
};

export const reasonIcons: Record<ReasonIcon, Icon> = icons.reason;

export const helpIcons: Record<HelpKind, Icon> = icons.help;

/** What a call needs: the help that was asked for, or else its reason. */
export function needIcon(call: Pick<NurseCall, "help" | "reasonIcon">): Icon {
  return call.help ? helpIcons[call.help] : reasonIcons[call.reasonIcon];
}

export const riskIcons: Record<RiskFlag, Icon> = {
  falls: PersonSimpleWalkIcon,
  confusion: BrainIcon,
  infection: BiohazardIcon,
  allergy: FlowerIcon,
  aggression: HandFistIcon,
  swallowing: ForkKnifeIcon,
  hearing: EarSlashIcon,
  sight: EyeSlashIcon,
};

const outcomeIcons = new Map<string, Icon>([
  ["care_given", HandHeartIcon],
  ["referred", ArrowBendUpRightIcon],
  ["no_action_needed", ThumbsUpIcon],
  ["false_alarm", BellSlashIcon],
  ["duplicate", CopyIcon],
  ["cleared_at_bedside", BedIcon],
]);

/** A site may add outcomes of its own. */
export function outcomeIcon(code: string): Icon {
  return outcomeIcons.get(code) ?? CheckIcon;
}
