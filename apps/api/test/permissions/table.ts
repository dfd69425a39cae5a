/** Who a route or frame is for. Each includes the ranks above it. */
type Audience =
  "anyone" | "members" | "leads" | "admins" | "callPoints" | "displays";

/**
 * `id` gives the record that the path's `:id` names, and `body` a valid body, so that another site's
 * administrator is seen to get 404. Both are given the ward, which has `call` and `duress` open.
 */
export interface Permission {
  who: Audience;
  id?: (ward) => string | Promise<string>;
  body?: (ward) => unknown;
  query?: string;
}

/** By "METHOD /path", or "FRAME type" for what a client sends on the socket. */
export type PermissionTable = Record<string, Permission>;
