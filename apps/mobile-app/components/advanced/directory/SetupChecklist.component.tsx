import { router } from "expo-router";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/basic/Badge.component";
import { Section } from "@/components/basic/Card.component";
import { IconBadge } from "@/components/basic/Icon.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Text } from "@/components/basic/Text.component";
import {
  useRoles,
  useRooms,
  useUsers,
  useWards,
} from "@/services/directory/useDirectory";
import { useOnShift } from "@/services/shifts/useOnShift";
import { useMember } from "@/services/accounts/session.store";
import { useSetupProgress } from "@/services/directory/useSetup";

function Steps() {
  const { t } = useTranslation();
  const count = (query: { data?: unknown[] }) => query.data?.length ?? 0;
  const hasRoles = count(useRoles()) > 0;
  const steps = [
    {
      name: "ward",
      href: "/setup/wards",
      isDone: count(useWards()) > 0,
      hint: undefined,
    },
    {
      name: "rooms",
      href: "/setup/rooms",
      isDone: count(useRooms()) > 0,
      hint: undefined,
    },
    {
      name: "roles",
      href: hasRoles ? "/setup/roles" : "/setup/roles?presets=open",
      isDone: hasRoles,
      hint: t("setup.checklist.rolesHint"),
    },
    {
      name: "staff",
      href: "/setup/staff",
      isDone: count(useUsers()) > 1,
      hint: undefined,
    },
    {
      name: "shift",
      href: "/shift-start",
      isDone: count(useOnShift()) > 0,
      hint: t("setup.checklist.shiftHint"),
    },
    {
      name: "call",
      href: "/raise",
      isDone: false,
      hint: t("setup.checklist.callHint"),
    },
  ] as const;
  const done = steps.filter(({ isDone }) => isDone).length;

  return (
    <Section
      title={t("setup.checklist.title")}
      action={
        <Badge
          label={t("setup.checklist.progress", { done, total: steps.length })}
        />
      }
    >
      {steps.map(({ name, href, isDone, hint }, index) => (
        <ListRow
          key={name}
          title={t(`setup.checklist.${name}`)}
          subtitle={isDone ? t("setup.checklist.done") : hint}
          leading={
            isDone ? (
              <IconBadge
                icon={CheckIcon}
                size={40}
                fill="accent"
                colour="onAccent"
                weight="bold"
              />
            ) : (
              <View className="size-10 items-center justify-center rounded-full border-2 border-line">
                <Text variant="label" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </Text>
              </View>
            )
          }
          onPress={() => router.push(href)}
        />
      ))}
    </Section>
  );
}

function UntilFirstCall() {
  return useSetupProgress().data?.hasAcceptedNurseCall === false ? (
    <Steps />
  ) : null;
}

/** Leads an administrator from an empty site to its first accepted call, and then goes away. */
export function SetupChecklist() {
  return useMember().user.isAdmin ? <UntilFirstCall /> : null;
}
