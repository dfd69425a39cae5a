import {
  CLEARED_AT_BEDSIDE,
  outranks,
  type NurseCall,
} from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { Tick } from "@/components/basic/Tick.component";
import { outcomeLabel } from "@/lib/i18n/wording";
import { outcomeIcon } from "@/lib/theme/nurse-call-looks";
import { queueComplete } from "@/services/queue/queue";
import { nameOfCalls } from "@/services/nurse-call/wording";
import { useMember } from "@/services/accounts/session.store";
import { showToast } from "@/lib/toast";
import { Need } from "./Need.component";

const CARE_GIVEN = "care_given";

interface OutcomeSheetProps {
  call: NurseCall;
  /** The room's other calls that this person holds. */
  alsoHeld: NurseCall[];
  onClose: () => void;
  onChosen: () => void;
}

export function OutcomeSheet({
  onClose,
  onChosen,
  ...live
}: OutcomeSheetProps) {
  const { t } = useTranslation();
  const { outcomeCodes } = useMember().site;
  // As they stood at Mark complete: a call or a press that comes later is not closed by it.
  const [{ call, alsoHeld }] = useState(live);
  const others = alsoHeld.filter(({ id }) =>
    live.alsoHeld.some((held) => held.id === id)
  );
  const [chosen, setChosen] = useState<Record<string, boolean>>({});
  // Finishing the drink says nothing about the fall, another patient, or a call for help.
  const goesWithIt = (other: NurseCall) =>
    outcomeCodes.includes(CARE_GIVEN) &&
    !other.help &&
    !outranks(other.priority, call.priority) &&
    other.stayId === call.stayId &&
    other.patientLabel === call.patientLabel;
  const isTicked = (other: NurseCall) => chosen[other.id] ?? goesWithIt(other);
  // That one is the room's own button's to record, unless the site lists no other.
  const offered = outcomeCodes.filter(
    (code) => code !== CLEARED_AT_BEDSIDE || outcomeCodes.length === 1
  );

  const complete = async (code: string) => {
    onChosen();
    // That one call was a duplicate or a false alarm says nothing about the others.
    const ticked = others.filter((other) =>
      code === CARE_GIVEN ? isTicked(other) : chosen[other.id]
    );
    const results = await Promise.all(
      [call, ...ticked].map(({ id, pressCount }) =>
        queueComplete(id, code, pressCount)
      )
    );
    if (results.every(({ status }) => status === "sent"))
      showToast(
        t("requests.done.complete", { calls: nameOfCalls(call, ...ticked) }),
        "success"
      );
  };

  return (
    <Sheet open title={t("requests.outcome.title")} onClose={onClose}>
      {others.length > 0 ? (
        <View className="gap-2">
          <Need call={call} />
          <Text variant="captionStrong" colour="muted">
            {t(
              others.some(goesWithIt)
                ? "requests.outcome.alsoWithCare"
                : "requests.outcome.also"
            )}
          </Text>
          {others.map((other) => (
            <ListRow
              key={other.id}
              title=""
              role="checkbox"
              aria-checked={isTicked(other)}
              trailing={<Tick checked={isTicked(other)} />}
              onPress={() =>
                setChosen({ ...chosen, [other.id]: !isTicked(other) })
              }
            >
              <Need
                call={other}
                remark={
                  other.patientLabel === call.patientLabel
                    ? undefined
                    : other.patientLabel
                }
              />
            </ListRow>
          ))}
        </View>
      ) : (
        <Text colour="muted">{t("requests.outcome.prompt")}</Text>
      )}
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
