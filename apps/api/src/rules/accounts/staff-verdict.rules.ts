import {
  phrase,
  type Namesake,
  type Phrase,
  type RowNote,
} from "@nurse-call/models";
import { usernameKey, type UserRecord } from "../engine/directory";
import { addTo, without } from "../sets";
import { nameMatcher, wordsOf } from "../table/name-matcher";
import type { StaffLine } from "./staff-rows.rules";

interface Site {
  members: readonly UserRecord[];
  /** The usernames of every site. */
  takenKeys: ReadonlySet<string>;
  otherPeople: ReadonlySet<number>;
}

/** The same for a name with or without its middle names, and either way round. */
function outerWords(name: string): string {
  const words = wordsOf(name);
  return [words[0], words.at(-1)].sort().join(" ");
}

/** Makes the function that finds who a line is, and says whether that is beyond doubt. */
function memberFinder(lines: readonly StaffLine[], members: Site["members"]) {
  const matcher = nameMatcher(members);
  const byUsername = new Map(members.map((one) => [one.usernameKey, one]));
  const byOuterWords = new Map<string, UserRecord[]>();
  for (const one of members)
    addTo(byOuterWords, outerWords(one.displayName), one);
  // Someone whose username has a row of its own is not also their namesake's row.
  const listedKeys = new Set(
    lines.flatMap(({ user, hasOwnUsername }) =>
      hasOwnUsername ? usernameKey(user.username) : []
    )
  );

  return ({ user }: StaffLine) => {
    const same = matcher.same(user.displayName);
    const alike = [
      ...same,
      ...(byOuterWords.get(outerWords(user.displayName)) ?? []),
    ];
    const owner = byUsername.get(usernameKey(user.username));
    if (owner && alike.includes(owner)) return { member: owner, isSure: true };
    const unlisted = alike.filter((one) => !listedKeys.has(one.usernameKey));
    const member = unlisted.find(({ active }) => active) ?? unlisted[0];
    return { member, isSure: false };
  };
}

/** A file that gives no role or right does not contradict one that was given here. */
function addsNothing({ user }: StaffLine, member: UserRecord): boolean {
  return (
    without(user.roleIds, member.roleIds).length === 0 &&
    (!user.isLead || member.isLead) &&
    (!user.isAdmin || member.isAdmin)
  );
}

/** `judge` sorts each line in turn into new people, those already here, and those that cannot be saved. */
export function staffJudge(
  lines: readonly StaffLine[],
  { members, takenKeys, otherPeople }: Site
) {
  const findMember = memberFinder(lines, members);
  const earlierRows = new Map<string, number>();
  const verdict = {
    added: [] as StaffLine[],
    unchanged: 0,
    namesakes: [] as Namesake[],
    problems: [] as RowNote[],
    skipped: [] as RowNote[],
    warnings: [] as RowNote[],
  };

  function judge(line: StaffLine): void {
    const { row, user, faults, otherTitle } = line;
    const { displayName: name, username } = user;
    const note = (list: "problems" | "skipped" | "warnings", said: Phrase) =>
      void verdict[list].push({ row, phrase: said });
    const { member, isSure } = findMember(line);

    if (line.isDisabled) {
      if (member?.active)
        note(
          "warnings",
          phrase("staff_row.disabled_but_here", {
            name,
            username: member.username,
          })
        );
      return note(
        "skipped",
        phrase("staff_row.disabled", { name: name || username })
      );
    }

    const key = usernameKey(username);
    const earlierRow = earlierRows.get(key);
    if (key !== "") earlierRows.set(key, row);
    const refusals = [...faults];
    if (earlierRow !== undefined)
      refusals.push(
        phrase("staff_row.username_repeated", { row: earlierRow, username })
      );
    if (member && !isSure) verdict.namesakes.push({ row, name, member });
    const isNew = !member || (!isSure && otherPeople.has(row));
    if (isNew && takenKeys.has(key))
      refusals.push(phrase("staff_row.username_taken", { username }));
    if (refusals.length > 0)
      return refusals.forEach((said) => note("problems", said));

    if (isNew) {
      verdict.added.push(line);
      if (otherTitle)
        note(
          "warnings",
          phrase("staff_row.other_title", { name, text: otherTitle })
        );
    } else if (!member.active)
      note("skipped", phrase("staff_row.deactivated", { name }));
    else if (!isSure)
      note(
        "skipped",
        phrase("staff_row.namesake", {
          name,
          member: member.displayName,
          username: member.username,
        })
      );
    else if (addsNothing(line, member)) verdict.unchanged += 1;
    else
      note(
        "skipped",
        phrase("staff_row.other_details", { name: member.displayName })
      );
  }
  return { verdict, judge };
}
