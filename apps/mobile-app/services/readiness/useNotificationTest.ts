import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { toastError } from "@/lib/errors";
import { pushGateway } from "@/lib/push/push-gateway";
import { checkReadiness } from "./readiness";

const GIVE_UP_AFTER_MS = 15_000;

export function useNotificationTest() {
  const [stage, setStage] = useState<
    "idle" | "waiting" | "arrived" | "missing"
  >("idle");
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      setStage("idle");
      await pushGateway.register();
      void checkReadiness();
      await pushGateway.testNotification();
    },
    onSuccess: () => setStage((now) => (now === "arrived" ? now : "waiting")),
    onError: toastError,
  });

  useEffect(
    () =>
      pushGateway.onReceive(({ reason }) => {
        if (reason === "notification_test") setStage("arrived");
      }),
    []
  );
  useEffect(() => {
    if (stage !== "waiting") return;
    const timer = setTimeout(() => setStage("missing"), GIVE_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  return {
    stage,
    busy: isPending || stage === "waiting",
    send: () => mutate(),
  };
}
