import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun";
import { isTransient } from "@nurse-call/api-client";
import type { DuressEvent } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { SpringPressable } from "@/components/ui/SpringPressable.component";
import { describeError } from "@/lib/errors";
import { usePalette } from "@/lib/theme/usePalette";
import { useDecline, useRespond } from "@/services/duress/useDuressActions";
import { useMember } from "@/services/accounts/session.store";

interface AlertAnswersProps {
  event: DuressEvent;
  /** One of several: the buttons share a line, and say whom they are about. */
  compact?: boolean;
  /** Called on the tap, and again with null if the response fails. */
  onResponding: (eventId: string | null) => void;
}

export function AlertAnswers({
  event,
  compact = false,
  onResponding,
}: AlertAnswersProps) {
  const { t } = useTranslation();
  const { user } = useMember();
  const palette = usePalette();
  const respond = useRespond(event.id);
  const decline = useDecline(event.id);
  const spoken = (action: string) =>
    compact
      ? t("duress.alert.forPerson", { action, name: event.raisedByName })
      : action;
  const respondKey = event.responderIds.includes(user.id)
    ? "duress.alert.stillResponding"
    : "duress.alert.respond";
  const respondLabel = t(event.isTest ? "duress.test.confirm" : respondKey);

  return (
    <View className="gap-2">
      {respond.error && (
        <Banner
          tone="danger"
          title={
            isTransient(respond.error)
              ? t("duress.alert.notSent")
              : describeError(respond.error)
          }
        />
      )}
      <View className={`gap-2 ${compact ? "flex-row flex-wrap" : ""}`}>
        <SpringPressable
          aria-label={spoken(respondLabel)}
          aria-busy={respond.isPending}
          onPress={() => {
            if (!event.isTest) onResponding(event.id);
            respond.mutate(undefined, { onError: () => onResponding(null) });
          }}
          className={compact ? "grow-[3]" : ""}
          surfaceClassName={`flex-row items-center justify-center gap-2 rounded-card bg-onDuress px-3 ${compact ? "min-h-16" : "min-h-20"}`}
        >
          {respond.isPending && (
            <ActivityIndicator aria-hidden color={palette.duress} />
          )}
          {!respond.isPending && !compact && (
            <Icon
              icon={event.isTest ? CheckIcon : PersonSimpleRunIcon}
              size={32}
              colour="duress"
              weight="bold"
            />
          )}
          <Text
            variant={compact || event.isTest ? "heading" : "title"}
            colour="duress"
            maxFontSizeMultiplier={1.3}
            className="shrink"
          >
            {respondLabel}
          </Text>
        </SpringPressable>
        {!event.isTest && (
          <SpringPressable
            aria-label={spoken(t("duress.alert.decline"))}
            onPress={() => decline.mutate()}
            className={compact ? "grow" : ""}
            surfaceClassName="min-h-14 items-center justify-center rounded-card border-2 border-onDuress px-2"
          >
            <Text variant="label" colour="onDuress" maxFontSizeMultiplier={1.3}>
              {t("duress.alert.decline")}
            </Text>
          </SpringPressable>
        )}
      </View>
    </View>
  );
}
