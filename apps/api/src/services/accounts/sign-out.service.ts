import {
  completeNurseCallSchema,
  askForHelpSchema,
  newNurseCallSchema,
  raiseDuressSchema,
  tappedSchema,
  type QueuedAction,
} from "@nurse-call/models";
import type { z } from "zod";
import { digest } from "../../lib/secrets";
import {
  findSessionBy,
  sessionStore,
} from "../../repositories/session.repository";
import type { SessionRecord } from "../../rules/engine/records";
import { forbidden, invalid, Refusal } from "../../rules/refusal";
import { raiseDuress } from "../duress/duress.service";
import type { Context } from "../engine/context";
import type { Engine } from "../engine/engine";
import { idempotencyOf } from "../engine/fingerprint";
import {
  actOnNurseCall,
  askForHelpOn,
  completeNurseCall,
} from "../nurse-call/acting.service";
import { raiseNurseCall } from "../nurse-call/raising.service";
import { closeSession } from "./session.service";

const CALL_ACTION =
  /^\/requests\/([0-9a-f-]{36})\/(accept|complete|help|join|arrive)$/;

/** Runs an action as its own route would have, under the same idempotency key. */
function replay(
  context: Context,
  { idempotencyKey, path, body }: QueuedAction,
  onlyDuress: boolean
): Promise<unknown> {
  const run = <Body>(
    schema: z.ZodType<Body>,
    service: (keyed: Context, parsed: Body) => Promise<unknown>
  ) => {
    const { success, data } = schema.safeParse(body ?? {});
    if (!success) throw invalid("body", "account.bad_action");
    return service(
      {
        ...context,
        idempotency: idempotencyOf(idempotencyKey, "POST", path, data),
      },
      data
    );
  };
  const [, id = "", action] = CALL_ACTION.exec(path) ?? [];

  if (path === "/duress") return run(raiseDuressSchema, raiseDuress);
  if (onlyDuress) throw forbidden("account.sign_in_withdrawn");
  if (path === "/requests") return run(newNurseCallSchema, raiseNurseCall);
  if (action === "accept" || action === "join" || action === "arrive")
    return run(tappedSchema, (keyed, { tappedAt }) =>
      actOnNurseCall(keyed, id, { type: action }, tappedAt)
    );
  if (action === "help")
    return run(askForHelpSchema, (keyed, asked) =>
      askForHelpOn(keyed, id, asked)
    );
  if (action === "complete") {
    return run(completeNurseCallSchema, (keyed, seen) =>
      completeNurseCall(keyed, id, seen)
    );
  }
  throw forbidden("account.action_not_carried");
}

async function deliverActions(
  engine: Engine,
  session: SessionRecord,
  actions: QueuedAction[]
): Promise<void> {
  const { siteId, userId, id: sessionId, endedBy } = session;
  const user = (await engine.read(siteId)).world.directory.getActive(
    "users",
    userId
  );
  const onlyDuress =
    !user || endedBy === "deactivated" || endedBy === "password_changed";
  const caller = {
    kind: "member" as const,
    siteId,
    userId,
    sessionId,
    isLead: user?.isLead ?? false,
    isAdmin: false,
  };
  for (const action of actions) {
    try {
      await replay({ engine, caller }, action, onlyDuress);
    } catch (error) {
      // Anything else fails the sign-out, so that the phone sends it all again.
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

/** Ends a sign-in by its ticket or its token. One that is unknown or already ended is no error. */
export async function logOut(
  engine: Engine,
  proof: { ticket: string; actions: QueuedAction[] } | { token: string }
): Promise<void> {
  const byTicket = "ticket" in proof;
  const session = await findSessionBy(
    engine.db,
    byTicket ? "ticketHash" : "tokenHash",
    digest(byTicket ? proof.ticket : proof.token)
  );
  if (!session) return;
  if (byTicket) await deliverActions(engine, session, proof.actions);

  await engine.transactRoutine(session.siteId, async (tx) => {
    const current = await sessionStore.find(tx.db, tx.siteId, session.id);
    if (!current) return;
    tx.actorId = current.userId;
    const spent = { ...current, ticketHash: null };
    await sessionStore.update(tx.db, current, spent);
    if (current.endedBy === null) await closeSession(tx, spent, "logged_out");
    // A late Accept from an expired sign-in leaves a call with someone who has gone.
    tx.noteRosterChange(current.userId);
  });
}
