import {
  CheckCircleIcon,
  HandTapIcon,
  HourglassIcon,
  PersonSimpleRunIcon,
  WarningIcon,
  WifiSlashIcon,
  type Icon,
} from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSteadyHeight } from "../../lib/useSteadyHeight";
import type { BedsideStatusName } from "../../services/bedside/bedside-status";
import { linesOf, type Need } from "../../services/bedside/needs";
import { NeedLines } from "./NeedLines.component";

const CALM = "bg-card";
const GOOD = "bg-tint";
const DOUBT = "bg-warning-tint text-warning-text";
const BAD = "bg-alarm text-on-alarm";

const LOOKS: Record<BedsideStatusName, [Icon, string]> = {
  idle: [HandTapIcon, CALM],
  connecting: [HourglassIcon, CALM],
  sending: [HourglassIcon, CALM],
  cleared: [CheckCircleIcon, CALM],
  delivered: [CheckCircleIcon, GOOD],
  several: [CheckCircleIcon, GOOD],
  clearNoted: [CheckCircleIcon, GOOD],
  attending: [
    PersonSimpleRunIcon,
    `${GOOD} inset-ring-4 inset-ring-accent-text`,
  ],
  undelivered: [HourglassIcon, DOUBT],
  partlyUndelivered: [HourglassIcon, DOUBT],
  offline: [WifiSlashIcon, BAD],
  offlineAfterCall: [WifiSlashIcon, BAD],
  unsent: [WifiSlashIcon, BAD],
  outOfOrder: [WarningIcon, BAD],
  refused: [WarningIcon, BAD],
};

interface Props {
  status: BedsideStatusName;
  needs: Need[];
  children: ReactNode;
}

/** As tall when idle as when busy, so that the buttons below stay under the finger. */
export function StatusPanel({ status, needs, children }: Props) {
  const { t } = useTranslation();
  const [Glyph, colours] = LOOKS[status];
  const lines = linesOf(needs);
  const name = lines.find((line) => line.name)?.name ?? "";
  const body = t(`bedside.status.${status}.body`);
  return (
    <section
      {...useSteadyHeight()}
      data-alarm="emergency"
      className={`sticky top-0 z-10 flex min-h-56 shrink-0 flex-col justify-center-safe gap-3 overflow-hidden rounded-sheet p-4 roomy:min-h-64 roomy:px-8 roomy:landscape:min-h-44 roomy:landscape:flex-row roomy:landscape:items-center roomy:landscape:gap-6 ${colours}`}
    >
      <div
        role="status"
        className="flex items-center gap-3 roomy:gap-6 roomy:landscape:flex-1"
      >
        <Glyph
          aria-hidden
          weight="fill"
          className="size-12 shrink-0 roomy:size-24"
        />
        <div className="min-w-0 space-y-1">
          <h2 className="font-title text-[1.75rem]/tight font-black wrap-anywhere roomy:text-5xl/tight">
            {t(`bedside.status.${status}.title`, { name })}
          </h2>
          {lines.length > 1 && <NeedLines lines={lines} />}
          {body && <p className="text-lg/snug roomy:text-2xl/snug">{body}</p>}
        </div>
      </div>
      {children}
    </section>
  );
}
