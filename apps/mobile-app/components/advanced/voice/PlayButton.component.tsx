import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { formatStopwatch } from "@/lib/time/format";
import {
  play,
  stopPlaying,
  usePlayback,
  type Playable,
} from "@/services/voice/playback";

interface PlayButtonProps {
  clip: Playable;
  variant: "primary" | "secondary";
}

export function PlayButton({ clip, variant }: PlayButtonProps) {
  const { t } = useTranslation();
  const seconds = usePlayback(({ id, seconds }) =>
    id === clip.id ? seconds : undefined
  );
  const isIdle = seconds === undefined;
  return (
    <Button
      variant={variant}
      icon={isIdle ? PlayIcon : StopIcon}
      label={
        isIdle
          ? t("voice.voicemail.play")
          : `${t("voice.voicemail.stop")} ${formatStopwatch(seconds * 1000)}`
      }
      onPress={isIdle ? () => void play(clip) : stopPlaying}
      className="grow basis-28"
    />
  );
}
