import { useMutation, useQuery } from "@tanstack/react-query";
import { toastError } from "@/lib/errors";
import { api, unwrap } from "@/services/api/api";
import { duressDetailQuery } from "./duress-cache";

export function useSelfTest() {
  const { data, isPending, mutate } = useMutation({
    mutationFn: () => unwrap(api.duress.test.$post()),
    onError: toastError,
  });
  const detail = useQuery({
    ...duressDetailQuery(data?.id ?? ""),
    enabled: data !== undefined,
  });
  return { event: detail.data ?? data, busy: isPending, send: () => mutate() };
}
