import { hoursOnShift, toIso } from "@nurse-call/models";

const hours = (text: string) => {
  const [startTime = "", endTime = ""] = text.split("-");
  return { startTime, endTime };
};

describe("someone's own hours on the shift of 12 January", () => {
  test.each([
    ["21:00-07:30", "00:00-07:30", "13T00:00", "13T07:30"],
    ["21:00-07:30", "00:30-07:30", "13T00:30", "13T07:30"],
    ["21:00-07:30", "22:00-03:00", "12T22:00", "13T03:00"],
    ["21:00-07:30", "13:00-07:30", "12T13:00", "13T07:30"],
    ["00:00-08:00", "23:30-08:00", "11T23:30", "12T08:00"],
    ["07:00-15:30", "00:30-08:00", "12T00:30", "12T08:00"],
    ["07:00-15:30", "23:00-07:00", "12T23:00", "13T07:00"],
    ["08:00-08:00", "07:00-19:00", "12T07:00", "12T19:00"],
    [null, "00:30-07:30", "12T00:30", "12T07:30"],
  ])("on %s, %s runs from the %s to the %s", (shift, own, from, to) => {
    const { startsAt, endsAt } = hoursOnShift(
      hours(own),
      shift === null ? null : hours(shift),
      "2027-01-12",
      "Europe/London"
    );
    expect([toIso(startsAt), toIso(endsAt)]).toEqual([
      `2027-01-${from}:00.000Z`,
      `2027-01-${to}:00.000Z`,
    ]);
  });
});
