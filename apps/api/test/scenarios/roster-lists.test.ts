import {
  fieldsIn,
  openHome,
  questionsIn,
  said,
  shiftsIn,
} from "../support/roster-files";
import { dateCell, timeCell, workbook } from "../support/upload";

const TIMED = "Date,Name,Assignment,Start,End";
const rowsOf = (...lines: string[]) => lines.map((line) => line.split(","));

test("a rostering product's export is read, without its open shifts and time off", async () => {
  const { send } = await openHome();
  const twoNameColumns =
    await send(`First Name,Last Name,Email,Start Date,Start Time,End Date,End Time,Location,Area,Published,Open
Ada,Birch,ab@example.org,2030-04-15,07:00:00,2030-04-15,15:30:00,Hill House,Cedar,Yes,No
,,,2030-04-15,21:00:00,2030-04-16,07:30:00,Hill House,Cedar,Yes,Yes`);
  expect(shiftsIn(twoNameColumns)).toEqual(["Ada Cedar 04-15 07:00–15:30"]);
  expect(fieldsIn(twoNameColumns)).toMatchObject({
    Area: "assignment",
    Location: "ignored",
    Published: "ignored",
  });
  const open = "An open shift on 2030-04-15. Nobody is rostered for it.";
  expect(said(twoNameColumns.skipped)).toEqual([open]);

  const nameless = await send(
    `${TIMED}\n2030-04-15,,Elm,21:00,07:30\n2030-04-15,Mei Tan,Elm,07:00,15:30\n2030-04-16,Mei Tan,Annual leave\nTotal: 3`
  );
  expect(shiftsIn(nameless)).toEqual(["Mei Elm 04-15 07:00–15:30"]);
  expect(said(nameless.skipped)).toEqual([
    open,
    "“Total: 3” is not a shift.",
    "Mei Tan is off on 2030-04-16 (Annual leave).",
  ]);

  const lostNames = `${TIMED}\n2030-04-15,,Elm,21:00,07:30\n2030-04-16,,Elm,21:00,07:30`;
  expect(said((await send(lostNames)).problems)).toEqual([
    expect.stringContaining("No column holds the person"),
  ]);

  const times = "Start Date,Start Time,End Date,End Time";
  const twoSheets = await send(
    workbook(
      {
        name: "Shifts",
        rows: rowsOf(
          `Member,Group,${times},Theme Color`,
          "Ada Birch,Cedar,4/15/2030,07:00,4/15/2030,15:30,Blue",
          "Raj Patel,Cedar,4/15/2030,21:00,4/16/2030,07:30,Blue"
        ),
      },
      {
        name: "Time Off",
        rows: rowsOf(
          `Member,${times},Time Off Reason`,
          "Mei Tan,4/15/2030,00:00,4/17/2030,00:00,Holiday"
        ),
      }
    )
  );
  expect(shiftsIn(twoSheets)).toEqual([
    "Ada Cedar 04-15 07:00–15:30",
    "Raj Cedar 04-15 21:00–07:30",
  ]);
  expect(said(twoSheets.skipped)).toEqual([
    "The sheet “Time Off” is not read.",
  ]);
});

test("times are read with their dates, as numbers, and on the right day of a night", async () => {
  const { send } = await openHome();
  expect(
    shiftsIn(
      await send(`Username,Assignment,From,To
ada1,Elm,2030-04-15T08:00,2030-04-15T16:00
raj1,Elm,15/04/2030 9:00 PM,16/04/2030 7:00 AM
mei1,Elm,2030-04-15T23:30:00Z,2030-04-16T06:00:00Z`)
    )
  ).toEqual([
    "Ada Elm 04-15 08:00–16:00",
    "Mei Elm 04-16 00:30–07:00",
    "Raj Elm 04-15 21:00–07:00",
  ]);

  const row = (name: string, ...times) => [
    dateCell("2030-04-15"),
    name,
    "Elm",
    ...times,
  ];
  const dotted = workbook([
    TIMED.split(","),
    row("ada1", 7.3, 14.3),
    row("jon1", 8, 20),
    row("mei1", 730, 1430),
    row("raj1", 16.45, 0.3),
    row("lee", timeCell(7.3 * 24), 12.5),
  ]);
  expect(shiftsIn(await send(dotted))).toEqual([
    "Ada Elm 04-15 07:30–14:30",
    "Jon Elm 04-15 08:00–20:00",
    "Lee Elm 04-15 07:30–12:50",
    "Mei Elm 04-15 07:30–14:30",
    "Raj Elm 04-15 16:45–00:30",
  ]);
  expect(
    said(
      (await send(workbook([TIMED.split(","), row("ada1", 7.5, 15)]))).problems
    )
  ).toEqual([expect.stringContaining("“7.5” is not a time")]);

  expect(
    shiftsIn(
      await send(
        "Date,Name,Assignment,Shift,Start\n2030-04-15,ada1,Elm,Night,00:30"
      )
    )
  ).toEqual(["Ada Elm 04-16 00:30–07:30"]);
});

test("an end date gives a shift its whole length, or is named", async () => {
  const { ward, send, save } = await openHome();
  const header =
    "Person,Assignment,Start Date,Start Time,End Date,End Time,Shift";
  const long = await save(
    `${header}\nada1,Float,2030-04-19,17:00,2030-04-22,08:00\nraj1,Elm,2030-04-15,08:00,2030-04-16,09:00`
  );
  expect(said(long.reading.warnings)).toEqual([
    "This shift lasts 63 hours.",
    "This shift lasts 25 hours.",
  ]);
  const week = await ward.admin.list("/roster?from=2030-04-15&days=7");
  expect(week.map(({ endsAt }) => endsAt).sort()).toEqual([
    "2030-04-16T08:00:00.000Z",
    "2030-04-22T07:00:00.000Z",
  ]);

  const wrong = await send(`${header}
mei1,Elm,2030-04-15,08:00,2030-04-14,16:00
mei1,Elm,2030-04-15,08:00,2030-04-15,03:00
mei1,Elm,2030-04-15,08:00,2031-04-15,16:00
mei1,Elm,2030-04-15,,2030-04-19,,Day`);
  expect(wrong.problems.items.map(({ phrase }) => phrase.code)).toEqual(
    ["early", "early", "late", "no_time"].map(
      (why) => `roster_row.end_date.${why}`
    )
  );
});

test("hours that may be on a 12-hour clock are a question, and those on a 24-hour clock are not", async () => {
  const { send } = await openHome();
  const file = `${TIMED}\n15/04/2030,ada1,Elm,7:00,3:00\n15/04/2030,raj1,Elm,9:00,5:00\n15/04/2030,mei1,Elm,08:00,08:00\n15/04/2030,jon1,Elm,2-10`;
  const asked = await send(file);
  expect(questionsIn(asked)).toEqual(["7:00–3:00", "9:00–5:00", "2–10"]);
  const answers = asked.reading.matches.map(({ kind, text, suggestions }) => ({
    kind,
    text,
    meaning: suggestions[0],
  }));
  const answered = await send(file, { answers });
  expect(shiftsIn(answered)).toEqual([
    "Ada Elm 04-15 07:00–15:00",
    "Jon Elm 04-15 14:00–22:00",
    "Mei Elm 04-15 08:00–08:00",
    "Raj Elm 04-15 09:00–17:00",
  ]);
  expect(said(answered.reading.warnings)).toEqual([
    "This shift lasts 24 hours.",
  ]);
  const onShifts =
    "Date,Name,Assignment,Shift,Start,End\n2030-04-15,ada1,Elm,Evening,3:00,9:30\n2030-04-15,raj1,Elm,Day,7:30,11:30";
  expect(questionsIn(await send(onShifts))).toEqual(["Evening 3:00–9:30"]);
});

test("a list may have codes, hours and leave under Shift, and merged cells", async () => {
  const { send, codes } = await openHome();
  const coded = `Date,Name,Assignment,Shift\n${["ada1,Elm,D", "raj1,Elm,N", "mei1,Elm,AL", "jon1,Elm,07:00-19:30"].map((row) => `15/04/2030,${row}`).join("\n")}`;
  expect(questionsIn(await send(coded))).toEqual(["D", "N"]);
  const both = ["Ada Elm 04-15 07:00–15:30", "Raj Elm 04-15 21:00–07:30"];
  expect(shiftsIn(await send(coded, { answers: codes }))).toEqual([
    both[0],
    "Jon Elm 04-15 07:00–19:30",
    both[1],
  ]);

  const rows = [
    ["Date", "Shift", "Assignment", "Name"],
    [dateCell("2030-04-15"), "Day", "Elm", "ada1"],
    ["", "Night", "Elm", "raj1"],
  ];
  expect(shiftsIn(await send(workbook({ rows, merges: ["A2:A3"] })))).toEqual(
    both
  );
  expect(said((await send(workbook(rows))).problems)).toEqual([
    "The date is missing.",
  ]);
});

test("a name is found however it is ordered, but one that is only alike is asked about", async () => {
  const { ward, send, save, ids, answer, addPerson } = await openHome();
  const list = (day: number, ...names: string[]) =>
    [
      "Date,Employee,Assignment,Shift",
      ...names.map((name) => `${day}-Apr-2030,"${name}",Elm,Day`),
    ].join("\n");
  expect(
    shiftsIn(
      await send(
        list(15, "Birch, Ada", "PATEL, Mr. Raj", "mei1", "Jon Ødegard")
      )
    )
  ).toHaveLength(4);

  const unclear = ["A. Birch", "Rajesh Patel", "Agency"];
  const asked = await send(list(15, ...unclear));
  expect(asked.added).toBe(0);
  expect(
    asked.reading.matches.map(({ suggestions }) => suggestions[0]?.id)
  ).toEqual([ids["Ada Birch"], ids["Raj Patel"], undefined]);
  await save(list(15, ...unclear), {
    answers: [
      answer("person", "A. Birch", "Ada Birch"),
      answer("person", "Rajesh Patel", "Raj Patel"),
      answer("person", "Agency"),
    ],
  });
  expect(shiftsIn(await send(list(16, ...unclear)))).toHaveLength(2);
  await ward.admin.patch(`/users/${ids["Raj Patel"]}`, { active: false });
  expect(questionsIn(await send(list(16, ...unclear)))).toEqual([
    "Rajesh Patel",
  ]);

  await addPerson("Mei Tan", "mei2");
  expect(
    await save(list(17, "Mei Tan"), {
      answers: [answer("person", "Mei Tan", "Mei Tan")],
    })
  ).toMatchObject({ saved: true });
  expect(questionsIn(await send(list(18, "Mei Tan")))).toEqual(["Mei Tan"]);
  expect(
    await send(
      "Date,Name,Username,Assignment,Shift\n2030-04-17,Mei Tan,mei2,Elm,Day"
    )
  ).toMatchObject({ unchanged: 1 });
});

test("columns are guessed from their cells, and the lead's correction is remembered", async () => {
  const { send, save } = await openHome();
  const file = (day: number) =>
    `Datum;Vertretung;Wer;Bereich;Von;Bis;Status\n${day}.04.2030;Raj Patel;Ada Birch;Cedar;07:00;15:00;Cancelled`;
  const guessed = await send(file(15));
  expect(Object.values(fieldsIn(guessed))).toEqual([
    "date",
    "ignored",
    "ignored",
    "assignment",
    "start",
    "end",
    "ignored",
  ]);
  expect(said(guessed.problems)).toEqual([
    expect.stringContaining("No column holds the person"),
  ]);

  const corrected = await save(file(15), { columns: { wer: "person" } });
  expect(said(corrected.reading.warnings)).toEqual([
    expect.stringContaining("also says “Cancelled”"),
  ]);
  expect(shiftsIn(await send(file(16)))).toEqual([
    "Ada Cedar 04-16 07:00–15:00",
  ]);
  expect(shiftsIn(await send("2030-04-17,Mei Tan,Elm,Night"))).toEqual([
    "Mei Elm 04-17 21:00–07:30",
  ]);

  const twice = "Date,Name,Name,Assignment,Shift\n2030-04-18,ada1,raj1,Elm,Day";
  expect(said((await send(twice)).problems)).toEqual([
    expect.stringContaining("the same as “Name”"),
  ]);
  expect(
    shiftsIn(await send(twice, { columns: { "name#C": "person" } }))
  ).toEqual(["Raj Elm 04-18 07:00–15:30"]);
});

test("every fault in a row is named, and choices that make no sense are refused", async () => {
  const { send } = await openHome();
  const file = `${TIMED}\n2030-02-30,Nobody Known,Attic,25:00,late`;
  const { problems, reading } = await send(file);
  const codes = (notes) =>
    notes.items.map(({ phrase }) => phrase.code.replace("roster_row.", ""));
  const inFile = ["date.unreadable", "start.unreadable", "end.unreadable"];
  expect(codes(problems)).toEqual([
    ...inFile,
    "person.unknown",
    "assignment.unknown",
  ]);
  expect(codes(reading.faults)).toEqual(inFile);
  expect((await send(file, { month: "soon" })).error.code).toBe("invalid");
});
