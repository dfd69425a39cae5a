import { keeper } from "@/lib/duty/keeper";
import { startPushGateway } from "@/lib/push/push-gateway";
import { prepareSpeaker } from "@/lib/tones/speaker";
import { startAlerts } from "./alerts/alerts";
import {
  prepareNotifications,
  startNotifications,
} from "./alerts/notifications";
import { startSound } from "./alerts/sound";
import { startSavedCache } from "./api/saved-cache";
import { restoreClock } from "./clock/clock";
import { startDuressCache } from "./duress/duress-cache";
import { startOwnDuress } from "./duress/own-duress";
import { startSelfTest } from "./duress/self-test";
import { startWhereabouts } from "./duress/whereabouts";
import { startKeepAlive, startLeavingWatch } from "./duty/keep-alive";
import { startLostLinkAlarm } from "./duty/lost-link";
import { startShiftWatch } from "./duty/on-shift";
import { startDuressLane } from "./queue/duress-lane";
import { startQueue } from "./queue/queue";
import { startNotificationTest } from "./readiness/notification-test";
import { startReadiness } from "./readiness/readiness";
import { startRequestCache } from "./requests/request-cache";
import { duringSession, restoreSession } from "./session/session";
import { startSocket, watchNetwork } from "./socket/socket";
import { forgetSavedFiles } from "@/lib/files/files";
import { startCalls } from "./talk/calls";
import { startInbox } from "./talk/inbox";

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
  duringSession(startRequestCache);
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
  duringSession(startCalls);
  duringSession(startInbox);
  duringSession(startSocket);

  restoreSession();
}
