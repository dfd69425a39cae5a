import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { usePathname } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import { Avatar } from "@/components/basic/Avatar.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Elapsed } from "@/components/advanced/clock/Elapsed.component";
import { Text } from "@/components/basic/Text.component";
import { Portal } from "@/components/ui/Portal.component";
import { useDismiss } from "@/components/ui/useDismiss";
import {
  changeVoiceCallView,
  useVoiceCall,
  type VoiceCallView,
} from "@/services/voice/voice-call.store";
import { putVoiceCallAway } from "@/services/voice/voice-calls";
import { VoiceCallKeys, VoiceCallOffers } from "./VoiceCallKeys.component";
import { MicrophoneWarning } from "./MicrophoneWarning.component";

const ROOMY_HEIGHT = 720;

/** Whoever answered a role or an assignment is named in its place. */
function nameOn({ other, record }: VoiceCallView): string {
  const isPost = other.targetType !== "person";
  return (isPost ? record?.answeredByName : null) ?? other.name;
}

function VoiceCallPanel({ view }: { view: VoiceCallView }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { phase, record } = view;
  const isEnded = phase === "ended";
  const name = nameOn(view);
  const post = record?.targetType !== "person" && record?.targetName;
  useDismiss(putVoiceCallAway);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View className="absolute inset-0 items-center bg-black/60 p-2">
      <View
        role="dialog"
        aria-label={t("voice.call.label")}
        className="w-full max-w-lg flex-1 rounded-sheet border border-line bg-card"
      >
        <Button
          variant="quiet"
          icon={isEnded ? XIcon : CaretDownIcon}
          label={t(isEnded ? "common.close" : "voice.call.hide")}
          onPress={putVoiceCallAway}
          className="m-1 self-start"
        />
        <ScrollView
          tabIndex={0}
          contentContainerClassName="grow gap-4 px-4 pb-4"
        >
          <View className="grow items-center justify-center gap-1">
            {height >= ROOMY_HEIGHT && <Avatar name={name} size={112} />}
            <Text
              variant="title"
              role="heading"
              aria-level={2}
              className="max-w-full pt-2 text-center"
            >
              {name}
            </Text>
            {post && post !== name ? (
              <Text colour="muted" className="text-center">
                {t("voice.call.for", { name: post })}
              </Text>
            ) : null}
            <Text variant="label" role="status" className="text-center">
              {phase === "ended"
                ? view.outcome
                : t(`voice.call.${phase}`, {
                    name: record?.ringing?.displayName,
                  })}
            </Text>
            {record && !isEnded && phase !== "incoming" && (
              <Elapsed
                stopwatch
                role="timer"
                variant="heading"
                colour="muted"
                since={record.answeredAt ?? record.startedAt}
              />
            )}
          </View>
          <MicrophoneWarning />
          <VoiceCallOffers view={view} />
        </ScrollView>
        <View className="px-2 pb-6">
          {!isEnded && <VoiceCallKeys view={view} />}
        </View>
      </View>
    </View>
  );
}

/** Over the screen and under request and duress alerts. The bottom bar stays in reach. */
export function VoiceCallOverlay() {
  const { view } = useVoiceCall();
  const pathname = usePathname();
  // Going to another screen means wanting to see it.
  useEffect(() => putVoiceCallAway, [pathname]);
  if (!view || view.hidden) return null;
  return (
    <Portal>
      <VoiceCallPanel view={view} />
    </Portal>
  );
}

/** A call that goes on behind another screen. */
export function VoiceCallBanner() {
  const { t } = useTranslation();
  const { view } = useVoiceCall();
  if (!view?.hidden) return null;
  const wording = view.phase === "incoming" ? "isCalling" : "with";
  return (
    <View className="w-full max-w-screen-sm self-center px-2 pt-2">
      <Banner
        tone="success"
        icon={PhoneIcon}
        title={t(`voice.call.${wording}`, { name: nameOn(view) })}
        trailing={
          <Button
            variant="secondary"
            label={t("voice.call.show")}
            onPress={() => changeVoiceCallView({ hidden: false })}
          />
        }
      />
    </View>
  );
}
