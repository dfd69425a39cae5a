import {
  MAX_STAFF_ROWS,
  STAFF_FIELDS,
  staffImportResultSchema,
  type StaffChoices,
  type StaffImportResult,
} from "@nurse-call/models";
import { t } from "i18next";
import { ColumnList } from "@/components/advanced/import/ColumnList.component";
import {
  ImportScreen,
  Verdict,
} from "@/components/advanced/import/ImportScreen.component";
import { RowList } from "@/components/advanced/import/RowList.component";
import { Card, Section } from "@/components/basic/Card.component";
import { toggled } from "@/components/basic/picking";
import { Switch } from "@/components/basic/Switch.component";
import { useRoles } from "@/services/directory/useDirectory";
import { useImport } from "@/services/import/useImport";
import { Invitations } from "./Invitations.component";

const HEADER = ["Name", "Username", "Roles", "Lead", "Administrator"];

interface PreviewProps {
  result: StaffImportResult;
  choices: StaffChoices;
  choose: (more: StaffChoices) => void;
}

function Preview({ result, choices, choose }: PreviewProps) {
  const { otherPeople = [] } = choices;
  return (
    <>
      <RowList title={t("importing.toFix")} notes={result.problems} />
      <RowList title={t("importing.toCheck")} notes={result.warnings} />
      {result.namesakes.length > 0 && (
        <Section title={t("importing.namesakes")}>
          <Card>
            {result.namesakes.map(({ row, name, member }) => (
              <Switch
                key={row}
                label={t("importing.someoneElse", { name })}
                hint={t("importing.takenFor", { row, ...member })}
                value={otherPeople.includes(row)}
                onChange={() =>
                  choose({ otherPeople: toggled(otherPeople, row) })
                }
              />
            ))}
          </Card>
        </Section>
      )}
      <ColumnList
        columns={result.columns}
        fields={STAFF_FIELDS}
        onChoose={({ key }, field) => {
          // A field has one column.
          const others = Object.entries(choices.columns ?? {}).filter(
            ([, other]) => other !== field || other === "ignored"
          );
          choose({ columns: { ...Object.fromEntries(others), [key]: field } });
        }}
      />
      {result.problems.count === 0 && (
        <>
          <RowList title={t("importing.leftOut")} notes={result.skipped} />
          <RowList title={t("importing.toAdd")} notes={result.sample} />
        </>
      )}
    </>
  );
}

export function StaffImportScreen() {
  const role = useRoles().data?.find(({ active }) => active);
  const job = useImport({
    path: "/users/import",
    schema: staffImportResultSchema,
    choicesFor: (): StaffChoices => ({}),
  });
  const { result } = job;
  const count = result?.added ?? 0;
  return (
    <ImportScreen
      title={t("setup.users.importTitle")}
      help={t("setup.users.importHelp")}
      mostRows={MAX_STAFF_ROWS}
      template={{
        name: "staff.csv",
        rows: [
          HEADER,
          [t("setup.users.templateName"), "", role?.name ?? "", "no", "no"],
        ],
      }}
      job={job}
      confirm={
        count > 0 ? { label: t("setup.users.importAdd", { count }) } : undefined
      }
    >
      {result && <Verdict result={result} />}
      {result?.saved && <Invitations invitations={result.invitations} />}
      {result && !result.saved && (
        <Preview result={result} choices={job.choices} choose={job.choose} />
      )}
    </ImportScreen>
  );
}
