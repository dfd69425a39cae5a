import {
  addSiteDays,
  firstNotes,
  phrase,
  type MatchKind,
  type Meaning,
  type Phrase,
  type RosterChoices,
  type RosterMatch,
  type RosterSheet,
} from "@nurse-call/models";
import type { Directory } from "../../engine/directory";
import { remembered } from "../../remembered";
import { foldText } from "../../table/fold-text";
import type { RosterFile, RosterFileScope, RosterLine } from "../roster-file";
import { asked, fault, isFault, quoting, type Fault } from "./fault";
import type { Matches } from "./matches";
import type { FileSummary, SheetSlot } from "./roster-sheets";
import { isNo, isNobody, isTimeOff } from "./roster-words";
import { RowNoteList, type Place } from "./row-notes";
import { timesReader, type FileHabits, type SlotTimes } from "./slot-times";

const LONGEST_LEAVE_DAYS = 366;

const idOf = (meaning: Meaning | Fault | undefined) =>
  meaning && "id" in meaning ? meaning.id : undefined;

/** Turns a file's slots, one at a time, into entries and what there is to say of them. */
export class RosterReader {
  readonly #entries: RosterLine[] = [];
  readonly #problems = new RowNoteList();
  readonly #faults = new RowNoteList();
  readonly #warnings = new RowNoteList();
  readonly #leftOut = new RowNoteList();
  readonly #timeOff = new RowNoteList();
  readonly #daysOff: RosterFileScope["daysOff"] = [];
  readonly #userIds = new Set<string>();
  /** For each assignment, its days and the first sheet that has each. */
  readonly #days = new Map<string, Map<string, number>>();
  readonly #overlappingSheets = new Set<string>();
  readonly #meansNobody = remembered(isNobody);
  readonly #meansNo = remembered(isNo);
  readonly #sheets: (RosterSheet & { assignmentIds: Set<string> })[];
  readonly #hasSeveralSheets: boolean;
  readonly #times: ReturnType<typeof timesReader>;
  #rowCount = 0;

  constructor(
    private readonly directory: Directory,
    private readonly matches: Matches,
    private readonly file: FileSummary,
    choices: RosterChoices,
    habits: FileHabits
  ) {
    this.#times = timesReader(directory, matches, habits);
    this.#hasSeveralSheets =
      file.sheets.filter(({ isRead }) => isRead).length > 1;
    this.#sheets = file.sheets.map(({ name, title, isRead }) => ({
      name,
      isRead,
      lacksAssignment: false,
      assignmentId:
        directory.getActive(
          "assignments",
          choices.sheets?.[name]?.assignmentId ?? choices.assignmentId
        )?.id ?? null,
      suggestedAssignmentId:
        this.#assignmentIn(name) ?? this.#assignmentIn(title) ?? null,
      assignmentIds: new Set(),
    }));
    for (const [
      sheetAt,
      { name, headerRow, ...sheet },
    ] of file.sheets.entries()) {
      const place = this.#placeOf({ row: headerRow, sheetAt });
      if (sheet.fault) this.#refuse(place, [{ phrase: sheet.fault }]);
      if (sheet.isRoster && !sheet.isRead)
        this.#leftOut.add(
          { row: headerRow, sheet: name },
          phrase("roster_row.left_out.sheet", { name })
        );
    }
  }

  add(slot: SheetSlot): void {
    this.#rowCount += 1;
    const place = this.#placeOf(slot);
    const leaveOut = (said: Phrase) => this.#leftOut.add(place, said);
    if (slot.aside)
      return leaveOut(phrase("roster_row.left_out.aside", quoting(slot.aside)));
    const name = slot.person ?? slot.username ?? "";
    const isOpen =
      (slot.open !== undefined && !this.#meansNo(slot.open)) ||
      (this.#meansNobody(name) && !this.#isKnown("person", name));
    if (isOpen) return this.#addOpen(slot, place);
    const isLeftOut = (kind: MatchKind, text = "") =>
      text !== "" && this.matches.isLeftOut(kind, text);
    if (isLeftOut("person", name))
      return leaveOut(phrase("roster_row.left_out.word", quoting(name)));
    const { assignment: post = "" } = slot;
    if (isLeftOut("assignment", post))
      return isTimeOff(post)
        ? this.#addTimeOff(
            { ...slot, assignment: undefined },
            place,
            this.#times.read({ ...slot, leave: post })
          )
        : leaveOut(phrase("roster_row.left_out.word", quoting(post)));

    const times = this.#times.read(slot);
    if (times.timeOff) return this.#addTimeOff(slot, place, times);
    const person = this.#personOf(slot, place);
    const assignment = this.#assignmentOf(slot);
    const { shift, date, faults, warning } = times;
    const userId = idOf(person);
    const assignmentId = idOf(assignment);
    if (userId) this.#userIds.add(userId);
    if (!shift || !date || !userId || !assignmentId)
      return this.#refuse(place, [
        ...faults,
        ...[person, assignment].filter(isFault),
      ]);

    const { startsAt, endsAt, shiftId } = shift;
    const { row, sheet } = place;
    this.#entries.push({
      startsAt,
      endsAt,
      shiftId,
      row,
      sheet,
      date,
      userId,
      assignmentId,
    });
    const firstSheetAt = this.#speakFor(assignmentId, date, slot.sheetAt);
    if (warning) this.#warnings.add(place, warning);
    if (slot.remark)
      this.#warnings.add(
        place,
        phrase("roster_row.remark", quoting(slot.remark))
      );
    const pair = `${firstSheetAt} ${slot.sheetAt}`;
    if (firstSheetAt === slot.sheetAt || this.#overlappingSheets.has(pair))
      return;
    this.#overlappingSheets.add(pair);
    const other = this.#sheets[firstSheetAt]?.name ?? "";
    this.#warnings.add(
      place,
      phrase("roster_row.other_sheet", { name: other, date })
    );
  }

  /** A grid also speaks for its empty days, and for its people who have no shift. */
  closeSheet(sheetAt: number): void {
    const { days = [], people = [] } = this.file.sheets[sheetAt] ?? {};
    const dates = days
      .map(this.#times.dateOf)
      .filter((date) => typeof date === "string");
    for (const id of this.#sheets[sheetAt]?.assignmentIds ?? [])
      for (const date of dates) this.#speakFor(id, date, sheetAt);
    for (const name of people) {
      const [only, rival] = this.matches.named("person", name);
      if (only && !rival) this.#userIds.add(only.id);
    }
  }

  /** `matches` are the listed ones, with their suggestions. */
  finish(
    matches: RosterMatch[],
    dateOrder: RosterFile["reading"]["dateOrder"]
  ): Omit<RosterFile, "answers"> {
    const { layout, columns, month } = this.file;
    const worded = ({ all }: RowNoteList) =>
      firstNotes(all, (note) => note.phrase);
    return {
      rowCount: this.#rowCount,
      entries: this.#entries,
      scope: {
        assignments: [...this.#days].map(([assignmentId, days]) => ({
          assignmentId,
          dates: [...days.keys()].sort(),
        })),
        userIds: [...this.#userIds],
        daysOff: this.#daysOff,
      },
      problems: this.#problems.all,
      // Days off are many, and would push an open shift out of sight.
      leftOut: this.#leftOut.all.concat(this.#timeOff.all),
      reading: {
        layout,
        sheets: this.#sheets.map(({ assignmentIds: _ids, ...sheet }) => sheet),
        columns,
        dateOrder,
        month: month === undefined ? null : { value: month },
        matches,
        faults: worded(this.#faults),
        warnings: worded(this.#warnings),
      },
    };
  }

  #placeOf({ row, sheetAt }: SheetSlot): Place {
    return this.#hasSeveralSheets
      ? { row, sheet: this.file.sheets[sheetAt]?.name }
      : { row };
  }

  #refuse(place: Place, faults: Fault[]): void {
    for (const { phrase: said, isQuestion } of faults) {
      this.#problems.add(place, said);
      if (!isQuestion) this.#faults.add(place, said);
    }
  }

  #isKnown(kind: MatchKind, text: string): boolean {
    return text !== "" && this.matches.named(kind, text).length > 0;
  }

  #assignmentIn(title: string): string | undefined {
    const words = (text: string) =>
      ` ${foldText(text).replace(/[^\p{Letter}\p{Number}]+/gu, " ")} `;
    const within = words(title);
    if (within.trim() === "") return undefined;
    return this.directory
      .all("assignments")
      .filter(({ active, label }) => active && within.includes(words(label)))
      .sort((a, b) => b.label.length - a.label.length)[0]?.id;
  }

  /** A username tells two people of one name apart, and stands in for a name that is not known. */
  #personOf({ person, username }: SheetSlot, place: Place): Meaning | Fault {
    const owner =
      person && username ? this.matches.withLogin(username) : undefined;
    if (owner && person) {
      const named = this.matches.named("person", person);
      if (
        named.includes(owner) ||
        (named.length === 0 && !username?.includes("@"))
      )
        return { as: "record", id: owner.id };
      if (named.length === 1)
        this.#warnings.add(
          place,
          phrase("roster_row.person.other_username", {
            ...quoting(person),
            name: this.directory.person(owner.id).displayName,
          })
        );
    }
    return this.matches.meaningOf("person", person ?? username ?? "");
  }

  #assignmentOf({ assignment, sheetAt }: SheetSlot): Meaning | Fault {
    if (assignment) return this.matches.meaningOf("assignment", assignment);
    const sheet = this.#sheets[sheetAt];
    if (sheet) sheet.lacksAssignment = true;
    return sheet?.assignmentId
      ? { as: "record", id: sheet.assignmentId }
      : asked(fault("roster_row.assignment.missing"));
  }

  /** Gives the first sheet that has this day of this assignment. */
  #speakFor(assignmentId: string, date: string, sheetAt: number): number {
    const days = this.#days.get(assignmentId) ?? new Map<string, number>();
    this.#days.set(assignmentId, days);
    this.#sheets[sheetAt]?.assignmentIds.add(assignmentId);
    if (!days.has(date)) days.set(date, sheetAt);
    return days.get(date) ?? sheetAt;
  }

  /** A row with nobody on shift still speaks for its day, if its assignment is known. */
  #speakForEmpty({ assignment, sheetAt }: SheetSlot, date: string): void {
    const id = assignment
      ? idOf(this.matches.meaningIfKnown("assignment", assignment))
      : this.#sheets[sheetAt]?.assignmentId;
    if (id) this.#speakFor(id, date, sheetAt);
  }

  #addOpen(slot: SheetSlot, place: Place): void {
    const date = this.#times.dayOf(slot);
    const text =
      slot.date ??
      slot.shift ??
      slot.assignment ??
      slot.start ??
      slot.end ??
      "";
    if (!isFault(date)) {
      this.#speakForEmpty(slot, date);
      this.#leftOut.add(place, phrase("roster_row.left_out.open", { date }));
    } else if (slot.date && /^\d/.test(slot.date)) this.#refuse(place, [date]);
    else
      this.#leftOut.add(
        place,
        phrase("roster_row.left_out.aside", quoting(text))
      );
  }

  #addTimeOff(
    slot: SheetSlot,
    place: Place,
    { date, endDate, faults, timeOff = "" }: SlotTimes
  ): void {
    if (!date) return this.#refuse(place, faults);
    const name = slot.person ?? slot.username ?? "";
    const userId = idOf(this.matches.meaningIfKnown("person", name));
    this.#speakForEmpty(slot, date);
    this.#timeOff.add(
      place,
      phrase("roster_row.left_out.time_off", {
        name: quoting(name).text,
        date,
        ...quoting(timeOff),
      })
    );
    if (!userId) return;
    this.#userIds.add(userId);
    this.#daysOff.push({ userId, date });
    // Leave with an end time stops on its last day, which may then be worked.
    for (let days = 1; endDate && days < LONGEST_LEAVE_DAYS; days++) {
      const next = addSiteDays(date, days);
      if (next > endDate || (next === endDate && slot.end)) break;
      this.#daysOff.push({ userId, date: next });
    }
  }
}
