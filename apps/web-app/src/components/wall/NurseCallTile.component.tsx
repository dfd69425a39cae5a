import {
  awaitsAnswer,
  isWaiting,
  needsSomeone,
  type RoomCalls,
  type WallCall,
} from "@nurse-call/models";
import { t } from "i18next";
import { HELP_GLYPHS, PRIORITY_GLYPHS, REASON_GLYPHS } from "../../lib/looks";

const SHORT_PLACE_LENGTH = 4;
const ROOM_CODE_LENGTH = 8;
const MOST_LINES = 2;
/** By how many lines of other calls the tile must fit. */
const TEXT_SIZES = [
  "text-[length:min(14cqh,6.4cqw)]/tight",
  "text-[length:min(11.7cqh,6.4cqw)]/tight",
  "text-[length:min(10cqh,6.4cqw)]/tight",
];

function placeSize(place: string): string {
  if (place.length <= SHORT_PLACE_LENGTH) return "text-[3.3em]/none";
  return place.length <= ROOM_CODE_LENGTH
    ? "text-[2em]/none wrap-anywhere"
    : "line-clamp-2 text-[1.1em]/tight wrap-anywhere";
}

function isUndelivered(call: WallCall): boolean {
  return awaitsAnswer(call) && call.deliveredCount === 0;
}

function progressOf(call: WallCall): string {
  const name = call.assigneeName ?? "";
  if (call.overdue) return t("wall.overdue", { name });
  if (isUndelivered(call)) return t("wall.undelivered");
  if (call.awaitsHelp) return t("wall.nobodyComing");
  if (!isWaiting(call))
    return call.help ? t("wall.helpAnswered") : t("wall.taken", { name });
  return name ? t("wall.forwarded", { name }) : t("wall.waiting");
}

/** The room's other calls, each in its own colour. */
function OtherCalls({ calls }: { calls: WallCall[] }) {
  const shown = calls.length > MOST_LINES ? MOST_LINES - 1 : MOST_LINES;
  const rest = calls.slice(shown);
  const reasonOf = (call: WallCall) =>
    t(call.help ? `wall.help.${call.help}` : `reason.${call.reasonIcon}`);
  const line = (group: RoomCalls<WallCall>, news: string) => {
    const [call] = group;
    const PriorityGlyph = PRIORITY_GLYPHS[call.priority];
    return (
      <p
        key={call.id}
        data-alarm={call.priority}
        className="flex items-center gap-[0.3em] rounded-control bg-page px-[0.3em] py-[0.1em] text-ink"
      >
        <PriorityGlyph
          role="img"
          aria-label={t(`priority.${call.priority}`)}
          weight="fill"
          className="box-content shrink-0 rounded-full bg-alarm p-[0.12em] text-on-alarm"
        />
        <span className="truncate">{group.map(reasonOf).join(", ")}</span>
        <span className="ml-auto max-w-[65%] shrink-0 truncate">{news}</span>
      </p>
    );
  };
  const [next, ...later] = rest;
  const waiting = rest.filter(needsSomeone).length;
  return (
    <div className="shrink-0 space-y-[0.15em] text-[0.9em]">
      {calls.slice(0, shown).map((call) => line([call], progressOf(call)))}
      {next &&
        line(
          [next, ...later],
          waiting > 0
            ? t("wall.someWaiting", { count: waiting })
            : t("wall.allTaken", { count: rest.length })
        )}
    </div>
  );
}

interface Props {
  /** The one that most needs someone comes first, and gives the tile its colour. */
  calls: RoomCalls<WallCall>;
  age: string;
  showWard: boolean;
}

/** Filled with its colour while it needs someone, and only edged with it once it is taken. */
export function NurseCallTile({
  calls: [call, ...others],
  age,
  showWard,
}: Props) {
  const { help } = call;
  const HeadGlyph = help ? HELP_GLYPHS[help] : PRIORITY_GLYPHS[call.priority];
  const place = call.roomCode ?? call.locationText ?? t("wall.unknownPlace");
  const ReasonGlyph = REASON_GLYPHS[call.reasonIcon];
  const inTrouble = call.overdue || isUndelivered(call);
  return (
    <li data-alarm={call.priority} className="[container-type:size]">
      <div
        className={`flex h-full flex-col justify-between overflow-hidden rounded-sheet p-[0.55em] font-bold ${TEXT_SIZES[Math.min(others.length, MOST_LINES)]} ${needsSomeone(call) ? "bg-alarm text-on-alarm" : "border-l-[0.5em] border-alarm bg-card"}`}
      >
        <p className="flex items-center gap-[0.3em] whitespace-nowrap">
          <HeadGlyph aria-hidden weight="fill" className="shrink-0" />
          <span className="flex-1 truncate">
            {t(help ? `wall.help.${help}` : `priority.${call.priority}`)}
          </span>
          <span className="tabular-nums">{age}</span>
        </p>
        <div className="flex items-center justify-between gap-[0.4em]">
          <h2 className={`font-title font-black ${placeSize(place)}`}>
            {place}
          </h2>
          <div className="max-w-[45%] min-w-[30%] text-right text-[0.85em]">
            {showWard && <p className="truncate">{call.wardName}</p>}
            {(!help || call.reasonIcon !== "other") && (
              <p className="flex items-center justify-end gap-[0.2em]">
                <ReasonGlyph aria-hidden weight="bold" className="shrink-0" />
                <span className="truncate">
                  {t(`reason.${call.reasonIcon}`)}
                </span>
              </p>
            )}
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
        {others.length > 0 && <OtherCalls calls={others} />}
      </div>
    </li>
  );
}
