import type { DeadlineKind } from "../../rules/engine/deadlines";
import { rerouteAfterStep } from "../operations/clock-step.service";
import { forgetLostPhones } from "../alerting/lost-phone.service";
import { sendNotificationTest } from "../alerting/notification-test.service";
import { markFaulty } from "../devices/device.service";
import { changeDuress } from "../duress/duress.lifecycle";
import { expireNotice } from "../engine/alerting";
import type { Tx } from "../engine/transaction";
import { changeNurseCall } from "../nurse-call/nurse-call.lifecycle";
import { endRecoveredSession } from "../accounts/recovery.service";
import { expireIfIdle } from "../accounts/session.service";
import { passShiftTime } from "../shifts/shift-assignment.lifecycle";
import { changeVoiceCall } from "../voice/voice-call.lifecycle";
import { reviewCoverage } from "../shifts/coverage.service";
import { resumeRostering } from "../roster/roster-entry.service";

/** What each kind of deadline does. */
export const deadlineHandlers: Record<
  DeadlineKind,
  (tx: Tx, subjectId: string) => Promise<void>
> = {
  "call.step": (tx, id) => changeNurseCall(tx, id, { type: "due" }),
  "call.delivery": (tx, id) => changeNurseCall(tx, id, { type: "undelivered" }),
  "duress.step": (tx, id) => changeDuress(tx, id, { type: "due" }),
  "duress.delivery": (tx, id) => changeDuress(tx, id, { type: "undelivered" }),
  "duress.responders": (tx, id) =>
    changeDuress(tx, id, {
      type: "checkResponders",
      unreachableSince: (userId) => tx.presence.unreachableSince(userId),
    }),
  "delivery.review": (tx) => forgetLostPhones(tx),
  "voice.ring": (tx, id) => changeVoiceCall(tx, id, { type: "due" }),
  "voice.silence": (tx, id) => changeVoiceCall(tx, id, { type: "due" }),
  "shift.step": passShiftTime,
  "clock.stepped": rerouteAfterStep,
  "coverage.review": reviewCoverage,
  "roster.batch": resumeRostering,
  "session.expiry": expireIfIdle,
  "session.recovered": endRecoveredSession,
  "call_point.silence": markFaulty,
  "notice.expiry": expireNotice,
  "notification.test": sendNotificationTest,
};
