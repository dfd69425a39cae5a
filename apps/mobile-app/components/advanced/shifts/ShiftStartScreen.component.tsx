import { standsInFor, toIso, type ShiftAssignment } from "@nurse-call/models";
import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReadinessCard } from "@/components/advanced/alerting/ReadinessCard.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Card, Section } from "@/components/basic/Card.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { every } from "@/lib/stop";
import { useWrite } from "@/services/api/useWrite";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";
import { useAssignments, useShifts } from "@/services/directory/useDirectory";
import { useMember } from "@/services/accounts/session.store";
import { allLoaded } from "@/services/shifts/all-loaded";
import {
  BETWEEN_SHIFTS_MS,
  shiftToResume,
  startableShifts,
} from "@/services/shifts/shift-start.rules";
import { confirmShifts, startShift } from "@/services/shifts/shift-writes";
import { refetchOnShift } from "@/services/shifts/useOnShift";
import { useMyShifts } from "@/services/shifts/useMyShifts";
import { AssignmentChoice } from "./AssignmentChoice.component";
import { ShiftPatternChoice } from "./ShiftPatternChoice.component";
import { ShiftSummary } from "./ShiftSummary.component";

// Colleagues' shifts are not pushed to everyone, and at a shift change they move quickly.
const REFRESH_HOLDERS_MS = 10_000;

function goHome(): void {
  router.dismissTo("/");
}

interface FrameProps {
  action?: ReactNode;
  isOnShift: boolean;
  children: ReactNode;
}

function Frame({ action, isOnShift, children }: FrameProps) {
  const { t } = useTranslation();
  const { user } = useMember();
  const { date } = useSiteTime();
  return (
    <Screen
      title={t("shifts.start.title")}
      subtitle={`${user.displayName} · ${date(serverNow())}`}
      back={isOnShift && goHome}
      footer={
        <>
          {action}
          {!isOnShift && (
            <Button
              variant="quiet"
              label={t("shifts.start.without")}
              onPress={goHome}
            />
          )}
        </>
      }
    >
      <ReadinessCard />
      {children}
    </Screen>
  );
}

interface ConfirmProps {
  expected: ShiftAssignment[];
  isOnShift: boolean;
  onChooseOther: () => void;
}

function Confirm({ expected, isOnShift, onChooseOther }: ConfirmProps) {
  const { t } = useTranslation();
  const confirm = useWrite(confirmShifts, { onDone: goHome });
  const isResuming = expected.every((shift) => shift.confirmed);
  return (
    <Frame
      isOnShift={isOnShift}
      action={
        <Button
          size="critical"
          label={t(isResuming ? "shifts.start.resume" : "shifts.start.submit")}
          busy={confirm.isPending}
          onPress={() => confirm.mutate(expected)}
        />
      }
    >
      <Section
        title={t(isResuming ? "shifts.start.held" : "shifts.start.rostered")}
      >
        <Card>
          {expected.map((shift) => (
            <ShiftSummary key={shift.id} shift={shift} />
          ))}
        </Card>
        {!isOnShift && !isResuming && (
          <Text variant="caption" colour="muted">
            {t("shifts.start.early")}
          </Text>
        )}
      </Section>
      <Button
        variant="secondary"
        label={t("shifts.start.other")}
        onPress={onChooseOther}
      />
    </Frame>
  );
}

/** What choosing something else does to the shift that she is rostered for. */
function RosteredNote({
  shift,
  endsAt,
}: {
  shift: ShiftAssignment;
  endsAt: number;
}) {
  const { t } = useTranslation();
  const { hours } = useSiteTime();
  const isSwap = standsInFor(
    { startsAt: serverNow(), endsAt },
    { startsAt: Date.parse(shift.startsAt), endsAt: Date.parse(shift.endsAt) }
  );
  return (
    <Banner
      tone={isSwap ? "warning" : "info"}
      title={t(isSwap ? "shifts.start.swaps" : "shifts.start.stays", {
        label: shift.label,
        hours: hours(shift),
      })}
    />
  );
}

function Choose() {
  const { t } = useTranslation();
  const { site } = useMember();
  const { time } = useSiteTime();
  const { query, running, expected, last } = useMyShifts();
  const lists = allLoaded({
    own: query,
    assignments: useAssignments(),
    patterns: useShifts(),
  });
  const start = useWrite(startShift, { onDone: goHome });
  const [picked, pick] = useState<{ assignment?: string; shift?: string }>({});
  useEffect(() => every(REFRESH_HOLDERS_MS, refetchOnShift), []);

  const { patterns = [], assignments = [] } = lists.data ?? {};
  const offered = assignments.filter(({ active }) => active);
  const now = serverNow();
  const [replaced] = expected;
  const shifts = startableShifts(
    replaced ?? last,
    patterns,
    now,
    site.timeZone
  );
  const usualId = (replaced ?? last)?.assignmentId;
  const assignment = offered.find(
    ({ id }) => id === (picked.assignment ?? usualId) || offered.length === 1
  );
  const run =
    shifts.choices.find(({ pattern }) => pattern.id === picked.shift) ??
    shifts.offered;
  const shiftId = run?.pattern.id;
  const endsAt = run?.endsAt ?? now + BETWEEN_SHIFTS_MS;
  const replacesId = expected.length === 1 ? replaced?.id : undefined;
  const isRostered =
    assignment?.id === replaced?.assignmentId && shiftId === replaced?.shiftId;

  const submit = () => {
    if (!assignment) return;
    const hours = run ? { shiftId } : { endsAt: toIso(endsAt) };
    start.mutate({ assignmentId: assignment.id, replacesId, ...hours });
  };

  return (
    <Frame
      isOnShift={running.length > 0}
      action={
        lists.data && (
          <>
            {replacesId && replaced && !replaced.confirmed && !isRostered && (
              <RosteredNote shift={replaced} endsAt={endsAt} />
            )}
            <Button
              size="critical"
              label={t(
                assignment ? "shifts.start.submit" : "shifts.start.pick"
              )}
              disabled={!assignment}
              busy={start.isPending}
              onPress={submit}
            />
          </>
        )
      }
    >
      <QueryState query={lists}>
        {() => (
          <>
            {run ? (
              <ShiftPatternChoice
                patterns={shifts.choices.map(({ pattern }) => pattern)}
                value={shiftId}
                onChoose={(shift) => pick({ ...picked, shift })}
              />
            ) : (
              <Banner
                title={t("shifts.start.between", { time: time(endsAt) })}
              />
            )}
            <Section title={t("shifts.start.assignment")}>
              <AssignmentChoice
                assignments={offered}
                value={assignment?.id}
                onChoose={(id) => pick({ ...picked, assignment: id })}
              />
            </Section>
          </>
        )}
      </QueryState>
    </Frame>
  );
}

export function ShiftStartScreen() {
  const { running, last, ...own } = useMyShifts();
  const left = running.length === 0 && shiftToResume(last, serverNow());
  const expected = left ? [left] : own.expected;
  const [isChoosing, setChoosing] = useState(false);
  return isChoosing || expected.length === 0 ? (
    <Choose />
  ) : (
    <Confirm
      expected={expected}
      isOnShift={running.length > 0}
      onChooseOther={() => setChoosing(true)}
    />
  );
}
