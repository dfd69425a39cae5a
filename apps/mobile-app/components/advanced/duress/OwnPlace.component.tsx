import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Card } from "@/components/basic/Card.component";
import { IconBadge } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { useRooms } from "@/services/directory/useDirectory";
import { locationOf } from "@/services/duress/duress-wording";
import { confirmedEvent } from "@/services/duress/own-duress.rules";
import { lastSighting } from "@/services/duress/whereabouts";
import { useDuty } from "@/services/alerting/duty.store";
import { useDuressLane } from "@/services/duress/duress-lane.store";

interface Wording {
  caption?: string;
  /** Null while nobody could be told where she is. */
  place: string | null;
  /** The others still have her old room. */
  isMoveUnsent?: boolean;
}

function usePlaceWording(): Wording {
  const { t } = useTranslation();
  const { event, pending, failing } = useDuressLane();
  const rooms = useRooms().data;
  const onShift = useDuty((duty) => duty.onShift);
  const sent = confirmedEvent(event, pending);
  const roomNamed = (roomId?: string | null) => {
    const room = rooms?.find(({ id }) => id === roomId);
    return room && t("common.room", { code: room.code });
  };
  const chosen = roomNamed(pending?.place.roomId);
  const caption = t("duress.own.whereUnsent");

  if (!sent) {
    const { lastSeen = lastSighting() } = pending ?? {};
    const assigned = onShift ? t("duress.own.guessed") : null;
    return {
      caption,
      place: chosen ?? roomNamed(lastSeen?.roomId) ?? assigned,
    };
  }
  if (chosen && pending?.place.roomId !== sent.roomId)
    return { caption, place: chosen, isMoveUnsent: failing };
  if (sent.locationKind === "unknown") return { place: null };
  return {
    caption: t(
      sent.locationKind === "assigned_area"
        ? "duress.own.whereRoughly"
        : "duress.own.where"
    ),
    place: locationOf(sent),
  };
}

/** Where the call for help sends people. */
export function OwnPlace({ onChange }: { onChange: () => void }) {
  const { t } = useTranslation();
  const { caption, place, isMoveUnsent } = usePlaceWording();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconBadge icon={MapPinIcon} />
        <View className="flex-1">
          {place !== null && (
            <Text variant="caption" colour="muted">
              {caption}
            </Text>
          )}
          <Text variant="heading">{place ?? t("duress.own.whereUnknown")}</Text>
        </View>
      </View>
      {isMoveUnsent && (
        <Banner tone="danger" title={t("duress.own.roomUnsent")} />
      )}
      <Button
        variant={place === null ? "primary" : "secondary"}
        label={t(
          place === null ? "duress.own.sayWhere" : "duress.own.changeRoom"
        )}
        onPress={onChange}
      />
    </Card>
  );
}
