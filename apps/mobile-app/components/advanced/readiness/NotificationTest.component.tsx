import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import { Text } from "@/components/basic/Text.component";
import { needsToStayOpen } from "@/lib/device/device-kind";
import { useNotificationTest } from "@/services/readiness/useNotificationTest";
import { ReadinessWarnings } from "./ReadinessCard.component";

export function NotificationTest() {
  const { t } = useTranslation();
  const { stage, busy, send } = useNotificationTest();
  return (
    <Section title={t("phone.test.title")}>
      <ReadinessWarnings />
      <Button
        variant="secondary"
        icon={BellRingingIcon}
        label={t("phone.test.send")}
        busy={busy}
        onPress={send}
      />
      {stage === "idle" && (
        <Text variant="caption" colour="muted" className="text-center">
          {t(needsToStayOpen() ? "phone.test.hintStayOpen" : "phone.test.hint")}
        </Text>
      )}
      {stage === "waiting" && <Banner title={t("phone.test.waiting")} />}
      {stage === "arrived" && (
        <Banner
          tone="success"
          title={t("phone.test.arrived")}
          body={t("phone.test.arrivedBody")}
        />
      )}
      {stage === "missing" && (
        <Banner
          tone="danger"
          title={t("phone.test.missing")}
          body={t("phone.test.missingBody")}
        />
      )}
    </Section>
  );
}
