import { duressBeganAt, type WallDuress } from "@nurse-call/models";
import { ShieldWarningIcon } from "@phosphor-icons/react";
import { useTranslation } from "react-i18next";
import { placeOfDuress } from "./duress-place";
import { formatAge } from "./wall-times";

const MOST_BANDS = 3;
const SHORT_PLACE_LENGTH = 24;

export function DuressBands({
  events,
  now,
}: {
  events: WallDuress[];
  now: number;
}) {
  const { t } = useTranslation();
  if (events.length === 0) return null;
  return (
    <section
      role="alert"
      data-alarm="duress"
      className="rounded-sheet border-[0.15em] border-ink bg-alarm px-[0.6em] py-[0.3em] font-bold text-on-alarm"
    >
      {events.slice(0, MOST_BANDS).map((event) => (
        <p
          key={event.id}
          className="flex items-center gap-x-[0.6em] portrait:flex-wrap"
        >
          <ShieldWarningIcon
            aria-hidden
            weight="fill"
            size="1.8em"
            className="shrink-0"
          />
          <span className="font-title text-[1.6em] font-black uppercase">
            {t("wall.duress")}
          </span>
          <span
            className={`line-clamp-3 grow font-title leading-tight font-black wrap-anywhere ${(placeOfDuress(event) ?? "").length > SHORT_PLACE_LENGTH ? "text-[1.1em]" : "text-[1.6em]"}`}
          >
            {placeOfDuress(event) ?? t("wall.placeOnPhone")}
          </span>
          <span className="shrink-0">
            {t(
              event.state === "active"
                ? "wall.duressActive"
                : "wall.duressResponding"
            )}
            {" · "}
            {formatAge(duressBeganAt(event), now)}
          </span>
        </p>
      ))}
      {events.length > MOST_BANDS && (
        <p>{t("wall.moreDuress", { count: events.length - MOST_BANDS })}</p>
      )}
    </section>
  );
}
