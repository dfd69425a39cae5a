import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SignedOutFrame } from "@/components/advanced/shell/SignedOutFrame.component";
import { Button } from "@/components/basic/Button.component";
import { EmptyState } from "@/components/basic/EmptyState.component";

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <SignedOutFrame>
      <EmptyState
        icon={CompassIcon}
        title={t("shell.notFound.title")}
        action={
          <Button
            label={t("shell.notFound.action")}
            onPress={() => router.replace("/")}
          />
        }
      />
    </SignedOutFrame>
  );
}
