import { REASON_ICONS, type ReasonIcon } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { toggled } from "@/components/basic/picking";
import { Text } from "@/components/basic/Text.component";
import { reasonChoices } from "@/components/advanced/nurse-call/choices";

export function FirstForField({
  value,
  onChange,
}: {
  value: ReasonIcon[];
  onChange: (reasons: ReasonIcon[]) => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="label">{t("setup.duties.firstFor")}</Text>
      <Text variant="caption" colour="muted">
        {t("setup.duties.firstForHint")}
      </Text>
      <IconChoice
        label={t("setup.duties.firstFor")}
        choices={reasonChoices()}
        value={value}
        onChoose={(reason) => {
          const chosen = toggled(value, reason);
          onChange(REASON_ICONS.filter((one) => chosen.includes(one)));
        }}
      />
    </View>
  );
}
