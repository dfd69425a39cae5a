import type { RosterEntry } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/basic/Text.component";
import { serverNow } from "@/services/clock/clock";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { departureOf } from "@/services/roster/departure.rules";

/** One line under a name, when what is worked is not what was planned. */
export function DepartureNote({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const { time, hours } = useSiteTime();
  const departure = departureOf(entry, serverNow());
  if (!departure) return null;
  return (
    <Text variant="caption">
      {t(`roster.plan.${departure.kind}`, {
        label: "label" in departure ? departure.label : "",
        start: "startsAt" in departure ? time(departure.startsAt) : "",
        hours: "endsAt" in departure ? hours(departure, entry.date) : "",
      })}
    </Text>
  );
}

function Lines({ title, lines }: { title: string; lines: string[] }) {
  return (
    <View>
      <Text variant="captionStrong" colour="muted">
        {title}
      </Text>
      {lines.map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
    </View>
  );
}

export function PlanAndWorked({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const { hours } = useSiteTime();
  const { plan, worked } = entry;
  const describe = (
    shift: Pick<RosterEntry, "label" | "startsAt" | "endsAt">,
    isConfirmed = true
  ) =>
    t(`roster.plan.${isConfirmed ? "stretch" : "unconfirmedStretch"}`, {
      label: shift.label,
      hours: hours(shift, entry.date),
    });

  return (
    <>
      <Lines
        title={t(plan ? "roster.plan.planned" : "roster.plan.unplanned")}
        lines={[plan ? describe(plan) : t("roster.plan.unplannedBody")]}
      />
      {plan && worked.length > 0 && (
        <Lines
          title={t("roster.plan.stretches")}
          lines={worked.map((stretch) => describe(stretch, stretch.confirmed))}
        />
      )}
    </>
  );
}
