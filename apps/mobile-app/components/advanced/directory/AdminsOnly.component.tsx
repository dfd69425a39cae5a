import { Stack } from "expo-router";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useTranslation } from "react-i18next";
import { Crashed } from "@/components/advanced/shell/Crashed.component";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { Screen } from "@/components/basic/Screen.component";
import { usePalette } from "@/lib/theme/usePalette";
import { useMember } from "@/services/accounts/session.store";

/** The layout of every set-up screen. */
export function AdminsOnly() {
  const { t } = useTranslation();
  const contentStyle = { backgroundColor: usePalette().page };
  if (useMember().user.isAdmin) {
    return (
      <Stack
        unstable_screenErrorBoundary={Crashed}
        screenOptions={{ headerShown: false, contentStyle }}
      />
    );
  }
  return (
    <Screen title={t("setup.title")}>
      <EmptyState icon={UsersIcon} title={t("setup.adminsOnly")} />
    </Screen>
  );
}
