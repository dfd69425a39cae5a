import type { NurseCall } from "@nurse-call/models";
import { View } from "react-native";
import {
  actionsFor,
  type QueuedStep,
} from "@/services/nurse-call/actions.rules";
import { useMember } from "@/services/accounts/session.store";
import { NurseCallRow } from "./NurseCallRow.component";

interface RoomCardProps {
  calls: readonly NurseCall[];
  queuedSteps: ReadonlyMap<string, QueuedStep>;
  /** Must keep its identity, or every row is drawn again. */
  onReassign?: (callId: string) => void;
}

/** One room's calls, as one card with a row for each. */
export function RoomCard({ calls, queuedSteps, onReassign }: RoomCardProps) {
  const { user } = useMember();
  return (
    <View
      testID="room-calls"
      className="gap-px overflow-hidden rounded-card bg-line"
    >
      {calls.map((call, index) => {
        const queued = queuedSteps.get(call.id);
        const { others } = actionsFor(call, { user, alerted: false, queued });
        return (
          <NurseCallRow
            key={call.id}
            call={call}
            viewerId={user.id}
            queued={queued}
            follows={index > 0}
            onReassign={others.includes("forward") ? onReassign : undefined}
          />
        );
      })}
    </View>
  );
}
