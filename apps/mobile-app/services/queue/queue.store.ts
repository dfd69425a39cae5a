import {
  helpKindSchema,
  type completeNurseCallSchema,
  type HelpKind,
  type QueuedAction,
  type raiseNurseCallSchema,
} from "@nurse-call/models";
import { z } from "zod";
import { create } from "zustand";
import { stored } from "@/lib/storage/stored";

export type RaiseBody = Omit<z.input<typeof raiseNurseCallSchema>, "tappedAt">;

/** A call that is raised only to fetch help. With no room, the server says where she probably is. */
interface HelpBody {
  help: HelpKind;
  roomId?: string;
}

const tapped = z.object({ tappedAt: z.string() });

const queued = z.object({
  idempotencyKey: z.string(),
  /** Its room and reason in words, since the call may have left the lists by the time that it is sent. */
  about: z.string().optional(),
});

/** A body is kept exactly as tapped: the server compares it with the first one under its key. */
const actionSchema = z.discriminatedUnion("kind", [
  queued.extend({
    kind: z.enum(["accept", "join", "arrive"]),
    callId: z.string(),
    body: tapped,
  }),
  queued.extend({
    kind: z.literal("complete"),
    callId: z.string(),
    body: z.custom<
      z.input<typeof completeNurseCallSchema> & z.output<typeof tapped>
    >(),
  }),
  queued.extend({
    kind: z.literal("help"),
    callId: z.string(),
    body: z.object({ kind: helpKindSchema, ...tapped.shape }),
  }),
  queued.extend({
    kind: z.literal("raise"),
    body: z.custom<(RaiseBody | HelpBody) & z.output<typeof tapped>>(),
  }),
]);
export type Action = z.output<typeof actionSchema>;

export const useQueue = create<{ actions: Action[] }>(() => ({ actions: [] }));

/** What the server has not confirmed yet, oldest first. */
export function useQueuedActions(): Action[] {
  return useQueue((queue) => queue.actions);
}

/** Under its own key, apart from the cache, and for one user: it outlives a refused token. */
export function savedQueueOf(userId: string) {
  return stored(`queue.${userId}`, z.array(actionSchema));
}

export function callIdOf(action: Action): string | null {
  return action.kind === "raise" ? null : action.callId;
}

export function helpKindOf(action: Action): HelpKind | null {
  if (action.kind === "help") return action.body.kind;
  return action.kind === "raise" ? (action.body.help ?? null) : null;
}

export type Summoning = Extract<Action, { kind: "raise" | "help" }>;

/** Until it is sent, somebody needs something and nobody has been told. */
export function isSummoning(action: Action): action is Summoning {
  return action.kind === "raise" || action.kind === "help";
}

export function toPost(action: Action): QueuedAction {
  const { idempotencyKey, body } = action;
  const path =
    action.kind === "raise"
      ? "/requests"
      : `/requests/${action.callId}/${action.kind}`;
  return { idempotencyKey, path, body };
}
