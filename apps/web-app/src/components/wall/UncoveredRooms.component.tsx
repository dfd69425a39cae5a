import type { Wall } from "@nurse-call/models";
import { UserMinusIcon } from "@phosphor-icons/react";
import { useTranslation } from "react-i18next";

export function UncoveredRooms({ wall }: { wall: Wall }) {
  const { t } = useTranslation();
  const count = wall.uncovered.flatMap(({ roomCodes }) => roomCodes).length;
  if (count === 0) return null;
  const places = wall.uncovered.map(({ wardName, roomCodes }) =>
    wall.wholeSite
      ? `${wardName}: ${roomCodes.join(", ")}`
      : roomCodes.join(", ")
  );
  return (
    <aside className="flex items-center gap-x-[0.6em] rounded-sheet bg-warning-tint px-[0.6em] py-[0.35em] text-warning-text portrait:flex-wrap">
      <UserMinusIcon
        aria-hidden
        weight="bold"
        size="1.2em"
        className="shrink-0"
      />
      <strong className="shrink-0">{t("wall.uncovered", { count })}</strong>
      <span className="line-clamp-2 leading-tight">{places.join(" · ")}</span>
    </aside>
  );
}
