import {
  addSiteDays,
  LEFT_OUT_REASONS,
  shiftOn,
  type CopyPreview,
  type CopyRoster,
  type LeftOutReason,
  type Period,
} from "@nurse-call/models";
import { mapInSlices } from "../../lib/pacing";
import type { Directory } from "../../rules/engine/directory";
import { invalid } from "../../rules/refusal";
import type { RosterEntryRecord } from "../../rules/roster/roster-entry-record";
import { daysBetween, daysLater } from "../../rules/roster/roster-entry.rules";
import { groupBy, union } from "../../rules/sets";
import { read, type Context } from "../engine/context";
import { judgeEntries, rosterAll } from "./roster-entry.service";
import { rosterOf } from "./roster.service";

interface LeftOut {
  userId: string;
  label: string;
  date: string;
  why: LeftOutReason;
}

/** Its Shift's hours as they stand now, or its own by the clock. */
function hoursLater(
  entry: RosterEntryRecord,
  days: number,
  directory: Directory
): Period {
  const { timeZone } = directory.site;
  const pattern = directory.getActive("shifts", entry.shiftId);
  return pattern && !entry.ownHours
    ? shiftOn(pattern, addSiteDays(entry.date, days), timeZone)
    : {
        startsAt: daysLater(entry.startsAt, days, timeZone),
        endsAt: daysLater(entry.endsAt, days, timeZone),
      };
}

function byPerson(leftOut: LeftOut[], directory: Directory) {
  const groups = groupBy(
    leftOut,
    (one) => `${one.userId} ${one.why} ${one.label}`
  );
  const rank = (why: LeftOutReason) => LEFT_OUT_REASONS.indexOf(why);
  return [...groups.values()]
    .flatMap((group) =>
      group.slice(0, 1).map(({ userId, label, why }) => ({
        userId,
        userName: directory.person(userId).displayName,
        label,
        why,
        dates: union(group.map(({ date }) => date)).sort(),
      }))
    )
    .sort(
      (a, b) =>
        rank(a.why) - rank(b.why) || a.userName.localeCompare(b.userName)
    );
}

/** The preview and the copy both run this, so that they cannot differ. */
async function judgeCopy(context: Context, copy: CopyRoster) {
  const days = daysBetween(copy.from, copy.to);
  if (days < copy.days) throw invalid("to", "roster.copy_to_later");
  const scope = await read(context);
  const { directory } = scope.world;

  const leftOut: LeftOut[] = [];
  const wanted: RosterEntryRecord[] = [];
  for (const { plan, shift, date } of await rosterOf(scope, copy)) {
    if (!plan) leftOut.push({ ...shift, date, why: "not_planned" });
    else if (!directory.getActive("users", plan.userId))
      leftOut.push({ ...plan, why: "person_inactive" });
    else if (!directory.getActive("assignments", plan.assignmentId))
      leftOut.push({ ...plan, why: "assignment_inactive" });
    else wanted.push(plan);
  }
  const copies = await mapInSlices(wanted, (entry) => ({
    ...entry,
    ...hoursLater(entry, days, directory),
  }));
  // The hour that the clocks skip can swallow a very short shift.
  const isEmpty = ({ startsAt, endsAt }: Period) => endsAt <= startsAt;
  for (const entry of copies.filter(isEmpty))
    leftOut.push({ ...entry, why: "past" });

  const added: RosterEntryRecord[] = [];
  let unchanged = 0;
  const real = copies.filter((entry) => !isEmpty(entry));
  for (const { entry, fate } of await judgeEntries(scope, real)) {
    if (fate === "added") added.push(entry);
    else if (fate === "unchanged") unchanged++;
    else leftOut.push({ ...entry, why: fate });
  }
  const outcome: CopyPreview = {
    added: added.length,
    unchanged,
    skipped: leftOut.length,
    leftOut: byPerson(leftOut, directory),
  };
  return { added, outcome };
}

export async function previewCopy(context: Context, copy: CopyRoster) {
  return (await judgeCopy(context, copy)).outcome;
}

/** The people who were planned, on the same assignments as those stand now. */
export async function copyRoster(context: Context, copy: CopyRoster) {
  const { added, outcome } = await judgeCopy(context, copy);
  await rosterAll(context, added, {
    action: "copied",
    details: { ...copy, added: added.length },
  });
  return outcome;
}
