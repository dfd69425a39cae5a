import { zodResolver } from "@hookform/resolvers/zod";
import {
  deviceChangeSchema,
  newCallPointSchema,
  newDisplaySchema,
  type Device,
} from "@nurse-call/models";
import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { useController, useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/basic/Button.component";
import { Card } from "@/components/basic/Card.component";
import {
  FormSwitch,
  FormTextField,
} from "@/components/basic/FormFields.component";
import { FormSheet } from "@/components/basic/FormSheet.component";
import { RecordChips } from "@/components/basic/RecordChips.component";
import { RoomPicker } from "@/components/basic/RoomPicker.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { FieldError } from "@/components/basic/TextField.component";
import { toastError } from "@/lib/errors";
import { api, unwrap } from "@/services/api/api";
import { serverUrl } from "@/services/api/server-address";
import { useWards } from "@/services/directory/useDirectory";
import { deviceRoutes } from "@/services/setup/useSetup";
import { ActiveSwitch } from "./ActiveSwitch.component";
import { LinkCode } from "./LinkCode.component";

export type NewDevice = Device & { key: string | null };

interface NewDeviceProps {
  onSaved: (device: NewDevice) => void;
  onClose: () => void;
}

const callPointFormSchema = newCallPointSchema
  .extend({ isGateway: z.boolean() })
  .refine(({ isGateway, roomId }) => isGateway || roomId, {
    path: ["roomId"],
    error: () => t("setup.devices.call_point.needsRoom"),
  });

export function NewCallPointSheet(props: NewDeviceProps) {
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
  return (
    <FormSheet
      {...props}
      title={t("setup.devices.call_point.add")}
      form={form}
      save={({ label, roomId }) =>
        unwrap(
          api["call-points"].$post({
            json: { label, roomId: isGateway ? null : roomId },
          })
        )
      }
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

export function NewDisplaySheet(props: NewDeviceProps) {
  const form = useForm({
    resolver: zodResolver(newDisplaySchema),
    defaultValues: { label: "", wardId: null },
  });
  const { field: ward } = useController({
    control: form.control,
    name: "wardId",
  });
  return (
    <FormSheet
      {...props}
      title={t("setup.devices.display.add")}
      form={form}
      save={(json) => unwrap(api.displays.$post({ json }))}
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

/** A gateway has no screen to pair. */
function Pairing({ device: { id, kind, roomId } }: { device: Device }) {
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

export function DeviceAddedSheet({
  device,
  onClose,
}: {
  device: NewDevice;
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
      <Pairing device={device} />
      {device.kind === "call_point" && (
        <Card>
          <Text variant="label">{t("setup.devices.key")}</Text>
          <Text selectable testID="call-point-key">
            {device.key}
          </Text>
          <Text variant="caption" colour="muted">
            {t("setup.devices.keyBody")}
          </Text>
        </Card>
      )}
    </Sheet>
  );
}

export function DeviceSheet({
  device,
  onClose,
}: {
  device: Device;
  onClose: () => void;
}) {
  const form = useForm({
    resolver: zodResolver(deviceChangeSchema.required()),
    defaultValues: device,
  });
  const param = { id: device.id };
  return (
    <FormSheet
      title={device.label}
      form={form}
      save={(json) =>
        unwrap(deviceRoutes[device.kind][":id"].$patch({ param, json }))
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t("setup.devices.label")}
      />
      <ActiveSwitch control={form.control} hint={t("setup.devices.revoked")} />
      {device.active && <Pairing device={device} />}
    </FormSheet>
  );
}
