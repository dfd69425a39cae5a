import { zodResolver } from "@hookform/resolvers/zod";
import {
  mayBeSomeoneElse,
  occupantChangeSchema,
  RISK_FLAGS,
  type OccupantDetail,
  type RiskFlag,
  type Room,
} from "@nurse-call/models";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import {
  FormError,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { showFormError } from "@/lib/errors";
import { riskIcons } from "@/lib/theme/nurse-call-looks";
import { useWrite } from "@/services/api/useWrite";
import { changeOccupant } from "@/services/nurse-call/occupant-writes";
import { showToast } from "@/lib/toast";
import { DischargeSheet, UndoDischarge } from "./Discharge.component";

export interface RoomSheetProps {
  room: Pick<Room, "id" | "code">;
  onClose: () => void;
}

interface SamePersonProps {
  name: string;
  answer: boolean | undefined;
  onAnswer: (samePerson: boolean) => void;
}

function SamePersonQuestion({ name, answer, onAnswer }: SamePersonProps) {
  const { t } = useTranslation();
  const question = t("requests.rooms.samePerson", { name });
  return (
    <View role="radiogroup" aria-label={question} className="gap-1.5">
      <Text variant="label">{question}</Text>
      <ChipGroup>
        {[true, false].map((same) => (
          <Chip
            key={String(same)}
            label={t(
              same ? "requests.rooms.same" : "requests.rooms.someoneNew"
            )}
            selected={answer === same}
            className="grow"
            onPress={() => onAnswer(same)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

interface OccupantFormProps extends RoomSheetProps {
  occupant: OccupantDetail;
  /** Set once this is no longer who is in the room. */
  onCatchUp: (() => void) | undefined;
}

export function OccupantForm({
  room,
  occupant,
  onCatchUp,
  onClose,
}: OccupantFormProps) {
  const { t } = useTranslation();
  const [discharging, setDischarging] = useState(false);
  const [answer, setAnswer] = useState<boolean>();
  // A colleague's change shows in whatever is not yet touched, so that saving does not undo it.
  const [ticks, setTicks] = useState<Partial<Record<RiskFlag, boolean>>>({});
  const form = useForm({
    resolver: zodResolver(occupantChangeSchema),
    values: { patientLabel: occupant.patientLabel },
    resetOptions: { keepDirtyValues: true },
  });
  const typed = useWatch({ control: form.control, name: "patientLabel" }) ?? "";
  const isRenamed = mayBeSomeoneElse(occupant.patientLabel, typed.trim());
  const samePerson = isRenamed ? answer : true;
  const keptFlags = samePerson === false ? [] : occupant.riskFlags;
  const riskFlags = RISK_FLAGS.filter(
    (flag) => ticks[flag] ?? keptFlags.includes(flag)
  );

  const finish = (message: string) => {
    showToast(message, "success");
    onClose();
  };
  const save = useWrite(changeOccupant(occupant), {
    opened: {
      patientLabel: occupant.patientLabel,
      riskFlags: RISK_FLAGS.filter((flag) => occupant.riskFlags.includes(flag)),
    },
    onError: (error) => showFormError(form, error),
  });
  const submit = form.handleSubmit(({ patientLabel }) =>
    save.mutate(
      { patientLabel: patientLabel ?? "", riskFlags, samePerson },
      { onSuccess: () => finish(t("common.saved")) }
    )
  );
  const discharge = { code: room.code, occupant, onDone: finish };

  if (discharging)
    return (
      <DischargeSheet {...discharge} onClose={() => setDischarging(false)} />
    );

  const movedOn = onCatchUp && (
    <Banner tone="warning" title={t("requests.rooms.movedOn")}>
      <Button label={t("requests.rooms.catchUp")} onPress={onCatchUp} />
    </Banner>
  );
  return (
    <Sheet
      open
      title={t("common.room", { code: room.code })}
      onClose={onClose}
      unsaved={form.formState.isDirty || Object.keys(ticks).length > 0}
      footer={
        movedOn ?? (
          <>
            <FormError control={form.control} />
            <View className="flex-row flex-wrap gap-2">
              <Button
                variant="danger"
                label={t("requests.rooms.discharge")}
                className="grow"
                onPress={() => setDischarging(true)}
              />
              <Button
                label={t("common.save")}
                className="grow-[3]"
                busy={save.isPending}
                disabled={samePerson === undefined}
                onPress={() => void submit()}
              />
            </View>
          </>
        )
      }
    >
      <UndoDischarge {...discharge} />
      <FormTextField
        control={form.control}
        name="patientLabel"
        label={t("requests.rooms.patient")}
        hint={isRenamed ? undefined : t("requests.rooms.patientHint")}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      {isRenamed && (
        <SamePersonQuestion
          name={occupant.patientLabel}
          answer={answer}
          onAnswer={setAnswer}
        />
      )}
      <View className="gap-1.5">
        <Text variant="captionStrong">{t("requests.rooms.risks")}</Text>
        <IconChoice
          label={t("requests.rooms.risks")}
          columns={4}
          choices={RISK_FLAGS.map((value) => ({
            value,
            label: t(`common.risk.${value}`),
            icon: riskIcons[value],
          }))}
          value={riskFlags}
          onChoose={(flag) =>
            setTicks({ ...ticks, [flag]: !riskFlags.includes(flag) })
          }
        />
      </View>
    </Sheet>
  );
}
