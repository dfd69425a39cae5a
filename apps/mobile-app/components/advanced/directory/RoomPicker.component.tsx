import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  useRoomGroups,
  type RoomGroup,
  type WardRoom,
} from "@/services/directory/useRoomGroups";
import { Button } from "@/components/basic/Button.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { matchesSearch } from "@/components/basic/picking";
import { QueryState } from "@/components/basic/QueryState.component";
import { Text } from "@/components/basic/Text.component";
import { SearchField } from "@/components/basic/TextField.component";

const SEARCH_FROM_ROOMS = 24;
const CHIPS_PER_WARD = 40;

interface RoomChipsProps {
  group: RoomGroup;
  selectedIds: readonly string[];
  onPress: (room: WardRoom) => void;
  /** Makes the chips checkboxes, with Select all. */
  onChange?: (roomIds: string[]) => void;
}

export function RoomChips({
  group,
  selectedIds,
  onPress,
  onChange,
}: RoomChipsProps) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const ids = group.rooms.map((room) => room.id);
  const allSelected = ids.every((id) => selectedIds.includes(id));
  const others = selectedIds.filter((id) => !ids.includes(id));
  const spansWards = new Set(group.rooms.map((room) => room.wardId)).size > 1;
  const shown = group.rooms.filter(
    (room, index) =>
      expanded || index < CHIPS_PER_WARD || selectedIds.includes(room.id)
  );

  return (
    <View
      role={onChange ? "group" : "radiogroup"}
      aria-label={group.title}
      className="gap-1.5"
    >
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="captionStrong">{group.title}</Text>
        {onChange && (
          <Button
            variant="quiet"
            label={t(
              allSelected ? "common.rooms.selectNone" : "common.rooms.selectAll"
            )}
            onPress={() => onChange(allSelected ? others : [...others, ...ids])}
          />
        )}
      </View>
      <ChipGroup>
        {shown.map((room) => (
          <Chip
            key={room.id}
            role={onChange ? "checkbox" : "radio"}
            label={spansWards ? `${room.code} · ${room.wardName}` : room.code}
            aria-label={t("common.roomInWard", {
              code: room.code,
              ward: room.wardName,
            })}
            selected={selectedIds.includes(room.id)}
            onPress={() => onPress(room)}
          />
        ))}
        {shown.length < ids.length && (
          <Button
            variant="quiet"
            label={t("common.showAll", { count: ids.length })}
            onPress={() => setExpanded(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
}

function SearchableRooms({
  ownFirst,
  ...chips
}: Omit<RoomChipsProps, "group"> & { ownFirst: boolean }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const query = useRoomGroups(ownFirst);
  return (
    <QueryState query={query}>
      {(groups) => {
        const matching = groups
          .map((group) => ({
            ...group,
            rooms: group.rooms.filter((room) =>
              matchesSearch(search, room.code, room.wardName)
            ),
          }))
          .filter((group) => group.rooms.length > 0);
        return (
          <View className="gap-3">
            {groups.flatMap((group) => group.rooms).length >
              SEARCH_FROM_ROOMS && (
              <SearchField
                label={t("common.rooms.search")}
                value={search}
                onChangeText={setSearch}
              />
            )}
            {matching.map((group) => (
              <RoomChips key={group.id} group={group} {...chips} />
            ))}
            {matching.length === 0 && (
              <Text colour="muted">
                {t(
                  groups.length === 0 ? "common.rooms.none" : "common.noMatches"
                )}
              </Text>
            )}
          </View>
        );
      }}
    </QueryState>
  );
}

interface RoomPickerProps {
  value?: string | null;
  onChange: (room: WardRoom) => void;
  ownFirst?: boolean;
}

export function RoomPicker({
  value,
  onChange,
  ownFirst = true,
}: RoomPickerProps) {
  return (
    <SearchableRooms
      ownFirst={ownFirst}
      selectedIds={value ? [value] : []}
      onPress={onChange}
    />
  );
}
