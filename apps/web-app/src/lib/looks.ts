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

export const PRIORITY_GLYPHS: Record<Priority, Icon> = {
  emergency: SirenIcon,
  urgent: WarningIcon,
  assistance: HandPalmIcon,
  routine: BellIcon,
};

export const REASON_GLYPHS: Record<ReasonIcon, Icon> = {
  fall: BandaidsIcon,
  breathing: WindIcon,
  pain: LightningIcon,
  iv: DropIcon,
  toilet: ToiletIcon,
  medication: PillIcon,
  drink: PintGlassIcon,
  comfort: BedIcon,
  other: ChatCircleDotsIcon,
};
