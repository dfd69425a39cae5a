import {
  type adjustShiftSchema,
  type CopyRoster,
  type MoveRooms,
  type NurseCall,
  type ShiftAssignment,
  type startShiftSchema,
  type User,
} from "@nurse-call/models";
import type { z } from "zod";
import { unwrap, type Api } from "@/services/api/api";
import type { Changes } from "@/services/api/changed-fields";
import { refetched } from "@/services/api/query-client";
import { SHIFT_QUERIES } from "@/services/api/query-keys";
import type { Write } from "@/services/api/useWrite";
import { applyNurseCall } from "@/services/nurse-call/nurse-call-cache";

type Start = z.input<typeof startShiftSchema>;
type Adjustment = z.input<typeof adjustShiftSchema>;

/** Never queued: each changes who is told now. It is pending until the screens show the result. */
export function shiftWrite<Input, Answer>(
  send: Write<Input, Answer>["send"]
): Write<Input, Answer> {
  return {
    async send(input, submission) {
      const answer = await send(input, submission);
      await refetched(SHIFT_QUERIES);
      return answer;
    },
  };
}

const one = (api: Api) => api["shift-assignments"][":id"];
const start = (api: Api, json: Start) =>
  unwrap(api["shift-assignments"].$post({ json }));

export const startShift = shiftWrite((json: Start, { api }) =>
  start(api, json)
);

export const addToRoster = shiftWrite(async (entries: Start[], { api }) => {
  for (const entry of entries) await start(api, entry);
});

/** Makes this sign-in the shift's own, and starts it now if it is still to come. */
export const confirmShifts = shiftWrite(
  (held: readonly ShiftAssignment[], { api }) =>
    Promise.all(
      held.map(({ assignmentId, endsAt }) =>
        start(api, { assignmentId, endsAt })
      )
    )
);

/** `adjustmentOf` is given the editor's values, and those of them that were changed. */
export function adjustShift<Values>(
  id: string,
  adjustmentOf: (values: Values, changed: Changes<Values>) => Adjustment
) {
  return shiftWrite((values: Values, { api, changed }) =>
    unwrap(
      one(api).$patch({ param: { id }, json: adjustmentOf(values, changed) })
    )
  );
}

export function moveRooms(id: string, roomIds: MoveRooms["roomIds"]) {
  return shiftWrite((to: ShiftAssignment, { api }) => {
    const json = { roomIds, toId: to.id };
    return unwrap(one(api)["move-rooms"].$post({ param: { id }, json }));
  });
}

export function takeBreak(id: string) {
  return shiftWrite(
    (json: { minutes: number; coverUserId?: string }, { api }) =>
      unwrap(one(api).break.$post({ param: { id }, json }))
  );
}

export const resumeShift = shiftWrite((id: string, { api }) =>
  unwrap(one(api).resume.$post({ param: { id } }))
);

export const endShifts = shiftWrite(
  (ending: readonly { id: string }[], { api }) =>
    Promise.all(
      ending.map(({ id }) => unwrap(one(api).end.$post({ param: { id } })))
    )
);

/** One at a time, so that after a failure the list shows exactly what is still held. */
export function handOver(calls: readonly NurseCall[]) {
  return shiftWrite(async ({ id: toUserId }: User, { api }) => {
    for (const { id } of calls) {
      const forward = api.requests[":id"].forward;
      applyNurseCall(
        await unwrap(forward.$post({ param: { id }, json: { toUserId } }))
      );
    }
  });
}

export const copyRoster = shiftWrite((json: CopyRoster, { api }) =>
  unwrap(api.roster.copy.$post({ json }))
);

export const takeOffRoster = shiftWrite((id: string, { api }) =>
  unwrap(api.roster.entries[":id"].remove.$post({ param: { id } }))
);

export const moveToNewHours = shiftWrite((id: string, { api }) =>
  unwrap(api.shifts[":id"]["old-hours"].move.$post({ param: { id } }))
);
