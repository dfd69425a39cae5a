import { OWN_ROSTER_DAYS } from "@nurse-call/models";
import { router } from "expo-router";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/basic/Button.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { useOwnRoster } from "@/services/roster/useRoster";
import { useRoomSummary } from "@/services/shifts/useRoomSummary";
import { shiftIcon } from "./ShiftPatternChoice.component";

const open = () => router.navigate("/my-shifts");

export function MyShiftsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={CalendarBlankIcon}
      title={t("shifts.mine.title")}
      onPress={open}
    />
  );
}

export function MyShiftsButton() {
  const { t } = useTranslation();
  return (
    <Button variant="secondary" label={t("shifts.mine.open")} onPress={open} />
  );
}

export function MyShiftsScreen() {
  const { t } = useTranslation();
  const { date, time, hours } = useSiteTime();
  const summarise = useRoomSummary();
  return (
    <Screen
      title={t("shifts.mine.title")}
      subtitle={t("shifts.mine.span", { days: OWN_ROSTER_DAYS })}
    >
      <QueryState
        query={useOwnRoster()}
        empty={{
          icon: CalendarBlankIcon,
          title: t("shifts.mine.none"),
          body: t("shifts.mine.noneBody"),
        }}
      >
        {(shifts) => (
          <View className="gap-2">
            {shifts.map(({ id, startsAt, endsAt, label, roomIds }) => (
              <ListRow
                key={id}
                icon={shiftIcon({ startTime: time(startsAt) })}
                title={`${date(startsAt)}, ${hours({ startsAt, endsAt })}`}
                subtitle={`${label} · ${summarise(roomIds)}`}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
