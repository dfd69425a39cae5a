import {
  addSiteDays,
  DATE_ORDERS,
  rosterImportResultSchema,
  siteDate,
} from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { ImportScreen } from "@/components/advanced/import/ImportScreen.component";
import { Section } from "@/components/basic/Card.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { LeadsOnly } from "@/components/advanced/directory/LeadsOnly.component";
import { serverNow } from "@/services/clock/clock";
import { useAssignments, useShifts } from "@/services/directory/useDirectory";
import { useMember } from "@/services/accounts/session.store";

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

export function RosterImportScreen() {
  const { t } = useTranslation();
  const rows = useTemplateRows();
  const title = t("roster.import.title");
  return (
    <LeadsOnly title={title}>
      <ImportScreen
        title={title}
        help={t("roster.import.help")}
        path="/roster/import"
        template={{ name: "roster.csv", rows }}
        schema={rosterImportResultSchema}
        addLabel={(count) => t("roster.import.add", { count })}
        renderOptions={({ needsDateOrder }, options, onChange) =>
          (needsDateOrder || options.dateOrder) && (
            <Section title={t("roster.import.order")}>
              <ChipGroup
                role="radiogroup"
                aria-label={t("roster.import.order")}
              >
                {DATE_ORDERS.map((dateOrder) => (
                  <Chip
                    key={dateOrder}
                    label={t(`roster.import.${dateOrder}`)}
                    selected={dateOrder === options.dateOrder}
                    onPress={() => onChange({ dateOrder })}
                  />
                ))}
              </ChipGroup>
            </Section>
          )
        }
      />
    </LeadsOnly>
  );
}
