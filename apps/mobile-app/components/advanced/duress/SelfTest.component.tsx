import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import { Text } from "@/components/basic/Text.component";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { sendSelfTest, useSelfTest } from "@/services/duress/self-test";

export function SelfTest() {
  const { t } = useTranslation();
  const siteTime = useSiteTime();
  const { status, event } = useSelfTest();
  return (
    <Section title={t("duress.test.title")}>
      {status === "none" && (
        <Text variant="caption" colour="muted">
          {t("duress.test.hint")}
        </Text>
      )}
      {(status === "sent" || status === "arrived") && (
        <Banner title={t(`duress.test.${status}`)} />
      )}
      {status === "passed" && event && (
        <Banner
          tone="success"
          title={t("duress.test.passed", {
            time: siteTime.time(event.createdAt),
          })}
        />
      )}
      {(status === "lost" || status === "unanswered") && (
        <Banner
          tone="danger"
          title={t(`duress.test.${status}`)}
          body={t(`duress.test.${status}Body`)}
        />
      )}
      <Button
        variant="secondary"
        icon={ShieldWarningIcon}
        label={t("duress.test.send")}
        busy={status === "sent"}
        onPress={() => void sendSelfTest()}
      />
    </Section>
  );
}
