import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { AlertRound } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { wordingFor } from "@/lib/i18n/wording";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { Button } from "@/components/basic/Button.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";

const ROUNDS_SHOWN = 3;
const PEOPLE_SHOWN = 6;

function useFirst<Item>(items: readonly Item[], count: number) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? items : items.slice(0, count);
  const showAll = shown.length < items.length && (
    <Button
      variant="quiet"
      label={t("common.showAll", { count: items.length })}
      onPress={() => setExpanded(true)}
    />
  );
  return { shown, showAll };
}

function Round({
  round,
  entityType,
}: {
  round: AlertRound;
  entityType: string;
}) {
  const { t } = useTranslation();
  const siteTime = useSiteTime();
  const { shown, showAll } = useFirst(round.audience, PEOPLE_SHOWN);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {wordingFor(`alertRound.${entityType}`, round.reason)}
        </Text>
        <Text variant="caption" colour="muted">
          {siteTime.exactTime(round.at)}
        </Text>
      </View>
      {shown.map(({ id, displayName: name, receivedAt: [receivedAt] }) => (
        <View key={id} className="flex-row items-center gap-2">
          <Icon
            icon={receivedAt ? CheckCircleIcon : WarningCircleIcon}
            size={18}
            weight="fill"
            colour={receivedAt ? "accentText" : "dangerText"}
          />
          <Text
            variant="caption"
            colour={receivedAt ? "ink" : "dangerText"}
            className="flex-1"
          >
            {receivedAt
              ? t("common.timeline.received", {
                  name,
                  time: siteTime.exactTime(receivedAt),
                })
              : t("common.timeline.notReceived", { name })}
          </Text>
        </View>
      ))}
      {shown.length === 0 && (
        <Text variant="caption" colour="dangerText">
          {t("common.timeline.nobody")}
        </Text>
      )}
      {showAll}
    </View>
  );
}

/** Who was alerted and whose phone has it, newest round first. Worded by `alertRound.<entityType>.<reason>`. */
export function AlertRounds({
  rounds,
  entityType,
}: {
  rounds: readonly AlertRound[];
  entityType: string;
}) {
  const { t } = useTranslation();
  const { shown, showAll } = useFirst([...rounds].reverse(), ROUNDS_SHOWN);
  return (
    <View className="gap-4">
      {shown.map((round) => (
        <Round key={round.id} round={round} entityType={entityType} />
      ))}
      {shown.length === 0 && (
        <Text colour="muted">{t("common.timeline.noRounds")}</Text>
      )}
      {showAll}
    </View>
  );
}
