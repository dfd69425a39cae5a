import { notify } from "../engine/alerting";
import { write, type Context } from "../engine/context";
import type { Tx } from "../engine/transaction";

// Time enough to lock the phone first.
const NOTIFICATION_TEST_DELAY_MS = 5000;

export function requestNotificationTest(context: Context) {
  const { userId } = context.caller;
  return write(
    context,
    (tx) => {
      tx.setDeadline(
        "notification.test",
        userId,
        tx.now + NOTIFICATION_TEST_DELAY_MS
      );
      tx.audit("user", userId, "notification_tested");
      return Promise.resolve(userId);
    },
    ({ now }) => ({ dueAt: now + NOTIFICATION_TEST_DELAY_MS })
  );
}

export function sendNotificationTest(tx: Tx, userId: string): Promise<void> {
  return notify(tx, userId, {
    reason: "notification_test",
    audience: [userId],
  });
}
