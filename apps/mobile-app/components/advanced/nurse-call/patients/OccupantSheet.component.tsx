import type { OccupantDetail } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryState } from "@/components/basic/QueryState.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { useOccupant } from "@/services/nurse-call/useOccupants";
import { OccupantForm, type RoomSheetProps } from "./OccupantForm.component";

/** Stays with the person it opened on, so that what was meant for them never lands on the next. */
function OneStay({
  live,
  ...sheet
}: RoomSheetProps & { live: OccupantDetail }) {
  const [shown, setShown] = useState(live);
  const hasMovedOn = live.stayId !== shown.stayId;
  if (!hasMovedOn && live !== shown) setShown(live);
  return (
    <OccupantForm
      {...sheet}
      key={shown.stayId}
      occupant={shown}
      onCatchUp={hasMovedOn ? () => setShown(live) : undefined}
    />
  );
}

/** Who is in a room now, and their risk flags. */
export function OccupantSheet({ room, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const occupant = useOccupant(room.id);
  if (occupant.data)
    return <OneStay room={room} live={occupant.data} onClose={onClose} />;
  return (
    <Sheet open title={t("common.room", { code: room.code })} onClose={onClose}>
      <QueryState query={occupant}>{() => null}</QueryState>
    </Sheet>
  );
}
