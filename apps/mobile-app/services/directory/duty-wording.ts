import { REASON_ICONS, type Duties } from "@nurse-call/models";
import { t } from "i18next";

/** "First for Pain, Medication · Emergency team". Empty for a role with no duties. */
export function describeDuties(duties: Duties): string {
  const reasons = REASON_ICONS.filter((one) => duties.firstFor.includes(one))
    .map((reason) => t(`common.reason.${reason}`))
    .join(", ");
  return [
    reasons && t("setup.duties.summary.firstFor", { reasons }),
    duties.emergencyTeam && t("setup.duties.summary.emergencyTeam"),
    duties.duressTeam && t("setup.duties.summary.duressTeam"),
  ]
    .filter(Boolean)
    .join(" · ");
}
