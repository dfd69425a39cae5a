import {
  phrase,
  readTime,
  shiftOn,
  type DateOrder,
  type Period,
  type PhraseCode,
  type RowNote,
  type ValuesFor,
} from "@nurse-call/models";
import type { Directory } from "../engine/directory";
import { foldText } from "../table/fold-text";
import type { RosterLine } from "./roster-file";
import { addTo } from "../sets";
import type { TableRow } from "../table/table.rules";
import { readDate } from "./typed-dates";

export const ROSTER_COLUMNS = {
  date: { titles: ["Date", "Shift date", "Start date", "Day"], required: true },
  person: {
    titles: ["Person", "Name", "Staff", "Staff name", "Employee", "Username"],
    required: true,
  },
  assignment: { titles: ["Assignment", "Allocation"], required: true },
  shift: { titles: ["Shift", "Shift name"] },
  start: { titles: ["Start", "Start time", "Starts", "From"] },
  end: { titles: ["End", "End time", "Ends", "Finish", "Until", "To"] },
};

type RosterRow = TableRow<keyof typeof ROSTER_COLUMNS>;

type Fault = Omit<RowNote, "row">;

const isFault = (value: unknown): value is Fault =>
  typeof value === "object" && value !== null && "phrase" in value;

function fault<Code extends PhraseCode>(
  why: Code,
  ...values: ValuesFor<Code>
): Fault {
  return { phrase: phrase(why, ...values) };
}

function quoting(text: string): { text: string } {
  return { text: text.length > 60 ? `${text.slice(0, 60)}…` : text };
}

// A roster says the same few things thousands of times.
function remembered<Value>(work: (text: string) => Value) {
  const known = new Map<string, Value>();
  return (text: string) => {
    const value = known.get(text) ?? work(text);
    known.set(text, value);
    return value;
  };
}

function finder<Item extends { active: boolean }>(
  what: "person" | "assignment" | "shift",
  items: Item[],
  namesOf: (item: Item) => string[]
) {
  const byName = new Map<string, Item[]>();
  for (const item of items)
    for (const name of new Set(namesOf(item).map(foldText)))
      addTo(byName, name, item);

  return remembered((text): Item | Fault => {
    if (text === "") return fault(`roster_row.${what}.missing`);
    const matches = byName.get(foldText(text)) ?? [];
    const [match, rival] = matches.filter((item) => item.active);
    if (rival) return fault(`roster_row.${what}.several`, quoting(text));
    if (match) return match;
    const why = matches.length > 0 ? "deactivated" : "unknown";
    return fault(`roster_row.${what}.${why}`, quoting(text));
  });
}

function dateIn(text: string, order: DateOrder | undefined): string | Fault {
  if (text === "") return fault("roster_row.date.missing");
  const readings = readDate(text);
  const { day_first: dayFirst, month_first: monthFirst } = readings;
  if (!order && dayFirst && monthFirst && dayFirst !== monthFirst)
    return fault("roster_row.date.ambiguous", {
      ...quoting(text),
      dayFirst,
      monthFirst,
    });
  const either = dayFirst ?? monthFirst;
  return (
    (order ? readings[order] : either) ??
    fault(
      `roster_row.date.${either ? "other_order" : "unreadable"}`,
      quoting(text)
    )
  );
}

function timeIn(
  what: "start" | "end",
  text: string,
  usual?: string
): string | Fault {
  if (text === "") return usual ?? fault(`roster_row.${what}.missing`);
  return (
    readTime(text) ?? fault(`roster_row.${what}.unreadable`, quoting(text))
  );
}

/** Makes the function that reads one row of a roster file. */
export function rosterRowReader(
  directory: Directory,
  order: DateOrder | undefined
): (row: RosterRow) => RosterLine | RowNote {
  const findPerson = finder("person", directory.all("users"), (user) => [
    user.displayName,
    user.username,
  ]);
  const findAssignment = finder(
    "assignment",
    directory.all("assignments"),
    ({ label }) => [label]
  );
  const patterns = directory.all("shifts");
  const findShift = finder("shift", patterns, ({ name }) => [name]);
  const findDate = remembered((text) => dateIn(text, order));
  const periodOf = remembered((key): Period => {
    const [date = "", startTime = "", endTime = ""] = key.split(" ");
    return shiftOn({ startTime, endTime }, date, directory.site.timeZone);
  });

  const read = ({ cells }: RosterRow): Omit<RosterLine, "row"> | Fault => {
    const date = findDate(cells.date);
    if (isFault(date)) return date;
    const person = findPerson(cells.person);
    if (isFault(person)) return person;
    const assignment = findAssignment(cells.assignment);
    if (isFault(assignment)) return assignment;
    const named = cells.shift === "" ? undefined : findShift(cells.shift);
    if (isFault(named)) return named;
    const start = timeIn("start", cells.start, named?.startTime);
    if (isFault(start)) return start;
    const end = timeIn("end", cells.end, named?.endTime);
    if (isFault(end)) return end;

    const period = periodOf(`${date} ${start} ${end}`);
    if (period.endsAt <= period.startsAt)
      return fault("roster_row.clocks_skip", { time: start, date });
    const pattern =
      named ??
      patterns.find(
        (one) => one.active && one.startTime === start && one.endTime === end
      );
    return {
      ...period,
      date,
      userId: person.id,
      assignmentId: assignment.id,
      shiftId: pattern?.id ?? null,
    };
  };
  return (row) => ({ ...read(row), row: row.row });
}
