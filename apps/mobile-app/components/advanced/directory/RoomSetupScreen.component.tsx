import { zodResolver } from "@hookform/resolvers/zod";
import {
  formatRoomRange,
  newRoomSchema,
  newRoomsSchema,
  type Room,
} from "@nurse-call/models";
import { t } from "i18next";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import {
  useController,
  useForm,
  useWatch,
  type Control,
  type FieldPath,
} from "react-hook-form";
import { Banner } from "@/components/basic/Banner.component";
import {
  FormNumberField,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { RecordChips } from "@/components/basic/RecordChips.component";
import { RecordList } from "@/components/basic/RecordList.component";
import { saySavedThen } from "@/lib/say-saved";
import { useFormWrite } from "@/services/api/useWrite";
import { addRooms, changeRoom } from "@/services/directory/directory-writes";
import { useRooms, useWards } from "@/services/directory/useDirectory";
import { ACTIVE, ActiveSwitch } from "./ActiveSwitch.component";

function WardField<Values extends { wardId: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { field, fieldState } = useController({
    control,
    name: "wardId" as FieldPath<Values>,
  });
  return (
    <RecordChips
      role="radio"
      label={t("setup.rooms.ward")}
      items={useWards().data}
      selectedIds={[String(field.value)]}
      onPress={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

function AddRoomsSheet({ onClose }: { onClose: () => void }) {
  const wards = useWards().data?.filter(({ active }) => active) ?? [];
  const form = useForm({
    resolver: zodResolver(newRoomsSchema, undefined, { raw: true }),
    defaultValues: {
      wardId: wards.length === 1 ? wards[0]?.id : "",
      rooms: "",
      bedsEach: 1,
    },
  });
  const { control } = form;
  const codes = newRoomsSchema.safeParse(useWatch({ control })).data?.codes;
  const save = useFormWrite(form, addRooms, saySavedThen(onClose));
  return (
    <FormSheet
      title={t("setup.rooms.add")}
      form={form}
      save={save}
      disabled={wards.length === 0}
      onClose={onClose}
    >
      {wards.length === 0 && (
        <Banner tone="warning" title={t("setup.rooms.needsWard")} />
      )}
      <WardField control={control} />
      <FormTextField
        control={control}
        name="rooms"
        label={t("setup.rooms.range")}
        hint={t("setup.rooms.rangeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormNumberField
        control={control}
        name="bedsEach"
        label={t("setup.rooms.beds")}
        hint={t("setup.rooms.bedsHint")}
      />
      {codes && (
        <Banner
          icon={BedIcon}
          title={t("setup.rooms.preview", {
            count: codes.length,
            codes: formatRoomRange(codes),
          })}
        />
      )}
    </FormSheet>
  );
}

function RoomSheet({ record, onClose }: { record: Room; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(newRoomSchema.extend(ACTIVE)),
    defaultValues: record,
  });
  const save = useFormWrite(form, changeRoom(record.id), saySavedThen(onClose));
  return (
    <FormSheet
      title={t("common.room", { code: record.code })}
      form={form}
      save={save}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t("setup.rooms.code")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <WardField control={form.control} />
      <ActiveSwitch control={form.control} />
    </FormSheet>
  );
}

export function RoomSetupScreen() {
  const wardNames = new Map(useWards().data?.map(({ id, name }) => [id, name]));
  return (
    <RecordList
      title={t("setup.rooms.title")}
      addLabel={t("setup.rooms.add")}
      query={useRooms()}
      empty={{
        icon: BedIcon,
        title: t("setup.rooms.none"),
        body: t("setup.rooms.noneBody"),
      }}
      describe={({ code, wardId }) => ({
        title: t("common.room", { code }),
        icon: BedIcon,
        subtitle: wardNames.get(wardId),
      })}
      renderEditor={({ record, onClose }) =>
        record ? (
          <RoomSheet record={record} onClose={onClose} />
        ) : (
          <AddRoomsSheet onClose={onClose} />
        )
      }
    />
  );
}
