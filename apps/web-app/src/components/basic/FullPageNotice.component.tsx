import {
  CircleNotchIcon,
  LinkBreakIcon,
  PowerIcon,
  QrCodeIcon,
  WarningIcon,
  WifiSlashIcon,
} from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const GLYPHS = {
  connecting: CircleNotchIcon,
  unpaired: QrCodeIcon,
  revoked: PowerIcon,
  spentLink: LinkBreakIcon,
  unreachable: WifiSlashIcon,
  noRoom: LinkBreakIcon,
  broken: WarningIcon,
};

interface Props {
  notice: keyof typeof GLYPHS;
  children?: ReactNode;
}

export function FullPageNotice({ notice, children }: Props) {
  const { t } = useTranslation();
  const Glyph = GLYPHS[notice];
  const calm = notice === "connecting";
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-6 p-6 text-center">
      <title>{t(`page.${notice}.title`)}</title>
      <span
        className={`rounded-full p-7 ${calm ? "bg-tint text-accent-text" : "bg-warning-tint text-warning-text"}`}
      >
        <Glyph
          aria-hidden
          weight="bold"
          className={`size-20 ${calm ? "motion-safe:animate-spin" : ""}`}
        />
      </span>
      <div role={calm ? "status" : "alert"} className="max-w-4xl space-y-4">
        <h1 className="font-title text-4xl font-black roomy:text-6xl">
          {t(`page.${notice}.title`)}
        </h1>
        <p className="text-2xl text-muted roomy:text-3xl">
          {t(`page.${notice}.body`)}
        </p>
      </div>
      {children}
    </main>
  );
}
