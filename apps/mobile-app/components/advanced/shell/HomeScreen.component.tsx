import { router } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import {
  ReadinessWarnings,
  StayOpenNote,
} from "@/components/advanced/alerting/ReadinessCard.component";
import { SetupChecklist } from "@/components/advanced/directory/SetupChecklist.component";
import { Whereabouts } from "@/components/advanced/duress/Whereabouts.component";
import { GetHelp } from "@/components/advanced/nurse-call/help/GetHelp.component";
import { OwnCallsOnHome } from "@/components/advanced/nurse-call/help/OwnCallsOnHome.component";
import { ShiftCard } from "@/components/advanced/shifts/ShiftCard.component";
import { UncoveredRooms } from "@/components/advanced/shifts/coverage/UncoveredRooms.component";
import { CountBadge } from "@/components/basic/Badge.component";
import { Grid } from "@/components/basic/Grid.component";
import { IconBadge } from "@/components/basic/Icon.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { SpringPressable } from "@/components/ui/SpringPressable.component";
import { useMember } from "@/services/accounts/session.store";
import { homeTiles, type HomeTile } from "./home-tiles";

const useNoBadge = () => 0;

function Tile({
  label: labelKey,
  icon,
  href,
  useBadge = useNoBadge,
}: HomeTile) {
  const { t } = useTranslation();
  const count = useBadge();
  const label = t(labelKey);
  return (
    <SpringPressable
      aria-label={count > 0 ? t("shell.withBadge", { label, count }) : label}
      subject={label}
      onPress={() => router.push(href)}
      className="grow"
      surfaceClassName="items-center gap-2 rounded-sheet bg-card px-0.5 py-3.5"
    >
      <IconBadge icon={icon} size={60} />
      <Text variant="label" className="max-w-full text-center text-[0.9375rem]">
        {label}
      </Text>
      <CountBadge count={count} className="absolute right-3 top-3" />
    </SpringPressable>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { user, site } = useMember();
  const scrollRef = useRef<ScrollView>(null);
  const tiles = homeTiles.filter((tile) => tile.visibleTo?.(user) ?? true);
  return (
    <Screen
      title={user.displayName}
      subtitle={site.name}
      back={false}
      scrollRef={scrollRef}
      actions={<GetHelp scrollRef={scrollRef} />}
    >
      <OwnCallsOnHome />
      <ReadinessWarnings />
      <SetupChecklist />
      <ShiftCard />
      <UncoveredRooms />
      <Grid
        minCellWidth={112}
        maxColumns={4}
        role="group"
        aria-label={t("shell.home")}
      >
        {tiles.map((tile) => (
          <Tile key={tile.label} {...tile} />
        ))}
      </Grid>
      <Whereabouts />
      <StayOpenNote />
    </Screen>
  );
}
