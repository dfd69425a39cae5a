import { unfinishedDuress } from "../repositories/duress.repository";
import { unfinishedCalls } from "../repositories/nurse-call.repository";
import { applyToDuress } from "./duress.lifecycle";
import type { Tx } from "./engine/transaction";
import { applyToCall } from "./nurse-call.lifecycle";
import { reviewCoverageSoon } from "./coverage.service";

/** Routes a site's open work again. The server does this, whoever set it off. */
export async function retarget(tx: Tx): Promise<void> {
  tx.actorId = null;
  reviewCoverageSoon(tx);
  for (const event of await unfinishedDuress(tx.db, tx.siteId))
    await applyToDuress(tx, event, { type: "rosterChanged" });
  for (const call of await unfinishedCalls(tx.db, tx.siteId))
    await applyToCall(tx, call, { type: "rosterChanged" });
}
