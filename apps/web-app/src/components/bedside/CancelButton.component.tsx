import type { BedsideCallView } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { DOUBLE_TAP_MS, useSettled } from "../../lib/useSettled";
import { Button } from "../basic/Button.component";

// The panel holds still for one double tap, and may then move this under the finger.
const SEEN_AFTER_MS = 2 * DOUBLE_TAP_MS;

interface Props {
  calls: BedsideCallView[];
  failed: boolean;
  onCancel: () => void;
}

/** Takes no tap until it, and the calls that it would end, have been there long enough to be seen. */
export function CancelButton({ calls, failed, onCancel }: Props) {
  const { t } = useTranslation();
  const seen = useSettled(
    calls.map(({ id, pressCount }) => `${id}:${pressCount}`).join(),
    SEEN_AFTER_MS
  );
  return (
    <Button disabled={!seen} onClick={onCancel}>
      {t("bedside.clear")}
      {failed && (
        <span role="alert" className="block text-base text-danger-text">
          {t("bedside.clearFailed")}
        </span>
      )}
    </Button>
  );
}
