import type { CompleteNurseCall, HelpKind } from "@nurse-call/models";
import { hasUnseenPress } from "../../rules/nurse-call/bedside.rules";
import {
  formerHolderNotice,
  helpEndedNotice,
} from "../../rules/nurse-call/holder-notice.rules";
import type { NurseCallAction } from "../../rules/nurse-call/nurse-call.rules";
import { found } from "../../rules/refusal";
import { notify } from "../engine/alerting";
import {
  timeOfTap,
  urgently,
  write,
  type Context,
  type Member,
} from "../engine/context";
import type { Tx } from "../engine/transaction";
import { unavailableFor } from "./availability.service";
import {
  answerWithCall,
  applyToNurseCall,
  requireNurseCall,
} from "./nurse-call.lifecycle";
import { openNurseCall } from "./raising.service";

async function act(tx: Tx, actor: Member, id: string, action: NurseCallAction) {
  const before = await requireNurseCall(tx, id);
  const after = await applyToNurseCall(tx, before, { ...action, actor });
  for (const noticeOf of [formerHolderNotice, helpEndedNotice]) {
    const notice = noticeOf(before, after, actor.userId, tx.world);
    // Its own subject, since the call's would end it with the call's alerts.
    if (notice) await notify(tx, `holder:${id}`, notice);
  }
  return after;
}

export function actOnNurseCall(
  context: Context,
  id: string,
  action: Exclude<NurseCallAction, { type: "complete" | "askForHelp" }>,
  tappedAt?: number
) {
  return write(
    urgently(context, tappedAt),
    async (tx) => {
      if (action.type === "forward") {
        const { toUserId, toRoleId } = action.target;
        found(
          tx.world.directory.get("users", toUserId) ??
            tx.world.directory.get("roles", toRoleId),
          "person_or_role"
        );
      }
      const tapped = { ...action, tappedAt: timeOfTap(context, tappedAt) };
      await act(tx, context.caller, id, tapped);
      return id;
    },
    answerWithCall(context)
  );
}

export function completeNurseCall(
  context: Context,
  id: string,
  { outcomeCode, ...seen }: CompleteNurseCall
) {
  return write(
    urgently(context, seen.tappedAt),
    async (tx) => {
      const tappedAt = timeOfTap(context, seen.tappedAt);
      const action = { type: "complete", outcomeCode, tappedAt } as const;
      const call = await act(tx, context.caller, id, action);
      if (hasUnseenPress(call, { ...seen, tappedAt })) {
        // The patient raised it, not whoever completed the last.
        tx.actorId = null;
        const priority = call.routing.summons?.priorityBefore ?? call.priority;
        await openNurseCall(tx, { ...call, priority }, { pressMissedOn: call });
      }
      return id;
    },
    answerWithCall(context)
  );
}

export function askForHelpOn(
  context: Context,
  id: string,
  { kind, tappedAt }: { kind: HelpKind | null; tappedAt?: number }
) {
  if (kind === null)
    return actOnNurseCall(context, id, { type: "callOffHelp" }, tappedAt);
  const { caller } = context;
  return write(
    urgently(context, tappedAt),
    async (tx) => {
      const call = await requireNurseCall(tx, id);
      if (call.state === "completed") {
        // Help is never refused: she needs it whatever has become of the call.
        const intake = { ...call, raisedBy: caller.userId, callPointId: null };
        return openNurseCall(tx, intake, {
          help: { kind, askerId: caller.userId },
        });
      }
      const unavailable = await unavailableFor(tx, { ...call, help: kind });
      return (
        await act(tx, caller, id, { type: "askForHelp", kind, unavailable })
      ).id;
    },
    answerWithCall(context)
  );
}
