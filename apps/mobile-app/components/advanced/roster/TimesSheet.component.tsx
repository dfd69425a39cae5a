import { zodResolver } from "@hookform/resolvers/zod";
import {
  shiftOn,
  siteDate,
  toIso,
  typedTimeSchema,
  type RosterEntry,
} from "@nurse-call/models";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { FormTextField } from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { Text } from "@/components/basic/Text.component";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";
import { useMember } from "@/services/accounts/session.store";
import { shiftApi } from "@/services/shifts/useShiftActions";

const timesSchema = z.object({
  startsAt: typedTimeSchema,
  endsAt: typedTimeSchema,
});

interface TimesSheetProps {
  entry: RosterEntry;
  onClose: () => void;
}

export function TimesSheet({ entry, onClose }: TimesSheetProps) {
  const { t } = useTranslation();
  const { time } = useSiteTime();
  const { timeZone } = useMember().site;
  const startedAt = Date.parse(entry.startsAt);
  // When someone really started is a record, not a plan.
  const hasStarted = startedAt <= serverNow() && entry.confirmed;
  const form = useForm({
    resolver: zodResolver(timesSchema),
    defaultValues: {
      startsAt: time(entry.startsAt),
      endsAt: time(entry.endsAt),
    },
  });
  const save = (times: z.output<typeof timesSchema>) => {
    const period = shiftOn(
      { startTime: times.startsAt, endTime: times.endsAt },
      siteDate(startedAt, timeZone),
      timeZone
    );
    const keepsStart = times.startsAt === time(startedAt);
    return shiftApi.adjust(entry.id, {
      startsAt: keepsStart ? undefined : toIso(period.startsAt),
      endsAt: toIso(period.endsAt),
    });
  };
  const field = (name: "startsAt" | "endsAt") => (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`roster.times.${name}`)}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      selectTextOnFocus
      className="flex-1"
    />
  );

  return (
    <FormSheet
      title={t("roster.times.title", { name: entry.userName })}
      form={form}
      save={save}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        {!hasStarted && field("startsAt")}
        {field("endsAt")}
      </View>
      <Text variant="caption" colour="muted">
        {t("roster.times.hint")}
      </Text>
    </FormSheet>
  );
}
