import {
  formatRoomRange,
  inEnglish,
  parseRoomRange,
  readTime,
} from "@nurse-call/models";
import { provenOrder, readDate } from "../../src/rules/roster/typed-dates";

describe("a range of rooms", () => {
  test.each([
    ["1-4, 12B", "1 2 3 4 12B"],
    [" 9 – 11;12b 12B ", "9 10 11 12b"],
    ["08-10", "08 09 10"],
    ["A9-a11", "A9 A10 A11"],
    ["12a-12C", "12A 12B 12C"],
    ["1B-3B", "1B 2B 3B"],
    ["A-1, ICU-2, 2-01, 3-A", "A-1 ICU-2 2-01 3-A"],
    ["A-1–A-3", "A-1 A-2 A-3"],
  ])("%s", (text, codes) => {
    expect(parseRoomRange(text)).toEqual({ codes: codes.split(" ") });
  });

  test("a room that exists is never read as a range", () => {
    expect(parseRoomRange("3-14, 1-2", (code) => code === "3-14")).toEqual({
      codes: ["3-14", "1", "2"],
    });
  });

  test.each([
    ["8-1", "runs backwards"],
    ["1-99999999", "at most 500"],
    ["1-300, 401-700", "at most 500"],
    ["12_B", "12_B is not a room"],
    [" , ", "Enter rooms"],
  ])("%s is refused", (text, reason) => {
    const range = parseRoomRange(text);
    expect("error" in range && inEnglish(range.error)).toContain(reason);
  });

  test("what is shown can be typed back", () => {
    const codes = ["1", "2", "3", "5", "6", "12B", "A-08", "A-09", "A-10"];
    const text = formatRoomRange(codes.toReversed());
    expect(text).toBe("1–3, 5, 6, 12B, A-08–A-10");
    expect(parseRoomRange(text)).toEqual({ codes });
  });
});

test.each([
  [
    "07:00",
    [
      "7:00",
      "0700",
      "700",
      "7",
      "7.00",
      "07:00:00",
      "7h",
      "7 am",
      "7:00 A.M.",
      "0.291666667",
    ],
  ],
  ["19:30", ["19:30", "1930", "19h30", "7:30 PM", "7.30pm"]],
  ["00:00", ["24:00", "0000", "12 am"]],
  ["00:30", ["0.30", "030", "12:30 AM"]],
  [undefined, ["", "25:00", "7:60", "7.5", "13 pm", "noon", "07:00-15:00"]],
])("the time %s", (time, spellings) => {
  expect(spellings.map(readTime)).toEqual(spellings.map(() => time));
});

describe("a date", () => {
  test.each([
    "2027-02-03",
    "2027/2/3",
    "20270203",
    "3 Feb 2027",
    "03-FEB-27",
    "Wed 3rd February 2027",
    "February 3, 2027",
    "2027-02-03 00:00:00",
    "46421",
  ])("%s is 3 February", (text) => {
    expect(readDate(text)).toEqual({
      day_first: "2027-02-03",
      month_first: "2027-02-03",
    });
  });

  test.each([
    "2027-02-30",
    "3 Feb",
    "3 Foo 2027",
    "13/13/2027",
    "1927-02-03",
    "soon",
  ])("%s is none", (text) => {
    expect(readDate(text)).toEqual({});
  });

  test.each([
    [["01/02/2027", "25/02/2027"], "day_first"],
    [["01/02/2027", "2/25/27"], "month_first"],
    [["01/02/2027", "2027-02-25"], undefined],
    [["25/02/2027", "02/25/2027"], undefined],
  ])("%j prove the order %s", (dates, order) => {
    expect(provenOrder(dates.map(readDate))).toBe(order);
  });
});
