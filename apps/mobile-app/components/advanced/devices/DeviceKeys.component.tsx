import type { Device } from "@nurse-call/models";
import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useState } from "react";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Card } from "@/components/basic/Card.component";
import { Text } from "@/components/basic/Text.component";
import { toastError } from "@/lib/toast-error";
import { unwrap } from "@/services/api/api";
import { refetch } from "@/services/api/query-client";
import { queryKeys } from "@/services/api/query-keys";
import { serverUrl } from "@/services/api/server-address";
import { deviceRoutes } from "@/services/devices/useDevices";
import { LinkCode } from "@/components/basic/LinkCode.component";

export type KeyedDevice = Device & { key: string | null };

/** A gateway has no screen to pair. */
export function Pairing({ device: { id, kind, roomId } }: { device: Device }) {
  const pairing = useMutation({
    mutationFn: () =>
      unwrap(deviceRoutes[kind][":id"].pairing.$post({ param: { id } })),
    onError: toastError,
    gcTime: 0,
  });
  if (kind === "call_point" && roomId === null) return null;
  if (!pairing.data) {
    return (
      <Button
        variant="secondary"
        icon={QrCodeIcon}
        label={t("setup.devices.pair")}
        busy={pairing.isPending}
        onPress={() => pairing.mutate()}
      />
    );
  }
  return (
    <Card>
      <Text variant="label">{t("setup.devices.pairTitle")}</Text>
      <LinkCode
        link={`${serverUrl()}/ward/#pair=${pairing.data.code}`}
        label={t("setup.devices.pairTitle")}
      />
      <Text variant="caption" colour="muted">
        {t("setup.devices.pairBody")}
      </Text>
    </Card>
  );
}

export function KeyCard({ device }: { device: KeyedDevice }) {
  return (
    <Card>
      <Text variant="label">{t("setup.devices.key")}</Text>
      <Text selectable testID="call-point-key">
        {device.key}
      </Text>
      <Text variant="caption" colour="muted">
        {t("setup.devices.keyBody")}
      </Text>
    </Card>
  );
}

interface NewKeyProps {
  device: Device;
  onMade: (device: KeyedDevice) => void;
}

/** It asks first, since the device cannot call until it has been given the new one. */
export function NewKey({ device: { id, kind, hasKey }, onMade }: NewKeyProps) {
  const [isAsking, setAsking] = useState(false);
  const newKey = useMutation({
    mutationFn: () =>
      unwrap(deviceRoutes[kind][":id"].key.$post({ param: { id } })),
    onSuccess(keyed) {
      refetch([queryKeys.devices.all]);
      onMade(keyed);
    },
    onError: toastError,
    gcTime: 0,
  });
  if (!isAsking)
    return (
      <Button
        variant="secondary"
        icon={KeyIcon}
        label={t("setup.devices.newKey")}
        busy={newKey.isPending}
        onPress={() => (hasKey ? setAsking(true) : newKey.mutate())}
      />
    );
  return (
    <Banner
      tone="warning"
      title={t("setup.devices.replaceKeyTitle")}
      body={t("setup.devices.replaceKeyBody")}
    >
      <Button
        variant="secondary"
        label={t("common.cancel")}
        onPress={() => setAsking(false)}
      />
      <Button
        variant="danger"
        icon={KeyIcon}
        label={t("setup.devices.replaceKey")}
        busy={newKey.isPending}
        onPress={() => newKey.mutate()}
      />
    </Banner>
  );
}
