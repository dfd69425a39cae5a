import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import {
  PRIORITIES,
  PRIORITY_OF_REASON,
  REASON_ICONS,
  type ReasonIcon,
} from "@nurse-call/models";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AskBeforeLeaving } from "@/components/basic/AskBeforeLeaving.component";
import { Button } from "@/components/basic/Button.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { FormTextField } from "@/components/basic/FormFields.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { RoomChips, RoomPicker } from "@/components/basic/RoomPicker.component";
import { Screen } from "@/components/basic/Screen.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { FieldError } from "@/components/basic/TextField.component";
import { priorityLooks, reasonIcons } from "@/lib/theme/call-looks";
import { useOccupants } from "@/services/occupants/useOccupants";
import { useRaiseForm } from "@/services/requests/useRaiseForm";

type RaiseForm = ReturnType<typeof useRaiseForm>;

function RoomFields({
  form,
  room,
  ownRooms,
  candidates,
  chooseRoom,
}: RaiseForm) {
  const { t } = useTranslation();
  const [browsing, setBrowsing] = useState(false);
  const occupant = useOccupants().data?.find(
    ({ roomId }) => roomId === room?.id
  );

  return (
    <View className="gap-3">
      {ownRooms && (
        <RoomChips
          group={ownRooms}
          selectedIds={room ? [room.id] : []}
          onPress={chooseRoom}
        />
      )}
      <View className="flex-row flex-wrap items-start gap-x-2">
        <FormTextField
          control={form.control}
          name="roomCode"
          label={t("requests.raise.room")}
          placeholder={t("requests.raise.roomPlaceholder")}
          hint={[occupant?.patientLabel, room?.wardName]
            .filter(Boolean)
            .join(" · ")}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={() => form.setValue("roomId", null)}
          className="grow basis-[9rem]"
        />
        <Button
          variant="secondary"
          label={t("requests.raise.allRooms")}
          className="mt-[26px]"
          onPress={() => setBrowsing(true)}
        />
      </View>
      {candidates.length > 1 && (
        <ChipGroup role="radiogroup" aria-label={t("requests.raise.whichWard")}>
          {candidates.map((candidate) => (
            <Chip
              key={candidate.id}
              label={t("common.roomInWard", {
                code: candidate.code,
                ward: candidate.wardName,
              })}
              selected={candidate.id === room?.id}
              onPress={() => chooseRoom(candidate)}
            />
          ))}
        </ChipGroup>
      )}
      <Sheet
        open={browsing}
        title={t("requests.raise.allRooms")}
        onClose={() => setBrowsing(false)}
      >
        <RoomPicker
          value={room?.id}
          onChange={(picked) => {
            chooseRoom(picked);
            setBrowsing(false);
          }}
        />
      </Sheet>
    </View>
  );
}

function NeedFields({ form: { control } }: Pick<RaiseForm, "form">) {
  const { t } = useTranslation();
  const reason = useController({ control, name: "reasonIcon" });
  const priority = useController({ control, name: "priority" });
  const [priorityChosen, setPriorityChosen] = useState(false);

  const chooseReason = (value: ReasonIcon) => {
    reason.field.onChange(value);
    if (!priorityChosen) priority.field.onChange(PRIORITY_OF_REASON[value]);
  };

  return (
    <>
      <View className="gap-1.5">
        <Text variant="captionStrong">{t("requests.raise.reason")}</Text>
        <FieldError message={reason.fieldState.error?.message} />
        <IconChoice
          label={t("requests.raise.reason")}
          choices={REASON_ICONS.map((value) => ({
            value,
            label: t(`common.reason.${value}`),
            icon: reasonIcons[value],
          }))}
          value={reason.field.value ?? null}
          onChoose={chooseReason}
        />
      </View>
      <View className="gap-1.5">
        <Text variant="captionStrong">{t("requests.raise.priority")}</Text>
        <FieldError message={priority.fieldState.error?.message} />
        <IconChoice
          label={t("requests.raise.priority")}
          columns={4}
          choices={PRIORITIES.map((value) => ({
            value,
            label: t(`common.priority.${value}`),
            ...priorityLooks[value],
          }))}
          value={priority.field.value ?? null}
          onChoose={(value) => {
            setPriorityChosen(true);
            priority.field.onChange(value);
          }}
        />
      </View>
    </>
  );
}

export function RaiseScreen() {
  const { t } = useTranslation();
  const raise = useRaiseForm();
  const { form, submit } = raise;
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;
  // Repeated by the button, since the field at fault may be scrolled out of view.
  const problem = (
    errors.roomCode ??
    errors.reasonIcon ??
    errors.priority ??
    errors.note ??
    errors.roomId ??
    errors.root
  )?.message;
  const note = useWatch({ control: form.control, name: "note" });
  const unsent = Boolean(note) && !isSubmitting && !isSubmitSuccessful;

  return (
    <Screen
      title={t("requests.raise.title")}
      footer={
        <>
          <FieldError
            message={problem && t("requests.raise.incomplete", { problem })}
          />
          <Button
            size="critical"
            icon={PaperPlaneRightIcon}
            label={t("requests.raise.send")}
            busy={isSubmitting}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <RoomFields {...raise} />
      <NeedFields form={form} />
      <FormTextField
        control={form.control}
        name="note"
        label={t("requests.raise.note")}
        multiline
      />
      {unsent && (
        <AskBeforeLeaving
          title={t("requests.raise.discardTitle")}
          body={t("requests.raise.discardBody")}
        />
      )}
    </Screen>
  );
}
