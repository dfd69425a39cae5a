import { siteDate } from "@nurse-call/models";
import { serverNow } from "./clock";
import { useMember } from "@/services/accounts/session.store";
import { epochOf, formatInZone, type Instant } from "@/lib/time/format";

/** Formats times as the site's clocks read them, wherever the device thinks it is. */
export function useSiteTime() {
  const { timeZone } = useMember().site;
  const as = (pattern: string) => (at: Instant) =>
    formatInZone(at, timeZone, pattern);
  const dateOf = (at: Instant) => siteDate(epochOf(at), timeZone);
  const isToday = (at: Instant) => dateOf(at) === dateOf(serverNow());
  const time = as("HH:mm");
  return {
    time,
    exactTime: as("HH:mm:ss"),
    date: as("EEE d MMM"),
    /** The time, with the date too unless it is today. */
    when: (at: Instant) => as(isToday(at) ? "HH:mm" : "d MMM, HH:mm")(at),
    /** "21:00–07:30 (Thu 7)": an end shows its day, unless that is the date they are listed under. */
    hours: (
      { startsAt, endsAt }: Record<"startsAt" | "endsAt", Instant>,
      date = dateOf(startsAt)
    ) =>
      `${time(startsAt)}–${as(dateOf(endsAt) === date ? "HH:mm" : "HH:mm (EEE\u00a0d)")(endsAt)}`,
  };
}
