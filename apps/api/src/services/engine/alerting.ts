import { MINUTE_MS, type ServerFrameInput } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import {
  alertStore,
  setSounding,
  soundingAbout,
  type AlertHead,
} from "../../repositories/alert.repository";
import type { Round } from "../../rules/engine/decision";
import type { AlertRecord } from "../../rules/engine/records";
import { union, within, without } from "../../rules/sets";
import type { Tx } from "./transaction";

const MOST_NAMES = 5;
const NOTICE_LIFE_MS = 10 * MINUTE_MS;

export type AlertFrame = Extract<ServerFrameInput, { type: "alert" }>;
/** What sounds until it is dealt with. Its frame carries its record, under the name of its kind. */
export type AlarmKind = Exclude<AlertFrame["kind"], "notice">;
export type AlertPayload = Pick<AlertFrame, AlarmKind>;

export function alertFrame(
  alert: AlertHead,
  payload: AlertPayload
): AlertFrame {
  const { id: alertId, kind, reason, names, subjectId, values } = alert;
  return {
    type: "alert",
    alertId,
    kind,
    reason,
    names,
    ...(kind === "notice" ? { notice: { subjectId, values } } : payload),
  };
}

export function firstNames(tx: Tx, userIds: readonly string[]): string[] {
  return userIds
    .slice(0, MOST_NAMES)
    .map((id) => tx.world.directory.person(id).displayName);
}

export async function startRound(
  tx: Tx,
  kind: AlertRecord["kind"],
  subjectId: string,
  round: Round,
  payload: AlertPayload
): Promise<string> {
  const { reason, audience, aboutIds = [], values = {} } = round;
  const alert: AlertRecord = {
    id: randomUUID(),
    siteId: tx.siteId,
    kind,
    subjectId,
    reason,
    values,
    audience,
    names: firstNames(tx, aboutIds),
    sounding: audience,
    createdAt: tx.now,
  };
  await alertStore.insert(tx.db, alert);
  tx.publish(audience, alertFrame(alert, payload));
  return alert.id;
}

async function endRound(
  tx: Tx,
  alert: { id: string; sounding: string[] },
  forUserIds: readonly string[]
): Promise<void> {
  const ended = within(alert.sounding, forUserIds);
  if (ended.length === 0) return;
  await setSounding(tx.db, alert.id, without(alert.sounding, ended));
  tx.publish(ended, { type: "alert.ended", alertId: alert.id });
}

/** Ends a subject's alerts for these people, or for everyone. */
export async function endRounds(
  tx: Tx,
  subjectId: string,
  forUserIds?: readonly string[]
): Promise<void> {
  if (forUserIds?.length === 0) return;
  for (const alert of await soundingAbout(tx.db, subjectId))
    await endRound(tx, alert, forUserIds ?? alert.sounding);
}

/** Tells people something that needs no answer. It replaces their last notice about the subject. */
export async function notify(
  tx: Tx,
  subjectId: string,
  round: Round
): Promise<void> {
  if (round.audience.length === 0) return;
  await endRounds(tx, subjectId, round.audience);
  const alertId = await startRound(tx, "notice", subjectId, round, {});
  tx.setDeadline("notice.expiry", alertId, tx.now + NOTICE_LIFE_MS);
}

export async function expireNotice(tx: Tx, alertId: string): Promise<void> {
  const sounding = (await alertStore.find(tx.db, tx.siteId, alertId))?.sounding;
  if (sounding) await endRound(tx, { id: alertId, sounding }, sounding);
}

/** One person hears one round of a decision: the last that names them, if it still applies. */
export function finalRounds(rounds: Round[], sounding: string[]): Round[] {
  return rounds
    .map((round, index) => {
      const later = union(
        ...rounds.slice(index + 1).map(({ audience }) => audience)
      );
      return {
        ...round,
        audience: within(without(round.audience, later), sounding),
      };
    })
    .filter(({ audience }) => audience.length > 0);
}
