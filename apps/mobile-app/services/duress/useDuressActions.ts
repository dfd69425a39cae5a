import type { DuressEvent } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { closeAlert, useAlerts } from "@/services/alerting/alerts.store";
import { unwrap } from "@/services/api/api";
import { showToast } from "@/lib/toast";
import { FRESH_KEYS } from "@/services/api/idempotency-keys";
import { useWrite, type Write } from "@/services/api/useWrite";
import { applyDuress } from "./duress-cache";

// None of these is queued: a response that arrives late would promise help that is not coming.

function closeAlertsAbout(id: string): void {
  for (const { alertId, duress } of useAlerts.getState().alerts)
    if (duress?.id === id) closeAlert(alertId);
}

/** A failure is the caller's to show, since a toast would lie under the alert. */
export function useRespond(id: string) {
  return useWrite<void, DuressEvent>(
    {
      send: (_none, { api }) =>
        unwrap(api.duress[":id"].respond.$post({ param: { id } })),
      // An earlier response may have lapsed or been withdrawn.
      keys: FRESH_KEYS,
    },
    {
      onDone(event) {
        applyDuress(event);
        closeAlertsAbout(id);
      },
      onError: null,
    }
  );
}

export function useDecline(id: string) {
  return useWrite<void, DuressEvent>(
    {
      send(_none, { api }) {
        closeAlertsAbout(id);
        return unwrap(api.duress[":id"].decline.$post({ param: { id } }));
      },
      keys: FRESH_KEYS,
    },
    { onDone: applyDuress }
  );
}

export function resolveDuress(id: string): Write<{ note?: string | null }> {
  return {
    async send(json, { api }) {
      applyDuress(
        await unwrap(api.duress[":id"].resolve.$post({ param: { id }, json }))
      );
    },
  };
}

export function useCancel(id: string) {
  const { t } = useTranslation();
  return useWrite<string, DuressEvent>(
    {
      send: (reason, { api }) =>
        unwrap(
          api.duress[":id"].cancel.$post({ param: { id }, json: { reason } })
        ),
    },
    {
      onDone(event) {
        applyDuress(event);
        showToast(t("duress.cancel.done"), "success");
      },
    }
  );
}
