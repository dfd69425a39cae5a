import { router } from "expo-router";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { Pressable } from "@/components/ui/Pressable.component";
import { useSpeaker } from "@/lib/tones/speaker";
import { useTappedPath } from "@/services/alerting/notifications";
import { useDuty } from "@/services/alerting/duty.store";
import { lostLinkWording, snoozeLostLink } from "@/services/alerting/lost-link";
import { useConnection } from "@/services/socket/useOnline";

/** It needs no handler: any tap on the page unlocks the speaker. */
function SoundLockedStrip() {
  const { t } = useTranslation();
  if (useSpeaker((speaker) => speaker.unlocked)) return null;
  return (
    <Pressable
      role="button"
      className="min-h-12 flex-row items-center justify-center gap-2 bg-dangerTint px-4 py-2 active:opacity-70"
    >
      <Icon icon={BellSlashIcon} size={18} colour="dangerText" weight="bold" />
      <Text variant="captionStrong" colour="dangerText" className="shrink">
        {t("phone.readiness.soundLocked")}
      </Text>
    </Pressable>
  );
}

function LostLinkBanner() {
  const { t } = useTranslation();
  const lostLink = useDuty((duty) => duty.lostLink);
  const takingCalls = useConnection((connection) => connection.takingCalls);
  if (lostLink === "no") return null;
  return (
    <View className="w-full max-w-screen-sm self-center px-2 pt-2">
      <Banner
        tone="danger"
        icon={BellSlashIcon}
        {...lostLinkWording(takingCalls)}
      >
        {lostLink === "sounding" && (
          <Button
            variant="secondary"
            label={t("phone.action.snooze")}
            onPress={snoozeLostLink}
          />
        )}
      </Banner>
    </View>
  );
}

function useOpenTappedNotification(): void {
  const path = useTappedPath((tapped) => tapped.path);
  useEffect(() => {
    if (!path) return;
    useTappedPath.setState({ path: null });
    router.navigate(path);
  }, [path]);
}

/** On every signed-in screen. */
export function PhoneBanners() {
  useOpenTappedNotification();
  return (
    <>
      <SoundLockedStrip />
      <LostLinkBanner />
    </>
  );
}
