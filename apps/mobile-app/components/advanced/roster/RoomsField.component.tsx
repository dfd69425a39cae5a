import { formatRoomRange } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/basic/Chip.component";
import { toggled } from "@/components/basic/picking";
import { QueryState } from "@/components/basic/QueryState.component";
import { RoomChips } from "@/components/advanced/directory/RoomPicker.component";
import { Text } from "@/components/basic/Text.component";
import { TextField } from "@/components/basic/TextField.component";
import { wordPhrase } from "@/lib/i18n/phrases";
import {
  useRoomGroups,
  type RoomGroup,
} from "@/services/directory/useRoomGroups";
import { roomsTyped } from "@/services/roster/typed-rooms.rules";

interface RoomsFieldProps {
  value: readonly string[];
  onChange: (roomIds: string[]) => void;
  /** False while the typed text names a room that is not there. */
  onValidity: (isValid: boolean) => void;
}

function WardRooms({
  group,
  value,
  onChange,
  onValidity,
}: RoomsFieldProps & { group: RoomGroup }) {
  const { t } = useTranslation();
  // The text follows the taps, except while someone is typing it.
  const [typed, setTyped] = useState<{ text: string; error?: string }>();
  const chosen = group.rooms.filter(({ id }) => value.includes(id));
  const elsewhere = value.filter(
    (id) => !chosen.some((room) => room.id === id)
  );

  const type = (text: string) => {
    const result = roomsTyped(text, group.rooms);
    onValidity("roomIds" in result);
    if ("roomIds" in result) {
      setTyped({ text });
      return onChange([...elsewhere, ...result.roomIds]);
    }
    const error =
      "error" in result
        ? wordPhrase(result.error)
        : t("roster.assignments.unknownRooms", {
            ward: group.title,
            rooms: formatRoomRange(result.unknown),
          });
    setTyped({ text, error });
  };
  const tap = (roomIds: string[]) => {
    setTyped(undefined);
    onValidity(true);
    onChange(roomIds);
  };

  return (
    <>
      <TextField
        label={t("roster.assignments.roomsIn", { ward: group.title })}
        hint={t("roster.assignments.roomsHint")}
        value={typed?.text ?? formatRoomRange(chosen.map(({ code }) => code))}
        error={typed?.error}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={type}
      />
      <RoomChips
        group={group}
        selectedIds={value}
        onChange={tap}
        onPress={({ id }) => tap(toggled(value, id))}
      />
    </>
  );
}

function Wards({
  groups,
  ...field
}: RoomsFieldProps & { groups: RoomGroup[] }) {
  const { t } = useTranslation();
  const countIn = (group: RoomGroup) =>
    group.rooms.filter(({ id }) => field.value.includes(id)).length;
  const [wardId, setWardId] = useState(groups.find(countIn)?.id);
  const group = groups.find(({ id }) => id === wardId) ?? groups[0];
  if (!group) return <Text colour="muted">{t("common.rooms.none")}</Text>;

  return (
    <View className="gap-3">
      {groups.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t("roster.ward")}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2"
        >
          {groups.map((ward) => (
            <Chip
              key={ward.id}
              label={
                countIn(ward) ? `${ward.title} (${countIn(ward)})` : ward.title
              }
              selected={ward === group}
              onPress={() => {
                if (ward !== group) field.onValidity(true);
                setWardId(ward.id);
              }}
            />
          ))}
        </ScrollView>
      )}
      <WardRooms key={group.id} group={group} {...field} />
    </View>
  );
}

/** Rooms by tapping or by a typed range, a ward at a time, since wards reuse codes. */
export function RoomsField(field: RoomsFieldProps) {
  return (
    <QueryState query={useRoomGroups(false)}>
      {(groups) => <Wards groups={groups} {...field} />}
    </QueryState>
  );
}
