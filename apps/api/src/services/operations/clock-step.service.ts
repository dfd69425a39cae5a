import type { Db } from "../../db/tables";
import { insertAudit } from "../../repositories/audit.repository";
import {
  allSiteIds,
  findLapses,
  saveLapses,
} from "../../repositories/coverage.repository";
import { saveDeadlines } from "../../repositories/deadline.repository";
import {
  lockSite,
  writeRosterVersion,
} from "../../repositories/directory.repository";
import {
  duressStore,
  unfinishedDuress,
} from "../../repositories/duress.repository";
import {
  nurseCallStore,
  unfinishedNurseCalls,
} from "../../repositories/nurse-call.repository";
import {
  allOccupants,
  saveOccupant,
} from "../../repositories/occupant.repository";
import type { RecordStore } from "../../repositories/record-store";
import {
  moveWorkingState,
  readServerState,
  writeServerState,
} from "../../repositories/server-state.repository";
import {
  shiftsDuring,
  shiftAssignmentStore,
} from "../../repositories/shift-assignment.repository";
import {
  liveVoiceCalls,
  voiceCallStore,
} from "../../repositories/voice-call.repository";
import { eachDeadline } from "../../rules/engine/deadlines";
import {
  shiftAfterStep,
  SMALLEST_STEP_MS,
  withInstantsMoved,
  type ClockSteps,
} from "../../rules/operations/clock.rules";
import { shiftAssignmentDeadlines } from "../../rules/shifts/shift-assignment.rules";
import type { Tx } from "../engine/transaction";

/** One site's part in a step. `now` is the time after it. */
interface Step {
  db: Db;
  siteId: string;
  byMs: number;
  now: number;
}

function auditStep(
  { db, siteId, byMs, now }: Step,
  entityType: string,
  entityIds: string[]
): Promise<void> {
  return insertAudit(
    db,
    entityIds.map((entityId) => ({
      siteId,
      entityType,
      entityId,
      action: "clock_stepped",
      actorId: null,
      at: now,
      details: { bySec: Math.round(byMs / 1000) },
    }))
  );
}

async function moveRecords<Subject extends { id: string; version: number }>(
  step: Step,
  entityType: string,
  store: RecordStore<Subject>,
  records: Subject[]
): Promise<void> {
  for (const record of records)
    await store.update(step.db, record, {
      ...withInstantsMoved(record, step.byMs),
      version: record.version + 1,
    });
  await auditStep(
    step,
    entityType,
    records.map(({ id }) => id)
  );
}

async function moveShifts({ db, siteId, byMs, now }: Step): Promise<void> {
  const shifts = await shiftsDuring(
    db,
    { siteId },
    {
      startsAt: Math.min(now, now - byMs),
      endsAt: Math.max(now, now - byMs) + 1,
    }
  );
  for (const shift of shifts.filter(({ active }) => active)) {
    const moved = shiftAfterStep(shift, byMs, now);
    await shiftAssignmentStore.update(db, shift, moved);
    await saveDeadlines(
      db,
      eachDeadline(shiftAssignmentDeadlines(moved)).map(([kind, dueAt]) => ({
        kind,
        subjectId: shift.id,
        siteId,
        dueAt,
      }))
    );
  }
}

async function moveLapses({ db, siteId, byMs }: Step): Promise<void> {
  const lapses = await findLapses(db, siteId);
  for (const [roomId, dueAt] of Object.entries(lapses))
    if (dueAt !== "told") lapses[roomId] = dueAt + byMs;
  await saveLapses(db, siteId, lapses);
}

/** A late action is placed before or after a discharge by its time. */
async function moveDischarges({ db, siteId, byMs }: Step): Promise<void> {
  for (const occupant of await allOccupants(db, siteId))
    if (occupant.former)
      await saveOccupant(db, withInstantsMoved(occupant, byMs));
}

async function moveSite(step: Step): Promise<void> {
  const { db, siteId, now } = step;
  await auditStep(step, "site", [siteId]);
  const calls = await unfinishedNurseCalls(db, siteId);
  await moveRecords(step, "nurse_call", nurseCallStore, calls);
  const duress = await unfinishedDuress(db, siteId);
  await moveRecords(step, "duress", duressStore, duress);
  const voiceCalls = await liveVoiceCalls(db, siteId);
  await moveRecords(step, "voice_call", voiceCallStore, voiceCalls);
  await moveShifts(step);
  await moveLapses(step);
  await moveDischarges(step);
  await saveDeadlines(db, [
    { kind: "clock.stepped", subjectId: siteId, siteId, dueAt: now },
  ]);
}

/**
 * Steps the server's time until it is `steppedMs` from the unstepped time, and all that is
 * unfinished with it, in one commit. It does nothing if another node has already done so.
 */
export function stepClock(
  outer: Db,
  steppedMs: number,
  unsteppedNow: () => number
): Promise<ClockSteps> {
  return outer.transaction().execute(async (db) => {
    const siteIds = (await allSiteIds(db)).sort();
    // The new version makes every node read the steps again before it next uses the site.
    for (const siteId of siteIds)
      await writeRosterVersion(db, siteId, (await lockSite(db, siteId)) + 1);
    const before = await readServerState(db);
    const byMs = steppedMs - before.steppedMs;
    if (Math.abs(byMs) < SMALLEST_STEP_MS) return before;

    const now = unsteppedNow() + steppedMs;
    await moveWorkingState(db, byMs);
    for (const siteId of siteIds) await moveSite({ db, siteId, byMs, now });
    const steps = {
      stepCount: before.stepCount + 1,
      steppedMs,
      lastStepMs: byMs,
      lastStepAt: now,
    };
    await writeServerState(db, steps);
    return steps;
  });
}

/** Other people may be on shift by the new time, so all open work is routed again. */
export function rerouteAfterStep(tx: Tx): Promise<void> {
  tx.noteDirectory(tx.world.directory);
  return Promise.resolve();
}
