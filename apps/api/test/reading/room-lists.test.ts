import { inEnglish, parseRoomRange } from "@nurse-call/models";

test.each([
  ["Room W204 Bed 2", "W204-2"],
  ["room 12, bed B", "12B"],
  ["Room 12 - Bed 1", "12-1"],
  ["Bay 3", "Bay3"],
  ["Bay 3 Bed 4", "Bay3-4"],
  ["Bays 1 to 2, Rooms 7-8", "Bay1 Bay2 7 8"],
  ["Room 4 beds A-C", "4A 4B 4C"],
  ["Room 1 Bed 1\r\nRoom 1 Bed 2\nLounge", "1-1 1-2 Lounge"],
  ["Room 1 Bed A Room 1 Bed B Bay 2", "1A 1B Bay2"],
  ["204-2", "204-2"],
  ["204-1-204-3", "204-1 204-2 204-3"],
  ["BY02-14", "BY02-14"],
  ["1 2 12B", "1 2 12B"],
])("%j is the rooms %s", (text, codes) => {
  expect(parseRoomRange(text)).toEqual({ codes: codes.split(" ") });
});

test.each([
  "SOUTHHDUBED12",
  "2.04",
  "3/11",
  "Side room 1",
  "Day room",
  "1 and 2",
])("%s is refused whole, and never split into rooms", (text) => {
  const range = parseRoomRange(text);
  expect("error" in range && inEnglish(range.error)).toContain(
    `${text} is not a room`
  );
});
