import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SignedOutFrame } from "@/components/advanced/shell/SignedOutFrame.component";
import { Button } from "@/components/basic/Button.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { serverUrl } from "@/services/api/server-address";
import { appLink } from "@/services/accounts/server-link";

/** Where the QR code lands. A browser always uses the server that served it. */
export function ServerScreen() {
  const { t } = useTranslation();
  return (
    <SignedOutFrame>
      <Screen
        title={t("phone.server.connectPhone")}
        subtitle={serverUrl()}
        back={false}
      >
        <Text>{t("phone.readiness.stayOpenInBrowser")}</Text>
        <Button
          size="critical"
          label={t("phone.server.openApp")}
          onPress={() => location.assign(appLink())}
        />
        <Button
          variant="secondary"
          label={t("phone.server.useBrowser")}
          onPress={() => router.replace("/")}
        />
      </Screen>
    </SignedOutFrame>
  );
}
