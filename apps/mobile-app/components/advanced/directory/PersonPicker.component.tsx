import type { User } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useUsers } from "@/services/directory/useDirectory";
import { byPerson, doubtsAbout } from "@/services/shifts/presence.rules";
import { useOnShift } from "@/services/shifts/useOnShift";
import { DoubtBadges } from "@/components/advanced/shifts/DoubtBadges.component";
import { Avatar } from "@/components/basic/Avatar.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { matchesSearch } from "@/components/basic/picking";
import { QueryState } from "@/components/basic/QueryState.component";
import { Text } from "@/components/basic/Text.component";
import { SearchField } from "@/components/basic/TextField.component";
import { Tick } from "@/components/basic/Tick.component";

const SEARCH_FROM_PEOPLE = 8;
const MAX_ROWS = 30;

interface PersonPickerProps {
  onPick: (person: User) => void;
  /** Otherwise every active member, those on shift first. */
  onShiftOnly?: boolean;
  excludeIds?: readonly string[];
  /** Makes the rows checkboxes. */
  selectedIds?: readonly string[];
  /** Whoever holds one of these comes first. */
  nearRoomIds?: readonly string[];
  disabled?: boolean;
}

export function PersonPicker({
  onPick,
  onShiftOnly = false,
  excludeIds = [],
  selectedIds,
  nearRoomIds = [],
  disabled,
}: PersonPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const users = useUsers();
  const onShift = useOnShift();

  const shiftsByUser = byPerson(onShift.data ?? []);

  const describe = (user: User) => {
    const shifts = shiftsByUser.get(user.id) ?? [];
    const doubts = doubtsAbout(shifts);
    const near = shifts.some((shift) =>
      nearRoomIds.some((id) => shift.roomIds.includes(id))
    );
    const labels = shifts.map((shift) => shift.label);
    return {
      user,
      doubts,
      subtitle: labels.join(" · ") || t("common.people.offShift"),
      rank: shifts.length === 0 ? 3 : doubts.length > 0 ? 2 : Number(!near),
    };
  };

  const list = (members: User[]) => {
    const people = members
      .filter(
        (user) =>
          user.active &&
          !excludeIds.includes(user.id) &&
          (!onShiftOnly || shiftsByUser.has(user.id))
      )
      .map(describe)
      .sort((left, right) => left.rank - right.rank);
    const matching = people.filter(({ user, subtitle }) =>
      matchesSearch(search, user.displayName, subtitle)
    );
    const nobody = onShiftOnly
      ? "common.people.none"
      : "common.people.noneAtAll";
    return (
      <View className="gap-2">
        {(people.length > SEARCH_FROM_PEOPLE || search !== "") && (
          <SearchField
            label={t("common.people.search")}
            value={search}
            onChangeText={setSearch}
          />
        )}
        {matching.slice(0, MAX_ROWS).map(({ user, subtitle, doubts }) => {
          const selected = selectedIds?.includes(user.id);
          return (
            <ListRow
              key={user.id}
              title={user.displayName}
              subtitle={subtitle}
              leading={<Avatar name={user.displayName} />}
              role={selectedIds ? "checkbox" : "button"}
              aria-checked={selected}
              trailing={selectedIds && <Tick checked={selected === true} />}
              disabled={disabled}
              onPress={() => onPick(user)}
            >
              <DoubtBadges doubts={doubts} />
            </ListRow>
          );
        })}
        {matching.length > MAX_ROWS && (
          <Text variant="caption" colour="muted">
            {t("common.people.more", { count: matching.length - MAX_ROWS })}
          </Text>
        )}
        {matching.length === 0 && (
          <Text colour="muted">
            {t(people.length === 0 ? nobody : "common.noMatches")}
          </Text>
        )}
      </View>
    );
  };

  const picker = <QueryState query={users}>{list}</QueryState>;
  return onShiftOnly ? (
    <QueryState query={onShift}>{() => picker}</QueryState>
  ) : (
    picker
  );
}
