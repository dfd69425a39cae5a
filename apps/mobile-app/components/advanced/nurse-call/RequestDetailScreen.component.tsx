import { ArrowBendUpRightIcon } from "phosphor-react-native/src/icons/ArrowBendUpRight";
import { ArrowFatLinesUpIcon } from "phosphor-react-native/src/icons/ArrowFatLinesUp";
import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { ClockCountdownIcon } from "phosphor-react-native/src/icons/ClockCountdown";
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import type { NurseCall, NurseCallDetail } from "@nurse-call/models";
import { useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { goBack, Screen } from "@/components/basic/Screen.component";
import { queueAccept, queueJoin } from "@/services/queue/queue";
import {
  actionsFor,
  type NurseCallActions,
} from "@/services/nurse-call/actions.rules";
import { placeOf } from "@/services/nurse-call/wording";
import {
  findCachedNurseCall,
  useNurseCall,
} from "@/services/nurse-call/nurse-call-cache";
import {
  useNurseCallSignal,
  useQueuedSteps,
} from "@/services/nurse-call/useNurseCallActions";
import { useRoomCalls } from "@/services/nurse-call/useRoomCalls";
import { useMember } from "@/services/accounts/session.store";
import { NurseCallContext } from "./NurseCallContext.component";
import { NurseCallHistory } from "./NurseCallHistory.component";
import { NurseCallStanding } from "./NurseCallStanding.component";
import { ForwardSheet } from "./ForwardSheet.component";
import { GetHelp } from "./help/GetHelp.component";
import { HelpStatus } from "./help/HelpStatus.component";
import { QueuedRaises } from "./QueuedRaises.component";
import { Need } from "./Need.component";
import { OutcomeSheet } from "./OutcomeSheet.component";
import { RoomCard } from "./RoomCard.component";

const actionIcons = {
  accept: CheckIcon,
  takeOver: CheckIcon,
  join: PersonSimpleRunIcon,
  turnBack: ArrowUUpLeftIcon,
  complete: CheckCircleIcon,
  forward: ArrowBendUpRightIcon,
  escalate: ArrowFatLinesUpIcon,
  decline: ProhibitIcon,
  keep: ClockCountdownIcon,
};

interface NurseCallScreenProps {
  call: NurseCall;
  /** Missing while only the list's copy of the call is at hand. */
  detail: NurseCallDetail | undefined;
  children: ReactNode;
}

function NurseCallScreen({ call, detail, children }: NurseCallScreenProps) {
  const { t } = useTranslation();
  const { user } = useMember();
  const [sheet, setSheet] = useState<"complete" | "forward" | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const queuedSteps = useQueuedSteps();
  const queued = queuedSteps.get(call.id);
  const inRoom = useRoomCalls(call);
  const signal = useNurseCallSignal([call.id]);
  const alerted =
    detail?.alerts.some(({ audience }) =>
      audience.some(({ id }) => id === user.id)
    ) ?? false;
  const { main, others } = actionsFor(call, { user, alerted, queued });
  const alsoTaken = main === "accept" ? inRoom.free : [];

  const act = (
    action:
      NonNullable<NurseCallActions["main"]> | NurseCallActions["others"][number]
  ) => {
    if (action === "complete" || action === "forward") setSheet(action);
    else if (action === "accept" || action === "takeOver")
      for (const { id } of [call, ...alsoTaken]) void queueAccept(id);
    else if (action === "join") void queueJoin(call.id);
    else if (signal.isPending) return;
    else if (action === "decline" || action === "turnBack")
      signal.mutate("decline", { onSuccess: goBack });
    else signal.mutate(action);
  };
  const isOver = call.state === "completed" || queued === "complete";
  const closeSheet = () => setSheet(null);

  return (
    <Screen
      title={placeOf(call)}
      subtitle={call.wardName ?? undefined}
      scrollRef={scrollRef}
      actions={!isOver && <GetHelp call={call} scrollRef={scrollRef} />}
      footer={
        main && (
          <>
            {alsoTaken.length > 0 && (
              <View className="flex-row flex-wrap gap-x-4 gap-y-1">
                {[call, ...alsoTaken].map((taken) => (
                  <Need key={taken.id} call={taken} />
                ))}
              </View>
            )}
            <Button
              subject={[main, ...alsoTaken.map(({ id }) => id)].join()}
              size="critical"
              icon={actionIcons[main]}
              label={t(
                `requests.action.${alsoTaken.length > 0 ? "acceptAll" : main}`
              )}
              onPress={() => act(main)}
            />
          </>
        )
      }
    >
      <QueuedRaises helpOnly />
      {call.help && !isOver && <HelpStatus call={call} />}
      <NurseCallContext call={call} />
      <NurseCallStanding call={call} next={detail?.next} queued={queued} />
      {others.length > 0 && (
        <IconChoice
          label={t("requests.action.more")}
          columns={others.length}
          choices={others.map((value) => ({
            value,
            label: t(`requests.action.${value}`),
            icon: actionIcons[value],
          }))}
          onChoose={act}
        />
      )}
      {inRoom.all.length > 0 && (
        <Section title={t("requests.detail.alsoHere")}>
          <RoomCard calls={inRoom.all} queuedSteps={queuedSteps} />
        </Section>
      )}
      {children}
      {sheet === "complete" && [main, ...others].includes("complete") && (
        <OutcomeSheet
          call={call}
          alsoHeld={inRoom.held}
          onClose={closeSheet}
          onChosen={goBack}
        />
      )}
      {sheet === "forward" && others.includes("forward") && (
        <ForwardSheet call={call} onClose={closeSheet} onForwarded={goBack} />
      )}
    </Screen>
  );
}

export function RequestDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNurseCall(id);
  const call = query.data ?? findCachedNurseCall(id);
  const history = (
    <QueryState query={query}>
      {(detail) => <NurseCallHistory detail={detail} />}
    </QueryState>
  );

  if (!call)
    return <Screen title={t("requests.detailTitle")}>{history}</Screen>;
  return (
    <NurseCallScreen call={call} detail={query.data}>
      {history}
    </NurseCallScreen>
  );
}
