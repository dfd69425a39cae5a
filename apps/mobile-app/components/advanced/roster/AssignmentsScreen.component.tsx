import { zodResolver } from "@hookform/resolvers/zod";
import { newAssignmentSchema, type Assignment } from "@nurse-call/models";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  ACTIVE,
  ActiveSwitch,
} from "@/components/advanced/directory/ActiveSwitch.component";
import { FormTextField } from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { LeadsOnly } from "@/components/advanced/directory/LeadsOnly.component";
import { toggled } from "@/components/basic/picking";
import { RecordChips } from "@/components/basic/RecordChips.component";
import {
  RecordList,
  type EditorProps,
} from "@/components/basic/RecordList.component";
import { saySavedThen } from "@/lib/say-saved";
import { useFormWrite } from "@/services/api/useWrite";
import { saveAssignment } from "@/services/directory/directory-writes";
import {
  useAssignments,
  useRoles,
  useWards,
} from "@/services/directory/useDirectory";
import { useRoomSummary } from "@/services/shifts/useRoomSummary";
import { RoomsField } from "./RoomsField.component";

function AssignmentSheet({ record, onClose }: EditorProps<Assignment>) {
  const { t } = useTranslation();
  const { data: roles } = useRoles();
  const { data: wards } = useWards();
  const [areRoomsValid, setRoomsValid] = useState(true);
  const form = useForm({
    resolver: zodResolver(newAssignmentSchema.extend(ACTIVE)),
    defaultValues: record ?? {
      label: "",
      roomIds: [],
      roleIds: [],
      wardId: null,
      active: true,
    },
  });
  const { control } = form;
  const { field: rooms } = useController({ control, name: "roomIds" });
  const { field: roleIds } = useController({ control, name: "roleIds" });
  const { field: ward } = useController({ control, name: "wardId" });

  const save = useFormWrite(
    form,
    saveAssignment(record),
    saySavedThen(onClose)
  );
  return (
    <FormSheet
      title={record?.label ?? t("roster.assignments.add")}
      form={form}
      save={save}
      disabled={!areRoomsValid}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        label={t("roster.assignments.name")}
        hint={t("roster.assignments.nameHint")}
      />
      <RoomsField
        value={rooms.value}
        onValidity={setRoomsValid}
        onChange={(roomIds) => {
          rooms.onChange(roomIds);
          // Rooms picked by hand say for themselves which ward it is in.
          if (roomIds.length > 0) ward.onChange(null);
        }}
      />
      {rooms.value.length === 0 && (
        <RecordChips
          role="radio"
          label={t("roster.assignments.ward")}
          items={wards}
          selectedIds={[ward.value]}
          onPress={(id) => ward.onChange(id === ward.value ? null : id)}
        />
      )}
      <RecordChips
        role="checkbox"
        label={t("roster.assignments.roles")}
        items={roles}
        selectedIds={roleIds.value ?? []}
        onPress={(id) => roleIds.onChange(toggled(roleIds.value ?? [], id))}
      />
      {record && (
        <ActiveSwitch
          control={control}
          hint={t("roster.assignments.keepCopies")}
        />
      )}
    </FormSheet>
  );
}

export function AssignmentsScreen() {
  const { t } = useTranslation();
  const summarise = useRoomSummary();
  const title = t("roster.assignments.title");
  return (
    <LeadsOnly title={title}>
      <RecordList
        title={title}
        addLabel={t("roster.assignments.add")}
        query={useAssignments()}
        empty={{
          icon: BedIcon,
          title: t("roster.assignments.none"),
          body: t("roster.assignments.noneBody"),
        }}
        describe={({ label, roomIds }) => ({
          title: label,
          subtitle: summarise(roomIds),
        })}
        renderEditor={(props) => <AssignmentSheet {...props} />}
      />
    </LeadsOnly>
  );
}
