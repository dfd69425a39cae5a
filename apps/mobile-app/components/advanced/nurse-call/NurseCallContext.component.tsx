import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { NurseCall } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OccupantSheet } from "@/components/advanced/nurse-call/patients/OccupantSheet.component";
import { IconButton } from "@/components/basic/Button.component";
import { ChipGroup } from "@/components/basic/Chip.component";
import { IconBadge } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { needIcon } from "@/lib/theme/nurse-call-looks";
import { useMaySeePatients } from "@/services/nurse-call/useOccupants";
import { reasonsOf } from "@/services/nurse-call/wording";
import { RiskMarks } from "./NurseCallMarks.component";
import { PriorityBand } from "./PriorityBand.component";

/** What the call is about, and for whom. */
export function NurseCallContext({ call }: { call: NurseCall }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const { patientLabel, riskFlags } = call;
  const mayEdit = useMaySeePatients() && call.state !== "completed";
  const room =
    call.roomId && call.roomCode
      ? { id: call.roomId, code: call.roomCode }
      : null;

  return (
    <View className="overflow-hidden rounded-card bg-card">
      <PriorityBand call={call} />
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <IconBadge icon={needIcon(call)} size={56} weight="fill" />
          <View className="flex-1">
            <Text variant="heading">{reasonsOf(call)}</Text>
            <Text colour={patientLabel ? "ink" : "muted"}>
              {patientLabel ||
                t(
                  call.patientHidden
                    ? "requests.rooms.offShiftBody"
                    : "requests.detail.noPatient"
                )}
            </Text>
          </View>
          {room && mayEdit && (
            <IconButton
              icon={PencilSimpleIcon}
              label={t("requests.detail.editPatient")}
              colour="accentText"
              className="-mr-2"
              onPress={() => setEditing(true)}
            />
          )}
        </View>
        {riskFlags.length > 0 && (
          <ChipGroup role="group" aria-label={t("requests.rooms.risks")}>
            <RiskMarks flags={riskFlags} />
          </ChipGroup>
        )}
        {call.note ? (
          <Text className="rounded-control bg-page p-3">{call.note}</Text>
        ) : null}
      </View>
      {editing && room && (
        <OccupantSheet room={room} onClose={() => setEditing(false)} />
      )}
    </View>
  );
}
