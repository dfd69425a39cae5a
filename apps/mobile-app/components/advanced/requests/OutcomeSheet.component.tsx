import { CLEARED_AT_BEDSIDE, type NurseCall } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { outcomeLabel } from "@/lib/i18n/wording";
import { outcomeIcon } from "@/lib/theme/call-looks";
import { queueComplete } from "@/services/queue/queue";
import { placeOf } from "@/services/requests/call-wording";
import { useMember } from "@/services/session/session.store";
import { showToast } from "@/services/toast/toast";

interface OutcomeSheetProps {
  call: NurseCall;
  onClose: () => void;
  onChosen: () => void;
}

export function OutcomeSheet({ call, onClose, onChosen }: OutcomeSheetProps) {
  const { t } = useTranslation();
  const { outcomeCodes } = useMember().site;
  // That one is the room's own button's to record, unless the site lists no other.
  const offered = outcomeCodes.filter(
    (code) => code !== CLEARED_AT_BEDSIDE || outcomeCodes.length === 1
  );

  const complete = async (code: string) => {
    onChosen();
    const { status } = await queueComplete(call.id, code);
    if (status === "sent")
      showToast(
        t("requests.done.complete", { place: placeOf(call) }),
        "success"
      );
  };

  return (
    <Sheet open title={t("requests.outcome.title")} onClose={onClose}>
      <Text colour="muted">{t("requests.outcome.prompt")}</Text>
      <IconChoice
        label={t("requests.outcome.title")}
        columns={2}
        choices={offered.map((code) => ({
          value: code,
          label: outcomeLabel(code),
          icon: outcomeIcon(code),
        }))}
        onChoose={(code) => void complete(code)}
      />
    </Sheet>
  );
}
