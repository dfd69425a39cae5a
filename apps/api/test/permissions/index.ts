import { corePermissions } from "./core.permissions";
import { reportPermissions } from "./report.permissions";
import type { PermissionTable } from "./table";
import { talkPermissions } from "./talk.permissions";
import { rosterPermissions } from "./roster.permissions";

export const permissions: PermissionTable = {
  ...corePermissions,
  ...reportPermissions,
  ...rosterPermissions,
  ...talkPermissions,
};
