import {
  ROLE_PRESET_KEYS,
  type PresetStep,
  type RolePresetChoice,
} from "@nurse-call/models";
import { isDeepStrictEqual } from "node:util";
import { planRolePreset } from "../../rules/directory/role-preset.rules";
import { conflict } from "../../rules/refusal";
import { read, write, type Context } from "../engine/context";
import type { Tx } from "../engine/transaction";
import { addRecord, changeRecord } from "./directory-records";
import { listRecords } from "./directory.service";

export async function listRolePresets(context: Context) {
  const roles = (await read(context)).world.directory.all("roles");
  return ROLE_PRESET_KEYS.map((preset) => ({
    preset,
    steps: planRolePreset(preset, roles),
  }));
}

export async function takeRolePreset(
  tx: Tx,
  { preset, seen }: RolePresetChoice
) {
  const steps = planRolePreset(preset, tx.world.directory.all("roles")).filter(
    ({ effect }) => effect !== "none"
  );
  const wasSeen = (step: PresetStep) =>
    seen?.some((one) => isDeepStrictEqual(one, step)) ?? true;
  if (!steps.every(wasSeen))
    throw conflict("roles_changed", "directory.roles_changed");
  for (const { roleId, name, iconKey, duties } of steps) {
    if (roleId === null)
      await addRecord(tx, "roles", { name, iconKey, ...duties });
    else await changeRecord(tx, "roles", roleId, { ...duties, active: true });
  }
}

/** Answers with all the site's roles. */
export function applyRolePreset(context: Context, choice: RolePresetChoice) {
  return write(
    context,
    async (tx) => {
      await takeRolePreset(tx, choice);
      return tx.siteId;
    },
    () => listRecords(context, "roles")
  );
}
