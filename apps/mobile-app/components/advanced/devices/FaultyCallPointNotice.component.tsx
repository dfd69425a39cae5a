import type { Alert } from "@nurse-call/models";
import { useEffect } from "react";
import { closeAlert } from "@/services/alerting/alerts.store";
import { useDevices } from "@/services/devices/useDevices";

/** Closes the notice once its call point is back, out of use or no longer watched. */
export function FaultyCallPointNotice({ alert }: { alert: Alert }) {
  const { data, isFetchedAfterMount, isSuccess, isFetching } =
    useDevices("call_point");
  const isOver =
    isFetchedAfterMount &&
    isSuccess &&
    !isFetching &&
    !data.some(({ id, faulty }) => faulty && id === alert.notice?.subjectId);
  useEffect(() => {
    if (isOver) closeAlert(alert.alertId);
  }, [isOver, alert.alertId]);
  return null;
}
