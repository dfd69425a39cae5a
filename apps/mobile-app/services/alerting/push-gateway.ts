import type { Alert } from "@nurse-call/models";
import { isInView, onViewChange } from "@/lib/app-state";
import { stopAll, type Stop } from "@/lib/stop";
import { api, unwrap } from "@/services/api/api";
import {
  isRaisingDuress,
  useDuressLane,
} from "@/services/duress/duress-lane.store";
import { onFrame } from "@/services/socket/socket";
import { notifier } from "@/lib/push/notifier";
import {
  CHANNELS,
  isInsistent,
  type Permission,
  type PushMessage,
} from "@/lib/push/notifier.types";

/** How alerts reach a person. This one uses the socket and local notifications, and no vendor. */
interface PushGateway {
  /** Asks for permission, if it has not been refused for good. */
  register(): Promise<Permission>;
  onReceive(handler: (alert: Alert) => void): Stop;
  /** The server sends it 5 s later, the way that it sends a real alert. */
  testNotification(): Promise<void>;
  /**
   * Shows it while the app is out of view. An alarm or a call comes and goes with the app until
   * it is withdrawn; a notice or a message is shown now or never.
   */
  show(message: PushMessage, options?: { evenInView: boolean }): void;
  withdraw(id: string): void;
}

const insistent = new Map<string, PushMessage>();
const showing = new Set<string>();
let lastStep = Promise.resolve();

/** In turn, so that a withdrawal never overtakes the notification that it is for. */
export function inTurn(step: () => Promise<void>): void {
  lastStep = lastStep.then(step).catch(console.warn);
}

function post(message: PushMessage): void {
  showing.add(message.id);
  inTurn(() => notifier.show(message));
}

function takeDown(id: string): void {
  if (showing.delete(id)) inTurn(() => notifier.withdraw(id));
}

/** Android sounds only the last one posted, so the most urgent is posted last, and again after any change. */
function showInsistent(changed: boolean): void {
  const messages = [...insistent.values()].sort(
    (left, right) =>
      CHANNELS.indexOf(right.channel) - CHANNELS.indexOf(left.channel)
  );
  if (isInView() || isRaisingDuress()) {
    for (const { id } of messages) takeDown(id);
    return;
  }
  for (const message of messages) {
    const soundsAgain =
      changed && notifier.loopsSound && message === messages.at(-1);
    if (!showing.has(message.id) || soundsAgain) post(message);
  }
}

export const pushGateway: PushGateway = {
  async register() {
    if ((await notifier.status()).permission === "undecided")
      await notifier.askPermission();
    return (await notifier.status()).permission;
  },

  onReceive: (handler) => onFrame("alert", handler),

  async testNotification() {
    await unwrap(api["notification-test"].$post());
  },

  show(message, options) {
    if (isInsistent(message.channel)) {
      takeDown(message.id);
      insistent.set(message.id, message);
      showInsistent(true);
    } else if (
      (options?.evenInView === true || !isInView()) &&
      !isRaisingDuress()
    ) {
      post(message);
    }
  },

  withdraw(id) {
    takeDown(id);
    if (insistent.delete(id)) showInsistent(true);
  },
};

export function startPushGateway(): Stop {
  // Whatever an earlier process left is out of date.
  inTurn(() => notifier.withdrawAll());
  return stopAll(
    onViewChange(() => showInsistent(false)),
    useDuressLane.subscribe(() => showInsistent(false)),
    () => {
      insistent.clear();
      showing.clear();
      inTurn(() => notifier.withdrawAll());
    }
  );
}
