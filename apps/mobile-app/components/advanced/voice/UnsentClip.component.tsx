import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/basic/Badge.component";
import { Button } from "@/components/basic/Button.component";
import { Card } from "@/components/basic/Card.component";
import { ConfirmSheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { FieldError } from "@/components/basic/TextField.component";
import { describeError } from "@/lib/errors";
import { formatStopwatch } from "@/lib/time/format";
import { useWrite } from "@/services/api/useWrite";
import { stopPlaying } from "@/services/voice/playback";
import type { Clip } from "@/services/voice/unsent-clips.store";
import { discardClip, sendClip } from "@/services/voice/voicemail";
import { showToast } from "@/lib/toast";
import { PlayButton } from "./PlayButton.component";

interface UnsentClipProps {
  clip: Clip;
  onSent?: () => void;
}

export function UnsentClip({ clip, onSent }: UnsentClipProps) {
  const { t } = useTranslation();
  const [discarding, setDiscarding] = useState(false);
  const name = clip.toName;
  const send = useWrite(
    { send: sendClip },
    {
      onDone() {
        showToast(t("voice.voicemail.sent", { name }), "success");
        onSent?.();
      },
      onError: null,
    }
  );

  return (
    <Card>
      <View className="gap-1">
        <Text variant="label">
          {t("voice.voicemail.to", { name })} ·{" "}
          {formatStopwatch(clip.durationSec * 1000)}
        </Text>
        <Badge tone="warning" label={t("voice.voicemail.unsent")} />
      </View>
      <FieldError message={send.error ? describeError(send.error) : ""} />
      <Button
        icon={PaperPlaneRightIcon}
        label={t(send.isError ? "common.retry" : "voice.voicemail.send")}
        busy={send.isPending}
        onPress={() => {
          stopPlaying();
          send.mutate(clip);
        }}
      />
      <View className="flex-row flex-wrap gap-2">
        <PlayButton
          clip={{ id: clip.uri, uri: clip.uri }}
          variant="secondary"
        />
        <Button
          variant="secondary"
          icon={TrashIcon}
          label={t("voice.voicemail.discard")}
          disabled={send.isPending}
          onPress={() => setDiscarding(true)}
          className="grow basis-28"
        />
      </View>
      <ConfirmSheet
        danger
        open={discarding}
        title={t("voice.voicemail.discardTitle")}
        body={t("voice.voicemail.discardBody", { name })}
        confirmLabel={t("voice.voicemail.discard")}
        onClose={() => setDiscarding(false)}
        onConfirm={() => {
          stopPlaying();
          discardClip(clip);
        }}
      />
    </Card>
  );
}
