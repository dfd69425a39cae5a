import { nurseCallIconsFrom } from "@nurse-call/config";
import type { HelpKind, Priority, ReasonIcon } from "@nurse-call/models";
import {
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
  type Icon,
} from "@phosphor-icons/react";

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

export const PRIORITY_GLYPHS: Record<Priority, Icon> = icons.priority;
export const REASON_GLYPHS: Record<ReasonIcon, Icon> = icons.reason;
export const HELP_GLYPHS: Record<HelpKind, Icon> = icons.help;
