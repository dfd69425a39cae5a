import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ParseKeys } from "i18next";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { Button } from "@/components/basic/Button.component";
import { EmptyState } from "@/components/basic/EmptyState.component";
import { Loading } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { useOnline } from "@/services/socket/useOnline";

type LeadScreens = typeof import("./lead-screens");

// Not React.lazy, which remembers a failure for good.
const useLeadScreens = create<{ screens?: LeadScreens; failed: boolean }>(
  () => ({ failed: false })
);

function load(): void {
  useLeadScreens.setState({ failed: false });
  import("./lead-screens").then(
    (screens) => useLeadScreens.setState({ screens }),
    () => useLeadScreens.setState({ failed: true })
  );
}

/** Loads the lead's and administrator's screens if `wanted`, and tries again when the link returns. */
export function useLoadLeadScreens(wanted: boolean): void {
  const online = useOnline();
  useEffect(() => {
    if (wanted && !useLeadScreens.getState().screens) load();
  }, [wanted, online]);
}

function NotLoaded({ title }: { title: ParseKeys }) {
  const { t } = useTranslation();
  const online = useOnline();
  const failed = useLeadScreens((state) => state.failed);
  useLoadLeadScreens(true);
  return (
    <Screen title={t(title)}>
      {failed ? (
        <EmptyState
          icon={online ? WarningCircleIcon : WifiSlashIcon}
          title={t("common.loadFailed")}
          body={t(online ? "shell.screenMissing" : "common.offlineBody")}
          action={
            <Button
              label={t("common.retry")}
              variant="secondary"
              onPress={load}
            />
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

/** The route for a screen that a carer's browser never downloads. `title` heads it until it has come. */
export function onDemand(name: keyof LeadScreens, title: ParseKeys) {
  return function OnDemand() {
    const Loaded = useLeadScreens((state) => state.screens?.[name]);
    return Loaded ? <Loaded /> : <NotLoaded title={title} />;
  };
}
