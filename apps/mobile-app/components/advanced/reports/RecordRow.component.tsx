import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReportRecord, ReportType } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, PriorityBadge } from "@/components/basic/Badge.component";
import { ChipGroup } from "@/components/basic/Chip.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Text } from "@/components/basic/Text.component";
import { useSiteTime } from "@/services/clock/useSiteTime";
import {
  figureLabel,
  formatSeconds,
  joinParts,
  recordResult,
  recordTitle,
} from "@/services/reports/report-wording";

export interface RecordProps {
  type: ReportType;
  record: ReportRecord;
}

export function RecordBadges({ type, record }: RecordProps) {
  const { t } = useTranslation();
  const { priority, escalations, unfinished, corrected } = record;
  return (
    <ChipGroup className="gap-1">
      {priority && <PriorityBadge priority={priority} />}
      <Badge
        label={recordResult(type, record)}
        tone={unfinished ? "warning" : "neutral"}
      />
      {escalations > 0 && (type === "nurse_call" || type === "duress") && (
        <Badge
          tone="danger"
          label={t(`reports.type.${type}.escalations`, { count: escalations })}
        />
      )}
      {corrected && (
        <Badge icon={PencilSimpleIcon} label={t("reports.records.corrected")} />
      )}
    </ChipGroup>
  );
}

export function recordTimes({ type, record }: RecordProps): string {
  const times = (["accept", "arrive", "complete"] as const).map((name) => {
    const seconds = record[`${name}Sec`];
    return (
      seconds !== null &&
      `${figureLabel(type, name)}: ${formatSeconds(seconds)}`
    );
  });
  return joinParts(...times);
}

/** Three lines on a phone, and three columns at a desk. */
export function RecordRow({
  onPress,
  ...props
}: RecordProps & { onPress: () => void }) {
  const { type, record } = props;
  const siteTime = useSiteTime();
  const times = recordTimes(props);
  return (
    <ListRow testID="report-record" title="" onPress={onPress}>
      <View className="gap-1 lg:flex-row lg:items-center lg:gap-4">
        <View className="lg:flex-1">
          <Text variant="label">{recordTitle(type, record)}</Text>
          <Text variant="caption" colour="muted">
            {joinParts(
              siteTime.when(record.createdAt),
              record.wardName,
              record.handledByName
            )}
          </Text>
        </View>
        <View className="lg:flex-1">
          <RecordBadges {...props} />
        </View>
        <View className="lg:flex-1">
          {times ? <Text variant="caption">{times}</Text> : null}
        </View>
      </View>
    </ListRow>
  );
}
