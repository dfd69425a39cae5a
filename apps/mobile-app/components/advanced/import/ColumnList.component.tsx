import type { FileColumn, RosterField, StaffField } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/basic/Card.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { Text } from "@/components/basic/Text.component";
import { ChoiceSheet } from "./ChoiceSheet.component";

interface ColumnListProps<Field extends string> {
  columns: readonly FileColumn<Field>[];
  fields: readonly Field[];
  onChoose: (column: FileColumn<Field>, field: Field) => void;
}

/** What each of a file's columns was taken to hold. A tap corrects one. */
export function ColumnList<Field extends RosterField | StaffField>({
  columns,
  fields,
  onChoose,
}: ColumnListProps<Field>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<FileColumn<Field>>();
  const nameOf = (field: RosterField | StaffField) =>
    t(`importing.field.${field}`);
  const ignored = columns.filter(({ field }) => field === "ignored");
  const chip = (column: FileColumn<Field>, label: string) => (
    <Chip key={column.key} label={label} onPress={() => setOpen(column)} />
  );
  if (columns.length === 0) return null;
  return (
    <Section title={t("importing.columns.title")}>
      <ChipGroup>
        {columns
          .filter((column) => !ignored.includes(column))
          .map((column) => {
            const name = nameOf(column.field);
            return chip(
              column,
              column.title === name ? name : `${column.title}: ${name}`
            );
          })}
      </ChipGroup>
      {ignored.length > 0 && (
        <>
          <Text variant="captionStrong">{nameOf("ignored")}</Text>
          <ChipGroup role="group" aria-label={nameOf("ignored")}>
            {ignored.map((column) => chip(column, column.title))}
          </ChipGroup>
        </>
      )}
      {open && (
        <ChoiceSheet
          title={t("importing.columns.holds", { title: open.title })}
          options={fields.map((value) => ({ value, title: nameOf(value) }))}
          chosen={open.field}
          onChoose={(field) => onChoose(open, field)}
          onClose={() => setOpen(undefined)}
          footer={
            <Text variant="caption" colour="muted" numberOfLines={2}>
              {t("importing.columns.examples", {
                cells: open.examples.join(" · "),
              })}
            </Text>
          }
        />
      )}
    </Section>
  );
}
