import { toIso, wasDelayed } from "@nurse-call/models";
import {
  findIdempotencyKey,
  insertIdempotencyKey,
} from "../../repositories/idempotency.repository";
import type { Actor } from "../../rules/engine/decision";
import { conflict } from "../../rules/refusal";
import type { Engine } from "./engine";
import type { Scope, Tx } from "./transaction";

export interface Member extends Actor {
  kind: "member";
  siteId: string;
  isAdmin: boolean;
}

export interface KeyHolder {
  kind: "call_point" | "display";
  siteId: string;
  deviceId: string;
  label: string;
  roomId: string | null;
  wardId: string | null;
}

export type Caller = Member | KeyHolder;

export interface Idempotency {
  key: string;
  fingerprint: string;
}

/** One request, as a service sees it. */
export interface Context<Who = Member> {
  engine: Engine;
  caller: Who;
  idempotency?: Idempotency;
  /** When the action was tapped, if it may have waited on a phone. */
  tappedAt?: number;
  /** Somebody is waiting for help, so this write goes ahead of routine ones. */
  isUrgent?: boolean;
}

function callerId(caller: Caller): string {
  return caller.kind === "member" ? caller.userId : caller.deviceId;
}

/** A phone's `tappedAt` by the server's clock as it stands, which may have stepped since. */
export function timeOfTap({ engine }: Context<unknown>, tappedAt?: number) {
  return tappedAt && (engine.clock.timeOfTap?.(tappedAt) ?? tappedAt);
}

export function urgently<Who>(
  context: Context<Who>,
  tappedAt?: number
): Context<Who> {
  return {
    ...context,
    tappedAt: timeOfTap(context, tappedAt),
    isUrgent: true,
  };
}

export function read({ engine, caller }: Context<Caller>): Promise<Scope> {
  return engine.read(caller.siteId);
}

/**
 * A caller's write, made once for each idempotency key. `work` returns the id of the record that
 * it changed, and `answer` reads that record as it now stands. On a repeat only `answer` runs.
 */
export async function write<Answer>(
  context: Context<Caller>,
  work: (tx: Tx) => Promise<string>,
  answer: (scope: Scope, recordId: string) => Answer | Promise<Answer>
): Promise<Answer> {
  const { engine, caller, idempotency, tappedAt } = context;
  const lane = context.isUrgent ? "transact" : "transactRoutine";
  const recordId = await engine[lane](caller.siteId, async (tx) => {
    if (caller.kind === "member") tx.actorId = caller.userId;
    if (wasDelayed(tappedAt, tx.now))
      tx.actorDetails = { tappedAt: toIso(tappedAt) };
    if (!idempotency) return work(tx);

    const earlier = await findIdempotencyKey(
      tx.db,
      callerId(caller),
      idempotency.key
    );
    if (earlier?.fingerprint === idempotency.fingerprint)
      return earlier.recordId;
    if (earlier) throw conflict("key_reused", "request.key_reused");
    const id = await work(tx);
    await insertIdempotencyKey(tx.db, {
      ...idempotency,
      callerId: callerId(caller),
      recordId: id,
      createdAt: tx.now,
    });
    return id;
  });
  return answer(await read(context), recordId);
}
