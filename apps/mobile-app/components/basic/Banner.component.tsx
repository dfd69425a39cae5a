import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type Glyph } from "./Icon.component";
import { Text } from "./Text.component";
import { tones, type Tone } from "./tones";

const toneIcons: Record<Tone, Glyph> = {
  neutral: InfoIcon,
  info: InfoIcon,
  success: CheckCircleIcon,
  warning: WarningCircleIcon,
  danger: WarningCircleIcon,
  alarm: WarningCircleIcon,
};

interface BannerProps {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Beside the text, such as a close button. */
  trailing?: ReactNode;
  /** Under the text, such as buttons. */
  children?: ReactNode;
}

export function Banner({
  title,
  body,
  tone = "info",
  icon = toneIcons[tone],
  trailing,
  children,
}: BannerProps) {
  const { fill, text } = tones[tone];
  return (
    <View
      role={tone === "danger" || tone === "alarm" ? "alert" : "status"}
      className={`gap-3 rounded-card p-3 bg-${fill}`}
    >
      <View className="flex-row items-center gap-3">
        <Icon icon={icon} colour={text} weight="fill" />
        <View className="flex-1">
          <Text variant="label" colour={text}>
            {title}
          </Text>
          {body ? (
            <Text variant="caption" colour={text}>
              {body}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
