import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AskBeforeLeaving } from "@/components/basic/AskBeforeLeaving.component";
import { PriorityBadge } from "@/components/basic/Badge.component";
import { Button } from "@/components/basic/Button.component";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { FormTextField } from "@/components/basic/FormFields.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import {
  RoomChips,
  RoomPicker,
} from "@/components/advanced/directory/RoomPicker.component";
import { Screen } from "@/components/basic/Screen.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { FieldError } from "@/components/basic/TextField.component";
import { wordFieldError } from "@/lib/i18n/phrases";
import { useTextScale } from "@/lib/theme/display";
import { useOccupants } from "@/services/nurse-call/useOccupants";
import { useRaiseForm } from "@/services/nurse-call/useRaiseForm";
import { priorityChoices, reasonChoices } from "./choices";

type RaiseForm = ReturnType<typeof useRaiseForm>;

/** The window, at normal text size, from which the priorities fit in one row that stays above Send. */
const ROOMY = { width: 384, height: 700 };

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
    <View className="-mb-2 gap-2">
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

function ReasonField({ form: { control }, chooseReason }: RaiseForm) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "reasonIcon" });
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong">{t("requests.raise.reason")}</Text>
      <FieldError message={fieldState.error?.message} />
      <IconChoice
        label={t("requests.raise.reason")}
        choices={reasonChoices()}
        value={field.value ?? null}
        onChoose={chooseReason}
      />
    </View>
  );
}

function PriorityField({
  form: { control },
  choosePriority,
  pinned = false,
}: RaiseForm & { pinned?: boolean }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "priority" });
  return (
    <View className={pinned ? "border-t border-line pt-2" : "gap-1.5"}>
      {/* Pinned, a caption would cost the last row of reasons its words. */}
      {!pinned && (
        <Text variant="captionStrong">{t("requests.raise.priority")}</Text>
      )}
      <FieldError message={fieldState.error?.message} />
      <IconChoice
        label={t("requests.raise.priority")}
        columns={4}
        choices={priorityChoices()}
        value={field.value ?? null}
        onChoose={choosePriority}
      />
    </View>
  );
}

/** Where the priorities may be scrolled out of view, says which one Send will use. */
function ChosenPriority({ form: { control } }: RaiseForm) {
  const { t } = useTranslation();
  const priority = useWatch({ control, name: "priority" });
  if (!priority) return null;
  return (
    <View testID="chosen-priority" className="flex-row items-center gap-2">
      <Text variant="captionStrong">{t("requests.raise.priority")}</Text>
      <PriorityBadge priority={priority} />
    </View>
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
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const roomy =
    width >= ROOMY.width * textScale && height >= ROOMY.height * textScale;

  return (
    <Screen
      title={t("requests.raise.title")}
      footer={
        <>
          {roomy ? (
            <PriorityField {...raise} pinned />
          ) : (
            <ChosenPriority {...raise} />
          )}
          <FieldError
            message={
              problem &&
              t("requests.raise.incomplete", {
                problem: wordFieldError(problem),
              })
            }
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
      <ReasonField {...raise} />
      {!roomy && <PriorityField {...raise} />}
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
