import type { Wall } from "@nurse-call/models";
import { WarningIcon, WifiSlashIcon } from "@phosphor-icons/react";
import { useTranslation } from "react-i18next";
import { placeOfDuress } from "./duress-place";
import { formatClock } from "./wall-times";

interface Props {
  wall: Wall | undefined;
  /** The server answers, but cannot take calls. */
  outOfOrder: boolean;
}

/** Takes the place of the calls, and in no priority's colour: old tiles would be read as true. */
export function StaleCover({ wall, outOfOrder }: Props) {
  const { t } = useTranslation();
  const lastCalls =
    wall?.calls.map((call) => call.roomCode ?? call.locationText) ?? [];
  const lastPlaces = [
    ...(wall?.duress.map((event) =>
      [t("wall.duress"), placeOfDuress(event)].filter(Boolean).join(": ")
    ) ?? []),
    // Once for each room, however many calls it had.
    ...new Set(lastCalls),
  ];
  const Glyph = outOfOrder ? WarningIcon : WifiSlashIcon;
  const lostAdvice = wall
    ? t("wall.staleSince", {
        time: formatClock(wall.serverTime, wall.timeZone),
      })
    : t("wall.neverLive");
  return (
    <div className="flex min-h-0 flex-1 rounded-sheet bg-[repeating-linear-gradient(-45deg,var(--colour-ink)_0_1em,var(--colour-page)_1em_2em)] p-[1em]">
      <div
        role="alert"
        className="flex min-w-0 flex-1 flex-col items-center justify-center gap-[0.5em] rounded-card bg-ink p-[1em] text-center text-page"
      >
        <Glyph aria-hidden weight="bold" size="5em" />
        <h2 className="font-title text-[2.2em]/tight font-black">
          {t(outOfOrder ? "wall.outOfOrder" : "wall.stale")}
        </h2>
        <p className="text-[1.1em]">
          {outOfOrder ? t("wall.outOfOrderAdvice") : lostAdvice}
        </p>
        {lastPlaces.length > 0 && (
          <p className="line-clamp-3 text-[1.1em] font-bold">
            {t(outOfOrder ? "wall.stillUnfinished" : "wall.lastKnown", {
              places: lastPlaces.join(" · "),
            })}
          </p>
        )}
      </div>
    </div>
  );
}
