import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { useConnection, useOnline } from "@/services/socket/useOnline";

const LOOKS = {
  offline: {
    icon: WifiSlashIcon,
    ground: "bg-warningTint",
    colour: "warningText",
  },
  notTakingCalls: {
    icon: WarningIcon,
    ground: "bg-dangerTint",
    colour: "dangerText",
  },
} as const;

export function OfflineBanner() {
  const { t } = useTranslation();
  const online = useOnline();
  const takingCalls = useConnection((connection) => connection.takingCalls);
  if (online && takingCalls) return null;
  const trouble = online ? "notTakingCalls" : "offline";
  const { icon, ground, colour } = LOOKS[trouble];
  return (
    <View
      role="alert"
      className={`flex-row items-center justify-center gap-2 px-4 py-2 ${ground}`}
    >
      <Icon icon={icon} size={18} colour={colour} weight="bold" />
      <Text variant="captionStrong" colour={colour} className="shrink">
        {t(`shell.${trouble}`)}
      </Text>
    </View>
  );
}
