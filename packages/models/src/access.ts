import type { User } from "./directory.schema";

export function isLeadOrAdmin(user: User): boolean {
  return user.isLead || user.isAdmin;
}
