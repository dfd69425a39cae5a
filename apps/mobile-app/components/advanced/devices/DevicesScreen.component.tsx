import type { Device } from "@nurse-call/models";
import { t } from "i18next";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { MonitorIcon } from "phosphor-react-native/src/icons/Monitor";
import { useState } from "react";
import {
  RecordList,
  type EditorProps,
} from "@/components/basic/RecordList.component";
import type { KeyedDevice } from "@/services/devices/device-writes";
import { useRooms, useWards } from "@/services/directory/useDirectory";
import { needsKey, useDevices } from "@/services/devices/useDevices";
import {
  DeviceKeySheet,
  DeviceSheet,
  NewCallPointSheet,
  NewDisplaySheet,
} from "./DeviceSheets.component";

type Kind = Pick<Device, "kind">;

function DeviceEditor({ kind, record, onClose }: Kind & EditorProps<Device>) {
  const [device, setDevice] = useState(record);
  const [keyed, setKeyed] = useState<KeyedDevice>();
  if (keyed)
    return (
      <DeviceKeySheet device={keyed} onKeyMade={setKeyed} onClose={onClose} />
    );
  if (device)
    return (
      <DeviceSheet
        key={String(device.active)}
        device={device}
        onKeyMade={setKeyed}
        onReactivated={setDevice}
        onClose={onClose}
      />
    );
  const NewDeviceSheet =
    kind === "call_point" ? NewCallPointSheet : NewDisplaySheet;
  return <NewDeviceSheet onSaved={setKeyed} onClose={onClose} />;
}

function warningOf(device: Device): string | false {
  if (needsKey(device)) return t("setup.devices.noKey");
  if (device.faulty) return t("setup.devices.faulty");
  return device.active && !device.watched && t("setup.devices.unwatched");
}

function DevicesScreen({ kind }: Kind) {
  const rooms = new Map(useRooms().data?.map((room) => [room.id, room]));
  const wardNames = new Map(useWards().data?.map(({ id, name }) => [id, name]));
  const icon = kind === "call_point" ? BellRingingIcon : MonitorIcon;
  const placeOf = ({ roomId, wardId }: Device) => {
    if (kind === "display")
      return (
        wardNames.get(wardId ?? "") ?? t("setup.devices.display.wholeSite")
      );
    const room = rooms.get(roomId ?? "");
    return room
      ? t("common.roomInWard", {
          code: room.code,
          ward: wardNames.get(room.wardId),
        })
      : t("setup.devices.call_point.gateway");
  };
  return (
    <RecordList
      title={t(`setup.devices.${kind}.title`)}
      addLabel={t(`setup.devices.${kind}.add`)}
      query={useDevices(kind)}
      empty={{
        icon,
        title: t(`setup.devices.${kind}.none`),
        body: t(`setup.devices.${kind}.noneBody`),
      }}
      describe={(device) => ({
        title: device.label,
        icon,
        subtitle: placeOf(device),
        warning: warningOf(device),
      })}
      renderEditor={(props) => <DeviceEditor kind={kind} {...props} />}
    />
  );
}

export const CallPointsScreen = () => <DevicesScreen kind="call_point" />;
export const WallBoardsScreen = () => <DevicesScreen kind="display" />;
