import { upload } from "../support/upload";
import { openWard } from "../support/ward";

const fileOf = (...rows: string[]) =>
  ["Date,Person,Assignment,Shift,Start,End", ...rows].join("\n");
const FIRST = fileOf(
  "2027-01-13,Ana,Rooms 1-4,Night",
  "2027-01-13,Cy,Rooms 1-4,Day",
  "2027-01-14,Ana,Rooms 1-4,Day",
  "2027-01-14,Cy,Rooms 1-4,Day",
  "2027-01-14,Ben,Float,Day",
  "2027-01-15,Cy,Rooms 1-4,Day"
);
const SECOND = fileOf(
  "2027-01-13,Ben,Rooms 1-4,Night",
  "2027-01-13,Cy,Rooms 1-4,Day",
  "2027-01-14,Ana,Rooms 1-4,Day,,12:00"
);

async function openRostered(first = FIRST) {
  const ward = await openWard({
    ana: "off",
    ben: "off",
    cy: "off",
    lee: "lead",
  });
  await ward.assignment("1-4");
  const post = (file, query, choices?) =>
    upload(ward.people.lee, `/roster/import${query}`, file, {}, choices);
  await post(first, "?save=true");
  await ward.skipAlerts();
  return {
    ward,
    post,
    preview: async (file) => (await post(file, "", { apply: {} })).body,
    apply: (file, { differences: { fingerprint } }, keepIds = []) =>
      post(file, "?save=true", { apply: { fingerprint, keepIds } }),
    week: async () =>
      (await ward.admin.list("/roster?from=2027-01-11&days=7"))
        .map(
          (one) =>
            `${one.startsAt.slice(8, 16)}–${one.endsAt.slice(11, 16)} ${one.userName}`
        )
        .sort(),
  };
}

const said = ({ differences }) =>
  differences.items.map(({ message }) => message).sort();

test("the preview shows other hours, swaps and who is gone, and applying it changes those and nothing outside the file", async () => {
  const { ward, preview, apply, week } = await openRostered();
  const before = await week();
  const shown = await preview(SECOND);
  expect(said(shown)).toEqual([
    "Ana · Rooms 1-4 · 2027-01-13 21:00–07:30. No longer in the file, which has Ben instead.",
    "Ana · Rooms 1-4 · 2027-01-14 07:00–15:30. The file has 07:00–12:00.",
    "Cy · Rooms 1-4 · 2027-01-14 07:00–15:30. No longer in the file.",
  ]);
  expect(shown).toMatchObject({
    added: 1,
    unchanged: 1,
    skipped: { count: 0 },
  });
  expect(await week()).toEqual(before);

  expect((await apply(SECOND, shown)).body).toMatchObject({
    saved: true,
    differences: { changed: 1, removed: 2 },
  });
  await ward.expectNotice("roster_changed", ["ana", "ben", "cy"]);
  const after = [
    "13T07:00–15:30 Cy",
    "13T21:00–07:30 Ben",
    "14T07:00–12:00 Ana",
    "14T07:00–15:30 Ben",
    "15T07:00–15:30 Cy",
  ];
  expect(await week()).toEqual(after);
  expect((await apply(SECOND, shown)).body).toMatchObject({
    saved: true,
    added: 0,
  });
  expect(await week()).toEqual(after);
});

test("an import that does not ask only adds, and is told what differs", async () => {
  const { post, week } = await openRostered();
  const before = await week();
  const { body } = await post(SECOND, "?save=true");
  expect(body).toMatchObject({
    added: 1,
    skipped: { count: 1 },
    differences: { changed: 0, removed: 0 },
  });
  expect(said(body)).toHaveLength(3);
  expect(await week()).toEqual([...before, "13T21:00–07:30 Ben"].sort());
});

test("a difference that the lead keeps stays", async () => {
  const { preview, apply, week } = await openRostered();
  const shown = await preview(SECOND);
  const gone = shown.differences.items.find(({ kind }) => kind === "missing");
  await apply(SECOND, shown, [gone.entryId]);
  expect(await week()).toContain("14T07:00–15:30 Cy");
  expect(await week()).not.toContain("13T21:00–07:30 Ana");
});

test("nothing is applied without a preview, or once the plan has changed since it", async () => {
  const { post, preview, apply, week } = await openRostered();
  const shown = await preview(SECOND);
  await post(fileOf("2027-01-14,Lee,Rooms 1-4,Day"), "?save=true");
  const before = await week();
  for (const stale of [shown, { differences: {} }])
    expect(await apply(SECOND, stale)).toMatchObject({
      status: 409,
      body: { error: { code: "preview_outdated" } },
    });
  expect(await week()).toEqual(before);
});

test("a file of nights leaves the day staff alone, and one with a problem takes nobody off", async () => {
  const { preview } = await openRostered();
  expect(said(await preview(fileOf("2027-01-13,Ana,Rooms 1-4,Night")))).toEqual(
    []
  );
  expect(said(await preview(SECOND.replace("Cy", "Zed")))).toEqual([]);
});

test("a shift can move to another time of day, or be split in two", async () => {
  const { preview, apply, week } = await openRostered(
    fileOf("2027-01-13,Ana,Float,Day", "2027-01-14,Ben,Float,Day")
  );
  const file = fileOf(
    "2027-01-13,Ana,Float,Night",
    "2027-01-14,Ben,Float,,07:00,11:00",
    "2027-01-14,Ben,Float,,13:00,15:00"
  );
  const shown = await preview(file);
  expect(said(shown)).toEqual([
    expect.stringContaining("has them on Float 21:00–07:30 instead"),
    expect.stringContaining("The file has 07:00–11:00, 13:00–15:00."),
  ]);
  await apply(file, shown);
  expect(await week()).toEqual([
    "13T21:00–07:30 Ana",
    "14T07:00–11:00 Ben",
    "14T13:00–15:00 Ben",
  ]);
});

test("after a swap of the shift under way, a call goes to the new person only", async () => {
  const { ward, preview, apply } = await openRostered(
    fileOf("2027-01-06,Ana,Rooms 1-4,Day")
  );
  const file = fileOf("2027-01-06,Ben,Rooms 1-4,Day");
  await apply(file, await preview(file));
  await ward.skipAlerts();
  await ward.expectAlerted(await ward.bedside("3").press(), ["ben"]);
});

describe("on a shift that is under way", () => {
  const today = (name, end = "") =>
    fileOf(`2027-01-06,${name},Rooms 1-4,Day,,${end}`);

  async function anaIsOn() {
    const opened = await openRostered(today("Ana"));
    const { ward, preview, apply } = opened;
    const running = async () =>
      (await ward.admin.list("/shift-assignments")).filter(
        ({ label }) => label === "Rooms 1-4"
      );
    const [shift] = await running();
    const again = async (file) => {
      await ward.clock.advance({ minutes: 1 });
      await apply(file, await preview(file));
      return running();
    };
    return { ward, shift, again };
  }

  test("the same file leaves the relief of someone who went home", async () => {
    const { ward, shift, again } = await anaIsOn();
    await ward.admin.post(`/shift-assignments/${shift.id}/end`);
    await ward.admin.post("/shift-assignments", {
      userId: ward.people.ben.id,
      assignmentId: shift.assignmentId,
      shiftId: shift.shiftId,
    });
    expect(await again(today("Ana"))).toMatchObject([{ userName: "Ben" }]);
  });

  test("a swap hands on a room that a lead added, and swapping back never leaves the rooms with nobody", async () => {
    const { ward, shift, again } = await anaIsOn();
    const addRoomIds = [ward.rooms["5"].id];
    await ward.admin.patch(`/shift-assignments/${shift.id}`, { addRoomIds });
    expect(await again(today("Ben"))).toMatchObject([
      { userName: "Ben", roomIds: [...shift.roomIds, ...addRoomIds] },
    ]);
    expect(await again(today("Ana"))).toMatchObject([{ userName: "Ben" }]);
  });

  test("new hours do not bring back someone who is leaving early", async () => {
    const { ward, shift, again } = await anaIsOn();
    const endsAt = "2027-01-06T12:00:00.000Z";
    await ward.people.ana.post(`/shift-assignments/${shift.id}/shorten`, {
      endsAt,
    });
    expect(await again(today("Ana", "15:00"))).toMatchObject([{ endsAt }]);
  });
});
