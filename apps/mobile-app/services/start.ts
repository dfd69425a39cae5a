import { keeper } from "@/lib/duty/keeper";
import { startPushGateway } from "@/services/alerting/push-gateway";
import { prepareSpeaker } from "@/lib/tones/speaker";
import { startAlerts } from "@/services/alerting/alerts";
import {
  prepareNotifications,
  startNotifications,
} from "@/services/alerting/notifications";
import { startSound } from "@/services/alerting/sound";
import { startSavedCache } from "./api/saved-cache";
import { restoreClock } from "./clock/clock";
import { startDuressCache } from "./duress/duress-cache";
import { startOwnDuress } from "./duress/own-duress";
import { startSelfTest } from "./duress/self-test";
import { startWhereabouts } from "./duress/whereabouts";
import {
  startKeepAlive,
  startLeavingWatch,
} from "@/services/alerting/keep-alive";
import { startLostLinkAlarm } from "@/services/alerting/lost-link";
import { startShiftWatch } from "@/services/alerting/on-shift";
import { startDuressLane } from "@/services/duress/duress-lane";
import { startQueue } from "./queue/queue";
import { startNotificationTest } from "@/services/alerting/notification-test";
import { startReadiness } from "@/services/alerting/readiness";
import { startNurseCallCache } from "@/services/nurse-call/nurse-call-cache";
import { duringSession, restoreSession } from "@/services/accounts/session";
import { startSocket, watchNetwork } from "./socket/socket";
import { forgetSavedFiles } from "@/lib/files/files";
import { startVoiceCalls } from "@/services/voice/voice-calls";
import { startMessageInbox } from "@/services/messages/message-inbox";
import { startVoicemailInbox } from "@/services/voice/voicemail-inbox";

let started = false;

/** Everything that must work with no screen open. Session work starts in this order and stops in reverse. */
export function startServices(): void {
  if (started) return;
  started = true;
  restoreClock();
  watchNetwork();
  prepareSpeaker();
  keeper.prepare();
  prepareNotifications();

  duringSession(startSavedCache);
  duringSession(() => forgetSavedFiles);
  duringSession(startNurseCallCache);
  duringSession(startDuressLane);
  duringSession(startDuressCache);
  duringSession(startOwnDuress);
  duringSession(startWhereabouts);
  duringSession(startSelfTest);
  duringSession(startQueue);
  duringSession(startSound);
  duringSession(startPushGateway);
  duringSession(startNotifications);
  duringSession(startAlerts);
  duringSession(startReadiness);
  duringSession(startNotificationTest);
  duringSession(startShiftWatch);
  duringSession(startLostLinkAlarm);
  duringSession(startKeepAlive);
  duringSession(startLeavingWatch);
  duringSession(startVoiceCalls);
  duringSession(startMessageInbox);
  duringSession(startVoicemailInbox);
  duringSession(startSocket);

  restoreSession();
}
