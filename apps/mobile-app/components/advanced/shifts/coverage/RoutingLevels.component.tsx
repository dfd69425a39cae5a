import type { Person, RoutingPreview, RoutingQuery } from "@nurse-call/models";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/basic/Badge.component";
import { Banner } from "@/components/basic/Banner.component";
import { Card } from "@/components/basic/Card.component";
import { Icon, type Glyph } from "@/components/basic/Icon.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Text } from "@/components/basic/Text.component";
import { formatDuration } from "@/lib/time/format";
import { useRoutingPreview } from "@/services/nurse-call/useRoutingPreview";
import { useOnline } from "@/services/socket/useOnline";

/** The top level may be a whole hospital. */
const MOST_NAMES = 12;

interface PeopleProps {
  how: "sounds" | "joins" | "again" | "silent";
  icon: Glyph;
  people: Person[];
}

function People({ how, icon, people }: PeopleProps) {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  const names = people.slice(0, MOST_NAMES).map((one) => one.displayName);
  if (people.length > MOST_NAMES)
    names.push(t("shifts.start.others", { count: people.length - MOST_NAMES }));
  const isNews = how === "sounds" || how === "joins";
  const colour = isNews ? "ink" : "muted";
  return (
    <View className="flex-row gap-2">
      <Icon
        icon={icon}
        size={20}
        colour={colour}
        weight={isNews ? "fill" : "regular"}
      />
      <Text
        variant={isNews ? "label" : "caption"}
        colour={colour}
        className="flex-1"
      >
        {t(`roster.preview.${how}`, { names: names.join(", ") })}
      </Text>
    </View>
  );
}

type LevelProps = RoutingPreview["levels"][number] & { before: Person[] };

function Level({ level, afterSec, told, silent, before }: LevelProps) {
  const { t } = useTranslation();
  const title =
    level === 0
      ? t("roster.preview.atOnce")
      : t("roster.preview.after", {
          duration: formatDuration(afterSec * 1000),
        });
  const earlierIds = new Set(before.map(({ id }) => id));
  const again = told.filter(({ id }) => earlierIds.has(id));
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {level > 0 && <Badge label={t("roster.preview.level", { level })} />}
      </View>
      {told.length === 0 && (
        <Banner tone="danger" title={t("roster.preview.nobody")} />
      )}
      <People
        how={again.length > 0 ? "joins" : "sounds"}
        icon={BellRingingIcon}
        people={told.filter(({ id }) => !earlierIds.has(id))}
      />
      <People how="again" icon={BellRingingIcon} people={again} />
      <People how="silent" icon={EyeIcon} people={silent} />
    </Card>
  );
}

export function RoutingLevels(call: RoutingQuery) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <QueryState query={useRoutingPreview(call)}>
      {({ levels }) => (
        <View className="gap-2">
          {!isOnline && (
            <Banner tone="warning" title={t("roster.preview.stale")} />
          )}
          {levels.map((level, index) => (
            <Level
              key={level.level}
              {...level}
              before={levels[index - 1]?.told ?? []}
            />
          ))}
          <Text variant="caption" colour="muted">
            {t("roster.preview.assumes")}
          </Text>
        </View>
      )}
    </QueryState>
  );
}
