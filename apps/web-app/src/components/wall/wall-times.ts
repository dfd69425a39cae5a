import { durationOf } from "@nurse-call/models";
import { t } from "i18next";

export function formatAge(since: string, now: number): string {
  const { unit, ...parts } = durationOf(now - Date.parse(since));
  return unit === "seconds" ? t("wall.justNow") : t(`duration.${unit}`, parts);
}

export function formatClock(at: string | number, timeZone: string): string {
  return new Date(at).toLocaleTimeString("en-GB", {
    timeZone,
    timeStyle: "short",
  });
}
