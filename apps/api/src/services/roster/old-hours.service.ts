import {
  addSiteDays,
  shiftOn,
  siteDate,
  type Period,
} from "@nurse-call/models";
import { mapInSlices } from "../../lib/pacing";
import { found } from "../../rules/refusal";
import type { RosterRevision } from "../../rules/roster/roster-entry-record";
import { hasSameHours } from "../../rules/roster/roster-entry.rules";
import { union } from "../../rules/sets";
import { read, type Context } from "../engine/context";
import { listEntries, revisionOf, rosterAll } from "./roster-entry.service";

/** Brings a Shift's coming entries to its present hours. Those with hours of their own keep them. */
async function movesFor(context: Context, shiftId: string) {
  const scope = await read(context);
  const { directory } = scope.world;
  const { timeZone } = directory.site;
  const pattern = found(directory.get("shifts", shiftId), "shift");
  const from = addSiteDays(siteDate(scope.now, timeZone), -1);
  const coming = (await listEntries(scope, from)).filter(
    (entry) =>
      entry.shiftId === shiftId && !entry.ownHours && entry.startsAt > scope.now
  );
  const runs = new Map<string, Period>();
  const moves = await mapInSlices(coming, (entry) => {
    const run = runs.get(entry.date) ?? shiftOn(pattern, entry.date, timeZone);
    runs.set(entry.date, run);
    return hasSameHours(entry, run) || run.endsAt <= scope.now
      ? []
      : [revisionOf(entry, { ...run, shiftId })];
  });
  return moves.flat();
}

function count(moves: RosterRevision[]) {
  const people = union(moves.map(({ userId }) => userId)).length;
  return { shifts: moves.length, people };
}

export async function countOldHours(context: Context, shiftId: string) {
  return count(await movesFor(context, shiftId));
}

export async function moveToNewHours(context: Context, shiftId: string) {
  const moves = await movesFor(context, shiftId);
  await rosterAll(context, moves, {
    action: "moved_to_new_hours",
    details: { shiftId, moved: moves.length },
  });
  return count(moves);
}
