import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { locationOf, whoIsComing } from "@/services/duress/duress-wording";
import { showOwnDuress, useOwnDuressView } from "@/services/duress/own-duress";
import { confirmedEvent } from "@/services/duress/own-duress.rules";
import { useDuressEvents } from "@/services/duress/useDuressEvents";
import { useDuressLane } from "@/services/duress/duress-lane.store";
import { useMember } from "@/services/accounts/session.store";
import { useOnline } from "@/services/socket/useOnline";

interface Reminder {
  id: string;
  title: string;
  body?: string;
  open?: () => void;
}

function useOwnReminder(): Reminder[] {
  const { t } = useTranslation();
  const view = useOwnDuressView();
  const { pending, event, failing } = useDuressLane();
  const online = useOnline();
  if (pending?.withdrawn && failing)
    return [
      {
        id: "own",
        title: t("duress.own.cancelUnsent"),
        body: t("duress.own.cancelUnsentBody"),
      },
    ];
  if (view !== "hidden") return [];
  const sent = confirmedEvent(event, pending);
  const own = { id: "own", open: showOwnDuress };
  if (!sent)
    return [
      {
        ...own,
        title: t(failing ? "duress.own.notSent" : "duress.own.sending"),
      },
    ];
  if (!online)
    return [
      {
        ...own,
        title: t("duress.own.outOfTouch"),
        body: t("duress.own.outOfTouchBody"),
      },
    ];
  return [
    {
      ...own,
      title: t("duress.own.banner"),
      body: whoIsComing(sent, sent.raisedBy),
    },
  ];
}

/** Keeps a raiser's or responder's event in sight on every screen, until it ends. */
export function DuressBanners() {
  const { t } = useTranslation();
  const { user } = useMember();
  const pathname = usePathname();
  const online = useOnline();
  const { data: events = [] } = useDuressEvents();
  const reminders: Reminder[] = [
    ...useOwnReminder(),
    ...events
      .filter(
        ({ id, responderIds }) =>
          responderIds.includes(user.id) && pathname !== `/duress/${id}`
      )
      .map((event) => ({
        id: event.id,
        title: t("duress.respondingTo", { name: event.raisedByName }),
        body: online
          ? locationOf(event)
          : `${locationOf(event)}. ${t("duress.responderOffline")}`,
        open: () => router.push(`/duress/${event.id}`),
      })),
  ];
  return reminders.map(({ id, open, ...text }) => (
    <View key={id} className="w-full max-w-screen-sm self-center px-2 py-1">
      <Banner
        tone="danger"
        {...text}
        trailing={
          open && (
            <Button
              variant="secondary"
              label={t("duress.open")}
              onPress={open}
            />
          )
        }
      />
    </View>
  ));
}
