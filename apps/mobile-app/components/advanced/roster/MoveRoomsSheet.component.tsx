import type { RosterEntry, ShiftAssignment } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RoomChips } from "@/components/advanced/directory/RoomPicker.component";
import { DoubtBadges } from "@/components/advanced/shifts/DoubtBadges.component";
import { Avatar } from "@/components/basic/Avatar.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { matchesSearch, toggled } from "@/components/basic/picking";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { SearchField } from "@/components/basic/TextField.component";
import { useWrite } from "@/services/api/useWrite";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";
import { useRoomGroups } from "@/services/directory/useRoomGroups";
import { byPerson, doubtsAbout } from "@/services/shifts/presence.rules";
import { moveRooms } from "@/services/shifts/shift-writes";
import { useOnShift } from "@/services/shifts/useOnShift";
import { isRunning } from "@/services/shifts/shift-choice.rules";
import { useWardRoomIds } from "@/services/shifts/useRoomSummary";
import { showToast } from "@/lib/toast";

const SEARCH_FROM = 8;
const MAX_ROWS = 30;

interface MoveRoomsSheetProps {
  entry: RosterEntry;
  /** The roster on the screen, for a shift that has not started. */
  entries: readonly RosterEntry[];
  onClose: () => void;
}

export function MoveRoomsSheet({
  entry,
  entries,
  onClose,
}: MoveRoomsSheetProps) {
  const { t } = useTranslation();
  const { when } = useSiteTime();
  const { data: onShift = [] } = useOnShift();
  const wardRoomIds = new Set(useWardRoomIds(entry.roomIds));
  const [picked, setPicked] = useState<string[]>([]);
  const [search, setSearch] = useState("");
  const roomIds = picked.filter((id) => entry.roomIds.includes(id));
  const move = useWrite(moveRooms(entry.id, roomIds), {
    onDone(_answer, { userName: name }) {
      showToast(t("roster.move.done", { name }), "success");
      onClose();
    },
  });

  // A ward at a time, since wards reuse codes.
  const wards = (useRoomGroups(false).data ?? [])
    .map((ward) => ({
      ...ward,
      rooms: ward.rooms.filter(({ id }) => entry.roomIds.includes(id)),
    }))
    .filter(({ rooms }) => rooms.length > 0);
  const startsAt = Date.parse(entry.startsAt);
  const isNear = (shift: ShiftAssignment) =>
    Number(shift.roomIds.some((id) => wardRoomIds.has(id)));
  const isUnderWay = startsAt <= serverNow();
  const present = byPerson(isUnderWay ? onShift : []);
  const takers = (
    isUnderWay ? onShift : entries.filter((other) => isRunning(other, startsAt))
  )
    .filter(({ userId }) => userId !== entry.userId)
    .sort((a, b) => isNear(b) - isNear(a));

  return (
    <Sheet
      open
      title={t("roster.move.title", { name: entry.userName })}
      onClose={onClose}
    >
      {wards.map((ward) => (
        <RoomChips
          key={ward.id}
          group={ward}
          selectedIds={roomIds}
          onChange={setPicked}
          onPress={({ id }) => setPicked(toggled(picked, id))}
        />
      ))}
      <View className="gap-2">
        <Text variant="label">
          {t(roomIds.length > 0 ? "roster.move.to" : "roster.move.which")}
        </Text>
        {takers.length > SEARCH_FROM && (
          <SearchField
            label={t("common.people.search")}
            value={search}
            onChangeText={setSearch}
          />
        )}
        {takers
          .filter((one) => matchesSearch(search, one.userName, one.label))
          .slice(0, MAX_ROWS)
          .map((taker) => (
            <ListRow
              key={taker.id}
              title={taker.userName}
              subtitle={`${taker.label} · ${t("shifts.until", { time: when(taker.endsAt) })}`}
              leading={<Avatar name={taker.userName} />}
              disabled={roomIds.length === 0 || move.isPending}
              onPress={() => move.mutate(taker)}
            >
              <DoubtBadges
                doubts={doubtsAbout(present.get(taker.userId) ?? [])}
              />
            </ListRow>
          ))}
        {takers.length === 0 && (
          <Text colour="muted">{t("common.people.none")}</Text>
        )}
      </View>
    </Sheet>
  );
}
