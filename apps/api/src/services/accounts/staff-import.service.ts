import {
  firstNotes,
  inEnglish,
  MAX_STAFF_ROWS,
  phrase,
  type Phrase,
  type RowNote,
  type staffImportResultSchema,
} from "@nurse-call/models";
import type { z } from "zod";
import { mapInSlices } from "../../lib/pacing";
import { allUsernameKeys } from "../../repositories/setup.repository";
import {
  usernameKey,
  type Directory,
  type UserRecord,
} from "../../rules/engine/directory";
import { foldText } from "../../rules/table/fold-text";
import { invalid, Refusal } from "../../rules/refusal";
import {
  STAFF_COLUMNS,
  staffRowReader,
  type StaffLine,
} from "../../rules/accounts/staff-rows.rules";
import { read, type Context } from "../engine/context";
import { inviteMany } from "../directory/setup.service";
import { readTable } from "../table/table.service";
import { addUser } from "./user.service";

type Person = StaffLine["user"];

function describe(
  { displayName, username, roleIds, isLead, isAdmin }: Person,
  directory: Directory
): Phrase {
  const roles = roleIds.map((id) => directory.get("roles", id)?.name).sort();
  const person = [displayName, username, ...roles].filter(Boolean).join(" · ");
  return phrase(
    `staff_row.added${isLead ? "_lead" : ""}${isAdmin ? "_admin" : ""}`,
    { person }
  );
}

/** Sorts the rows into new people, those already here, and those that cannot be saved. */
function judge(
  lines: (StaffLine | RowNote)[],
  directory: Directory,
  takenKeys: Set<string>
) {
  const members = new Map<string, UserRecord>(
    directory.all("users").map((user) => [user.usernameKey, user])
  );
  const earlierRows = new Map<string, number>();
  const verdict = {
    added: [] as StaffLine[],
    unchanged: 0,
    problems: [] as RowNote[],
    skipped: [] as RowNote[],
  };
  for (const line of lines) {
    if ("phrase" in line) {
      verdict.problems.push(line);
      continue;
    }
    const { row, user } = line;
    const key = usernameKey(user.username);
    const member = members.get(key);
    const isSamePerson =
      member && foldText(member.displayName) === foldText(user.displayName);
    const earlierRow = earlierRows.get(key);
    if (earlierRow !== undefined) {
      verdict.problems.push({
        row,
        phrase: phrase("staff_row.username_repeated", {
          row: earlierRow,
          username: user.username,
        }),
      });
    } else if (isSamePerson) {
      const isAlike =
        member.active &&
        foldText(inEnglish(describe(member, directory))) ===
          foldText(inEnglish(describe(user, directory)));
      if (isAlike) verdict.unchanged += 1;
      else
        verdict.skipped.push({
          row,
          phrase: phrase("staff_row.other_details", {
            name: member.displayName,
          }),
        });
    } else if (takenKeys.has(key)) {
      verdict.problems.push({
        row,
        phrase: phrase("staff_row.username_taken", { username: user.username }),
      });
    } else {
      verdict.added.push(line);
    }
    earlierRows.set(key, row);
  }
  return verdict;
}

/** Checks a whole file, and with `save` and no problem in it, adds the people who are new. */
export async function importStaff(
  context: Context,
  file: Uint8Array,
  save: boolean
): Promise<z.input<typeof staffImportResultSchema>> {
  const rows = await readTable(file, STAFF_COLUMNS);
  if (rows.length === 0) throw invalid("file", "file.no_rows");
  if (rows.length > MAX_STAFF_ROWS)
    throw new Refusal(
      413,
      "too_large",
      phrase("file.too_many_people", { count: MAX_STAFF_ROWS })
    );
  const {
    db,
    world: { directory },
  } = await read(context);
  const lines = await mapInSlices(rows, staffRowReader(directory));
  const { added, unchanged, problems, skipped } = judge(
    lines,
    directory,
    new Set(await allUsernameKeys(db))
  );

  const saved = save && problems.length === 0;
  return {
    saved,
    added: added.length,
    unchanged,
    problems: firstNotes(problems, (note) => note.phrase),
    skipped: firstNotes(skipped, (note) => note.phrase),
    sample: firstNotes(added, ({ user }) => describe(user, directory)),
    invitations: saved
      ? await inviteMany(context, "staff_imported", added, (tx, { user }) =>
          addUser(tx, user)
        )
      : [],
  };
}
