import type { User } from "@nurse-call/models";

export function isLeadOrAdmin(user: User): boolean {
  return user.isLead || user.isAdmin;
}
