import type { MatchAnswer, RosterChoices } from "@nurse-call/models";
import { mapInSlices } from "../../lib/pacing";
import {
  rememberedMatches,
  saveMatches,
} from "../../repositories/roster-match.repository";
import type { Directory } from "../../rules/engine/directory";
import { invalid } from "../../rules/refusal";
import { Matches } from "../../rules/roster/reading/matches";
import { RosterReader } from "../../rules/roster/reading/roster-reader";
import type {
  FileSummary,
  SheetSlot,
} from "../../rules/roster/reading/roster-sheets";
import type { SiteNames } from "../../rules/roster/reading/roster-words";
import type { RosterFile } from "../../rules/roster/roster-file";
import { provenOrder, readDate } from "../../rules/roster/typed-dates";
import { read, type Context } from "../engine/context";
import { readOnThread } from "../table/table.service";
import type { RosterFileJob } from "./roster-file.worker";

function namesOf(directory: Directory, earlier: MatchAnswer[]): SiteNames {
  const matched = (wanted: MatchAnswer["kind"]) =>
    earlier.flatMap(({ kind, text, meaning }) =>
      kind === wanted && meaning.as !== "left_out" ? text : []
    );
  return {
    people: [
      ...directory
        .all("users")
        .map(({ displayName, username }) => ({ displayName, username })),
      ...matched("person").map((text) => ({
        displayName: text,
        username: text,
      })),
    ],
    shifts: [
      ...directory.all("shifts").map(({ name }) => name),
      ...matched("shift"),
    ],
    assignments: directory.all("assignments").map(({ label }) => label),
  };
}

/** Reads a file as the lead's choices say. It changes nothing. */
export async function readRosterFile(
  context: Context,
  bytes: Uint8Array,
  choices: RosterChoices
): Promise<RosterFile> {
  const { db, world } = await read(context);
  const { directory } = world;
  const known = await rememberedMatches(db, directory.site.id);
  const earlier = known.filter((one) => one.kind !== "columns");
  const corrections = new Map(
    known.flatMap((one) =>
      one.kind === "columns" ? [[one.text, one.meaning]] : []
    )
  );
  const { rows, summary } = await readOnThread<SheetSlot, FileSummary>(
    new URL("./roster-file.worker.ts", import.meta.url),
    {
      bytes,
      names: namesOf(directory, earlier),
      choices,
      corrections,
    } satisfies RosterFileJob
  );
  const { sheets, dates, month, numberStyle, headerKey } = summary;
  const isBare = sheets.length === 1 && sheets[0]?.isRead && !sheets[0].fault;
  if (rows.length === 0 && isBare && !choices.layout && !choices.columns)
    throw invalid("file", "file.no_rows");

  const readings = await mapInSlices(dates, readDate);
  const order = choices.dateOrder ?? provenOrder(readings);
  const hasTwoReadings = readings.some(
    (one) =>
      one.day_first && one.month_first && one.day_first !== one.month_first
  );
  const matches = new Matches(directory, choices.answers ?? [], earlier);
  const reader = new RosterReader(directory, matches, summary, choices, {
    order,
    numberStyle,
    lacksMonth: month === null,
  });
  await mapInSlices(rows, (slot) => reader.add(slot));
  await mapInSlices([...sheets.keys()], (sheetAt) =>
    reader.closeSheet(sheetAt)
  );

  const file = reader.finish(
    await mapInSlices(matches.list(), (one) => matches.withSuggestions(one)),
    hasTwoReadings || choices.dateOrder ? { value: order ?? null } : null
  );
  const answers: RosterFile["answers"] = matches.answersUsed();
  if (headerKey && choices.columns)
    answers.push({
      kind: "columns",
      text: headerKey,
      meaning: { ...corrections.get(headerKey), ...choices.columns },
    });
  return { ...file, answers };
}

/** Once a file is saved, the site's next one needs none of its answers again. */
export async function rememberAnswers(
  { engine, caller: { siteId } }: Context,
  answers: RosterFile["answers"]
): Promise<void> {
  if (answers.length > 0)
    await engine.transactRoutine(siteId, (tx) =>
      saveMatches(tx.db, siteId, answers)
    );
}
