import type { Assignment } from "@nurse-call/models";
import type { ReactNode } from "react";
import { View } from "react-native";
import { shiftIcon } from "@/components/advanced/shifts/ShiftPatternChoice.component";
import { Icon } from "@/components/basic/Icon.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Text } from "@/components/basic/Text.component";
import { useTextScale } from "@/lib/theme/display";
import { dayLabel, type Slot } from "@/services/roster/roster-layout.rules";
import { useRoomSummary } from "@/services/shifts/useRoomSummary";
import { RosterCell, type CellActions } from "./RosterCell.component";
import { SlotStanding } from "./SlotStanding.component";

interface ViewProps extends CellActions {
  slots: Slot[];
  assignments: Assignment[];
  /** The rooms that each shift should have someone for. */
  roomIds: string[];
}

export function PatternHeading({ pattern }: Pick<Slot, "pattern">) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Icon icon={shiftIcon(pattern)} />
      <Text variant="heading" role="heading" aria-level={2}>
        {pattern.name}
      </Text>
      <Text variant="caption" colour="muted">
        {`${pattern.startTime}–${pattern.endTime}`}
      </Text>
    </View>
  );
}

function AssignmentName({ label, roomIds }: Assignment) {
  const summarise = useRoomSummary();
  return (
    <>
      <Text variant="label">{label}</Text>
      <Text variant="caption" colour="muted" numberOfLines={2}>
        {summarise(roomIds)}
      </Text>
    </>
  );
}

const keyOf = ({ date, pattern }: Slot) => date + pattern.id;
const HALF_ROW_WIDTH = 128;
const NAME_COLUMN = "w-[190px] justify-center px-3 py-2";
const SLOT_COLUMN = "flex-1 justify-center border-l border-line p-2";

/** For a desk: assignments down the side, and a column for each slot. */
export function RosterTable({
  slots,
  assignments,
  roomIds,
  corner,
  headingOf,
  ...actions
}: ViewProps & { corner?: ReactNode; headingOf: (slot: Slot) => ReactNode }) {
  return (
    <View className="rounded-card bg-card">
      <View className="flex-row">
        <View className={NAME_COLUMN}>{corner}</View>
        {slots.map((slot) => (
          <View key={keyOf(slot)} className={SLOT_COLUMN}>
            {headingOf(slot)}
            <SlotStanding slot={slot} roomIds={roomIds} />
          </View>
        ))}
      </View>
      {assignments.map((assignment) => (
        <View key={assignment.id} className="flex-row border-t border-line">
          <View className={NAME_COLUMN}>
            <AssignmentName {...assignment} />
          </View>
          {slots.map((slot) => (
            <View key={keyOf(slot)} className={SLOT_COLUMN}>
              <RosterCell slot={slot} assignment={assignment} {...actions} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** For a phone: one card for each shift. */
export function DayList({
  slots,
  assignments,
  roomIds,
  ...actions
}: ViewProps) {
  // Large text puts the people under their assignment.
  const half = { flexBasis: HALF_ROW_WIDTH * useTextScale() };
  return slots.map((slot) => (
    <View key={keyOf(slot)} className="rounded-card bg-card">
      <View className="p-3">
        <PatternHeading pattern={slot.pattern} />
        <SlotStanding slot={slot} roomIds={roomIds} />
      </View>
      {assignments.map((assignment) => (
        <View
          key={assignment.id}
          className="flex-row flex-wrap items-center gap-x-2 border-t border-line py-2 pl-3 pr-1"
        >
          <View className="shrink grow" style={half}>
            <AssignmentName {...assignment} />
          </View>
          <View className="shrink grow" style={half}>
            <RosterCell slot={slot} assignment={assignment} {...actions} />
          </View>
        </View>
      ))}
    </View>
  ));
}

interface DaySummaryProps extends Pick<ViewProps, "slots" | "roomIds"> {
  date: string;
  onPress: () => void;
}

/** For a phone: a day of the week, which opens that day. */
export function DaySummary({ date, slots, roomIds, onPress }: DaySummaryProps) {
  return (
    <ListRow title={dayLabel(date)} onPress={onPress}>
      {slots.map((slot) => (
        <View
          key={keyOf(slot)}
          className="flex-row flex-wrap justify-between gap-x-2"
        >
          <Text variant="caption">{slot.pattern.name}</Text>
          <SlotStanding slot={slot} roomIds={roomIds} />
        </View>
      ))}
    </ListRow>
  );
}
