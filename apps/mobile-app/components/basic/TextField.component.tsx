import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { wordFieldError } from "@/lib/i18n/phrases";
import { IconButton } from "./Button.component";
import { Icon } from "./Icon.component";
import { Text } from "./Text.component";

export function FieldError({ message }: { message?: string | undefined }) {
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon
        icon={WarningCircleIcon}
        size={18}
        colour="dangerText"
        weight="fill"
      />
      <Text variant="captionStrong" colour="dangerText" className="flex-1">
        {wordFieldError(message)}
      </Text>
    </View>
  );
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** `className` places the whole field. */
export function TextField({
  label,
  hint,
  error,
  className = "",
  ...input
}: TextFieldProps) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="captionStrong">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={`rounded-control border bg-page px-3 py-2.5 font-body text-base text-ink placeholder:text-muted ${input.multiline ? "min-h-20" : "min-h-12"} ${error ? "border-dangerText" : "border-muted"}`}
        {...input}
      />
      {hint && !error ? (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        className="min-h-12 rounded-control border border-muted bg-page px-11 py-2 font-body text-base text-ink placeholder:text-muted"
      />
      <View className="pointer-events-none absolute left-3">
        <Icon icon={MagnifyingGlassIcon} size={20} colour="muted" />
      </View>
      {value !== "" && (
        <IconButton
          icon={XIcon}
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
