import type { DuressEvent } from "@nurse-call/models";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toastError } from "@/lib/toast-error";
import { closeAlert, useAlerts } from "@/services/alerting/alerts.store";
import { api, unwrap } from "@/services/api/api";
import { showToast } from "@/lib/toast";
import { applyDuress } from "./duress-cache";

// None of these is queued: a response that arrives late would promise help that is not coming.

const actions = api.duress[":id"];

function closeAlertsAbout(id: string): void {
  for (const { alertId, duress } of useAlerts.getState().alerts)
    if (duress?.id === id) closeAlert(alertId);
}

/** A failure is the caller's to show, since a toast would lie under the alert. */
export function useRespond(id: string) {
  return useMutation({
    mutationFn: () => unwrap(actions.respond.$post({ param: { id } })),
    onSuccess: (event: DuressEvent) => {
      applyDuress(event);
      closeAlertsAbout(id);
    },
  });
}

export function useDecline(id: string) {
  return useMutation({
    mutationFn: () => unwrap(actions.decline.$post({ param: { id } })),
    onMutate: () => closeAlertsAbout(id),
    onSuccess: applyDuress,
    onError: toastError,
  });
}

export function useResolve(id: string) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (json: { note?: string | null }) =>
      unwrap(actions.resolve.$post({ param: { id }, json })),
    onSuccess: (event: DuressEvent) => {
      applyDuress(event);
      showToast(t("duress.resolve.done"), "success");
    },
  });
}

export function useCancel(id: string) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (reason: string) =>
      unwrap(actions.cancel.$post({ param: { id }, json: { reason } })),
    onSuccess: (event: DuressEvent) => {
      applyDuress(event);
      showToast(t("duress.cancel.done"), "success");
    },
    onError: toastError,
  });
}
