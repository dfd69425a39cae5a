import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun";
import {
  duressBeganAt,
  isUnfinishedDuress,
  type DuressEvent,
} from "@nurse-call/models";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AlertRounds } from "@/components/advanced/history/AlertRounds.component";
import { Avatar } from "@/components/basic/Avatar.component";
import { Badge } from "@/components/basic/Badge.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Card, Section } from "@/components/basic/Card.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { Timeline } from "@/components/advanced/history/Timeline.component";
import { toastError } from "@/lib/toast-error";
import { epochOf, formatDuration } from "@/lib/time/format";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { locationOf, timelineValues } from "@/services/duress/duress-wording";
import { showOwnDuress } from "@/services/duress/own-duress";
import { useDecline, useRespond } from "@/services/duress/useDuressActions";
import {
  useDuressEvent,
  useDuressEvents,
} from "@/services/duress/useDuressEvents";
import { useMember } from "@/services/accounts/session.store";
import { useOnline } from "@/services/socket/useOnline";
import { Raiser } from "./Raiser.component";
import { ResolveSheet } from "./ResolveSheet.component";

function Summary({ event }: { event: DuressEvent }) {
  const { t } = useTranslation();
  const { user } = useMember();
  const online = useOnline();
  if (!event.resolvedAt)
    return (
      <>
        {!online && event.responderIds.includes(user.id) && (
          <Banner tone="danger" title={t("duress.responderOffline")} />
        )}
        <Card className="bg-duress">
          <Raiser event={event} />
        </Card>
      </>
    );
  return (
    <ListRow
      leading={<Avatar name={event.raisedByName} />}
      title={event.raisedByName}
      subtitle={locationOf(event)}
    >
      <Badge
        tone={event.state === "resolved" ? "success" : "neutral"}
        label={t("duress.detail.lasted", {
          state: t(`duress.state.${event.state}`),
          duration: formatDuration(
            epochOf(event.resolvedAt) - epochOf(duressBeganAt(event))
          ),
        })}
      />
    </ListRow>
  );
}

function Actions({ event }: { event: DuressEvent }) {
  const { t } = useTranslation();
  const { user } = useMember();
  const [resolving, setResolving] = useState(false);
  const respond = useRespond(event.id);
  const decline = useDecline(event.id);

  if (event.raisedBy === user.id)
    return (
      <Button label={t("duress.detail.showOwn")} onPress={showOwnDuress} />
    );
  const responding = event.responderIds.includes(user.id);
  return (
    <View className="flex-row flex-wrap gap-2">
      {responding && (
        <Button
          variant="secondary"
          label={t("duress.alert.decline")}
          busy={decline.isPending}
          className="grow"
          onPress={() => decline.mutate()}
        />
      )}
      <Button
        size="critical"
        icon={responding ? CheckCircleIcon : PersonSimpleRunIcon}
        label={t(responding ? "duress.resolve.action" : "duress.alert.respond")}
        busy={respond.isPending}
        className="grow-[3]"
        onPress={() =>
          responding
            ? setResolving(true)
            : respond.mutate(undefined, { onError: toastError })
        }
      />
      <ResolveSheet
        eventId={event.id}
        open={resolving}
        onClose={() => setResolving(false)}
      />
    </View>
  );
}

export function DuressDetailScreen() {
  const { t } = useTranslation();
  const siteTime = useSiteTime();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDuressEvent(id);
  // The list's copy is enough to run on, with no connection or no time to wait.
  const listed = useDuressEvents().data?.find((event) => event.id === id);
  const event = query.data ?? listed;

  return (
    <Screen
      title={t(event?.isTest ? "duress.test.title" : "duress.title")}
      subtitle={
        event &&
        t("duress.detail.raised", { when: siteTime.when(duressBeganAt(event)) })
      }
      footer={
        event &&
        isUnfinishedDuress(event) &&
        !event.isTest && <Actions event={event} />
      }
    >
      {event && <Summary event={event} />}
      <QueryState query={query}>
        {({ alerts, timeline }) => (
          <>
            <Section title={t("duress.detail.alerted")}>
              <Card>
                <AlertRounds rounds={alerts} entityType="duress" />
              </Card>
            </Section>
            <Section title={t("duress.detail.timeline")}>
              <Card>
                <Timeline events={timeline} valuesOf={timelineValues} />
              </Card>
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
