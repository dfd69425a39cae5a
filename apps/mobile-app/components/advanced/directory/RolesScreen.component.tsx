import { zodResolver } from "@hookform/resolvers/zod";
import { newRoleSchema, NO_DUTIES, type Role } from "@nurse-call/models";
import { useLocalSearchParams } from "expo-router";
import { t } from "i18next";
import { MagicWandIcon } from "phosphor-react-native/src/icons/MagicWand";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { Button } from "@/components/basic/Button.component";
import {
  FormSwitch,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import {
  RecordList,
  type EditorProps,
} from "@/components/basic/RecordList.component";
import { Text } from "@/components/basic/Text.component";
import { saySavedThen } from "@/lib/say-saved";
import { roleIcon, roleIcons } from "@/lib/theme/role-icons";
import { useFormWrite } from "@/services/api/useWrite";
import { saveRole } from "@/services/directory/directory-writes";
import { describeDuties } from "@/services/directory/duty-wording";
import {
  useAssignments,
  useRoles,
  useUsers,
} from "@/services/directory/useDirectory";
import { ACTIVE, ActiveSwitch } from "./ActiveSwitch.component";
import { FirstForField } from "./FirstForField.component";
import { RolePresetSheet } from "./RolePresetSheet.component";

const TEAMS = ["emergencyTeam", "duressTeam"] as const;

function RoleSheet({ record, onClose }: EditorProps<Role>) {
  const form = useForm({
    resolver: zodResolver(newRoleSchema.extend(ACTIVE)),
    defaultValues: record ?? {
      name: "",
      iconKey: "nurse",
      active: true,
      ...NO_DUTIES,
    },
  });
  const { field: iconKey } = useController({
    control: form.control,
    name: "iconKey",
  });
  const { field: firstFor } = useController({
    control: form.control,
    name: "firstFor",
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
      <FirstForField
        value={firstFor.value ?? []}
        onChange={firstFor.onChange}
      />
      {TEAMS.map((team) => (
        <FormSwitch
          key={team}
          control={form.control}
          name={team}
          label={t(`setup.duties.${team}`)}
          hint={t(`setup.duties.${team}Hint`)}
        />
      ))}
      <Text variant="label" className="-mb-2.5">
        {t("setup.roles.icon")}
      </Text>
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

/** The roles that a person or an assignment has, once both are known. */
function useGivenRoleIds(): Set<string> | undefined {
  const { data: users } = useUsers();
  const { data: assignments } = useAssignments();
  if (!users || !assignments) return undefined;
  return new Set(
    [...users, ...assignments].flatMap(({ active, roleIds }) =>
      active ? roleIds : []
    )
  );
}

export function RolesScreen() {
  const { presets } = useLocalSearchParams<{ presets?: "open" }>();
  const [isChoosing, setChoosing] = useState(presets === "open");
  const givenIds = useGivenRoleIds();
  return (
    <>
      <RecordList
        title={t("setup.roles.title")}
        addLabel={t("setup.roles.add")}
        query={useRoles()}
        actions={
          <Button
            variant="secondary"
            icon={MagicWandIcon}
            label={t("setup.presets.open")}
            onPress={() => setChoosing(true)}
          />
        }
        empty={{
          icon: roleIcon("other"),
          title: t("setup.roles.none"),
          body: t("setup.roles.noneBody"),
        }}
        describe={(role) => {
          const duties = describeDuties(role);
          const isUndone =
            role.active && duties !== "" && givenIds?.has(role.id) === false;
          return {
            title: role.name,
            subtitle: duties,
            icon: roleIcon(role.iconKey),
            warning: isUndone && t("setup.roles.unheld"),
          };
        }}
        renderEditor={(props) => <RoleSheet {...props} />}
      />
      {isChoosing && <RolePresetSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
