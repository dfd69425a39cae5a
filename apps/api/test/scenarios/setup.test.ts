import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { upload, workbook } from "../support/upload";
import { openWard } from "../support/ward";

const SAMPLE = readFileSync(join(__dirname, "../samples/staff.csv"), "utf8");
const UNDERSTOOD = [
  "Siobhán O'Brien · siobhan.obrien · Nurse · Lead",
  "José Núñez · jnunez · Nurse · Pharmacist",
  "Maria Santos · msantos · Administrator",
];

async function openWardWithRoles(staff = {}) {
  const ward = await openWard(staff);
  for (const name of ["Nurse", "Pharmacist"])
    await ward.admin.post("/roles", { name, iconKey: "nurse" });
  const importStaff = async (file, query = "", headers = {}) =>
    (await upload(ward.admin, `/users/import${query}`, file, headers)).body;
  return { ward, importStaff };
}

const messagesOf = ({ items }) => items.map(({ message }) => message);

test("a range adds one room for each bed, skips those that exist, and fills the whole-ward assignment", async () => {
  const ward = await openWard();
  const { id: wardId } = await ward.admin.post("/wards", { name: "Rowan" });
  const add = async (rooms, bedsEach?) =>
    (await ward.admin.post("/rooms/range", { wardId, rooms, bedsEach })).items
      .map(({ code }) => code)
      .sort();
  expect(await add("1-2, 12A", 2)).toEqual(["12A", "1A", "1B", "2A", "2B"]);
  expect(await add("12a, 13")).toEqual(["12A", "13"]);
  expect(
    (await ward.admin.list("/assignments")).find(
      ({ label }) => label === "Rowan, all rooms"
    ).roomIds
  ).toHaveLength(6);

  for (const [rooms, bedsEach, message] of [
    ["9-3", 1, "9-3 runs backwards. Put the lower room first."],
    ["12345678", 2, "12345678A is longer than 8 characters."],
    ["1-300", 2, "Add at most 500 beds at a time."],
  ]) {
    expect(
      await ward.admin.refused("POST", "/rooms/range", {
        wardId,
        rooms,
        bedsEach,
      })
    ).toMatchObject({ status: 400, fields: { rooms: message } });
  }
});

test("a staff import previews without saving, gives each new person a link, and changes nothing a second time", async () => {
  const { ward, importStaff } = await openWardWithRoles();
  const preview = await importStaff(SAMPLE);
  expect([
    preview.saved,
    preview.invitations,
    messagesOf(preview.sample),
  ]).toEqual([false, [], UNDERSTOOD]);
  expect(await ward.admin.list("/users")).toHaveLength(1);

  const key = { "Idempotency-Key": randomUUID() };
  const { invitations } = await importStaff(SAMPLE, "?save=true", key);
  const { user } = await ward.client().post("/auth/join", {
    code: invitations[0].joinCode,
    password: "her own password",
  });
  expect(user).toMatchObject({
    username: "siobhan.obrien",
    isLead: true,
    isAdmin: false,
  });
  expect(await importStaff(SAMPLE, "?save=true", key)).toMatchObject({
    added: 0,
    unchanged: 3,
    invitations: [],
  });
  expect(await ward.admin.list("/users")).toHaveLength(4);

  const renewed = (await ward.admin.post("/users/invitations")).invitations;
  expect(renewed.map(({ username }) => username)).toEqual([
    "jnunez",
    "msantos",
  ]);
  expect(
    (
      await ward.client().refused("POST", "/auth/join", {
        code: invitations[1].joinCode,
        password: "his own password",
      })
    ).code
  ).toBe("link_spent");
});

test.each([
  [
    "semicolons, a title and Windows encoding",
    Buffer.from(
      `Staff list\r\n\r\n${SAMPLE.replace(/,(?! )/g, ";").replaceAll("\n", "\r\n")}`,
      "latin1"
    ),
  ],
  [
    "a byte-order mark and other letter case",
    `\uFEFF${SAMPLE.replace("Name,Username", "NAME,USERNAME").replace("yes", "Y").replace("Nurse,", "nurse,")}`,
  ],
  [
    "a workbook",
    workbook([
      ["Full name", "Login", "Role", "Lead", "Admin"],
      ["Siobhán O'Brien", "", "Nurse", "x"],
      ["José Núñez", "jnunez", "Pharmacist; Nurse"],
      ["Maria Santos", "msantos", "", "", 1],
    ]),
  ],
])("%s gives the same staff", async (_, file) => {
  const { importStaff } = await openWardWithRoles();
  expect(messagesOf((await importStaff(file)).sample)).toEqual(UNDERSTOOD);
});

test("each bad row is named with its cause, and nothing is half-imported", async () => {
  const { ward, importStaff } = await openWardWithRoles({ ana: "away" });
  const file =
    "Name,Username,Roles,Lead\nFine Person,,,\nBo,,Wizard,\nCy,,,maybe\nDi,ADMIN,,\nFine Person,,,\n,ed,,\nAna,ana,Nurse,\n";
  const result = await importStaff(file, "?save=true");
  expect(result.problems.items).toEqual([
    {
      row: 3,
      message: "There is no role “Wizard”. Add it under Roles first.",
      phrase: { code: "staff_row.role_unknown", values: { text: "Wizard" } },
    },
    {
      row: 4,
      message: "Write yes or no under Lead, not “maybe”.",
      phrase: {
        code: "staff_row.not_yes_or_no",
        values: { title: "Lead", text: "maybe" },
      },
    },
    {
      row: 5,
      message:
        "The username ADMIN is taken. Give this person another under Username.",
      phrase: {
        code: "staff_row.username_taken",
        values: { username: "ADMIN" },
      },
    },
    {
      row: 6,
      message:
        "Row 2 also has the username fine.person. Remove one, or give each its own Username.",
      phrase: {
        code: "staff_row.username_repeated",
        values: { row: 2, username: "fine.person" },
      },
    },
    {
      row: 7,
      message: "The name is empty.",
      phrase: { code: "staff_row.name_empty", values: {} },
    },
  ]);
  expect([result.saved, messagesOf(result.skipped)]).toEqual([
    false,
    ["Ana is already here with other details, which stay."],
  ]);
  expect(await ward.admin.list("/users")).toHaveLength(2);
});

test("a name with control characters in it is refused with its row", async () => {
  const { importStaff } = await openWardWithRoles();
  const { problems } = await importStaff(
    "Name,Username\n\u001b[32mBo Chen,bo\n"
  );
  expect(problems.items).toEqual([
    {
      row: 2,
      message: "The name has a hidden character. Type it again.",
      phrase: { code: "field.name_hidden_character", values: {} },
    },
  ]);
});
