import type { NurseCall } from "@nurse-call/models";
import { View } from "react-native";
import { PriorityBadge } from "@/components/basic/Badge.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { needIcon } from "@/lib/theme/nurse-call-looks";
import { reasonsOf } from "@/services/nurse-call/wording";

/** One of a room's calls on one line: what for, and how pressing. */
export function Need({ call, remark }: { call: NurseCall; remark?: string }) {
  return (
    <View testID="need" className="flex-row flex-wrap items-center gap-x-1.5">
      <Icon icon={needIcon(call)} size={20} weight="fill" />
      <Text variant="label" className="mr-0.5 shrink">
        {reasonsOf(call)}
      </Text>
      <PriorityBadge priority={call.priority} />
      {remark ? (
        <Text variant="caption" colour="muted" className="shrink">
          {remark}
        </Text>
      ) : null}
    </View>
  );
}
