import { zodResolver } from "@hookform/resolvers/zod";
import { newUserSchema, type Invitation, type User } from "@nurse-call/models";
import { t } from "i18next";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import type { z } from "zod";
import { Button } from "@/components/basic/Button.component";
import {
  FormSwitch,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { toggled } from "@/components/basic/picking";
import { RecordChips } from "@/components/basic/RecordChips.component";
import type { EditorProps } from "@/components/basic/RecordList.component";
import { ConfirmSheet } from "@/components/basic/Sheet.component";
import { saySavedThen } from "@/lib/say-saved";
import {
  inviteUser,
  saveUser,
  type InvitedUser,
} from "@/services/accounts/account-writes";
import { useFormWrite, useWrite } from "@/services/api/useWrite";
import { useRoles } from "@/services/directory/useDirectory";
import { useMember } from "@/services/accounts/session.store";
import {
  ACTIVE,
  ActiveSwitch,
} from "@/components/advanced/directory/ActiveSwitch.component";
import { InvitationsSheet } from "./Invitations.component";

const formSchema = newUserSchema.omit({ password: true }).extend(ACTIVE);
const NOBODY: z.input<typeof formSchema> = {
  displayName: "",
  username: "",
  roleIds: [],
  isLead: false,
  isAdmin: false,
  active: true,
};

export function UserSheet({
  record,
  hasJoined,
  onClose,
}: EditorProps<User> & { hasJoined: boolean }) {
  const isSelf = useMember().user.id === record?.id;
  const { data: roles } = useRoles();
  const [invitation, setInvitation] = useState<Invitation>();
  const [isResetting, setResetting] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: record
      ? { ...record, username: record.username ?? "" }
      : NOBODY,
  });
  const { control } = form;
  const { field: roleIds } = useController({ control, name: "roleIds" });

  const showLink = ({ displayName, username, joinCode }: InvitedUser) =>
    username && joinCode
      ? setInvitation({ displayName, username, joinCode })
      : onClose();
  const invite = useWrite(inviteUser, { onDone: showLink });
  const save = useFormWrite(
    form,
    saveUser(record),
    record ? saySavedThen(onClose) : showLink
  );

  if (invitation)
    return <InvitationsSheet invitations={[invitation]} onClose={onClose} />;
  if (record && isResetting) {
    return (
      <ConfirmSheet
        open
        danger
        title={t("setup.users.reset")}
        body={t("setup.users.resetBody", { name: record.displayName })}
        confirmLabel={t("setup.users.reset")}
        busy={invite.isPending}
        onConfirm={() => invite.mutate(record.id)}
        onClose={() => setResetting(false)}
      />
    );
  }
  return (
    <FormSheet
      title={record?.displayName ?? t("setup.users.add")}
      form={form}
      save={save}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t("setup.users.displayName")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="username"
        label={t("setup.users.username")}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <RecordChips
        role="checkbox"
        label={t("setup.users.roles")}
        items={roles}
        selectedIds={roleIds.value ?? []}
        onPress={(id) => roleIds.onChange(toggled(roleIds.value ?? [], id))}
      />
      <FormSwitch
        control={control}
        name="isLead"
        label={t("setup.users.isLead")}
      />
      <FormSwitch
        control={control}
        name="isAdmin"
        label={t("setup.users.isAdmin")}
      />
      {record && (
        <ActiveSwitch
          control={control}
          label={t("setup.users.active")}
          hint={t("setup.users.activeHint")}
        />
      )}
      {record?.active && !isSelf && (
        <Button
          variant="secondary"
          icon={QrCodeIcon}
          label={t(hasJoined ? "setup.users.reset" : "setup.users.newLink")}
          busy={invite.isPending}
          onPress={() =>
            hasJoined ? setResetting(true) : invite.mutate(record.id)
          }
        />
      )}
    </FormSheet>
  );
}
