import { wasDelayed, type AuditEvent } from "@nurse-call/models";
import { t } from "i18next";
import { View } from "react-native";
import { wordingFor } from "@/lib/i18n/wording";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { serverNow } from "@/services/clock/clock";
import { Text } from "@/components/basic/Text.component";

/** These can happen to any kind of record. */
const COMMON_ACTIONS = ["corrected", "clock_stepped"];

function textOf(detail: unknown): string {
  if (Array.isArray(detail)) return detail.map(textOf).join(", ");
  return typeof detail === "string" || typeof detail === "number"
    ? String(detail)
    : "";
}

interface TimelineProps {
  events: readonly AuditEvent[];
  /** Adds or replaces what an event's wording can name. */
  valuesOf?: (event: AuditEvent) => Record<string, string>;
}

function wordEvent(
  event: AuditEvent,
  ownValues?: Record<string, string>
): string {
  const details = Object.entries(event.details).map(
    ([name, detail]) => [name, textOf(detail)] as const
  );
  const values = {
    ...Object.fromEntries(details),
    actor: event.actorName ?? t("common.timeline.system"),
    ...ownValues,
  };
  const prefix = COMMON_ACTIONS.includes(event.action)
    ? "common.timeline"
    : `audit.${event.entityType}`;
  return wordingFor(prefix, event.action, values);
}

/** When an action that waited on a phone was really tapped. */
function lateTapOf({ at, details: { tappedAt } }: AuditEvent): string | null {
  return typeof tappedAt === "string" &&
    wasDelayed(Date.parse(tappedAt), Date.parse(at))
    ? tappedAt
    : null;
}

/** Worded by `audit.<entityType>.<action>`, which can name `{{actor}}` and any of the event's details. */
export function Timeline({ events, valuesOf }: TimelineProps) {
  const siteTime = useSiteTime();
  return (
    <View role="list">
      {events.map((event, index) => {
        const last = index === events.length - 1;
        const lateTap = lateTapOf(event);
        const date = siteTime.date(event.at);
        const newDay =
          date !== siteTime.date(events[index - 1]?.at ?? serverNow());
        return (
          <View key={event.id} role="listitem" className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View
                className={`h-3 w-3 rounded-full ${last ? "bg-accentText" : "bg-line"}`}
              />
              {!last && <View className="-mb-1.5 w-0.5 flex-1 bg-line" />}
            </View>
            <View className={`flex-1 ${last ? "" : "pb-3"}`}>
              <Text>{wordEvent(event, valuesOf?.(event))}</Text>
              {lateTap && (
                <Text variant="caption" colour="warningText">
                  {t("common.timeline.tapped", {
                    time: siteTime.exactTime(lateTap),
                  })}
                </Text>
              )}
            </View>
            <View className="items-end pt-0.5">
              {newDay && (
                <Text variant="captionStrong" colour="muted">
                  {date}
                </Text>
              )}
              <Text variant="caption" colour="muted">
                {siteTime.exactTime(event.at)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
