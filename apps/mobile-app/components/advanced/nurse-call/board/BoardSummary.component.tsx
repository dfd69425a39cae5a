import { awaitsAnswer, type NurseCall } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isUndelivered } from "@/components/advanced/nurse-call/NurseCallMarks.component";
import { Banner } from "@/components/basic/Banner.component";
import { Grid } from "@/components/basic/Grid.component";
import { Text } from "@/components/basic/Text.component";
import { useDevices } from "@/services/devices/useDevices";

const FIGURES = [
  { name: "waiting", counts: awaitsAnswer, alarming: false },
  {
    name: "accepted",
    counts: (call: NurseCall) => !awaitsAnswer(call),
    alarming: false,
  },
  {
    name: "overdue",
    counts: (call: NurseCall) => call.overdue,
    alarming: true,
  },
  { name: "undelivered", counts: isUndelivered, alarming: true },
] as const;

export function BoardFigures({ calls }: { calls: readonly NurseCall[] }) {
  const { t } = useTranslation();
  return (
    <Grid minCellWidth={84} maxColumns={FIGURES.length}>
      {FIGURES.map(({ name, counts, alarming }) => {
        const count = calls.filter(counts).length;
        const loud = alarming && count > 0;
        return (
          <View
            key={name}
            accessible
            testID={`board-${name}`}
            className={`grow items-center rounded-card px-1 py-2 ${loud ? "bg-dangerTint" : "bg-card"}`}
          >
            <Text variant="title" colour={loud ? "dangerText" : "ink"}>
              {count}
            </Text>
            <Text
              variant="caption"
              colour={loud ? "dangerText" : "muted"}
              className="text-center"
            >
              {t(`requests.board.${name}`)}
            </Text>
          </View>
        );
      })}
    </Grid>
  );
}

export function FaultyCallPoints() {
  const { t } = useTranslation();
  const { data: callPoints = [] } = useDevices("call_point");
  const labels = callPoints
    .filter(({ active, faulty }) => active && faulty)
    .map(({ label }) => label);
  if (labels.length === 0) return null;
  return (
    <Banner
      tone="danger"
      title={t("requests.board.faulty", { labels: labels.join(", ") })}
      body={t("requests.board.faultyBody")}
    />
  );
}
