import { isDeepStrictEqual } from "node:util";
import type { Decision, Round } from "../../rules/engine/decision";
import type { World } from "../../rules/engine/roster";
import { union, within, without } from "../../rules/sets";
import {
  endRounds,
  finalRounds,
  firstNames,
  startRound,
  type AlarmKind,
  type AlertPayload,
} from "./alerting";
import { nextVersion, record, type Keeping } from "./recording";
import type { Tx } from "./transaction";

interface Alarming {
  id: string;
  /** 0 until it is first stored. */
  version: number;
  routing: { sounding: string[] };
}

/** What the engine needs to know of something that sounds until it is dealt with. */
interface Lifecycle<Subject, Event> extends Keeping<Subject> {
  alertKind: AlarmKind;
  decide: (record: Subject, event: Event, world: World) => Decision<Subject>;
  payloadOf: (record: Subject, world: World) => AlertPayload;
  /** The silent update, to those whose screens show the record. */
  announce: (tx: Tx, before: Subject, after: Subject, rounds: Round[]) => void;
}

/** Makes the one function that applies a lifecycle's decisions: record, audit, alerts and deadlines. */
export function applier<Subject extends Alarming, Event>(
  lifecycle: Lifecycle<Subject, Event>
) {
  const { entityType, alertKind, decide, payloadOf, announce } = lifecycle;

  return async (tx: Tx, before: Subject, event: Event): Promise<Subject> => {
    const { world } = tx;
    const decision = decide(before, event, world);
    const isUnchanged =
      decision.audit.length === 0 &&
      decision.rounds.length === 0 &&
      isDeepStrictEqual(decision.record, before);
    if (isUnchanged) return before;

    const change = nextVersion(before, decision.record, decision.audit);
    const { after } = change;
    await record(tx, lifecycle, change);

    const rounds = finalRounds(decision.rounds, after.routing.sounding);
    const wasSounding = before.routing.sounding;
    if (wasSounding.length > 0) {
      const superseded = within(
        wasSounding,
        union(...rounds.map((round) => round.audience))
      );
      await endRounds(tx, after.id, [
        ...without(wasSounding, after.routing.sounding),
        ...superseded,
      ]);
    }
    for (const round of rounds) {
      const alertId = await startRound(
        tx,
        alertKind,
        after.id,
        round,
        payloadOf(after, world)
      );
      const { reason, audience } = round;
      tx.audit(
        entityType,
        after.id,
        "alerted",
        {
          alertId,
          reason,
          count: audience.length,
          names: firstNames(tx, audience),
        },
        null
      );
    }
    announce(tx, before, after, rounds);
    return after;
  };
}
