import type { RosterEntry } from "@nurse-call/models";
import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { CalendarPlusIcon } from "phosphor-react-native/src/icons/CalendarPlus";
import { CalendarXIcon } from "phosphor-react-native/src/icons/CalendarX";
import { ClockClockwiseIcon } from "phosphor-react-native/src/icons/ClockClockwise";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWrite } from "@/services/api/useWrite";
import { roomTicks } from "@/services/roster/room-ticks.rules";
import {
  addToRoster,
  adjustShift,
  endShifts,
  takeOffRoster,
} from "@/services/shifts/shift-writes";
import { RoomsField } from "./RoomsField.component";
import { ShiftSummary } from "@/components/advanced/shifts/ShiftSummary.component";
import { Button } from "@/components/basic/Button.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { ConfirmSheet, Sheet } from "@/components/basic/Sheet.component";
import { serverNow } from "@/services/clock/clock";
import { departureOf, isLive } from "@/services/roster/departure.rules";
import { MoveRoomsSheet } from "./MoveRoomsSheet.component";
import { PlanAndWorked } from "./PlanAndWorked.component";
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

interface EndProps extends StepProps {
  ending: "end" | "remove";
  onCancel: () => void;
}

/** Ending a shift leaves its plan. Taking it off the roster does not. */
function EndSheet({ entry, ending, onCancel, onClose }: EndProps) {
  const { t } = useTranslation();
  const end = useWrite(endShifts, { onDone: onClose });
  const remove = useWrite(takeOffRoster, { onDone: onClose });
  const { plan, label, userName: name } = entry;
  return (
    <ConfirmSheet
      open
      danger
      title={t(`roster.${ending}.title`, { name })}
      body={
        isLive(entry, serverNow())
          ? t(`roster.${ending}.body`, { name, label })
          : t("roster.remove.overBody")
      }
      confirmLabel={t(`roster.${ending}.action`)}
      busy={end.isPending || remove.isPending}
      onConfirm={() =>
        ending === "remove" && plan
          ? remove.mutate(plan.id)
          : end.mutate([entry])
      }
      onClose={onCancel}
    />
  );
}

/** For someone who is at work unrostered, or who is rostered and has left. */
function RosterAgainRow({ entry, onClose }: StepProps) {
  const { t } = useTranslation();
  const add = useWrite(addToRoster, { onDone: onClose });
  const { userId, plan } = entry;
  const { assignmentId, shiftId, startsAt, endsAt } = plan ?? entry;
  const submit = () => {
    const isAhead = Date.parse(startsAt) > serverNow();
    const hours = { shiftId, startsAt: isAhead ? startsAt : null, endsAt };
    if (!add.isPending) add.mutate([{ userId, assignmentId, ...hours }]);
  };
  return (
    <ListRow
      icon={CalendarPlusIcon}
      title={t(plan ? "roster.plan.putBack" : "roster.plan.adopt")}
      onPress={submit}
    />
  );
}

/** What a lead can do to one person's shift. */
export function EntrySheet({
  entries,
  ...props
}: StepProps & { entries: readonly RosterEntry[] }) {
  const { t } = useTranslation();
  const { entry, onClose } = props;
  const [step, setStep] = useState<
    "move" | "rooms" | "times" | EndProps["ending"]
  >();
  const now = serverNow();
  const { plan } = entry;
  const live = isLive(entry, now);
  const hasBegun = Date.parse(entry.startsAt) <= now;
  const canRoster = plan
    ? !live && Date.parse(plan.endsAt) > now
    : live && hasBegun;

  if (live && step === "move")
    return <MoveRoomsSheet {...props} entries={entries} />;
  if (live && step === "rooms") return <RoomsSheet {...props} />;
  if (live && step === "times") return <TimesSheet {...props} />;
  if ((live && step === "end") || step === "remove")
    return (
      <EndSheet {...props} ending={step} onCancel={() => setStep(undefined)} />
    );

  return (
    <Sheet open title={entry.userName} onClose={onClose}>
      {live && <ShiftSummary shift={entry} />}
      {(!live || departureOf(entry, now)) && <PlanAndWorked entry={entry} />}
      <View className="gap-2">
        {live && entry.roomIds.length > 0 && (
          <ListRow
            icon={ArrowsLeftRightIcon}
            title={t("roster.move.action")}
            onPress={() => setStep("move")}
          />
        )}
        {live && (
          <>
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
          </>
        )}
        {canRoster && <RosterAgainRow {...props} />}
        {live && hasBegun && (
          <ListRow
            icon={SignOutIcon}
            title={t("roster.end.action")}
            onPress={() => setStep("end")}
          />
        )}
        {(plan !== null || (live && !hasBegun)) && (
          <ListRow
            icon={CalendarXIcon}
            title={t("roster.remove.action")}
            onPress={() => setStep("remove")}
          />
        )}
      </View>
    </Sheet>
  );
}
