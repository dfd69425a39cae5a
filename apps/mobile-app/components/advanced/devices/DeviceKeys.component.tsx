import type { Device } from "@nurse-call/models";
import { t } from "i18next";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useState } from "react";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Card } from "@/components/basic/Card.component";
import { Text } from "@/components/basic/Text.component";
import { serverUrl } from "@/services/api/server-address";
import { useWrite } from "@/services/api/useWrite";
import {
  offerPairing,
  replaceKey,
  type KeyedDevice,
} from "@/services/devices/device-writes";
import { LinkCode } from "@/components/basic/LinkCode.component";

/** A gateway has no screen to pair. */
export function Pairing({ device }: { device: Device }) {
  const pairing = useWrite(offerPairing);
  if (device.kind === "call_point" && device.roomId === null) return null;
  if (!pairing.data) {
    return (
      <Button
        variant="secondary"
        icon={QrCodeIcon}
        label={t("setup.devices.pair")}
        busy={pairing.isPending}
        onPress={() => pairing.mutate(device)}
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
export function NewKey({ device, onMade }: NewKeyProps) {
  const [isAsking, setAsking] = useState(false);
  const newKey = useWrite(replaceKey, { onDone: onMade });
  if (!isAsking)
    return (
      <Button
        variant="secondary"
        icon={KeyIcon}
        label={t("setup.devices.newKey")}
        busy={newKey.isPending}
        onPress={() =>
          device.hasKey ? setAsking(true) : newKey.mutate(device)
        }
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
        onPress={() => newKey.mutate(device)}
      />
    </Banner>
  );
}
