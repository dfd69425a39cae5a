import {
  PRIORITY_OF_REASON,
  type Priority,
  type ReasonIcon,
} from "@nurse-call/models";
import { BedIcon } from "phosphor-react-native/src/icons/Bed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LeadsOnly } from "@/components/advanced/directory/LeadsOnly.component";
import { RoomPicker } from "@/components/advanced/directory/RoomPicker.component";
import {
  priorityChoices,
  reasonChoices,
} from "@/components/advanced/nurse-call/choices";
import { Chip, ChipGroup } from "@/components/basic/Chip.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { priorityLooks, reasonIcons } from "@/lib/theme/nurse-call-looks";
import {
  useRoomGroups,
  type WardRoom,
} from "@/services/directory/useRoomGroups";
import { RoutingLevels } from "./RoutingLevels.component";

type Part = "room" | "reason" | "priority";

function Rehearsal({ rooms }: { rooms: WardRoom[] }) {
  const { t } = useTranslation();
  const [roomId, setRoomId] = useState<string>();
  const [reasonIcon, setReason] = useState<ReasonIcon>("toilet");
  const [ownPriority, setPriority] = useState<Priority>();
  const [picking, setPicking] = useState<Part>();
  const priority = ownPriority ?? PRIORITY_OF_REASON[reasonIcon];
  const room = rooms.find(({ id }) => id === roomId) ?? rooms[0];
  if (!room) return null;

  const close = () => setPicking(undefined);
  const parts = [
    {
      part: "room",
      icon: BedIcon,
      label: t("common.roomInWard", { code: room.code, ward: room.wardName }),
    },
    {
      part: "reason",
      icon: reasonIcons[reasonIcon],
      label: t(`common.reason.${reasonIcon}`),
    },
    {
      part: "priority",
      icon: priorityLooks[priority].icon,
      label: t(`common.priority.${priority}`),
    },
  ] as const;

  return (
    <>
      <Text variant="caption" colour="muted">
        {t("roster.preview.hint")}
      </Text>
      <ChipGroup>
        {parts.map(({ part, ...chip }) => (
          <Chip
            key={part}
            {...chip}
            aria-label={t(`roster.preview.change.${part}`, { now: chip.label })}
            className="grow"
            onPress={() => setPicking(part)}
          />
        ))}
      </ChipGroup>
      <RoutingLevels
        roomId={room.id}
        reasonIcon={reasonIcon}
        priority={priority}
      />
      {picking && (
        <Sheet open title={t(`requests.raise.${picking}`)} onClose={close}>
          {picking === "room" && (
            <RoomPicker
              value={room.id}
              ownFirst={false}
              onChange={({ id }) => {
                setRoomId(id);
                close();
              }}
            />
          )}
          {picking === "reason" && (
            <IconChoice
              label={t("requests.raise.reason")}
              choices={reasonChoices()}
              value={reasonIcon}
              onChoose={(reason) => {
                setReason(reason);
                setPriority(undefined);
                close();
              }}
            />
          )}
          {picking === "priority" && (
            <IconChoice
              label={t("requests.raise.priority")}
              columns={2}
              choices={priorityChoices()}
              value={priority}
              onChoose={(chosen) => {
                setPriority(chosen);
                close();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

export function RoutingPreviewScreen() {
  const { t } = useTranslation();
  const title = t("roster.preview.title");
  const query = useRoomGroups(true);
  return (
    <LeadsOnly title={title}>
      <Screen title={title}>
        <QueryState
          query={query}
          empty={{ icon: BedIcon, title: t("common.rooms.none") }}
        >
          {(groups) => (
            <Rehearsal rooms={groups.flatMap(({ rooms }) => rooms)} />
          )}
        </QueryState>
      </Screen>
    </LeadsOnly>
  );
}
