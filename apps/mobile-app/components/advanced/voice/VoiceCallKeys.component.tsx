import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { SkipForwardIcon } from "phosphor-react-native/src/icons/SkipForward";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { VoicemailIcon } from "phosphor-react-native/src/icons/Voicemail";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/basic/Button.component";
import { IconBadge, type Glyph } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { SpringPressable } from "@/components/ui/SpringPressable.component";
import { useWrite } from "@/services/api/useWrite";
import type { VoiceCallView } from "@/services/voice/voice-call.store";
import {
  currentVoiceCall,
  dial,
  putVoiceCallAway,
} from "@/services/voice/voice-calls";
import { useHasMicrophone } from "@/services/voice/microphone.store";

// Hang up is pale: solid red is the Duress button, just below.
const LOOKS = {
  plain: { fill: "page", colour: "ink" },
  on: { fill: "ink", colour: "page" },
  answer: { fill: "accent", colour: "onAccent" },
  end: { fill: "dangerTint", colour: "dangerText" },
} as const;

interface VoiceCallKeyProps {
  label: string;
  icon: Glyph;
  look?: keyof typeof LOOKS;
  /** Makes it a switch. */
  on?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function VoiceCallKey({
  label,
  icon,
  look = "plain",
  on,
  ...press
}: VoiceCallKeyProps) {
  return (
    <SpringPressable
      role={on === undefined ? "button" : "switch"}
      aria-checked={on}
      aria-label={label}
      className={`flex-1 ${press.disabled ? "opacity-50" : ""}`}
      surfaceClassName="items-center gap-1.5"
      {...press}
    >
      <IconBadge
        icon={icon}
        size={68}
        weight="fill"
        {...LOOKS[on ? "on" : look]}
      />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

export function VoiceCallKeys({ view }: { view: VoiceCallView }) {
  const { t } = useTranslation();
  const hasMicrophone = useHasMicrophone();
  const isIncoming = view.phase === "incoming";
  const endKey = (
    <VoiceCallKey
      label={t(isIncoming ? "voice.call.decline" : "voice.call.hangUp")}
      icon={PhoneDisconnectIcon}
      look="end"
      onPress={() => currentVoiceCall()?.hangUp()}
    />
  );
  // Hang up takes Decline's place and not Answer's, so a double tap cannot end the call.
  return (
    <View className="flex-row">
      {endKey}
      {isIncoming ? (
        <VoiceCallKey
          label={t("voice.call.answer")}
          icon={PhoneIcon}
          look="answer"
          disabled={!hasMicrophone}
          onPress={() => void currentVoiceCall()?.answer()}
        />
      ) : (
        <>
          <VoiceCallKey
            label={t("voice.call.mute")}
            icon={MicrophoneSlashIcon}
            on={view.muted}
            onPress={() => currentVoiceCall()?.setMuted(!view.muted)}
          />
          <VoiceCallKey
            label={t("voice.call.speaker")}
            icon={SpeakerHighIcon}
            on={view.speaker}
            onPress={() => currentVoiceCall()?.setSpeaker(!view.speaker)}
          />
        </>
      )}
    </View>
  );
}

/** What the caller can do once somebody has not answered. */
export function VoiceCallOffers({
  view: { phase, record, other },
}: {
  view: VoiceCallView;
}) {
  const { t } = useTranslation();
  const tryNext = useWrite({ send: async () => currentVoiceCall()?.tryNext() });
  const isEnded = phase === "ended";
  const isWaiting = phase === "ringing" && record?.wasMissed === true;
  const recipient =
    isWaiting || (isEnded && record?.state === "missed")
      ? record?.voicemailTo
      : null;
  if (!isEnded && !isWaiting) return null;

  const leaveVoicemail = (callId: string) => {
    currentVoiceCall()?.hangUp();
    putVoiceCallAway();
    router.push(`/voicemail/${callId}`);
  };
  return (
    <View className="gap-2">
      {record && recipient && (
        <>
          <Text variant="caption" colour="muted" className="text-center">
            {t("voice.call.voicemailFor", { name: recipient.displayName })}
          </Text>
          <Button
            icon={VoicemailIcon}
            label={t("voice.call.voicemail")}
            onPress={() => leaveVoicemail(record.id)}
          />
        </>
      )}
      {isWaiting && record.hasOtherHolder && (
        <Button
          variant="secondary"
          icon={SkipForwardIcon}
          label={t("voice.call.tryNext")}
          busy={tryNext.isPending}
          onPress={() => tryNext.mutate()}
        />
      )}
      {isEnded && record?.endReason !== "no_holder" && (
        <Button
          variant="secondary"
          icon={PhoneIcon}
          label={t("voice.call.again")}
          onPress={() => dial(other)}
        />
      )}
    </View>
  );
}
