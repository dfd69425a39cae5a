import {
  CheckCircleIcon,
  HourglassIcon,
  PersonSimpleRunIcon,
  WarningIcon,
  XCircleIcon,
  type Icon,
} from "@phosphor-icons/react";
import type { NeedProgress } from "../../services/bedside/needs";

export const PROGRESS_GLYPHS: Record<NeedProgress, Icon> = {
  unsent: WarningIcon,
  sending: HourglassIcon,
  sent: CheckCircleIcon,
  undelivered: HourglassIcon,
  delivered: CheckCircleIcon,
  attending: PersonSimpleRunIcon,
  cancelled: XCircleIcon,
};
