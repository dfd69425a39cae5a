import type {
  MatchAnswer,
  RosterImportResult,
  RosterReading,
} from "@nurse-call/models";

export function sheetsLackingAssignment({ sheets }: RosterReading) {
  return sheets.filter((sheet) => sheet.isRead && sheet.lacksAssignment);
}

export function countQuestions(reading: RosterReading): number {
  return [
    ...reading.matches.map(({ meaning }) => meaning),
    ...sheetsLackingAssignment(reading).map(({ assignmentId }) => assignmentId),
    reading.dateOrder?.value,
    reading.month?.value,
  ].filter((answer) => answer === null).length;
}

export function withAnswer(
  answers: readonly MatchAnswer[] = [],
  answer: MatchAnswer
): MatchAnswer[] {
  return [
    ...answers.filter(
      ({ kind, text }) => kind !== answer.kind || text !== answer.text
    ),
    answer,
  ];
}

/** What an import did, or would do without the differences that the lead keeps. */
export function outcomeOf(
  result: RosterImportResult | undefined,
  keepIds: readonly string[]
) {
  if (!result) return { added: 0, changed: 0, removed: 0 };
  const { changed, removed, items } = result.differences;
  const kept = result.saved
    ? []
    : items.filter(({ entryId }) => keepIds.includes(entryId));
  const keptHours = kept.filter(({ kind }) => kind === "hours").length;
  return {
    added: result.added,
    changed: changed - keptHours,
    removed: removed - (kept.length - keptHours),
  };
}
