import type { Assignment, ListedShift } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/basic/Badge.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { matchesSearch } from "@/components/basic/picking";
import { Text } from "@/components/basic/Text.component";
import { SearchField } from "@/components/basic/TextField.component";
import { Tick } from "@/components/basic/Tick.component";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { useOnShift } from "@/services/shifts/useOnShift";
import { useMember } from "@/services/accounts/session.store";
import { doubtsAbout } from "@/services/shifts/presence.rules";
import { roomsFirst } from "@/services/shifts/shift-choice.rules";
import { useRoomSummary } from "@/services/shifts/useRoomSummary";
import { useDoubtWords } from "./DoubtBadges.component";

const SEARCH_FROM = 8;
const MAX_ROWS = 30;
const MOST_NAMES = 3;

function Holders({
  assignment,
  onShift,
}: {
  assignment: Assignment;
  onShift: readonly ListedShift[];
}) {
  const { t } = useTranslation();
  const { when } = useSiteTime();
  const { user } = useMember();
  const word = useDoubtWords();
  const holders = onShift.filter(
    (shift) => shift.assignmentId === assignment.id
  );
  if (holders.length === 0) {
    const heldRooms = new Set(onShift.flatMap((shift) => shift.roomIds));
    const isNeeded = assignment.roomIds.some((id) => !heldRooms.has(id));
    return (
      <Badge
        tone={isNeeded ? "warning" : "neutral"}
        label={t("shifts.start.nobody")}
      />
    );
  }
  const doubtsOf = ({ userId }: ListedShift) =>
    userId === user.id
      ? []
      : doubtsAbout(onShift.filter((shift) => shift.userId === userId));
  const names = holders.slice(0, MOST_NAMES).map((shift) => {
    const doubts = word(doubtsOf(shift));
    return t(doubts ? "shifts.start.holderInDoubt" : "shifts.start.holder", {
      name: shift.userId === user.id ? t("common.you") : shift.userName,
      time: when(shift.endsAt),
      doubts,
    });
  });
  const isSure = holders.some((shift) => doubtsOf(shift).length === 0);
  const others = holders.length - names.length;
  if (others > 0) names.push(t("shifts.start.others", { count: others }));
  return (
    <Text
      variant="captionStrong"
      colour={isSure ? "accentText" : "warningText"}
    >
      {names.join(", ")}
    </Text>
  );
}

interface AssignmentChoiceProps {
  assignments: readonly Assignment[];
  value: string | undefined;
  onChoose: (assignmentId: string) => void;
}

/** Each assignment with its rooms and who holds it now. */
export function AssignmentChoice({
  assignments,
  value,
  onChoose,
}: AssignmentChoiceProps) {
  const { t } = useTranslation();
  const summarise = useRoomSummary();
  const { data: onShift } = useOnShift();
  const [search, setSearch] = useState("");
  // What was chosen at first stays on top, and no row moves under a finger.
  const [firstId] = useState(value);
  const matching = assignments
    .filter(({ label }) => matchesSearch(search, label))
    .sort(
      (a, b) =>
        Number(b.id === firstId) - Number(a.id === firstId) || roomsFirst(a, b)
    );

  return (
    <View className="gap-2">
      {assignments.length > SEARCH_FROM && (
        <SearchField
          label={t("shifts.start.search")}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View
        role="radiogroup"
        aria-label={t("shifts.start.assignment")}
        className="gap-2"
      >
        {matching.slice(0, MAX_ROWS).map((assignment) => {
          const chosen = assignment.id === value;
          return (
            <ListRow
              key={assignment.id}
              role="radio"
              aria-checked={chosen}
              title={assignment.label}
              subtitle={summarise(assignment.roomIds)}
              className={`border-2 ${chosen ? "border-accentText" : "border-transparent"}`}
              trailing={<Tick checked={chosen} />}
              onPress={() => onChoose(assignment.id)}
            >
              {onShift && <Holders assignment={assignment} onShift={onShift} />}
            </ListRow>
          );
        })}
      </View>
      {matching.length > MAX_ROWS && (
        <Text variant="caption" colour="muted">
          {t("common.people.more", { count: matching.length - MAX_ROWS })}
        </Text>
      )}
      {matching.length === 0 && (
        <Text colour="muted">
          {t(assignments.length > 0 ? "common.noMatches" : "shifts.start.none")}
        </Text>
      )}
    </View>
  );
}
