import { toIso } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { PersonPicker } from "@/components/advanced/directory/PersonPicker.component";
import { toggled } from "@/components/basic/picking";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { useWrite } from "@/services/api/useWrite";
import { serverNow } from "@/services/clock/clock";
import { isLive } from "@/services/roster/departure.rules";
import { dayLabel } from "@/services/roster/roster-layout.rules";
import { addToRoster } from "@/services/shifts/shift-writes";
import type { Cell } from "./RosterCell.component";

export function AddPeopleSheet({
  slot,
  assignment,
  onClose,
}: Cell & { onClose: () => void }) {
  const { t } = useTranslation();
  const [userIds, setUserIds] = useState<string[]>([]);
  const { pattern, date, startsAt, endsAt, entries } = slot;
  const add = useWrite(addToRoster, { onDone: onClose });
  const entryFor = (userId: string) => ({
    userId,
    assignmentId: assignment.id,
    shiftId: pattern.id,
    startsAt: startsAt > serverNow() ? toIso(startsAt) : null,
    endsAt: toIso(endsAt),
  });

  return (
    <Sheet
      open
      title={assignment.label}
      onClose={onClose}
      footer={
        <Button
          label={t("roster.add.submit", { count: userIds.length })}
          disabled={userIds.length === 0}
          busy={add.isPending}
          onPress={() => add.mutate(userIds.map(entryFor))}
        />
      }
    >
      <Text colour="muted">
        {`${pattern.name}, ${dayLabel(date)}, ${pattern.startTime}–${pattern.endTime}`}
      </Text>
      <PersonPicker
        excludeIds={entries
          .filter(
            (entry) =>
              entry.plan?.assignmentId === assignment.id &&
              isLive(entry, serverNow())
          )
          .map((entry) => entry.userId)}
        selectedIds={userIds}
        onPick={({ id }) => setUserIds(toggled(userIds, id))}
      />
    </Sheet>
  );
}
