type IconName =
  | "BandaidsIcon"
  | "BedIcon"
  | "BellIcon"
  | "ChatCircleDotsIcon"
  | "DropIcon"
  | "HandPalmIcon"
  | "HandshakeIcon"
  | "HeartbeatIcon"
  | "LightningIcon"
  | "PillIcon"
  | "PintGlassIcon"
  | "SirenIcon"
  | "ToiletIcon"
  | "WarningIcon"
  | "WindIcon";

/** A patient and their nurse see the same picture. Each app hands in its own platform's Phosphor icons. */
export function nurseCallIconsFrom<Icon>(icons: Record<IconName, Icon>) {
  return {
    priority: {
      emergency: icons.SirenIcon,
      urgent: icons.WarningIcon,
      assistance: icons.HandPalmIcon,
      routine: icons.BellIcon,
    },
    help: { hand: icons.HandshakeIcon, team: icons.HeartbeatIcon },
    reason: {
      toilet: icons.ToiletIcon,
      pain: icons.LightningIcon,
      medication: icons.PillIcon,
      drink: icons.PintGlassIcon,
      fall: icons.BandaidsIcon,
      iv: icons.DropIcon,
      breathing: icons.WindIcon,
      comfort: icons.BedIcon,
      other: icons.ChatCircleDotsIcon,
    },
  };
}
