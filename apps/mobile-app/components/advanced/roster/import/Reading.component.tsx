import {
  DATE_ORDERS,
  ROSTER_FIELDS,
  ROSTER_LAYOUTS,
  siteDate,
  type RosterChoices,
  type RosterReading,
  type RosterSheet,
} from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/components/advanced/import/ChoiceSheet.component";
import { ColumnList } from "@/components/advanced/import/ColumnList.component";
import { Section } from "@/components/basic/Card.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { Switch } from "@/components/basic/Switch.component";
import { useMember } from "@/services/accounts/session.store";
import { serverNow } from "@/services/clock/clock";
import { useAssignments } from "@/services/directory/useDirectory";
import { sheetsLackingAssignment } from "@/services/import/roster-import.rules";

const MONTHS_OFFERED = 14;

export interface ReadingProps {
  reading: RosterReading;
  choices: RosterChoices;
  choose: (more: RosterChoices) => void;
}

function forSheet(
  { sheets }: RosterChoices,
  { name }: RosterSheet,
  choice: NonNullable<RosterChoices["sheets"]>[string]
): RosterChoices {
  return { sheets: { ...sheets, [name]: { ...sheets?.[name], ...choice } } };
}

/** From last month on, and the one that the file names. */
function useMonths(found: string | null | undefined) {
  const { i18n } = useTranslation();
  const today = new Date(siteDate(serverNow(), useMember().site.timeZone));
  const coming = Array.from({ length: MONTHS_OFFERED }, (_, step) =>
    new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + step - 1))
      .toISOString()
      .slice(0, 7)
  );
  return [...new Set(found ? [...coming, found] : coming)]
    .sort()
    .map((value) => ({
      value,
      title: new Date(`${value}-01`).toLocaleDateString(i18n.language, {
        month: "long",
        year: "numeric",
        timeZone: "UTC",
      }),
    }));
}

/** What the file as a whole leaves open. Each stays in view once it is answered. */
export function FileQuestions({ reading, choices, choose }: ReadingProps) {
  const { t } = useTranslation();
  const { dateOrder, month, sheets } = reading;
  const assignments =
    useAssignments().data?.filter(({ active }) => active) ?? [];
  const months = useMonths(month?.value);
  const optionsFor = ({ suggestedAssignmentId: suggested }: RosterSheet) =>
    assignments
      .map(({ id, label }) => ({
        value: id,
        title: label,
        subtitle:
          id === suggested ? t("importing.reading.suggested") : undefined,
      }))
      .sort(
        (a, b) => Number(b.value === suggested) - Number(a.value === suggested)
      );

  const assign = (sheet: RosterSheet, assignmentId: string) =>
    choose(forSheet(choices, sheet, { assignmentId }));

  return (
    <>
      {sheetsLackingAssignment(reading).map((sheet) => (
        <ChoiceRow
          key={sheet.name}
          title={
            sheets.length > 1
              ? t("importing.reading.sheetAssignment", { name: sheet.name })
              : t("importing.reading.assignment")
          }
          options={optionsFor(sheet)}
          chosen={sheet.assignmentId}
          onChoose={(assignmentId) => assign(sheet, assignmentId)}
        />
      ))}
      {month && (
        <ChoiceRow
          title={t("importing.reading.month")}
          options={months}
          chosen={month.value}
          onChoose={(value) => choose({ month: value })}
        />
      )}
      {dateOrder && (
        <Section title={t("roster.import.order")}>
          <ChipGroup role="radiogroup" aria-label={t("roster.import.order")}>
            {DATE_ORDERS.map((order) => (
              <Chip
                key={order}
                label={t(`roster.import.${order}`)}
                selected={order === dateOrder.value}
                onPress={() => choose({ dateOrder: order })}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </>
  );
}

export function HowItWasRead({ reading, choices, choose }: ReadingProps) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t("importing.reading.title")}>
        <ChoiceRow
          title={t("importing.reading.layout")}
          options={ROSTER_LAYOUTS.map((value) => ({
            value,
            title: t(`importing.layout.${value}`),
          }))}
          chosen={reading.layout}
          onChoose={(layout) => choose({ layout, columns: undefined })}
        />
        {reading.sheets.length > 1 &&
          reading.sheets.map((sheet) => (
            <Switch
              key={sheet.name}
              label={t("importing.reading.sheet", { name: sheet.name })}
              value={sheet.isRead}
              onChange={(isRead) =>
                choose(forSheet(choices, sheet, { isRead }))
              }
            />
          ))}
      </Section>
      <ColumnList
        columns={reading.columns}
        fields={ROSTER_FIELDS}
        onChoose={({ key }, field) =>
          choose({ columns: { ...choices.columns, [key]: field } })
        }
      />
    </>
  );
}
