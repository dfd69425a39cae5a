import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CoveringWarning } from "@/components/advanced/shifts/Cover.component";
import { Button } from "@/components/basic/Button.component";
import { Text } from "@/components/basic/Text.component";
import { useNow } from "@/services/clock/useNow";
import { logOut } from "@/services/accounts/session";
import { isRunning } from "@/services/shifts/shift-choice.rules";
import { useRoomSummary } from "@/services/shifts/useRoomSummary";
import { useMyShifts } from "@/services/shifts/useMyShifts";
import { useAskBeforeLogOut } from "./UnsentHelpSheet.component";

function WhatIsLeft() {
  const { t } = useTranslation();
  const { data: shifts } = useMyShifts().query;
  const now = useNow();
  const summarise = useRoomSummary();
  const running = shifts?.filter((shift) => isRunning(shift, now)) ?? [];
  const ending = running.filter((shift) => shift.endsWithLogOut);
  const roomIds = [...new Set(ending.flatMap((shift) => shift.roomIds))];
  const rooms =
    (roomIds.length > 0 && summarise(roomIds)) ||
    ending.map((shift) => shift.label).join(", ");

  if (ending.length > 0)
    return (
      <>
        <Text variant="label" className="text-center">
          {t("shell.settings.leaves", { rooms })}
        </Text>
        <Hint text={t("shell.settings.endsShift")} />
        {ending.length === running.length && <CoveringWarning />}
      </>
    );
  if (running.length > 0)
    return <Hint text={t("shell.settings.shiftGoesOn")} />;
  return shifts && <Hint text={t("shell.settings.notOnShift")} />;
}

function Hint({ text }: { text: string }) {
  return (
    <Text variant="caption" colour="muted" className="text-center">
      {text}
    </Text>
  );
}

export function LogOut() {
  const { t } = useTranslation();
  const { ask, question } = useAskBeforeLogOut(logOut);
  return (
    <View className="gap-2">
      <Button
        variant="danger"
        icon={SignOutIcon}
        label={t("shell.settings.logOut")}
        onPress={ask}
      />
      <WhatIsLeft />
      {question}
    </View>
  );
}
