import {
  bedsideCallSchema,
  bedsideCallViewSchema,
  bedsideClearSchema,
  bedsideStatusSchema,
  deviceChangeSchema,
  deviceSchema,
  instantSchema,
  keyedDeviceSchema,
  listOf,
  newCallPointSchema,
  newDisplaySchema,
  pairedSchema,
  pairingSchema,
  pairSchema,
  type Device,
} from "@nurse-call/models";
import { z } from "zod";
import {
  bedsideStatus,
  clearCallPoint,
  pressCallPoint,
} from "../services/nurse-call/bedside.service";
import {
  changeDevice,
  createDevice,
  heartbeat,
  issueNewKey,
  listDevices,
  offerPairing,
  pair,
} from "../services/devices/device.service";
import { deviceEndpoint, endpoint, openEndpoint, whole } from "./endpoint";

function manage(kind: Device["kind"], name: string) {
  return {
    list: endpoint(
      { summary: `List ${name}s`, answer: listOf(deviceSchema) },
      async ({ context }) => whole(await listDevices(context, kind))
    ),
    change: endpoint(
      {
        summary: `Change or revoke a ${name}`,
        body: deviceChangeSchema,
        answer: deviceSchema,
      },
      ({ context, id, body }) => changeDevice(context, kind, id, body)
    ),
    newKey: endpoint(
      {
        summary: `Replace a ${name}'s key`,
        answer: keyedDeviceSchema,
      },
      ({ context, id }) => issueNewKey(context, kind, id)
    ),
    offerPairing: endpoint(
      {
        summary: `Make a one-time pairing code for a ${name}`,
        answer: pairingSchema,
      },
      ({ context, id }) => offerPairing(context, kind, id)
    ),
  };
}

export const callPointController = {
  ...manage("call_point", "call point"),
  create: endpoint(
    {
      summary: "Add a call point",
      body: newCallPointSchema,
      answer: keyedDeviceSchema,
      status: 201,
    },
    ({ context, body }) => createDevice(context, "call_point", body)
  ),
};

export const displayController = {
  ...manage("display", "wall board"),
  create: endpoint(
    {
      summary: "Add a wall board",
      body: newDisplaySchema,
      answer: keyedDeviceSchema,
      status: 201,
    },
    ({ context, body }) => createDevice(context, "display", body)
  ),
};

export const bedsideController = {
  pair: openEndpoint(
    {
      summary: "Swap a pairing code for a key",
      body: pairSchema,
      answer: pairedSchema,
    },
    ({ context, body }) => pair(context.engine, body.code)
  ),
  press: deviceEndpoint(
    {
      summary: "Raise or repeat a bedside call",
      body: bedsideCallSchema,
      answer: bedsideCallViewSchema,
      status: 201,
    },
    ({ context, body }) => pressCallPoint(context, body)
  ),
  clear: deviceEndpoint(
    {
      summary: "Clear a call in the room",
      body: bedsideClearSchema,
      answer: bedsideCallViewSchema,
    },
    ({ context, body }) => clearCallPoint(context, body)
  ),
  heartbeat: deviceEndpoint(
    {
      summary: "Show that a call point is alive",
      answer: z.object({ serverTime: instantSchema }),
    },
    ({ context }) => heartbeat(context)
  ),
  status: deviceEndpoint(
    {
      summary: "Read the call point's own room's call",
      answer: bedsideStatusSchema,
    },
    ({ context }) => bedsideStatus(context)
  ),
};
