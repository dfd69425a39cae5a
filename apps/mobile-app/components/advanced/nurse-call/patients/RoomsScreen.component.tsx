import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import type { Occupant } from "@nurse-call/models";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RiskMarks } from "@/components/advanced/nurse-call/NurseCallMarks.component";
import { Button } from "@/components/basic/Button.component";
import { ChipGroup } from "@/components/basic/Chip.component";
import { List } from "@/components/basic/List.component";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { matchesSearch } from "@/components/basic/picking";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { SearchField } from "@/components/basic/TextField.component";
import {
  useRoomGroups,
  type RoomGroup,
  type WardRoom,
} from "@/services/directory/useRoomGroups";
import {
  useMaySeePatients,
  useOccupants,
} from "@/services/nurse-call/useOccupants";
import { OccupantSheet } from "./OccupantSheet.component";

interface RoomListProps {
  groups: RoomGroup[];
  occupants: Occupant[];
  onPress: (room: WardRoom) => void;
}

function RoomList({ groups, occupants, onPress }: RoomListProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const occupantOf = new Map(
    occupants.map((occupant) => [occupant.roomId, occupant])
  );
  const items = groups.flatMap((group) => {
    const rooms = group.rooms.filter((room) =>
      matchesSearch(
        search,
        room.code,
        room.wardName,
        occupantOf.get(room.id)?.patientLabel
      )
    );
    return rooms.length > 0 ? [group, ...rooms] : [];
  });

  return (
    <>
      <SearchField
        label={t("requests.rooms.search")}
        value={search}
        onChangeText={setSearch}
      />
      <List
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ("rooms" in item ? "heading" : "room")}
        ListEmptyComponent={<Text colour="muted">{t("common.noMatches")}</Text>}
        renderItem={({ item }) => {
          if ("rooms" in item)
            return (
              <Text
                variant="heading"
                role="heading"
                aria-level={2}
                className="py-2"
              >
                {item.title}
              </Text>
            );
          const { patientLabel, riskFlags = [] } =
            occupantOf.get(item.id) ?? {};
          return (
            <ListRow
              testID="room-row"
              leading={
                <Text variant="title" className="min-w-14 pl-1">
                  {item.code}
                </Text>
              }
              title={patientLabel ?? ""}
              subtitle={
                patientLabel ? undefined : t("requests.detail.noPatient")
              }
              className="mb-2"
              onPress={() => onPress(item)}
            >
              {riskFlags.length > 0 && (
                <ChipGroup className="gap-1">
                  <RiskMarks flags={riskFlags} />
                </ChipGroup>
              )}
            </ListRow>
          );
        }}
      />
    </>
  );
}

export function RoomsScreen() {
  const { t } = useTranslation();
  const roomGroups = useRoomGroups(true);
  const occupantsQuery = useOccupants();
  const [editing, setEditing] = useState<WardRoom | null>(null);

  if (!useMaySeePatients()) {
    return (
      <Screen title={t("requests.rooms.title")}>
        <EmptyState
          icon={BedIcon}
          title={t("requests.rooms.offShift")}
          body={t("requests.rooms.offShiftBody")}
          action={
            <Button
              label={t("requests.empty.startShift")}
              onPress={() => router.push("/shift-start")}
            />
          }
        />
      </Screen>
    );
  }

  return (
    <Screen title={t("requests.rooms.title")} scroll={false}>
      <QueryState
        query={roomGroups}
        empty={{
          icon: BedIcon,
          title: t("requests.rooms.emptyTitle"),
          body: t("requests.rooms.emptyBody"),
        }}
      >
        {(groups) => (
          <QueryState query={occupantsQuery}>
            {(occupants) => (
              <RoomList
                groups={groups}
                occupants={occupants}
                onPress={setEditing}
              />
            )}
          </QueryState>
        )}
      </QueryState>
      {editing && (
        <OccupantSheet room={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
