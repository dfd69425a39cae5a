import type { Alert } from "@nurse-call/models";
import { ClockClockwiseIcon } from "phosphor-react-native/src/icons/ClockClockwise";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { useWrite } from "@/services/api/useWrite";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { closeAlert } from "@/services/alerting/alerts.store";
import { serverNow } from "@/services/clock/clock";
import { isEndNoticeStale } from "@/services/shifts/shift-choice.rules";
import { extendShift } from "@/services/shifts/shift-writes";
import { useMyShifts } from "@/services/shifts/useMyShifts";
import { showToast } from "@/lib/toast";

export function useExtendShift() {
  const { t } = useTranslation();
  const { time } = useSiteTime();
  return useWrite(extendShift, {
    onDone(endsAt) {
      if (endsAt)
        showToast(t("shifts.extended", { time: time(endsAt) }), "success");
      else showToast(t("shifts.tooLateToExtend"), "danger");
    },
  });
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

/** It also closes a notice that is no longer true, which the server does only until one is acknowledged. */
export function ExtendNoticeAction({ alert }: { alert: Alert }) {
  const { data, isFetchedAfterMount, isSuccess } = useMyShifts().query;
  const isStale =
    isFetchedAfterMount &&
    isSuccess &&
    isEndNoticeStale(alert, data, serverNow());
  useEffect(() => {
    if (isStale) closeAlert(alert.alertId);
  }, [isStale, alert.alertId]);
  // A shift that a lead ended cannot be extended.
  if (!alert.notice || alert.notice.values.by) return null;
  return <ExtendButton shiftId={alert.notice.subjectId} />;
}
