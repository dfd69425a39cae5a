import { isLeadOrAdmin } from "@nurse-call/models";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMember } from "@/services/accounts/session.store";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { Screen } from "@/components/basic/Screen.component";

/** Stands in for a whole screen that was reached by its link. */
export function LeadsOnly({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  if (isLeadOrAdmin(useMember().user)) return children;
  return (
    <Screen title={title}>
      <EmptyState icon={UsersIcon} title={t("roster.leadsOnly")} />
    </Screen>
  );
}
