import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { SpeakerSlashIcon } from "phosphor-react-native/src/icons/SpeakerSlash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/basic/Button.component";
import { Icon } from "@/components/basic/Icon.component";
import { RoomPicker } from "@/components/advanced/directory/RoomPicker.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { hideOwnDuress } from "@/services/duress/own-duress";
import {
  cancelWindowEnd,
  confirmedEvent,
} from "@/services/duress/own-duress.rules";
import { useSecondsLeft } from "@/services/duress/useSecondsLeft";
import {
  amendDuress,
  keepDuress,
  withdrawDuress,
} from "@/services/duress/duress-lane";
import { useDuressLane } from "@/services/duress/duress-lane.store";
import { CancelSheet } from "./CancelSheet.component";
import { OwnPlace } from "./OwnPlace.component";
import { OwnStatus } from "./OwnStatus.component";
import { ResolveSheet } from "./ResolveSheet.component";

/** The raiser's screen. It is as calm as it is silent, since someone else may be looking at it. */
export function OwnAlert() {
  const { t } = useTranslation();
  const { event: known, pending, tooLate } = useDuressLane();
  const event = confirmedEvent(known, pending);
  const [sheet, setSheet] = useState<"room" | "cancel" | null>(null);
  // By id, so that a question about one event is never answered for the next.
  const [resolvingId, setResolvingId] = useState<string | null>(null);
  const seconds = useSecondsLeft(cancelWindowEnd(event));
  const closeSheet = () => {
    keepDuress();
    setSheet(null);
    setResolvingId(null);
  };
  const askIfSafe = () => {
    closeSheet();
    setResolvingId(event?.id ?? null);
  };

  return (
    <>
      <View className="flex-row items-center gap-2 pl-4 pr-1 pt-2">
        <Icon icon={SpeakerSlashIcon} size={20} colour="muted" />
        <Text variant="caption" colour="muted" className="flex-1">
          {t("duress.own.silent")}
        </Text>
        <Button
          variant="quiet"
          label={t("duress.own.hide")}
          onPress={hideOwnDuress}
        />
      </View>
      <ScrollView
        tabIndex={0}
        className="flex-1"
        contentContainerClassName="gap-3 px-4 py-2"
      >
        <OwnStatus />
        <OwnPlace onChange={() => setSheet("room")} />
      </ScrollView>
      <View className="flex-row flex-wrap gap-2 px-4 pb-4 pt-2">
        {seconds > 0 && (
          <Button
            variant="secondary"
            label={t("duress.own.cancelFor", { seconds })}
            aria-label={t("duress.own.cancel")}
            className="grow"
            onPress={() => setSheet("cancel")}
          />
        )}
        {event ? (
          <Button
            variant="secondary"
            icon={CheckCircleIcon}
            label={t("duress.own.safe")}
            className="grow"
            onPress={askIfSafe}
          />
        ) : (
          <Button
            variant="secondary"
            label={t("duress.own.cancel")}
            className="grow"
            onPress={() => setSheet("cancel")}
          />
        )}
      </View>

      <Sheet
        open={sheet === "room"}
        title={t("duress.own.chooseRoom")}
        onClose={closeSheet}
      >
        <RoomPicker
          value={pending?.place.roomId ?? event?.roomId}
          onChange={({ id }) => {
            amendDuress({ roomId: id });
            closeSheet();
          }}
        />
      </Sheet>
      <Sheet
        open={sheet === "cancel" && !event}
        title={t("duress.cancel.unsentTitle")}
        onClose={closeSheet}
      >
        <Button
          variant="danger"
          label={t("duress.cancel.stopTrying")}
          onPress={withdrawDuress}
        />
        <Button
          variant="secondary"
          label={t("duress.cancel.keep")}
          onPress={closeSheet}
        />
      </Sheet>
      {event && (sheet === "cancel" || tooLate) && (
        <CancelSheet
          event={event}
          canCancel={seconds > 0}
          onSafe={askIfSafe}
          onClose={closeSheet}
        />
      )}
      {event && (
        <ResolveSheet
          eventId={event.id}
          open={resolvingId === event.id}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
