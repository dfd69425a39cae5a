import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { VoicemailIcon } from "phosphor-react-native/src/icons/Voicemail";
import type { Voicemail } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { markPlayed } from "@/services/voice/receipts";
import { ListWarning } from "./MicrophoneWarning.component";
import { PaginatedList } from "@/components/basic/PaginatedList.component";
import { Avatar } from "@/components/basic/Avatar.component";
import { Badge } from "@/components/basic/Badge.component";
import { Button } from "@/components/basic/Button.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Screen } from "@/components/basic/Screen.component";
import { formatStopwatch } from "@/lib/time/format";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { dial } from "@/services/voice/voice-calls";
import { useHasMicrophone } from "@/services/voice/microphone.store";
import { usePlaybackWhileShown } from "@/services/voice/playback";
import { useUnsentClips } from "@/services/voice/unsent-clips.store";
import { useVoicemail } from "@/services/voice/useVoiceCalls";
import { PlayButton } from "./PlayButton.component";
import { UnsentClip } from "./UnsentClip.component";

function VoicemailCard({ voicemail }: { voicemail: Voicemail }) {
  const { t } = useTranslation();
  const { when } = useSiteTime();
  const hasMicrophone = useHasMicrophone();
  const { id, audioRef, fromName: name, played } = voicemail;
  const onHeard = () => markPlayed(id);
  return (
    <View testID="voicemail" className="rounded-card bg-card">
      <ListRow
        title={name}
        subtitle={`${when(voicemail.createdAt)} · ${formatStopwatch(voicemail.durationSec * 1000)}`}
        leading={<Avatar name={name} />}
        trailing={
          <View>
            <Badge
              tone={played ? "neutral" : "success"}
              label={t(
                played ? "voice.voicemail.played" : "voice.voicemail.new"
              )}
            />
          </View>
        }
      />
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        <PlayButton
          clip={{ id, audioRef, onHeard }}
          variant={played ? "secondary" : "primary"}
        />
        <Button
          variant="secondary"
          icon={PhoneIcon}
          label={t("voice.voicemail.callBack")}
          disabled={!hasMicrophone}
          onPress={() =>
            dial({ targetType: "person", targetId: voicemail.fromUserId, name })
          }
          className="grow basis-28"
        />
      </View>
    </View>
  );
}

export function VoicemailScreen() {
  const { t } = useTranslation();
  const inbox = useVoicemail();
  const unsent = useUnsentClips(({ clips }) => clips);
  usePlaybackWhileShown();
  return (
    <Screen title={t("voice.voicemail.title")} scroll={false}>
      <PaginatedList
        pages={inbox}
        header={
          <>
            <ListWarning />
            {unsent.map((clip) => (
              <View key={clip.uri} className="pb-2">
                <UnsentClip clip={clip} />
              </View>
            ))}
          </>
        }
        empty={{
          icon: VoicemailIcon,
          title: t("voice.voicemail.empty"),
          body: t("voice.voicemail.emptyBody"),
        }}
      >
        {(voicemail) => <VoicemailCard voicemail={voicemail} />}
      </PaginatedList>
    </Screen>
  );
}
