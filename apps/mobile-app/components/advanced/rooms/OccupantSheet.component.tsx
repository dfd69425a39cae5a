import { zodResolver } from "@hookform/resolvers/zod";
import {
  occupantChangeSchema,
  RISK_FLAGS,
  type Occupant,
  type Room,
} from "@nurse-call/models";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/basic/Button.component";
import {
  FormError,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { toggled } from "@/components/basic/picking";
import { QueryState } from "@/components/basic/QueryState.component";
import { ConfirmSheet, Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { showFormError, toastError } from "@/lib/errors";
import { riskIcons } from "@/lib/theme/call-looks";
import {
  useDischarge,
  useOccupants,
  useSaveOccupant,
} from "@/services/occupants/useOccupants";
import { showToast } from "@/services/toast/toast";

interface OccupantSheetProps {
  room: Pick<Room, "id" | "code">;
  onClose: () => void;
}

function OccupantForm({
  room,
  occupant,
  onClose,
}: OccupantSheetProps & { occupant: Occupant | undefined }) {
  const { t } = useTranslation();
  const save = useSaveOccupant(room.id);
  const discharge = useDischarge(room.id);
  const [discharging, setDischarging] = useState(false);
  const form = useForm({
    resolver: zodResolver(occupantChangeSchema),
    // A colleague's change shows in the fields not yet touched, so that saving does not undo it.
    values: {
      patientLabel: occupant?.patientLabel ?? "",
      riskFlags: occupant?.riskFlags ?? [],
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: risks } = useController({
    control: form.control,
    name: "riskFlags",
  });
  const { isDirty } = form.formState;

  const finish = (message: string) => {
    showToast(message, "success");
    onClose();
  };
  const submit = form.handleSubmit((change) =>
    save.mutate(change, {
      onSuccess: () => finish(t("common.saved")),
      onError: (error) => showFormError(form, error),
    })
  );

  if (discharging) {
    return (
      <ConfirmSheet
        open
        danger
        title={t("requests.rooms.dischargeTitle", { code: room.code })}
        body={t("requests.rooms.dischargeBody")}
        confirmLabel={t("requests.rooms.discharge")}
        busy={discharge.isPending}
        onConfirm={() =>
          discharge.mutate(undefined, {
            onSuccess: () =>
              finish(t("requests.rooms.discharged", { code: room.code })),
            onError: toastError,
          })
        }
        onClose={() => setDischarging(false)}
      />
    );
  }

  return (
    <Sheet
      open
      title={t("common.room", { code: room.code })}
      onClose={onClose}
      unsaved={isDirty}
      footer={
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
              onPress={() => void submit()}
            />
          </View>
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="patientLabel"
        label={t("requests.rooms.patient")}
        hint={t("requests.rooms.patientHint")}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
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
          value={risks.value ?? []}
          onChoose={(flag) => risks.onChange(toggled(risks.value ?? [], flag))}
        />
      </View>
    </Sheet>
  );
}

/** Who is in a room now, and their risk flags. */
export function OccupantSheet({ room, onClose }: OccupantSheetProps) {
  const { t } = useTranslation();
  const occupants = useOccupants();
  if (occupants.data) {
    return (
      <OccupantForm
        room={room}
        occupant={occupants.data.find(({ roomId }) => roomId === room.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet open title={t("common.room", { code: room.code })} onClose={onClose}>
      <QueryState query={occupants}>{() => null}</QueryState>
    </Sheet>
  );
}
