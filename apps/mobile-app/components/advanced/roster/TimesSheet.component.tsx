import { zodResolver } from "@hookform/resolvers/zod";
import {
  shiftOn,
  siteDate,
  toIso,
  typedTimeSchema,
  type RosterEntry,
} from "@nurse-call/models";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { FormTextField } from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { Text } from "@/components/basic/Text.component";
import { saySavedThen } from "@/lib/say-saved";
import { useFormWrite } from "@/services/api/useWrite";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";
import { useMember } from "@/services/accounts/session.store";
import { adjustShift } from "@/services/shifts/shift-writes";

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
  const [opened] = useState({
    startsAt: time(entry.startsAt),
    endsAt: time(entry.endsAt),
  });
  const form = useForm({
    resolver: zodResolver(timesSchema),
    defaultValues: opened,
  });
  const periodOf = ({ startsAt, endsAt }: typeof opened) =>
    shiftOn(
      { startTime: startsAt, endTime: endsAt },
      siteDate(startedAt, timeZone),
      timeZone
    );
  const retime = adjustShift<typeof opened>(entry.id, (times, changed) => {
    const { startsAt, endsAt } = periodOf(times);
    // A new start can move the same end to another day.
    const movesEnd = changed.endsAt || endsAt !== periodOf(opened).endsAt;
    return {
      startsAt: changed.startsAt ? toIso(startsAt) : undefined,
      endsAt: movesEnd ? toIso(endsAt) : undefined,
    };
  });
  const save = useFormWrite(form, retime, saySavedThen(onClose));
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
