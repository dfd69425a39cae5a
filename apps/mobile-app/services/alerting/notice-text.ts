import { fromNoticeValues, type Alert } from "@nurse-call/models";
import { wordingFor } from "@/lib/i18n/wording";
import { formatInZone } from "@/lib/time/format";
import { describeShortfalls } from "@/services/roster/shortfall-wording";

export function noticeText(
  { reason, notice }: Alert,
  timeZone: string
): string {
  const { endsAt, ...values } = notice?.values ?? {};
  if (reason === "rooms_uncovered")
    return describeShortfalls(fromNoticeValues(values));
  return wordingFor("shell.notice", reason, {
    ...values,
    endsAt: endsAt ? formatInZone(endsAt, timeZone, "HH:mm") : "",
  });
}
