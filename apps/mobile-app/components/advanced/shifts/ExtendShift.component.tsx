import type { Alert } from "@nurse-call/models";
import { ClockClockwiseIcon } from "phosphor-react-native/src/icons/ClockClockwise";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { useSiteTime } from "@/lib/time/useSiteTime";
import { closeAlert, useAlerts } from "@/services/alerts/alerts.store";
import { extendShift, useShiftChange } from "@/services/shifts/useShiftActions";
import { showToast } from "@/services/toast/toast";

/** The server ends only the notices that no phone has acknowledged. */
function closeEndNotices(): void {
  for (const { alertId, reason } of useAlerts.getState().notices)
    if (reason === "shift_ending" || reason === "shift_ended")
      closeAlert(alertId);
}

export function useExtendShift() {
  const { t } = useTranslation();
  const { time } = useSiteTime();
  return useShiftChange(extendShift, {
    onDone(endsAt) {
      closeEndNotices();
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

export function ExtendNoticeAction({ alert }: { alert: Alert }) {
  return alert.notice && <ExtendButton shiftId={alert.notice.subjectId} />;
}
