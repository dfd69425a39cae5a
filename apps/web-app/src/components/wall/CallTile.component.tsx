import { isWaiting, needsSomeone, type WallCall } from "@nurse-call/models";
import { t } from "i18next";
import { memo } from "react";
import { PRIORITY_GLYPHS, REASON_GLYPHS } from "../../lib/looks";

const SHORT_PLACE_LENGTH = 4;
const ROOM_CODE_LENGTH = 8;

function placeSize(place: string): string {
  if (place.length <= SHORT_PLACE_LENGTH) return "text-[3.3em]/none";
  return place.length <= ROOM_CODE_LENGTH
    ? "text-[2em]/none wrap-anywhere"
    : "line-clamp-2 text-[1.1em]/tight wrap-anywhere";
}

function progressOf(call: WallCall): string {
  const name = call.assigneeName ?? "";
  if (call.overdue) return t("wall.overdue", { name });
  if (!isWaiting(call)) return t("wall.taken", { name });
  if (call.deliveredCount === 0) return t("wall.undelivered");
  return name ? t("wall.forwarded", { name }) : t("wall.waiting");
}

interface Props {
  call: WallCall;
  age: string;
  showWard: boolean;
}

/** Filled with its colour while it needs someone, and only edged with it once it is taken. */
export const CallTile = memo(function CallTile({ call, age, showWard }: Props) {
  const PriorityGlyph = PRIORITY_GLYPHS[call.priority];
  const place = call.roomCode ?? call.locationText ?? t("wall.unknownPlace");
  const ReasonGlyph = REASON_GLYPHS[call.reasonIcon];
  const inTrouble =
    call.overdue || (isWaiting(call) && call.deliveredCount === 0);
  return (
    <li data-alarm={call.priority} className="[container-type:size]">
      <div
        className={`flex h-full flex-col justify-between overflow-hidden rounded-sheet p-[0.55em] text-[length:min(14cqh,6.4cqw)]/tight font-bold ${needsSomeone(call) ? "bg-alarm text-on-alarm" : "border-l-[0.5em] border-alarm bg-card"}`}
      >
        <p className="flex items-center gap-[0.3em] whitespace-nowrap">
          <PriorityGlyph aria-hidden weight="fill" className="shrink-0" />
          <span className="flex-1">{t(`priority.${call.priority}`)}</span>
          <span className="tabular-nums">{age}</span>
        </p>
        <div className="flex items-center justify-between gap-[0.4em]">
          <h2 className={`font-title font-black ${placeSize(place)}`}>
            {place}
          </h2>
          <div className="max-w-[45%] min-w-[30%] text-right text-[0.85em]">
            {showWard && <p className="truncate">{call.wardName}</p>}
            <p className="flex items-center justify-end gap-[0.2em]">
              <ReasonGlyph aria-hidden weight="bold" className="shrink-0" />
              <span className="truncate">{t(`reason.${call.reasonIcon}`)}</span>
            </p>
            {call.escalationLevel > 0 && (
              <p>{t("wall.level", { level: call.escalationLevel })}</p>
            )}
          </div>
        </div>
        <p
          className={`shrink-0 truncate py-[0.1em] text-[0.95em] ${inTrouble ? "rounded-control bg-page px-[0.4em] text-ink" : ""}`}
        >
          {progressOf(call)}
        </p>
      </div>
    </li>
  );
});
