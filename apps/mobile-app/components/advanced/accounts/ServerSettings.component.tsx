import { router } from "expo-router";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { QrCode } from "@/components/basic/QrCode.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { serverUrl } from "@/services/api/server-address";
import { connectPageUrl } from "@/services/accounts/server-link";
import { useSession } from "@/services/accounts/session.store";

/** For Sign-in and Settings, on phones. */
export function ChangeServerButton() {
  const { t } = useTranslation();
  const signedIn = useSession((session) => session.status === "signedIn");
  if (Platform.OS === "web") return null;
  const chosen = serverUrl() !== "";
  return (
    <Button
      variant={chosen ? "quiet" : "primary"}
      label={t(chosen ? "phone.server.change" : "phone.server.none")}
      onPress={() => router.push(signedIn ? "/change-server" : "/server")}
    />
  );
}

export function ServerSettings() {
  const { t } = useTranslation();
  const [showingCode, setShowingCode] = useState(false);
  return (
    <Section title={t("phone.server.title")}>
      <ListRow
        icon={QrCodeIcon}
        title={t("phone.server.connectPhone")}
        subtitle={serverUrl()}
        onPress={() => setShowingCode(true)}
      />
      <ChangeServerButton />
      <Sheet
        open={showingCode}
        title={t("phone.server.connectPhone")}
        onClose={() => setShowingCode(false)}
      >
        <Text>{t("phone.server.scan")}</Text>
        <QrCode value={connectPageUrl()} label={connectPageUrl()} />
        <Text
          variant="caption"
          colour="muted"
          selectable
          className="text-center"
        >
          {connectPageUrl()}
        </Text>
      </Sheet>
    </Section>
  );
}
