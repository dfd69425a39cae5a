import {
  dutiesSchema,
  NO_DUTIES,
  ROLE_PRESETS,
  type Duties,
  type PresetRole,
  type PresetStep,
  type Role,
  type RolePresetKey,
} from "@nurse-call/models";
import { foldText } from "../table/fold-text";

const comparable = ({ firstFor, emergencyTeam, duressTeam }: Duties) =>
  [emergencyTeam, duressTeam, ...firstFor.toSorted()].join();

function stepFor(wanted: PresetRole, roles: readonly Role[]): PresetStep {
  const namesakes = roles.filter(
    ({ name }) => foldText(name) === foldText(wanted.name)
  );
  const role = namesakes.find(({ active }) => active) ?? namesakes[0];
  if (!role) {
    const { duties = NO_DUTIES } = wanted;
    return { ...wanted, duties, effect: "add", roleId: null, replaces: null };
  }
  const present = dutiesSchema.parse(role);
  const { duties = present } = wanted;
  const isSame = comparable(present) === comparable(duties);
  const ifActive = isSame ? "none" : "change";
  return {
    effect: role.active ? ifActive : "reactivate",
    roleId: role.id,
    name: role.name,
    iconKey: role.iconKey,
    duties,
    replaces: isSame ? null : present,
  };
}

/** A role that the site has by name keeps its people, spelling and icon. Other roles are left alone. */
export function planRolePreset(
  preset: RolePresetKey,
  roles: readonly Role[]
): PresetStep[] {
  return ROLE_PRESETS[preset].map((wanted) => stepFor(wanted, roles));
}
