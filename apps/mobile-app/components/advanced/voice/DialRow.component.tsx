import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import type { ComponentProps } from "react";
import { Icon } from "@/components/basic/Icon.component";
import { ListRow } from "@/components/basic/ListRow.component";
import type { VoiceCallView } from "@/services/voice/voice-call.store";
import { dial } from "@/services/voice/voice-calls";
import { useHasMicrophone } from "@/services/voice/microphone.store";

type DialRowProps = Omit<ComponentProps<typeof ListRow>, "title"> & {
  other: VoiceCallView["other"];
};

/** A row that starts a call when it is tapped. */
export function DialRow({ other, ...row }: DialRowProps) {
  return (
    <ListRow
      title={other.name}
      trailing={<Icon icon={PhoneIcon} colour="accentText" weight="fill" />}
      disabled={!useHasMicrophone()}
      onPress={() => dial(other)}
      {...row}
    />
  );
}
