import {
  COVERAGE_HOURS_AHEAD,
  formatRoomRange,
  type CoverageState,
  type WardCoverage,
} from "@nurse-call/models";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/basic/Badge.component";
import { Card } from "@/components/basic/Card.component";
import type { Glyph } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { tones, type Tone } from "@/components/basic/tones";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";

const LOOKS: Record<CoverageState | "no_role", { tone: Tone; icon: Glyph }> = {
  uncovered: { tone: "danger", icon: WarningIcon },
  unreachable: { tone: "danger", icon: WifiSlashIcon },
  on_break: { tone: "warning", icon: CoffeeIcon },
  no_role: { tone: "warning", icon: UserMinusIcon },
  covered: { tone: "success", icon: CheckCircleIcon },
};

function Group({
  state,
  roomCodes,
  holders,
  missingRoles,
}: WardCoverage["groups"][number]) {
  const { t } = useTranslation();
  const lacksRole = missingRoles.length > 0;
  const label = lacksRole
    ? t("roster.coverage.noRole", {
        roles: missingRoles.join(t("roster.coverage.or")),
      })
    : t(`roster.coverage.state.${state}`);
  const look = LOOKS[lacksRole ? "no_role" : state];
  const { fill, text } = tones[look.tone];
  const names = holders.map(({ displayName: name, onBreak, reachable }) => {
    if (state !== "covered" && holders.length === 1) return name;
    if (onBreak) return t("roster.coverage.onBreak", { name });
    return reachable ? name : t("roster.coverage.outOfReach", { name });
  });
  return (
    <View
      role="group"
      aria-label={`${label}: ${formatRoomRange(roomCodes)}`}
      className="gap-2 border-t border-line pt-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="label" className="shrink">
          {names.join(", ") || t("roster.coverage.nobody")}
        </Text>
        <Badge label={label} {...look} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {roomCodes.map((code) => (
          <View
            key={code}
            className={`min-w-11 rounded-control px-2 py-1.5 bg-${fill}`}
          >
            <Text variant="heading" colour={text} className="text-center">
              {code}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Gaps({ gaps }: Pick<WardCoverage, "gaps">) {
  const { t } = useTranslation();
  const { when } = useSiteTime();
  const hours = COVERAGE_HOURS_AHEAD;
  return (
    <View className="gap-1 border-t border-line pt-3">
      <Text variant="captionStrong">
        {t(`roster.coverage.${gaps.length > 0 ? "gaps" : "noGaps"}`, { hours })}
      </Text>
      {gaps.map(({ startsAt, endsAt, roomCodes }) => {
        const from =
          Date.parse(startsAt) <= serverNow()
            ? t("roster.now")
            : when(startsAt);
        return (
          <View
            key={`${startsAt} ${endsAt}`}
            className="flex-row flex-wrap justify-between gap-x-3"
          >
            <Text variant="caption" colour="muted">
              {endsAt
                ? t("roster.coverage.between", { from, until: when(endsAt) })
                : t("roster.coverage.onwards", { from })}
            </Text>
            <Text
              variant="captionStrong"
              colour="warningText"
              className="shrink"
            >
              {formatRoomRange(roomCodes)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function WardCoverageCard({
  name,
  groups,
  gaps,
  absentRoles,
}: WardCoverage) {
  const { t } = useTranslation();
  return (
    <Card className="grow">
      <Text variant="heading" role="heading" aria-level={2}>
        {name}
      </Text>
      {absentRoles.length > 0 && (
        <Text variant="captionStrong" colour="warningText">
          {t("roster.coverage.absent", {
            roles: absentRoles.join(t("roster.coverage.or")),
          })}
        </Text>
      )}
      {groups.map((group) => (
        <Group key={group.roomCodes.join()} {...group} />
      ))}
      <Gaps gaps={gaps} />
    </Card>
  );
}
