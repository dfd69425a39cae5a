import type { VoiceCallTarget, Contacts, Unread } from "@nurse-call/models";
import { countUnreadMessages } from "../../repositories/message.repository";
import {
  countUnseenMisses,
  markMissesSeen,
} from "../../repositories/voice-call.repository";
import { countUnplayed } from "../../repositories/voicemail.repository";
import { canBeReached } from "../../rules/shifts/reach.rules";
import { union } from "../../rules/sets";
import { ringingOrder } from "../../rules/voice/holders.rules";
import { read, write, type Context } from "../engine/context";

/** Everyone and everything that the caller can ring, as it stands now. */
export async function listContacts(context: Context): Promise<Contacts> {
  const { userId } = context.caller;
  const { world, presence } = await read(context);
  const { directory, staffing } = world;
  const isReachable = (id: string) => canBeReached(presence, id);
  const holderIds = (
    targetType: VoiceCallTarget["targetType"],
    targetId: string
  ) => ringingOrder({ targetType, targetId }, userId, world, isReachable);
  const isActive = ({ active }: { active: boolean }) => active;

  return {
    people: directory
      .all("users")
      .filter((user) => user.active && user.id !== userId)
      .map(({ id, displayName, roleIds }) => {
        const shifts = staffing.shiftsOf(id);
        return {
          id,
          displayName,
          reachable: isReachable(id),
          onBreak: staffing.isOnBreak(id),
          assignments: shifts.map(({ label }) => label),
          roles: union(
            roleIds,
            ...shifts.map((shift) => shift.roleIds)
          ).flatMap(
            (roleId) => directory.getActive("roles", roleId)?.name ?? []
          ),
        };
      }),
    roles: directory
      .all("roles")
      .filter(isActive)
      .map((role) => ({ ...role, holderIds: holderIds("role", role.id) })),
    assignments: directory
      .all("assignments")
      .filter(isActive)
      .map(({ id, label }) => ({
        id,
        name: label,
        holderIds: holderIds("assignment", id),
      })),
  };
}

export async function countUnread({
  engine: { db },
  caller: { userId },
}: Context): Promise<Unread> {
  return {
    missedCalls: await countUnseenMisses(db, userId),
    voicemail: await countUnplayed(db, userId),
    messages: await countUnreadMessages(db, userId),
  };
}

export function seeMissedVoiceCalls(context: Context): Promise<Unread> {
  const { userId } = context.caller;
  return write(
    context,
    async (tx) => {
      await markMissesSeen(tx.db, userId);
      tx.markStale("talk", [userId]);
      return userId;
    },
    () => countUnread(context)
  );
}
