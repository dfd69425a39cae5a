import type { Alert } from "@nurse-call/models";
import { z } from "zod";
import { create } from "zustand";
import { stored } from "@/lib/storage/stored";

const MAX_REMEMBERED = 200;

interface AlertsState {
  /** Nurse call and duress alerts that are open on this device, most urgent first. */
  alerts: Alert[];
  /** They chime once, and stay until they are closed. */
  notices: Alert[];
}

export const useAlerts = create<AlertsState>(() => ({
  alerts: [],
  notices: [],
}));

/** On disk, since the server resends an open alert after every reconnect and restart. */
export const closedAlertIds = stored("closed-alerts", z.array(z.string()));

function removeAlerts(matches: (alert: Alert) => boolean): void {
  const { alerts, notices } = useAlerts.getState();
  const without = (list: Alert[]) =>
    list.some(matches) ? list.filter((alert) => !matches(alert)) : list;
  useAlerts.setState({ alerts: without(alerts), notices: without(notices) });
}

/** If an alert that has ended comes again, the server was restored and it must sound. */
export function endAlert(alertId: string): void {
  const closed = closedAlertIds.read();
  if (closed?.includes(alertId))
    closedAlertIds.write(closed.filter((id) => id !== alertId));
  removeAlerts((alert) => alert.alertId === alertId);
}

/** Closes it on this device only. A re-alert has a new id, and sounds again. */
export function closeAlert(alertId: string): void {
  closedAlertIds.write(
    [...(closedAlertIds.read() ?? []), alertId].slice(-MAX_REMEMBERED)
  );
  removeAlerts((alert) => alert.alertId === alertId);
}
