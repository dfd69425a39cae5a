import { View } from "react-native";
import { Pressable } from "@/components/ui/Pressable.component";
import { Icon, type Glyph } from "./Icon.component";
import { Text } from "./Text.component";

interface TabsProps<Value> {
  tabs: readonly { value: Value; label: string; icon?: Glyph }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TabsProps<Value>) {
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap rounded-card bg-card p-1"
    >
      {tabs.map((tab) => {
        const selected = tab.value === value;
        const colour = selected ? "page" : "ink";
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            className={`min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-control px-2 active:opacity-70 ${selected ? "bg-ink" : "bg-card"}`}
          >
            {tab.icon && <Icon icon={tab.icon} size={20} colour={colour} />}
            <Text variant="captionStrong" colour={colour}>
              {tab.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
