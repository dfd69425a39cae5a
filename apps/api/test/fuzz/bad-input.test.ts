// FUZZ_SEED and FUZZ_RUNS (for each route and frame) take it further than a CI run can.
import {
  clientFrameSchema,
  errorSchema,
  MAX_FRAME_BYTES,
} from "@nurse-call/models";
import fc from "fast-check";
import { fileURLToPath } from "node:url";
import { apiRoutes } from "../../src/routes";
import { chunked } from "../../src/rules/sets";
import { describeRoutes, jsonSchemaOf } from "../../src/server/openapi";
import { permissions } from "../permissions";
import { Phone } from "../support/phone";
import { dial, multipart } from "../support/voice";
import { openWard } from "../support/ward";
import {
  awkwardText,
  brokenBytes,
  nearlyValid,
  oddHeaders,
  type Known,
} from "./values";

const seed = Number(process.env.FUZZ_SEED ?? 1);
const numRuns = Number(process.env.FUZZ_RUNS ?? 12);
jest.setTimeout(numRuns * 10_000);

/** Ana may do everything. Her own account is the one record that is never a target. */
async function openBusyWard() {
  const ward = await openWard(
    { ana: "1-4", lee: "lead", rae: "float" },
    { strict: false }
  );
  const { ana, lee, rae } = ward.people;
  await ward.admin.patch(`/users/${ana.id}`, { isAdmin: true, isLead: true });
  const spare = await ward.addPerson("spare", "away");
  const role = await ana.post("/roles", { name: "Porter", iconKey: "bed" });
  const { threadId } = await ana.post("/messages", {
    toUserIds: [lee.id],
    text: "Hello",
  });
  Object.assign(ward, {
    call: await ward.bedside("3").press(),
    duress: await rae.post("/duress"),
  });
  const idsOf = (records) => Object.values(records).map(({ id }) => id);
  const known: Known = {
    now: ward.clock.now(),
    ids: {
      room: idsOf(ward.rooms),
      ward: idsOf(ward.wards),
      user: idsOf([lee, rae, spare]),
      role: [role.id],
      assignment: [ana.assignment.id, rae.assignment.id],
      shift: idsOf(await ana.list("/shifts")),
      thread: [threadId],
      call: idsOf([await dial(ana, "person", spare)]),
      record: idsOf([ward.call, ward.duress]),
      alert: [...ana.phone.sounding.keys()],
    },
  };
  const bearers = {
    anyone: undefined,
    callPoints: (await ward.bedside().device()).key,
    displays: (await ana.post("/displays", { label: "Station" })).key,
  };
  return { ward, known, bearers };
}

const asText = (value) =>
  typeof value === "string" || Buffer.isBuffer(value)
    ? value
    : JSON.stringify(value);
const fieldsOf = (value) =>
  Object.entries(Object(value))
    .slice(0, 20)
    .map(([name, field]) => [name, asText(field)]);

function requestsFor({ spec }, known: Known, id: string) {
  const generate = (schema) =>
    schema
      ? nearlyValid(jsonSchemaOf(schema, "input"), known)
      : fc.constant(undefined);
  return fc.record({
    id: fc.oneof(
      { weight: 8, arbitrary: fc.constant(id) },
      { weight: 1, arbitrary: awkwardText }
    ),
    query: generate(spec.query),
    body: spec.body
      ? fc.oneof(
          { weight: 10, arbitrary: generate(spec.body) },
          { weight: 1, arbitrary: fc.constantFrom(...brokenBytes) }
        )
      : fc.constant(undefined),
    headers: oddHeaders,
  });
}

async function send(
  client,
  { method, path, spec },
  { id, query, body, headers }
) {
  const isForm = spec.readBody && !Buffer.isBuffer(body);
  const [payload, type] = isForm
    ? await multipart(Object.fromEntries(fieldsOf(body)))
    : [Buffer.isBuffer(body) ? body : JSON.stringify(body)];
  const target = path.replace(":id", () =>
    encodeURIComponent(id.toWellFormed())
  );
  return client.send(
    method,
    `${target}?${new URLSearchParams(fieldsOf(query))}`,
    payload,
    { ...type, ...headers }
  );
}

/** Whatever was stored must also survive its timers. */
async function runTimersOut(ward) {
  for (const hours of [0.01, 0.2, 1, 9]) {
    ward.clock.jumpTo(Date.parse(ward.timeIn({ hours })));
    await ward.settle();
  }
  expect(await ward.client().get("/health")).toEqual({ status: "ok" });
}

const routes = describeRoutes(apiRoutes.routes);

test("generated bodies, queries, ids and headers give no route a 500, and every refusal is in the contract's shape", async () => {
  const faults = {};
  const succeeded = new Set();
  // Each area gets a new ward, since an earlier one may have deactivated what it needs.
  for (const area of chunked(routes, 25)) {
    const { ward, known, bearers } = await openBusyWard();
    const { ana, spare } = ward.people;
    const plans = [];
    for (const route of area) {
      const { who, id } = permissions[`${route.method} ${route.path}`];
      const target = (await id?.(ward)) ?? "";
      plans.push({
        route,
        bearer: who in bearers ? bearers[who] : ana.token,
        id: target === ana.id ? spare.id : target,
      });
    }
    for (const { route, bearer, id } of plans) {
      const hasInput = route.spec.body || route.spec.query;
      for (const request of fc.sample(requestsFor(route, known, id), {
        seed,
        numRuns: hasInput ? numRuns : Math.ceil(numRuns / 4),
      })) {
        const { status, body } = await send(
          ward.client(bearer),
          route,
          request
        );
        if (status < 300) succeeded.add(route);
        else if (status >= 500 || !errorSchema.safeParse(body).success)
          faults[`${route.method} ${route.path}`] ??=
            `${status} ${JSON.stringify(request).slice(0, 400)} ${ward.errors.at(-1)?.slice(0, 400)}`;
        // From here on each wrong password is made to wait a second.
        if (status === 429) break;
      }
    }
    expect(faults).toEqual({});
    await runTimersOut(ward);
    await ward.close();
  }
  // Otherwise the generator has stopped getting past the first checks.
  expect(succeeded.size).toBeGreaterThan(routes.length * 0.6);
});

test("generated frames close no member's socket with a fault, and one past the limit closes only its own", async () => {
  const { ward, known, bearers } = await openBusyWard();
  const { ana, lee } = ward.people;
  const call = await dial(ana, "person", lee);
  await lee.post(`/calls/${call.id}/answer`);
  known.ids.call.push(call.id);
  const frames = clientFrameSchema.options.flatMap((schema) =>
    fc.sample(nearlyValid(jsonSchemaOf(schema, "input"), known), {
      seed,
      numRuns,
    })
  );

  const closeCodes = new Set();
  for (const token of [ana.token, bearers.callPoints, undefined]) {
    const phone = new Phone();
    for (const frame of [
      ...frames.map((frame) => JSON.stringify(frame)),
      ...brokenBytes,
    ]) {
      if (!phone.isConnected) await phone.connect(ward.url, token);
      phone.socket.send(frame);
      await phone.roundTrip();
      closeCodes.add(phone.closeCode);
    }
    await phone.disconnect();
  }
  // Open, "leaving", and a first frame that is no hello.
  expect(closeCodes).toEqual(new Set([undefined, 1000, 4401]));

  ana.phone.send("x".repeat(MAX_FRAME_BYTES + 1));
  expect(await ana.phone.closed()).toBe(1009);
  expect(lee.phone.isConnected).toBe(true);
  await runTimersOut(ward);
});

test("odd paths are refused, and reach no file outside the web apps", async () => {
  const webRoot = fileURLToPath(new URL("../support", import.meta.url));
  const ward = await openWard({}, { server: { webRoot } });
  const paths = [
    "/%",
    "/%00",
    "/requests/%ff",
    "/app/%00",
    "/app/%zz",
    "/app/..%2fward.ts",
    "/ward/..%5cward.ts",
    "/app/assets/%2e%2e%2f%2e%2e%2fward.ts",
    `/app/${"a".repeat(5000)}`,
  ];
  for (const path of paths)
    expect({
      path,
      status: (await ward.admin.send("GET", path)).status,
    }).toEqual({ path, status: 404 });
});
