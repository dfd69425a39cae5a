import {
  PRIORITIES,
  type Priority,
  type Report,
  type ReportFigures,
} from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PriorityBadge } from "@/components/basic/Badge.component";
import { Card, Section } from "@/components/basic/Card.component";
import { Grid } from "@/components/basic/Grid.component";
import { Text } from "@/components/basic/Text.component";
import {
  figureLabel,
  formatSeconds,
  joinParts,
} from "@/services/reports/report-wording";

const COUNTS = ["completed", "abandoned", "unfinished", "escalated"] as const;
const TIMES = [
  { name: "accept", median: "medianAcceptSec", p90: "p90AcceptSec" },
  { name: "arrive", median: "medianArriveSec", p90: "p90ArriveSec" },
  { name: "complete", median: "medianCompleteSec", p90: "p90CompleteSec" },
] as const;

/** Arrival is optional, so it shows only where a ward records it. */
function timesOf({ arrivedCount }: ReportFigures) {
  return TIMES.filter(({ name }) => name !== "arrive" || arrivedCount > 0);
}

interface TileProps {
  name: string;
  label: string;
  value: string;
  detail?: string;
  warns?: boolean;
}

function Tile({ name, label, value, detail, warns = false }: TileProps) {
  const quiet = warns ? "warningText" : "muted";
  return (
    <View
      accessible
      testID={`figure-${name}`}
      className={`grow rounded-card p-3 ${warns ? "bg-warningTint" : "bg-card"}`}
    >
      <Text variant="captionStrong" colour={quiet}>
        {label}
      </Text>
      <Text
        variant="title"
        colour={warns ? "warningText" : "ink"}
        className="text-xl min-[360px]:text-2xl xl:text-3xl"
      >
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" colour={quiet}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export function TotalFigures({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { type } = report;
  const counts = COUNTS.map((name) => ({
    name,
    label: figureLabel(type, name),
    value: report[`${name}Count`].toLocaleString(),
    warns: name === "unfinished" && report.unfinishedCount > 0,
  }));
  const times = timesOf(report)
    .filter(({ name }) => figureLabel(type, name))
    .map(({ name, median, p90 }) => ({
      name,
      label: t("reports.figures.medianOf", { time: figureLabel(type, name) }),
      value: formatSeconds(report[median]),
      detail: joinParts(
        report[p90] === null
          ? t("reports.figures.noTime")
          : t("reports.figures.p90Of", { time: formatSeconds(report[p90]) }),
        name === "arrive" &&
          t("reports.figures.arrivedOf", {
            arrived: report.arrivedCount.toLocaleString(),
            total: report.count.toLocaleString(),
          })
      ),
    }));
  const total = {
    name: "count",
    label: t(`reports.type.${type}.name`),
    value: report.count.toLocaleString(),
  };
  const tiles = [total, ...counts, ...times].filter(({ label }) => label);
  return (
    <Grid minCellWidth={140} maxColumns={tiles.length}>
      {tiles.map((tile) => (
        <Tile key={tile.name} {...tile} />
      ))}
    </Grid>
  );
}

function TimesRow({ cells, head }: { cells: string[]; head?: boolean }) {
  return (
    <View role="row" className="flex-row gap-2">
      {cells.map((cell, column) => {
        const names = head === true || column === 0;
        return (
          <Text
            key={column}
            role={head && cell ? "columnheader" : "cell"}
            variant={names ? "caption" : "captionStrong"}
            colour={names ? "muted" : "ink"}
            className={`flex-1 ${column === 0 ? "" : "text-right"}`}
          >
            {cell}
          </Text>
        );
      })}
    </View>
  );
}

function PriorityCard({
  priority,
  figures,
}: {
  priority: Priority;
  figures: ReportFigures;
}) {
  const { t } = useTranslation();
  return (
    <Card testID={`figures-${priority}`} className="grow gap-1 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PriorityBadge priority={priority} />
        <Text variant="heading">{figures.count.toLocaleString()}</Text>
      </View>
      {figures.count > 0 && (
        <>
          <Text variant="caption">
            {t("reports.figures.counts", {
              escalated: figures.escalatedCount.toLocaleString(),
              unfinished: figures.unfinishedCount.toLocaleString(),
            })}
          </Text>
          <View role="table" className="mt-1 gap-1 border-t border-line pt-2">
            <TimesRow
              head
              cells={[
                "",
                t("reports.figures.median"),
                t("reports.figures.p90"),
              ]}
            />
            {timesOf(figures).map(({ name, median, p90 }) => (
              <TimesRow
                key={name}
                cells={[
                  figureLabel("nurse_call", name),
                  formatSeconds(figures[median]),
                  formatSeconds(figures[p90]),
                ]}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

export function PriorityFigures({ byPriority }: Pick<Report, "byPriority">) {
  const { t } = useTranslation();
  if (!byPriority) return null;
  return (
    <Section title={t("reports.figures.byPriority")}>
      <Grid minCellWidth={290} maxColumns={PRIORITIES.length}>
        {PRIORITIES.map((priority) => (
          <PriorityCard
            key={priority}
            priority={priority}
            figures={byPriority[priority]}
          />
        ))}
      </Grid>
    </Section>
  );
}
