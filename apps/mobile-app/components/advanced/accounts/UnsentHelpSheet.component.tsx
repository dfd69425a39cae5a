import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { SirenIcon } from "phosphor-react-native/src/icons/Siren";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { useRoomsById } from "@/services/shifts/useRoomSummary";
import { nameOfUnsent } from "@/services/nurse-call/wording";
import {
  unsentHelp,
  useUnsentHelp,
  type UnsentChoice,
} from "@/services/accounts/unsent-help";

type Leave = (help?: UnsentChoice) => void;

function UnsentHelpSheet({
  onLeave,
  onStay,
}: {
  onLeave: Leave;
  onStay: () => void;
}) {
  const { t } = useTranslation();
  const { raises, hasDuress, isEmpty } = useUnsentHelp();
  const rooms = useRoomsById();
  const stay = <Button label={t("shell.unsent.stay")} onPress={onStay} />;

  if (isEmpty)
    return (
      <Sheet
        open
        title={t("shell.unsent.none")}
        onClose={onStay}
        footer={
          <>
            {stay}
            <Button
              variant="danger"
              icon={SignOutIcon}
              label={t("shell.settings.logOut")}
              onPress={() => onLeave()}
            />
          </>
        }
      />
    );
  return (
    <Sheet
      open
      title={t("shell.unsent.title")}
      onClose={onStay}
      footer={
        <>
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              icon={CloudArrowUpIcon}
              label={t("shell.unsent.sendLater")}
              className="flex-1"
              onPress={() => onLeave("sendLater")}
            />
            <Button
              variant="danger"
              icon={TrashIcon}
              label={t("shell.unsent.discard")}
              className="flex-1"
              onPress={() => onLeave("discard")}
            />
          </View>
          {stay}
        </>
      }
    >
      {hasDuress && (
        <Banner
          tone="danger"
          icon={SirenIcon}
          title={t("shell.unsent.duress")}
        />
      )}
      {raises.map((action) => (
        <Banner
          key={action.idempotencyKey}
          tone="danger"
          title={t("shell.unsent.request", {
            name: nameOfUnsent(action, rooms),
          })}
        />
      ))}
      <Text>{t("shell.unsent.body")}</Text>
    </Sheet>
  );
}

/** For any button that logs out. `ask` leaves at once, unless a call for help is unsent: then `question` shows. */
export function useAskBeforeLogOut(leave: Leave) {
  const [isAsking, setAsking] = useState(false);
  return {
    ask: () => (unsentHelp().isEmpty ? leave() : setAsking(true)),
    question: isAsking && (
      <UnsentHelpSheet
        onStay={() => setAsking(false)}
        onLeave={(help) => {
          setAsking(false);
          leave(help);
        }}
      />
    ),
  };
}
