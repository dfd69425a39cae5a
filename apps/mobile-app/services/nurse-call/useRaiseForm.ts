import { zodResolver } from "@hookform/resolvers/zod";
import {
  PRIORITY_OF_REASON,
  raiseNurseCallSchema,
  roomCodeSchema,
  roomsMatching,
  type Priority,
  type ReasonIcon,
} from "@nurse-call/models";
import { router } from "expo-router";
import { t } from "i18next";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { showFormError } from "@/lib/errors";
import { useOwnShifts } from "@/services/shifts/useOnShift";
import {
  useRoomGroups,
  type WardRoom,
} from "@/services/directory/useRoomGroups";
import { queueRaise } from "@/services/queue/queue";

const formSchema = () =>
  raiseNurseCallSchema.safeExtend({
    roomCode: z
      .string()
      .trim()
      .min(1, t("requests.raise.chooseRoom"))
      .pipe(roomCodeSchema),
  });

export function useRaiseForm() {
  const form = useForm({
    resolver: zodResolver(formSchema()),
    defaultValues: { roomId: null, roomCode: "", note: "" },
  });
  const [roomId, roomCode] = useWatch({
    control: form.control,
    name: ["roomId", "roomCode"],
  });

  const groups = useRoomGroups(true).data;
  const rooms = groups?.flatMap((group) => group.rooms) ?? [];
  const ownRooms = groups?.find((group) => group.own);
  const ownWardIds = new Set(
    [...(ownRooms?.rooms ?? []), ...(useOwnShifts() ?? [])].map(
      ({ wardId }) => wardId
    )
  );
  const candidates = roomsMatching(roomCode, rooms, ownWardIds);
  const room =
    rooms.find(({ id }) => id === roomId) ??
    (candidates.length === 1 ? candidates[0] : undefined);

  const chooseRoom = ({ id, code }: WardRoom) => {
    form.setValue("roomId", id);
    form.setValue("roomCode", code, { shouldValidate: true });
  };

  const [priorityChosen, setPriorityChosen] = useState(false);
  const choosePriority = (priority: Priority) => {
    setPriorityChosen(true);
    form.setValue("priority", priority, { shouldValidate: true });
  };
  const chooseReason = (reason: ReasonIcon) => {
    form.setValue("reasonIcon", reason, { shouldValidate: true });
    if (priorityChosen) return;
    form.setValue("priority", PRIORITY_OF_REASON[reason], {
      shouldValidate: true,
    });
  };

  const submit = form.handleSubmit(
    async ({ priority, reasonIcon, note, roomCode: code }) => {
      // Without the list of rooms, the server resolves the code.
      if (groups && !room) {
        const message =
          candidates.length > 1
            ? t("requests.raise.whichWard")
            : t("requests.raise.noSuchRoom", { code });
        form.setError("roomCode", { message }, { shouldFocus: true });
        return;
      }
      const result = await queueRaise(
        {
          ...(room ? { roomId: room.id } : { roomCode: code }),
          priority,
          reasonIcon,
          note,
        },
        room?.code
      );
      if (result.status === "refused") {
        showFormError(form, result.error);
      } else if (result.status === "sent") {
        router.replace(`/requests/${result.call.id}`);
      } else {
        router.dismissTo("/requests");
      }
    }
  );

  return {
    form,
    room,
    ownRooms,
    candidates,
    chooseRoom,
    chooseReason,
    choosePriority,
    submit,
  };
}
