import { currentRosterDate } from "@/services/roster/roster-layout.rules";
import {
  extendedEnd,
  isEndNoticeStale,
  shiftChoices,
  sortOwnShifts,
} from "./shift-choice.rules";

const PATTERNS = [
  { id: "day", startTime: "07:00", endTime: "15:30", active: true },
  { id: "evening", startTime: "15:00", endTime: "21:30", active: true },
  { id: "night", startTime: "21:00", endTime: "07:30", active: true },
];

const iso = (time) => `2027-01-06T${time}:00.000Z`;
const at = (time) => Date.parse(iso(time));
const shift = (from, to, more = {}) => ({
  id: from,
  startsAt: iso(from),
  endsAt: iso(to),
  active: true,
  confirmed: false,
  ...more,
});

test.each([
  ["02:00", "night", "2027-01-05"],
  ["06:40", "day", "2027-01-05"],
  ["07:20", "day", "2027-01-06"],
  ["13:30", "day", "2027-01-06"],
  ["14:45", "evening", "2027-01-06"],
  ["23:59", "night", "2027-01-06"],
])(
  "at %s the likeliest shift is %s, and the roster opens on %s",
  (time, id, date) => {
    expect(shiftChoices(PATTERNS, at(time), "UTC").likeliestId).toBe(id);
    expect(currentRosterDate(PATTERNS, at(time), "UTC")).toBe(date);
  }
);

test("a rostered shift is offered for one tap from three hours before, unless it was taken away", () => {
  const rostered = shift("15:00", "21:30");
  expect(sortOwnShifts([rostered], at("11:59"))).toMatchObject({
    expected: [],
    next: rostered,
  });
  expect(sortOwnShifts([rostered], at("12:00")).expected).toEqual([rostered]);
  expect(
    sortOwnShifts([{ ...rostered, active: false }], at("14:00")).expected
  ).toEqual([]);
});

test("only a shift that has just run out can be extended, and it gets 30 minutes from now", () => {
  const day = shift("07:00", "15:30");
  expect(extendedEnd(day, at("15:20"))).toBe(at("16:00"));
  expect(extendedEnd(day, at("16:10"))).toBe(at("16:40"));
  expect(sortOwnShifts([day], at("16:10")).ranOut).toBe(day);
  expect(sortOwnShifts([day], at("18:00")).ranOut).toBeUndefined();
  const ended = { ...day, active: false, confirmed: true };
  expect(sortOwnShifts([ended], at("15:31"))).toMatchObject({
    last: ended,
    ranOut: undefined,
  });
});

test("a notice of a shift's end stays only while it is true", () => {
  const day = shift("07:00", "15:30");
  const notice = { subjectId: day.id, values: { endsAt: day.endsAt } };
  const isStale = (reason, own, time) =>
    isEndNoticeStale({ reason, notice }, own, at(time));
  expect(isStale("shift_ending", [day], "15:25")).toBe(false);
  expect(isStale("shift_ending", [shift("07:00", "16:00")], "15:25")).toBe(
    true
  );
  expect(isStale("shift_ending", [day], "15:31")).toBe(true);
  // A phone whose clock is a little behind must not lose it.
  expect(isStale("shift_ended", [day], "15:29")).toBe(false);
  expect(isStale("shift_ended", [day, shift("21:00", "23:00")], "15:40")).toBe(
    false
  );
  expect(isStale("shift_ended", [day, shift("15:35", "21:30")], "15:40")).toBe(
    true
  );
});
