import { zipSync } from "fflate";
import iconv from "iconv-lite";
import {
  countStaffTitles,
  staffTable,
} from "../../src/rules/accounts/staff-columns.rules";
import { readGrids } from "../../src/services/table/grids";
import { workbook } from "../support/upload";

async function read(file: string | Uint8Array) {
  const grids = await readGrids(Buffer.from(file), countStaffTitles);
  return staffTable(grids).rows.map(
    ({ row, cells }) => `${row} ${cells.name}|${cells.roles}`
  );
}

const NAMES = [
  "José Muñoz",
  "Søren Ångström",
  "Zoë O’Brien",
  "Renée",
  "Françoise Lefèvre",
  "Jürgen Weiß",
  "Ana",
];

describe.each(["utf8", "windows-1252", "utf16"])("in %s", (encoding) => {
  test.each(NAMES)("%s keeps its letters", async (name) => {
    expect(
      await read(iconv.encode(`Name;Ward\r\n${name};A\r\n`, encoding))
    ).toEqual([`2 ${name}|`]);
  });
});

test.each([
  ["a byte-order mark", "\uFEFFName,Role\nAna,A", ["2 Ana|A"]],
  [
    "tabs and old line ends",
    "Role (if any)\tFULL  NAME *\rA\t Ana ",
    ["2 Ana|A"],
  ],
  [
    "a title full of commas",
    "Staff, by ward, 2027\n\nName;Role\nAna, RN;A",
    ["4 Ana, RN|A"],
  ],
  [
    "a repeated header and empty rows",
    "Name,Role\nAna,A\n,\nName,Role\nBen\n\n",
    ["2 Ana|A", "5 Ben|"],
  ],
  [
    "a quoted line break",
    'Name,Note\nAna,"two\nlines"\nBen,',
    ["2 Ana|", "3 Ben|"],
  ],
])("a file with %s is read", async (_what, file, rows) => {
  expect(await read(file)).toEqual(rows);
});

test.each([
  ["nothing", "", "empty"],
  ["no header", "Ana,A", "needs these columns too: Name"],
  ["one column twice", "Name,name\nAna,Ben", "two columns called Name"],
  ["an open quote", 'Name\nAna\n"Ben\nCal', "Row 3 has a quotation mark"],
  [
    "two tables",
    workbook([["Name"], ["Ana"]], [["Name"], ["Ben"]]),
    "More than one sheet",
  ],
  ["half a workbook", workbook([["Name"]]).slice(0, 200), "could not be read"],
  [
    "another kind of archive",
    zipSync({ "a.txt": new Uint8Array(4) }),
    "could not be read",
  ],
  [
    "an old workbook's bytes",
    Buffer.from("d0cf11e0a1b11ae10000000000000000", "hex"),
    "could not be read",
  ],
])("a file with %s is refused", async (_what, file, reason) => {
  await expect(read(file)).rejects.toThrow(reason);
});
