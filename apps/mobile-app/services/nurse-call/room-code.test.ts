import { roomsMatching } from "@nurse-call/models";

const east = { code: "12B", wardId: "east" };
const west = { code: "12b", wardId: "west" };
const rooms = [east, west, { code: "12", wardId: "east" }];

test("a typed code ignores case and spaces, and resolves in the sender's ward first", () => {
  expect(roomsMatching(" 12B ", rooms, new Set(["west"]))).toEqual([west]);
});

test("a code that two other wards share stays ambiguous", () => {
  expect(roomsMatching("12b", rooms, new Set(["north"]))).toEqual([east, west]);
});

test("part of a code matches nothing", () => {
  expect(roomsMatching("1", rooms, new Set())).toEqual([]);
});
