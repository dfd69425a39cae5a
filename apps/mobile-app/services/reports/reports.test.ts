import { rangeOf } from "./report-ranges";
import { formatSeconds } from "./report-wording";

test.each([
  ["yesterday", "2027-01-01", "2026-12-31", "2026-12-31"],
  ["week", "2027-03-03", "2027-02-25", "2027-03-03"],
  ["thisMonth", "2027-03-31", "2027-03-01", "2027-03-31"],
  ["lastMonth", "2028-03-31", "2028-02-01", "2028-02-29"],
  ["year", "2028-02-29", "2027-03-01", "2028-02-29"],
])("%s on %s runs from %s to %s", (preset, today, from, to) => {
  expect(rangeOf(preset, today)).toEqual({ from, to });
});

test("a time keeps the precision that matters at its size", () => {
  expect(
    [null, 0, 4.24, 9.99, 45.4, 59.6, 65, 3599.7, 3900].map((seconds) =>
      formatSeconds(seconds).replaceAll("\u00a0", " ")
    )
  ).toEqual([
    "–",
    "0 s",
    "4.2 s",
    "10 s",
    "45 s",
    "1 min",
    "1 min 5 s",
    "1 h 0 min",
    "1 h 5 min",
  ]);
});
