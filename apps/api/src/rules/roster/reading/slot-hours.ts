import { phrase, type Meaning, type Phrase } from "@nurse-call/models";
import type { Directory } from "../../engine/directory";
import { remembered } from "../../remembered";
import { fault, isFault, quoting, type Fault } from "./fault";
import type { Matches } from "./matches";
import {
  isUnusuallyLong,
  readCellTime,
  startsNear,
  twelveHourReadings,
  type Hours,
  type NumberStyle,
} from "./typed-hours";

const EARLIEST_USUAL_START = "05:00";

interface TypedHours {
  /** A shift's name or code. */
  code: string;
  start: string;
  end: string;
  /** Both times stood in one cell, as in "2-10". */
  isRange: boolean;
  /** An end date says that the shift runs into another day. */
  endsLater: boolean;
}

type Pattern = Hours & { id?: string };

type SlotHours =
  | { faults: Fault[] }
  | { timeOff: string }
  | {
      hours: Hours;
      /** Those that the code stands for. */
      usual?: Hours;
      shiftId?: string;
      warning?: Phrase;
    };

/** Makes the function that finds the hours which a shift's code and its times stand for. */
export function hoursReader(
  directory: Directory,
  matches: Matches,
  style: NumberStyle | undefined
) {
  const timeOf = remembered((text) => readCellTime(text, style));

  function timeIn(what: "start" | "end", text: string, usual?: string) {
    if (text === "") return usual ?? fault(`roster_row.${what}.missing`);
    return (
      timeOf(text) ?? fault(`roster_row.${what}.unreadable`, quoting(text))
    );
  }

  function patternOf(meaning: Meaning | Fault): Pattern | undefined {
    if (isFault(meaning) || meaning.as === "left_out") return undefined;
    return meaning.as === "hours"
      ? meaning
      : directory.get("shifts", meaning.id);
  }

  /** Asks about hours that make better sense on a 12-hour clock. */
  function checked(
    typed: TypedHours,
    hours: Hours,
    usual?: Pattern
  ): SlotHours {
    const read = { hours, usual, shiftId: usual?.id };
    const others = twelveHourReadings(typed, hours);
    if (others.length === 0) return read;
    const isEarly = hours.startTime < EARLIEST_USUAL_START;
    const isDoubtful =
      (isUnusuallyLong(hours) && !typed.endsLater) ||
      (usual
        ? !startsNear(hours, usual) &&
          others.some((one) => startsNear(one, usual))
        : isEarly && typed.isRange);
    if (!isDoubtful)
      return isEarly && !usual
        ? {
            ...read,
            warning: phrase("roster_row.hours.early", {
              time: hours.startTime,
            }),
          }
        : read;

    const text =
      `${typed.code} ${typed.start || hours.startTime}–${typed.end || hours.endTime}`.trim();
    const meaning = matches.meaningOfHours(text, [...others, hours]);
    if (isFault(meaning)) return { faults: [meaning] };
    const meant = patternOf(meaning);
    return meant
      ? { hours: meant, usual, shiftId: meant.id ?? usual?.id }
      : { timeOff: text };
  }

  return (typed: TypedHours): SlotHours => {
    const { code, start, end } = typed;
    const meaning = code ? matches.meaningOf("shift", code) : undefined;
    const usual = meaning && patternOf(meaning);
    if (meaning && !usual && !isFault(meaning)) return { timeOff: code };
    // An unknown code may yet give the times that are missing.
    const orUsual = (time?: string) => (isFault(meaning) ? "" : time);
    const startTime = timeIn("start", start, orUsual(usual?.startTime));
    if (isFault(startTime) && !code && !start && !end)
      return { faults: [startTime] };
    const endTime = timeIn("end", end, orUsual(usual?.endTime));
    if (isFault(meaning) || isFault(startTime) || isFault(endTime))
      return { faults: [meaning, startTime, endTime].filter(isFault) };
    return checked(typed, { startTime, endTime }, usual);
  };
}
