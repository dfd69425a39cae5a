import { PRIORITIES } from "@nurse-call/models";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { inBatches, toRow } from "../../src/repositories/record-store";
import { unraisedDuress } from "../../src/rules/duress/duress-record";
import { unroutedNurseCall } from "../../src/rules/nurse-call/nurse-call-record";

const upTo = (max) => fc.noBias(fc.integer({ min: 0, max }));
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 4 });

/** What happened to some records, in plain words and apart from how it is stored. */
export function randomHistory({ seed, size, from, to, instants = [] }) {
  const happening = fc.record({
    at: upTo(Date.parse(to) - Date.parse(from)).map(
      (ms) => Date.parse(from) + ms
    ),
    ward: fc.constantFrom("Ward A", "Ward B", null),
    priority: fc.constantFrom(...PRIORITIES),
    acceptMs: sometimes(upTo(600_000)),
    // Counted from the accept, if there was one.
    endMs: sometimes(upTo(3_600_000)),
    escalations: fc.constantFrom(0, 0, 0, 1, 2, 3),
    cancelled: fc.boolean(),
    selfTest: upTo(4).map((draw) => draw === 0),
  });
  return fc.sample(happening, { seed, numRuns: size }).map((item, index) => ({
    ...item,
    id: randomUUID(),
    at: instants[index] ?? item.at,
    endMs: item.endMs === null ? null : item.endMs + (item.acceptMs ?? 0),
  }));
}

const after = (at, ms) => (ms === null ? null : at + ms);

/** Arrival is optional, so only some accepted calls have one. */
export const arrivalOf = ({ acceptMs }) =>
  acceptMs !== null && acceptMs % 2 === 0 ? acceptMs + 20_000 : null;

export function storedCall(item, common) {
  const { id, at, priority, acceptMs, endMs } = item;
  const origin = {
    ...common,
    id,
    priority,
    reasonIcon: "pain",
    roomId: null,
    locationText: "Hall",
    stayId: null,
    patientLabel: "",
    riskFlags: [],
    note: null,
    raisedBy: null,
    callPointId: null,
  };
  return {
    ...unroutedNurseCall(origin, at),
    escalationLevel: item.escalations,
    acceptedAt: after(at, acceptMs),
    arrivedAt: after(at, arrivalOf(item)),
    completedAt: after(at, endMs),
    ...(endMs === null
      ? { state: "forwarded", nextDueAt: at }
      : { state: "completed", outcomeCode: "care_given" }),
  };
}

export async function insertRecords(ward, table: string, records) {
  for (const batch of inBatches(records))
    await ward.server.engine.db
      .insertInto(table)
      .values(batch.map(toRow))
      .execute();
}

/** Stores each happening as a nurse call, as a duress event and as a voice call. */
export async function storeHistory(ward, history) {
  const siteId = ward.site.id;
  const common = (item) => ({
    siteId,
    wardId: ward.wards[item.ward]?.id ?? null,
  });
  // Each has a person of its own, since a person has one unfinished duress event at most.
  const users = history.map(({ id }) => ({
    id,
    siteId,
    active: false,
    username: id,
    usernameKey: id,
    displayName: "Former staff",
    roleIds: [],
    isLead: false,
    isAdmin: false,
  }));
  const duress = history.map((item) => ({
    ...unraisedDuress(
      {
        ...common(item),
        id: item.id,
        raisedBy: item.id,
        isTest: item.selfTest,
        pressedAt: null,
        roomId: null,
        locationText: "Hall",
        locationKind: "chosen",
      },
      item.at
    ),
    respondedAt: after(item.at, item.acceptMs),
    resolvedAt: after(item.at, item.endMs),
    realertCount: item.escalations,
    ...(item.endMs !== null && {
      state: item.cancelled ? "cancelled" : "resolved",
    }),
  }));
  const voiceCalls = history.map((item) => ({
    ...common(item),
    id: item.id,
    version: 1,
    callerId: item.id,
    targetType: "person",
    targetId: item.id,
    targetName: "Former staff",
    state: item.acceptMs === null ? "missed" : "answered",
    startedAt: item.at,
    answeredAt: after(item.at, item.acceptMs),
    endedAt: after(item.at, item.endMs),
    routing: {},
  }));
  const calls = history.map((item) => storedCall(item, common(item)));
  await insertRecords(ward, "users", users);
  await insertRecords(ward, "nurseCalls", calls);
  await insertRecords(ward, "duressEvents", duress);
  await insertRecords(ward, "voiceCalls", voiceCalls);
}
