import type { Invitation } from "@nurse-call/models";
import { t } from "i18next";
import { PrinterIcon } from "phosphor-react-native/src/icons/Printer";
import { Button } from "@/components/basic/Button.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { toastError } from "@/lib/toast-error";
import { printPage } from "@/lib/print/print";
import { useMember } from "@/services/accounts/session.store";
import { joinLink, joinSheet } from "@/services/accounts/join-sheet";
import { LinkCode } from "@/components/basic/LinkCode.component";

export function Invitations({ invitations }: { invitations: Invitation[] }) {
  const { site } = useMember();
  const [first] = invitations;
  if (!first) return null;
  return (
    <>
      {invitations.length === 1 ? (
        <>
          <Text>{t("setup.invitations.one", { name: first.displayName })}</Text>
          <LinkCode
            link={joinLink(first)}
            label={t("setup.invitations.title")}
          />
        </>
      ) : (
        <Text>
          {t("setup.invitations.many", { count: invitations.length })}
        </Text>
      )}
      <Text variant="caption" colour="muted">
        {t("setup.invitations.once")}
      </Text>
      <Button
        variant="secondary"
        icon={PrinterIcon}
        label={t("setup.invitations.print")}
        onPress={() =>
          void printPage("join-links", joinSheet(site.name, invitations)).catch(
            toastError
          )
        }
      />
    </>
  );
}

export function InvitationsSheet({
  invitations,
  onClose,
}: {
  invitations: Invitation[];
  onClose: () => void;
}) {
  return (
    <Sheet
      open
      keepOnOutsideTap
      title={t("setup.invitations.title")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Invitations invitations={invitations} />
    </Sheet>
  );
}
