import { t } from "i18next";
import { showToast } from "./toast";

export function saySavedThen<Answer>(next: (answer: Answer) => void) {
  return (answer: Answer) => {
    showToast(t("common.saved"), "success");
    next(answer);
  };
}
