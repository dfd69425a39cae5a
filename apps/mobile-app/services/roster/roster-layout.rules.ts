import {
  addSiteDays,
  gapsByRoom,
  MINUTE_MS,
  shiftAround,
  shiftOn,
  siteDate,
  type Period,
  type RosterEntry,
  type Shift,
} from "@nurse-call/models";
import { format } from "date-fns/format";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";

/** One shift on one day, with everyone rostered on it. */
export interface Slot extends Period {
  date: string;
  pattern: Shift;
  entries: RosterEntry[];
  /** Everyone's hours that reach into it, from the shifts on either side too. */
  holds: (Period & { roomIds: string[] })[];
}

export function mondayOf(date: string): string {
  return addSiteDays(date, 1 - getISODay(parseISO(date)));
}

/** The day of the shift under way. At 02:00 that is yesterday, when the night began. */
export function currentRosterDate(
  patterns: readonly Shift[],
  now: number,
  timeZone: string
): string {
  const starts = patterns
    .filter(({ active }) => active)
    .map((pattern) => shiftAround(pattern, now, timeZone).startsAt)
    .filter((startsAt) => startsAt <= now);
  return siteDate(starts.length > 0 ? Math.max(...starts) : now, timeZone);
}

export function dayLabel(date: string): string {
  return format(parseISO(date), "EEE d MMM");
}

export function spanLabel(from: string, days: number): string {
  if (days === 1) return dayLabel(from);
  const last = parseISO(addSiteDays(from, days - 1));
  return `${format(parseISO(from), "d MMM")} – ${format(last, "d MMM")}`;
}

/** Someone with times of their own is shown under the shift that they are nearest to. */
function slotOf(entry: RosterEntry, slots: Slot[]): Slot | undefined {
  const distance = (slot: Slot) =>
    Math.abs(slot.startsAt - Date.parse(entry.startsAt)) +
    Math.abs(slot.endsAt - Date.parse(entry.endsAt));
  return (
    slots.find(({ pattern }) => pattern.id === entry.shiftId) ??
    [...slots].sort((a, b) => distance(a) - distance(b))[0]
  );
}

export function slotsOn(
  date: string,
  patterns: readonly Shift[],
  entries: readonly RosterEntry[],
  timeZone: string
): Slot[] {
  const allHolds = entries
    .filter(({ active }) => active)
    .map(({ startsAt, endsAt, roomIds }) => ({
      startsAt: Date.parse(startsAt),
      endsAt: Date.parse(endsAt),
      roomIds,
    }));
  const slots = patterns.map((pattern): Slot => {
    const run = shiftOn(pattern, date, timeZone);
    const holds = allHolds.filter(
      ({ startsAt, endsAt }) => startsAt < run.endsAt && endsAt > run.startsAt
    );
    return { date, pattern, entries: [], holds, ...run };
  });
  for (const entry of entries)
    if (entry.date === date) slotOf(entry, slots)?.entries.push(entry);
  return slots;
}

/**
 * What is left of a slot to fill: the rooms that nobody on it has, and the hours for which the
 * others have nobody, as when their nurse leaves early.
 */
export function leftToFill(
  slot: Slot,
  roomIds: readonly string[],
  now: number
) {
  const held = new Set(
    slot.entries.flatMap((entry) => (entry.active ? entry.roomIds : []))
  );
  const rooms = roomIds.filter((id) => held.has(id)).map((id) => ({ id }));
  const window = { ...slot, startsAt: Math.max(slot.startsAt, now) };
  const gaps = new Map<string, Period & { count: number }>();
  for (const { startsAt, endsAt } of gapsByRoom(rooms, slot.holds, window)) {
    if (endsAt - startsAt < MINUTE_MS) continue;
    const key = [startsAt, endsAt].map((at) => Math.floor(at / MINUTE_MS));
    const count = (gaps.get(key.join())?.count ?? 0) + 1;
    gaps.set(key.join(), { startsAt, endsAt, count });
  }
  return {
    unheld: roomIds.length - rooms.length,
    gaps: [...gaps.values()].sort((a, b) => a.startsAt - b.startsAt),
  };
}
