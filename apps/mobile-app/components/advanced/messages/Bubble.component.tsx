import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { MESSAGE_EDIT_WITHIN_MS, type Message } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/basic/Button.component";
import { Text } from "@/components/basic/Text.component";
import { epochOf } from "@/lib/time/format";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { useNow } from "@/services/clock/useNow";
import { useMember } from "@/services/accounts/session.store";

interface EditProps {
  message: Message;
  onEdit: (message: Message) => void;
}

function EditButton({ message, onEdit }: EditProps) {
  const { t } = useTranslation();
  const ageMs = useNow() - epochOf(message.createdAt);
  if (ageMs > MESSAGE_EDIT_WITHIN_MS) return null;
  return (
    <Button
      variant="quiet"
      icon={PencilSimpleIcon}
      label={t("common.edit")}
      onPress={() => onEdit(message)}
      className="-my-2.5 -mr-3"
    />
  );
}

export function Bubble({
  message,
  onEdit,
  inGroup,
}: EditProps & { inGroup: boolean }) {
  const { t } = useTranslation();
  const time = useSiteTime().when(message.createdAt);
  const isOwn = message.fromUserId === useMember().user.id;
  return (
    <View className={`pb-2 ${isOwn ? "items-end" : "items-start"}`}>
      <View
        testID="message"
        className={`max-w-[85%] gap-0.5 rounded-card px-3 py-2.5 ${isOwn ? "rounded-br-sm bg-tint" : "rounded-bl-sm bg-card"}`}
      >
        {inGroup && !isOwn && (
          <Text variant="captionStrong" colour="accentText">
            {message.fromName}
          </Text>
        )}
        {message.roomCode && (
          <Text variant="heading">
            {t("common.room", { code: message.roomCode })}
          </Text>
        )}
        <Text selectable>{message.text}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" colour="muted">
            {message.editedAt ? t("messages.edited", { time }) : time}
          </Text>
          {isOwn && <EditButton message={message} onEdit={onEdit} />}
        </View>
      </View>
    </View>
  );
}
