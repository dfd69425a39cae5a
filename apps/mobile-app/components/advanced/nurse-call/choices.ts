import { PRIORITIES, REASON_ICONS } from "@nurse-call/models";
import { t } from "i18next";
import { priorityLooks, reasonIcons } from "@/lib/theme/nurse-call-looks";

export function reasonChoices() {
  return REASON_ICONS.map((value) => ({
    value,
    label: t(`common.reason.${value}`),
    icon: reasonIcons[value],
  }));
}

export function priorityChoices() {
  return PRIORITIES.map((value) => ({
    value,
    label: t(`common.priority.${value}`),
    ...priorityLooks[value],
  }));
}
