import type { Icon } from "phosphor-react-native";
import { BroomIcon } from "phosphor-react-native/src/icons/Broom";
import { FirstAidIcon } from "phosphor-react-native/src/icons/FirstAid";
import { ForkKnifeIcon } from "phosphor-react-native/src/icons/ForkKnife";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import { IdentificationBadgeIcon } from "phosphor-react-native/src/icons/IdentificationBadge";
import { PillIcon } from "phosphor-react-native/src/icons/Pill";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { StethoscopeIcon } from "phosphor-react-native/src/icons/Stethoscope";
import { WheelchairIcon } from "phosphor-react-native/src/icons/Wheelchair";

export const roleIcons = [
  { key: "nurse", icon: FirstAidIcon },
  { key: "carer", icon: HandHeartIcon },
  { key: "doctor", icon: StethoscopeIcon },
  { key: "pharmacist", icon: PillIcon },
  { key: "porter", icon: WheelchairIcon },
  { key: "security", icon: ShieldCheckIcon },
  { key: "cleaning", icon: BroomIcon },
  { key: "catering", icon: ForkKnifeIcon },
  { key: "other", icon: IdentificationBadgeIcon },
] as const;

/** The API takes any key, so one that is not listed gets the plain badge. */
export function roleIcon(iconKey: string): Icon {
  return (
    roleIcons.find(({ key }) => key === iconKey)?.icon ??
    IdentificationBadgeIcon
  );
}
