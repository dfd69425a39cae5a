import type { ReadinessFault } from "@nurse-call/models";
import { t } from "i18next";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { useEffect } from "react";
import { Platform } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { needsToStayOpen } from "@/lib/device/device-kind";
import { toastError } from "@/lib/toast-error";
import { notifier } from "@/lib/push/notifier";
import type { Permission } from "@/lib/push/notifier.types";
import {
  checkReadiness,
  fixFault,
  useReadiness,
} from "@/services/alerting/readiness";
import type { DeviceFacts } from "@/services/alerting/readiness.rules";

interface Advice {
  body: string;
  /** The label of the button that fixes it. */
  fix?: string;
}

function permissionAdvice(permission: Permission): Advice {
  if (permission === "unsupported")
    return { body: t("phone.readiness.permission.unsupported") };
  if (permission === "undecided")
    return {
      body: t("phone.readiness.permission.undecided"),
      fix: t("phone.readiness.allow"),
    };
  return notifier.openSettings
    ? {
        body: t("phone.readiness.permission.denied"),
        fix: t("phone.readiness.openSettings"),
      }
    : {
        body: t("phone.readiness.permission.deniedInBrowser"),
        fix: t("phone.readiness.checkAgain"),
      };
}

function adviceFor(
  fault: ReadinessFault,
  { permission, batteryLevel }: DeviceFacts
): Advice {
  switch (fault) {
    case "notifications":
      return permissionAdvice(permission);
    case "sound":
      return {
        body: t("phone.readiness.soundBody"),
        fix: t("phone.readiness.openSettings"),
      };
    case "battery_optimisation":
      return {
        body: t("phone.readiness.batteryOptimisationBody"),
        fix: t("phone.readiness.allowBackground"),
      };
    case "low_battery":
      return {
        body: t("phone.readiness.lowBatteryBody", {
          percent: Math.round(batteryLevel * 100),
        }),
        fix: t("phone.readiness.checkAgain"),
      };
  }
}

/** One warning for each fault, which stays until the fault is gone. */
export function ReadinessWarnings() {
  const { facts, faults } = useReadiness();
  if (!facts) return null;
  // A browser that has not been tapped yet has its own strip, and duress is silent on purpose.
  const shown = faults.filter((fault) => fault !== "sound" || facts.muted);
  return shown.map((fault) => {
    const { body, fix } = adviceFor(fault, facts);
    const isBattery =
      fault === "low_battery" || fault === "battery_optimisation";
    return (
      <Banner
        key={fault}
        tone={fault === "low_battery" ? "warning" : "danger"}
        icon={isBattery ? undefined : BellSlashIcon}
        title={t(`phone.readiness.${fault}`)}
        body={body}
      >
        {fix && (
          <Button
            variant="secondary"
            label={fix}
            onPress={() => void fixFault(fault).catch(toastError)}
          />
        )}
      </Banner>
    );
  });
}

export function StayOpenNote() {
  if (!needsToStayOpen()) return null;
  return (
    <Banner
      title={t("phone.readiness.stayOpen")}
      body={t(
        Platform.OS === "web"
          ? "phone.readiness.stayOpenInBrowser"
          : "phone.readiness.stayOpenOnIos"
      )}
    />
  );
}

/** For Shift start. It checks afresh, and draws nothing on a phone that is ready. */
export function ReadinessCard() {
  useEffect(() => void checkReadiness(), []);
  return (
    <>
      <ReadinessWarnings />
      <StayOpenNote />
    </>
  );
}
