import { SpeakerHighIcon, SpeakerSlashIcon } from "@phosphor-icons/react";
import { useTranslation } from "react-i18next";
import {
  HUSH_MINUTES,
  type useWallSound,
} from "../../services/wall/useWallSound";

export const PILL =
  "flex min-h-12 items-center gap-[0.4em] rounded-full px-[0.8em] py-[0.3em] text-[0.75em] font-bold";

export function SoundControl({
  sound,
}: {
  sound: ReturnType<typeof useWallSound>;
}) {
  const { t } = useTranslation();
  if (!sound.allowed) {
    // Any click on the page unlocks sound, so this button needs no handler.
    return (
      <button type="button" className={`${PILL} bg-ink text-page`}>
        <SpeakerSlashIcon aria-hidden weight="fill" />
        {t("wall.soundOff")}
      </button>
    );
  }
  if (sound.sounding) {
    return (
      <button
        type="button"
        onClick={sound.hush}
        className={`${PILL} border-2 border-line bg-card`}
      >
        <SpeakerHighIcon aria-hidden weight="fill" />
        {t("wall.hush", { minutes: HUSH_MINUTES })}
      </button>
    );
  }
  if (!sound.hushed) return null;
  return (
    <p className={`${PILL} bg-warning-tint text-warning-text`}>
      <SpeakerSlashIcon aria-hidden weight="fill" />
      {t("wall.hushed")}
    </p>
  );
}
