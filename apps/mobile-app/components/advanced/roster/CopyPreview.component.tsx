import type { CopyPreview as Preview } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Section } from "@/components/basic/Card.component";
import { Text } from "@/components/basic/Text.component";
import { dayLabel } from "@/services/roster/roster-layout.rules";

const MOST_NAMED = 100;

export function CopyPreview({ added, unchanged, leftOut }: Preview) {
  const { t } = useTranslation();
  const others = leftOut.length - MOST_NAMED;
  return (
    <>
      <Banner
        tone={added > 0 ? "success" : "neutral"}
        title={t("roster.copy.willAdd", { count: added })}
        body={
          unchanged > 0 ? t("importing.unchanged", { count: unchanged }) : ""
        }
      />
      {leftOut.length > 0 && (
        <Section title={t("roster.copy.leftOut")}>
          {leftOut
            .slice(0, MOST_NAMED)
            .map(({ userId, userName, label, why, dates }) => (
              <View key={userId + why + label}>
                <Text variant="label">{`${userName} · ${label}`}</Text>
                <Text variant="caption" colour="warningText">
                  {t(`roster.copy.why.${why}`)}
                </Text>
                <Text variant="caption" colour="muted">
                  {dates.map(dayLabel).join(", ")}
                </Text>
              </View>
            ))}
          {others > 0 && (
            <Text variant="caption" colour="muted">
              {t("roster.copy.others", { count: others })}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}
