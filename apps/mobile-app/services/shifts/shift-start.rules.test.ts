import type { OwnShift, Shift } from "@nurse-call/models";
import { shiftToResume, startableShifts } from "./shift-start.rules";

const iso = (time: string) => `2027-01-06T${time}:00.000Z`;
const at = (time: string) => Date.parse(iso(time));
const DAY = { id: "day", startTime: "07:00", endTime: "15:30", active: true };
const LATE = { id: "late", startTime: "15:00", endTime: "21:30", active: true };
const PATTERNS = [DAY, LATE] as Shift[];
const leftAt = (time: string) =>
  ({
    shiftId: "day",
    label: "Float",
    confirmed: true,
    endsAt: iso(time),
    plan: { label: "Rooms 1-4", startsAt: iso("07:00"), endsAt: iso("15:30") },
  }) as OwnShift;

function offerAt(time: string, own?: OwnShift) {
  const { choices, offered } = startableShifts(own, PATTERNS, at(time), "UTC");
  return [choices.map(({ pattern }) => pattern.id), offered?.pattern.id];
}

test("a shift that has just ended is not offered, even to someone who worked it", () => {
  expect(offerAt("15:35", leftAt("15:30"))).toEqual([["late"], "late"]);
  expect(offerAt("22:00")).toEqual([[], undefined]);
});

test("someone who logs in again near the end of her shift is offered that one, not the next", () => {
  expect(offerAt("14:30")).toEqual([["day", "late"], "late"]);
  expect(offerAt("14:30", leftAt("14:25"))).toEqual([["day", "late"], "day"]);
});

test("a rostered shift that was left part-way is taken up again as planned, until it is over", () => {
  expect(shiftToResume(leftAt("11:00"), at("11:05"))).toMatchObject({
    label: "Rooms 1-4",
    endsAt: iso("15:30"),
  });
  expect(shiftToResume(leftAt("11:00"), at("15:30"))).toBeUndefined();
});
