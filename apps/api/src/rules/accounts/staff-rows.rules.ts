import {
  firstProblem,
  newUserSchema,
  phrase,
  type RowNote,
} from "@nurse-call/models";
import type { Directory } from "../engine/directory";
import { foldText } from "../table/fold-text";
import { union } from "../sets";
import type { Columns, TableRow } from "../table/table.rules";

type Column = "name" | "username" | "roles" | "lead" | "admin";

export const STAFF_COLUMNS: Columns<Column> = {
  name: {
    titles: ["Name", "Full name", "Display name", "Staff name", "Staff"],
    required: true,
  },
  username: { titles: ["Username", "User name", "Login"] },
  roles: { titles: ["Roles", "Role"] },
  lead: { titles: ["Lead", "Shift lead"] },
  admin: { titles: ["Administrator", "Admin"] },
};

const YES = ["yes", "y", "true", "1", "x", "✓"];
const NO = ["no", "n", "false", "0", "-", ""];

export interface StaffLine {
  row: number;
  user: {
    username: string;
    displayName: string;
    roleIds: string[];
    isLead: boolean;
    isAdmin: boolean;
  };
}

/** "Siobhán O'Brien" becomes `siobhan.obrien`, which any keyboard can type. */
function usernameFor(name: string): string {
  const plain = foldText(name)
    .normalize("NFD")
    .replace(/(?<=\p{Script=Latin})\p{Mark}+/gu, "");
  return plain
    .normalize("NFC")
    .replace(/[^\p{Letter}\p{Mark}\p{Number} -]/gu, "")
    .trim()
    .replace(/ +/g, ".");
}

export function staffRowReader(
  directory: Directory
): (row: TableRow<Column>) => StaffLine | RowNote {
  const roleIdsByName = new Map(
    directory
      .all("roles")
      .filter(({ active }) => active)
      .map(({ id, name }) => [foldText(name), id])
  );

  return ({ row, cells }) => {
    const unclear = (["lead", "admin"] as const).find(
      (column) => !union(YES, NO).includes(foldText(cells[column]))
    );
    if (unclear)
      return {
        row,
        phrase: phrase("staff_row.not_yes_or_no", {
          title: STAFF_COLUMNS[unclear].titles[0] ?? "",
          text: cells[unclear].slice(0, 40),
        }),
      };

    // A role's own name may hold a comma.
    const roleNames = roleIdsByName.has(foldText(cells.roles))
      ? [cells.roles]
      : cells.roles.split(/[,;\n]/).filter((name) => name.trim());
    const unknown = roleNames.find(
      (name) => !roleIdsByName.has(foldText(name))
    );
    if (unknown)
      return {
        row,
        phrase: phrase("staff_row.role_unknown", {
          text: unknown.trim().slice(0, 60),
        }),
      };

    const displayName = cells.name.replace(/\s+/g, " ");
    if (displayName === "")
      return { row, phrase: phrase("staff_row.name_empty") };
    const { data, error } = newUserSchema.safeParse({
      displayName,
      username: cells.username || usernameFor(displayName),
    });
    if (!data) return { row, phrase: firstProblem(error) };
    return {
      row,
      user: {
        username: data.username,
        displayName: data.displayName,
        roleIds: union(
          roleNames.flatMap((name) => roleIdsByName.get(foldText(name)) ?? [])
        ),
        isLead: YES.includes(foldText(cells.lead)),
        isAdmin: YES.includes(foldText(cells.admin)),
      },
    };
  };
}
