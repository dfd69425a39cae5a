import { IdentificationBadgeIcon } from "phosphor-react-native/src/icons/IdentificationBadge";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import {
  interruptsBreaks,
  type ForwardNurseCall,
  type NurseCall,
} from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "@/components/basic/ListRow.component";
import { PersonPicker } from "@/components/advanced/directory/PersonPicker.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Tabs } from "@/components/basic/Tabs.component";
import { Text } from "@/components/basic/Text.component";
import { roleIcon } from "@/lib/theme/role-icons";
import { useRoles, useUsers } from "@/services/directory/useDirectory";
import { useOnShift } from "@/services/shifts/useOnShift";
import { nameOfCalls } from "@/services/nurse-call/wording";
import { useForwardNurseCall } from "@/services/nurse-call/useNurseCallActions";
import { useMember } from "@/services/accounts/session.store";

function RolePicker({
  call,
  onPick,
  disabled,
}: {
  call: NurseCall;
  onPick: (roleId: string) => void;
  disabled: boolean;
}) {
  const { t } = useTranslation();
  const { user } = useMember();
  const roles = useRoles();
  const { data: users = [] } = useUsers();
  const { data: shifts = [] } = useOnShift();

  const giverIds = [user.id, call.state === "accepted" && call.assigneeId];
  const restingIds = new Set(
    shifts
      .filter(({ breakEndsAt }) => breakEndsAt && !interruptsBreaks(call))
      .map(({ userId }) => userId)
  );
  const countHolders = (roleId: string) => {
    const byAccount = new Set(
      users
        .filter(({ roleIds }) => roleIds.includes(roleId))
        .map(({ id }) => id)
    );
    const held = shifts.filter(
      ({ userId, roleIds }) =>
        !giverIds.includes(userId) &&
        (roleIds.includes(roleId) || byAccount.has(userId))
    );
    const holderIds = [...new Set(held.map(({ userId }) => userId))];
    const resting = holderIds.filter((id) => restingIds.has(id)).length;
    return { count: holderIds.length - resting, resting };
  };
  const describe = (count: number, resting: number) =>
    [
      count > 0 && t("requests.forward.onShift", { count }),
      resting > 0 && t("requests.forward.onBreak", { count: resting }),
    ]
      .filter(Boolean)
      .join(" · ") || t("requests.forward.nobody");

  return (
    <QueryState query={roles}>
      {(all) => {
        const offered = all
          .filter((role) => role.active)
          .map((role) => ({ ...role, ...countHolders(role.id) }))
          .sort(
            (left, right) => Math.sign(right.count) - Math.sign(left.count)
          );
        return (
          <View className="gap-2">
            {offered.map(({ id, name, iconKey, count, resting }) => (
              <ListRow
                key={id}
                icon={roleIcon(iconKey)}
                title={name}
                subtitle={describe(count, resting)}
                disabled={disabled || count === 0}
                onPress={() => onPick(id)}
              />
            ))}
            {offered.length === 0 && (
              <Text colour="muted">{t("requests.forward.noRoles")}</Text>
            )}
          </View>
        );
      }}
    </QueryState>
  );
}

interface ForwardSheetProps {
  call: NurseCall;
  onClose: () => void;
  onForwarded: () => void;
}

export function ForwardSheet({
  call,
  onClose,
  onForwarded,
}: ForwardSheetProps) {
  const { t } = useTranslation();
  const { user } = useMember();
  const [tab, setTab] = useState<"people" | "roles">("people");
  const forward = useForwardNurseCall(call.id);
  const send = (target: ForwardNurseCall) =>
    forward.mutate(target, { onSuccess: onForwarded });

  return (
    <Sheet
      open
      title={t("requests.forward.title", { place: nameOfCalls(call) })}
      onClose={onClose}
    >
      <Tabs
        value={tab}
        onChange={setTab}
        tabs={[
          {
            value: "people",
            label: t("requests.forward.people"),
            icon: UsersIcon,
          },
          {
            value: "roles",
            label: t("requests.forward.roles"),
            icon: IdentificationBadgeIcon,
          },
        ]}
      />
      {tab === "people" ? (
        <PersonPicker
          onShiftOnly
          excludeIds={call.assigneeId ? [user.id, call.assigneeId] : [user.id]}
          nearRoomIds={call.roomId ? [call.roomId] : []}
          disabled={forward.isPending}
          onPick={(person) => send({ toUserId: person.id })}
        />
      ) : (
        <RolePicker
          call={call}
          disabled={forward.isPending}
          onPick={(toRoleId) => send({ toRoleId })}
        />
      )}
    </Sheet>
  );
}
