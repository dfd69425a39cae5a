import type { Tx } from "../engine/transaction";
import { releaseLostCovers } from "../shifts/cover.service";
import { reviewCoverageSoon } from "../shifts/coverage.service";
import { alarms } from "./alarms";

/** Routes a site's open work again. The server does this, whoever set it off. */
export async function retarget(tx: Tx): Promise<void> {
  tx.actorId = null;
  await releaseLostCovers(tx);
  reviewCoverageSoon(tx);
  for (const alarm of Object.values(alarms)) await alarm.reroute(tx);
}
