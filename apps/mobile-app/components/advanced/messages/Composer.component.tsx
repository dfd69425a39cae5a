import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import {
  countCodePoints,
  MESSAGE_MAX_LENGTH,
  type Message,
} from "@nurse-call/models";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/basic/Button.component";
import {
  FormError,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { FieldError, TextField } from "@/components/basic/TextField.component";
import { useRooms, useWards } from "@/services/directory/useDirectory";
import type { Recipients } from "@/services/messages/message-writes";
import { useComposer } from "@/services/messages/useComposer";

const COUNT_FROM = 400;

interface RoomChoicesProps {
  roomIds: string[];
  onChoose: (roomId: string) => void;
}

function RoomChoices({ roomIds, onChoose }: RoomChoicesProps) {
  const { t } = useTranslation();
  const { data: rooms = [] } = useRooms();
  const { data: wards = [] } = useWards();
  return rooms
    .filter(({ id }) => roomIds.includes(id))
    .map(({ id, code, wardId }) => (
      <ListRow
        key={id}
        title={t("common.roomInWard", {
          code,
          ward: wards.find((ward) => ward.id === wardId)?.name,
        })}
        onPress={() => onChoose(id)}
      />
    ));
}

interface ComposerProps {
  to: Recipients;
  onSent: (message: Message) => void;
}

/** The room's line lies between Send and the Duress button, to keep a thumb off the wrong one. */
export function Composer({ to, onSent }: ComposerProps) {
  const { t } = useTranslation();
  const { form, submit, busy, roomChoices, dropChoices } = useComposer(
    to,
    onSent
  );
  const { control } = form;
  const text = useWatch({ control, name: "text" }).trim();
  const room = useController({ control, name: "roomCode" });
  const length = countCodePoints(text);
  return (
    <View className="gap-2 border-t border-line pt-2">
      <FormError control={control} />
      <View className="flex-row items-start gap-2">
        <FormTextField
          control={control}
          name="text"
          label={t("messages.text")}
          multiline
          style={{ minHeight: 48, maxHeight: 120 }}
          className="flex-1"
        />
        <Button
          icon={PaperPlaneRightIcon}
          label={t("messages.send")}
          busy={busy}
          onPress={() => submit()}
          className="mt-[26px]"
        />
      </View>
      <View className="flex-row-reverse items-center gap-2">
        <TextField
          value={room.field.value ?? ""}
          onChangeText={room.field.onChange}
          aria-invalid={room.fieldState.invalid}
          label={t("messages.room")}
          autoCapitalize="characters"
          autoCorrect={false}
          style={{ width: 104 }}
          className="flex-1 flex-row flex-wrap items-center justify-end"
        />
        {length >= COUNT_FROM && (
          <Text
            variant="caption"
            colour={length > MESSAGE_MAX_LENGTH ? "dangerText" : "muted"}
          >
            {t("messages.length", { length, max: MESSAGE_MAX_LENGTH })}
          </Text>
        )}
      </View>
      <FieldError message={room.fieldState.error?.message} />
      <Sheet
        open={roomChoices.length > 0}
        title={t("messages.whichRoom")}
        onClose={dropChoices}
      >
        <RoomChoices roomIds={roomChoices} onChoose={submit} />
      </Sheet>
    </View>
  );
}
