import type { Shortfall } from "./coverage.schema";
import { formatRoomRange } from "./room-range";

/** Enough to act on, and few enough for a lock screen. */
const MOST_LINES = 3;

export interface ShortfallLine {
  ward: string;
  rooms: string;
  /** The role that the rooms lack. With none, nobody at all can be reached. */
  role?: string;
}

export interface ShortfallSummary {
  lines: ShortfallLine[];
  /** How many rooms the lines leave out. */
  more: number;
}

export function lineOf({ wardName, roomCodes, roleName }: Shortfall) {
  const line: ShortfallLine = {
    ward: wardName,
    rooms: formatRoomRange(roomCodes),
  };
  return roleName === null ? line : { ...line, role: roleName };
}

export function summariseShortfalls(all: Shortfall[]): ShortfallSummary {
  const roomsOf = (some: Shortfall[]) =>
    new Set(
      some.flatMap(({ wardId, roomCodes }) =>
        roomCodes.map((code) => `${wardId} ${code}`)
      )
    ).size;
  const shown = all.slice(0, MOST_LINES);
  return { lines: shown.map(lineOf), more: roomsOf(all) - roomsOf(shown) };
}

const suffixOf = (index: number) => (index === 0 ? "" : String(index + 1));

/** A notice's values are flat text: `ward`, `rooms` and `role`, then `ward2` and so on. */
export function toNoticeValues(all: Shortfall[]): Record<string, string> {
  const { lines, more } = summariseShortfalls(all);
  const values: Record<string, string> = {
    wardIds: [...new Set(all.map(({ wardId }) => wardId))].join(),
  };
  for (const [index, { ward, rooms, role }] of lines.entries()) {
    const suffix = suffixOf(index);
    values[`ward${suffix}`] = ward;
    values[`rooms${suffix}`] = rooms;
    if (role) values[`role${suffix}`] = role;
  }
  return more > 0 ? { ...values, more: String(more) } : values;
}

export function fromNoticeValues(
  values: Record<string, string>
): ShortfallSummary {
  const lines = Array.from({ length: MOST_LINES }, (_, index) => {
    const [ward, rooms, role] = ["ward", "rooms", "role"].map(
      (name) => values[name + suffixOf(index)]
    );
    return ward && rooms ? [{ ward, rooms, role }] : [];
  });
  return { lines: lines.flat(), more: Number(values.more ?? 0) };
}
