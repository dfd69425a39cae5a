import { corePermissions } from "./core.permissions";
import { reportPermissions } from "./report.permissions";
import type { PermissionTable } from "./table";
import { messagePermissions } from "./message.permissions";
import { voicePermissions } from "./voice.permissions";
import { rosterPermissions } from "./roster.permissions";

export const permissions: PermissionTable = {
  ...corePermissions,
  ...reportPermissions,
  ...rosterPermissions,
  ...voicePermissions,
  ...messagePermissions,
};
