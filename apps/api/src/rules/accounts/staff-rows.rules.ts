import {
  firstProblem,
  newUserSchema,
  phrase,
  type Phrase,
} from "@nurse-call/models";
import type { Directory } from "../engine/directory";
import { union } from "../sets";
import { foldText } from "../table/fold-text";
import { nameInOrder } from "../table/name-matcher";
import type { StaffRow, StaffTable } from "./staff-columns.rules";

type Cells = StaffRow["cells"];

const YES = /^(yes|y|true|1|x|✓)$/;
const NO = /^(no|n|false|0|-|)$/;
const WORKING =
  /^(active|enabled|current|employed|(on )?leave|(full|part)[ -]?time|permanent|temporary|casual|bank|agency)\b/;
const GONE =
  /^(inactive|not active|disabled|deactivated|suspended|blocked|archived|deleted|terminated|left|leaver|former|resigned|retired)\b/;
const LETTERS_AFTER_NAME =
  /, *(jr|sr|ii|iii|rn|rgn|rmn|en|lpn|cna|hca|np|md|phd)\.?$/i;
/** The bit of Active Directory's userAccountControl. */
const ACCOUNT_DISABLED = 2;

export interface StaffLine {
  row: number;
  user: {
    username: string;
    displayName: string;
    roleIds: string[];
    isLead: boolean;
    isAdmin: boolean;
  };
  /** Otherwise it was made from the name. */
  hasOwnUsername: boolean;
  isDisabled: boolean;
  faults: Phrase[];
  /** A job title that is none of the site's roles. */
  otherTitle?: string;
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

/** Beside a column for one half of a name, "Name" may be the other half or the whole. */
function nameIn({ name, firstName, lastName }: Cells): string {
  const whole =
    name.includes(",") && !LETTERS_AFTER_NAME.test(name)
      ? nameInOrder(name)
      : name;
  const has = (half: string) =>
    whole.includes(" ") &&
    ` ${foldText(whole)} `.includes(` ${foldText(half)} `);
  if (firstName && lastName)
    return whole.includes(" ") && (has(firstName) || has(lastName))
      ? whole
      : `${firstName} ${lastName}`;
  if (lastName && !has(lastName)) return `${whole} ${lastName}`;
  if (firstName && !has(firstName)) return `${firstName} ${whole}`;
  return whole;
}

/** Undefined where the cell does not say. */
function isEnabled(text: string): boolean | undefined {
  const word = foldText(text);
  if (/^\d{3,}$/.test(word)) return (Number(word) & ACCOUNT_DISABLED) === 0;
  if (YES.test(word) || WORKING.test(word)) return true;
  if (word !== "" && (NO.test(word) || GONE.test(word))) return false;
  return undefined;
}

function roleFinder(
  directory: Directory
): (name: string) => string | undefined {
  const ids = new Map(
    directory
      .all("roles")
      .filter(({ active }) => active)
      .map(({ id, name }) => [foldText(name), id])
  );
  return (name) => ids.get(foldText(name));
}

export function staffRowReader(
  directory: Directory,
  { columns, rows }: StaffTable
): (row: StaffRow) => StaffLine {
  const roleIdOf = roleFinder(directory);
  // A role's own name may hold a comma.
  const roleNamesIn = (text: string) =>
    roleIdOf(text) ? [text] : text.split(/[,;\n]/).filter((one) => one.trim());
  const saysWhoIsEnabled = rows.some(({ cells }) => cells.enabled !== "");

  return ({ row, cells }) => {
    const faults: Phrase[] = [];
    const unclear = (field: keyof Cells) =>
      faults.push(
        phrase("staff_row.not_yes_or_no", {
          title: columns.find((one) => one.field === field)?.title ?? "",
          text: cells[field].slice(0, 40),
        })
      );
    const isTicked = (field: keyof Cells) => {
      const word = foldText(cells[field]);
      if (!YES.test(word) && !NO.test(word)) unclear(field);
      return YES.test(word);
    };

    const enabled = saysWhoIsEnabled ? isEnabled(cells.enabled) : true;
    if (enabled === undefined) unclear("enabled");
    const isDisabled = isTicked("disabled") || enabled === false;
    const isLead = isTicked("lead");
    const isAdmin = isTicked("admin");

    const roleNames = roleNamesIn(cells.roles);
    for (const name of roleNames.filter((one) => !roleIdOf(one)))
      faults.push(
        phrase("staff_row.role_unknown", { text: name.trim().slice(0, 60) })
      );
    // Roles decide who is alerted, so a job title never adds to those that a row names.
    const titles = roleNames.length > 0 ? [] : roleNamesIn(cells.jobTitle);

    const displayName = nameIn(cells).replace(/\s+/g, " ").trim();
    const names = {
      displayName,
      username: cells.username || usernameFor(displayName),
    };
    const { error } = newUserSchema.safeParse(names);
    if (displayName === "") faults.push(phrase("staff_row.name_empty"));
    else if (error) faults.push(firstProblem(error));

    return {
      row,
      user: {
        ...names,
        roleIds: union(
          [...roleNames, ...titles].flatMap((name) => roleIdOf(name) ?? [])
        ),
        isLead,
        isAdmin,
      },
      hasOwnUsername: cells.username !== "",
      isDisabled,
      faults,
      otherTitle: titles
        .find((name) => !roleIdOf(name))
        ?.trim()
        .slice(0, 60),
    };
  };
}
