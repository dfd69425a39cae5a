import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { groupByRoom } from "@nurse-call/models";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DuressRow } from "@/components/advanced/duress/DuressRow.component";
import { Button } from "@/components/basic/Button.component";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { List } from "@/components/basic/List.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { useOwnShifts } from "@/services/shifts/useOnShift";
import { useDuressEvents } from "@/services/duress/useDuressEvents";
import { isSummoning, useQueuedActions } from "@/services/queue/queue.store";
import { useNurseCalls } from "@/services/nurse-call/nurse-call-cache";
import { useQueuedSteps } from "@/services/nurse-call/useNurseCallActions";
import { QueuedRaises } from "./QueuedRaises.component";
import { RoomCard } from "./RoomCard.component";

function NoRequests() {
  const { t } = useTranslation();
  const offShift = useOwnShifts()?.length === 0;
  return (
    <EmptyState
      icon={CheckCircleIcon}
      title={t("requests.empty.title")}
      body={t(offShift ? "requests.empty.offShift" : "requests.empty.body")}
      action={
        offShift && (
          <Button
            label={t("requests.empty.startShift")}
            onPress={() => router.push("/shift-start")}
          />
        )
      }
    />
  );
}

export function RequestsScreen() {
  const { t } = useTranslation();
  const calls = useNurseCalls("mine");
  const { data: duressEvents = [] } = useDuressEvents();
  const queuedSteps = useQueuedSteps();
  const hasUnsentRaise = useQueuedActions().some(isSummoning);
  const isCalm = duressEvents.length === 0 && !hasUnsentRaise;

  return (
    <Screen
      title={t("requests.title")}
      scroll={false}
      actions={
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t("requests.raise.short")}
          aria-label={t("requests.raise.title")}
          onPress={() => router.push("/raise")}
        />
      }
    >
      <List
        data={groupByRoom(calls.data ?? [])}
        keyExtractor={([call]) => call.id}
        renderItem={({ item }) => (
          <View className="pb-2">
            <RoomCard calls={item} queuedSteps={queuedSteps} />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            {duressEvents.map((event) => (
              <DuressRow key={event.id} event={event} />
            ))}
            <QueuedRaises />
          </View>
        }
        ListEmptyComponent={
          <QueryState query={calls}>
            {() => isCalm && <NoRequests />}
          </QueryState>
        }
      />
    </Screen>
  );
}
