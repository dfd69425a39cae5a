import {
  fromNoticeValues,
  summariseShortfalls,
  type Alert,
} from "@nurse-call/models";
import { useEffect } from "react";
import { closeAlert } from "@/services/alerting/alerts.store";
import { useShortfalls } from "./useRoster";

/** What the notice's wards still lack. It closes the notice once they are whole again. */
export function useCoverageNotice({ alertId, notice }: Alert) {
  const { data, isFetchedAfterMount, isSuccess } = useShortfalls();
  const values = notice?.values ?? {};
  // A notice stored by 0.1.0 has one ward, which is its subject.
  const wardIds = values.wardIds?.split(",") ?? [notice?.subjectId];
  const left =
    isFetchedAfterMount && isSuccess
      ? data.filter(({ wardId }) => wardIds.includes(wardId))
      : undefined;
  const isWhole = left?.length === 0;
  useEffect(() => {
    if (isWhole) closeAlert(alertId);
  }, [isWhole, alertId]);
  return left?.length ? summariseShortfalls(left) : fromNoticeValues(values);
}
