import { z } from "zod";
import { dutiesSchema, NO_DUTIES, type Duties } from "./directory.schema";

export const ROLE_PRESET_KEYS = ["care_home", "hospital"] as const;
export type RolePresetKey = (typeof ROLE_PRESET_KEYS)[number];

export interface PresetRole {
  name: string;
  iconKey: string;
  /** With none, a role that the site already has keeps its own. */
  duties?: Duties;
}

const CARER: PresetRole = {
  name: "Carer",
  iconKey: "carer",
  duties: { ...NO_DUTIES, firstFor: ["toilet", "drink", "comfort"] },
};

const NURSING: Duties["firstFor"] = ["pain", "medication", "iv", "breathing"];
const BOTH_TEAMS = { emergencyTeam: true, duressTeam: true };

/** No role is first for a fall or an unknown need: whoever is nearest should go. */
export const ROLE_PRESETS: Record<RolePresetKey, PresetRole[]> = {
  // A home has no crash team or guards, so its senior staff are both.
  care_home: [
    CARER,
    {
      name: "Senior carer",
      iconKey: "carer",
      duties: { firstFor: ["pain", "medication"], ...BOTH_TEAMS },
    },
    {
      name: "Nurse",
      iconKey: "nurse",
      duties: { firstFor: NURSING, ...BOTH_TEAMS },
    },
    {
      name: "Manager",
      iconKey: "other",
      duties: { ...NO_DUTIES, duressTeam: true },
    },
  ],
  hospital: [
    CARER,
    {
      name: "Nurse",
      iconKey: "nurse",
      duties: { ...NO_DUTIES, firstFor: NURSING },
    },
    {
      name: "Emergency team",
      iconKey: "doctor",
      duties: { ...NO_DUTIES, emergencyTeam: true },
    },
    {
      name: "Security",
      iconKey: "security",
      duties: { ...NO_DUTIES, duressTeam: true },
    },
    { name: "Doctor", iconKey: "doctor" },
    { name: "Pharmacist", iconKey: "pharmacist" },
    { name: "Porter", iconKey: "porter" },
  ],
};

const presetStepSchema = z.object({
  effect: z.enum(["add", "change", "reactivate", "none"]),
  /** The site's role of that name, if it has one. */
  roleId: z.string().nullable(),
  name: z.string(),
  iconKey: z.string(),
  duties: dutiesSchema,
  /** The duties that it has now, if they would change. */
  replaces: dutiesSchema.nullable(),
});
export type PresetStep = z.output<typeof presetStepSchema>;

/** What a preset would do to the site's roles as they stand. */
export const rolePresetPlanSchema = z.object({
  preset: z.enum(ROLE_PRESET_KEYS),
  steps: z.array(presetStepSchema),
});

export const rolePresetChoiceSchema = z.object({
  preset: z.enum(ROLE_PRESET_KEYS),
  /** The steps that were shown. It is refused if it would now do anything else. */
  seen: z.array(presetStepSchema).max(50).optional(),
});
export type RolePresetChoice = z.output<typeof rolePresetChoiceSchema>;
