import { zodResolver } from "@hookform/resolvers/zod";
import { newShiftSchema, type Shift } from "@nurse-call/models";
import { t } from "i18next";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { useForm } from "react-hook-form";
import { View } from "react-native";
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
  const save = useFormWrite(form, saveShift(record), saySavedThen(onClose));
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
