import { awaitsAnswer, type NurseCall } from "@nurse-call/models";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, PriorityBadge } from "@/components/basic/Badge.component";
import { Button } from "@/components/basic/Button.component";
import { ChipGroup } from "@/components/basic/Chip.component";
import { Elapsed } from "@/components/advanced/clock/Elapsed.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { Pressable } from "@/components/ui/Pressable.component";
import { needIcon } from "@/lib/theme/nurse-call-looks";
import type { QueuedStep } from "@/services/nurse-call/actions.rules";
import {
  helpStandingOf,
  nameOfCalls,
  placeOf,
  reasonsOf,
  standingOf,
} from "@/services/nurse-call/wording";
import { NurseCallMarks } from "./NurseCallMarks.component";

interface NurseCallRowProps {
  call: NurseCall;
  viewerId: string;
  queued?: QueuedStep;
  /** It stands under another call from its room. */
  follows: boolean;
  /** Must keep its identity, or every row is drawn again. */
  onReassign?: (callId: string) => void;
}

export const NurseCallRow = memo(function NurseCallRow({
  call,
  viewerId,
  queued,
  follows,
  onReassign,
}: NurseCallRowProps) {
  const { t } = useTranslation();
  const accepted = !awaitsAnswer(call);
  const standing = (
    <Text
      variant="captionStrong"
      colour={accepted ? "accentText" : "ink"}
      className="shrink"
    >
      {(call.help ? helpStandingOf : standingOf)(call, viewerId)}
    </Text>
  );

  return (
    <View testID="request-row" className="flex-row bg-card">
      <View testID="priority-bar" className={`w-2.5 bg-${call.priority}`} />
      <View className="flex-1">
        <Pressable
          role="button"
          subject={call.id}
          onPress={() => router.push(`/requests/${call.id}`)}
          className="gap-2 p-3 active:opacity-70"
        >
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text
              variant={call.roomCode ? "title" : "heading"}
              colour={follows ? "muted" : "ink"}
              className="min-w-14 max-w-full"
            >
              {call.roomCode ?? placeOf(call)}
            </Text>
            <View className="min-w-[7rem] flex-1">
              <View className="flex-row items-center gap-1.5">
                <Icon icon={needIcon(call)} size={20} weight="fill" />
                <Text variant="label" className="shrink">
                  {reasonsOf(call)}
                </Text>
              </View>
              <Text variant="caption" colour="muted" numberOfLines={2}>
                {[call.patientLabel, call.wardName].filter(Boolean).join(" · ")}
              </Text>
            </View>
            <Elapsed since={call.createdAt} variant="label" />
          </View>
          <ChipGroup>
            <PriorityBadge priority={call.priority} />
            {call.helpAskedBy && (
              <Badge
                label={
                  call.helpAskedBy.id === viewerId
                    ? t("requests.help.askedByYou")
                    : t("requests.help.askedBy", {
                        name: call.helpAskedBy.displayName,
                      })
                }
              />
            )}
            <NurseCallMarks call={call} queued={queued} />
            {!onReassign && (
              <View className="ml-auto max-w-full">{standing}</View>
            )}
          </ChipGroup>
        </Pressable>
        {onReassign && (
          <View className="ml-3 flex-row items-center justify-between border-t border-line">
            {standing}
            <Button
              variant="quiet"
              label={t("requests.board.reassign")}
              aria-label={t("requests.board.reassignPlace", {
                place: follows ? nameOfCalls(call) : placeOf(call),
              })}
              subject={call.id}
              onPress={() => onReassign(call.id)}
            />
          </View>
        )}
      </View>
    </View>
  );
});
