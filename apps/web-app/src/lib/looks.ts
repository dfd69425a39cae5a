import { nurseCallIconsFrom } from "@nurse-call/config";
import type { Priority, ReasonIcon } from "@nurse-call/models";
import {
  BandaidsIcon,
  BedIcon,
  BellIcon,
  ChatCircleDotsIcon,
  DropIcon,
  HandPalmIcon,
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
