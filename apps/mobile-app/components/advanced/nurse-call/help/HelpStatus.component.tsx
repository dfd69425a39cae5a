import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun";
import type { NurseCall } from "@nurse-call/models";
import { t } from "i18next";
import { useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { ConfirmSheet } from "@/components/basic/Sheet.component";
import { helpIcons } from "@/lib/theme/nurse-call-looks";
import { useMember } from "@/services/accounts/session.store";
import { isAsker, mayCallOff } from "@/services/nurse-call/help.rules";
import { useCallOffHelp } from "@/services/nurse-call/useNurseCallActions";
import {
  helpStandingOf,
  nameOfCalls,
  whoIsComing,
  whoNeedsWhat,
} from "@/services/nurse-call/wording";
import { queueHelpOn } from "@/services/queue/queue";
import { useOnline } from "@/services/socket/useOnline";
import { isUndelivered } from "@/components/advanced/nurse-call/NurseCallMarks.component";
import { OutcomeSheet } from "@/components/advanced/nurse-call/OutcomeSheet.component";

function lookOf(call: NurseCall) {
  if (!call.awaitsHelp)
    return { tone: "success", icon: PersonSimpleRunIcon } as const;
  return isUndelivered(call)
    ? ({ tone: "danger", icon: BellSlashIcon } as const)
    : ({ tone: "warning", icon: HourglassMediumIcon } as const);
}

function reachOf(call: NurseCall): string {
  return isUndelivered(call)
    ? t("requests.help.noPhone")
    : t("requests.detail.received", { count: call.deliveredCount });
}

function CallOffSheet({
  call,
  onClose,
}: {
  call: NurseCall;
  onClose: () => void;
}) {
  const callOff = useCallOffHelp(call.id);
  return (
    <ConfirmSheet
      open
      danger
      title={t("requests.help.callOffTitle")}
      body={t("requests.help.callOffBody")}
      confirmLabel={t("requests.help.callOff")}
      busy={callOff.isPending}
      onConfirm={() => callOff.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

interface HelpStatusProps {
  call: NurseCall;
  /** Away from the call's own screen: it names the call, and can complete it. */
  standsAlone?: boolean;
}

/** Who is coming, or that nobody is. */
export function HelpStatus({ call, standsAlone = false }: HelpStatusProps) {
  const { user } = useMember();
  const online = useOnline();
  const [ending, setEnding] = useState(false);
  const close = () => setEnding(false);
  const asks = isAsker(call, user.id);
  const mayStepUp = asks && call.help === "hand";
  const completes =
    asks && call.raisedAsHelp && (standsAlone || call.awaitsHelp);
  const mayEnd = completes || mayCallOff(call, user);
  const lines = [
    standsAlone ? nameOfCalls(call) : whoNeedsWhat(call, user.id),
    call.awaitsHelp && whoIsComing(call, user.id),
    call.awaitsHelp && reachOf(call),
    !online && t("requests.help.cannotTell"),
  ];

  return (
    <View testID="help-status">
      <Banner
        {...lookOf(call)}
        title={helpStandingOf(call, user.id)}
        body={lines.filter(Boolean).join("\n")}
      >
        {(mayStepUp || mayEnd) && (
          <View className="flex-row flex-wrap gap-2">
            {mayEnd && (
              <Button
                variant="secondary"
                label={t(
                  completes && !call.awaitsHelp
                    ? "requests.action.complete"
                    : "requests.help.callOff"
                )}
                className="grow"
                onPress={() => setEnding(true)}
              />
            )}
            {mayStepUp && (
              <Button
                variant="secondary"
                icon={helpIcons.team}
                label={t("requests.help.kind.team")}
                className="grow"
                onPress={() => void queueHelpOn(call, "team")}
              />
            )}
          </View>
        )}
      </Banner>
      {ending &&
        (call.raisedAsHelp ? (
          <OutcomeSheet
            call={call}
            alsoHeld={[]}
            onClose={close}
            onChosen={close}
          />
        ) : (
          <CallOffSheet call={call} onClose={close} />
        ))}
    </View>
  );
}
