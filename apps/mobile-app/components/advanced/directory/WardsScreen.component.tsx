import { zodResolver } from "@hookform/resolvers/zod";
import { newWardSchema, type Ward } from "@nurse-call/models";
import { t } from "i18next";
import { HospitalIcon } from "phosphor-react-native/src/icons/Hospital";
import { useForm } from "react-hook-form";
import { FormTextField } from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import {
  RecordList,
  type EditorProps,
} from "@/components/basic/RecordList.component";
import { saySavedThen } from "@/lib/say-saved";
import { useFormWrite } from "@/services/api/useWrite";
import { saveWard } from "@/services/directory/directory-writes";
import { useRooms, useWards } from "@/services/directory/useDirectory";
import { ACTIVE, ActiveSwitch } from "./ActiveSwitch.component";

function WardSheet({ record, onClose }: EditorProps<Ward>) {
  const form = useForm({
    resolver: zodResolver(newWardSchema.extend(ACTIVE)),
    defaultValues: record ?? { name: "", active: true },
  });
  const save = useFormWrite(form, saveWard(record), saySavedThen(onClose));
  return (
    <FormSheet
      title={record?.name ?? t("setup.wards.add")}
      form={form}
      save={save}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("setup.wards.name")}
        autoFocus={!record}
      />
      {record && <ActiveSwitch control={form.control} />}
    </FormSheet>
  );
}

export function WardsScreen() {
  const rooms = useRooms().data ?? [];
  const roomCount = ({ id }: Ward) =>
    rooms.filter(({ wardId, active }) => active && wardId === id).length;
  return (
    <RecordList
      title={t("setup.wards.title")}
      addLabel={t("setup.wards.add")}
      query={useWards()}
      empty={{
        icon: HospitalIcon,
        title: t("setup.wards.none"),
        body: t("setup.wards.noneBody"),
      }}
      describe={(ward) => ({
        title: ward.name,
        icon: HospitalIcon,
        subtitle: t("setup.wards.roomCount", { count: roomCount(ward) }),
      })}
      renderEditor={(props) => <WardSheet {...props} />}
    />
  );
}
