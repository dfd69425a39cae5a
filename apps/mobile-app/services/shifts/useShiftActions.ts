import {
  toIso,
  type adjustShiftSchema,
  type MoveRooms,
  type NurseCall,
  type ShiftAssignment,
  type startShiftSchema,
} from "@nurse-call/models";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { z } from "zod";
import { toastError } from "@/lib/toast-error";
import { api, unwrap } from "@/services/api/api";
import { queryClient, refetched } from "@/services/api/query-client";
import { SHIFT_QUERIES } from "@/services/api/query-keys";
import { serverNow } from "@/services/clock/clock";
import { useNow } from "@/services/clock/useNow";
import { myShiftsQuery } from "@/services/alerting/on-shift";
import { applyNurseCall } from "@/services/nurse-call/nurse-call-cache";
import { extendedEnd, sortOwnShifts } from "./shift-choice.rules";

const shifts = api["shift-assignments"];
const one = shifts[":id"];

export function useMyShifts() {
  const query = useQuery(myShiftsQuery);
  return { query, ...sortOwnShifts(query.data ?? [], useNow()) };
}

interface Outcomes<Answer> {
  /** Runs even if the change has already taken its caller off the screen. */
  onDone?: (answer: Answer) => void;
  onError?: (error: Error) => void;
}

/** Never queued: each changes who is told now. It is pending until the screens show the result. */
export function useShiftChange<Answer, Input = void>(
  change: (input: Input) => Promise<Answer>,
  { onDone, onError = toastError }: Outcomes<Answer> = {}
) {
  return useMutation({
    mutationFn: change,
    onError,
    async onSuccess(answer) {
      await refetched(SHIFT_QUERIES);
      onDone?.(answer);
    },
  });
}

export const shiftApi = {
  start: (json: z.input<typeof startShiftSchema>) =>
    unwrap(shifts.$post({ json })),
  adjust: (id: string, json: z.input<typeof adjustShiftSchema>) =>
    unwrap(one.$patch({ param: { id }, json })),
  moveRooms: (id: string, json: MoveRooms) =>
    unwrap(one["move-rooms"].$post({ param: { id }, json })),
  takeBreak: (id: string, minutes: number, coverUserId?: string) =>
    unwrap(one.break.$post({ param: { id }, json: { minutes, coverUserId } })),
  resume: (id: string) => unwrap(one.resume.$post({ param: { id } })),
  end: (id: string) => unwrap(one.end.$post({ param: { id } })),
};

/** Makes this sign-in the shift's own, and starts it now if it is still to come. */
export function confirmShifts(held: readonly ShiftAssignment[]) {
  return Promise.all(
    held.map(({ assignmentId, endsAt }) =>
      shiftApi.start({ assignmentId, endsAt })
    )
  );
}

/** Extends a shift together with the person's others that end with it, and gives the new end. */
export async function extendShift(id: string): Promise<string | undefined> {
  const own = await queryClient.fetchQuery(myShiftsQuery);
  const shift = own.find((candidate) => candidate.id === id);
  if (!shift) return undefined;
  const endsAt = toIso(extendedEnd(shift, serverNow()));
  const together = own.filter(
    (other) =>
      other === shift || (other.active && other.endsAt === shift.endsAt)
  );
  for (const other of together)
    await unwrap(
      one.extend.$post({ param: { id: other.id }, json: { endsAt } })
    );
  return endsAt;
}

/** One at a time, so that after a failure the list shows exactly what is still held. */
export async function handOver(
  calls: readonly NurseCall[],
  toUserId: string
): Promise<void> {
  for (const { id } of calls) {
    const forward = api.requests[":id"].forward;
    applyNurseCall(
      await unwrap(forward.$post({ param: { id }, json: { toUserId } }))
    );
  }
}
