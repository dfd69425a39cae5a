import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/basic/Badge.component";
import type { Doubt } from "@/services/shifts/presence.rules";

/** "Not confirmed, Unreachable". */
export function useDoubtWords() {
  const { t } = useTranslation();
  return (doubts: readonly Doubt[]) =>
    doubts.map((doubt) => t(`common.people.${doubt}`)).join(", ");
}

export function DoubtBadges({ doubts }: { doubts: readonly Doubt[] }) {
  const word = useDoubtWords();
  if (doubts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {doubts.map((doubt) => (
        <Badge key={doubt} tone="warning" label={word([doubt])} />
      ))}
    </View>
  );
}
