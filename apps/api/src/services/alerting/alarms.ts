import { duressAlarm } from "../duress/duress.alarm";
import type { Alarm } from "../engine/alarm";
import type { AlarmKind } from "../engine/alerting";
import { nurseCallAlarm } from "../nurse-call/nurse-call.alarm";

/** In the order that they are dealt with. */
export const alarms: Record<AlarmKind, Alarm> = {
  duress: duressAlarm,
  request: nurseCallAlarm,
};
