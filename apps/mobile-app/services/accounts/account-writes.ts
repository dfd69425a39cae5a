import type {
  Invitation,
  NewSite,
  newUserSchema,
  passwordChangeSchema,
  SignedIn,
  User,
  userChangeSchema,
} from "@nurse-call/models";
import type { z } from "zod";
import { api as unkeyed, unwrap } from "@/services/api/api";
import { FRESH_KEYS } from "@/services/api/idempotency-keys";
import { DIRECTORY_QUERIES } from "@/services/api/query-keys";
import type { Write } from "@/services/api/useWrite";

export type InvitedUser = User & { joinCode: string | null };

export function createSite(code: string): Write<NewSite, SignedIn> {
  return {
    send: (site, { api }) =>
      unwrap(api.auth["first-run"].$post({ json: { ...site, code } })),
  };
}

export function join(code: string): Write<{ password: string }, SignedIn> {
  return {
    send: ({ password }, { api }) =>
      unwrap(api.auth.join.$post({ json: { password, code } })),
  };
}

export const changePassword: Write<z.output<typeof passwordChangeSchema>> = {
  send: (json, { api }) => unwrap(api.auth.password.$post({ json })),
};

const addUser: Write<z.output<typeof newUserSchema>, InvitedUser> = {
  async send(json, { api }) {
    const user = await unwrap(api.users.$post({ json }));
    if (user.joinCode !== null) return user;
    // A replay has no link. A new one would reset the password of someone who has joined since.
    const { notJoinedIds } = await unwrap(api.setup.$get());
    if (!notJoinedIds.includes(user.id)) return user;
    const param = { id: user.id };
    return unwrap(unkeyed.users[":id"].invite.$post({ param }));
  },
  refreshes: DIRECTORY_QUERIES,
};

function changeUser(
  id: string
): Write<z.output<typeof userChangeSchema>, InvitedUser> {
  return {
    send: async (_user, { api, changed: json }) => ({
      ...(await unwrap(api.users[":id"].$patch({ param: { id }, json }))),
      joinCode: null,
    }),
    refreshes: DIRECTORY_QUERIES,
  };
}

/** Changes `record`, or with none adds someone. */
export function saveUser(record: User | undefined) {
  return record ? changeUser(record.id) : addUser;
}

export const inviteUser: Write<string, InvitedUser> = {
  send: (id, { api }) =>
    unwrap(api.users[":id"].invite.$post({ param: { id } })),
  keys: FRESH_KEYS,
};

export const renewInvitations: Write<void, { invitations: Invitation[] }> = {
  send: (_none, { api }) => unwrap(api.users.invitations.$post()),
  keys: FRESH_KEYS,
};
