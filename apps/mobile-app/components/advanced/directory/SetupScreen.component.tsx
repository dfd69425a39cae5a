import { router } from "expo-router";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { HospitalIcon } from "phosphor-react-native/src/icons/Hospital";
import { IdentificationBadgeIcon } from "phosphor-react-native/src/icons/IdentificationBadge";
import { KanbanIcon } from "phosphor-react-native/src/icons/Kanban";
import { MonitorIcon } from "phosphor-react-native/src/icons/Monitor";
import { SlidersIcon } from "phosphor-react-native/src/icons/Sliders";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useTranslation } from "react-i18next";
import { Grid } from "@/components/basic/Grid.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Screen } from "@/components/basic/Screen.component";
import { useMember } from "@/services/accounts/session.store";
import { SetupChecklist } from "./SetupChecklist.component";

const EDITORS = [
  {
    title: "setup.wards.title",
    about: "setup.wards.about",
    icon: HospitalIcon,
    href: "/setup/wards",
  },
  {
    title: "setup.rooms.title",
    about: "setup.rooms.about",
    icon: BedIcon,
    href: "/setup/rooms",
  },
  {
    title: "setup.users.title",
    about: "setup.users.about",
    icon: UsersIcon,
    href: "/setup/staff",
  },
  {
    title: "setup.roles.title",
    about: "setup.roles.about",
    icon: IdentificationBadgeIcon,
    href: "/setup/roles",
  },
  {
    title: "setup.shifts.title",
    about: "setup.shifts.about",
    icon: ClockIcon,
    href: "/setup/shifts",
  },
  {
    title: "roster.assignments.title",
    about: "setup.assignments.about",
    icon: KanbanIcon,
    href: "/assignments",
  },
  {
    title: "setup.devices.call_point.title",
    about: "setup.devices.call_point.about",
    icon: BellRingingIcon,
    href: "/setup/call-points",
  },
  {
    title: "setup.devices.display.title",
    about: "setup.devices.display.about",
    icon: MonitorIcon,
    href: "/setup/wall-boards",
  },
  {
    title: "setup.site.title",
    about: "setup.site.about",
    icon: SlidersIcon,
    href: "/setup/site",
  },
] as const;

export function SetupScreen() {
  const { t } = useTranslation();
  return (
    <Screen wide title={t("setup.title")} subtitle={useMember().site.name}>
      <SetupChecklist />
      <Grid minCellWidth={300} maxColumns={3}>
        {EDITORS.map(({ title, about, icon, href }) => (
          <ListRow
            key={href}
            icon={icon}
            title={t(title)}
            subtitle={t(about)}
            className="grow"
            onPress={() => router.push(href)}
          />
        ))}
      </Grid>
    </Screen>
  );
}
