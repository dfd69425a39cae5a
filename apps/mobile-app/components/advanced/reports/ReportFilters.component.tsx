import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ChatCircleDotsIcon } from "phosphor-react-native/src/icons/ChatCircleDots";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { SirenIcon } from "phosphor-react-native/src/icons/Siren";
import { VoicemailIcon } from "phosphor-react-native/src/icons/Voicemail";
import { zodResolver } from "@hookform/resolvers/zod";
import {
  REPORT_TYPES,
  reportRangeSchema,
  type ReportRange,
  type ReportType,
} from "@nurse-call/models";
import { useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { DateField } from "@/components/basic/DateField.component";
import { Grid } from "@/components/basic/Grid.component";
import type { Glyph } from "@/components/basic/Icon.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { useWards } from "@/services/directory/useDirectory";
import { PRESET_NAMES, type Dates } from "@/services/reports/report-ranges";
import { describeRange } from "@/services/reports/report-wording";

export interface Filters {
  dates: Dates;
  type: ReportType;
  ward?: string;
}

export const typeIcons: Record<ReportType, Glyph> = {
  nurse_call: BellRingingIcon,
  duress: SirenIcon,
  call: PhoneIcon,
  voicemail: VoicemailIcon,
  message: ChatCircleDotsIcon,
};

function RangeForm({
  range,
  onChoose,
}: {
  range: ReportRange;
  onChoose: (range: ReportRange) => void;
}) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(reportRangeSchema),
    defaultValues: range,
  });
  return (
    <>
      <Grid minCellWidth={160} maxColumns={2}>
        {(["from", "to"] as const).map((name) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            rules={{ deps: "to" }}
            render={({ field, fieldState }) => (
              <DateField
                label={t(`reports.filter.${name}`)}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Grid>
      <Button
        label={t("reports.filter.apply")}
        onPress={() => void form.handleSubmit((dates) => onChoose(dates))()}
      />
    </>
  );
}

interface Choice {
  value: string | undefined;
  label: string;
  icon?: Glyph;
}

interface ReportFiltersProps {
  filters: Filters;
  range: ReportRange;
  onChange: (filters: Filters) => void;
  /** Ends the filters' line. */
  children: ReactNode;
}

export function ReportFilters({
  filters,
  range,
  onChange,
  children,
}: ReportFiltersProps) {
  const { t } = useTranslation();
  const { data: wards = [] } = useWards();
  const [open, setOpen] = useState<keyof Filters | null>(null);

  const choices: Record<keyof Filters, Choice[]> = {
    dates: PRESET_NAMES.map((value) => ({
      value,
      label: t(`reports.preset.${value}`),
    })),
    type: REPORT_TYPES.map((value) => ({
      value,
      label: t(`reports.type.${value}.name`),
      icon: typeIcons[value],
    })),
    // A closed ward still has its history.
    ward: [
      { value: undefined, label: t("reports.filter.allWards") },
      ...wards.map(({ id, name }) => ({ value: id, label: name })),
    ],
  };
  const icons = {
    dates: CalendarBlankIcon,
    type: typeIcons[filters.type],
    ward: BedIcon,
  };
  const choose = (change: Partial<Filters>) => {
    onChange({ ...filters, ...change });
    setOpen(null);
  };

  return (
    <ChipGroup>
      {(["dates", "type", "ward"] as const).map((name) => {
        const choice =
          choices[name].find(({ value }) => value === filters[name])?.label ??
          describeRange(range);
        const filter = t(`reports.filter.${name}`);
        return (
          <Chip
            key={name}
            icon={icons[name]}
            label={choice}
            aria-label={t("reports.filter.chosen", { filter, choice })}
            className="grow sm:grow-0"
            onPress={() => setOpen(name)}
          />
        );
      })}
      {children}
      {open && (
        <Sheet
          open
          title={t(`reports.filter.${open}`)}
          onClose={() => setOpen(null)}
        >
          <ChipGroup role="radiogroup" aria-label={t(`reports.filter.${open}`)}>
            {choices[open].map(({ value, label, icon }) => (
              <Chip
                key={value ?? ""}
                label={label}
                icon={icon}
                selected={value === filters[open]}
                onPress={() => choose({ [open]: value })}
              />
            ))}
          </ChipGroup>
          {open === "dates" && (
            <RangeForm range={range} onChoose={(dates) => choose({ dates })} />
          )}
        </Sheet>
      )}
    </ChipGroup>
  );
}
