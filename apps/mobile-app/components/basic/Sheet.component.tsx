import { XIcon } from "phosphor-react-native/src/icons/X";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { Portal, type PortalLayer } from "@/components/ui/Portal.component";
import { useDismiss } from "@/components/ui/useDismiss";
import { Button, IconButton } from "./Button.component";
import { Text } from "./Text.component";

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** Set while it holds typed text, so that a stray tap outside loses nothing. */
  keepOnOutsideTap?: boolean;
  layer?: PortalLayer;
  children?: ReactNode;
}

/** Not a native modal, which would cover the Duress button. */
export function Sheet({ open, ...sheet }: SheetProps) {
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  title,
  onClose,
  footer,
  keepOnOutsideTap = false,
  layer = "screen",
  children,
}: Omit<SheetProps, "open">) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const close = useEffectEvent(onClose);
  useDismiss(onClose);
  useEffect(() => {
    if (!focused) close();
  }, [focused]);

  return (
    <Portal layer={layer}>
      <View className="absolute inset-0 items-center justify-end p-2 md:justify-center">
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={keepOnOutsideTap}
          onPress={onClose}
          className="absolute inset-0 bg-black/60"
        />
        <View
          role="dialog"
          aria-label={title}
          className="max-h-full w-full max-w-xl rounded-sheet border border-line bg-page pb-4"
        >
          <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
            <Text
              variant="heading"
              role="heading"
              aria-level={2}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton
              icon={XIcon}
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName="gap-4 px-4 py-1"
          >
            {children}
          </ScrollView>
          {footer ? <View className="gap-2 px-4 pt-3">{footer}</View> : null}
        </View>
      </View>
    </Portal>
  );
}

interface ConfirmSheetProps extends Pick<
  SheetProps,
  "open" | "title" | "onClose" | "layer"
> {
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  onConfirm,
  danger,
  busy,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? "danger" : "primary"}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            label={t("common.cancel")}
            variant="secondary"
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <Text>{body}</Text>
    </Sheet>
  );
}
