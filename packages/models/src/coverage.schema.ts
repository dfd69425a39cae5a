import { z } from "zod";
import { idSchema, instantSchema, listOf, personSchema } from "./common.schema";
import { READINESS_FAULTS } from "./socket.schema";

export const UNCOVERED_NOTICE_MINUTES = 2;
export const COVERAGE_HOURS_AHEAD = 24;

/** Worst first. Only `covered` has a holder who can be reached. */
export const COVERAGE_STATES = [
  "uncovered",
  "unreachable",
  "on_break",
  "covered",
] as const;
export type CoverageState = (typeof COVERAGE_STATES)[number];

const holderSchema = personSchema.extend({
  onBreak: z.boolean(),
  reachable: z.boolean(),
});

const wardCoverageSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Every room once, beside those that have the same holders. */
  groups: z.array(
    z.object({
      state: z.enum(COVERAGE_STATES),
      roomCodes: z.array(z.string()),
      holders: z.array(holderSchema),
      /** Roles that hold rooms on the ward and are first for calls that none of these holders is. */
      missingRoles: z.array(z.string()),
    })
  ),
  /** Roles that are first for calls which nobody who holds rooms on the ward is first for. */
  absentRoles: z.array(z.string()),
  /** When rooms have nobody rostered. One with no end runs past the hours looked at. */
  gaps: z.array(
    z.object({
      startsAt: instantSchema,
      endsAt: instantSchema.nullable(),
      roomCodes: z.array(z.string()),
    })
  ),
});
export type WardCoverage = z.output<typeof wardCoverageSchema>;

/** A ward's rooms with no reachable holder. */
const uncoveredWardSchema = z.object({
  id: z.string(),
  name: z.string(),
  roomCodes: z.array(z.string()),
});

/** A ward's rooms that lack one role or, with no `roleName`, any reachable holder. */
const shortfallSchema = z.object({
  wardId: z.string(),
  wardName: z.string(),
  roleName: z.string().nullable(),
  roomCodes: z.array(z.string()),
});
export type Shortfall = z.output<typeof shortfallSchema>;

export const uncoveredSchema = listOf(uncoveredWardSchema).extend({
  /** Worst first. */
  shortfalls: z.array(shortfallSchema),
});

export const coverageQuerySchema = z.object({ wardId: idSchema.optional() });

export const coverageSchema = z.object({
  wards: z.array(wardCoverageSchema),
  /** People on shift whose phone is out of reach or cannot be counted on to sound. */
  notReady: z.array(
    personSchema.extend({
      labels: z.array(z.string()),
      reachable: z.boolean(),
      faults: z.array(z.enum(READINESS_FAULTS)),
    })
  ),
});
export type Coverage = z.output<typeof coverageSchema>;
