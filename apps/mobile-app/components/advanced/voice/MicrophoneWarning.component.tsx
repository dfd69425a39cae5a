import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Text } from "@/components/basic/Text.component";
import { toastError } from "@/lib/toast-error";
import { microphone } from "@/lib/voice/microphone";
import {
  askForMicrophone,
  useHasMicrophone,
  useMicrophone,
} from "@/services/voice/microphone.store";

/** A page cannot open the browser's settings, so there the link leads to the steps in our own. */
function Remedy() {
  const { t } = useTranslation();
  const { openSettings } = microphone;
  const inSettings = usePathname() === "/settings";
  if (openSettings ?? !inSettings) {
    return (
      <Button
        variant="secondary"
        label={t("voice.microphone.openSettings")}
        onPress={() =>
          openSettings
            ? void openSettings().catch(toastError)
            : router.push("/settings")
        }
      />
    );
  }
  return (
    <>
      <Text colour="warningText">{t("voice.microphone.browserSteps")}</Text>
      <Button
        variant="secondary"
        label={t("voice.microphone.checkAgain")}
        onPress={() => void askForMicrophone().catch(toastError)}
      />
    </>
  );
}

export function MicrophoneWarning() {
  const { t } = useTranslation();
  const { access } = useMicrophone();
  if (access === "usable") return null;
  return (
    <Banner
      tone="warning"
      icon={MicrophoneSlashIcon}
      title={t(`voice.microphone.${access}`)}
      body={t(`voice.microphone.${access}Body`)}
    >
      {access === "denied" && <Remedy />}
    </Banner>
  );
}

/** The same, at the head of a list. */
export function ListWarning() {
  return useHasMicrophone() ? null : (
    <View className="pb-2">
      <MicrophoneWarning />
    </View>
  );
}
