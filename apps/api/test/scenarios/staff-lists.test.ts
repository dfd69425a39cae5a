import { upload } from "../support/upload";
import { openWard } from "../support/ward";

async function openSite() {
  const ward = await openWard();
  for (const name of ["Nurse", "Carer"])
    await ward.admin.post("/roles", { name, iconKey: "nurse" });
  await ward.addPerson("ana", "away", { displayName: "Ana Silva" });
  const send = async (file, query = "", choices?) =>
    (await upload(ward.admin, `/users/import${query}`, file, {}, choices)).body;
  return { ward, send };
}

const said = ({ items }) => items.map(({ message }) => message);
const ignoredIn = ({ columns }) =>
  columns.filter(({ field }) => field === "ignored").map(({ title }) => title);

test("a name is read whole however its columns hold it, and ignored columns are named", async () => {
  const { send } = await openSite();
  for (const [file, ignored] of [
    ["Name,Surname,Role\nUna,Brook,Nurse", []],
    ["First name,Name,Role\nUna,Brook,Nurse", []],
    ["Name,Last name,Role\nUna Brook,Brook,Nurse", []],
    ['Name,Job Title\n"Brook, Mrs. Una",Nurse', []],
    [
      "Payroll,First Name,Last Name,Email,Job Title\n007,Una,Brook,u@example.org,Nurse",
      ["Payroll", "Email"],
    ],
    ["Colleague,Grade,Lead\nUna Brook,Nurse,no", []],
    ["Staff\n\nName,Grade\nUna Brook,Nurse\nTotal: 1", []],
  ]) {
    const result = await send(file);
    expect([file, said(result.sample), ignoredIn(result)]).toEqual([
      file,
      ["Una Brook · una.brook · Nurse"],
      ignored,
    ]);
  }
});

test("a directory export keeps its usernames, and a disabled account gets no way in", async () => {
  const { send } = await openSite();
  const result = await send(
    `#TYPE ADUser
"DistinguishedName","Enabled","GivenName","Name","SamAccountName","Surname","UserPrincipalName"
"CN=Una Brook,OU=Wards","True","Una","Una Brook","ubrook","Brook","ubrook@example.org"
"CN=Rex Holt,OU=Gone","False","Rex","Rex Holt","rholt","Holt","rholt@example.org"
"CN=Ana Silva,OU=Gone","False","Ana","Ana Silva","asilva","Silva","asilva@example.org"`,
    "?save=true"
  );
  expect(result.invitations.map(({ username }) => username)).toEqual([
    "ubrook",
  ]);
  expect(said(result.skipped)[0]).toBe(
    "Rex Holt is disabled in the file, and gets no account."
  );
  expect(said(result.warnings)).toEqual([
    expect.stringContaining("but ana can still sign in here"),
  ]);

  for (const [title, yes, no] of [
    ["Status", "Active", "Terminated"],
    ["Account disabled", "", "TRUE"],
    ["userAccountControl", "512", "514"],
  ])
    expect(
      said((await send(`Name,${title}\nJo Park,${yes}\nRex Holt,${no}`)).sample)
    ).toEqual(["Jo Park · jo.park"]);
  expect(
    (await send("Name,Enabled\nJo Park,True\nRex Holt,\nIda Wu,?")).problems
  ).toMatchObject({ items: [{ row: 3 }, { row: 4 }] });
});

test("someone who is here gets no second account, unless the administrator says that it is another person", async () => {
  const { ward, send } = await openSite();
  for (const row of [
    "Ana Silva,",
    '"SILVA, Ana",',
    "Ána Maria Silva,",
    "Silva Ana,",
    "Ana Silva,asilva",
  ])
    expect([
      row,
      await send(`Name,Username\n${row}`, "?save=true"),
    ]).toMatchObject([
      row,
      { added: 0, namesakes: [{ row: 2, member: { username: "ana" } }] },
    ]);
  expect(await ward.admin.list("/users")).toHaveLength(2);

  expect(
    await send("Name,Username\nAna Silva,ana\nAna Silva,ana2")
  ).toMatchObject({ added: 1, unchanged: 1, namesakes: [] });
  const other = await send("Name\nAna Silva", "?save=true", {
    otherPeople: [2],
  });
  expect(other.invitations).toMatchObject([{ username: "ana.silva" }]);
});

test("someone who was deactivated here is not let back in by a list", async () => {
  const { ward, send } = await openSite();
  await ward.admin.patch(`/users/${ward.people.ana.id}`, { active: false });
  const result = await send('Name\n"Silva, Ana"', "?save=true");
  expect([result.invitations, said(result.skipped)]).toEqual([
    [],
    ["Ana Silva is here but cannot sign in, and stays so."],
  ]);
});

test("every fault of a row is named, a job title that is no role stops nothing, and a column can be corrected", async () => {
  const { send } = await openSite();
  const faulty = await send("Name,Roles,Lead\n,Wizard;Elf,maybe");
  expect(faulty.problems.count).toBe(4);

  const titled = await send("Name,Job title\nJo Park,Chef");
  expect([titled.added, said(titled.warnings)]).toEqual([
    1,
    ["There is no role “Chef”, so Jo Park is added without it."],
  ]);

  const file = "Who,Manager,Role\nJo Park,Ida Wu,Carer";
  expect(said((await send(file)).problems)).toEqual([
    "No column holds the names. Choose the one that does.",
  ]);
  expect(
    said((await send(file, "", { columns: { 1: "name" } })).sample)
  ).toEqual(["Jo Park · jo.park · Carer"]);
});
