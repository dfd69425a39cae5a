import { addSiteDays } from "@nurse-call/models";
import type { Person } from "../support/person";
import { patternNamed, roster } from "../support/roster";
import { openWard } from "../support/ward";

const STAFF = { ana: "1-4", ben: "5-8", lee: "lead" };

function move(ward, from, to, codes) {
  return [
    `/shift-assignments/${from.id}/move-rooms`,
    { toId: to.id, roomIds: codes.map((code) => ward.rooms[code].id) },
  ] as const;
}

/** Puts the shifts that everybody started for themselves on the roster. */
async function rosterThoseAtWork(ward) {
  for (const { id, shift } of Object.values<Person>(ward.people))
    await ward.admin.post("/shift-assignments", {
      userId: id,
      assignmentId: shift.assignmentId,
      endsAt: shift.endsAt,
    });
}

async function linesOf(ward, query) {
  return (await ward.admin.list(`/roster?${query}`)).map(
    ({ date, userName, label, startsAt, endsAt }) =>
      `${date} ${userName} ${label} ${startsAt.slice(11, 16)}-${endsAt.slice(11, 16)}`
  );
}

describe("moving a room", () => {
  test("a waiting call goes straight to its new holder, and each of the two is told once", async () => {
    const ward = await openWard(STAFF);
    const { ana, ben, lee } = ward.people;
    const call = await ward.bedside("3").press();
    const other = await ward.bedside("1").press();
    await ward.skipAlerts();

    await lee.post(...move(ward, ana.shift, ben.shift, ["3", "4"]));
    await ward.expectAlerted(call, ["ben"]);
    await ward.expectSounding(call, ["ben"]);
    await ward.expectSounding(other, ["ana"]);
    expect(await ben.listedCallIds()).toEqual([call.id]);
    const given = await ward.expectNotice("rooms_given", ["ben"]);
    expect(given.ben.notice.values).toEqual({
      rooms: "3, 4",
      name: "Ana",
      by: "Lee",
    });
    await ward.expectNotice("rooms_taken", ["ana"]);
    await ward.expectNotice("shift_changed", []);
    for (const { shift } of [ana, ben]) {
      const latest = (await lee.list(`/audit?entityId=${shift.id}`)).at(-1);
      expect(latest).toMatchObject({ action: "adjusted", actorName: "Lee" });
    }
  });

  test("a call that was accepted stays with whoever has it", async () => {
    const ward = await openWard(STAFF);
    const { ana, ben, lee } = ward.people;
    const call = await ward.bedside("3").press();
    await ana.onCall(call, "accept");
    await ward.skipAlerts();
    await lee.post(...move(ward, ana.shift, ben.shift, ["3"]));
    expect(await lee.get(`/requests/${call.id}`)).toMatchObject({
      state: "accepted",
      assigneeId: ana.id,
    });
  });

  test("a move that cannot be made changes neither shift", async () => {
    const ward = await openWard(STAFF);
    const { ana, ben, lee } = ward.people;
    const tomorrow = await roster(ward, "ben", "5-8", "Day", "2027-01-07");
    const before = await lee.list("/shift-assignments");
    const refusal = (to, codes) =>
      lee.refused("POST", ...move(ward, ana.shift, to, codes));
    expect(await refusal(ben.shift, ["3", "5"])).toMatchObject({
      status: 409,
      code: "not_held",
    });
    expect(await refusal(tomorrow, ["3"])).toMatchObject({
      status: 409,
      code: "not_on_shift",
    });
    expect(await refusal(ana.shift, ["3"])).toMatchObject({ status: 400 });
    expect(await refusal(ben.shift, [])).toMatchObject({ status: 400 });
    expect(await lee.list("/shift-assignments")).toEqual(before);
  });
});

describe("the roster", () => {
  test("a change to a coming shift is told to its holder only", async () => {
    const ward = await openWard(STAFF);
    const shift = await roster(ward, "ana", "1-4", "Day", "2027-01-09");
    await ward.expectNotice("roster_changed", ["ana"]);
    const { ana, lee } = ward.people;
    expect(await ana.list("/roster/mine")).toEqual([ana.shift, shift]);
    await lee.post(`/shift-assignments/${shift.id}/end`);
    expect(await ana.list("/roster/mine")).toEqual([ana.shift]);
    await ward.expectNotice("roster_changed", ["ana"]);
    expect(await linesOf(ward, "from=2027-01-09")).toEqual([]);
  });

  test("a night that someone is added to at 02:00 is yesterday's, and is copied as the whole night", async () => {
    const ward = await openWard(
      { ana: "off" },
      { start: "2027-01-06T02:00:00Z" }
    );
    await ward.admin.post("/shift-assignments", {
      userId: ward.people.ana.id,
      assignmentId: (await ward.assignment("1-4")).id,
      shiftId: (await patternNamed(ward, "Night")).id,
    });
    expect(await linesOf(ward, "from=2027-01-05")).toEqual([
      "2027-01-05 Ana Rooms 1-4 02:00-07:30",
    ]);
    await ward.admin.post("/roster/copy", {
      from: "2027-01-05",
      to: "2027-01-06",
    });
    expect(await linesOf(ward, "from=2027-01-06")).toEqual([
      "2027-01-06 Ana Rooms 1-4 21:00-07:30",
    ]);
  });

  test.each([
    ["2027-03-15", ["21:00-06:30", "06:00-14:30"]],
    ["2027-10-18", ["20:00-07:30", "07:00-15:30"]],
  ])(
    "the week of %s is copied by the wall clock over a clock change, once",
    async (from, [night, day]) => {
      const ward = await openWard({ ana: "off", ben: "off", lee: "lead off" });
      await roster(ward, "ana", "1-4", "Night", addSiteDays(from, 5));
      await roster(ward, "ben", "1-4", "Day", addSiteDays(from, 6));
      await roster(ward, "ben", "1-4", "Evening", addSiteDays(from, 6));
      await ward.skipAlerts();

      const copy = { from, days: 7, to: addSiteDays(from, 7) };
      const { lee } = ward.people;
      expect(await lee.post("/roster/copy", copy)).toEqual({
        added: 3,
        unchanged: 0,
        skipped: 0,
      });
      await ward.expectNotice("roster_changed", ["ana", "ben"]);
      expect(
        (await linesOf(ward, `from=${copy.to}&days=7`)).slice(0, 2)
      ).toEqual([
        `${addSiteDays(from, 12)} Ana Rooms 1-4 ${night}`,
        `${addSiteDays(from, 13)} Ben Rooms 1-4 ${day}`,
      ]);
      expect(await lee.post("/roster/copy", copy)).toEqual({
        added: 0,
        unchanged: 3,
        skipped: 0,
      });
      await ward.expectNotice("roster_changed", []);
    }
  );

  test("a copy keeps to its ward, and leaves out rooms that were only worked and people who left", async () => {
    const ward = await openWard({ ...STAFF, far: "21-24" });
    const { ana, ben, lee } = ward.people;
    await rosterThoseAtWork(ward);
    await ward.clock.advance({ minutes: 1 });
    await ana.startShift({
      assignmentId: (await ward.assignment("12B")).id,
      endsAt: ana.shift.endsAt,
      replacesId: ana.shift.id,
    });
    await ward.admin.patch(`/users/${ben.id}`, { active: false });
    const copy = {
      from: "2027-01-06",
      to: "2027-01-07",
      wardId: ward.wards["Ward A"].id,
    };
    expect(await lee.post("/roster/copy", copy)).toEqual({
      added: 2,
      unchanged: 0,
      skipped: 2,
    });
    expect((await linesOf(ward, "from=2027-01-07")).sort()).toEqual([
      "2027-01-07 Ana Rooms 1-4 09:00-17:00",
      "2027-01-07 Lee Ward A lead 09:00-17:00",
    ]);
    expect(
      await lee.refused("POST", "/roster/copy", { ...copy, days: 7 })
    ).toMatchObject({ status: 400 });
  });

  test("two leads copying at once add each shift once, and it starts by itself", async () => {
    const ward = await openWard(STAFF);
    await rosterThoseAtWork(ward);
    const copy = { from: "2027-01-06", to: "2027-01-07" };
    await Promise.all(
      [ward.admin, ward.people.lee].map((who) => who.post("/roster/copy", copy))
    );
    expect(await linesOf(ward, "from=2027-01-07")).toHaveLength(3);
    await ward.people.ana.onShift("extend", {
      endsAt: ward.timeIn({ hours: 20 }),
    });
    await ward.bedside("3").device();
    await ward.clock.advance({ hours: 24 });
    await ward.expectAlerted(await ward.bedside("3").press(), ["ana"]);
  });

  test("another site sees none of it", async () => {
    const ward = await openWard(STAFF);
    const stranger = await ward.addSite("Elsewhere", "stranger");
    expect(await stranger.list("/roster?from=2027-01-06")).toEqual([]);
    expect(await stranger.get("/coverage")).toEqual({
      wards: [],
      notReady: [],
    });
    const path = `/roster?from=2027-01-06&wardId=${ward.wards["Ward A"].id}`;
    expect(await stranger.refused("GET", path)).toMatchObject({ status: 404 });
  });
});
