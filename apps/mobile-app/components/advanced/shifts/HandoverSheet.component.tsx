import type { ShiftAssignment } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PriorityBadge } from "@/components/basic/Badge.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { PersonPicker } from "@/components/advanced/directory/PersonPicker.component";
import { toggled } from "@/components/basic/picking";
import { QueryState } from "@/components/basic/QueryState.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { Tick } from "@/components/basic/Tick.component";
import { useWrite } from "@/services/api/useWrite";
import { endShifts, handOver } from "@/services/shifts/shift-writes";
import { placeOf } from "@/services/nurse-call/wording";
import { useMember } from "@/services/accounts/session.store";
import { useHeldNurseCalls } from "@/services/nurse-call/useHeldNurseCalls";
import { showToast } from "@/lib/toast";
import { CoveringWarning } from "./Cover.component";
import { useLeftBehind } from "./useLeftBehind";

function HeldCalls({ nearRoomIds }: { nearRoomIds: string[] }) {
  const { t } = useTranslation();
  const { user } = useMember();
  const { calls } = useHeldNurseCalls();
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const chosen = calls.filter(({ id }) => !keptIds.includes(id));
  const forward = useWrite(handOver(chosen), {
    onDone(_answer, { displayName: name }) {
      setKeptIds([]);
      showToast(t("shifts.handover.done", { name }), "success");
    },
  });
  if (calls.length === 0)
    return <Banner tone="success" title={t("shifts.handover.none")} />;

  return (
    <View className="gap-2">
      <Text variant="label">
        {t("shifts.handover.held", { count: calls.length })}
      </Text>
      {calls.map((call) => (
        <ListRow
          key={call.id}
          role="checkbox"
          aria-checked={chosen.includes(call)}
          title={`${placeOf(call)} · ${t(`common.reason.${call.reasonIcon}`)}`}
          subtitle={call.patientLabel}
          trailing={<Tick checked={chosen.includes(call)} />}
          onPress={() => setKeptIds(toggled(keptIds, call.id))}
        >
          <PriorityBadge priority={call.priority} />
        </ListRow>
      ))}
      <Text variant="label" className="pt-2">
        {t("shifts.handover.to")}
      </Text>
      <PersonPicker
        onShiftOnly
        excludeIds={[user.id]}
        nearRoomIds={nearRoomIds}
        disabled={chosen.length === 0 || forward.isPending}
        onPick={forward.mutate}
      />
    </View>
  );
}

interface HandoverSheetProps {
  shifts: ShiftAssignment[];
  onClose: () => void;
}

/** The way out of a shift: pass on what is held, see which rooms are left with nobody, and end. */
export function HandoverSheet({ shifts, onClose }: HandoverSheetProps) {
  const { t } = useTranslation();
  const { query, calls } = useHeldNurseCalls();
  const left = useLeftBehind(shifts);
  const end = useWrite(endShifts, { onDone: onClose });
  const roomIds = [...new Set(shifts.flatMap((shift) => shift.roomIds))];

  return (
    <Sheet
      open
      title={t("shifts.handover.title")}
      onClose={onClose}
      footer={
        <>
          <Text variant="caption" colour="muted" maxFontSizeMultiplier={1.3}>
            {t(
              calls.length > 0
                ? "shifts.handover.handedBack"
                : "shifts.handover.alertsStop"
            )}
          </Text>
          <Button
            variant={calls.length > 0 ? "danger" : "primary"}
            label={t("shifts.handover.end")}
            busy={end.isPending}
            onPress={() => end.mutate(shifts)}
          />
        </>
      }
    >
      <CoveringWarning />
      {left.length > 0 && (
        <Banner
          tone="warning"
          title={left.join("\n")}
          body={t("shifts.handover.orphansBody")}
        />
      )}
      <QueryState query={query}>
        {() => <HeldCalls nearRoomIds={roomIds} />}
      </QueryState>
    </Sheet>
  );
}
