import { corePermissions } from "./core.permissions";
import type { PermissionTable } from "./table";

export const permissions: PermissionTable = {
  ...corePermissions,
};
