import type { ForwardNurseCall, NurseCall } from "@nurse-call/models";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toastError } from "@/lib/toast-error";
import { api, unwrap } from "@/services/api/api";
import { useQueuedActions } from "@/services/queue/queue.store";
import { showToast } from "@/lib/toast";
import type { QueuedStep } from "./actions.rules";
import { applyNurseCall } from "./nurse-call-cache";

// These are not queued: each changes who is told now, which cannot wait for a connection.

export function useNurseCallSignal(callIds: readonly string[]) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (signal: "escalate" | "decline" | "keep") =>
      Promise.all(
        callIds.map(async (id) =>
          applyNurseCall(
            await unwrap(api.requests[":id"][signal].$post({ param: { id } }))
          )
        )
      ),
    onSuccess: (_done, signal) => {
      showToast(t(`requests.done.${signal}`), "success");
    },
    onError: toastError,
  });
}

export function useForwardNurseCall(callId: string) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (json: ForwardNurseCall) =>
      unwrap(
        api.requests[":id"].forward.$post({ param: { id: callId }, json })
      ),
    onSuccess: (call: NurseCall) => {
      applyNurseCall(call);
      showToast(
        t("requests.done.forward", {
          name: call.assigneeName ?? call.toRoleName,
        }),
        "success"
      );
    },
    onError: toastError,
  });
}

/** The latest unsent action on each call, by its id. */
export function useQueuedSteps(): Map<string, QueuedStep> {
  return new Map(
    useQueuedActions().flatMap((action) =>
      action.kind === "raise" ? [] : [[action.callId, action.kind]]
    )
  );
}
