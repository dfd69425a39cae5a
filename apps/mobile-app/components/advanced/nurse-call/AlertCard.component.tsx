import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { SpeakerSlashIcon } from "phosphor-react-native/src/icons/SpeakerSlash";
import type { NurseCall, RoomCalls } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { PriorityBadge } from "@/components/basic/Badge.component";
import { Button, IconButton } from "@/components/basic/Button.component";
import { ChipGroup } from "@/components/basic/Chip.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { useHasPortal } from "@/components/ui/Portal.component";
import { Pressable } from "@/components/ui/Pressable.component";
import { needIcon, priorityLooks } from "@/lib/theme/nurse-call-looks";
import {
  useAlertAnswer,
  type SoundingCall,
} from "@/services/alerting/useAlertAnswer";
import {
  patientReasonsOf,
  placeOf,
  reasonsOf,
  standingOf,
  whoIsComing,
  whoNeedsWhat,
  whyAlerted,
} from "@/services/nurse-call/wording";
import { useMember } from "@/services/accounts/session.store";
import { RiskMarks } from "./NurseCallMarks.component";
import { Need } from "./Need.component";
import { PriorityBand } from "./PriorityBand.component";

interface RoomProps {
  room: RoomCalls<SoundingCall>;
}

/** After a discharge, a room's calls can be for two people. */
function Patients({ calls }: { calls: NurseCall[] }) {
  const patientOf = (call: NurseCall) =>
    [call.patientLabel, ...call.riskFlags].join();
  const patients = new Map(calls.map((call) => [patientOf(call), call]));
  return Array.from(patients, ([patient, { id, patientLabel, riskFlags }]) => {
    const theirs = calls.filter((call) => patientOf(call) === patient);
    const whose = patients.size > 1 && theirs.map(reasonsOf).join(", ");
    const name = [whose, patientLabel].filter(Boolean).join(": ");
    if (!name && riskFlags.length === 0) return null;
    return (
      <View key={id} className="gap-1">
        {name ? <Text numberOfLines={2}>{name}</Text> : null}
        {riskFlags.length > 0 && (
          <ChipGroup className="gap-y-1">
            <RiskMarks flags={riskFlags} />
          </ChipGroup>
        )}
      </View>
    );
  });
}

/** The most pressing room, in full. */
export function AlertCard({ room }: RoomProps) {
  const { t } = useTranslation();
  const { user } = useMember();
  const { open, silence, takes, main, secondary } = useAlertAnswer(
    room,
    useHasPortal()
  );
  const [call, ...rest] = room;
  const colleagueOn = (shown: NurseCall) =>
    shown.state === "accepted" && shown.assigneeId !== user.id
      ? standingOf(shown, user.id)
      : null;
  const why = whyAlerted(call.alert, call);
  const asked = whoNeedsWhat(call, user.id);
  const news = call.help ? whoIsComing(call, user.id) : colleagueOn(call);
  const details = [...(asked ? patientReasonsOf(call) : []), call.wardName]
    .filter(Boolean)
    .join(" · ");
  const remarkOn = (other: SoundingCall) => {
    const itsWhy = whyAlerted(other.alert, other);
    return [itsWhy !== why && itsWhy, colleagueOn(other)]
      .filter(Boolean)
      .join(" · ");
  };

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
      {/* Only this scrolls, and what Accept takes comes first in it. */}
      <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
        <Pressable
          role="button"
          onPress={open}
          className="gap-1.5 px-4 py-2.5 active:opacity-70"
        >
          <Text variant="captionStrong" colour="muted">
            {[why, news].filter(Boolean).join(" · ")}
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
                <Icon icon={needIcon(call)} weight="fill" />
                <Text variant="heading" className="shrink">
                  {asked ?? reasonsOf(call)}
                </Text>
              </View>
              {details ? (
                <Text colour="muted" numberOfLines={1}>
                  {details}
                </Text>
              ) : null}
            </View>
          </View>
          {rest.map((other) => (
            <Need key={other.id} call={other} remark={remarkOn(other)} />
          ))}
          <Patients calls={room} />
          {room.map(({ id, note }) =>
            note ? (
              <Text key={id} numberOfLines={2}>
                {note}
              </Text>
            ) : null
          )}
        </Pressable>
      </ScrollView>
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        {secondary && (
          <Button variant="secondary" className="grow" {...secondary} />
        )}
        <Button
          size="critical"
          // The longer label needs its room on a narrow phone.
          icon={
            takes && rest.length === 0 && !call.help ? CheckIcon : undefined
          }
          className="grow-[3]"
          {...main}
        />
      </View>
    </View>
  );
}

/** A room that waits behind the card. */
export function AlertLine({ room }: RoomProps) {
  const { open, takes, main } = useAlertAnswer(room, useHasPortal());
  const [call] = room;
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
        {/* Accept takes every need named here, so none may be cut off. */}
        <Text variant="heading" numberOfLines={room.length > 1 ? undefined : 2}>
          {call.roomCode ?? placeOf(call)} · {room.map(reasonsOf).join(", ")}
        </Text>
        <PriorityBadge priority={call.priority} />
      </Pressable>
      <Button
        size="critical"
        icon={takes && room.length === 1 && !call.help ? CheckIcon : undefined}
        aria-label={`${main.label}: ${placeOf(call)}`}
        {...main}
      />
    </View>
  );
}
