import type { ShiftAssignment } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { useWrite } from "@/services/api/useWrite";
import { useAssignments } from "@/services/directory/useDirectory";
import { endShifts, startShift } from "@/services/shifts/shift-writes";
import { AssignmentChoice } from "./AssignmentChoice.component";
import { useLeftBehind } from "./useLeftBehind";

interface ChangeRoomsSheetProps {
  shifts: [ShiftAssignment, ...ShiftAssignment[]];
  onClose: () => void;
}

export function ChangeRoomsSheet({ shifts, onClose }: ChangeRoomsSheetProps) {
  const { t } = useTranslation();
  const assignments = useAssignments();
  const [assignmentId, setAssignmentId] = useState<string>();
  const [ownId, setOwnId] = useState<string>();
  const own = shifts.find(({ id }) => id === ownId) ?? shifts[0];
  const { endsAt, shiftId, label } = own;
  const take = useWrite(startShift, { onDone: onClose });
  const drop = useWrite(endShifts, { onDone: onClose });
  const takeOn = (replacesId?: string) =>
    assignmentId && take.mutate({ assignmentId, endsAt, shiftId, replacesId });
  const isHeld = (id: string) =>
    shifts.some((shift) => shift.assignmentId === id);
  const chosen = assignments.data?.find(({ id }) => id === assignmentId);
  const keptRoomIds = [
    ...shifts.filter((shift) => shift !== own),
    chosen,
  ].flatMap((kept) => kept?.roomIds ?? []);
  const costs = [
    ...useLeftBehind([own], keptRoomIds),
    ...(own.breakEndsAt ? [t("shifts.change.endsBreak")] : []),
  ];
  const warning = costs.length > 0 && (
    <Banner
      tone="warning"
      title={t("shifts.change.ifYouLeave", { label })}
      body={costs.join("\n")}
    />
  );

  return (
    <Sheet
      open
      title={t("shifts.change.title")}
      onClose={onClose}
      footer={
        assignmentId ? (
          <>
            {warning}
            <Button
              label={t("shifts.change.instead", { label })}
              disabled={take.isPending}
              onPress={() => takeOn(own.id)}
            />
            <Button
              variant="secondary"
              label={t("shifts.change.asWell")}
              disabled={take.isPending}
              onPress={() => takeOn()}
            />
          </>
        ) : (
          shifts.length > 1 && (
            <>
              {warning}
              <Button
                variant="danger"
                label={t("shifts.change.drop", { label })}
                busy={drop.isPending}
                onPress={() => drop.mutate([own])}
              />
            </>
          )
        )
      }
    >
      {shifts.length > 1 && (
        <ChipGroup role="radiogroup" aria-label={t("shifts.start.held")}>
          {shifts.map((shift) => (
            <Chip
              key={shift.id}
              label={shift.label}
              selected={shift === own}
              onPress={() => setOwnId(shift.id)}
            />
          ))}
        </ChipGroup>
      )}
      <QueryState query={assignments}>
        {(all) => (
          <AssignmentChoice
            assignments={all.filter(({ id, active }) => active && !isHeld(id))}
            value={assignmentId}
            onChoose={setAssignmentId}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
