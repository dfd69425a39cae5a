import type { User } from "./directory.schema";

export function isLeadOrAdmin(user: Pick<User, "isLead" | "isAdmin">): boolean {
  return user.isLead || user.isAdmin;
}
