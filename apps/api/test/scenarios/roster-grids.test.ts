import { readRosterFile } from "../../src/services/roster/roster-reading.service";
import {
  fieldsIn,
  openHome,
  questionsIn,
  said,
  shiftsIn,
} from "../support/roster-files";
import { dateCell, workbook } from "../support/upload";

const DAY = "07:00–15:30";
const EVENING = "15:00–21:30";
const NIGHT = "21:00–07:30";

test("a grid of codes asks for its assignment and each code once, and next week's does not", async () => {
  const { send, save, ids, codes, answer } = await openHome();
  const grid = (...days: number[]) => `Cedar duty rota,,,
Name,${days.map((day) => `${day}/04/2030`).join()},Hours
Ada Birch,D,OFF,N,18
Raj Patel,A/L,LD,,12
Mei Tan,,,,0`;
  const first = await save(grid(15, 16, 17));
  expect(first).toMatchObject({
    saved: false,
    reading: {
      layout: "people_down",
      faults: { count: 0 },
      sheets: [{ lacksAssignment: true, suggestedAssignmentId: ids.Cedar }],
    },
  });
  expect(fieldsIn(first)).toEqual({ Name: "person", Hours: "ignored" });
  expect(questionsIn(first)).toEqual(["D", "N", "LD"]);
  expect(first.reading.matches[0].suggestions).toEqual([codes[0].meaning]);

  const assignmentId = ids.Cedar;
  const longDay = {
    kind: "shift",
    text: "LD",
    meaning: { as: "hours", startTime: "7:00", endTime: "19:30" },
  };
  const choices = { assignmentId, answers: [...codes, longDay] };
  const answered = await send(grid(15, 16, 17), choices);
  expect(shiftsIn(answered)).toEqual([
    `Ada Cedar 04-15 ${DAY}`,
    `Ada Cedar 04-17 ${NIGHT}`,
    "Raj Cedar 04-16 07:00–19:30",
  ]);
  expect(said(answered.skipped)).toEqual([
    "Ada Birch is off on 2030-04-16 (OFF).",
    "Raj Patel is off on 2030-04-15 (A/L).",
  ]);
  expect(questionsIn(await send(grid(22, 23, 24)))).toHaveLength(3);

  await save(grid(15, 16, 17), choices);
  const next = await send(grid(22, 23, 24), { assignmentId });
  expect(shiftsIn(next)).toHaveLength(3);
  expect(next.reading.matches[0]).toMatchObject({
    ...codes[0],
    state: "remembered",
  });

  await save(grid(22, 23, 24), {
    assignmentId,
    answers: [answer("shift", "D", "Evening")],
  });
  expect(shiftsIn(await send(grid(25, 26, 27), { assignmentId }))).toContain(
    `Ada Cedar 04-25 ${EVENING}`
  );
});

test("days without a month or year take it from the title, or ask", async () => {
  const { send, ids, codes } = await openHome();
  const choices = { assignmentId: ids.Cedar, answers: codes };
  const numbered = (title: string, days: number[]) =>
    workbook([
      ["Rota", title],
      ["Day of month", ...days],
      ["Occupancy", 11, 12, 13],
      [],
      ["Ada Birch", "D", " ", "N"],
      ["Raj Patel", "AL", "E"],
    ]);
  const april = await send(numbered("April 2030", [15, 16, 17]), choices);
  expect(shiftsIn(april)).toEqual([
    `Ada Cedar 04-15 ${DAY}`,
    `Ada Cedar 04-17 ${NIGHT}`,
    `Raj Cedar 04-16 ${EVENING}`,
  ]);
  expect(april.reading.month).toEqual({ value: "2030-04" });
  expect(said(april.skipped)).toContain("“Occupancy” is not a shift.");

  const turning = numbered("May 2030", [29, 30, 1]);
  expect(await send(turning, choices)).toMatchObject({
    added: 0,
    reading: { month: { value: null }, faults: { count: 0 } },
  });
  expect(
    shiftsIn(await send(turning, { ...choices, month: "2030-04" }))
  ).toEqual([
    `Ada Cedar 04-29 ${DAY}`,
    `Ada Cedar 05-01 ${NIGHT}`,
    `Raj Cedar 04-30 ${EVENING}`,
  ]);

  expect(
    shiftsIn(
      await send("Staff,Tue 31 Dec,Wed 1 Jan\nAda Birch,D,N", {
        ...choices,
        month: "2030-12",
      })
    )
  ).toEqual([`Ada Cedar 12-31 ${DAY}`, `Ada Cedar 2031-01-01 ${NIGHT}`]);
  expect(
    shiftsIn(
      await send(
        "Week commencing 15/04/2030\nName;Mon;Tue;Wed\nAda Birch;D;;N",
        choices
      )
    )
  ).toEqual([`Ada Cedar 04-15 ${DAY}`, `Ada Cedar 04-17 ${NIGHT}`]);
});

test("a grid is read either way round, with names or with shifts in its cells", async () => {
  const { send, ids } = await openHome();
  const files = {
    shifts_across: `Date,Weekday,Day,Night,Notes
15/04/2030,Mon,"Birch, Ada / Mei Tan",Raj Patel,Fire drill
16/04/2030,Tue,TBC,Ada Birch,`,
    shifts_down: `Shift,2030-04-15,2030-04-16
,Mon,Tue
Day,"Ada Birch, Mei Tan",Vacant
Night,Raj Patel,Ada Birch`,
    people_across: `,Ada Birch,Raj Patel,mei1
15 Apr 2030,Day,Night,0700-1530
16 Apr 2030,9pm - 7:30am,Day off,`,
    people_down: `Surname,First name,15.04.2030,,16.04.2030,
,,Start,End,Start,End
Birch,Ada,7.00,15.30,21.00,7.30
Patel,Raj,21:00,07:30,,
Tan,Mei,07:00,15:30,OFF,`,
  };
  for (const [layout, file] of Object.entries(files)) {
    const result = await send(file, { assignmentId: ids.Elm });
    expect([result.reading.layout, ...shiftsIn(result)]).toEqual([
      layout,
      `Ada Elm 04-15 ${DAY}`,
      `Ada Elm 04-16 ${NIGHT}`,
      `Mei Elm 04-15 ${DAY}`,
      `Raj Elm 04-15 ${NIGHT}`,
    ]);
    expect(result.skipped.count).toBe(1);
  }
});

test("assignments are taken from headings, and none is lent to the next heading", async () => {
  const { send } = await openHome();
  const expected = [
    `Ada Cedar 04-15 ${DAY}`,
    `Mei Elm 04-15 ${DAY}`,
    `Raj Cedar 04-15 ${NIGHT}`,
  ];
  const twoRowHeader = workbook({
    rows: [
      ["Date", "Cedar", "", "Elm"],
      ["", "Day", "Night", "Day"],
      [dateCell("2030-04-15"), "Ada Birch", "Raj Patel", "Mei Tan"],
    ],
    merges: ["A1:A2", "B1:C1"],
  });
  const byShift =
    "Date,Shift,Cedar,Elm\n2030-04-15,Day,Ada Birch,Mei Tan\n2030-04-15,Night,Raj Patel,";
  const sections =
    "Name,2030-04-15,2030-04-16\nCedar\nAda Birch,Day\nRaj Patel,Night\nElm\nMei Tan,Day";
  const inCells =
    "Name,2030-04-15\nAda Birch,Cedar Day\nRaj Patel,Night (Cedar)\nMei Tan,Day - Elm";
  for (const file of [twoRowHeader, byShift, sections, inCells])
    expect(shiftsIn(await send(file))).toEqual(expected);
  expect(questionsIn(await send(`${sections}\nWillow\njon1,Day`))).toEqual([
    "Willow",
  ]);
});

test("weeks under one another and sheets side by side are all read, but a hidden sheet is not", async () => {
  const { send, ids } = await openHome();
  const week = (day: number, name: string) => [
    ["Name", `2030-04-${day}`, `2030-04-${day + 1}`],
    [name, "", "Day"],
  ];
  const file = workbook(
    {
      name: "Cedar",
      rows: [...week(15, "Ada Birch"), [], ...week(22, "Raj Patel")],
    },
    { name: "Elm", rows: week(15, "Mei Tan") },
    { name: "Draft", rows: week(15, "jon1"), state: "hidden" },
    {
      name: "Key",
      rows: [
        ["D", "Day"],
        ["N", "Night"],
      ],
    }
  );
  const { reading } = await send(file);
  expect(
    reading.sheets.map((sheet) => [sheet.isRead, sheet.suggestedAssignmentId])
  ).toEqual([
    [true, ids.Cedar],
    [true, ids.Elm],
    [false, null],
    [false, null],
  ]);
  const sheets = {
    Cedar: { assignmentId: ids.Cedar },
    Elm: { assignmentId: ids.Elm },
  };
  const result = await send(file, { sheets });
  expect(shiftsIn(result)).toEqual([
    `Ada Cedar 04-16 ${DAY}`,
    `Mei Elm 04-16 ${DAY}`,
    `Raj Cedar 04-23 ${DAY}`,
  ]);
  expect(said(result.skipped)).toEqual(["The sheet “Draft” is not read."]);

  const withDraft = await send(file, {
    sheets: { ...sheets, Draft: { isRead: true, assignmentId: ids.Elm } },
  });
  expect(withDraft.reading.warnings.items).toMatchObject([
    { sheet: "Draft", row: 2, phrase: { code: "roster_row.other_sheet" } },
  ]);
});

test("headings that the site does not know become questions", async () => {
  const { send } = await openHome();
  expect(
    questionsIn(
      await send(
        "April 2030\nDay,Day,Late\n15,Ada Birch,Mei Tan\n16,Ada Birch,\n17,,Raj Patel"
      )
    )
  ).toEqual(["Late"]);
  expect(
    questionsIn(await send("Date,Early,Late\n2030-04-15,Ada Birch,Mei Tan"))
  ).toEqual(["Early", "Late"]);
  expect(
    questionsIn(await send("Date,Ada B,Raj P\n2030-04-15,Day,Night"))
  ).toEqual(["Ada B", "Raj P"]);
});

test("a grid speaks for its empty days, its days off and its people with no shift", async () => {
  const { ward, ids } = await openHome();
  const { scope } = await readRosterFile(
    { engine: ward.server.engine, caller: { siteId: ward.site.id } },
    Buffer.from(
      "Name,2030-04-15,2030-04-16,2030-04-17\nAda Birch,Day,OFF,\nMei Tan,,,"
    ),
    { assignmentId: ids.Elm }
  );
  expect(scope).toEqual({
    assignments: [
      {
        assignmentId: ids.Elm,
        dates: ["2030-04-15", "2030-04-16", "2030-04-17"],
      },
    ],
    userIds: [ids["Ada Birch"], ids["Mei Tan"]],
    daysOff: [{ userId: ids["Ada Birch"], date: "2030-04-16" }],
  });
});
