import { isBreakNoticeStale, leftBehind } from "./presence.rules";

const at = (time) => Date.parse(`2027-01-06T${time}:00Z`);
const shift = (name, roomIds, more = {}) => ({
  id: `${name}'s`,
  userId: name,
  userName: name,
  roomIds,
  confirmed: true,
  reachable: true,
  breakEndsAt: null,
  coverUserId: null,
  ...more,
});

test("rooms are safe only with someone who has come, can be reached and is working", () => {
  const ana = shift("Ana", ["1", "2", "3", "4", "5"]);
  const onShift = [
    ana,
    shift("Ben", ["1"]),
    shift("Cal", ["1", "2"], { confirmed: false, reachable: false }),
    shift("Dee", ["3"], { breakEndsAt: "2027-01-06T09:30:00Z" }),
  ];
  expect(leftBehind([ana], onShift, ["5"])).toMatchObject({
    unheld: ["4"],
    doubtful: [
      { name: "Cal", roomIds: ["2"], doubts: ["unconfirmed", "unreachable"] },
      { name: "Dee", roomIds: ["3"], doubts: ["onBreak"] },
    ],
  });
});

test.each([
  ["covering", "Ben", "Ben", "09:29", false],
  ["covering", "Ben", "Ben", "09:30", true],
  ["covering", "Ben", null, "09:10", true],
  ["cover_ended", "Ben", null, "09:10", false],
  ["cover_ended", "Ben", "Ben", "09:10", true],
  ["cover_lost", "Ana", null, "09:10", false],
  ["cover_lost", "Ana", "Cal", "09:10", true],
  ["cover_lost", "Ana", null, "09:30", true],
  ["break_over", "Ana", null, "09:30", false],
  ["break_over", "Ana", null, "09:10", true],
])(
  "%s on %s's phone, while Ana's break to 09:30 has the cover %s, at %s: stale is %s",
  (reason, userId, coverUserId, time, isStale) => {
    const breakEndsAt = "2027-01-06T09:30:00Z";
    const ana = shift("Ana", [], { coverUserId, breakEndsAt });
    const notice = { subjectId: ana.id, values: { name: "Ana" } };
    expect(
      isBreakNoticeStale({ reason, notice }, userId, [ana], at(time))
    ).toBe(isStale);
  }
);
