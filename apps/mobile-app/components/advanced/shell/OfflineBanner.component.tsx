import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { useOnline } from "@/services/socket/useOnline";

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-warningTint px-4 py-2"
    >
      <Icon icon={WifiSlashIcon} size={18} colour="warningText" weight="bold" />
      <Text variant="captionStrong" colour="warningText" className="shrink">
        {t("shell.offline")}
      </Text>
    </View>
  );
}
