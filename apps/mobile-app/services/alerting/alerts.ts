import type { Alert } from "@nurse-call/models";
import { pushGateway } from "./push-gateway";
import { stopAll, type Stop } from "@/lib/stop";
import { isTestRunningHere } from "@/services/duress/self-test";
import { isAsker, isHelper } from "@/services/nurse-call/help.rules";
import { callIdOf, useQueue } from "@/services/queue/queue.store";
import { useSession } from "@/services/accounts/session.store";
import { onFrame, sendFrame } from "@/services/socket/socket";
import {
  ALERT_TONES,
  toneOf,
  noticesStillTrue,
  withAlert,
  withNurseCall,
  withDuress,
} from "./alerts.rules";
import {
  closeAlert,
  closedAlertIds,
  endAlert,
  useAlerts,
} from "./alerts.store";
import { canSound, chime, holdTones, onCanSoundChange } from "./sound";

/** Received on this connection, and not acknowledged because nothing could be heard. */
const unheard = new Map<string, Alert>();
const chimed = new Set<string>();

function acknowledge(): void {
  if (!canSound()) return;
  for (const { alertId, kind } of unheard.values()) {
    const isShown = useAlerts
      .getState()
      .notices.some((notice) => notice.alertId === alertId);
    if (kind === "notice" && isShown && !chimed.has(alertId)) {
      chimed.add(alertId);
      chime("notice");
    }
    sendFrame({ type: "ack", alertId });
  }
  unheard.clear();
}

const ANSWERS = ["accept", "join", "complete"];

/** The person has answered it, though the server may not know yet. */
function isAnswered({ request }: Alert): boolean {
  if (!request) return false;
  const userId = useSession.getState().user?.id ?? "";
  const last = useQueue
    .getState()
    .actions.filter(
      (action) =>
        callIdOf(action) === request.id && ANSWERS.includes(action.kind)
    )
    .at(-1);
  if (!last) return false;
  if (last.kind !== "complete") {
    // An answer whose reply is still awaited does not answer what came after it, such as a reminder.
    const holds = request.state === "accepted" && request.assigneeId === userId;
    const isTaken = last.kind === "accept" && holds;
    return !isTaken && !isHelper(request, userId);
  }
  // Nor does a Complete answer a colleague's call for help, or a later press.
  if (request.awaitsHelp && !isAsker(request, userId)) return false;
  return request.pressCount <= (last.body.pressCount ?? Infinity);
}

function receive(alert: Alert): void {
  if (alert.duress?.isTest && !isTestRunningHere(alert.duress)) return;
  if (!closedAlertIds.read()?.includes(alert.alertId) && !isAnswered(alert)) {
    useAlerts.setState(({ alerts, notices }) =>
      alert.kind === "notice"
        ? { notices: withAlert(notices, alert) }
        : {
            alerts: withAlert(alerts, alert),
            notices: alert.request
              ? noticesStillTrue(notices, alert.request)
              : notices,
          }
    );
  }
  unheard.set(alert.alertId, alert);
  acknowledge();
}

function soundOpenAlerts(): void {
  holdTones(ALERT_TONES, useAlerts.getState().alerts.map(toneOf));
}

export function startAlerts(): Stop {
  return stopAll(
    useAlerts.subscribe(soundOpenAlerts),
    onCanSoundChange(acknowledge),
    useQueue.subscribe(() => {
      for (const { alertId } of useAlerts.getState().alerts.filter(isAnswered))
        closeAlert(alertId);
    }),
    onFrame("ready", () => {
      unheard.clear();
      useAlerts.setState({ alerts: [] });
    }),
    pushGateway.onReceive(receive),
    onFrame("alert.ended", ({ alertId }) => {
      unheard.delete(alertId);
      endAlert(alertId);
    }),
    onFrame("request.changed", ({ request }) =>
      useAlerts.setState(({ alerts }) => ({
        alerts: withNurseCall(alerts, request),
      }))
    ),
    onFrame("duress.changed", ({ duress }) =>
      useAlerts.setState(({ alerts }) => ({
        alerts: withDuress(alerts, duress),
      }))
    ),
    () => {
      unheard.clear();
      chimed.clear();
      closedAlertIds.write(null);
      useAlerts.setState({ alerts: [], notices: [] });
    }
  );
}
