import {
  locationPartsSchema,
  translateLocation,
  type AuditEvent,
  type DuressEvent,
  type LocationParts,
} from "@nurse-call/models";
import i18next, { t } from "i18next";
import { wordingFor } from "@/lib/i18n/wording";

/** An event that has no parts reads as it was stored. */
export function locationOf<Text extends string | null>(event: {
  locationText: Text;
  locationParts: LocationParts | null;
}): string | Text {
  return event.locationParts
    ? translateLocation(i18next, event.locationParts)
    : event.locationText;
}

export function whoIsComing(
  { responders }: DuressEvent,
  viewerId: string
): string {
  const others = responders.filter(({ id }) => id !== viewerId);
  const names = others.map(({ displayName }) => displayName).join(", ");
  if (others.length < responders.length)
    return names
      ? t("duress.youAndOthers", { names })
      : t("duress.youAreComing");
  return names
    ? t("duress.coming", { names, count: others.length })
    : t("duress.nobodyComing");
}

export function timelineValues({
  action,
  details: { why, note, reason, inHold, names, count, locationParts },
}: AuditEvent): Record<string, string> {
  const parts = locationPartsSchema.safeParse(locationParts).data;
  if (parts) return { locationText: translateLocation(i18next, parts) };
  if (action === "alerted" && Array.isArray(names)) {
    const unnamed = Number(count) - names.length;
    const named = names.filter((name) => typeof name === "string").join(", ");
    return unnamed > 0
      ? {
          names: t("duress.timeline.andMore", { names: named, count: unnamed }),
        }
      : {};
  }
  if (action === "resolved")
    return {
      note: typeof note === "string" ? t("duress.timeline.note", { note }) : "",
    };
  if (action === "cancelled" && inHold)
    return { reason: t("duress.timeline.inCountdown") };
  if (action === "cancelled" && typeof reason === "string")
    return { reason: wordingFor("duress.reason", reason) };
  return typeof why === "string"
    ? { why: wordingFor(`duress.timeline.${action}`, why) }
    : {};
}
