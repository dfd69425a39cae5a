import type { Colour } from "@nurse-call/config";
import { SpringPressable } from "@/components/ui/SpringPressable.component";
import { Grid } from "./Grid.component";
import { Icon, type Glyph } from "./Icon.component";
import { Text } from "./Text.component";

interface Choice<Value> {
  value: Value;
  label: string;
  icon: Glyph;
  /** Its colours once chosen, if not the usual ones. */
  fill?: Colour;
  text?: Colour;
}

interface IconChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  /** One value or null gives radio buttons, an array checkboxes, and none plain buttons. */
  value?: Value | null | Value[];
  onChoose: (value: Value) => void;
  columns?: number;
}

export function IconChoice<Value extends string>({
  label,
  choices,
  value,
  onChoose,
  columns = 3,
}: IconChoiceProps<Value>) {
  const pickRole = Array.isArray(value) ? "checkbox" : "radio";
  const role = value === undefined ? "button" : pickRole;
  return (
    <Grid
      minCellWidth={88}
      maxColumns={columns}
      role={role === "radio" ? "radiogroup" : "group"}
      aria-label={label}
    >
      {choices.map(({ fill = "ink", text = "page", ...choice }) => {
        const chosen = Array.isArray(value)
          ? value.includes(choice.value)
          : value === choice.value;
        const colour = chosen ? text : "ink";
        return (
          <SpringPressable
            key={choice.value}
            role={role}
            aria-checked={role === "button" ? undefined : chosen}
            onPress={() => onChoose(choice.value)}
            className="grow"
            surfaceClassName={`min-h-[72px] items-center justify-center gap-1 rounded-control border px-0.5 py-2 ${chosen ? `border-transparent bg-${fill}` : "border-line bg-card"}`}
          >
            <Icon
              icon={choice.icon}
              size={28}
              colour={colour}
              weight={chosen ? "fill" : "regular"}
            />
            <Text
              variant="captionStrong"
              colour={colour}
              className="max-w-full text-center"
            >
              {choice.label}
            </Text>
          </SpringPressable>
        );
      })}
    </Grid>
  );
}
