import type { ForwardNurseCall, NurseCall } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { unwrap } from "@/services/api/api";
import { FRESH_KEYS } from "@/services/api/idempotency-keys";
import { useWrite } from "@/services/api/useWrite";
import { isSummoning, useQueuedActions } from "@/services/queue/queue.store";
import { showToast } from "@/lib/toast";
import type { QueuedStep } from "./actions.rules";
import { applyNurseCall } from "./nurse-call-cache";

// These are not queued: each changes who is told now, which cannot wait for a connection.

type Signal = "escalate" | "decline" | "keep";

export function useNurseCallSignal(callIds: readonly string[]) {
  const { t } = useTranslation();
  return useWrite<Signal>(
    {
      send: (signal, { api }) =>
        Promise.all(
          callIds.map(async (id) =>
            applyNurseCall(
              await unwrap(api.requests[":id"][signal].$post({ param: { id } }))
            )
          )
        ),
      // A second Escalate may be meant, and must never be taken for the first.
      keys: FRESH_KEYS,
    },
    {
      onDone: (_answer, signal) =>
        showToast(t(`requests.done.${signal}`), "success"),
    }
  );
}

export function useForwardNurseCall(id: string) {
  const { t } = useTranslation();
  return useWrite<ForwardNurseCall, NurseCall>(
    {
      send: (json, { api }) =>
        unwrap(api.requests[":id"].forward.$post({ param: { id }, json })),
    },
    {
      onDone(call) {
        applyNurseCall(call);
        const name = call.assigneeName ?? call.toRoleName;
        showToast(t("requests.done.forward", { name }), "success");
      },
    }
  );
}

export function useCallOffHelp(id: string) {
  const { t } = useTranslation();
  return useWrite<void, NurseCall>(
    {
      send: (_input, { api }) =>
        unwrap(
          api.requests[":id"].help.$post({
            param: { id },
            json: { kind: null },
          })
        ),
    },
    {
      onDone(call) {
        applyNurseCall(call);
        showToast(t("requests.help.calledOff"), "success");
      },
    }
  );
}

/** The latest unsent step on each call, by its id. */
export function useQueuedSteps(): Map<string, QueuedStep> {
  return new Map(
    useQueuedActions().flatMap((action) =>
      isSummoning(action) || action.kind === "arrive"
        ? []
        : [[action.callId, action.kind]]
    )
  );
}
