import {
  alertStore,
  insertReceipts,
  setSounding,
} from "../../repositories/alert.repository";
import type { ReceiptRecord } from "../../rules/engine/records";
import { groupBy, without } from "../../rules/sets";
import type { Engine } from "../engine/engine";
import { alarms } from "./alarms";

/** Stores a batch of acknowledgements. One from someone who was not alerted is ignored. */
export function recordReceipts(
  engine: Engine,
  siteId: string,
  receipts: ReceiptRecord[]
): Promise<void> {
  return engine.transact(siteId, async (tx) => {
    for (const [alertId, claimed] of groupBy(
      receipts,
      (receipt) => receipt.alertId
    )) {
      const alert = await alertStore.find(tx.db, siteId, alertId);
      if (!alert) continue;
      const audience = new Set(alert.audience);
      const genuine = claimed.filter(({ userId }) => audience.has(userId));
      for (const at of await insertReceipts(tx.db, genuine))
        engine.onReceipt?.(alert.kind, at - alert.createdAt);

      const alarm = alert.kind === "notice" ? null : alarms[alert.kind];
      const sounding = new Set(alert.sounding);
      const userIds = genuine
        .map(({ userId }) => userId)
        .filter((id) => alarm?.countsLateReceipts || sounding.has(id));
      if (userIds.length === 0) continue;
      await (alarm
        ? alarm.change(tx, alert.subjectId, { type: "received", userIds })
        : setSounding(tx.db, alertId, without([...sounding], userIds)));
    }
  });
}
