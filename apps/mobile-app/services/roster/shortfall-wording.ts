import type { ShortfallSummary } from "@nurse-call/models";
import { t } from "i18next";

/** A line for each ward and what it lacks. */
export function describeShortfalls({ lines, more }: ShortfallSummary): string {
  return [
    ...lines.map(({ ward, rooms, role }) =>
      role
        ? t("roster.coverage.noRoleFor", { role, ward, rooms })
        : t("shell.notice.rooms_uncovered", { ward, rooms })
    ),
    ...(more > 0 ? [t("roster.coverage.moreRooms", { count: more })] : []),
  ].join("\n");
}
