import { DAY_MS } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { setImmediate as yieldToAlerts } from "node:timers/promises";
import {
  heldDuring,
  insertBatch,
  pruneBatches,
  takeBatch,
} from "../../repositories/roster.repository";
import type { AuditDetails } from "../../rules/engine/decision";
import {
  fateOf,
  postKey,
  type Fate,
  type Held,
  type NewRosterEntry,
} from "../../rules/roster/roster-entry.rules";
import { addTo, chunked, groupBy, union } from "../../rules/sets";
import { decideShiftAssignment } from "../../rules/shifts/shift-assignment.rules";
import { write, type Context } from "../engine/context";
import { record } from "../engine/recording";
import type { Scope, Tx } from "../engine/transaction";
import { shiftAssignments } from "../shifts/shift-assignment.lifecycle";
import {
  draftShiftAssignment,
  tellOfRosterChange,
} from "../shifts/shift-assignment.service";

// Few enough that one transaction never keeps a call for help waiting.
const BATCH_SIZE = 100;
const NEXT_BATCH = "roster.batch";
const TAKE_OVER_AFTER_MS = 5000;
const BETWEEN_BATCHES_MS = 20;
const PRUNE_AFTER_MS = DAY_MS;

export interface Judged<Line> {
  entry: Line;
  fate: Fate;
}

async function judgeBatch<Line extends NewRosterEntry>(
  { db, now }: Scope,
  entries: Line[],
  accepted = new Map<string, Held[]>()
): Promise<Judged<Line>[]> {
  const held = groupBy(
    await heldDuring(db, union(entries.map(({ userId }) => userId)), {
      startsAt: Math.min(...entries.map(({ startsAt }) => startsAt)) - 1,
      endsAt: Math.max(...entries.map(({ endsAt }) => endsAt)),
    }),
    postKey
  );
  return entries.map((entry) => {
    const key = postKey(entry);
    const earlier = (accepted.get(key) ?? []).filter(
      ({ endsAt }) => endsAt > entry.startsAt
    );
    accepted.set(key, earlier);
    const fate = fateOf(entry, [...(held.get(key) ?? []), ...earlier], now);
    if (fate === "added") addTo(accepted, key, { ...entry, active: true });
    return { entry, fate };
  });
}

/** What would become of each entry, soonest first. It changes nothing. */
export async function judgeEntries<Line extends NewRosterEntry>(
  scope: Scope,
  entries: Line[]
): Promise<Judged<Line>[]> {
  const accepted = new Map<string, Held[]>();
  const judged: Judged<Line>[] = [];
  const inOrder = entries.toSorted((a, b) => a.startsAt - b.startsAt);
  for (const batch of chunked(inOrder, BATCH_SIZE)) {
    judged.push(...(await judgeBatch(scope, batch, accepted)));
    await yieldToAlerts();
  }
  return judged;
}

async function createShifts(tx: Tx, entries: NewRosterEntry[]): Promise<void> {
  const { world } = tx;
  const { directory } = world;
  // The roster may have changed since these were accepted.
  const decisions = (await judgeBatch(tx, entries)).flatMap(
    ({ entry, fate }) => {
      const assignment = directory.get("assignments", entry.assignmentId);
      const isWanted =
        fate === "added" && directory.getActive("users", entry.userId);
      if (!assignment || !isWanted) return [];
      const startsAt = Math.max(entry.startsAt, tx.now);
      const shift = { ...entry, startsAt, assignment, sessionId: null };
      return decideShiftAssignment(
        draftShiftAssignment(tx, shift),
        { type: "create" },
        world
      );
    }
  );
  const changes = decisions.map(({ record: after, audit }) => ({
    before: null,
    after,
    audit,
  }));
  await record(tx, shiftAssignments, ...changes);
  for (const { after } of changes) {
    tx.noteShift(after);
    if (after.phase !== "upcoming") tx.markStale("shifts", [after.userId]);
  }
}

/** Rosters one batch of a job, and says whether there was one. */
async function rosterNextBatch(tx: Tx, jobId: string): Promise<boolean> {
  const batch = await takeBatch(tx.db, jobId);
  tx.setDeadline(NEXT_BATCH, jobId, batch ? tx.now + TAKE_OVER_AFTER_MS : null);
  if (!batch) return false;

  const { actorId } = tx;
  tx.actorId = batch.actorId;
  await createShifts(tx, batch.postings);
  if (batch.tellIds.length > 0) {
    await tellOfRosterChange(tx, batch.tellIds);
    tx.markStale("shifts", [
      ...batch.tellIds,
      ...tx.world.directory.supervisorIds,
    ]);
  }
  // The scheduler's transaction goes on to other deadlines.
  tx.actorId = actorId;
  return true;
}

/** The deadline's handler, for a job whose request did not live to finish it. */
export async function resumeRostering(tx: Tx, jobId: string): Promise<void> {
  if (await rosterNextBatch(tx, jobId))
    tx.setDeadline(NEXT_BATCH, jobId, tx.now + BETWEEN_BATCHES_MS);
}

/**
 * Rosters all of these or none, without holding the site's lock for long. They are set aside
 * first, and one small commit accepts them. From then on a stored deadline sees the batches
 * through, whatever becomes of this request or this server.
 */
export async function rosterAll(
  context: Context,
  entries: NewRosterEntry[],
  audit: { action: string; details: AuditDetails }
): Promise<void> {
  const { engine, caller } = context;
  const jobId = randomUUID();
  const createdAt = engine.clock.now();
  const batches = chunked(entries, BATCH_SIZE);
  const everyone = union(entries.map(({ userId }) => userId));

  await pruneBatches(engine.db, createdAt - PRUNE_AFTER_MS);
  for (const [position, batch] of batches.entries()) {
    await insertBatch(engine.db, {
      jobId,
      position,
      createdAt,
      actorId: caller.userId,
      postings: batch.map(
        ({ userId, assignmentId, shiftId, startsAt, endsAt }) => ({
          userId,
          assignmentId,
          shiftId,
          startsAt,
          endsAt,
        })
      ),
      tellIds: position === batches.length - 1 ? everyone : [],
    });
    await yieldToAlerts();
  }

  const acceptedId = await write(
    context,
    (tx) => {
      if (entries.length > 0) {
        tx.audit("roster", jobId, audit.action, audit.details);
        tx.setDeadline(NEXT_BATCH, jobId, tx.now + TAKE_OVER_AFTER_MS);
      }
      return Promise.resolve(jobId);
    },
    (_scope, id) => id
  );
  const next = (tx: Tx) => rosterNextBatch(tx, acceptedId);
  while (await engine.transact(caller.siteId, next)) await yieldToAlerts();
}
