import {
  MAX_STAFF_ROWS,
  phrase,
  type FileColumn,
  type StaffChoices,
  type StaffField,
} from "@nurse-call/models";
import { invalid, Refusal } from "../refusal";
import { union } from "../sets";
import { foldText } from "../table/fold-text";
import { titleKey } from "../table/table.rules";

type Field = Exclude<StaffField, "ignored">;

const HEADER_WITHIN_ROWS = 50;
const MOST_COLUMNS = 300;
const ROWS_SAMPLED = 50;
const TOTALS = /^((grand|sub) ?)?totals?\b/i;
const FULL_NAME = /^\p{Lu}[\p{L}'’.-]*,?( [\p{L}'’.-]+){1,4}$/u;

/** Of two titles for one field, the one listed first wins. */
const TITLES: Record<Field, string[]> = {
  name: [
    "Display name",
    "Full name",
    "Name",
    "Staff name",
    "Employee name",
    "Staff",
    "Staff member",
    "Employee",
    "Person",
  ],
  firstName: [
    "First name",
    "Given name",
    "Forename",
    "Forenames",
    "First names",
    "Given names",
    "First",
  ],
  lastName: ["Last name", "Surname", "Family name", "Last", "sn"],
  username: [
    "Username",
    "Login",
    "SamAccountName",
    "Logon name",
    "Login name",
    "User logon name",
    "User principal name",
  ],
  roles: ["Roles", "Role"],
  jobTitle: [
    "Job title",
    "Position",
    "Position title",
    "Job",
    "Job role",
    "Designation",
  ],
  lead: ["Lead", "Shift lead"],
  admin: ["Administrator", "Admin"],
  enabled: [
    "Enabled",
    "Account enabled",
    "Is enabled",
    "Active",
    "Is active",
    "Can sign in",
    "userAccountControl",
    "Account status",
    "Employment status",
    "Employee status",
    "Status",
  ],
  disabled: [
    "Disabled",
    "Account disabled",
    "Is disabled",
    "Block credential",
    "Blocked",
    "Suspended",
    "Deactivated",
    "Inactive",
    "Archived",
    "Terminated",
  ],
};
const FIELDS = Object.keys(TITLES) as Field[];

// Directory templates write "First Name [Required]".
const keyOf = (title: string) => titleKey(title.replace(/\[[^[\]]*\]$/, ""));

const KNOWN = new Set(Object.values(TITLES).flat().map(keyOf));

export function countStaffTitles(cells: readonly string[]): number {
  const keys = union(cells.slice(0, MOST_COLUMNS).map(keyOf));
  return keys.filter((key) => KNOWN.has(key)).length;
}

export interface StaffRow {
  row: number;
  /** Empty for a field that the file lacks. */
  cells: Record<Field, string>;
}

export interface StaffTable {
  headerRow: number;
  columns: FileColumn<StaffField>[];
  rows: StaffRow[];
}

function headerOf(grid: readonly string[][]) {
  const counts = grid.slice(0, HEADER_WITHIN_ROWS).map(countStaffTitles);
  const found = Math.max(0, ...counts);
  // A title such as "Staff" may stand above a header that has only "Name".
  const first = counts.indexOf(found);
  const isTitle = (at: number) =>
    keyOf(grid[at]?.join("") ?? "") === "staff" &&
    counts.includes(found, at + 1);
  const index = isTitle(first) ? counts.indexOf(found, first + 1) : first;
  const titles = (grid[index] ?? []).slice(0, MOST_COLUMNS);
  const keys = titles.map(keyOf);
  const hasNames = [TITLES.name, TITLES.firstName, TITLES.lastName]
    .flat()
    .some((title) => keys.includes(keyOf(title)));
  return { grid, index, found, titles, keys, hasNames };
}

function findHeader(grids: readonly string[][][]) {
  const filled = grids.filter((grid) => grid.some((row) => row.some(Boolean)));
  const [header, rival] = filled
    .map(headerOf)
    .sort((a, b) => +b.hasNames - +a.hasNames || b.found - a.found);
  if (!header) throw invalid("file", "file.empty");
  if (header.found === 0)
    throw invalid("file", "file.missing_columns", { titles: "Name" });
  if (rival?.hasNames && rival.grid.length > rival.index + 1)
    throw invalid("file", "file.several_sheets");
  return header;
}

/** Finds the header, and what each column holds: as chosen, or else by its title or its cells. */
export function staffTable(
  grids: readonly string[][][],
  chosen: StaffChoices["columns"] = {},
  roleNames: readonly string[] = []
): StaffTable {
  const roles = new Set(roleNames.map(foldText));
  const isRole = (text: string) => roles.has(foldText(text));
  const { grid, index, titles, keys, hasNames } = findHeader(grids);
  const body = grid
    .map((cells, at) => ({ row: at + 1, cells }))
    .filter(({ row, cells }) => row > index + 1 && cells.some(Boolean));
  if (body.length > MAX_STAFF_ROWS)
    throw new Refusal(
      413,
      "too_large",
      phrase("file.too_many_people", { count: MAX_STAFF_ROWS })
    );
  const sampled = body.slice(0, ROWS_SAMPLED);
  const width = Math.max(titles.length, ...sampled.map((r) => r.cells.length));
  const all = Array.from(
    { length: Math.min(width, MOST_COLUMNS) },
    (_, at) => ({
      at,
      key: String(at + 1),
      texts: sampled.map(({ cells }) => cells[at] ?? "").filter(Boolean),
    })
  ).filter(({ at, texts }) => titles[at] || texts.length > 0);

  const places = new Map<StaffField, number>();
  for (const { at, key } of all) if (chosen[key]) places.set(chosen[key], at);
  const free = () =>
    all.filter(
      ({ at, key }) => !chosen[key] && ![...places.values()].includes(at)
    );
  for (const field of FIELDS.filter((one) => !places.has(one))) {
    const [column, twin] =
      TITLES[field]
        .map((title) => free().filter(({ at }) => keys[at] === keyOf(title)))
        .find((titled) => titled.length > 0) ?? [];
    if (column && twin)
      throw invalid("file", "file.repeated_column", {
        row: index + 1,
        title: titles[column.at] ?? "",
      });
    if (column) places.set(field, column.at);
  }
  const guess = (field: Field, fits: (texts: string[]) => boolean) => {
    const [column, rival] = free().filter(
      ({ texts }) => texts[0] && fits(texts)
    );
    if (column && !rival && !places.has(field)) places.set(field, column.at);
  };
  if (!places.has("roles"))
    guess(
      "jobTitle",
      (texts) => texts.filter(isRole).length > texts.length / 2
    );
  if (!hasNames)
    guess(
      "name",
      (texts) =>
        texts.every((text) => FULL_NAME.test(text)) &&
        union(texts).length === texts.length
    );

  const read = FIELDS.map((field) => [field, places.get(field) ?? -1] as const);
  return {
    headerRow: index + 1,
    columns: all.map(({ at, key, texts }) => ({
      key,
      title: titles[at]?.slice(0, 60) || key,
      examples: union(texts.map((text) => text.slice(0, 60))).slice(0, 3),
      field: read.find(([, place]) => place === at)?.[0] ?? "ignored",
    })),
    rows: body
      .filter(
        ({ cells }) =>
          read.some(([, at]) => cells[at]) &&
          !TOTALS.test(cells.find(Boolean) ?? "") &&
          // A long table may repeat its header on each page.
          read.some(([, at]) => (cells[at] ?? "") !== (titles[at] ?? ""))
      )
      .map(({ row, cells }) => ({
        row,
        cells: Object.fromEntries(
          read.map(([field, at]) => [field, cells[at] ?? ""])
        ) as StaffRow["cells"],
      })),
  };
}
