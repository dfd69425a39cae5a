import type { ShiftAssignment } from "@nurse-call/models";
import { router } from "expo-router";
import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { ClockClockwiseIcon } from "phosphor-react-native/src/icons/ClockClockwise";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button, IconButton } from "@/components/basic/Button.component";
import { Card } from "@/components/basic/Card.component";
import { Grid } from "@/components/basic/Grid.component";
import { Icon, type Glyph } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import {
  SpringPressable,
  type SpringPressableProps,
} from "@/components/ui/SpringPressable.component";
import { useWrite } from "@/services/api/useWrite";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { confirmShifts, resumeShift } from "@/services/shifts/shift-writes";
import { useHeldNurseCalls } from "@/services/nurse-call/useHeldNurseCalls";
import { useMyShifts } from "@/services/shifts/useMyShifts";
import { BreakSheet } from "./BreakSheet.component";
import { ChangeRoomsSheet } from "./ChangeRoomsSheet.component";
import { Covering, useCoverWords } from "./Cover.component";
import { EndTimeSheet } from "./EndTimeSheet.component";
import { ExtendButton, useExtendShift } from "./ExtendShift.component";
import { HandoverSheet } from "./HandoverSheet.component";
import { ShiftSummary } from "./ShiftSummary.component";

interface ActionProps extends Pick<
  SpringPressableProps,
  "onPress" | "disabled" | "aria-label"
> {
  label: string;
  icon: Glyph;
}

function Action({ label, icon, ...press }: ActionProps) {
  return (
    <SpringPressable
      subject={label}
      className="grow"
      surfaceClassName={`min-h-14 items-center justify-center rounded-control bg-page py-1.5 ${press.disabled ? "opacity-50" : ""}`}
      {...press}
    >
      <Icon icon={icon} size={22} />
      <Text variant="captionStrong" className="max-w-full text-center">
        {label}
      </Text>
    </SpringPressable>
  );
}

function OnBreak({
  shift,
  endsAt,
}: {
  shift: ShiftAssignment;
  endsAt: string;
}) {
  const { t } = useTranslation();
  const { time } = useSiteTime();
  const resume = useWrite(resumeShift);
  const whereCallsGo = useCoverWords(shift.coverUserId, Date.parse(endsAt));
  return (
    <Banner
      tone="warning"
      icon={CoffeeIcon}
      title={t("shifts.break.until", { time: time(endsAt) })}
      body={whereCallsGo}
    >
      <Button
        variant="secondary"
        label={t("shifts.break.end")}
        busy={resume.isPending}
        onPress={() => resume.mutate(shift.id)}
      />
    </Banner>
  );
}

function OnShift({
  shifts,
}: {
  shifts: [ShiftAssignment, ...ShiftAssignment[]];
}) {
  const { t } = useTranslation();
  const extend = useExtendShift();
  const confirm = useWrite(confirmShifts);
  const holdsCalls = useHeldNurseCalls().calls.length > 0;
  const [sheet, setSheet] = useState<"rooms" | "break" | "handover">();
  const close = () => setSheet(undefined);
  const [retimedId, setRetimedId] = useState<string>();
  const retimed = shifts.find(({ id }) => id === retimedId);
  const resting = shifts.find((shift) => shift.breakEndsAt !== null);
  // A break or an extension hangs on the one that ends last.
  const longest = shifts.reduce((a, b) => (b.endsAt > a.endsAt ? b : a));

  return (
    <Card role="group" aria-label={t("shifts.yours")} className="p-3">
      {shifts.map((shift) => (
        <View key={shift.id} className="flex-row items-center">
          <View className="flex-1">
            <ShiftSummary shift={shift} />
          </View>
          <IconButton
            icon={PencilSimpleIcon}
            colour="accentText"
            label={t("shifts.endTime.open", { label: shift.label })}
            className="-mr-2"
            onPress={() => setRetimedId(shift.id)}
          />
        </View>
      ))}
      {resting?.breakEndsAt ? (
        <OnBreak shift={resting} endsAt={resting.breakEndsAt} />
      ) : (
        <Covering />
      )}
      {shifts.some((shift) => !shift.confirmed) && (
        <Button
          label={t("shifts.actions.confirm")}
          busy={confirm.isPending}
          onPress={() => confirm.mutate(shifts)}
        />
      )}
      <Grid minCellWidth={80} maxColumns={4}>
        <Action
          icon={ArrowsLeftRightIcon}
          label={t("shifts.actions.change")}
          aria-label={t("shifts.change.title")}
          onPress={() => setSheet("rooms")}
        />
        <Action
          icon={CoffeeIcon}
          label={t("shifts.actions.break")}
          onPress={() => setSheet("break")}
        />
        <Action
          icon={ClockClockwiseIcon}
          label={t("shifts.actions.extend")}
          aria-label={t("shifts.actions.extendInFull")}
          disabled={extend.isPending}
          onPress={() => extend.mutate(longest.id)}
        />
        <Action
          icon={SignOutIcon}
          label={t(`shifts.actions.${holdsCalls ? "handover" : "end"}`)}
          aria-label={t("shifts.handover.title")}
          onPress={() => setSheet("handover")}
        />
      </Grid>
      {sheet === "rooms" && (
        <ChangeRoomsSheet shifts={shifts} onClose={close} />
      )}
      {retimed && (
        <EndTimeSheet
          shift={retimed}
          own={shifts}
          onClose={() => setRetimedId(undefined)}
        />
      )}
      {sheet === "break" && <BreakSheet shift={longest} onClose={close} />}
      {sheet === "handover" && (
        <HandoverSheet shifts={shifts} onClose={close} />
      )}
    </Card>
  );
}

/** Home's card: what this person holds and until when, or that no calls will come. */
export function ShiftCard() {
  const { t } = useTranslation();
  const { when } = useSiteTime();
  const { query, running, next, ranOut } = useMyShifts();
  const [first, ...others] = running;
  if (first) return <OnShift shifts={[first, ...others]} />;
  if (query.isLoading) return null;
  return (
    <Banner
      tone="warning"
      icon={BellSlashIcon}
      title={t(query.data ? "shifts.off.title" : "shifts.off.unknown")}
      body={
        next &&
        t("shifts.off.next", { label: next.label, time: when(next.startsAt) })
      }
    >
      {ranOut && <ExtendButton shiftId={ranOut.id} />}
      <Button
        label={t("shifts.off.start")}
        onPress={() => router.push("/shift-start")}
      />
    </Banner>
  );
}
