import { zodResolver } from "@hookform/resolvers/zod";
import {
  deviceChangeSchema,
  newCallPointSchema,
  newDisplaySchema,
  type Device,
} from "@nurse-call/models";
import { t } from "i18next";
import { useController, useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import {
  FormSwitch,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { RecordChips } from "@/components/basic/RecordChips.component";
import { RoomPicker } from "@/components/advanced/directory/RoomPicker.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { FieldError } from "@/components/basic/TextField.component";
import { saySavedThen } from "@/lib/say-saved";
import { useFormWrite } from "@/services/api/useWrite";
import {
  addCallPoint,
  addDisplay,
  changeDevice,
  type KeyedDevice,
} from "@/services/devices/device-writes";
import { useWards } from "@/services/directory/useDirectory";
import { needsKey } from "@/services/devices/useDevices";
import { ActiveSwitch } from "@/components/advanced/directory/ActiveSwitch.component";
import { KeyCard, NewKey, Pairing } from "./DeviceKeys.component";

interface NewDeviceProps {
  onSaved: (device: KeyedDevice) => void;
  onClose: () => void;
}

const callPointFormSchema = newCallPointSchema
  .extend({ isGateway: z.boolean() })
  .refine(({ isGateway, roomId }) => isGateway || roomId, {
    path: ["roomId"],
    error: () => t("setup.devices.call_point.needsRoom"),
  });

export function NewCallPointSheet({ onSaved, onClose }: NewDeviceProps) {
  const form = useForm({
    resolver: zodResolver(callPointFormSchema),
    defaultValues: { label: "", roomId: null, isGateway: false },
  });
  const { control } = form;
  const { field: room, fieldState } = useController({
    control,
    name: "roomId",
  });
  const isGateway = useWatch({ control, name: "isGateway" });
  const save = useFormWrite(form, addCallPoint, onSaved);
  return (
    <FormSheet
      title={t("setup.devices.call_point.add")}
      form={form}
      save={save}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        label={t("setup.devices.label")}
      />
      <FormSwitch
        control={control}
        name="isGateway"
        label={t("setup.devices.call_point.gateway")}
      />
      <FieldError message={fieldState.error?.message} />
      {!isGateway && (
        <RoomPicker
          value={room.value}
          ownFirst={false}
          onChange={({ id, code }) => {
            room.onChange(id);
            if (!form.getFieldState("label").isDirty)
              form.resetField("label", {
                defaultValue: t("setup.devices.call_point.defaultLabel", {
                  code,
                }),
              });
          }}
        />
      )}
    </FormSheet>
  );
}

export function NewDisplaySheet({ onSaved, onClose }: NewDeviceProps) {
  const form = useForm({
    resolver: zodResolver(newDisplaySchema),
    defaultValues: { label: "", wardId: null },
  });
  const { field: ward } = useController({
    control: form.control,
    name: "wardId",
  });
  const save = useFormWrite(form, addDisplay, onSaved);
  return (
    <FormSheet
      title={t("setup.devices.display.add")}
      form={form}
      save={save}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t("setup.devices.label")}
      />
      <RecordChips
        role="radio"
        label={t("setup.devices.display.ward")}
        items={useWards().data}
        selectedIds={[ward.value]}
        onPress={(id) => ward.onChange(id === ward.value ? null : id)}
      />
    </FormSheet>
  );
}

/** Shows a key that has just been made, which is never shown again. */
export function DeviceKeySheet({
  device,
  onKeyMade,
  onClose,
}: {
  device: KeyedDevice;
  onKeyMade: (device: KeyedDevice) => void;
  onClose: () => void;
}) {
  return (
    <Sheet
      open
      keepOnOutsideTap
      title={device.label}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Pairing key={device.key} device={device} />
      {device.kind === "call_point" &&
        (device.key === null ? (
          <NewKey device={device} onMade={onKeyMade} />
        ) : (
          <KeyCard device={device} />
        ))}
    </Sheet>
  );
}

interface DeviceSheetProps {
  device: Device;
  onKeyMade: (device: KeyedDevice) => void;
  /** It is in use again, and has yet to be paired or given a key. */
  onReactivated: (device: Device) => void;
  onClose: () => void;
}

export function DeviceSheet({
  device,
  onKeyMade,
  onReactivated,
  onClose,
}: DeviceSheetProps) {
  const form = useForm({
    resolver: zodResolver(deviceChangeSchema.required()),
    defaultValues: device,
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const save = useFormWrite(
    form,
    changeDevice(device),
    saySavedThen((saved: Device) =>
      needsKey(saved) && !device.active ? onReactivated(saved) : onClose()
    )
  );
  const keyActions = (
    <>
      <Pairing device={device} />
      {/* It leaves this sheet, which would lose an unsaved change. */}
      {!isDirty && <NewKey device={device} onMade={onKeyMade} />}
    </>
  );
  return (
    <FormSheet title={device.label} form={form} save={save} onClose={onClose}>
      {needsKey(device) && (
        <>
          <Banner
            tone="warning"
            title={t("setup.devices.noKey")}
            body={t("setup.devices.noKeyBody")}
          />
          {keyActions}
        </>
      )}
      <FormTextField
        control={control}
        name="label"
        label={t("setup.devices.label")}
      />
      <ActiveSwitch control={control} hint={t("setup.devices.revoked")} />
      {device.kind === "call_point" && (
        <FormSwitch
          control={control}
          name="watched"
          label={t("setup.devices.watched")}
          hint={t("setup.devices.watchedHint")}
        />
      )}
      {device.hasKey && keyActions}
    </FormSheet>
  );
}
