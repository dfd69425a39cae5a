import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { router } from "expo-router";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { IconButton } from "./Button.component";
import { Text } from "./Text.component";

/** A screen opened by its link has nothing behind it, so that leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** False hides the arrow, and a function replaces what it does. */
  back?: boolean | (() => void);
  actions?: ReactNode;
  /** Uses a desk browser's width. */
  wide?: boolean;
  /** False for a screen that holds its own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view, above the bottom bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back = true,
  actions,
  wide = false,
  scroll = true,
  scrollRef,
  footer,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const column = `w-full self-center px-4 ${wide ? "max-w-screen-2xl" : "max-w-screen-sm"}`;
  return (
    <View className="flex-1 bg-page">
      <View
        className={`min-h-[72px] flex-row flex-wrap content-center items-center gap-x-2 py-3 ${column}`}
      >
        <View className="max-w-full grow flex-row items-center gap-1">
          {back !== false && (
            <IconButton
              icon={ArrowLeftIcon}
              label={t("common.back")}
              onPress={back === true ? goBack : back}
              className="-ml-3"
            />
          )}
          <View className="shrink">
            <Text
              variant="title"
              role="heading"
              aria-level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" colour="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
        {actions}
      </View>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerClassName={`grow gap-4 pb-4 pt-1 ${column}`}
        >
          {children}
        </ScrollView>
      ) : (
        <View className={`flex-1 gap-3 ${column}`}>{children}</View>
      )}
      {footer ? <View className={`gap-2 py-2 ${column}`}>{footer}</View> : null}
    </View>
  );
}
