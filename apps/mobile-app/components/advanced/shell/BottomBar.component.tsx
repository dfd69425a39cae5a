import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { HouseLineIcon } from "phosphor-react-native/src/icons/HouseLine";
import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DuressButton } from "@/components/advanced/duress/DuressButton.component";
import { CountBadge } from "@/components/basic/Badge.component";
import { Icon, type Glyph } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { Pressable } from "@/components/ui/Pressable.component";
import { useOpenCount } from "@/services/nurse-call/useOpenCount";

interface BarLinkProps {
  href: "/" | "/requests";
  label: string;
  icon: Glyph;
  count?: number;
}

function BarLink({ href, label, icon, count = 0 }: BarLinkProps) {
  const { t } = useTranslation();
  const pathname = usePathname();
  const current = pathname === href;
  const go = () => {
    if (current) return;
    // Going back to it, where possible, keeps the stack short over a whole shift.
    if (pathname === "/") router.push(href);
    else router.dismissTo(href);
  };
  return (
    <Pressable
      role="link"
      aria-label={count > 0 ? t("shell.withBadge", { label, count }) : label}
      subject={href}
      onPress={go}
      className={`min-h-[64px] min-w-[72px] items-center justify-center rounded-card px-1 active:opacity-70 ${current ? "bg-tint" : "bg-card"}`}
    >
      <Icon icon={icon} size={26} weight={current ? "fill" : "regular"} />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={1.1}
        className="text-[0.8125rem] leading-[1.125rem]"
      >
        {label}
      </Text>
      <CountBadge count={count} className="absolute right-1 top-0" />
    </Pressable>
  );
}

export function BottomBar() {
  const openCount = useOpenCount();
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-screen-sm self-center px-2 pb-2 pt-1">
      <View
        role="navigation"
        aria-label={t("shell.navigation")}
        className="flex-row gap-2 rounded-sheet border border-line bg-card p-1.5 shadow-md"
      >
        <BarLink href="/" label={t("shell.home")} icon={HouseLineIcon} />
        <View className="flex-1 justify-center">
          <DuressButton />
        </View>
        <BarLink
          href="/requests"
          label={t("requests.title")}
          icon={BellRingingIcon}
          count={openCount}
        />
      </View>
    </View>
  );
}
