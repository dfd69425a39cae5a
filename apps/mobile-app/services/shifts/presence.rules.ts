import type { Alert, ListedShift } from "@nurse-call/models";

/** Why somebody who is on shift cannot be counted on. */
export type Doubt = "unconfirmed" | "unreachable" | "onBreak";

const isResting = ({ breakEndsAt }: ListedShift, now: number) =>
  breakEndsAt !== null && Date.parse(breakEndsAt) > now;

/** `shifts` are one person's. */
export function doubtsAbout(shifts: readonly ListedShift[]): Doubt[] {
  if (shifts.length === 0) return [];
  const doubts: Doubt[] = [];
  if (!shifts.some((shift) => shift.confirmed)) doubts.push("unconfirmed");
  if (!shifts.some((shift) => shift.reachable)) doubts.push("unreachable");
  if (shifts.some((shift) => shift.breakEndsAt)) doubts.push("onBreak");
  return doubts;
}

export function byPerson(shifts: readonly ListedShift[]) {
  const groups = new Map<string, ListedShift[]>();
  for (const shift of shifts)
    groups.set(shift.userId, [...(groups.get(shift.userId) ?? []), shift]);
  return groups;
}

/** The shifts of those on a break whom this person covers. */
export function coveredBy(
  userId: string,
  onShift: readonly ListedShift[],
  now: number
): ListedShift[] {
  return onShift.filter(
    (shift) => shift.coverUserId === userId && isResting(shift, now)
  );
}

/** Of the rooms that go with these shifts: those that nobody is left with, and those left only with people in doubt. */
export function leftBehind(
  leaving: readonly { id: string; roomIds: string[] }[],
  onShift: readonly ListedShift[],
  keptRoomIds: readonly string[] = []
) {
  const staying = onShift.filter(({ id }) =>
    leaving.every((shift) => shift.id !== id)
  );
  const people = byPerson(onShift);
  const holders = [...byPerson(staying)].map(([userId, shifts]) => ({
    userId,
    name: shifts[0]?.userName ?? "",
    roomIds: shifts.flatMap((shift) => shift.roomIds),
    doubts: doubtsAbout(people.get(userId) ?? []),
  }));
  const safe = new Set([
    ...keptRoomIds,
    ...holders.flatMap(({ doubts, roomIds }) =>
      doubts.length === 0 ? roomIds : []
    ),
  ]);
  const atRisk = [...new Set(leaving.flatMap(({ roomIds }) => roomIds))].filter(
    (id) => !safe.has(id)
  );
  const doubtful = holders
    .map((holder) => ({
      ...holder,
      roomIds: atRisk.filter((id) => holder.roomIds.includes(id)),
    }))
    .filter(({ roomIds }) => roomIds.length > 0);
  const unheld = atRisk.filter((id) =>
    doubtful.every(({ roomIds }) => !roomIds.includes(id))
  );
  return { unheld, doubtful };
}

/** Whether a notice about a break or its cover has been overtaken by events. */
export function isBreakNoticeStale(
  { reason, notice }: Pick<Alert, "reason" | "notice">,
  userId: string,
  onShift: readonly ListedShift[],
  now: number
): boolean {
  const covered = coveredBy(userId, onShift, now);
  const ownBreak = onShift.find(
    (shift) => shift.userId === userId && isResting(shift, now)
  );
  switch (reason) {
    case "covering":
      return !covered.some(({ id }) => id === notice?.subjectId);
    case "cover_ended":
      return covered.some(({ userName }) => userName === notice?.values.name);
    case "cover_lost":
      return ownBreak?.coverUserId !== null;
    default:
      return ownBreak !== undefined;
  }
}
