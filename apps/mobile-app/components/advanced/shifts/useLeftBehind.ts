import type { ShiftAssignment } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { leftBehind } from "@/services/shifts/presence.rules";
import { useOnShift } from "@/services/shifts/useOnShift";
import { useRoomSummary } from "@/services/shifts/useRoomSummary";
import { useDoubtWords } from "./DoubtBadges.component";

/** A line for each set of rooms that these shifts would leave with nobody who can be counted on. */
export function useLeftBehind(
  leaving: readonly ShiftAssignment[],
  keptRoomIds?: readonly string[]
): string[] {
  const { t } = useTranslation();
  const { data: onShift } = useOnShift();
  const summarise = useRoomSummary();
  const word = useDoubtWords();
  if (!onShift) return [];
  const { unheld, doubtful } = leftBehind(leaving, onShift, keptRoomIds);
  return [
    ...(unheld.length > 0
      ? [t("shifts.handover.orphans", { rooms: summarise(unheld) })]
      : []),
    ...doubtful.map(({ name, roomIds, doubts }) =>
      t("shifts.handover.leftWith", {
        name,
        rooms: summarise(roomIds),
        doubts: word(doubts),
      })
    ),
  ];
}
