import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import {
  siteDate,
  type RecordFilter,
  type ReportQuery,
  type ReportRecord,
  type ReportType,
} from "@nurse-call/models";
import { useReducer, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button, IconButton } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { LeadsOnly } from "@/components/advanced/directory/LeadsOnly.component";
import { List } from "@/components/basic/List.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { describeError } from "@/lib/errors";
import { serverNow } from "@/services/clock/clock";
import { rangeOf } from "@/services/reports/report-ranges";
import { describeRange, figureLabel } from "@/services/reports/report-wording";
import {
  refreshReports,
  useExportReport,
  useReport,
  useReportRecords,
} from "@/services/reports/useReport";
import { useMember } from "@/services/accounts/session.store";
import { RecordRow } from "./RecordRow.component";
import { RecordSheet } from "./RecordSheet.component";
import { ReportChart } from "./ReportChart.component";
import { PriorityFigures, TotalFigures } from "./ReportFigures.component";
import {
  ReportFilters,
  typeIcons,
  type Filters,
} from "./ReportFilters.component";

interface RecordsHeadingProps {
  type: ReportType;
  only: RecordFilter | undefined;
  onChange: (only: RecordFilter | undefined) => void;
}

function RecordsHeading({ type, only, onChange }: RecordsHeadingProps) {
  const { t } = useTranslation();
  const narrower = (["unfinished", "escalated"] as const).filter((name) =>
    figureLabel(type, name)
  );
  return (
    <Section title={t("reports.records.title")}>
      {narrower.length > 0 && (
        <ChipGroup role="radiogroup" aria-label={t("reports.records.title")}>
          {[undefined, ...narrower].map((name) => (
            <Chip
              key={name ?? ""}
              label={name ? figureLabel(type, name) : t("reports.records.all")}
              selected={name === only}
              onPress={() => onChange(name)}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}

function Report({ query, top }: { query: ReportQuery; top: ReactNode }) {
  const { t } = useTranslation();
  const { type } = query;
  const [only, setOnly] = useState<RecordFilter>();
  const [opened, setOpened] = useState<ReportRecord>();
  const report = useReport(query);
  const records = useReportRecords(query, only);
  const hasRecords = Boolean(report.data?.count);
  const failure = report.data && (report.error ?? records.error);

  return (
    <>
      <List
        data={hasRecords ? records.data : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-2">
            <RecordRow
              type={type}
              record={item}
              onPress={() => setOpened(item)}
            />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            {top}
            {failure && (
              <Banner tone="warning" title={describeError(failure)} />
            )}
            <QueryState query={report}>
              {(figures) =>
                hasRecords ? (
                  <>
                    <TotalFigures report={figures} />
                    <ReportChart {...figures.series} />
                    <PriorityFigures byPriority={figures.byPriority} />
                    <RecordsHeading
                      type={type}
                      only={only}
                      onChange={setOnly}
                    />
                  </>
                ) : (
                  <EmptyState
                    icon={typeIcons[type]}
                    title={t("reports.emptyTitle")}
                    body={t("reports.emptyBody")}
                  />
                )
              }
            </QueryState>
          </View>
        }
        ListEmptyComponent={
          hasRecords ? (
            <QueryState query={records}>
              {() => (
                <Text colour="muted" className="py-4">
                  {t("reports.records.none")}
                </Text>
              )}
            </QueryState>
          ) : null
        }
        ListFooterComponent={
          hasRecords && records.hasNextPage ? (
            <Button
              variant="secondary"
              label={t("reports.records.more")}
              busy={records.isFetchingNextPage}
              onPress={() => void records.fetchNextPage()}
            />
          ) : null
        }
      />
      {opened && (
        <RecordSheet
          type={type}
          record={records.data?.find(({ id }) => id === opened.id) ?? opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

function Reports() {
  const { t } = useTranslation();
  const { site } = useMember();
  const readToday = () => siteDate(serverNow(), site.timeZone);
  const [today, rereadToday] = useReducer(readToday, undefined, readToday);
  const [filters, setFilters] = useState<Filters>({
    dates: "today",
    type: "nurse_call",
  });
  const exporting = useExportReport();

  const range = rangeOf(filters.dates, today);
  const query = { ...range, type: filters.type, ward: filters.ward };
  return (
    <Screen
      title={t("reports.title")}
      subtitle={describeRange(range)}
      wide
      scroll={false}
      actions={
        <IconButton
          icon={ArrowsClockwiseIcon}
          label={t("reports.refresh")}
          onPress={() => {
            rereadToday();
            refreshReports();
          }}
        />
      }
    >
      <Report
        key={JSON.stringify(query)}
        query={query}
        top={
          <ReportFilters
            filters={filters}
            range={range}
            onChange={(chosen) => {
              rereadToday();
              setFilters(chosen);
            }}
          >
            <Button
              icon={DownloadSimpleIcon}
              label={t(
                exporting.isPending ? "reports.exporting" : "reports.export"
              )}
              busy={exporting.isPending}
              className="grow sm:ml-auto sm:grow-0"
              onPress={() => exporting.mutate(query)}
            />
          </ReportFilters>
        }
      />
    </Screen>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  return (
    <LeadsOnly title={t("reports.title")}>
      <Reports />
    </LeadsOnly>
  );
}
