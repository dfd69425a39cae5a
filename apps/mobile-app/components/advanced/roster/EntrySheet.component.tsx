import type { RosterEntry } from "@nurse-call/models";
import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { ClockClockwiseIcon } from "phosphor-react-native/src/icons/ClockClockwise";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWrite } from "@/services/api/useWrite";
import { roomTicks } from "@/services/roster/room-ticks.rules";
import { adjustShift, endShifts } from "@/services/shifts/shift-writes";
import { RoomsField } from "./RoomsField.component";
import { ShiftSummary } from "@/components/advanced/shifts/ShiftSummary.component";
import { Button } from "@/components/basic/Button.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { ConfirmSheet, Sheet } from "@/components/basic/Sheet.component";
import { serverNow } from "@/services/clock/clock";
import { MoveRoomsSheet } from "./MoveRoomsSheet.component";
import { TimesSheet } from "./TimesSheet.component";

interface StepProps {
  entry: RosterEntry;
  onClose: () => void;
}

function RoomsSheet({ entry, onClose }: StepProps) {
  const { t } = useTranslation();
  const [known, setKnown] = useState([entry.roomIds]);
  const [roomIds, setRoomIds] = useState(entry.roomIds);
  const [isValid, setValid] = useState(true);
  const save = useWrite(
    adjustShift<string[]>(entry.id, (chosen) => roomTicks(chosen, known)),
    { onDone: onClose }
  );
  return (
    <Sheet
      open
      keepOnOutsideTap
      title={t("roster.entry.roomsOf", { name: entry.userName })}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          disabled={!isValid}
          busy={save.isPending}
          onPress={() =>
            save.mutate(roomIds, {
              onError: () => setKnown([...known, roomIds]),
            })
          }
        />
      }
    >
      <RoomsField value={roomIds} onChange={setRoomIds} onValidity={setValid} />
    </Sheet>
  );
}

/** What a lead can do to one person's shift. */
export function EntrySheet({
  entries,
  ...props
}: StepProps & { entries: readonly RosterEntry[] }) {
  const { t } = useTranslation();
  const { entry, onClose } = props;
  const [step, setStep] = useState<"move" | "rooms" | "times" | "end">();
  const end = useWrite(endShifts, { onDone: onClose });
  const ending = Date.parse(entry.startsAt) <= serverNow() ? "end" : "remove";
  const name = entry.userName;

  if (step === "move") return <MoveRoomsSheet {...props} entries={entries} />;
  if (step === "rooms") return <RoomsSheet {...props} />;
  if (step === "times") return <TimesSheet {...props} />;
  if (step === "end")
    return (
      <ConfirmSheet
        open
        danger
        title={t(`roster.${ending}.title`, { name })}
        body={t(`roster.${ending}.body`, { name, label: entry.label })}
        confirmLabel={t(`roster.${ending}.action`)}
        busy={end.isPending}
        onConfirm={() => end.mutate([entry])}
        onClose={() => setStep(undefined)}
      />
    );

  return (
    <Sheet open title={name} onClose={onClose}>
      <ShiftSummary shift={entry} />
      <View className="gap-2">
        {entry.roomIds.length > 0 && (
          <ListRow
            icon={ArrowsLeftRightIcon}
            title={t("roster.move.action")}
            onPress={() => setStep("move")}
          />
        )}
        <ListRow
          icon={BedIcon}
          title={t("roster.entry.rooms")}
          onPress={() => setStep("rooms")}
        />
        <ListRow
          icon={ClockClockwiseIcon}
          title={t("roster.times.action")}
          onPress={() => setStep("times")}
        />
        <ListRow
          icon={SignOutIcon}
          title={t(`roster.${ending}.action`)}
          onPress={() => setStep("end")}
        />
      </View>
    </Sheet>
  );
}
