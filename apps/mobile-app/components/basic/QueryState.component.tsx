import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { FetchStatus } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { describeError } from "@/lib/errors";
import { usePalette } from "@/lib/theme/usePalette";
import { Button } from "./Button.component";
import { EmptyState, type EmptyStateProps } from "./EmptyState.component";

export function Loading() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator
        aria-label={t("common.loading")}
        size="large"
        color={palette.accentText}
      />
    </View>
  );
}

interface QueryStateProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  /** Shown when the data is an empty array. */
  empty?: EmptyStateProps;
  children: (data: Data) => ReactNode;
}

/** Last known data wins over an error: the offline banner already says that it is stale. */
export function QueryState<Data>({
  query,
  empty,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const { data, error, fetchStatus } = query;

  if (data !== undefined) {
    return empty && Array.isArray(data) && data.length === 0 ? (
      <EmptyState {...empty} />
    ) : (
      children(data)
    );
  }
  if (fetchStatus === "paused") {
    return (
      <EmptyState
        icon={WifiSlashIcon}
        title={t("common.offlineTitle")}
        body={t("common.offlineBody")}
      />
    );
  }
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon={WarningCircleIcon}
      title={t("common.loadFailed")}
      body={describeError(error)}
      action={
        <Button
          label={t("common.retry")}
          variant="secondary"
          busy={fetchStatus === "fetching"}
          onPress={() => void query.refetch()}
        />
      }
    />
  );
}
