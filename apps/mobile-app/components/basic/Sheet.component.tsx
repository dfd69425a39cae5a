import { XIcon } from "phosphor-react-native/src/icons/X";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { HoldScreen } from "@/components/ui/HoldScreen.component";
import { Portal } from "@/components/ui/Portal.component";
import { Pressable } from "@/components/ui/Pressable.component";
import { useDismiss } from "@/components/ui/useDismiss";
import { Button, IconButton } from "./Button.component";
import { Text } from "./Text.component";

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** Set while it holds typed text: closing it, or leaving its screen, then asks first. */
  unsaved?: boolean;
  /** For what is shown only once, so that a stray tap outside loses nothing. */
  keepOnOutsideTap?: boolean;
  children?: ReactNode;
}

/** Not a native modal, which would cover the Duress button. */
export function Sheet({ open, ...sheet }: SheetProps) {
  return open ? <OpenSheet {...sheet} /> : null;
}

function DiscardQuestion({
  onDiscard,
  onKeep,
}: Record<"onDiscard" | "onKeep", () => void>) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label" role="alert">
        {t("common.unsaved.question")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="danger"
          label={t("common.unsaved.discard")}
          className="grow"
          onPress={onDiscard}
        />
        <Button
          label={t("common.unsaved.keep")}
          className="grow"
          onPress={onKeep}
        />
      </View>
    </>
  );
}

function OpenSheet({
  onClose,
  footer,
  unsaved = false,
  keepOnOutsideTap = false,
  ...panel
}: Omit<SheetProps, "open">) {
  const focused = useIsFocused();
  const [held, setHeld] = useState<{ leave: () => void }>();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    // Typed text waits, out of sight, for its screen to come back.
    if (!focused && !unsaved) close();
  }, [focused, unsaved]);

  const ask = (leave: () => void) => setHeld({ leave });
  const question = unsaved && held && (
    <DiscardQuestion onDiscard={held.leave} onKeep={() => setHeld(undefined)} />
  );
  return (
    <>
      {unsaved && <HoldScreen onHeld={ask} />}
      {focused && (
        <Panel
          {...panel}
          keepOnOutsideTap={keepOnOutsideTap || unsaved}
          footer={question || footer}
          onClose={unsaved ? () => ask(onClose) : onClose}
        />
      )}
    </>
  );
}

function Panel({
  title,
  onClose,
  footer,
  keepOnOutsideTap,
  children,
}: Omit<SheetProps, "open" | "unsaved">) {
  const { t } = useTranslation();
  useDismiss(onClose);

  return (
    <Portal>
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
  "open" | "title" | "onClose" | "children"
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
  children,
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
      {children}
      <Text>{body}</Text>
    </Sheet>
  );
}
