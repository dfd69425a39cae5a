import type { NurseCall } from "@nurse-call/models";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Elapsed } from "@/components/advanced/clock/Elapsed.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { helpIcons, priorityLooks } from "@/lib/theme/nurse-call-looks";

/** The top of a call's card: its priority, and how long it has waited. */
export function PriorityBand({
  call,
  children,
}: {
  call: NurseCall;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { icon, fill, text } = priorityLooks[call.priority];
  return (
    <View
      className={`min-h-12 flex-row flex-wrap content-center items-center gap-x-2 px-4 bg-${fill}`}
    >
      {/* The siren is Duress's too, and the two must never be confused. */}
      <Icon
        icon={call.help ? helpIcons[call.help] : icon}
        colour={text}
        weight="fill"
      />
      <Text variant="heading" colour={text} className="grow">
        {t(`common.priority.${call.priority}`)}
      </Text>
      {call.state !== "completed" && (
        <Elapsed since={call.createdAt} variant="label" colour={text} />
      )}
      {children}
    </View>
  );
}
