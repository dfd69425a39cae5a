import { LRUCache } from "lru-cache";
import {
  duressVersion,
  unfinishedDuress,
} from "../../repositories/duress.repository";
import type { Alarm } from "../engine/alarm";
import type { AlertPayload } from "../engine/alerting";
import {
  applyToDuress,
  changeDuress,
  presentDuress,
  requireDuress,
} from "./duress.lifecycle";

// A thousand phones that reconnect at once all ask for the same event, whose row names each of them.
const payloads = new LRUCache<string, AlertPayload>({ max: 16, ttl: 1000 });

export const duressAlarm: Alarm = {
  async payloadOf(scope, id) {
    const key = `${id} ${await duressVersion(scope.db, id)}`;
    const payload = payloads.get(key) ?? {
      duress: presentDuress(await requireDuress(scope, id), scope.world),
    };
    payloads.set(key, payload, { noUpdateTTL: true });
    return payload;
  },
  unfinished: ({ db, siteId }) => unfinishedDuress(db, siteId),
  change: changeDuress,
  async reroute(tx) {
    for (const event of await unfinishedDuress(tx.db, tx.siteId))
      await applyToDuress(tx, event, { type: "rosterChanged" });
  },
  countsLateReceipts: true,
};
