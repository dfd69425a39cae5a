import {
  compareNaturally,
  type RosterEntry,
  type ShiftAssignment,
} from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/components/basic/Avatar.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { matchesSearch, toggled } from "@/components/basic/picking";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { SearchField } from "@/components/basic/TextField.component";
import { useWrite } from "@/services/api/useWrite";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";
import { moveRooms } from "@/services/shifts/shift-writes";
import { useOnShift } from "@/services/shifts/useOnShift";
import { isRunning } from "@/services/shifts/shift-choice.rules";
import { useRoomsById, useWardRoomIds } from "@/services/shifts/useRoomSummary";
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
  const { time } = useSiteTime();
  const roomsById = useRoomsById();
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

  const rooms = entry.roomIds
    .flatMap((id) => roomsById.get(id) ?? [])
    .sort((a, b) => compareNaturally(a.code, b.code));
  const startsAt = Date.parse(entry.startsAt);
  const isNear = (shift: ShiftAssignment) =>
    Number(shift.roomIds.some((id) => wardRoomIds.has(id)));
  const takers = (
    startsAt <= serverNow()
      ? onShift
      : entries.filter((other) => isRunning(other, startsAt))
  )
    .filter(({ userId }) => userId !== entry.userId)
    .sort((a, b) => isNear(b) - isNear(a));

  return (
    <Sheet
      open
      title={t("roster.move.title", { name: entry.userName })}
      onClose={onClose}
    >
      <ChipGroup role="group" aria-label={t("roster.move.which")}>
        {rooms.map(({ id, code }) => (
          <Chip
            key={id}
            role="checkbox"
            label={code}
            aria-label={t("common.room", { code })}
            selected={roomIds.includes(id)}
            onPress={() => setPicked(toggled(picked, id))}
          />
        ))}
      </ChipGroup>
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
              subtitle={[
                taker.breakEndsAt && t("common.people.onBreak"),
                taker.label,
                t("shifts.until", { time: time(taker.endsAt) }),
              ]
                .filter(Boolean)
                .join(" · ")}
              leading={<Avatar name={taker.userName} />}
              disabled={roomIds.length === 0 || move.isPending}
              onPress={() => move.mutate(taker)}
            />
          ))}
        {takers.length === 0 && (
          <Text colour="muted">{t("common.people.none")}</Text>
        )}
      </View>
    </Sheet>
  );
}
