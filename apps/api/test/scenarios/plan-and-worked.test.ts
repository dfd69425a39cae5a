import {
  aheadOf,
  described,
  patternNamed,
  planOn,
  roster,
} from "../support/roster";
import { openWard } from "../support/ward";

const TODAY = "2027-01-06";
const TOMORROW = "2027-01-07";
const at = (time: string, date = TODAY) => Date.parse(`${date}T${time}Z`);

async function openAt(time: string) {
  const ward = await openWard(
    { ana: "off", ben: "off", lee: "lead" },
    { start: `${TODAY}T${time}:00Z` }
  );
  const { ana, ben, lee } = ward.people;
  /** As Shift start's "Choose something else" does. */
  const choose = async (place: string, shiftName: string, more = {}) =>
    (ana.shift = await ana.post("/shift-assignments", {
      assignmentId: (await ward.assignment(place)).id,
      shiftId: (await patternNamed(ward, shiftName)).id,
      ...more,
    }));
  const confirm = async ({ assignmentId, endsAt }) =>
    (ana.shift = await ana.post("/shift-assignments", {
      assignmentId,
      endsAt,
    }));
  const logOutAndIn = async () => {
    await ana.post("/auth/logout");
    await ana.phone.closed();
    await ward.clock.advance({ minutes: 5 });
    await ana.signIn();
    await ana.connect();
  };
  const copied = async () => {
    await lee.post("/roster/copy", { from: TODAY, to: "2027-01-13" });
    return planOn(ward, "2027-01-13");
  };
  return { ward, ana, ben, lee, choose, confirm, logOutAndIn, copied };
}

describe("Copy forward copies the plan", () => {
  test("07:00 to 11:00 on Day stays so, though she confirms it and stays on", async () => {
    const { ward, ana, choose, confirm, copied } = await openAt("06:50");
    const shift = await roster(ward, "ana", "1-4", "Day", TODAY, {
      endTime: "11:00",
    });
    await confirm(shift);
    expect(described(await choose("1-4", "Day"))).toBe("Rooms 1-4 06:50-11:00");
    await ana.onShift("extend", { endsAt: `${TODAY}T12:00:00Z` });
    expect(await copied()).toEqual(["Ana Rooms 1-4 07:00-11:00"]);
  });

  test("rooms taken as well, and a change to Float, are shown as worked and named as left out", async () => {
    const { ward, ana, lee, choose, confirm, copied } = await openAt("07:00");
    const shift = await confirm(await roster(ward, "ana", "1-4", "Day", TODAY));
    await choose("5-8", "Day");
    await ward.clock.advance({ seconds: 5 });
    await ana.onShift("end");
    await ward.clock.advanceTo(at("10:00"));
    await choose("float", "Day", { replacesId: shift.id });
    await ward.expectNotice("shift_swapped", []);

    const lines = await lee.list(`/roster?from=${TODAY}`);
    expect(lines.find(({ plan }) => plan).worked.map(described)).toEqual([
      "Rooms 1-4 07:00-10:00",
      "Float 10:00-15:30",
    ]);
    const preview = await lee.get(`/roster/copy?from=${TODAY}&to=2027-01-13`);
    expect(preview).toMatchObject({ added: 1, unchanged: 0, skipped: 3 });
    expect(
      preview.leftOut
        .map((one) => `${one.userName} ${one.label} ${one.why}`)
        .sort()
    ).toEqual([
      "Ana Float not_planned",
      "Ana Rooms 5-8 not_planned",
      "Lee Ward A lead not_planned",
    ]);
    expect(await planOn(ward, "2027-01-13")).toEqual([]);
    expect(await copied()).toEqual(["Ana Rooms 1-4 07:00-15:30"]);
  });

  test("the preview names who has left, whose assignment is gone and who has other hours", async () => {
    const { ward, ben, lee } = await openAt("08:00");
    await roster(ward, "ana", "1-4", "Day", TODAY);
    await roster(ward, "ana", "1-4", "Day", TOMORROW, { endTime: "12:00" });
    await roster(ward, "ben", "5-8", "Day", TODAY);
    const { assignmentId } = await roster(ward, "ana", "12B", "Night", TODAY);
    await lee.patch(`/assignments/${assignmentId}`, { active: false });
    await ward.admin.patch(`/users/${ben.id}`, { active: false });
    const { added, leftOut } = await lee.get(
      `/roster/copy?from=${TODAY}&to=${TOMORROW}`
    );
    expect(added).toBe(0);
    expect(leftOut).toMatchObject([
      { userName: "Ben", why: "person_inactive", dates: [TODAY] },
      { userName: "Ana", label: "Rooms 12B", why: "assignment_inactive" },
      { userName: "Ana", label: "Rooms 1-4", why: "other_times" },
      { userName: "Lee", why: "not_planned" },
    ]);
  });
});

describe("rostered for Evening, she comes at 12:30 and chooses something else", () => {
  test.each(["float", "1-4"])(
    "Day on %s leaves her Evening to start by itself",
    async (place) => {
      const { ward, ana, choose } = await openAt("12:30");
      const evening = await roster(ward, "ana", "1-4", "Evening", TODAY);
      const { label } = await choose(place, "Day", { replacesId: evening.id });
      expect(await aheadOf(ana)).toEqual([
        `${label} 12:30-15:30`,
        "Rooms 1-4 15:00-21:30",
      ]);
      await ward.expectNotice("shift_swapped", []);
      await ward.clock.advanceTo(at("16:00"));
      await ward.expectAlerted(await ward.bedside("3").press(), ["ana"]);
    }
  );

  test("other rooms for the Evening are a swap: the lead is told, and the plan stands", async () => {
    const { ward, ana, choose, logOutAndIn } = await openAt("12:30");
    const evening = await roster(ward, "ana", "1-4", "Evening", TODAY);
    await choose("float", "Evening", { replacesId: evening.id });
    const { lee } = await ward.expectNotice("shift_swapped", ["lee"]);
    expect(lee.notice.values).toEqual({
      name: "Ana",
      label: "Rooms 1-4",
      instead: "Float",
    });
    expect(await aheadOf(ana)).toEqual(["Float 12:30-21:30"]);
    expect(await planOn(ward, TODAY)).toEqual(["Ana Rooms 1-4 15:00-21:30"]);
    await logOutAndIn();
    expect(await aheadOf(ana)).toEqual(["Rooms 1-4 15:00-21:30"]);
  });

  test("giving it up tells the lead, who can put her back", async () => {
    const { ward, ana } = await openAt("12:30");
    const evening = await roster(ward, "ana", "1-4", "Evening", TODAY);
    await ana.post(`/shift-assignments/${evening.id}/end`);
    await ward.expectNotice("shift_dropped", ["lee"]);
    expect(await aheadOf(ana)).toEqual([]);
    await ward.skipAlerts();
    await roster(ward, "ana", "1-4", "Evening", TODAY);
    await ward.expectNotice("roster_changed", ["ana"]);
    expect(await aheadOf(ana)).toEqual(["Rooms 1-4 15:00-21:30"]);
    expect(await planOn(ward, TODAY)).toEqual(["Ana Rooms 1-4 15:00-21:30"]);
  });
});

test("someone who came early and whom a lead sent home gets no calls when her shift would have begun", async () => {
  const { ward, lee, confirm } = await openAt("20:30");
  const shift = await roster(ward, "ana", "1-4", "Night", TODAY);
  await confirm(shift);
  await lee.post(`/shift-assignments/${shift.id}/end`);
  await ward.clock.advanceTo(at("21:05"));
  await ward.expectAlerted(await ward.bedside("3").press(), ["lee"]);
});

describe("logging out", () => {
  test("after starting a Night at 18:30, she gets no calls until it starts by itself at 21:00", async () => {
    const { ward, ana, confirm, logOutAndIn } = await openAt("18:30");
    await confirm(await roster(ward, "ana", "1-4", "Night", TODAY));
    await logOutAndIn();
    expect(await aheadOf(ana)).toEqual(["Rooms 1-4 21:00-07:30"]);
    await ward.expectAlerted(await ward.bedside("1").press("routine"), ["lee"]);
    await ward.bedside("1").clear();
    await ward.clock.advanceTo(at("21:00"));
    await ward.expectAlerted(await ward.bedside("3").press(), ["ana"]);
    expect(await planOn(ward, TODAY)).toEqual(["Ana Rooms 1-4 21:00-07:30"]);
  });

  test.each([true, false])(
    "and in again keeps the rooms that a lead added (rostered: %s)",
    async (isRostered) => {
      const { ward, ana, lee, choose, logOutAndIn } = await openAt("09:00");
      if (isRostered) await roster(ward, "ana", "1-4", "Day", TODAY);
      const { id } = await choose("1-4", "Day");
      await lee.patch(`/shift-assignments/${id}`, {
        addRoomIds: [ward.rooms["12B"].id],
      });
      await logOutAndIn();
      expect(await aheadOf(ana)).toEqual([]);
      await choose("1-4", "Day");
      await ward.expectAlerted(await ward.bedside("12B").press(), ["ana"]);
      expect(await planOn(ward, TODAY)).toHaveLength(Number(isRostered));
    }
  );
});

test("a room that joins her whole ward while she is logged out is hers when she comes back", async () => {
  const { ward, ana, lee, confirm, logOutAndIn } = await openAt("09:00");
  const whole = (await lee.list("/assignments")).find(
    ({ label }) => label === "Ward B, all rooms"
  );
  const shift = await lee.post("/shift-assignments", {
    userId: ana.id,
    assignmentId: whole.id,
    endsAt: ward.timeIn({ hours: 4 }),
  });
  await confirm(shift);
  await logOutAndIn();
  const room = await ward.admin.post("/rooms", {
    wardId: ward.wards["Ward B"].id,
    code: "25",
  });
  expect((await confirm(shift)).roomIds).toEqual([...whole.roomIds, room.id]);
});

test("Day cannot be started just after Day has ended, and no start swallows tomorrow's", async () => {
  const { ward, ana } = await openAt("15:35");
  const { assignmentId, shiftId, endsAt } = await roster(
    ward,
    "ana",
    "1-4",
    "Day",
    TOMORROW
  );
  expect(
    await ana.refused("POST", "/shift-assignments", { assignmentId, shiftId })
  ).toMatchObject({
    status: 409,
    message:
      "Day is over, and next starts at 07:00. Choose the shift that is under way.",
  });
  const { id } = await ana.post("/shift-assignments", { assignmentId, endsAt });
  await ana.post(`/shift-assignments/${id}/end`);
  expect(await aheadOf(ana)).toEqual(["Rooms 1-4 07:00-15:30"]);
});

describe("a lead's changes", () => {
  test("adding someone on Evening to today's Day gives him both", async () => {
    const { ward, ben } = await openAt("09:16");
    await roster(ward, "ben", "1-4", "Evening", TODAY);
    await roster(ward, "ben", "1-4", "Day", TODAY);
    await roster(ward, "ben", "1-4", "Day", TODAY);
    expect(await aheadOf(ben)).toEqual([
      "Rooms 1-4 09:16-15:30",
      "Rooms 1-4 15:00-21:30",
    ]);
    expect(await planOn(ward, TODAY)).toEqual([
      "Ben Rooms 1-4 07:00-15:30",
      "Ben Rooms 1-4 15:00-21:30",
    ]);
  });

  test("rostering someone who has already begun makes no second shift", async () => {
    const { ward, ana, choose } = await openAt("09:00");
    const { id } = await choose("1-4", "Day");
    expect(await roster(ward, "ana", "1-4", "Day", TODAY)).toMatchObject({
      id,
      confirmed: true,
    });
    expect(await aheadOf(ana)).toEqual(["Rooms 1-4 09:00-15:30"]);
    expect(await planOn(ward, TODAY)).toEqual(["Ana Rooms 1-4 07:00-15:30"]);
  });

  test("new times reach the plan, sending someone home does not, and taking her off does", async () => {
    const { ward, lee, confirm } = await openAt("06:40");
    const { id } = await confirm(
      await roster(ward, "ana", "1-4", "Day", TODAY)
    );
    await lee.patch(`/shift-assignments/${id}`, {
      endsAt: `${TODAY}T13:00:00Z`,
    });
    await ward.clock.advanceTo(at("11:00"));
    await lee.post(`/shift-assignments/${id}/end`);
    expect(await planOn(ward, TODAY)).toEqual(["Ana Rooms 1-4 07:00-13:00"]);
    await lee.post(`/roster/entries/${id}/remove`);
    expect(await planOn(ward, TODAY)).toEqual([]);
    expect(await lee.list(`/roster?from=${TODAY}`)).toContainEqual(
      expect.objectContaining({
        id,
        plan: null,
        endsAt: `${TODAY}T11:00:00.000Z`,
      })
    );
  });

  test("when Day becomes 06:00 to 14:00, those still to come can be moved, and a copy takes the new hours", async () => {
    const { ward, ana, lee, copied } = await openAt("09:00");
    const { shiftId } = await roster(ward, "ana", "1-4", "Day", TODAY);
    await roster(ward, "ana", "1-4", "Day", TOMORROW);
    await roster(ward, "ana", "1-4", "Day", "2027-06-01");
    await roster(ward, "ben", "5-8", "Day", TOMORROW, { endTime: "11:00" });
    await lee.patch(`/shifts/${shiftId}`, {
      startTime: "06:00",
      endTime: "14:00",
    });
    await ward.skipAlerts();

    const path = `/shifts/${shiftId}/old-hours`;
    expect(await lee.get(path)).toEqual({ shifts: 2, people: 1 });
    expect(await lee.post(`${path}/move`)).toEqual({ shifts: 2, people: 1 });
    await ward.expectNotice("roster_changed", ["ana"]);
    expect(await lee.get(path)).toEqual({ shifts: 0, people: 0 });
    expect(await planOn(ward, TOMORROW)).toEqual([
      "Ana Rooms 1-4 06:00-14:00",
      "Ben Rooms 5-8 07:00-11:00",
    ]);
    expect(await planOn(ward, "2027-06-01")).toEqual([
      "Ana Rooms 1-4 05:00-13:00",
    ]);
    expect(await aheadOf(ana)).toEqual([
      "Rooms 1-4 09:00-15:30",
      "Rooms 1-4 06:00-14:00",
    ]);
    expect(await copied()).toEqual(["Ana Rooms 1-4 06:00-14:00"]);
  });
});
