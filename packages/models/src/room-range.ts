import { z } from "zod";
import {
  compareNaturally,
  roomCodeKey,
  roomCodeSchema,
} from "./directory.schema";
import { coded, encodePhrase, phrase, type Phrase } from "./phrases/phrase";

export const MAX_RANGE_ROOMS = 500;
const MAX_RANGE_TEXT = 10_000;
const TOO_MANY = phrase("field.rooms_too_many", { count: MAX_RANGE_ROOMS });

// Phones and word processors turn a hyphen into a dash.
const DASH = /\s*[-\u2010-\u2015\u2212]\s*/g;
/** `1-8`, `A1-A4`, `A-1-A-4` and `1B-4B`: both ends differ only in a number. */
const NUMBER_RUN = /^(|.*\D)(\d+)([A-Z]*)-\1(\d+)\3$/i;
/** `12A-12D`: both ends differ only in their last letter. */
const LETTER_RUN = /^(|.*\d)([A-Z])-\1([A-Z])$/i;
/** `Room E101 Bed 1`, `Bay 2` and `Rooms 1-4 beds A-B`. */
const IN_WORDS =
  /^(?:(?:rooms?|rm)\.? |([A-Z]+) (?=\d))?(\S+?)(?: ?-?beds? (\S+))?$/i;
// A one-line field turns the lines of a pasted list into spaces.
const BETWEEN_ENTRIES = /[,;\t\r\n]|(?<=\d[A-Z]?|bed [A-Z]) (?=room |bay )/i;

type Codes = { codes: string[] } | { error: Phrase };

interface Run {
  from: number;
  to: number;
  codeAt: (position: number) => string;
}

function runOf(part: string): Run | undefined {
  const numbers = NUMBER_RUN.exec(part);
  if (numbers) {
    const [, prefix = "", from = "", suffix = "", to = ""] = numbers;
    // Floor 2, room 01: a range never gains a leading zero.
    if (to.startsWith("0") && to.length > from.length) return undefined;
    // Room 101, bed 1.
    if (from.length > 2 && to.length === 1) return undefined;
    return {
      from: Number(from),
      to: Number(to),
      codeAt: (number) =>
        prefix + String(number).padStart(from.length, "0") + suffix,
    };
  }
  const letters = LETTER_RUN.exec(part.toUpperCase());
  if (!letters) return undefined;
  const [, prefix = "", from = "", to = ""] = letters;
  return {
    from: from.charCodeAt(0),
    to: to.charCodeAt(0),
    codeAt: (letter) => prefix + String.fromCharCode(letter),
  };
}

function expand(part: string, isKnown: (code: string) => boolean): Codes {
  const run = part.length > 17 || isKnown(part) ? undefined : runOf(part);
  if (!run) return { codes: [part] };
  if (run.to < run.from)
    return { error: phrase("field.rooms_backwards", { text: part }) };
  if (run.to - run.from >= MAX_RANGE_ROOMS) return { error: TOO_MANY };
  return {
    codes: Array.from({ length: run.to - run.from + 1 }, (_, step) =>
      run.codeAt(run.from + step)
    ),
  };
}

/** Spaces part rooms only where every word has a digit. Otherwise the words describe one room. */
function partsOf(entry: string): string[] {
  const words = entry.split(" ").filter(Boolean);
  return words.every((word) => /\d/.test(word)) ? words : [entry];
}

function codesIn(part: string, isKnown: (code: string) => boolean): Codes {
  const notARoom = {
    error: phrase("field.rooms_not_a_room", { text: part.slice(0, 30) }),
  };
  const [, kind = "", room, bed] = IN_WORDS.exec(part.slice(0, 60)) ?? [];
  if (!room || part.length > 60) return notARoom;
  const rooms = expand(room, isKnown);
  if ("error" in rooms) return rooms;
  const beds = bed ? expand(bed, () => false) : { codes: [""] };
  if ("error" in beds) return beds;
  if (rooms.codes.length * beds.codes.length > MAX_RANGE_ROOMS)
    return { error: TOO_MANY };

  const prefix = kind.replace(/^(bay|bed)s$/i, "$1");
  const codes = rooms.codes.flatMap((code) =>
    beds.codes.map((one) => prefix + code + one.replace(/^(?=\d)/, "-"))
  );
  return codes.every((code) => roomCodeSchema.safeParse(code).success)
    ? { codes }
    : notARoom;
}

/**
 * The room codes in text such as `1-8, 12B, Room 14 Bed 2`, each once. A hyphenated code that is
 * not shaped like a range, or that `isKnown`, is one room.
 */
export function parseRoomRange(
  text: string,
  isKnown: (code: string) => boolean = () => false
): Codes {
  if (text.length > MAX_RANGE_TEXT) return { error: TOO_MANY };
  const codes = new Map<string, string>();
  const parts = text
    .replace(/[^\S\t\r\n]+/g, " ")
    .replace(DASH, "-")
    .replace(/(\d) to (?=\d)/gi, "$1-")
    .replace(/((?:room|bay) [^\s,]+), ?(?=beds? )/gi, "$1 ")
    .split(BETWEEN_ENTRIES)
    .flatMap((entry) => partsOf(entry.trim()));
  for (const part of parts) {
    const listed = codesIn(part, isKnown);
    if ("error" in listed) return listed;
    for (const code of listed.codes)
      if (!codes.has(roomCodeKey(code))) codes.set(roomCodeKey(code), code);
    if (codes.size > MAX_RANGE_ROOMS) return { error: TOO_MANY };
  }
  return codes.size > 0
    ? { codes: [...codes.values()] }
    : { error: phrase("field.rooms_missing") };
}

export const roomRangeSchema = z
  .string(coded("field.rooms_missing"))
  .transform((text, context) => {
    const range = parseRoomRange(text);
    if ("codes" in range) return range.codes;
    context.addIssue(encodePhrase(range.error));
    return z.NEVER;
  });

function codeAfter(code: string): string | undefined {
  const [, prefix, digits] = /^(|.*\D)(\d+)$/.exec(code) ?? [];
  return (
    digits && prefix + String(Number(digits) + 1).padStart(digits.length, "0")
  );
}

/** `1–8, 12B`. Three or more rooms in a row become a range. */
export function formatRoomRange(codes: readonly string[]): string {
  const runs: string[][] = [];
  for (const code of [...codes].sort(compareNaturally)) {
    const run = runs.at(-1);
    if (run && codeAfter(run.at(-1) ?? "") === code) run.push(code);
    else runs.push([code]);
  }
  return runs
    .flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run))
    .join(", ");
}
