import { lineOf, toNoticeValues } from "@nurse-call/models";
import { isDeepStrictEqual } from "node:util";
import {
  allSiteIds,
  findLapses,
  saveLapses,
} from "../../repositories/coverage.repository";
import { saveDeadlines } from "../../repositories/deadline.repository";
import { reviewLapses } from "../../rules/shifts/lapses.rules";
import { notify } from "../engine/alerting";
import type { Engine } from "../engine/engine";
import { address } from "../engine/ports";
import type { Tx } from "../engine/transaction";
import { refreshCovered } from "./cover.service";

const REVIEW = "coverage.review";
const FIRST_REVIEW_AFTER_MS = 15_000;

/** Keeps count of how long each room has lacked a reachable holder or a role, and tells the leads. */
export async function reviewCoverage(tx: Tx): Promise<void> {
  const { directory } = tx.world;
  const before = await findLapses(tx.db, tx.siteId);
  const { lapses, notices, news, nextDueAt } = reviewLapses(before, tx);
  if (!isDeepStrictEqual(lapses, before))
    await saveLapses(tx.db, tx.siteId, lapses);
  tx.setDeadline(REVIEW, tx.siteId, nextDueAt);

  for (const { audience, shortfalls } of notices)
    await notify(tx, `coverage:${tx.siteId}`, {
      reason: "rooms_uncovered",
      audience,
      values: toNoticeValues(shortfalls),
    });
  for (const shortfall of news) {
    const details = { ...lineOf(shortfall) };
    tx.audit("ward", shortfall.wardId, "rooms_uncovered", details, null);
  }
  tx.markStale("ward", [...directory.supervisorIds, address.walls(tx.siteId)]);
}

/** On the next whole second, so that the rush at a shift change shares one review. */
export function reviewCoverageSoon(tx: Tx): void {
  tx.setDeadline(REVIEW, tx.siteId, Math.ceil(tx.now / 1000) * 1000);
}

export async function reviewCoverageFor(
  engine: Engine,
  siteId: string,
  userIds: readonly string[]
): Promise<void> {
  const { staffing } = (await engine.read(siteId)).world;
  if (userIds.some((id) => staffing.isOnShift(id)))
    await engine.transactRoutine(siteId, (tx) => {
      refreshCovered(tx, userIds);
      return reviewCoverage(tx);
    });
}

/** After a start, once the phones have had time to reconnect. Those that never do are news too. */
export async function planFirstCoverageReviews(engine: Engine): Promise<void> {
  const dueAt = engine.clock.now() + FIRST_REVIEW_AFTER_MS;
  const siteIds = await allSiteIds(engine.db);
  await saveDeadlines(
    engine.db,
    siteIds.map((siteId) => ({
      kind: REVIEW,
      subjectId: siteId,
      siteId,
      dueAt,
    }))
  );
}
