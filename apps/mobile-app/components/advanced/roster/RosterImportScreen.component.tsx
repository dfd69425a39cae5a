import {
  addSiteDays,
  rosterImportResultSchema,
  siteDate,
  type RosterImportChoices,
  type RosterImportResult,
} from "@nurse-call/models";
import { t } from "i18next";
import { useState } from "react";
import { LeadsOnly } from "@/components/advanced/directory/LeadsOnly.component";
import {
  ImportScreen,
  Verdict,
} from "@/components/advanced/import/ImportScreen.component";
import { RowList } from "@/components/advanced/import/RowList.component";
import { Banner } from "@/components/basic/Banner.component";
import { toggled } from "@/components/basic/picking";
import { useMember } from "@/services/accounts/session.store";
import { serverNow } from "@/services/clock/clock";
import { useAssignments, useShifts } from "@/services/directory/useDirectory";
import {
  countQuestions,
  outcomeOf,
} from "@/services/import/roster-import.rules";
import { useImport } from "@/services/import/useImport";
import { Differences } from "./import/Differences.component";
import { Matches } from "./import/Matches.component";
import { FileQuestions, HowItWasRead } from "./import/Reading.component";

// The server reads these titles, so they are not translated.
const HEADER = ["Date", "Person", "Assignment", "Shift", "Start", "End"];

/** The examples use the site's own names, so that they show what to type. */
function useTemplateRows(): string[][] {
  const { user, site } = useMember();
  const assignment = useAssignments().data?.find(({ active }) => active);
  const pattern = useShifts().data?.find(({ active }) => active);
  const example = (days: number, ...times: string[]) => [
    addSiteDays(siteDate(serverNow(), site.timeZone), days),
    user.displayName,
    assignment?.label ?? "",
    ...times,
  ];
  return [
    HEADER,
    example(1, pattern?.name ?? "", "", ""),
    example(2, "", "09:00", "17:00"),
  ];
}

function RosterVerdict({
  result,
  outcome,
}: {
  result: RosterImportResult;
  outcome: ReturnType<typeof outcomeOf>;
}) {
  const { faults } = result.reading;
  const questions = countQuestions(result.reading);
  if (questions > 0)
    return (
      <Banner
        tone="warning"
        title={t("importing.questions", { count: questions })}
        body={t("importing.questionsBody")}
      />
    );
  const tense = result.saved ? "done" : "toDo";
  const parts = (["added", "changed", "removed"] as const)
    .filter((what) => outcome[what] > 0)
    .map((what) => t(`importing.${tense}.${what}`, { count: outcome[what] }));
  return (
    <Verdict
      result={faults.count > 0 ? { ...result, problems: faults } : result}
      headline={parts.join(" · ") || undefined}
    />
  );
}

function RosterImport() {
  const rows = useTemplateRows();
  const job = useImport({
    path: "/roster/import",
    schema: rosterImportResultSchema,
    // A corrected file has the same codes and names, so they are not asked again.
    choicesFor: (earlier?: RosterImportChoices): RosterImportChoices => ({
      answers: earlier?.answers,
      apply: { keepIds: [] },
    }),
  });
  const [keepIds, setKeepIds] = useState<string[]>([]);
  const { result, choices, choose } = job;
  const outcome = outcomeOf(result, keepIds);
  const revised = outcome.changed + outcome.removed;
  const count = outcome.added + revised;
  const confirm = {
    label: t(revised > 0 ? "importing.apply" : "roster.import.add", { count }),
    choices: {
      apply: { fingerprint: result?.differences.fingerprint, keepIds },
    },
  };
  const reading = result && { reading: result.reading, choices, choose };

  return (
    <ImportScreen
      title={t("roster.import.title")}
      help={t("roster.import.help")}
      template={{ name: "roster.csv", rows }}
      job={job}
      confirm={count > 0 ? confirm : undefined}
    >
      {result && <RosterVerdict result={result} outcome={outcome} />}
      {reading && !result.saved && (
        <>
          <FileQuestions {...reading} />
          <Matches {...reading} areOpen />
          <RowList title={t("importing.toFix")} notes={result.reading.faults} />
          <RowList
            title={t("importing.toCheck")}
            notes={result.reading.warnings}
          />
          <Differences
            differences={result.differences}
            keepIds={keepIds}
            onToggle={(id) => setKeepIds((ids) => toggled(ids, id))}
          />
          <HowItWasRead {...reading} />
          <Matches {...reading} />
          {result.problems.count === 0 && (
            <>
              <RowList title={t("importing.toAdd")} notes={result.sample} />
              <RowList title={t("importing.leftOut")} notes={result.skipped} />
            </>
          )}
        </>
      )}
    </ImportScreen>
  );
}

export function RosterImportScreen() {
  return (
    <LeadsOnly title={t("roster.import.title")}>
      <RosterImport />
    </LeadsOnly>
  );
}
