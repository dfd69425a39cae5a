import { zodResolver } from "@hookform/resolvers/zod";
import { newShiftSchema, type Shift } from "@nurse-call/models";
import { t } from "i18next";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import {
  OldHoursSheet,
  type OldHours,
} from "@/components/advanced/roster/OldHoursSheet.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { FormTextField } from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import {
  RecordList,
  type EditorProps,
} from "@/components/basic/RecordList.component";
import { saySavedThen } from "@/lib/say-saved";
import { useFormWrite } from "@/services/api/useWrite";
import { saveShift } from "@/services/directory/directory-writes";
import { useShifts } from "@/services/directory/useDirectory";
import { useOldHours } from "@/services/roster/useRosterPreviews";
import { ACTIVE, ActiveSwitch } from "./ActiveSwitch.component";

function ShiftPatternSheet({ record, onClose }: EditorProps<Shift>) {
  const form = useForm({
    resolver: zodResolver(newShiftSchema.extend(ACTIVE)),
    defaultValues: record ?? {
      name: "",
      startTime: "",
      endTime: "",
      active: true,
    },
  });
  const time = {
    control: form.control,
    hint: t("setup.shifts.timeHint"),
    keyboardType: "numbers-and-punctuation",
    className: "flex-1",
  } as const;
  const oldHours = useOldHours(record?.id);
  const [offer, setOffer] = useState<OldHours>();
  const finish = saySavedThen<void>(onClose);
  const offerOrClose = async () => {
    if (!record) return finish();
    const pattern = { ...record, ...newShiftSchema.parse(form.getValues()) };
    const count = (await oldHours.refetch()).data?.shifts ?? 0;
    const hasNewHours =
      pattern.startTime !== record.startTime ||
      pattern.endTime !== record.endTime;
    if (hasNewHours && count > 0) setOffer({ pattern, count });
    else finish();
  };
  const save = useFormWrite(form, saveShift(record), () => void offerOrClose());
  const count = oldHours.data?.shifts ?? 0;

  if (offer) return <OldHoursSheet {...offer} onClose={onClose} />;
  return (
    <FormSheet
      title={record?.name ?? t("setup.shifts.add")}
      form={form}
      save={save}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("setup.shifts.name")}
      />
      <View className="flex-row gap-3">
        <FormTextField
          {...time}
          name="startTime"
          label={t("setup.shifts.start")}
        />
        <FormTextField {...time} name="endTime" label={t("setup.shifts.end")} />
      </View>
      {record && count > 0 && !form.formState.isDirty && (
        <Banner
          tone="warning"
          title={t("roster.oldHours.count", { count, name: record.name })}
        >
          <Button
            variant="secondary"
            label={t("roster.oldHours.review")}
            onPress={() => setOffer({ pattern: record, count })}
          />
        </Banner>
      )}
      {record && <ActiveSwitch control={form.control} />}
    </FormSheet>
  );
}

export function ShiftPatternsScreen() {
  return (
    <RecordList
      title={t("setup.shifts.title")}
      addLabel={t("setup.shifts.add")}
      query={useShifts()}
      empty={{
        icon: ClockIcon,
        title: t("setup.shifts.none"),
        body: t("setup.shifts.noneBody"),
      }}
      describe={({ name, startTime, endTime }) => ({
        title: name,
        icon: ClockIcon,
        subtitle: `${startTime}–${endTime}`,
      })}
      renderEditor={(props) => <ShiftPatternSheet {...props} />}
    />
  );
}
