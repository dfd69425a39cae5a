import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/basic/Button.component";
import { EmptyState } from "@/components/basic/EmptyState.component";

export function Crashed({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon={WarningCircleIcon}
        title={t("shell.crashed.title")}
        body={t("shell.crashed.body")}
        action={
          <Button label={t("common.retry")} onPress={() => void retry()} />
        }
      />
    </View>
  );
}
