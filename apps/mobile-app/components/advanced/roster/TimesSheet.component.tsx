import { zodResolver } from "@hookform/resolvers/zod";
import { toIso, typedTimeSchema, type RosterEntry } from "@nurse-call/models";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { FormTextField } from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { Text } from "@/components/basic/Text.component";
import { saySavedThen } from "@/lib/say-saved";
import { formatLength } from "@/lib/time/format";
import { useFormWrite } from "@/services/api/useWrite";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";
import { useMember } from "@/services/accounts/session.store";
import { useShifts } from "@/services/directory/useDirectory";
import {
  afternoonEnd,
  isLong,
  placeHours,
} from "@/services/roster/typed-hours.rules";
import { adjustShift } from "@/services/shifts/shift-writes";

const timesSchema = z.object({
  startsAt: typedTimeSchema,
  endsAt: typedTimeSchema,
});
type Times = z.output<typeof timesSchema>;

const asHours = ({ startsAt: startTime, endsAt: endTime }: Times) => ({
  startTime,
  endTime,
});

interface TimesSheetProps {
  entry: RosterEntry;
  onClose: () => void;
}

export function TimesSheet({ entry, onClose }: TimesSheetProps) {
  const { t } = useTranslation();
  const { date, time, hours } = useSiteTime();
  const { timeZone } = useMember().site;
  const pattern = useShifts().data?.find(({ id }) => id === entry.shiftId);
  const [was] = useState({
    startsAt: Date.parse(entry.startsAt),
    endsAt: Date.parse(entry.endsAt),
  });
  // When someone really started is a record, not a plan.
  const hasStarted = was.startsAt <= serverNow() && entry.confirmed;
  const form = useForm({
    resolver: zodResolver(timesSchema),
    defaultValues: { startsAt: time(was.startsAt), endsAt: time(was.endsAt) },
  });
  const placing = {
    was,
    on: pattern && { pattern, date: entry.date },
    timeZone,
  };
  const retime = adjustShift<Times>(entry.id, (times, changed) => {
    const { startsAt, endsAt } = placeHours(asHours(times), placing);
    // A new start can move the same end to another day.
    const movesEnd = changed.endsAt || endsAt !== was.endsAt;
    return {
      startsAt: changed.startsAt ? toIso(startsAt) : undefined,
      endsAt: movesEnd ? toIso(endsAt) : undefined,
    };
  });
  const save = useFormWrite(form, retime, saySavedThen(onClose));

  const typed = timesSchema.safeParse(useWatch({ control: form.control })).data;
  const period = typed && placeHours(asHours(typed), placing);
  const length = period && formatLength(period);
  const reading = period && `${date(period.startsAt)}, ${hours(period)}`;
  const [askedAbout, setAskedAbout] = useState<string>();
  const isDoubtful =
    period &&
    isLong(period) &&
    (period.startsAt !== was.startsAt || period.endsAt !== was.endsAt);
  const isAsking = isDoubtful && askedAbout === reading;
  const likelyEnd = typed && afternoonEnd(asHours(typed), placing);

  const field = (name: keyof Times) => (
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
      save={
        isDoubtful ? { ...save, submit: () => setAskedAbout(reading) } : save
      }
      question={
        isAsking && (
          <>
            <Banner tone="warning" title={t("roster.times.long", { length })} />
            {likelyEnd && (
              <Button
                label={t("roster.times.endAt", { time: likelyEnd })}
                disabled={save.busy}
                onPress={() => {
                  form.setValue("endsAt", likelyEnd, { shouldDirty: true });
                  save.submit();
                }}
              />
            )}
            <Button
              variant="secondary"
              label={t("roster.times.keepLong", { length })}
              busy={save.busy}
              onPress={save.submit}
            />
          </>
        )
      }
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        {!hasStarted && field("startsAt")}
        {field("endsAt")}
      </View>
      <View className="gap-1">
        {period && (
          <Text variant="label" aria-live="polite">
            {`${reading}\n${length}`}
          </Text>
        )}
        <Text variant="caption" colour="muted">
          {t("roster.times.hint")}
        </Text>
      </View>
    </FormSheet>
  );
}
