import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { KanbanIcon } from "phosphor-react-native/src/icons/Kanban";
import {
  groupByRoom,
  isLeadOrAdmin,
  type DuressEvent,
  type NurseCall,
} from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { UncoveredRooms } from "@/components/advanced/shifts/coverage/UncoveredRooms.component";
import { DuressRow } from "@/components/advanced/duress/DuressRow.component";
import { ForwardSheet } from "@/components/advanced/nurse-call/ForwardSheet.component";
import { RoomCard } from "@/components/advanced/nurse-call/RoomCard.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { List } from "@/components/basic/List.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { useTextScale } from "@/lib/theme/display";
import { useWards } from "@/services/directory/useDirectory";
import { useDuressEvents } from "@/services/duress/useDuressEvents";
import {
  groupByWard,
  narrowToWard,
  type BoardWard,
} from "@/services/nurse-call/board.rules";
import { useNurseCalls } from "@/services/nurse-call/nurse-call-cache";
import { useQueuedSteps } from "@/services/nurse-call/useNurseCallActions";
import { useMember } from "@/services/accounts/session.store";
import { BoardFigures, FaultyCallPoints } from "./BoardSummary.component";

const COLUMN_WIDTH = 380;
const MAX_COLUMNS = 4;

type Item =
  | { type: "ward"; record: BoardWard }
  | { type: "duress"; record: DuressEvent }
  | { type: "room"; record: { id: string; calls: NurseCall[] } };

function itemsOf(ward: BoardWard): Item[] {
  return [
    { type: "ward", record: ward },
    ...ward.duress.map((record): Item => ({ type: "duress", record })),
    ...groupByRoom(ward.calls).map((calls): Item => ({
      type: "room",
      record: { id: calls[0].id, calls },
    })),
  ];
}

function WardFilter({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (wardId: string | null) => void;
}) {
  const { t } = useTranslation();
  const wards =
    useWards().data?.filter((ward) => ward.active || ward.id === value) ?? [];
  if (wards.length < 2) return null;
  return (
    <ChipGroup role="radiogroup" aria-label={t("requests.board.ward")}>
      <Chip
        label={t("requests.board.allWards")}
        selected={value === null}
        onPress={() => onChange(null)}
      />
      {wards.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={value === id}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipGroup>
  );
}

function Board() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const calls = useNurseCalls("site");
  const { data: duressEvents = [] } = useDuressEvents();
  const queuedSteps = useQueuedSteps();
  const [wardId, setWardId] = useState<string | null>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);

  const columns = Math.max(
    1,
    Math.min(MAX_COLUMNS, Math.floor(width / (COLUMN_WIDTH * textScale)))
  );
  const wards = narrowToWard(
    groupByWard(calls.data ?? [], duressEvents),
    wardId
  );
  const reassigning = calls.data?.find(({ id }) => id === chosenId);
  const closeSheet = () => setChosenId(null);

  const draw = ({ type, record }: Item) => {
    if (type === "duress") return <DuressRow event={record} />;
    if (type === "ward") {
      return (
        <Text variant="heading" role="heading" aria-level={2} className="pt-3">
          {t("requests.board.wardCount", {
            name: record.name ?? t("requests.board.noWard"),
            count: record.calls.length + record.duress.length,
          })}
        </Text>
      );
    }
    return (
      <RoomCard
        calls={record.calls}
        queuedSteps={queuedSteps}
        onReassign={setChosenId}
      />
    );
  };

  return (
    <View className="-mx-1 flex-1">
      <List
        data={wards.flatMap(itemsOf)}
        numColumns={columns}
        keyExtractor={({ record }) => record.id}
        getItemType={({ type }) => type}
        overrideItemLayout={(layout, { type }) => {
          layout.span = type === "room" ? 1 : columns;
        }}
        renderItem={({ item }) => <View className="p-1">{draw(item)}</View>}
        ListHeaderComponent={
          <View className="gap-3 px-1">
            <WardFilter value={wardId} onChange={setWardId} />
            {calls.data && (
              <BoardFigures calls={wards.flatMap((ward) => ward.calls)} />
            )}
            <UncoveredRooms />
            <FaultyCallPoints />
          </View>
        }
        ListEmptyComponent={
          <QueryState query={calls}>
            {() => (
              <EmptyState
                icon={CheckCircleIcon}
                title={t("requests.board.emptyTitle")}
                body={t("requests.board.emptyBody")}
              />
            )}
          </QueryState>
        }
      />
      {reassigning && (
        <ForwardSheet
          call={reassigning}
          onClose={closeSheet}
          onForwarded={closeSheet}
        />
      )}
    </View>
  );
}

export function BoardScreen() {
  const { t } = useTranslation();
  const { user } = useMember();
  return (
    <Screen title={t("requests.board.title")} wide scroll={false}>
      {isLeadOrAdmin(user) ? (
        <Board />
      ) : (
        <EmptyState icon={KanbanIcon} title={t("requests.board.leadsOnly")} />
      )}
    </Screen>
  );
}
