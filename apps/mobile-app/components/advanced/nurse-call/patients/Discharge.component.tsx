import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import type { OccupantDetail } from "@nurse-call/models";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { ConfirmSheet } from "@/components/basic/Sheet.component";
import { useWrite } from "@/services/api/useWrite";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { changeStay } from "@/services/nurse-call/occupant-writes";
import { refetchOccupant } from "@/services/nurse-call/useOccupants";

interface DischargeProps {
  code: string;
  occupant: OccupantDetail;
  onDone: (message: string) => void;
}

export function DischargeSheet({
  code,
  occupant: { roomId, stayId, unfinishedCallCount: count },
  onDone,
  onClose,
}: DischargeProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const discharge = useWrite(changeStay(roomId, "discharge"));
  // The patient may have called since the room was opened.
  useEffect(() => refetchOccupant(roomId), [roomId]);
  return (
    <ConfirmSheet
      open
      danger
      title={t("requests.rooms.dischargeTitle", { code })}
      body={t("requests.rooms.dischargeBody")}
      confirmLabel={t("requests.rooms.discharge")}
      busy={discharge.isPending}
      onConfirm={() =>
        discharge.mutate(
          { stayId },
          {
            onSuccess: () => onDone(t("requests.rooms.discharged", { code })),
          }
        )
      }
      onClose={onClose}
    >
      {count > 0 && (
        <Banner
          tone="warning"
          title={t("requests.rooms.unfinished", { count })}
          body={t("requests.rooms.unfinishedBody", { count })}
        />
      )}
    </ConfirmSheet>
  );
}

export function UndoDischarge({
  code,
  occupant: { roomId, stayId, discharged },
  onDone,
}: DischargeProps) {
  const { t } = useTranslation();
  const { when } = useSiteTime();
  const undo = useWrite(changeStay(roomId, "undo-discharge"));
  if (!discharged) return null;
  return (
    <Banner
      title={t("requests.rooms.wasDischarged", {
        name: discharged.patientLabel || t("requests.rooms.lastPatient"),
        time: when(discharged.endedAt),
      })}
    >
      <Button
        variant="secondary"
        icon={ArrowCounterClockwiseIcon}
        label={t("requests.rooms.undo")}
        busy={undo.isPending}
        onPress={() =>
          undo.mutate(
            { stayId },
            {
              onSuccess: () => onDone(t("requests.rooms.undone", { code })),
            }
          )
        }
      />
    </Banner>
  );
}
