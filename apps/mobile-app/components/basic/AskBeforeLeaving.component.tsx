import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { HoldScreen } from "@/components/ui/HoldScreen.component";
import { onBrowserBack } from "@/lib/back/browser-back";
import { goBack } from "./Screen.component";
import { ConfirmSheet } from "./Sheet.component";

/** Mount it while a screen holds typed text that leaving would lose. */
export function AskBeforeLeaving(words: { title: string; body: string }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const [held, setHeld] = useState<{ leave: () => void }>();
  useEffect(() => (focused ? onBrowserBack(goBack) : undefined), [focused]);
  return (
    <>
      <HoldScreen onHeld={(leave) => setHeld({ leave })} />
      <ConfirmSheet
        {...words}
        danger
        open={focused && held !== undefined}
        confirmLabel={t("common.unsaved.leave")}
        onConfirm={() => held?.leave()}
        onClose={() => setHeld(undefined)}
      />
    </>
  );
}
