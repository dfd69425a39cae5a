import type { Alert } from "@nurse-call/models";
import { ClockClockwiseIcon } from "phosphor-react-native/src/icons/ClockClockwise";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { useWrite } from "@/services/api/useWrite";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { useCloseWhenStale } from "@/services/alerting/useCloseWhenStale";
import { serverNow } from "@/services/clock/clock";
import { isEndNoticeStale } from "@/services/shifts/shift-choice.rules";
import { extendShift } from "@/services/shifts/shift-end-writes";
import { useMyShifts } from "@/services/shifts/useMyShifts";
import { showToast } from "@/lib/toast";

export function useSayNewEnd() {
  const { t } = useTranslation();
  const { when } = useSiteTime();
  return (endsAt: string | undefined) => {
    if (endsAt)
      showToast(t("shifts.extended", { time: when(endsAt) }), "success");
    else showToast(t("shifts.tooLateToExtend"), "danger");
  };
}

export function useExtendShift() {
  return useWrite(extendShift, { onDone: useSayNewEnd() });
}

export function ExtendButton({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation();
  const extend = useExtendShift();
  return (
    <Button
      variant="secondary"
      icon={ClockClockwiseIcon}
      label={t("shifts.extend")}
      busy={extend.isPending}
      onPress={() => extend.mutate(shiftId)}
    />
  );
}

export function ExtendNoticeAction({ alert }: { alert: Alert }) {
  useCloseWhenStale(alert, useMyShifts().query, (own) =>
    isEndNoticeStale(alert, own, serverNow())
  );
  // A shift that a lead ended cannot be extended.
  if (!alert.notice || alert.notice.values.by) return null;
  return <ExtendButton shiftId={alert.notice.subjectId} />;
}
