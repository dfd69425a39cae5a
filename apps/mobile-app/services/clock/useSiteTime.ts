import { siteDate } from "@nurse-call/models";
import { serverNow } from "./clock";
import { useMember } from "@/services/accounts/session.store";
import { epochOf, formatInZone, type Instant } from "@/lib/time/format";

/** Formats times as the site's clocks read them, wherever the device thinks it is. */
export function useSiteTime() {
  const { timeZone } = useMember().site;
  const as = (pattern: string) => (at: Instant) =>
    formatInZone(at, timeZone, pattern);
  const isToday = (at: Instant) =>
    siteDate(epochOf(at), timeZone) === siteDate(serverNow(), timeZone);
  return {
    time: as("HH:mm"),
    exactTime: as("HH:mm:ss"),
    date: as("EEE d MMM"),
    /** The time, with the date too unless it is today. */
    when: (at: Instant) => as(isToday(at) ? "HH:mm" : "d MMM, HH:mm")(at),
  };
}
