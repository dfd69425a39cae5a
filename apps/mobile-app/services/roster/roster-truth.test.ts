import { roomTicks } from "./room-ticks.rules";
import { leftToFill, slotsOn } from "./roster-layout.rules";
import { afternoonEnd, isLong, placeHours } from "./typed-hours.rules";

const DAY = { id: "day", startTime: "07:00", endTime: "15:30" };
const EVENING = { id: "evening", startTime: "15:00", endTime: "21:30" };
const NIGHT = { id: "night", startTime: "21:00", endTime: "07:30" };
const DATE = "2027-01-06";

const iso = (dayAndTime) => `2027-01-${dayAndTime}:00.000Z`;
const at = (dayAndTime) => Date.parse(iso(dayAndTime));
const period = (from, to) => ({ startsAt: at(from), endsAt: at(to) });

describe("typed hours", () => {
  const placing = (pattern, from, to) => ({
    was: period(from, to),
    on: pattern && { pattern, date: DATE },
    timeZone: "UTC",
  });
  const night = placing(NIGHT, "06T21:00", "07T07:30");
  const lateNight = placing(NIGHT, "07T00:30", "07T07:30");
  const ownNight = placing(undefined, "06T22:00", "07T06:00");
  const onCall = placing(undefined, "06T09:00", "09T09:00");

  test.each([
    ["00:00", "07:30", "07T00:00", "07T07:30", night],
    ["21:00", "03:00", "06T21:00", "07T03:00", night],
    ["22:00", "07:30", "06T22:00", "07T07:30", lateNight],
    ["00:30", "06:00", "07T00:30", "07T06:00", lateNight],
    ["01:00", "06:00", "07T01:00", "07T06:00", ownNight],
    ["10:00", "09:00", "06T10:00", "09T09:00", onCall],
  ])("%s–%s run from the %s to the %s", (startTime, endTime, from, to, on) => {
    expect(placeHours({ startTime, endTime }, on)).toEqual(period(from, to));
  });

  test("past 16 hours they are doubted, and 3:30 is likely to be 15:30", () => {
    const day = placing(DAY, "06T07:00", "06T15:30");
    const until = (endTime) => ({ startTime: "07:00", endTime });
    expect(isLong(placeHours(until("23:00"), day))).toBe(false);
    expect(isLong(placeHours(until("23:01"), day))).toBe(true);
    expect(afternoonEnd(until("03:30"), day)).toBe("15:30");
    expect(afternoonEnd(until("23:30"), day)).toBeUndefined();
  });
});

describe("what is left to fill", () => {
  const entry = ({ id: shiftId }, from, to, date = DATE) => ({
    shiftId,
    date,
    active: true,
    roomIds: ["1", "2"],
    startsAt: iso(from),
    endsAt: iso(to),
  });
  const standing = (entries, now = "06T06:00", roomIds = ["1", "2"]) =>
    leftToFill(
      slotsOn(DATE, [DAY, EVENING, NIGHT], entries, "UTC")[0],
      roomIds,
      at(now)
    );
  const morning = entry(DAY, "06T07:00", "06T11:00");

  test("the only nurse leaves at 11:00, and the gap lasts until the next comes", () => {
    const evening = entry(EVENING, "06T15:00", "06T21:30");
    expect(standing([morning, evening])).toEqual({
      unheld: 0,
      gaps: [{ ...period("06T11:00", "06T15:00"), count: 2 }],
    });
    expect(standing([morning], "06T12:00", ["1", "2", "3"])).toEqual({
      unheld: 1,
      gaps: [{ ...period("06T12:00", "06T15:30"), count: 2 }],
    });
  });

  test("a relief, or last night's nurse, closes a gap", () => {
    expect(
      standing([morning, entry(DAY, "06T11:00", "06T15:30")]).gaps
    ).toEqual([]);
    expect(
      standing([
        entry(NIGHT, "05T21:00", "06T07:30", "2027-01-05"),
        entry(DAY, "06T07:30", "06T15:30"),
      ]).gaps
    ).toEqual([]);
  });
});

test("a save names only the rooms that were ticked, or put back after a lost answer", () => {
  expect(roomTicks(["2", "3"], [["1", "2"]])).toEqual({
    addRoomIds: ["3"],
    removeRoomIds: ["1"],
  });
  expect(
    roomTicks(
      ["1", "2"],
      [
        ["1", "2"],
        ["2", "3"],
      ]
    )
  ).toEqual({ addRoomIds: ["1"], removeRoomIds: ["3"] });
});
