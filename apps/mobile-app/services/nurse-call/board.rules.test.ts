import { groupByWard, narrowToWard } from "./board.rules";

const inWard = (name) => ({ wardId: name, wardName: name });
const calls = [
  { ...inWard("Ward 40"), priority: "emergency" },
  inWard("Ward 10"),
  inWard("Ward 2"),
  inWard(null),
  inWard("Ward 30"),
];
const wards = groupByWard(calls, [inWard("Ward 30")]);

test("a ward with a duress event comes first, then one with an emergency, then the rest by name", () => {
  expect(wards.map(({ name }) => name)).toEqual([
    "Ward 30",
    "Ward 40",
    null,
    "Ward 2",
    "Ward 10",
  ]);
});

test("choosing a ward never hides a duress event elsewhere", () => {
  const shown = narrowToWard(wards, "Ward 2");
  expect(
    shown.map((ward) => [ward.name, ward.duress.length, ward.calls.length])
  ).toEqual([
    ["Ward 30", 1, 0],
    ["Ward 2", 0, 1],
  ]);
});
