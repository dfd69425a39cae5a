import type { Assignment, RosterEntry } from "@nurse-call/models";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/basic/Button.component";
import { Text } from "@/components/basic/Text.component";
import { Pressable } from "@/components/ui/Pressable.component";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";
import { isLive } from "@/services/roster/departure.rules";
import { dayLabel, type Slot } from "@/services/roster/roster-layout.rules";
import { isRunning } from "@/services/shifts/shift-choice.rules";
import { useRoomSummary } from "@/services/shifts/useRoomSummary";
import { DepartureNote } from "./PlanAndWorked.component";

export interface Cell {
  slot: Slot;
  assignment: Assignment;
}

export interface CellActions {
  onAdd: (cell: Cell) => void;
  onOpen: (entry: RosterEntry) => void;
}

function OwnRooms({ roomIds }: { roomIds: string[] }) {
  return <Text variant="caption">{useRoomSummary()(roomIds)}</Text>;
}

function Entry({
  entry,
  slot,
  assignment,
  onPress,
}: Cell & { entry: RosterEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const { hours } = useSiteTime();
  const now = serverNow();
  const running = isRunning(entry, now);
  const isOver = !isLive(entry, now);
  const planned = entry.plan ?? entry;
  const hasOwnTimes =
    Date.parse(planned.startsAt) !== slot.startsAt ||
    Date.parse(planned.endsAt) !== slot.endsAt;
  const hasOwnRooms =
    entry.roomIds.length !== assignment.roomIds.length ||
    entry.roomIds.some((id) => !assignment.roomIds.includes(id));
  const state = entry.breakEndsAt
    ? "onBreak"
    : entry.confirmed
      ? "onShift"
      : "unconfirmed";
  const fill = !running
    ? "border-line bg-page"
    : `border-transparent ${state === "onShift" ? "bg-tint" : "bg-warningTint"}`;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-12 max-w-full justify-center rounded-control border px-2.5 py-1 active:opacity-70 ${fill}`}
    >
      <Text variant="captionStrong" colour={isOver ? "muted" : "ink"}>
        {entry.userName}
      </Text>
      {hasOwnTimes && (
        <Text variant="caption" colour={running ? "ink" : "muted"}>
          {hours(planned, slot.date)}
        </Text>
      )}
      <DepartureNote entry={entry} />
      {hasOwnRooms && !isOver && <OwnRooms roomIds={entry.roomIds} />}
      {running && (
        <Text
          variant="caption"
          colour={state === "onShift" ? "accentText" : "warningText"}
        >
          {t(`roster.entry.${state}`)}
        </Text>
      )}
    </Pressable>
  );
}

/** Who is on one assignment for one shift. */
export function RosterCell({ onAdd, onOpen, ...cell }: Cell & CellActions) {
  const { t } = useTranslation();
  const { slot, assignment } = cell;
  return (
    <View className="min-h-12 flex-row flex-wrap items-center gap-1.5">
      {slot.entries
        .filter(({ assignmentId }) => assignmentId === assignment.id)
        .map((entry) => (
          <Entry
            key={entry.id}
            {...cell}
            entry={entry}
            onPress={() => onOpen(entry)}
          />
        ))}
      {assignment.active && slot.endsAt > serverNow() && (
        <IconButton
          icon={PlusIcon}
          colour="accentText"
          label={t("roster.add.to", {
            label: assignment.label,
            shift: slot.pattern.name,
            day: dayLabel(slot.date),
          })}
          onPress={() => onAdd(cell)}
        />
      )}
    </View>
  );
}
