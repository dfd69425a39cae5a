import type { Alert } from "@nurse-call/models";
import { wordingFor } from "@/lib/i18n/wording";
import { formatInZone } from "@/lib/time/format";

export function noticeText(
  { reason, notice }: Alert,
  timeZone: string
): string {
  const { endsAt, ...values } = notice?.values ?? {};
  return wordingFor("shell.notice", reason, {
    ...values,
    endsAt: endsAt ? formatInZone(endsAt, timeZone, "HH:mm") : "",
  });
}
