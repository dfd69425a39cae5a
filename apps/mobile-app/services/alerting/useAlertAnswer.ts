import type { Alert, NurseCall, RoomCalls } from "@nurse-call/models";
import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { queueAccept, queueJoin } from "@/services/queue/queue";
import { actionsFor } from "@/services/nurse-call/actions.rules";
import { isOwnCallForHelp } from "@/services/nurse-call/room-calls.rules";
import { placeOf } from "@/services/nurse-call/wording";
import { useNurseCallSignal } from "@/services/nurse-call/useNurseCallActions";
import { useMember } from "@/services/accounts/session.store";
import { showToast } from "@/lib/toast";
import { closeAlert } from "./alerts.store";

export interface SoundingCall extends NurseCall {
  alert: Alert;
}

function silence(shown: readonly SoundingCall[]): void {
  for (const { alert } of shown) closeAlert(alert.alertId);
}

/** What the buttons on one room's alert do. They act on the calls in `room`, which are those that it shows. */
export function useAlertAnswer(
  room: RoomCalls<SoundingCall>,
  inSheet: boolean
) {
  const { t } = useTranslation();
  const { user } = useMember();
  const pathname = usePathname();
  const offers = room.map((call) => ({
    ...call,
    ...actionsFor(call, { user, alerted: true, queued: undefined }),
  }));
  const waiting = offers.filter(
    ({ main }) => main === "accept" || main === "takeOver" || main === "join"
  );
  const ordinary = waiting.filter((call) => !isOwnCallForHelp(call, user.id));
  const takeable = ordinary.length > 0 ? ordinary : waiting;
  const other = (["decline", "keep"] as const).find((action) =>
    offers.some(({ others }) => others.includes(action))
  );
  const signalled = offers.filter(
    ({ others }) => other && others.includes(other)
  );
  const signal = useNurseCallSignal(signalled.map(({ id }) => id));

  const foremost = takeable[0] ?? room[0];
  const open = () => {
    silence(room);
    if (pathname !== `/requests/${foremost.id}`)
      router.push(`/requests/${foremost.id}`);
  };
  const accept = async () => {
    const sending = takeable.map(({ id, main }) =>
      main === "join" ? queueJoin(id) : queueAccept(id)
    );
    // Leaving the screen would close a sheet that may hold typed text.
    if (!inSheet) return open();
    if ((await Promise.all(sending)).every(({ status }) => status === "sent"))
      showToast(
        t(foremost.help ? "requests.done.join" : "requests.done.accept", {
          place: placeOf(foremost),
        }),
        "success"
      );
  };

  const taking = takeable.length > 1 ? "acceptAll" : takeable[0]?.main;
  return {
    open,
    silence: () => silence(room),
    takes: Boolean(taking),
    main: {
      label: t(`requests.action.${taking ?? "open"}`),
      onPress: taking ? () => void accept() : open,
    },
    secondary: other && {
      label: t(`requests.action.${other}`),
      busy: signal.isPending,
      onPress: () =>
        signal.mutate(other, { onSuccess: () => silence(signalled) }),
    },
  };
}
