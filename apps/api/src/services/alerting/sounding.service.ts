import { alertSchema, type Alert } from "@nurse-call/models";
import { soundingFor } from "../../repositories/alert.repository";
import { alertFrame } from "../engine/alerting";
import type { Member } from "../engine/context";
import type { Engine } from "../engine/engine";
import { alarms } from "./alarms";

/** What should be sounding for a person now, each with its record as it stands. */
export async function alertsSoundingFor(
  engine: Engine,
  { siteId, userId }: Member
): Promise<Alert[]> {
  const heads = await soundingFor(engine.db, siteId, userId);
  if (heads.length === 0) return [];
  const scope = await engine.read(siteId);
  const alerts: Alert[] = [];
  for (const head of heads) {
    const { kind, subjectId } = head;
    const payload =
      kind === "notice" ? {} : await alarms[kind].payloadOf(scope, subjectId);
    alerts.push(alertSchema.parse(alertFrame(head, payload)));
  }
  return alerts;
}
