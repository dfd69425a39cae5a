import type { ReasonIcon } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import type { NeedLine } from "../../services/bedside/needs";

export function NeedLines({ lines }: { lines: NeedLine[] }) {
  const { t } = useTranslation();
  const labelOf = (reason: ReasonIcon) =>
    t(reason === "other" ? "bedside.callNurse" : `reason.${reason}`);
  return (
    <ul className="text-lg/snug wrap-anywhere roomy:text-2xl/snug">
      {lines.map(({ reasons, progress, name = "" }) => (
        <li key={reasons[0]}>
          <strong>{reasons.map(labelOf).join(", ")}:</strong>{" "}
          {t(`bedside.progress.${progress}`, { name })}
        </li>
      ))}
    </ul>
  );
}
