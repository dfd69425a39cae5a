import { PRIORITY_OF_REASON, type ReasonIcon } from "@nurse-call/models";
import { BellRingingIcon } from "@phosphor-icons/react";
import { useTranslation } from "react-i18next";
import { REASON_GLYPHS } from "../../lib/looks";
import type { Need } from "../../services/bedside/needs";
import { PROGRESS_GLYPHS } from "./need-looks";

const NAMED_NEEDS = [
  "fall",
  "breathing",
  "pain",
  "iv",
  "toilet",
  "medication",
  "drink",
  "comfort",
] as const;

interface Props {
  needs: Need[];
  onPress: (reason: ReasonIcon) => void;
}

function groundOf(need: Need | undefined): string {
  if (!need) return "border-line bg-card";
  return need.progress === "unsent"
    ? "border-danger-text bg-danger-tint"
    : "border-ink bg-tint";
}

function ProgressMark({ need }: { need: Need | undefined }) {
  const { t } = useTranslation();
  if (!need) return null;
  const Glyph = PROGRESS_GLYPHS[need.progress];
  return (
    <Glyph
      role="img"
      aria-label={t(`bedside.progress.${need.progress}`, {
        name: need.name ?? "",
      })}
      weight="fill"
      className="absolute top-1.5 right-1.5 size-7 roomy:top-3 roomy:right-3 roomy:size-10"
    />
  );
}

export function NurseCallButtons({ needs, onPress }: Props) {
  const { t } = useTranslation();
  const askedFor = (reason: ReasonIcon) =>
    needs.find(
      (need) => need.reason === reason && need.progress !== "cancelled"
    );
  return (
    <div className="grid flex-1 auto-rows-fr grid-cols-2 gap-2.5 roomy:gap-4 landscape:grid-cols-4 low:col-start-2 low:row-span-2 low:row-start-1">
      <button
        type="button"
        onClick={() => onPress("other")}
        className="relative col-span-full flex items-center justify-center gap-4 rounded-sheet bg-accent p-3 font-title text-3xl font-black text-on-accent roomy:text-6xl"
      >
        <BellRingingIcon
          aria-hidden
          weight="fill"
          className="size-12 shrink-0 roomy:size-24"
        />
        {t("bedside.callNurse")}
        <ProgressMark need={askedFor("other")} />
      </button>
      {NAMED_NEEDS.map((reason) => {
        const Glyph = REASON_GLYPHS[reason];
        const need = askedFor(reason);
        return (
          <button
            key={reason}
            type="button"
            data-alarm={PRIORITY_OF_REASON[reason]}
            onClick={() => onPress(reason)}
            className={`relative flex flex-col items-center justify-center gap-0.5 rounded-sheet border-2 p-1 text-xl font-bold roomy:gap-1 roomy:text-3xl low:text-lg ${groundOf(need)}`}
          >
            <span className="rounded-full bg-alarm p-2 text-on-alarm roomy:p-3.5">
              <Glyph
                aria-hidden
                weight="bold"
                className="size-9 roomy:size-16"
              />
            </span>
            {t(`reason.${reason}`)}
            <ProgressMark need={need} />
          </button>
        );
      })}
    </div>
  );
}
