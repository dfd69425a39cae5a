import { isTransient } from "@nurse-call/api-client";
import { useRouter, type ErrorComponentProps } from "@tanstack/react-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { lastPairedKind } from "../../services/device/pairing";
import { Button } from "./Button.component";
import { FullPageNotice } from "./FullPageNotice.component";

const RETRY_MS = 5_000;

export function PairingFailure({ error }: ErrorComponentProps) {
  const { t } = useTranslation();
  const router = useRouter();
  useEffect(() => {
    if (!isTransient(error)) return;
    const retry = setTimeout(() => void router.invalidate(), RETRY_MS);
    return () => clearTimeout(retry);
  }, [error, router]);

  if (isTransient(error)) {
    return (
      <FullPageNotice notice="unreachable">
        <Button onClick={() => void router.invalidate()}>{t("retry")}</Button>
      </FullPageNotice>
    );
  }
  return (
    <FullPageNotice notice="spentLink">
      {lastPairedKind() && (
        <Button
          onClick={() => void router.navigate({ to: "/", replace: true })}
        >
          {t("page.keepPairing")}
        </Button>
      )}
    </FullPageNotice>
  );
}
