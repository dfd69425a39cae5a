import { differenceInMinutes } from "date-fns";
import { t } from "i18next";

export function formatAge(since: string, now: number): string {
  const minutes = differenceInMinutes(now, since);
  if (minutes < 1) return t("wall.justNow");
  if (minutes < 60) return t("wall.minutes", { minutes });
  return t("wall.hours", {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });
}

export function formatClock(at: string | number, timeZone: string): string {
  return new Date(at).toLocaleTimeString("en-GB", {
    timeZone,
    timeStyle: "short",
  });
}
