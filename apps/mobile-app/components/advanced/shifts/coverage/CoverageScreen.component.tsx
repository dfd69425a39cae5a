import { summariseShortfalls, type Coverage } from "@nurse-call/models";
import { router } from "expo-router";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  useWardFilter,
  WardFilter,
} from "@/components/advanced/roster/WardFilter.component";
import { Avatar } from "@/components/basic/Avatar.component";
import { Badge } from "@/components/basic/Badge.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { Grid } from "@/components/basic/Grid.component";
import { LeadsOnly } from "@/components/advanced/directory/LeadsOnly.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { describeShortfalls } from "@/services/roster/shortfall-wording";
import { useCoverage, useShortfalls } from "@/services/roster/useRoster";
import { useOnline } from "@/services/socket/useOnline";
import { CoverageBanner } from "./UncoveredRooms.component";
import { WardCoverageCard } from "./WardCoverageCard.component";

const COLUMN_WIDTH = 340;

function NotReady({ people }: { people: Coverage["notReady"] }) {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  return (
    <Section title={t("roster.coverage.notReady")}>
      <Grid minCellWidth={COLUMN_WIDTH} maxColumns={3}>
        {people.map(({ id, displayName, labels, reachable, faults }) => (
          <ListRow
            key={id}
            title={displayName}
            subtitle={labels.join(" · ")}
            leading={<Avatar name={displayName} />}
            className="grow"
          >
            {/* Only a connected phone can report a fault. */}
            {!reachable && faults.length === 0 && (
              <Badge tone="danger" label={t("roster.coverage.notConnected")} />
            )}
            {faults.map((fault) => (
              <Badge
                key={fault}
                tone={fault === "sound" ? "danger" : "warning"}
                label={t(`roster.coverage.fault.${fault}`)}
              />
            ))}
          </ListRow>
        ))}
      </Grid>
    </Section>
  );
}

function LiveCoverage() {
  const { t } = useTranslation();
  const filter = useWardFilter();
  const query = useCoverage(filter.ward?.id);
  const isOnline = useOnline();
  const { data: shortfalls } = useShortfalls();
  const isWhole = shortfalls?.length === 0;
  const ofRoles = shortfalls?.filter(({ roleName }) => roleName !== null) ?? [];
  return (
    <>
      <CoverageBanner />
      {ofRoles.length > 0 && (
        <Banner
          tone="warning"
          title={describeShortfalls(summariseShortfalls(ofRoles))}
          body={t("roster.coverage.noRoleBody")}
        />
      )}
      {isWhole && isOnline && Boolean(query.data?.wards.length) && (
        <Banner tone="success" title={t("roster.coverage.whole")} />
      )}
      <WardFilter {...filter} />
      <QueryState query={query}>
        {({ wards, notReady }) => (
          <>
            {wards.length === 0 && (
              <EmptyState icon={BedIcon} title={t("common.rooms.none")} />
            )}
            <NotReady people={notReady} />
            <Grid minCellWidth={COLUMN_WIDTH} maxColumns={3}>
              {wards.map((ward) => (
                <WardCoverageCard key={ward.id} {...ward} />
              ))}
            </Grid>
          </>
        )}
      </QueryState>
    </>
  );
}

export function CoverageScreen() {
  const { t } = useTranslation();
  const title = t("roster.coverage.title");
  return (
    <LeadsOnly title={title}>
      <Screen
        wide
        title={title}
        actions={
          <View className="flex-row flex-wrap gap-2 max-w-full">
            <Button
              variant="secondary"
              icon={BellRingingIcon}
              label={t("roster.preview.title")}
              onPress={() => router.push("/who-is-told")}
            />
            <Button
              variant="secondary"
              icon={CalendarBlankIcon}
              label={t("roster.title")}
              onPress={() => router.push("/roster")}
            />
          </View>
        }
      >
        <LiveCoverage />
      </Screen>
    </LeadsOnly>
  );
}
