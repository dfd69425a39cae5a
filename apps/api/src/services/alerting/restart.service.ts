import { allSiteIds } from "../../repositories/coverage.repository";
import {
  postponeDeadlines,
  saveDeadlines,
} from "../../repositories/deadline.repository";
import { CALL_POINT_SILENCE_MS } from "../devices/device.service";
import type { Engine } from "../engine/engine";

const RECONNECT_GRACE_MS = 15_000;

/** After a start, silence from a phone means only that it has not reconnected yet. */
export async function allowTimeToReconnect(engine: Engine): Promise<void> {
  const dueAt = engine.clock.now() + RECONNECT_GRACE_MS;
  await postponeDeadlines(
    engine.db,
    ["call_point.silence"],
    engine.clock.now() + CALL_POINT_SILENCE_MS
  );
  await postponeDeadlines(
    engine.db,
    ["call.delivery", "duress.delivery", "voice.ring", "voice.silence"],
    dueAt
  );
  // A phone that never comes back leaves no closing socket to tell of it.
  await saveDeadlines(
    engine.db,
    (await allSiteIds(engine.db)).map((siteId) => ({
      kind: "delivery.review",
      subjectId: siteId,
      siteId,
      dueAt,
    }))
  );
}
