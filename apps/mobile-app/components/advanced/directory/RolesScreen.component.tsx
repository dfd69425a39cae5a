import { zodResolver } from "@hookform/resolvers/zod";
import { newRoleSchema, type Role } from "@nurse-call/models";
import { t } from "i18next";
import { useController, useForm } from "react-hook-form";
import { FormTextField } from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import {
  RecordList,
  type EditorProps,
} from "@/components/basic/RecordList.component";
import { saySavedThen } from "@/lib/say-saved";
import { roleIcon, roleIcons } from "@/lib/theme/role-icons";
import { useFormWrite } from "@/services/api/useWrite";
import { saveRole } from "@/services/directory/directory-writes";
import { useRoles } from "@/services/directory/useDirectory";
import { ACTIVE, ActiveSwitch } from "./ActiveSwitch.component";

function RoleSheet({ record, onClose }: EditorProps<Role>) {
  const form = useForm({
    resolver: zodResolver(newRoleSchema.extend(ACTIVE)),
    defaultValues: record ?? { name: "", iconKey: "nurse", active: true },
  });
  const { field: iconKey } = useController({
    control: form.control,
    name: "iconKey",
  });
  const choices = roleIcons.map(({ key, icon }) => ({
    value: key,
    icon,
    label: t(`setup.roles.icons.${key}`),
  }));
  const save = useFormWrite(form, saveRole(record), saySavedThen(onClose));
  return (
    <FormSheet
      title={record?.name ?? t("setup.roles.add")}
      form={form}
      save={save}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("setup.roles.name")}
      />
      <IconChoice<string>
        label={t("setup.roles.icon")}
        choices={choices}
        value={iconKey.value}
        onChoose={iconKey.onChange}
      />
      {record && <ActiveSwitch control={form.control} />}
    </FormSheet>
  );
}

export function RolesScreen() {
  return (
    <RecordList
      title={t("setup.roles.title")}
      addLabel={t("setup.roles.add")}
      query={useRoles()}
      empty={{
        icon: roleIcon("other"),
        title: t("setup.roles.none"),
        body: t("setup.roles.noneBody"),
      }}
      describe={({ name, iconKey }) => ({
        title: name,
        icon: roleIcon(iconKey),
      })}
      renderEditor={(props) => <RoleSheet {...props} />}
    />
  );
}
