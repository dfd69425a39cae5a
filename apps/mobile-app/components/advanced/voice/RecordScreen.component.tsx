import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { VOICEMAIL_MAX_SEC } from "@nurse-call/models";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MicrophoneWarning } from "./MicrophoneWarning.component";
import { Button } from "@/components/basic/Button.component";
import { Card } from "@/components/basic/Card.component";
import { IconBadge } from "@/components/basic/Icon.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { goBack, Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { FieldError } from "@/components/basic/TextField.component";
import { formatStopwatch } from "@/lib/time/format";
import { isLive, useVoiceCall } from "@/services/voice/voice-call.store";
import { useHasMicrophone } from "@/services/voice/microphone.store";
import { usePlaybackWhileShown } from "@/services/voice/playback";
import { useUnsentClips, type Clip } from "@/services/voice/unsent-clips.store";
import { useRecorder } from "@/services/voice/useRecorder";
import { useVoiceCallRecord } from "@/services/voice/useVoiceCalls";
import { keepClip } from "@/services/voice/voicemail";
import { UnsentClip } from "./UnsentClip.component";

function Recorder(call: Pick<Clip, "callId" | "toName">) {
  const { t } = useTranslation();
  const hasMicrophone = useHasMicrophone();
  const inCall = useVoiceCall(({ view }) => isLive(view));
  const { isRecording, elapsedMs, problem, start, stop } = useRecorder(
    (recorded) => keepClip({ ...call, ...recorded })
  );
  const isIdle = !isRecording;
  return (
    <Card>
      <View className="items-center gap-1 py-4">
        <IconBadge
          icon={MicrophoneIcon}
          size={88}
          weight="fill"
          fill={isIdle ? "tint" : "dangerTint"}
          colour={isIdle ? "ink" : "dangerText"}
        />
        <Text variant="display" role="timer">
          {formatStopwatch(elapsedMs)}
        </Text>
        <Text colour="muted" role="status">
          {t(isIdle ? "voice.voicemail.ready" : "voice.voicemail.recording", {
            seconds: VOICEMAIL_MAX_SEC,
          })}
        </Text>
      </View>
      <FieldError message={problem ?? ""} />
      <Button
        size="critical"
        icon={isIdle ? MicrophoneIcon : StopIcon}
        label={t(isIdle ? "voice.voicemail.record" : "voice.voicemail.stop")}
        disabled={isIdle && (!hasMicrophone || inCall)}
        onPress={() => void (isIdle ? start() : stop())}
      />
    </Card>
  );
}

export function RecordScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation();
  const call = useVoiceCallRecord(id);
  const name = call.data?.voicemailTo?.displayName ?? "";
  const clip = useUnsentClips(({ clips }) =>
    clips.find(({ callId }) => callId === id)
  );
  usePlaybackWhileShown();
  return (
    <Screen
      title={t("voice.voicemail.leave")}
      subtitle={name && t("voice.voicemail.to", { name })}
    >
      <MicrophoneWarning />
      <QueryState query={call}>
        {() =>
          clip ? (
            <UnsentClip
              clip={clip}
              onSent={() => navigation.isFocused() && goBack()}
            />
          ) : (
            <Recorder callId={id} toName={name} />
          )
        }
      </QueryState>
    </Screen>
  );
}
