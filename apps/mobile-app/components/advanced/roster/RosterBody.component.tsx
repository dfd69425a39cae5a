import {
  addSiteDays,
  isOfWard,
  type Assignment,
  type RosterEntry,
  type RosterQuery,
  type Shift,
} from "@nurse-call/models";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { Text } from "@/components/basic/Text.component";
import { useTextScale } from "@/lib/theme/display";
import { dayLabel, slotsOn } from "@/services/roster/roster-layout.rules";
import { useDaysBeside } from "@/services/roster/useDaysBeside";
import { useMember } from "@/services/accounts/session.store";
import { roomsFirst } from "@/services/shifts/shift-choice.rules";
import { useRoomsById } from "@/services/shifts/useRoomSummary";
import { AddPeopleSheet } from "./AddPeopleSheet.component";
import { EntrySheet } from "./EntrySheet.component";
import type { Cell } from "./RosterCell.component";
import {
  DayList,
  DaySummary,
  PatternHeading,
  RosterTable,
} from "./RosterViews.component";

const DAY_TABLE_WIDTH = 760;
const WEEK_TABLE_WIDTH = 1000;
const MAX_ASSIGNMENTS = 60;

interface RosterBodyProps {
  span: RosterQuery;
  entries: RosterEntry[];
  assignments: Assignment[];
  patterns: Shift[];
  onOpenDay: (date: string) => void;
}

export function RosterBody({
  span,
  entries,
  onOpenDay,
  ...lists
}: RosterBodyProps) {
  const { t } = useTranslation();
  const { timeZone } = useMember().site;
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const roomsById = useRoomsById();
  const [adding, setAdding] = useState<Cell>();
  const [openId, setOpenId] = useState<string>();
  const { from, days, wardId } = span;
  const withBeside = [...entries, ...useDaysBeside(span)];

  const patterns = lists.patterns.filter(({ active }) => active);
  const inUse = new Set(entries.map(({ assignmentId }) => assignmentId));
  const isOffered = (assignment: Assignment) =>
    assignment.active &&
    (!wardId ||
      isOfWard(assignment, wardId, (id) => roomsById.get(id)?.wardId));
  const assignments = lists.assignments.filter(
    (assignment) => inUse.has(assignment.id) || isOffered(assignment)
  );
  if (assignments.length === 0 || patterns.length === 0)
    return (
      <EmptyState
        icon={CalendarBlankIcon}
        title={t("roster.empty.title")}
        body={t(
          `roster.empty.${patterns.length > 0 ? "assignments" : "shifts"}`
        )}
      />
    );

  const week = Array.from({ length: days }, (_, offset) => {
    const date = addSiteDays(from, offset);
    return { date, slots: slotsOn(date, patterns, withBeside, timeZone) };
  });
  const slots = week.flatMap((day) => day.slots);
  const view = {
    assignments: assignments.sort(roomsFirst).slice(0, MAX_ASSIGNMENTS),
    roomIds: [...roomsById.values()]
      .filter((room) => room.active && (!wardId || room.wardId === wardId))
      .map((room) => room.id),
    onAdd: setAdding,
    onOpen: ({ id }: RosterEntry) => setOpenId(id),
  };
  const space = width / textScale;
  const open = entries.find(({ id }) => id === openId);

  const drawDay = () =>
    space < DAY_TABLE_WIDTH ? (
      <DayList slots={slots} {...view} />
    ) : (
      <RosterTable
        slots={slots}
        headingOf={({ pattern }) => <PatternHeading pattern={pattern} />}
        {...view}
      />
    );
  const drawWeek = () =>
    space < WEEK_TABLE_WIDTH
      ? week.map((day) => (
          <DaySummary
            key={day.date}
            {...day}
            roomIds={view.roomIds}
            onPress={() => onOpenDay(day.date)}
          />
        ))
      : patterns.map((pattern) => (
          <RosterTable
            key={pattern.id}
            slots={slots.filter((slot) => slot.pattern === pattern)}
            corner={<PatternHeading pattern={pattern} />}
            headingOf={({ date }) => (
              <Text variant="label">{dayLabel(date)}</Text>
            )}
            {...view}
          />
        ));

  return (
    <>
      {assignments.length > MAX_ASSIGNMENTS && (
        <Banner title={t("roster.tooMany", { count: MAX_ASSIGNMENTS })} />
      )}
      {days === 1 ? drawDay() : drawWeek()}
      {adding && (
        <AddPeopleSheet {...adding} onClose={() => setAdding(undefined)} />
      )}
      {open && (
        <EntrySheet
          entry={open}
          entries={entries}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
