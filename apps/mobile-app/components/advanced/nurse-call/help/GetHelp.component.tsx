import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import {
  helpKindSchema,
  PRIORITY_OF_HELP,
  type HelpKind,
  type NurseCall,
} from "@nurse-call/models";
import { useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";
import { RoomPicker } from "@/components/advanced/directory/RoomPicker.component";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Icon } from "@/components/basic/Icon.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { SpringPressable } from "@/components/ui/SpringPressable.component";
import { helpIcons, priorityLooks } from "@/lib/theme/nurse-call-looks";
import { lastSighting } from "@/services/duress/whereabouts";
import { useAskForHelp, useOwnHelp } from "@/services/nurse-call/useAskForHelp";
import { placeOf } from "@/services/nurse-call/wording";
import { useRoomsById } from "@/services/shifts/useRoomSummary";
import { useOnline } from "@/services/socket/useOnline";

function HelpChoice({
  kind,
  onPress,
}: {
  kind: HelpKind;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const label = t(`requests.help.kind.${kind}`);
  const { fill, text } = priorityLooks[PRIORITY_OF_HELP[kind]];
  return (
    <SpringPressable
      aria-label={label}
      onPress={onPress}
      surfaceClassName={`min-h-16 flex-row items-center gap-3 rounded-card px-3 py-2 bg-${fill}`}
    >
      <Icon icon={helpIcons[kind]} size={34} colour={text} weight="fill" />
      <View className="flex-1">
        <Text variant="heading" colour={text} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
        <Text variant="caption" colour={text} maxFontSizeMultiplier={1.2}>
          {t(`requests.help.hint.${kind}`)}
        </Text>
      </View>
    </SpringPressable>
  );
}

interface HelpSheetProps {
  call?: NurseCall;
  onClose: () => void;
  onAsked: () => void;
}

function HelpSheet({ call, onClose, onAsked }: HelpSheetProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const rooms = useRoomsById();
  const ask = useAskForHelp(call);
  const unanswered = useOwnHelp().find(({ awaitsHelp }) => awaitsHelp);
  // Fixed as the sheet opens, so that the room cannot change under her thumb.
  const [roomId, setRoomId] = useState(() =>
    call ? call.roomId : (lastSighting()?.roomId ?? unanswered?.roomId ?? null)
  );
  const [picking, setPicking] = useState(!call && !roomId);
  // The emergency team's call has already gone to everyone who could lend a hand.
  const isTeamCall = call?.help === "team" && call.roomId === roomId;
  const kinds: HelpKind[] = isTeamCall ? ["team"] : helpKindSchema.options;
  const room = rooms.get(roomId ?? "");
  const place =
    call?.roomId === roomId
      ? placeOf(call)
      : room && t("common.room", { code: room.code });

  return (
    <Sheet
      open
      title={t("requests.help.title")}
      onClose={onClose}
      footer={
        <>
          {kinds.map((kind) => (
            <HelpChoice
              key={kind}
              kind={kind}
              onPress={() => {
                onClose();
                onAsked();
                void ask(kind, roomId);
              }}
            />
          ))}
          <Text
            variant="caption"
            colour="muted"
            maxFontSizeMultiplier={1.2}
            className="text-center"
          >
            {t("requests.help.notDuress")}
          </Text>
        </>
      }
    >
      {!online && <Banner tone="danger" title={t("requests.help.offline")} />}
      {place ? (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="title" className="max-w-full grow">
            {place}
          </Text>
          {!picking && (
            <Button
              variant="secondary"
              icon={MapPinIcon}
              label={t("requests.help.changeRoom")}
              onPress={() => setPicking(true)}
            />
          )}
        </View>
      ) : (
        <Text>{t("requests.help.noRoom")}</Text>
      )}
      {picking && (
        <RoomPicker value={roomId} onChange={({ id }) => setRoomId(id)} />
      )}
    </Sheet>
  );
}

interface GetHelpProps {
  call?: NurseCall;
  /** Its screen's, whose top then says who is coming. */
  scrollRef: RefObject<ScrollView | null>;
}

/** The first of the two taps. It stands in a screen's header, which never scrolls away. */
export function GetHelp({ call, scrollRef }: GetHelpProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={UsersThreeIcon}
        label={t("requests.help.title")}
        onPress={() => setOpen(true)}
      />
      {open && (
        <HelpSheet
          call={call}
          onClose={() => setOpen(false)}
          onAsked={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
        />
      )}
    </>
  );
}
