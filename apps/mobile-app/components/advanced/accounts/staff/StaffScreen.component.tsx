import type { User } from "@nurse-call/models";
import { router } from "expo-router";
import { t } from "i18next";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { UploadSimpleIcon } from "phosphor-react-native/src/icons/UploadSimple";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useState } from "react";
import { Button } from "@/components/basic/Button.component";
import { RecordList } from "@/components/basic/RecordList.component";
import { ConfirmSheet } from "@/components/basic/Sheet.component";
import { roleIcon } from "@/lib/theme/role-icons";
import { renewInvitations } from "@/services/accounts/account-writes";
import { useWrite } from "@/services/api/useWrite";
import { useRoles, useUsers } from "@/services/directory/useDirectory";
import { useSetupProgress } from "@/services/directory/useSetup";
import { InvitationsSheet } from "./Invitations.component";
import { UserSheet } from "./UserSheet.component";

function RenewLinks({
  count,
  onClose,
}: {
  count: number;
  onClose: () => void;
}) {
  const renew = useWrite(renewInvitations);
  if (renew.data)
    return (
      <InvitationsSheet
        invitations={renew.data.invitations}
        onClose={onClose}
      />
    );
  return (
    <ConfirmSheet
      open
      title={t("setup.users.renewTitle", { count })}
      body={t("setup.users.renewBody")}
      confirmLabel={t("setup.users.renewConfirm")}
      busy={renew.isPending}
      onConfirm={() => renew.mutate()}
      onClose={onClose}
    />
  );
}

export function StaffScreen() {
  const roles = useRoles().data ?? [];
  const notJoined = new Set(useSetupProgress().data?.notJoinedIds);
  const [isRenewing, setRenewing] = useState(false);

  const describe = ({
    id,
    displayName,
    username,
    roleIds,
    isLead,
    isAdmin,
  }: User) => {
    const own = roles.filter((role) => roleIds.includes(role.id));
    const facts = [
      username,
      ...own.map(({ name }) => name),
      isLead && t("setup.users.isLead"),
      isAdmin && t("setup.users.isAdmin"),
    ];
    return {
      title: displayName,
      icon: roleIcon(own[0]?.iconKey ?? ""),
      subtitle: facts.filter(Boolean).join(" · "),
      warning: notJoined.has(id) && t("setup.users.notJoined"),
    };
  };

  return (
    <RecordList
      title={t("setup.users.title")}
      addLabel={t("setup.users.add")}
      query={useUsers()}
      empty={{ icon: UsersIcon, title: t("setup.users.none") }}
      describe={describe}
      renderEditor={(props) => (
        <UserSheet
          {...props}
          hasJoined={!notJoined.has(props.record?.id ?? "")}
        />
      )}
      actions={
        <>
          {notJoined.size > 0 && (
            <Button
              variant="quiet"
              icon={QrCodeIcon}
              label={t("setup.users.renew")}
              onPress={() => setRenewing(true)}
            />
          )}
          <Button
            variant="quiet"
            icon={UploadSimpleIcon}
            label={t("setup.users.import")}
            onPress={() => router.push("/setup/staff-import")}
          />
          {isRenewing && (
            <RenewLinks
              count={notJoined.size}
              onClose={() => setRenewing(false)}
            />
          )}
        </>
      }
    />
  );
}
