import { addSiteDays } from "@nurse-call/models";
import { router } from "expo-router";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { UploadSimpleIcon } from "phosphor-react-native/src/icons/UploadSimple";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Button, IconButton } from "@/components/basic/Button.component";
import { LeadsOnly } from "@/components/advanced/directory/LeadsOnly.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Tabs } from "@/components/basic/Tabs.component";
import { Text } from "@/components/basic/Text.component";
import { serverNow } from "@/services/clock/clock";
import { useAssignments, useShifts } from "@/services/directory/useDirectory";
import {
  currentRosterDate,
  mondayOf,
  spanLabel,
} from "@/services/roster/roster-layout.rules";
import { useRoster } from "@/services/roster/useRoster";
import { useMember } from "@/services/accounts/session.store";
import { allLoaded } from "@/services/shifts/all-loaded";
import { CopySheet } from "./CopySheet.component";
import { RosterBody } from "./RosterBody.component";
import { useWardFilter, WardFilter } from "./WardFilter.component";

const BUTTONS_WIDTH = 760;

/** Buttons on a desk, and a menu on a phone. */
function RosterActions({ onCopy }: { onCopy: () => void }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isOpen, setOpen] = useState(false);
  const actions = [
    { icon: CopyIcon, label: t("roster.copy.action"), onPress: onCopy },
    {
      icon: BedIcon,
      label: t("roster.assignments.title"),
      onPress: () => router.push("/assignments"),
    },
    {
      icon: UploadSimpleIcon,
      label: t("roster.import.action"),
      onPress: () => router.push("/roster-import"),
    },
  ];
  if (width >= BUTTONS_WIDTH)
    return actions.map((action) => (
      <Button key={action.label} variant="secondary" {...action} />
    ));
  return (
    <>
      <Button
        variant="secondary"
        icon={DotsThreeIcon}
        label={t("roster.more")}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={t("roster.title")}
        onClose={() => setOpen(false)}
      >
        <View className="gap-2">
          {actions.map(({ icon, label, onPress }) => (
            <ListRow
              key={label}
              icon={icon}
              title={label}
              onPress={() => {
                setOpen(false);
                onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

function Roster() {
  const { t } = useTranslation();
  const { timeZone } = useMember().site;
  const filter = useWardFilter();
  const patterns = useShifts();
  const [unit, setUnit] = useState<"day" | "week">("day");
  const [chosenDate, setDate] = useState<string>();
  const [isCopying, setCopying] = useState(false);

  const today = currentRosterDate(patterns.data ?? [], serverNow(), timeZone);
  const date = chosenDate ?? today;
  const days = unit === "day" ? 1 : 7;
  const startOf = (day: string) => (unit === "day" ? day : mondayOf(day));
  const span = { from: startOf(date), days, wardId: filter.ward?.id };
  const lists = allLoaded({
    entries: useRoster(span),
    assignments: useAssignments(),
    patterns,
  });

  return (
    <Screen
      wide
      title={t("roster.title")}
      actions={<RosterActions onCopy={() => setCopying(true)} />}
    >
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <View className="min-w-[200px] grow md:grow-0">
          <Tabs
            value={unit}
            onChange={setUnit}
            tabs={[
              { value: "day", label: t("roster.day") },
              { value: "week", label: t("roster.week") },
            ]}
          />
        </View>
        <View className="w-full flex-row items-center md:w-auto md:grow">
          <IconButton
            repeatable
            icon={CaretLeftIcon}
            label={t(`roster.previous.${unit}`)}
            onPress={() => setDate(addSiteDays(date, -days))}
          />
          <Text
            variant="heading"
            aria-live="polite"
            className="shrink grow text-center md:min-w-[130px] md:grow-0"
          >
            {spanLabel(span.from, days)}
          </Text>
          <IconButton
            repeatable
            icon={CaretRightIcon}
            label={t(`roster.next.${unit}`)}
            onPress={() => setDate(addSiteDays(date, days))}
          />
          <Button
            variant="quiet"
            label={t("roster.now")}
            disabled={span.from === startOf(today)}
            onPress={() => setDate(undefined)}
          />
        </View>
        <WardFilter {...filter} />
      </View>
      <QueryState query={lists}>
        {(loaded) => (
          <RosterBody
            span={span}
            {...loaded}
            onOpenDay={(day) => {
              setDate(day);
              setUnit("day");
            }}
          />
        )}
      </QueryState>
      {isCopying && (
        <CopySheet
          span={span}
          wardName={filter.ward?.name ?? t("roster.allWards")}
          onCopied={setDate}
          onClose={() => setCopying(false)}
        />
      )}
    </Screen>
  );
}

export function RosterScreen() {
  const { t } = useTranslation();
  return (
    <LeadsOnly title={t("roster.title")}>
      <Roster />
    </LeadsOnly>
  );
}
