import { needsSomeone } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { useWakeLock } from "../../lib/useWakeLock";
import { useNewRelease } from "../../services/device/useNewRelease";
import { useWall } from "../../services/wall/useWall";
import { useWallSound } from "../../services/wall/useWallSound";
import { FullPageNotice } from "../basic/FullPageNotice.component";
import { NurseCallGrid } from "./NurseCallGrid.component";
import { DuressBands } from "./DuressBands.component";
import { PILL, SoundControl } from "./SoundControl.component";
import { StaleCover } from "./StaleCover.component";
import { UncoveredRooms } from "./UncoveredRooms.component";
import { formatClock } from "./wall-times";

export function WallPage({ deviceKey }: { deviceKey: string }) {
  const { t } = useTranslation();
  const { wall, serverNow, connection, longLost } = useWall(deviceKey);
  const outOfOrder = connection === "outOfOrder";
  const sound = useWallSound(wall?.calls ?? [], longLost || outOfOrder);
  useWakeLock();
  const outdated = useNewRelease({
    live: connection === "live",
    // A reload may take away the sound that a touch allowed.
    idle: !sound.mayRestOnTouch && !wall?.calls.length && !wall?.duress.length,
  });

  if (connection === "revoked" || connection === "connecting")
    return <FullPageNotice notice={connection} />;

  const live = connection === "live" ? wall : undefined;
  const waiting = live?.calls.filter(needsSomeone).length ?? 0;
  return (
    <main className="flex h-dvh flex-col gap-[0.4em] p-[0.6em] text-[length:max(1rem,min(3.6vh,2.6vw))]">
      <title>{t("wall.title")}</title>
      <header className="flex items-center gap-x-[0.8em] px-[0.2em] portrait:flex-wrap">
        <h1 className="truncate font-title text-[1.5em] font-black">
          {wall?.title ?? t("wall.title")}
        </h1>
        <p role="status" className="grow whitespace-nowrap text-muted">
          {live &&
            live.calls.length > 0 &&
            t("wall.summary", { waiting, taken: live.calls.length - waiting })}
        </p>
        {outdated && (
          <button
            type="button"
            onClick={() => location.reload()}
            className={`${PILL} border-2 border-line bg-card`}
          >
            {t("wall.newRelease")}
          </button>
        )}
        <SoundControl sound={sound} />
        {live && (
          <p className="flex items-center gap-[0.4em] font-bold">
            <span className="size-[0.5em] rounded-full bg-accent-text" />
            <span className="text-accent-text">{t("wall.live")}</span>
            <time className="font-title text-[1.5em] font-black">
              {formatClock(serverNow, live.timeZone)}
            </time>
          </p>
        )}
      </header>
      {live ? (
        <>
          <DuressBands events={live.duress} now={serverNow} />
          <NurseCallGrid
            calls={live.calls}
            now={serverNow}
            showWard={live.wholeSite}
          />
          <UncoveredRooms wall={live} />
        </>
      ) : (
        <StaleCover wall={wall} outOfOrder={outOfOrder} />
      )}
    </main>
  );
}
