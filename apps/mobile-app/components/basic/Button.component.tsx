import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { Colour } from "@nurse-call/config";
import { ActivityIndicator } from "react-native";
import { Pressable } from "@/components/ui/Pressable.component";
import {
  SpringPressable,
  type SpringPressableProps,
} from "@/components/ui/SpringPressable.component";
import { usePalette } from "@/lib/theme/usePalette";
import { Icon, type Glyph } from "./Icon.component";
import { Text } from "./Text.component";

const surface = tva({
  base: "flex-row items-center justify-center gap-2 rounded-control py-2",
  variants: {
    variant: {
      primary: "bg-accent",
      secondary: "border border-line bg-page",
      quiet: "",
      danger: "bg-dangerTint",
      alarm: "bg-duress",
    },
    size: { standard: "min-h-12 px-3", critical: "min-h-16 rounded-card px-4" },
    disabled: { true: "opacity-50" },
  },
});

const labelColours = {
  primary: "onAccent",
  secondary: "ink",
  quiet: "accentText",
  danger: "dangerText",
  alarm: "onDuress",
} satisfies Record<string, Colour>;

type PressProps = Omit<SpringPressableProps, "surfaceClassName" | "children">;

interface ButtonProps extends PressProps {
  label: string;
  icon?: Glyph;
  variant?: keyof typeof labelColours;
  size?: "standard" | "critical";
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "standard",
  busy = false,
  disabled,
  subject,
  className = "",
  ...press
}: ButtonProps) {
  const palette = usePalette();
  const colour = labelColours[variant];
  const critical = size === "critical";
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={busy}
      subject={[press["aria-label"] ?? label, subject].join()}
      disabled={busy || disabled}
      className={`max-w-full ${className}`}
      surfaceClassName={surface({ variant, size, disabled: disabled === true })}
      {...press}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[colour]} />}
      {!busy && icon && (
        <Icon
          icon={icon}
          colour={colour}
          size={critical ? 26 : 20}
          weight="bold"
        />
      )}
      <Text
        variant={critical ? "heading" : "label"}
        colour={colour}
        // Already large, and fixed on screen: any larger leaves no room for the content.
        maxFontSizeMultiplier={critical ? 1.5 : undefined}
        className="shrink text-center"
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

interface IconButtonProps extends PressProps {
  icon: Glyph;
  /** Spoken, not shown: only for icons that everyone knows, such as back and close. */
  label: string;
  colour?: Colour;
}

export function IconButton({
  icon,
  label,
  colour,
  className = "",
  ...press
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-[48px] w-[48px] items-center justify-center rounded-full active:opacity-60 ${className}`}
      {...press}
    >
      <Icon icon={icon} colour={colour} weight="bold" />
    </Pressable>
  );
}
