import type { NurseCall, NurseCallDetail } from "@nurse-call/models";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AlertRounds } from "@/components/advanced/history/AlertRounds.component";
import { PriorityBadge } from "@/components/basic/Badge.component";
import { Card, Section } from "@/components/basic/Card.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Text } from "@/components/basic/Text.component";
import { Timeline } from "@/components/advanced/history/Timeline.component";
import { outcomeLabel } from "@/lib/i18n/wording";
import { needIcon } from "@/lib/theme/nurse-call-looks";
import { useSiteTime } from "@/services/clock/useSiteTime";
import {
  reasonsOf,
  standingOf,
  timelineValues,
} from "@/services/nurse-call/wording";
import { useMember } from "@/services/accounts/session.store";

function PriorCall({ call }: { call: NurseCall }) {
  const { user } = useMember();
  const siteTime = useSiteTime();
  const result = call.outcomeCode
    ? outcomeLabel(call.outcomeCode)
    : standingOf(call, user.id);
  return (
    <ListRow
      icon={needIcon(call)}
      title={reasonsOf(call)}
      subtitle={`${siteTime.when(call.createdAt)} · ${result}`}
      trailing={
        <View>
          <PriorityBadge priority={call.priority} />
        </View>
      }
      onPress={() => router.push(`/requests/${call.id}`)}
    />
  );
}

export function NurseCallHistory({ detail }: { detail: NurseCallDetail }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t("requests.detail.prior")}>
        {detail.priorCalls.map((call) => (
          <PriorCall key={call.id} call={call} />
        ))}
        {detail.priorCalls.length === 0 && (
          <Text colour="muted">{t("requests.detail.noPrior")}</Text>
        )}
      </Section>
      <Section title={t("requests.detail.alerted")}>
        <Card>
          <AlertRounds rounds={detail.alerts} entityType="nurse_call" />
        </Card>
      </Section>
      <Section title={t("requests.detail.timeline")}>
        <Card>
          <Timeline events={detail.timeline} valuesOf={timelineValues} />
        </Card>
      </Section>
    </>
  );
}
