import type { ReadinessFault } from "@nurse-call/models";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Section } from "@/components/basic/Card.component";
import { Text } from "@/components/basic/Text.component";
import { needsToStayOpen } from "@/lib/device/device-kind";
import {
  sendNotificationTest,
  useNotificationTest,
} from "@/services/alerting/notification-test";
import { ReadinessWarnings } from "./ReadinessCard.component";

function Arrival({ obstacles }: { obstacles: ReadinessFault[] }) {
  const { t } = useTranslation();
  if (obstacles.length === 0)
    return (
      <Banner
        tone="success"
        title={t("phone.test.arrived")}
        body={t("phone.test.arrivedBody")}
      />
    );
  return (
    <Banner
      tone="danger"
      title={t("phone.test.notPassed")}
      body={t("phone.test.notPassedBody", {
        faults: obstacles
          .map((fault) => t(`phone.readiness.${fault}`))
          .join(". "),
      })}
    />
  );
}

export function NotificationTest() {
  const { t } = useTranslation();
  const { result } = useNotificationTest();
  const { stage } = result;
  return (
    <Section title={t("phone.test.title")}>
      <ReadinessWarnings />
      <Button
        variant="secondary"
        icon={BellRingingIcon}
        label={t("phone.test.send")}
        busy={stage === "sending" || stage === "waiting"}
        onPress={() => void sendNotificationTest()}
      />
      {stage === "idle" && (
        <Text variant="caption" colour="muted" className="text-center">
          {t(needsToStayOpen() ? "phone.test.hintStayOpen" : "phone.test.hint")}
        </Text>
      )}
      {stage === "waiting" && <Banner title={t("phone.test.waiting")} />}
      {result.stage === "arrived" && <Arrival obstacles={result.obstacles} />}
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
