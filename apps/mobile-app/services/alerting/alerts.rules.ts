import {
  isUnfinishedDuress,
  PRIORITIES,
  type Alert,
  type DuressEvent,
  type NurseCall,
} from "@nurse-call/models";

export const ALERT_TONES = ["duress", ...PRIORITIES] as const;
type AlertTone = (typeof ALERT_TONES)[number];

export function toneOf(alert: Alert): AlertTone {
  return alert.request?.priority ?? "duress";
}

/** A newer alert about the same thing takes the place of an older one. */
function subjectOf({ request, duress, notice, reason }: Alert): string {
  return request?.id ?? duress?.id ?? `${reason}:${notice?.subjectId ?? ""}`;
}

function raisedAt({ request, duress }: Alert): string {
  return request?.createdAt ?? duress?.createdAt ?? "";
}

/** Within a priority, a colleague who calls for help comes first. */
function helpRank({ request }: Alert): number {
  return request?.help ? 0 : 1;
}

function byUrgency(left: Alert, right: Alert): number {
  return (
    ALERT_TONES.indexOf(toneOf(left)) - ALERT_TONES.indexOf(toneOf(right)) ||
    helpRank(left) - helpRank(right) ||
    raisedAt(left).localeCompare(raisedAt(right))
  );
}

export function withAlert(alerts: Alert[], alert: Alert): Alert[] {
  return [
    ...alerts.filter((other) => subjectOf(other) !== subjectOf(alert)),
    alert,
  ].sort(byUrgency);
}

const ENDINGS: Alert["reason"][] = ["help_ended", "call_closed"];

/** "No longer needed" must not stand above a new call for help from that room. */
export function noticesStillTrue(notices: Alert[], call: NurseCall): Alert[] {
  const isOutdated = ({ reason, notice }: Alert) =>
    ENDINGS.includes(reason) && notice?.values.room === call.roomCode;
  return call.awaitsHelp && notices.some(isOutdated)
    ? notices.filter((notice) => !isOutdated(notice))
    : notices;
}

export function withNurseCall(alerts: Alert[], request: NurseCall): Alert[] {
  const alert = alerts.find((other) => other.request?.id === request.id);
  if (!alert?.request || alert.request.version > request.version) return alerts;
  return request.state === "completed"
    ? alerts.filter((other) => other !== alert)
    : withAlert(alerts, { ...alert, request });
}

export function withDuress(alerts: Alert[], duress: DuressEvent): Alert[] {
  const alert = alerts.find((other) => other.duress?.id === duress.id);
  if (!alert?.duress || alert.duress.version > duress.version) return alerts;
  return isUnfinishedDuress(duress)
    ? withAlert(alerts, { ...alert, duress })
    : alerts.filter((other) => other !== alert);
}
