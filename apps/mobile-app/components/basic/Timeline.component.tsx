import type { AuditEvent } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { wordingFor } from "@/lib/i18n/wording";
import { useSiteTime } from "@/lib/time/useSiteTime";
import { Text } from "./Text.component";

const LATE_FROM_MS = 5_000;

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

/** Worded by `audit.<entityType>.<action>`, which can name `{{actor}}` and any of the event's details. */
export function Timeline({ events, valuesOf }: TimelineProps) {
  const { t } = useTranslation();
  const siteTime = useSiteTime();
  return (
    <View role="list">
      {events.map((event, index) => {
        const last = index === events.length - 1;
        const { tappedAt } = event.details;
        const late =
          (typeof tappedAt === "string" || typeof tappedAt === "number") &&
          Date.parse(event.at) - new Date(tappedAt).getTime() > LATE_FROM_MS;
        const values = {
          ...Object.fromEntries(
            Object.entries(event.details).map(([name, detail]) => [
              name,
              textOf(detail),
            ])
          ),
          actor: event.actorName ?? t("common.timeline.system"),
          ...valuesOf?.(event),
        };
        return (
          <View key={event.id} role="listitem" className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View
                className={`h-3 w-3 rounded-full ${last ? "bg-accentText" : "bg-line"}`}
              />
              {!last && <View className="-mb-1.5 w-0.5 flex-1 bg-line" />}
            </View>
            <View className={`flex-1 ${last ? "" : "pb-3"}`}>
              <Text>
                {wordingFor(`audit.${event.entityType}`, event.action, values)}
              </Text>
              {late && (
                <Text variant="caption" colour="warningText">
                  {t("common.timeline.tapped", {
                    time: siteTime.exactTime(tappedAt),
                  })}
                </Text>
              )}
            </View>
            <Text variant="caption" colour="muted" className="pt-0.5">
              {siteTime.exactTime(event.at)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
