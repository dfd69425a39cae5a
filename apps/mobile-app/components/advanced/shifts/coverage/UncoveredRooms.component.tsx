import { formatRoomRange, isLeadOrAdmin, type Alert } from "@nurse-call/models";
import { router } from "expo-router";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { Button, IconButton } from "@/components/basic/Button.component";
import { closeAlert } from "@/services/alerting/alerts.store";
import { useShortfalls } from "@/services/roster/useRoster";
import { useMember } from "@/services/accounts/session.store";

const MOST_WARDS = 3;

/** Draws nothing while every room has a holder who can be reached. */
export function CoverageBanner({ isLink = false }) {
  const { t } = useTranslation();
  const { data = [] } = useShortfalls();
  const short = data.filter(({ roleName }) => roleName === null);
  if (short.length === 0) return null;
  const places = short
    .slice(0, MOST_WARDS)
    .map(
      ({ wardName, roomCodes }) => `${wardName}: ${formatRoomRange(roomCodes)}`
    );
  if (short.length > MOST_WARDS)
    places.push(t("shifts.start.others", { count: short.length - MOST_WARDS }));
  return (
    <Banner
      tone="danger"
      title={t("roster.coverage.lacking", {
        count: short.flatMap(({ roomCodes }) => roomCodes).length,
      })}
      body={places.join(" · ")}
      trailing={
        isLink && (
          <IconButton
            icon={CaretRightIcon}
            colour="dangerText"
            label={t("roster.coverage.open")}
            className="-m-2"
            onPress={() => router.push("/coverage")}
          />
        )
      }
    />
  );
}

/** For a lead's Home and board. */
export function UncoveredRooms() {
  return isLeadOrAdmin(useMember().user) && <CoverageBanner isLink />;
}

export function UncoveredNoticeAction({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      label={t("roster.coverage.open")}
      onPress={() => {
        closeAlert(alert.alertId);
        router.navigate("/coverage");
      }}
    />
  );
}
