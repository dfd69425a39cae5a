import { prepareSpeaker } from "@/lib/tones/speaker";
import { startAlerts } from "./alerts/alerts";
import { startSound } from "./alerts/sound";
import { startSavedCache } from "./api/saved-cache";
import { restoreClock } from "./clock/clock";
import { startDuressLane } from "./queue/duress-lane";
import { startQueue } from "./queue/queue";
import { startRequestCache } from "./requests/request-cache";
import { duringSession, restoreSession } from "./session/session";
import { startSocket, watchNetwork } from "./socket/socket";

let started = false;

/** Everything that must work with no screen open. Session work starts in this order and stops in reverse. */
export function startServices(): void {
  if (started) return;
  started = true;
  restoreClock();
  watchNetwork();
  prepareSpeaker();

  duringSession(startSavedCache);
  duringSession(startRequestCache);
  duringSession(startDuressLane);
  duringSession(startQueue);
  duringSession(startSound);
  duringSession(startAlerts);
  duringSession(startSocket);

  restoreSession();
}
