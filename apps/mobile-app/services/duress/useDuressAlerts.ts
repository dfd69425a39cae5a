import type { Alert, DuressEvent } from "@nurse-call/models";
import { useShallow } from "zustand/react/shallow";
import { closeAlert, useAlerts } from "@/services/alerting/alerts.store";
import { useOwnDuressView } from "./own-duress";

export type DuressAlert = Alert & { duress: DuressEvent };

function isDuress(alert: Alert): alert is DuressAlert {
  return alert.duress !== undefined;
}

/** What the red screen shows. It waits while the person's own call for help is in front. */
export function useDuressAlerts(): DuressAlert[] {
  const raising = useOwnDuressView() === "shown";
  return useAlerts(
    useShallow(({ alerts }) => (raising ? [] : alerts.filter(isDuress)))
  );
}

export function closeDuressAlerts(): void {
  for (const { alertId } of useAlerts.getState().alerts.filter(isDuress))
    closeAlert(alertId);
}
