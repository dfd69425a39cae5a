import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NotificationTest } from "@/components/advanced/alerting/NotificationTest.component";
import { SelfTest } from "@/components/advanced/duress/SelfTest.component";
import { MyShiftsRow } from "@/components/advanced/shifts/MyShiftsScreen.component";
import { MicrophoneWarning } from "@/components/advanced/voice/MicrophoneWarning.component";
import { Avatar } from "@/components/basic/Avatar.component";
import { Badge } from "@/components/basic/Badge.component";
import { Card } from "@/components/basic/Card.component";
import { ChipGroup } from "@/components/basic/Chip.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { useRoles } from "@/services/directory/useDirectory";
import { useMember } from "@/services/accounts/session.store";
import { LogOut } from "./LogOut.component";
import { ChangePassword } from "./ChangePassword.component";
import { ServerSettings } from "./ServerSettings.component";

function Profile() {
  const { t } = useTranslation();
  const { user, site } = useMember();
  const { data: roles = [] } = useRoles();
  const titles = [
    ...roles
      .filter((role) => role.active && user.roleIds.includes(role.id))
      .map((role) => role.name),
    ...(user.isLead ? [t("shell.settings.lead")] : []),
    ...(user.isAdmin ? [t("shell.settings.admin")] : []),
  ];
  return (
    <Card className="flex-row items-center gap-4">
      <Avatar name={user.displayName} size={64} />
      <View className="flex-1 gap-1">
        <Text variant="heading">{user.displayName}</Text>
        <Text variant="caption" colour="muted">
          {user.username} · {site.name}
        </Text>
        <ChipGroup>
          {[...new Set(titles)].map((title) => (
            <Badge key={title} tone="success" label={title} />
          ))}
        </ChipGroup>
      </View>
    </Card>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("shell.settings.title")}>
      <Profile />
      {/* First, since a shared phone changes hands at every shift. */}
      <LogOut />
      <MyShiftsRow />
      <ChangePassword />
      <MicrophoneWarning />
      <NotificationTest />
      <SelfTest />
      <ServerSettings />
    </Screen>
  );
}
