import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { WHEREABOUTS_MINUTES } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { RoomPicker } from "@/components/advanced/directory/RoomPicker.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { useRoomGroups } from "@/services/directory/useRoomGroups";
import { useWhereabouts } from "@/services/duress/useWhereabouts";
import { checkIn } from "@/services/duress/whereabouts";

export function Whereabouts() {
  const { t } = useTranslation();
  const siteTime = useSiteTime();
  const [choosing, setChoosing] = useState(false);
  // Being on Home, this also has the rooms on the phone before any countdown needs them.
  const rooms = useRoomGroups(true).data?.flatMap((group) => group.rooms);
  const whereabouts = useWhereabouts();
  if (rooms?.length === 0) return null;

  const room = rooms?.find(({ id }) => id === whereabouts?.roomId);
  const close = () => setChoosing(false);
  const choose = (roomId: string | null) => {
    checkIn(roomId);
    close();
  };
  const wording =
    room && whereabouts
      ? {
          title: t("duress.whereabouts.titleWith", { code: room.code }),
          subtitle: t("duress.whereabouts.until", {
            ward: room.wardName,
            time: siteTime.time(whereabouts.expiresAt),
          }),
        }
      : {
          title: t("duress.whereabouts.title"),
          subtitle: t("duress.whereabouts.hint"),
        };
  return (
    <>
      <ListRow
        icon={MapPinIcon}
        {...wording}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        open={choosing}
        title={t("duress.whereabouts.title")}
        onClose={close}
        footer={
          room && (
            <Button
              variant="secondary"
              label={t("duress.whereabouts.clear")}
              onPress={() => choose(null)}
            />
          )
        }
      >
        <Text colour="muted">
          {t("duress.whereabouts.body", { minutes: WHEREABOUTS_MINUTES })}
        </Text>
        <RoomPicker value={room?.id} onChange={({ id }) => choose(id)} />
      </Sheet>
    </>
  );
}
