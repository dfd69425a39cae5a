import {
  firstNotes,
  phrase,
  type Phrase,
  type RowNote,
  type StaffChoices,
  type staffImportResultSchema,
} from "@nurse-call/models";
import type { z } from "zod";
import { mapInSlices } from "../../lib/pacing";
import { allUsernameKeys } from "../../repositories/setup.repository";
import type {
  StaffRow,
  StaffTable,
} from "../../rules/accounts/staff-columns.rules";
import {
  staffRowReader,
  type StaffLine,
} from "../../rules/accounts/staff-rows.rules";
import { staffJudge } from "../../rules/accounts/staff-verdict.rules";
import type { Directory } from "../../rules/engine/directory";
import { invalid } from "../../rules/refusal";
import { inviteMany } from "../directory/setup.service";
import { read, type Context } from "../engine/context";
import { readOnThread } from "../table/table.service";
import type { StaffListJob } from "./staff-list.worker";
import { addUser } from "./user.service";

const MOST_NAMESAKES = 200;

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

const worded = (notes: RowNote[]) => firstNotes(notes, (note) => note.phrase);

/** Checks a whole file, and with `save` and no problem in it, adds the people who are new. */
export async function importStaff(
  context: Context,
  { file, choices }: { file: Uint8Array; choices: StaffChoices },
  save: boolean
): Promise<z.input<typeof staffImportResultSchema>> {
  const {
    db,
    world: { directory },
  } = await read(context);
  const { rows, summary } = await readOnThread<
    StaffRow,
    Omit<StaffTable, "rows">
  >(new URL("./staff-list.worker.ts", import.meta.url), {
    bytes: file,
    chosen: choices.columns,
    roleNames: directory.all("roles").map(({ name }) => name),
  } satisfies StaffListJob);
  const { columns, headerRow } = summary;
  const hasNames = columns.some(({ field }) =>
    ["name", "firstName", "lastName"].includes(field)
  );
  if (hasNames && rows.length === 0) throw invalid("file", "file.no_rows");

  const lines = hasNames
    ? await mapInSlices(rows, staffRowReader(directory, { ...summary, rows }))
    : [];
  const { verdict, judge } = staffJudge(lines, {
    members: directory.all("users"),
    takenKeys: new Set(await allUsernameKeys(db)),
    otherPeople: new Set(choices.otherPeople),
  });
  await mapInSlices(lines, judge);
  const { added, unchanged, problems, skipped, warnings, namesakes } = verdict;
  if (!hasNames)
    problems.push({
      row: headerRow,
      phrase: phrase("staff_row.no_name_column"),
    });

  const saved = save && problems.length === 0;
  return {
    saved,
    added: added.length,
    unchanged,
    columns,
    namesakes: namesakes.slice(0, MOST_NAMESAKES),
    problems: worded(problems),
    skipped: worded(skipped),
    warnings: worded(warnings),
    sample: firstNotes(added, ({ user }) => describe(user, directory)),
    invitations: saved
      ? await inviteMany(context, "staff_imported", added, (tx, { user }) =>
          addUser(tx, user)
        )
      : [],
  };
}
