import { WifiHighIcon } from "@phosphor-icons/react";
import { useTranslation } from "react-i18next";
import { useWakeLock } from "../../lib/useWakeLock";
import { useBedside } from "../../services/bedside/useBedside";
import { FullPageNotice } from "../basic/FullPageNotice.component";
import { NurseCallButtons } from "./NurseCallButtons.component";
import { CancelButton } from "./CancelButton.component";
import { StatusPanel } from "./StatusPanel.component";

export function BedsidePage({ deviceKey }: { deviceKey: string }) {
  const { t } = useTranslation();
  const {
    connection,
    roomCode,
    calls,
    needs,
    status,
    press,
    clear,
    canClear,
    clearFailed,
  } = useBedside(deviceKey);
  useWakeLock();

  if (connection === "revoked") return <FullPageNotice notice="revoked" />;
  if (roomCode === null) return <FullPageNotice notice="noRoom" />;

  return (
    <main className="flex min-h-dvh flex-col gap-2.5 p-3 roomy:gap-4 roomy:p-6 low:grid low:grid-cols-[2fr_3fr] low:grid-rows-[auto_1fr]">
      <title>{t("bedside.title")}</title>
      <header className="flex items-center justify-between gap-3 px-1">
        <h1 className="font-title text-2xl font-black roomy:text-3xl">
          {roomCode ? t("room", { code: roomCode }) : t("bedside.title")}
        </h1>
        {connection === "live" && (
          <p className="flex items-center gap-2 text-lg text-accent-text roomy:text-xl">
            <WifiHighIcon aria-hidden weight="bold" className="size-6" />
            {t("bedside.connected")}
          </p>
        )}
      </header>
      <StatusPanel status={status} needs={needs}>
        {canClear && (
          <CancelButton calls={calls} failed={clearFailed} onCancel={clear} />
        )}
      </StatusPanel>
      <NurseCallButtons needs={needs} onPress={press} />
    </main>
  );
}
