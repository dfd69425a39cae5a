import { groupByRoom, PRIORITIES, type WallCall } from "@nurse-call/models";
import { CheckCircleIcon } from "@phosphor-icons/react";
import { useTranslation } from "react-i18next";
import { NurseCallTile } from "./NurseCallTile.component";
import { formatAge } from "./wall-times";

// Nobody scrolls a wall, so tiles shrink until they would not be legible across a room.
const DENSEST = {
  tiles: 12,
  grid: "grid-cols-2 grid-rows-6 landscape:grid-cols-4 landscape:grid-rows-3",
};
const LAYOUTS = [
  { tiles: 4, grid: "grid-rows-4 landscape:grid-cols-2 landscape:grid-rows-2" },
  { tiles: 6, grid: "grid-rows-6 landscape:grid-cols-3 landscape:grid-rows-2" },
  {
    tiles: 9,
    grid: "grid-cols-2 grid-rows-5 landscape:grid-cols-3 landscape:grid-rows-3",
  },
];

function OverflowTile({ calls }: { calls: WallCall[] }) {
  const { t } = useTranslation();
  const counts = PRIORITIES.map((priority) => ({
    priority,
    count: calls.filter((call) => call.priority === priority).length,
  })).filter(({ count }) => count > 0);
  return (
    <li className="[container-type:size]">
      <div className="flex h-full flex-col justify-center gap-[0.4em] rounded-sheet bg-card p-[0.55em] text-[length:min(13cqh,6cqw)]/tight font-bold">
        <h2 className="font-title text-[2.4em]/none font-black">
          {t("wall.more", { count: calls.length })}
        </h2>
        <p className="flex flex-wrap gap-[0.3em]">
          {counts.map(({ priority, count }) => (
            <span
              key={priority}
              data-alarm={priority}
              className="rounded-control bg-alarm px-[0.4em] py-[0.1em] text-on-alarm"
            >
              {count} {t(`priority.${priority}`)}
            </span>
          ))}
        </p>
      </div>
    </li>
  );
}

interface Props {
  calls: WallCall[];
  now: number;
  showWard: boolean;
}

export function NurseCallGrid({ calls, now, showWard }: Props) {
  const { t } = useTranslation();
  if (calls.length === 0) {
    return (
      <p className="flex min-h-0 flex-1 flex-col items-center justify-center gap-[0.2em] rounded-sheet bg-card text-center font-title text-[2.2em] font-black">
        <CheckCircleIcon
          aria-hidden
          weight="fill"
          size="2em"
          className="text-accent-text"
        />
        {t("wall.calm")}
      </p>
    );
  }

  const rooms = groupByRoom(calls);
  const { tiles, grid } =
    LAYOUTS.find((layout) => rooms.length <= layout.tiles) ?? DENSEST;
  const shown = rooms.length > tiles ? tiles - 1 : tiles;
  return (
    <ul
      aria-label={t("wall.calls")}
      className={`grid min-h-0 flex-1 gap-[0.4em] ${grid}`}
    >
      {rooms.slice(0, shown).map((room) => (
        <NurseCallTile
          key={room[0].id}
          calls={room}
          age={formatAge(room[0].createdAt, now)}
          showWard={showWard}
        />
      ))}
      {rooms.length > shown && (
        <OverflowTile calls={rooms.slice(shown).flat()} />
      )}
    </ul>
  );
}
