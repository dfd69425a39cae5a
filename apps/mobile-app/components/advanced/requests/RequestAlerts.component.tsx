import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { SpeakerSlashIcon } from "phosphor-react-native/src/icons/SpeakerSlash";
import type { Alert, NurseCall } from "@nurse-call/models";
import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { PriorityBadge } from "@/components/basic/Badge.component";
import { Button, IconButton } from "@/components/basic/Button.component";
import { ChipGroup } from "@/components/basic/Chip.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { useHasPortal } from "@/components/ui/Portal.component";
import { Pressable } from "@/components/ui/Pressable.component";
import { priorityLooks, reasonIcons } from "@/lib/theme/call-looks";
import { closeAlert, useAlerts } from "@/services/alerts/alerts.store";
import { queueAccept } from "@/services/queue/queue";
import { actionsFor } from "@/services/requests/call-actions.rules";
import {
  placeOf,
  reasonsOf,
  standingOf,
  whyAlerted,
} from "@/services/requests/call-wording";
import { useCallSignal } from "@/services/requests/useCallActions";
import { useMember } from "@/services/session/session.store";
import { showToast } from "@/services/toast/toast";
import { RiskMarks } from "./CallMarks.component";
import { PriorityBand } from "./PriorityBand.component";

const ALERTS_SHOWN = 3;

interface AlertProps {
  alert: Alert;
  call: NurseCall;
}

function useAnswer({ alert, call }: AlertProps) {
  const { t } = useTranslation();
  const { user } = useMember();
  const pathname = usePathname();
  const inSheet = useHasPortal();
  const signal = useCallSignal(call.id);
  const { main, others } = actionsFor(call, {
    user,
    alerted: true,
    queued: undefined,
  });

  const silence = () => closeAlert(alert.alertId);
  const open = () => {
    silence();
    if (pathname !== `/requests/${call.id}`)
      router.push(`/requests/${call.id}`);
  };
  const accept = async () => {
    const sending = queueAccept(call.id);
    // Leaving the screen would close a sheet that may hold typed text.
    if (!inSheet) return open();
    if ((await sending).status === "sent")
      showToast(t("requests.done.accept", { place: placeOf(call) }), "success");
  };

  const takes = main === "accept" || main === "takeOver";
  const secondary = others.find(
    (action) => action === "decline" || action === "keep"
  );
  return {
    open,
    silence,
    standing:
      call.state === "accepted" && call.assigneeId !== user.id
        ? standingOf(call, user.id)
        : null,
    main: takes
      ? {
          label: t(`requests.action.${main}`),
          icon: CheckIcon,
          onPress: () => void accept(),
        }
      : { label: t("requests.action.open"), onPress: open },
    secondary: secondary && {
      label: t(`requests.action.${secondary}`),
      busy: signal.isPending,
      onPress: () => signal.mutate(secondary, { onSuccess: silence }),
    },
  };
}

function AlertCard({ alert, call }: AlertProps) {
  const { t } = useTranslation();
  const { open, silence, standing, main, secondary } = useAnswer({
    alert,
    call,
  });
  return (
    <View testID="request-alert" className="shrink">
      <PriorityBand call={call}>
        <IconButton
          icon={SpeakerSlashIcon}
          label={t("requests.alert.silence")}
          colour={priorityLooks[call.priority].text}
          className="-mr-3"
          onPress={silence}
        />
      </PriorityBand>
      {/* With large text only this scrolls, so that Accept stays in view. */}
      <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
        <Pressable
          role="button"
          onPress={open}
          className="gap-2 px-4 py-3 active:opacity-70"
        >
          <Text variant="captionStrong" colour="muted">
            {[whyAlerted(alert, call), standing].filter(Boolean).join(" · ")}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-4">
            <Text
              variant={call.roomCode ? "display" : "heading"}
              className="max-w-full"
            >
              {call.roomCode ?? placeOf(call)}
            </Text>
            <View className="min-w-[8rem] flex-1">
              <View className="flex-row items-center gap-1.5">
                <Icon icon={reasonIcons[call.reasonIcon]} weight="fill" />
                <Text variant="heading" className="shrink">
                  {reasonsOf(call)}
                </Text>
              </View>
              <Text colour="muted">
                {[call.patientLabel, call.wardName].filter(Boolean).join(" · ")}
              </Text>
            </View>
          </View>
          {call.riskFlags.length > 0 && (
            <ChipGroup>
              <RiskMarks flags={call.riskFlags} />
            </ChipGroup>
          )}
          {call.note ? <Text numberOfLines={2}>{call.note}</Text> : null}
        </Pressable>
      </ScrollView>
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        {secondary && (
          <Button variant="secondary" className="grow" {...secondary} />
        )}
        <Button size="critical" className="grow-[3]" {...main} />
      </View>
    </View>
  );
}

function AlertLine({ alert, call }: AlertProps) {
  const { open, main } = useAnswer({ alert, call });
  return (
    <View
      testID="request-alert"
      className="flex-row flex-wrap items-center justify-end gap-2 border-t border-line py-2 pl-4 pr-3"
    >
      <Pressable
        role="button"
        onPress={open}
        className="min-h-12 min-w-[8rem] flex-1 justify-center gap-1 active:opacity-70"
      >
        <Text variant="heading" numberOfLines={1}>
          {call.roomCode ?? placeOf(call)} · {reasonsOf(call)}
        </Text>
        <PriorityBadge priority={call.priority} />
      </Pressable>
      <Button
        size="critical"
        aria-label={`${main.label}: ${placeOf(call)}`}
        {...main}
      />
    </View>
  );
}

/** The requests that are sounding, over any screen: the most urgent in full, the next ones a line each. */
export function RequestAlerts() {
  const { t } = useTranslation();
  const sounding = useAlerts((state) => state.alerts).flatMap((alert) =>
    alert.request ? [{ alert, call: alert.request }] : []
  );
  const [first, ...rest] = sounding;
  if (!first) return null;

  return (
    <View
      pointerEvents="box-none"
      collapsable={false}
      className="absolute inset-0 items-center p-2"
    >
      <View
        role="alert"
        aria-live="assertive"
        aria-label={t("requests.alert.label")}
        className="max-h-full w-full max-w-lg rounded-sheet bg-page shadow-2xl shadow-black/60"
      >
        <View className="shrink overflow-hidden rounded-sheet border border-muted">
          <AlertCard key={first.alert.alertId} {...first} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="shrink-[1000] grow-0"
          >
            {rest.slice(0, ALERTS_SHOWN - 1).map((other) => (
              <AlertLine key={other.alert.alertId} {...other} />
            ))}
            {sounding.length > ALERTS_SHOWN && (
              <Text
                variant="label"
                className="border-t border-line p-3 text-center"
              >
                {t("requests.alert.more", {
                  count: sounding.length - ALERTS_SHOWN,
                })}
              </Text>
            )}
          </ScrollView>
        </View>
      </View>
    </View>
  );
}
