import { DAY_MS } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { setImmediate as yieldToAlerts } from "node:timers/promises";
import {
  entriesOn,
  heldDuring,
  insertBatch,
  pruneBatches,
  rosteredDates,
  rosterEntryStore,
  takeBatch,
} from "../../repositories/roster.repository";
import type { AuditDetails } from "../../rules/engine/decision";
import type {
  NewRosterEntry,
  RosterEntryRecord,
  RosterRevision,
} from "../../rules/roster/roster-entry-record";
import {
  fateOf,
  placer,
  postKey,
  type Fate,
  type Held,
} from "../../rules/roster/roster-entry.rules";
import { addTo, chunked, groupBy, union } from "../../rules/sets";
import { decideShiftAssignment } from "../../rules/shifts/shift-assignment.rules";
import { write, type Context } from "../engine/context";
import { record } from "../engine/recording";
import type { Scope, Tx } from "../engine/transaction";
import {
  draftShiftAssignment,
  shiftAssignments,
  tellOfRosterChange,
} from "../shifts/shift-assignment.lifecycle";
import {
  addEntry,
  begunAlready,
  draftEntry,
  reviseEntry,
} from "./planning.service";

// Few enough that one transaction never keeps a call for help waiting.
const BATCH_SIZE = 100;
// A revision reads and writes its own rows, where additions share their statements.
const REVISING_BATCH_SIZE = 20;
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

/** The entries that stand on the site's days from `from` to `to`, or to the roster's end, soonest first. */
export async function listEntries(
  { db, siteId }: Scope,
  from: string,
  to?: string
): Promise<RosterEntryRecord[]> {
  const days: RosterEntryRecord[][] = [];
  for (const date of await rosteredDates(db, siteId, from)) {
    if (to !== undefined && date > to) break;
    days.push(await entriesOn(db, siteId, date));
    await yieldToAlerts();
  }
  return days.flat().sort((a, b) => a.startsAt - b.startsAt);
}

/** Random UUIDs that begin alike. A batch then dirties a page or two of each index, and not a hundred. */
function neighbouringIds(): () => string {
  const start = randomUUID().slice(0, 8);
  return () => start + randomUUID().slice(8);
}

async function addEntries(tx: Tx, wanted: NewRosterEntry[]): Promise<void> {
  if (wanted.length === 0) return;
  const { world } = tx;
  const { directory } = world;
  const place = placer(directory);
  const nextId = neighbouringIds();
  const entries: RosterEntryRecord[] = [];
  // The roster may have changed since these were accepted.
  for (const { entry: line, fate } of await judgeBatch(tx, wanted)) {
    const assignment = directory.get("assignments", line.assignmentId);
    const isWanted =
      fate === "added" && directory.getActive("users", line.userId);
    if (!assignment || !isWanted) continue;
    const entry = draftEntry(tx, line, assignment, place, nextId());
    if (begunAlready(tx, entry)) await addEntry(tx, entry);
    else entries.push(entry);
  }
  // Each is audited once, as the shift that shares its id.
  await rosterEntryStore.insert(tx.db, ...entries);
  const changes = entries.map((entry) => {
    const shift = draftShiftAssignment(tx, entry, entry.id);
    shift.startsAt = Math.max(entry.startsAt, tx.now);
    shift.entryId = entry.id;
    const { record: after, audit } = decideShiftAssignment(
      shift,
      { type: "create" },
      world
    );
    return { before: null, after, audit };
  });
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
  for (const change of batch.postings)
    if ("was" in change) await reviseEntry(tx, change);
  await addEntries(
    tx,
    batch.postings.filter((change) => "assignmentId" in change)
  );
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

type Change = NewRosterEntry | RosterRevision;

export function revisionOf(
  { id, userId, startsAt, endsAt }: RosterEntryRecord,
  to: RosterRevision["to"]
): RosterRevision {
  return {
    entryId: id,
    userId,
    was: { startsAt, endsAt },
    to: to && { startsAt: to.startsAt, endsAt: to.endsAt, shiftId: to.shiftId },
  };
}

function storedForm(change: Change): Change {
  if ("was" in change) return change;
  const { userId, assignmentId, shiftId, startsAt, endsAt, handedRoomIds } =
    change;
  return { userId, assignmentId, shiftId, startsAt, endsAt, handedRoomIds };
}

/** Soonest first, with a revision ahead of any addition that it makes room for. */
function turnOf(change: Change): number {
  return "was" in change ? change.was.startsAt - DAY_MS : change.startsAt;
}

/**
 * Makes all of these additions and revisions or none, without holding the site's lock for long. They are set aside
 * first, and one small commit accepts them. From then on a stored deadline sees the batches
 * through, whatever becomes of this request or this server.
 */
export async function rosterAll(
  context: Context,
  changes: Change[],
  audit: { action: string; details: AuditDetails }
): Promise<void> {
  const { engine, caller } = context;
  const jobId = randomUUID();
  const createdAt = engine.clock.now();
  const batches = chunked(
    changes.toSorted((a, b) => turnOf(a) - turnOf(b)),
    changes.some((change) => "was" in change) ? REVISING_BATCH_SIZE : BATCH_SIZE
  );
  const everyone = union(changes.map(({ userId }) => userId));

  await pruneBatches(engine.db, createdAt - PRUNE_AFTER_MS);
  for (const [position, batch] of batches.entries()) {
    await insertBatch(engine.db, {
      jobId,
      position,
      createdAt,
      actorId: caller.userId,
      postings: batch.map(storedForm),
      tellIds: position === batches.length - 1 ? everyone : [],
    });
    await yieldToAlerts();
  }

  const acceptedId = await write(
    context,
    (tx) => {
      if (changes.length > 0) {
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
